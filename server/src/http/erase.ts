import type { FreeText, Redact } from '../db/freeText';
import type { Unit } from '../services';
import { ERASED_REPLY } from './idempotency';

const mentions = (value: unknown, redact: Redact): boolean =>
  typeof value === 'string'
    ? redact(value) !== value
    : Object.values(value ?? {}).some(part => mentions(part, redact));

/** A reply that mentions someone is blanked. Its key stays, so that a retry still repeats nothing. */
export const REPLY_TEXT: FreeText = {
  table: 'storedReplies',
  columns: ['reply'],
  rewrite: (reply, redact) =>
    reply === ERASED_REPLY || mentions(JSON.parse(reply), redact)
      ? ERASED_REPLY
      : reply,
};

export async function dropRepliesTo(
  { db }: Unit,
  userId: string,
): Promise<void> {
  await db.deleteFrom('storedReplies').where('userId', '=', userId).execute();
}

/** Blanks the replies that hold this record's id. */
export async function eraseRepliesAbout(
  { db }: Unit,
  id: string,
): Promise<void> {
  await db
    .updateTable('storedReplies')
    .set({ reply: ERASED_REPLY })
    .where('reply', 'like', `%"${id}"%`)
    .execute();
}
