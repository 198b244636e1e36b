import {
  findFlownTimeProblem,
  mayCorrectEntry,
  mayLowerDebit,
  type Amendment,
  type Assessment,
  type LogEntry,
} from '@flight-school/domain/flightLog';
import type { Actor } from '@flight-school/domain/people';
import { newId } from '../../db/ids';
import { forbidden, refuseIf, wrongStatus } from '../../refusal';
import type { Unit } from '../../services';
import { requireExercise } from '../training/exercises';
import { requireRightToTeach } from '../training/ownStudents';
import { refreshProgress } from '../training/progress';
import { rechargeFlight } from '../wallet/flightCharges';
import { getEntryRow, toLogEntry } from './entries';
import { assessedBy, chargeFor } from './fileFlight';
import type { LogEntryRow } from './tables';

async function correctEntry(
  unit: Unit,
  actor: Actor,
  id: string,
  reason: string,
  change: (entry: LogEntryRow) => LogEntryRow,
): Promise<LogEntry> {
  const before = await getEntryRow(unit, actor, id);
  if (!mayCorrectEntry(actor, before, unit.now)) {
    throw forbidden(
      'Only staff, or whoever logged the entry within 7 days, can correct it',
      'correction_closed',
    );
  }
  if (before.voidedAt !== null || before.aircraftId === null) {
    throw wrongStatus('A void or private entry has no debit to correct');
  }
  const after = change(before);
  const charge = chargeFor(after, actor);
  const growthMin = charge.minutes - chargeFor(before, actor).minutes;
  if (growthMin < 0 && !mayLowerDebit(actor, before.userId)) {
    throw forbidden(
      'Only staff can lower a debit on your own wallet',
      'own_debit',
    );
  }
  if (after.assessment !== before.assessment) {
    await requireRightToTeach(unit, actor, before.userId);
  }
  refuseIf(findFlownTimeProblem(after));
  await requireExercise(unit, after.exerciseId);

  const { dualMin, soloMin, picMin, landings } = before;
  await unit.db
    .insertInto('logRevisions')
    .values({
      id: newId(),
      entryId: id,
      at: unit.now,
      byId: actor.id,
      reason,
      dualMin,
      soloMin,
      picMin,
      landings,
    })
    .execute();
  await unit.db
    .updateTable('logEntries')
    // Rewriting a key would make SQLite scan the tables that refer to it.
    .set({ ...after, id: undefined })
    .where('id', '=', id)
    .execute();
  if (growthMin !== 0) {
    await rechargeFlight(unit, charge, reason);
  }
  for (const exerciseId of new Set([before.exerciseId, after.exerciseId])) {
    await refreshProgress(unit, after.userId, exerciseId);
  }
  return toLogEntry(after);
}

export function amendEntry(
  unit: Unit,
  actor: Actor,
  id: string,
  { reason, assessment, ...changes }: Amendment,
): Promise<LogEntry> {
  return correctEntry(unit, actor, id, reason, entry => {
    const amended = { ...entry, ...changes };
    const isReassessed =
      assessment !== undefined && assessment !== entry.assessment;
    return {
      ...amended,
      remarks: amended.remarks || null,
      ...(isReassessed && assessedBy(actor, entry.userId, assessment)),
    };
  });
}

export function voidEntry(
  unit: Unit,
  actor: Actor,
  id: string,
  reason: string,
): Promise<LogEntry> {
  return correctEntry(unit, actor, id, reason, entry => ({
    ...entry,
    voidedAt: unit.now,
  }));
}

/** Unlike an amendment, this has no time limit and moves no minutes. */
export async function assessEntry(
  unit: Unit,
  actor: Actor,
  id: string,
  assessment: Assessment | null,
): Promise<LogEntry> {
  const entry = await getEntryRow(unit, actor, id);
  await requireRightToTeach(unit, actor, entry.userId);
  if (entry.voidedAt !== null) {
    throw wrongStatus('A void entry cannot be assessed');
  }
  const grade = assessedBy(actor, entry.userId, assessment);
  await unit.db
    .updateTable('logEntries')
    .set(grade)
    .where('id', '=', id)
    .execute();
  return toLogEntry({ ...entry, ...grade });
}
