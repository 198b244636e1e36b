/** Keeps the session token where other apps and backups cannot read it. */
export interface SecureStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  erase(): Promise<void>;
}
