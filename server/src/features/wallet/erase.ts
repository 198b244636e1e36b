import type { FreeText } from '../../db/freeText';
import type { Unit } from '../../services';

export const LEDGER_TEXT: FreeText = {
  table: 'ledger',
  columns: ['note'],
  keys: ['userId', 'position'],
};

/** The one change that ledger rows ever get. It touches no minutes. */
export async function anonymiseLedgerOf(
  { db }: Unit,
  userId: string,
): Promise<void> {
  await db
    .updateTable('ledger')
    .set({ note: null })
    .where('userId', '=', userId)
    .where('note', 'is not', null)
    .execute();
}
