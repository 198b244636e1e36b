import { randomUUID } from 'node:crypto';
import { fieldsToWrite } from '@flight-school/domain/crmEdits';
import type { EditableEntity } from '@flight-school/domain/crmRecords';
import type { Failure } from '@flight-school/domain/crmSync';
import { MINUTE_MS } from '@flight-school/domain/time';
import { statement } from '../../../db/statement';
import type { Unit, View } from '../../../services';
import { HALTED, haltOf } from '../link';
import { BATCH_ROWS } from '../records/batches';
import type { Dossier, StoredEdit } from '../records/dossier';
import { loadDossiers, saveDossiers } from '../records/dossierStore';
import { readConnection } from '../state';
import type { Job } from './delivery';
import { findObstacle } from './references';

/** A worker renews its leases every second, so one this old belongs to a dead process. */
export const LEASE_MS = 10_000;
const FIRST_BACKOFF_MS = 2000;
const LONGEST_BACKOFF_MS = 5 * MINUTE_MS;

// A time further ahead than we ever plan was set by a clock that has since been put back.
const selectDue = statement(
  (db, at: Record<'now' | 'oddDue' | 'oddLease' | 'limit', number>) =>
    db
      .selectFrom('crmRecords')
      .select('id')
      .where('dueAt', 'is not', null)
      .where(is => is('dueAt', '<=', at.now).or('dueAt', '>', at.oddDue))
      .where(is =>
        is('leaseUntil', 'is', null)
          .or('leaseUntil', '<=', at.now)
          .or('leaseUntil', '>', at.oddLease),
      )
      .orderBy('dueAt')
      .orderBy('seq')
      .limit(at.limit),
);

/** Records with work to do that nobody holds. `own` are those that this process is sending. */
export async function findDue(
  { db, now }: View,
  limit: number,
  own: ReadonlyMap<string, unknown>,
): Promise<string[]> {
  const rows = await selectDue.all(db, {
    now,
    oddDue: now + 2 * LONGEST_BACKOFF_MS,
    oddLease: now + 6 * LEASE_MS,
    limit: limit + own.size,
  });
  return rows
    .map(({ id }) => id)
    .filter(id => !own.has(id))
    .slice(0, limit);
}

/** Holds up the record's edits, for longer after each fault in a row. */
export function backOff(dossier: Dossier, fault: Failure, now: number): void {
  const { schedule } = dossier;
  dossier.holdUp(fault);
  schedule.dueAt =
    now + Math.min(FIRST_BACKOFF_MS * 2 ** schedule.faults, LONGEST_BACKOFF_MS);
  schedule.faults += 1;
}

/** The record's next edit that nothing stands in the way of. */
async function nextClear(
  { db }: Unit,
  dossier: Dossier,
  hasCrm: boolean,
): Promise<StoredEdit | undefined> {
  for (let edit = dossier.next(); edit; edit = dossier.next()) {
    const obstacle = await findObstacle(db, edit.changes, hasCrm);
    if (!obstacle) {
      return edit;
    }
    dossier.schedule.waitsFor = obstacle.waitsFor ?? dossier.schedule.waitsFor;
    if (!obstacle.failure) {
      dossier.schedule.dueAt = null;
      return undefined;
    }
    dossier.mark(edit, 'refused', obstacle.failure);
  }
  return undefined;
}

/** With no CRM the server is the record, and decides by the same rule. */
async function settleHere(unit: Unit, dossier: Dossier): Promise<void> {
  for (let edit; (edit = await nextClear(unit, dossier, false));) {
    const held = dossier.record.confirmed;
    if (edit.op === 'create' || (held && fieldsToWrite(edit, held))) {
      dossier.confirm(null, { ...held, ...edit.changes });
      dossier.mark(edit, 'synced');
    } else {
      dossier.mark(edit, 'conflict');
    }
  }
}

async function lease(unit: Unit, dossier: Dossier): Promise<Job[]> {
  dossier.sendAsNew();
  const edit = await nextClear(unit, dossier, true);
  if (!edit) {
    return [];
  }
  const { id: recordId, entity, crmId } = dossier.record;
  const leaseToken = randomUUID();
  const job: Job = {
    leaseToken,
    recordId,
    entity: entity as EditableEntity,
    crmId,
    key: dossier.key,
    editId: edit.id,
    editIds: dossier.groupOf(edit).map(({ id }) => id),
    base: dossier.baseOf(edit),
    changes: edit.changes,
    triedBefore: edit.tried,
  };
  edit.tried = true;
  dossier.schedule.leaseToken = leaseToken;
  dossier.schedule.leaseUntil = unit.now + LEASE_MS;
  return [job];
}

/** Takes up to `lanes` records for sending, and deals with those that need no call to the CRM. */
export async function claimJobs(
  unit: Unit,
  hasCrm: boolean,
  lanes: number,
  own: ReadonlyMap<string, unknown>,
): Promise<Job[]> {
  const isHalted = haltOf(await readConnection(unit.db), hasCrm) !== null;
  const limit = hasCrm && !isHalted ? lanes : BATCH_ROWS;
  const dossiers = await loadDossiers(unit.db, await findDue(unit, limit, own));
  const jobs: Job[] = [];
  for (const dossier of dossiers) {
    dossier.release();
    if (isHalted) {
      backOff(dossier, HALTED, unit.now);
    } else if (hasCrm) {
      jobs.push(...(await lease(unit, dossier)));
    } else {
      await settleHere(unit, dossier);
    }
  }
  await saveDossiers(unit, dossiers);
  return jobs;
}

export async function renewLeases(unit: Unit, jobs: Job[]): Promise<void> {
  const ids = jobs.map(({ recordId }) => recordId);
  const tokens = jobs.map(({ leaseToken }) => leaseToken);
  await unit.db
    .updateTable('crmRecords')
    .set({ leaseUntil: unit.now + LEASE_MS })
    .where('id', 'in', ids)
    .where('leaseToken', 'in', tokens)
    .execute();
}
