import {
  differenceOf,
  editSchema,
  type Edit,
} from '@flight-school/domain/crmEdits';
import type { Unit } from '../../../services';
import { Dossier, type StoredEdit } from '../records/dossier';
import { loadDossiers, saveDossiers } from '../records/dossierStore';
import type { EditRow } from '../tables';

/** An item of a batch, in the batch's order. One with a `flaw` is not stored. */
export type Receipt = { id: string } & ({ edit: Edit } | { flaw: string });

function readItem(item: unknown): Receipt {
  const { data: edit, error } = editSchema.safeParse(item);
  if (edit) {
    return { id: edit.id, edit };
  }
  const id = (item as { id?: unknown } | null)?.id;
  const flaws = error.issues
    .slice(0, 5)
    .map(
      ({ path, message }) => `${path.at(-1)?.toString() ?? 'edit'}: ${message}`,
    );
  return { id: typeof id === 'string' ? id : '', flaw: flaws.join('; ') };
}

async function findEdits(
  { db }: Unit,
  ids: string[],
): Promise<Pick<EditRow, 'id' | 'recordId'>[]> {
  const query = db.selectFrom('crmEdits').select(['id', 'recordId']);
  return ids.length > 0 ? query.where('id', 'in', ids).execute() : [];
}

function retry(dossier: Dossier, edit: StoredEdit, now: number): void {
  if (edit.failure) {
    dossier.mark(edit, 'pending');
    dossier.resume(now);
  }
}

/** Queues an edit to a record that already exists, or ends it at once if it cannot apply. */
function queueBehind(dossier: Dossier, edit: Edit, authorId: string): void {
  const { shown } = dossier;
  if (shown && edit.op === 'update') {
    dossier.add(edit, authorId);
    return;
  }
  const difference = differenceOf(shown ?? {}, edit.changes);
  const isSame = Object.keys(difference.changes).length === 0;
  if (dossier.openCreate?.state === 'refused' || (shown && isSame)) {
    dossier.add({ ...edit, ...difference, op: 'update' }, authorId);
  } else {
    dossier.mark(dossier.add(edit, authorId), 'conflict');
  }
}

/** Stores new edits, and retries those that are known and have failed. */
export async function acceptEdits(
  unit: Unit,
  authorId: string,
  items: unknown[],
): Promise<Receipt[]> {
  const receipts = items.map(readItem);
  const edits = receipts.flatMap(item => ('edit' in item ? [item.edit] : []));
  const stored = await findEdits(
    unit,
    edits.map(({ id }) => id),
  );
  const known = new Set(stored.map(({ id }) => id));
  const loaded = await loadDossiers(
    unit.db,
    edits.map(({ recordId }) => recordId),
  );
  const dossiers = new Map(loaded.map(one => [one.record.id, one]));

  function accept(edit: Edit): string | null {
    let dossier = dossiers.get(edit.recordId);
    if (known.has(edit.id)) {
      const open = dossier?.edits.find(({ id }) => id === edit.id);
      if (dossier && open && edit.retry !== false) {
        retry(dossier, open, unit.now);
      }
      return null;
    }
    if (!dossier && edit.op === 'create') {
      dossier = Dossier.blank(edit.entity, edit.recordId);
      dossiers.set(edit.recordId, dossier);
      dossier.add(edit, authorId);
    } else if (dossier?.record.entity === edit.entity) {
      queueBehind(dossier, edit, authorId);
    } else {
      return `recordId: No such ${edit.entity}`;
    }
    known.add(edit.id);
    dossier.resume(unit.now);
    return null;
  }

  const outcome = receipts.map((receipt): Receipt => {
    const flaw = 'edit' in receipt && accept(receipt.edit);
    return flaw ? { id: receipt.id, flaw } : receipt;
  });
  await saveDossiers(unit, dossiers.values());
  return outcome;
}

async function changeOpenEdits(
  unit: Unit,
  ids: string[],
  change: (dossier: Dossier, edit: StoredEdit) => void,
): Promise<void> {
  const stored = await findEdits(unit, ids);
  const dossiers = await loadDossiers(
    unit.db,
    stored.flatMap(({ recordId }) => recordId ?? []),
  );
  for (const dossier of dossiers) {
    for (const edit of dossier.edits.filter(({ id }) => ids.includes(id))) {
      change(dossier, edit);
    }
  }
  await saveDossiers(unit, dossiers);
}

export const retryEdits = (unit: Unit, ids: string[]): Promise<void> =>
  changeOpenEdits(unit, ids, (dossier, edit) => retry(dossier, edit, unit.now));

/** No further attempt is made, even at an edit that is still on its way here. */
export async function discardEdits(unit: Unit, ids: string[]): Promise<void> {
  await changeOpenEdits(unit, ids, (dossier, edit) => dossier.discard(edit));
  const mark = {
    state: 'discarded',
    position: 0,
    createdAt: unit.now,
  } as const;
  await unit.db
    .insertInto('crmEdits')
    .values(ids.map(id => ({ id, ...mark })))
    .onConflict(conflict => conflict.doNothing())
    .execute();
}
