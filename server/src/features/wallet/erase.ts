import { redactColumn, type Redact } from '../../db/redactColumn';
import type { Unit } from '../../services';

/** The one change that ledger rows ever get. It touches no minutes. */
export async function anonymiseLedgerOf(
  { db }: Unit,
  userId: string,
  redact: Redact,
): Promise<void> {
  await db
    .updateTable('ledger')
    .set({ note: null })
    .where('userId', '=', userId)
    .where('note', 'is not', null)
    .execute();
  await redactColumn(
    db,
    { table: 'ledger', column: 'note', keys: ['userId', 'position'] },
    redact,
  );
}
