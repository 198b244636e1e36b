import type { Flag } from '../../db/tables';

export interface SessionRow {
  tokenHash: string;
  userId: string;
  lastUsedAt: number;
  /** Until when this sign-in may set a password without knowing the old one. */
  resetUntil: number | null;
}

export interface SignInFailureRow {
  emailHash: string;
  count: number;
  since: number;
}

export interface SignInCodeRow {
  id: string;
  emailHash: string;
  /** Null when nobody has the address, which is counted all the same. */
  userId: string | null;
  codeHash: string;
  /** Zero once the code is used or cancelled. */
  triesLeft: number;
  /** Whether a guest asked for it; codes from staff are not rationed. */
  requested: Flag;
  mailId: string | null;
  createdAt: number;
}

declare module '../../db/tables' {
  interface Tables {
    sessions: SessionRow;
    signInCodes: SignInCodeRow;
    signInFailures: SignInFailureRow;
  }
}
