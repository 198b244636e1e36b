import { newId } from '../../db/ids';
import type { Unit } from '../../services';
import type { MailRow } from './tables';

export type Letter = Pick<MailRow, 'userId' | 'subject' | 'text' | 'expiresAt'>;

/** Sent once the write commits. Does nothing where the school has no mail server. */
export async function queueMail(unit: Unit, letter: Letter): Promise<void> {
  if (unit.settings.SMTP_URL) {
    await unit.db
      .insertInto('mail')
      .values({ ...letter, id: newId(), attempts: 0, dueAt: unit.now })
      .execute();
  }
}
