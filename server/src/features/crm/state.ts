import type { Entity } from '@flight-school/domain/crmRecords';
import type { Failure, Halt } from '@flight-school/domain/crmSync';
import { newShortId } from '../../db/ids';
import { statement } from '../../db/statement';
import type { Db } from '../../db/tables';
import type { Unit } from '../../services';
import type { StateRow } from './tables';

/** What all server processes know of the CRM. */
export interface Connection {
  /** The CRM that our `crmId`s belong to; null before the first connection. */
  installation: string | null;
  guarded: boolean | null;
  lastAnswerAt: number | null;
  fault: Failure | null;
  halt: Halt | null;
  cursors: Partial<Record<Entity, string>>;
  polledAt: number;
  sweptAt: number;
  comparedAt: number;
}

export const NEVER_CONNECTED: Connection = {
  installation: null,
  guarded: null,
  lastAnswerAt: null,
  fault: null,
  halt: null,
  cursors: {},
  polledAt: 0,
  sweptAt: 0,
  comparedAt: 0,
};

const selectState = statement(db => db.selectFrom('crmState').selectAll());
const upsertState = statement((db, row: StateRow) =>
  db
    .insertInto('crmState')
    .values(row)
    .onConflict(conflict => conflict.column('id').doUpdateSet(row)),
);

export async function readState(db: Db): Promise<StateRow> {
  const row = await selectState.first(db, {});
  const connection = JSON.stringify(NEVER_CONNECTED);
  return row ?? { id: 1, feedId: '', seq: 0, connection };
}

async function changeState(
  { db }: Unit,
  changes: (row: StateRow) => Partial<StateRow>,
): Promise<StateRow> {
  const row = await readState(db);
  const feedId = row.feedId || newShortId();
  await upsertState.run(db, { ...row, feedId, ...changes(row) });
  return row;
}

export const readConnection = async (db: Db): Promise<Connection> =>
  JSON.parse((await readState(db)).connection);

export async function changeConnection(
  unit: Unit,
  changes: Partial<Connection>,
): Promise<void> {
  await changeState(unit, ({ connection }) => ({
    connection: JSON.stringify({ ...JSON.parse(connection), ...changes }),
  }));
}

/**
 * Reserves `count` sequence numbers and returns the first. Writes never overlap,
 * so numbers commit in order and a reader of the feed cannot pass one by.
 */
export async function takeSeq(unit: Unit, count: number): Promise<number> {
  const before = await changeState(unit, ({ seq }) => ({ seq: seq + count }));
  return before.seq + 1;
}

/** Makes every phone reload. For a restore, after which phones hold records newer than ours. */
export async function restartFeed(unit: Unit): Promise<void> {
  await changeState(unit, () => ({ feedId: newShortId() }));
}
