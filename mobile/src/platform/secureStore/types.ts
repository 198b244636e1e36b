/** Keeps the session token where other apps and backups cannot read it. */
export interface SecureStore {
  /** Whether there is a token, without releasing it. */
  isFilled(): Promise<boolean>;
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  erase(): Promise<void>;
}
