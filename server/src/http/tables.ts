export interface StoredReplyRow {
  id: string;
  userId: string | null;
  fingerprint: string;
  reply: string;
  createdAt: number;
}

declare module '../db/tables' {
  interface Tables {
    storedReplies: StoredReplyRow;
  }
}
