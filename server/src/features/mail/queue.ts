import { newId } from '../../db/ids';
import type { Unit } from '../../services';
import type { MailRow } from './tables';

export type Letter = Pick<MailRow, 'subject' | 'text' | 'expiresAt'> &
  ({ userId: string } | { introId: string });

/** Sent once the write commits. Gives its id, or null where the school has no mail server. */
export async function queueMail(
  unit: Unit,
  letter: Letter,
): Promise<string | null> {
  if (!unit.settings.SMTP_URL) {
    return null;
  }
  const id = newId();
  await unit.db
    .insertInto('mail')
    .values({ ...letter, id, attempts: 0, dueAt: unit.now })
    .execute();
  return id;
}

export async function dropMail({ db }: Unit, id: string): Promise<void> {
  await db.deleteFrom('mail').where('id', '=', id).execute();
}

export async function dropMailTo({ db }: Unit, userId: string): Promise<void> {
  await db.deleteFrom('mail').where('userId', '=', userId).execute();
}
