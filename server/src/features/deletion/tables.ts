export interface DeletionRequestRow {
  userId: string;
  requestedAt: number;
}

declare module '../../db/tables' {
  interface Tables {
    deletionRequests: DeletionRequestRow;
  }
}
