import {
  findFlightDateProblem,
  findFlownTimeProblem,
  flownMinutes,
  type FlightReport,
  type LogEntry,
  type UnbookedFlight,
} from '@flight-school/domain/flightLog';
import type { Actor } from '@flight-school/domain/people';
import { findTickProblem } from '@flight-school/domain/training';
import { newId } from '../../db/ids';
import { brokenRule, refuseIf, type Refusal } from '../../refusal';
import { todayOf, type Unit } from '../../services';
import { getAircraft } from '../fleet/aircraft';
import { getAccount } from '../people/users';
import { requireExercise } from '../training/exercises';
import { requireRightToTeach } from '../training/ownStudents';
import { markCompleted, refreshProgress } from '../training/progress';
import { chargeFlight, type FlightCharge } from '../wallet/flightCharges';
import { toLogEntry } from './entries';
import type { LogEntryRow } from './tables';

interface Flight {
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

const ownAssessment = (): Refusal =>
  brokenRule('own_assessment', 'Nobody assesses their own flight');

export function assessedBy(
  actor: Actor,
  userId: string,
  assessment: FlightReport['assessment'],
): Pick<LogEntryRow, 'assessment' | 'assessorId'> {
  if (assessment && actor.id === userId) {
    throw ownAssessment();
  }
  return assessment
    ? { assessment, assessorId: actor.id }
    : { assessment: null, assessorId: null };
}

async function tickOffWith(unit: Unit, entry: LogEntryRow): Promise<void> {
  if (entry.filedById === entry.userId) {
    throw ownAssessment();
  }
  if (entry.exerciseId === null) {
    throw brokenRule('no_exercise', 'Name the exercise to tick off');
  }
  refuseIf(findTickProblem(entry.assessment));
  await markCompleted(unit, entry.userId, entry.exerciseId);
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
  if (report.completesExercise) {
    await tickOffWith(unit, entry);
  }
  return entry;
}

export async function fileUnbookedFlight(
  unit: Unit,
  actor: Actor,
  { userId, aircraftId, date, ...report }: UnbookedFlight,
): Promise<LogEntry> {
  await requireRightToTeach(unit, actor, userId);
  await getAccount(unit, userId);
  await getAircraft(unit, aircraftId);
  refuseIf(findFlightDateProblem(date, todayOf(unit)));
  const flight = { userId, aircraftId, date, bookingId: null };
  return toLogEntry(await fileFlight(unit, actor, flight, report));
}
