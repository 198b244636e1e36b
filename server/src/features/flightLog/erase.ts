import { DELETED_MEMBER } from '@flight-school/domain/deletion';
import { redactColumn, type Redact } from '../../db/redactColumn';
import type { Unit } from '../../services';

/** Flights in the school's aircraft stay, without their text. Private entries go. */
export async function anonymiseLogOf(
  { db }: Unit,
  userId: string,
  redact: Redact,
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
  for (const column of ['remarks', 'aircraftText'] as const) {
    await redactColumn(db, { table: 'logEntries', column }, redact);
  }
  await redactColumn(db, { table: 'logRevisions', column: 'reason' }, redact);
}
