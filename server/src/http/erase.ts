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

/** Drops the replies stored for the member with this id, and blanks others that hold the id. */
export async function eraseRepliesAbout(
  { db }: Unit,
  id: string,
): Promise<void> {
  await db.deleteFrom('storedReplies').where('userId', '=', id).execute();
  await db
    .updateTable('storedReplies')
    .set({ reply: ERASED_REPLY })
    .where('reply', 'like', `%"${id}"%`)
    .execute();
}
