export interface LocalReminder {
  id: string;
  /** By the device's clock. */
  at: number;
  title: string;
  body: string;
}

export interface PushMessage {
  /** True when the user tapped the notification, false when it only arrived. */
  pressed: boolean;
}

export interface PushChannel {
  /** Resolves to whether the device will show notifications. */
  register(): Promise<boolean>;
  /** Takes the user to where a refusal can be undone. */
  askAgain(): Promise<void>;
  /** Returns the function that stops listening. */
  onMessage(callback: (message: PushMessage) => void): () => void;
  schedule(reminder: LocalReminder): Promise<void>;
  cancelScheduled(): Promise<void>;
  /** Removes what is scheduled and what is already shown. */
  clear(): Promise<void>;
}
