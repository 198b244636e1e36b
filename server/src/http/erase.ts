import type { Redact } from '../db/redactColumn';
import type { Unit } from '../services';
import { ERASED_REPLY } from './idempotency';

/**
 * Drops a member's own stored replies, and blanks other callers' that hold the member's id,
 * one of `recordIds` or a mention. Those keys stay, so that a retry still repeats nothing.
 */
export async function eraseRepliesAbout(
  { db }: Unit,
  userId: string,
  recordIds: string[],
  redact: Redact,
): Promise<void> {
  await db.deleteFrom('storedReplies').where('userId', '=', userId).execute();
  const ids = new Set([userId, ...recordIds]);
  const tells = (value: unknown): boolean =>
    typeof value === 'string'
      ? ids.has(value) || redact(value) !== value
      : Object.values(value ?? {}).some(tells);

  const stored = await db
    .selectFrom('storedReplies')
    .select(['id', 'reply'])
    .where('reply', '!=', ERASED_REPLY)
    .execute();
  for (const { id, reply } of stored) {
    if (tells(JSON.parse(reply))) {
      await db
        .updateTable('storedReplies')
        .set({ reply: ERASED_REPLY })
        .where('id', '=', id)
        .execute();
    }
  }
}
