import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import { statement } from '../../../db/statement';
import type { Db, Tables } from '../../../db/tables';
import type { Services, Unit } from '../../../services';
import { takeSeq } from '../state';
import type { EditRow, RecordRow } from '../tables';
import { inBatches } from './batches';
import { IDLE, type Dossier } from './dossier';
import { editColumns, recordColumns, toDossier } from './rows';

type RecordFilter = (
  where: ExpressionBuilder<Tables, 'crmRecords'>,
) => Expression<SqlBool>;

/** The rows that each dossier was read from, so that only what changed is written. */
const origins = new WeakMap<Dossier, { row: RecordRow; edits: EditRow[] }>();

/** A change in one of these takes a new place in the feed, and outdates readings of the CRM in progress. */
const SEQUENCED = ['crmId', 'confirmed', 'shown', 'syncState'] as const;

const upsertEdit = statement((db, row: EditRow) =>
  db
    .insertInto('crmEdits')
    .values(row)
    .onConflict(conflict => conflict.column('id').doUpdateSet(row)),
);

export async function findDossiers(
  db: Db,
  filter: RecordFilter,
): Promise<Dossier[]> {
  const rows = await db
    .selectFrom('crmRecords')
    .selectAll()
    .where(filter)
    .execute();
  const editsOf = new Map(rows.map(({ id }) => [id, [] as EditRow[]]));
  const unsettled = rows.filter(({ syncState }) => syncState !== 'synced');
  for (const batch of inBatches(unsettled.map(({ id }) => id))) {
    const edits = await db
      .selectFrom('crmEdits')
      .selectAll()
      .where('recordId', 'in', batch)
      .where('content', 'is not', null)
      .orderBy('position')
      .execute();
    edits.forEach(edit => editsOf.get(edit.recordId ?? '')?.push(edit));
  }
  return rows.map(row => {
    const edits = editsOf.get(row.id) ?? [];
    const dossier = toDossier(row, edits);
    origins.set(dossier, { row, edits });
    return dossier;
  });
}

export const loadDossiers = async (
  db: Db,
  ids: string[],
): Promise<Dossier[]> =>
  ids.length > 0 ? findDossiers(db, where => where('id', 'in', ids)) : [];

/** Whether the record has changed, or may be changing, since a reading of the CRM began at `seq`. */
export const isAheadOf = (dossier: Dossier, seq: number): boolean =>
  dossier.schedule.leaseToken !== null ||
  (origins.get(dossier)?.row.seq ?? 0) > seq;

const differs = <Row extends object>(row: Row, before?: Row): boolean =>
  !before ||
  Object.entries(row).some(
    ([column, value]) => before[column as keyof Row] !== value,
  );

async function saveEdits({ db, now }: Unit, dossier: Dossier): Promise<void> {
  const loaded = origins.get(dossier)?.edits ?? [];
  let position = loaded.at(-1)?.position ?? 0;
  for (const [index, edit] of dossier.edits.entries()) {
    const before = loaded[index];
    const row = {
      recordId: dossier.record.id,
      position: before?.position ?? ++position,
      createdAt: before?.createdAt ?? now,
      ...editColumns(edit),
    };
    if (differs(row, before)) {
      await upsertEdit.run(db, row);
    }
  }
}

async function upsertRecords(db: Db, rows: RecordRow[]): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}) as (keyof RecordRow)[];
  for (const batch of inBatches(rows)) {
    await db
      .insertInto('crmRecords')
      .values(batch)
      .onConflict(conflict =>
        conflict
          .column('id')
          .doUpdateSet(({ ref }) =>
            Object.fromEntries(
              columns
                .filter(column => column !== 'id')
                .map(column => [column, ref(`excluded.${column}`)]),
            ),
          ),
      )
      .execute();
  }
}

/** A poll may have stored our own new record under another id, if it could not read our key. */
async function removeTwin(unit: Unit, row: RecordRow): Promise<void> {
  const { crmId, entity } = row;
  const twins = await findDossiers(unit.db, where =>
    where.and({ crmId, entity }),
  );
  for (const twin of twins) {
    twin.remove();
    twin.record.crmId = null;
    twin.schedule = { ...IDLE };
  }
  await saveDossiers(unit, twins);
}

async function resumeTasksOf(unit: Unit, projectIds: string[]): Promise<void> {
  for (const batch of inBatches(projectIds)) {
    const tasks = await findDossiers(unit.db, where =>
      where('waitsFor', 'in', batch),
    );
    tasks.forEach(task => task.resume(unit.now));
    await saveDossiers(unit, tasks);
  }
}

/** Save a dossier once; load it again to change it further. */
export async function saveDossiers(
  unit: Unit,
  dossiers: Iterable<Dossier>,
): Promise<void> {
  const changed: RecordRow[] = [];
  const sequenced: RecordRow[] = [];
  for (const dossier of dossiers) {
    await saveEdits(unit, dossier);
    const before = origins.get(dossier)?.row;
    const columns = recordColumns(dossier);
    const row = Object.assign(columns, {
      seq: before?.seq ?? 0,
      updatedAt: before?.shown === columns.shown ? before.updatedAt : unit.now,
    });
    if (differs(row, before)) {
      changed.push(row);
    }
    if (SEQUENCED.some(column => before?.[column] !== row[column])) {
      sequenced.push(row);
    }
    if (before?.crmId === null && row.crmId !== null) {
      await removeTwin(unit, row);
    }
  }
  if (sequenced.length > 0) {
    const first = await takeSeq(unit, sequenced.length);
    sequenced.forEach((row, index) => (row.seq = first + index));
  }
  await upsertRecords(unit.db, changed);
  await resumeTasksOf(
    unit,
    sequenced.filter(row => row.entity === 'project').map(row => row.id),
  );
}

export type Change = (dossier: Dossier, now: number) => void;

export async function changeAll(
  unit: Unit,
  ids: string[],
  change: Change,
): Promise<void> {
  for (const batch of inBatches(ids)) {
    const dossiers = await loadDossiers(unit.db, batch);
    dossiers.forEach(dossier => change(dossier, unit.now));
    await saveDossiers(unit, dossiers);
  }
}

/** Like `changeAll`, but in short writes of its own. */
export async function changeEach(
  services: Services,
  ids: string[],
  change: Change,
): Promise<void> {
  for (const batch of inBatches(ids)) {
    await services.write(unit => changeAll(unit, batch, change));
  }
}

export async function findRecordIds(
  db: Db,
  filter: RecordFilter,
): Promise<string[]> {
  const query = db.selectFrom('crmRecords').select('id').where(filter);
  return (await query.execute()).map(({ id }) => id);
}
