import type { EditResult, Failure } from '@flight-school/domain/crmSync';
import { dateIn } from '@flight-school/domain/time';
import type { Db } from '../../../db/tables';
import type { View } from '../../../services';
import type { EditState } from '../records/dossier';
import { fromJson, SHOWN_COLUMNS, toRecord } from '../records/rows';
import type { Receipt } from './intake';

const STATUS_OF: Record<EditState, EditResult['status']> = {
  pending: 'pending',
  retrying: 'error',
  refused: 'error',
  synced: 'synced',
  conflict: 'conflict',
  // An author who still asks did not discard it, and gets a notice that keeps the text.
  discarded: 'conflict',
};

export async function anyPending(db: Db, ids: string[]): Promise<boolean> {
  const query = db
    .selectFrom('crmEdits')
    .select('id')
    .where('id', 'in', ids)
    .where('state', '=', 'pending')
    .limit(1);
  return ids.length > 0 && (await query.execute()).length > 0;
}

/** Needs a snapshot, so that no record is older than the outcome beside it. */
export async function readResults(
  { db, now, school }: View,
  receipts: Receipt[],
): Promise<EditResult[]> {
  const edits = receipts.flatMap(item => ('edit' in item ? [item.edit] : []));
  // The empty id keeps each list valid SQL.
  const outcomes = await db
    .selectFrom('crmEdits')
    .select(['id', 'state', 'failure'])
    .where('id', 'in', ['', ...edits.map(({ id }) => id)])
    .execute();
  const rows = await db
    .selectFrom('crmRecords')
    .select(SHOWN_COLUMNS)
    .where('id', 'in', ['', ...edits.map(({ recordId }) => recordId)])
    .execute();
  const today = dateIn(now, school.timeZone);

  return receipts.map(receipt => {
    const { id } = receipt;
    if ('flaw' in receipt) {
      return { id, status: 'error', code: 'invalid', message: receipt.flaw };
    }
    const outcome = outcomes.find(edit => edit.id === id);
    const row = rows.find(record => record.id === receipt.edit.recordId);
    return {
      id,
      status: STATUS_OF[outcome?.state ?? 'pending'],
      record: row ? toRecord(row, today) : null,
      ...fromJson<Failure>(outcome?.failure ?? null),
    };
  });
}
