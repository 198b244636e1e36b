/** `declined` is a choice of the password, a lock-out or a sensor that cannot be used. */
export type PromptResult = 'recognised' | 'failed' | 'declined';

export interface Biometrics {
  /** False with no sensor or nothing enrolled, and on iOS during a lock-out. */
  isAvailable(): Promise<boolean>;
  prompt(words: { message: string; decline: string }): Promise<PromptResult>;
}
