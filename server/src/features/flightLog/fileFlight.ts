import {
  findFlownTimeProblem,
  flownMinutes,
  type FlightReport,
} from '@flight-school/domain/flightLog';
import type { Actor } from '@flight-school/domain/people';
import { newId } from '../../db/ids';
import { brokenRule, refuseIf } from '../../refusal';
import type { Unit } from '../../services';
import { requireExercise } from '../training/exercises';
import { refreshProgress } from '../training/progress';
import { chargeFlight, type FlightCharge } from '../wallet/flightCharges';
import type { LogEntryRow } from './tables';

export interface Flight {
  userId: string;
  bookingId: string | null;
  aircraftId: string;
  date: string;
}

export const chargeFor = (entry: LogEntryRow, actor: Actor): FlightCharge => ({
  userId: entry.userId,
  byId: actor.id,
  entryId: entry.id,
  bookingId: entry.bookingId,
  date: entry.date,
  minutes: entry.voidedAt === null ? flownMinutes(entry) : 0,
});

export function assessedBy(
  actor: Actor,
  userId: string,
  assessment: FlightReport['assessment'],
): Pick<LogEntryRow, 'assessment' | 'assessorId'> {
  if (assessment && actor.id === userId) {
    throw brokenRule('own_assessment', 'Nobody assesses their own flight');
  }
  return assessment
    ? { assessment, assessorId: actor.id }
    : { assessment: null, assessorId: null };
}

/** Logs a flight in a school aircraft and debits it. The caller checks rights. */
export async function fileFlight(
  unit: Unit,
  actor: Actor,
  flight: Flight,
  report: FlightReport,
): Promise<LogEntryRow> {
  refuseIf(findFlownTimeProblem(report));
  const entry: LogEntryRow = {
    id: newId(),
    userId: flight.userId,
    bookingId: flight.bookingId,
    date: flight.date,
    aircraftId: flight.aircraftId,
    aircraftText: null,
    dualMin: report.dualMin,
    soloMin: report.soloMin,
    picMin: report.picMin,
    landings: report.landings,
    exerciseId: report.exerciseId ?? null,
    ...assessedBy(actor, flight.userId, report.assessment),
    remarks: report.remarks || null,
    filedById: actor.id,
    filedAt: unit.now,
    voidedAt: null,
  };
  await requireExercise(unit, entry.exerciseId);
  await unit.db.insertInto('logEntries').values(entry).execute();
  await chargeFlight(unit, chargeFor(entry, actor));
  await refreshProgress(unit, entry.userId, entry.exerciseId);
  return entry;
}
