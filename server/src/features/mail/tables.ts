export interface MailRow {
  id: string;
  userId: string;
  subject: string;
  text: string;
  attempts: number;
  dueAt: number;
  /** After this the message is dropped unsent. */
  expiresAt: number;
}

declare module '../../db/tables' {
  interface Tables {
    mail: MailRow;
  }
}
