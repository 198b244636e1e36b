export interface SessionRow {
  tokenHash: string;
  userId: string;
  lastUsedAt: number;
}

export interface SignInFailureRow {
  emailHash: string;
  count: number;
  since: number;
}

declare module '../../db/tables' {
  interface Tables {
    sessions: SessionRow;
    signInFailures: SignInFailureRow;
  }
}
