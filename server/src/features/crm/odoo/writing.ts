import type { EditableEntity } from '@flight-school/domain/crmRecords';
import {
  CrmFault,
  CrmRefusal,
  type CrmFields,
  type WriteResult,
} from '../connector';
import { nameOfKey } from './externalIds';
import { runGuard, type WriteOutcome } from './guard';
import { WRITABLE_MAPPINGS } from './mappings';
import type { WritableMapping } from './mappings/mapping';
import { rawRowsSchema, type Columns, type RawRow } from './rows';
import type { Session } from './session';

const MAX_ATTEMPTS = 6;

/** Null for a deleted row. One that is hidden from the sync user is a refusal. */
async function readRow<E extends EditableEntity>(
  { client }: Session,
  { model, specification }: WritableMapping<E>,
  id: number,
): Promise<RawRow | null> {
  const args = { ids: [id], specification };
  return (await client.call(model, 'web_read', args, rawRowsSchema))[0] ?? null;
}

async function resultOf<E extends EditableEntity>(
  session: Session,
  mapping: WritableMapping<E>,
  { row, written }: WriteOutcome,
): Promise<WriteResult<E>> {
  if (!row) {
    return null;
  }
  session.lastSeen.set(`${mapping.model} ${row.id}`, row);
  const reading = await mapping.read(row, session);
  if (reading.state === 'unmappable') {
    throw new CrmRefusal('rejected', reading.reason);
  }
  return reading.state === 'present'
    ? { crmId: `${row.id}`, values: reading.values, written }
    : null;
}

export async function createRecord<E extends EditableEntity>(
  session: Session,
  entity: E,
  key: string,
  values: CrmFields[E],
): Promise<WriteResult<E>> {
  const mapping: WritableMapping<E> = WRITABLE_MAPPINGS[entity];
  const name = nameOfKey(entity, key);
  const found = await session.externalIds.find(name);
  const { id, written } = found
    ? { id: found, written: false }
    : await session.externalIds.load(
        mapping.model,
        name,
        await mapping.write(values, null, session),
      );
  const row = await readRow(session, mapping, id);
  return resultOf(session, mapping, { row, written });
}

/** Through the guard, writes only if the row is still `seen`. Without one, writes regardless. */
async function writeRow<E extends EditableEntity>(
  session: Session,
  { model, specification }: WritableMapping<E>,
  seen: RawRow,
  columns: Columns,
): Promise<WriteOutcome> {
  const guardId = (await session.installation()).guards.get(model);
  if (!guardId) {
    const args = { ids: [seen.id], vals: columns, specification };
    const rows = await session.client.call(
      model,
      'web_save',
      args,
      rawRowsSchema,
    );
    return { written: true, row: rows[0] ?? null };
  }
  try {
    return await runGuard(session.client, guardId, {
      seen,
      specification,
      columns,
    });
  } catch (error) {
    // The refusal may be of the guard itself, if an administrator has removed it.
    if (
      error instanceof CrmRefusal &&
      (await session.inspect()).guards.get(model) !== guardId
    ) {
      throw new CrmFault('unavailable', 'The write guard in Odoo has changed.');
    }
    throw error;
  }
}

const holds = (values: object, expected: object): boolean =>
  Object.entries(expected).every(
    ([field, value]) => (values as Record<string, unknown>)[field] === value,
  );

/**
 * We compare in our fields and the guard in Odoo's columns, many of which mean
 * the same to us. So the guard is told the whole row that we judged, and when
 * it finds another it hands that back to be judged again. This lets the row
 * last seen stand in for a read, which makes the usual update one call.
 */
export async function updateRecord<E extends EditableEntity>(
  session: Session,
  entity: E,
  crmId: string,
  expected: Partial<CrmFields[E]>,
  changes: Partial<CrmFields[E]>,
): Promise<WriteResult<E>> {
  const mapping: WritableMapping<E> = WRITABLE_MAPPINGS[entity];
  const { guards } = await session.installation();
  const guess = session.lastSeen.get(`${mapping.model} ${crmId}`);
  const guessed = guess && (await mapping.read(guess, session));
  let row =
    guards.has(mapping.model) &&
    guessed?.state === 'present' &&
    holds(guessed.values, expected)
      ? guess!
      : await readRow(session, mapping, Number(crmId));

  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
    const held = await resultOf(session, mapping, { row, written: false });
    if (!row || !held || !holds(held.values, expected)) {
      return held;
    }
    const columns = await mapping.write(changes, row, session);
    const outcome = await writeRow(session, mapping, row, columns);
    if (outcome.written) {
      return resultOf(session, mapping, outcome);
    }
    row = outcome.row;
  }
  throw new CrmFault('unavailable', 'The record keeps changing in Odoo.');
}
