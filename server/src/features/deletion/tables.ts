export interface DeletionRequestRow {
  userId: string;
  requestedAt: number;
}

/** A deleted member, kept only until their mentions have been struck out. */
export interface LeaverRow {
  userId: string;
  name: string;
  email: string;
  phone: string | null;
}

declare module '../../db/tables' {
  interface Tables {
    deletionRequests: DeletionRequestRow;
    leavers: LeaverRow;
  }
}
