export interface MailRow {
  id: string;
  /** The recipient: a member, or the guest of an introductory flight. */
  userId: string | null;
  introId: string | null;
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
