import type { Entity } from '@flight-school/domain/crmRecords';
import { z } from 'zod';
import { newId } from '../../../db/ids';
import type { Db } from '../../../db/tables';
import type { Services, Unit } from '../../../services';
import type { ListedRow } from '../connector';
import { Halted } from '../link';
import { Dossier } from '../records/dossier';
import { findDossiers, isAheadOf, saveDossiers } from '../records/dossierStore';
import { fromJson } from '../records/rows';
import { hasUnreadParent, translatorFor } from '../records/translation';
import { holdsAll, type Values } from '../records/values';
import { readConnection } from '../state';

/** One request to the CRM, and our sequence number when it began. */
interface Reading {
  installation: string;
  entity: Entity;
  seq: number;
}

interface Findings {
  /** Something could not be taken in yet, so the cursor must stay where it was. */
  readAgain: boolean;
  sawRemoval: boolean;
}

type Incoming = { crmId: string } & (
  | { values: Values; key: string | null; lacksParent: boolean }
  | { problem: string }
);

const keySchema = z.guid();

async function toIncoming(db: Db, rows: ListedRow[]): Promise<Incoming[]> {
  const translate = await translatorFor(
    db,
    rows.flatMap(row => (row.state === 'present' ? [row.values] : [])),
  );
  return rows.flatMap((row): Incoming[] => {
    const { crmId } = row;
    if (row.state !== 'present') {
      return row.state === 'gone' ? [] : [{ crmId, problem: row.reason }];
    }
    const theirs: Values = row.values;
    const values = translate(theirs);
    if ('currency' in values && !/^[A-Z]{3}$/.test(String(values.currency))) {
      return [{ crmId, problem: `Unknown currency "${values.currency}"` }];
    }
    const lacksParent = hasUnreadParent(theirs, values);
    const key =
      row.key && keySchema.safeParse(row.key).success ? row.key : null;
    return [{ crmId, values, key, lacksParent }];
  });
}

/** Resolves with whether every row was taken in full. */
async function store(
  unit: Unit,
  { installation, entity, seq }: Reading,
  rows: Incoming[],
): Promise<boolean> {
  if ((await readConnection(unit.db)).installation !== installation) {
    throw new Halted();
  }
  const crmIds = rows.map(({ crmId }) => crmId);
  const linked = await findDossiers(unit.db, where =>
    where('crmId', 'in', crmIds).and('entity', '=', entity),
  );
  const keys = rows.flatMap(row => ('key' in row && row.key) || []);
  const keyed =
    keys.length > 0
      ? await findDossiers(unit.db, where =>
          where('id', 'in', keys).or('crmKey', 'in', keys),
        )
      : [];
  const byCrmId = new Map(linked.map(one => [one.record.crmId, one]));
  const byKey = new Map(keyed.map(one => [one.key, one]));
  const usedIds = new Set(keyed.map(one => one.record.id));

  function dossierFor(row: Incoming): Dossier {
    const key = 'key' in row ? row.key : null;
    const own = byKey.get(key ?? '');
    if (own?.record.entity === entity && own.record.crmId === null) {
      return own;
    }
    const id = key && !own && !usedIds.has(key) ? key : newId();
    return byCrmId.get(row.crmId) ?? Dossier.blank(entity, id);
  }

  const taken: Dossier[] = [];
  for (const row of rows) {
    const dossier = dossierFor(row);
    if (isAheadOf(dossier, seq)) {
      continue;
    }
    taken.push(dossier);
    if ('problem' in row) {
      Object.assign(dossier.record, { crmId: row.crmId, problem: row.problem });
      continue;
    }
    dossier.confirm(row.crmId, row.values);
    if (dossier.endIfArrived()) {
      dossier.resume(unit.now);
    }
  }
  await saveDossiers(unit, taken);
  return (
    taken.length === rows.length &&
    !rows.some(row => 'lacksParent' in row && row.lacksParent)
  );
}

/** Takes in one batch of a listing. Rows that match what we hold, as most do, cost no write. */
export async function ingest(
  services: Services,
  reading: Reading,
  rows: ListedRow[],
): Promise<Findings> {
  const db = services.database.read;
  const latest = new Map(rows.map(row => [row.crmId, row]));
  const heldRows = await db
    .selectFrom('crmRecords')
    .select(['crmId', 'confirmed', 'problem', 'leaseToken'])
    .where('crmId', 'in', [...latest.keys()])
    .where('entity', '=', reading.entity)
    .execute();
  const held = new Map(heldRows.map(row => [row.crmId, row]));

  const changed = (await toIncoming(db, [...latest.values()])).filter(row => {
    const ours = held.get(row.crmId);
    return 'problem' in row
      ? row.problem !== ours?.problem
      : ours?.problem !== null ||
          ours.leaseToken !== null ||
          !holdsAll(fromJson(ours.confirmed), row.values);
  });
  return {
    readAgain:
      changed.length > 0 &&
      !(await services.write(unit => store(unit, reading, changed))),
    sawRemoval: heldRows.some(
      ({ crmId, confirmed, problem }) =>
        (confirmed ?? problem) && latest.get(crmId ?? '')?.state === 'gone',
    ),
  };
}
