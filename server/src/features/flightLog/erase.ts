import { DELETED_MEMBER } from '@flight-school/domain/deletion';
import type { FreeText } from '../../db/freeText';
import type { Unit } from '../../services';

export const LOG_TEXT: FreeText[] = [
  { table: 'logEntries', columns: ['remarks', 'aircraftText'] },
  { table: 'logRevisions', columns: ['reason'] },
];

/** Flights in the school's aircraft stay, without their text. Private entries go. */
export async function anonymiseLogOf(
  { db }: Unit,
  userId: string,
): Promise<void> {
  await db
    .deleteFrom('logEntries')
    .where('userId', '=', userId)
    .where('aircraftId', 'is', null)
    .execute();
  await db
    .updateTable('logEntries')
    .set({ remarks: null })
    .where('userId', '=', userId)
    .execute();
  await db
    .updateTable('logRevisions')
    .set({ reason: DELETED_MEMBER })
    .where(
      'entryId',
      'in',
      db.selectFrom('logEntries').select('id').where('userId', '=', userId),
    )
    .execute();
}
