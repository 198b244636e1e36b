import {
  findFlightDateProblem,
  findPrivateTimeProblem,
  type LogEntry,
  type PrivateFlight,
} from '@flight-school/domain/flightLog';
import type { Actor } from '@flight-school/domain/people';
import { newId } from '../../db/ids';
import { notFound, refuseIf } from '../../refusal';
import { todayOf, type Unit, type View } from '../../services';
import { getEntryRow, toLogEntry } from './entries';
import type { LogEntryRow } from './tables';

function checked(
  view: View,
  flight: PrivateFlight,
): Pick<LogEntryRow, keyof PrivateFlight> {
  refuseIf(findFlightDateProblem(flight.date, todayOf(view)));
  refuseIf(findPrivateTimeProblem(flight));
  return { ...flight, remarks: flight.remarks || null };
}

async function getPrivateRow(
  view: View,
  owner: Actor,
  id: string,
): Promise<LogEntryRow> {
  const row = await getEntryRow(view, owner, id);
  if (row.aircraftId !== null) {
    throw notFound('private entry');
  }
  return row;
}

export async function addPrivateEntry(
  unit: Unit,
  owner: Actor,
  flight: PrivateFlight,
): Promise<LogEntry> {
  const row: LogEntryRow = {
    ...checked(unit, flight),
    id: newId(),
    userId: owner.id,
    bookingId: null,
    aircraftId: null,
    exerciseId: null,
    assessment: null,
    assessorId: null,
    filedById: owner.id,
    filedAt: unit.now,
    voidedAt: null,
  };
  await unit.db.insertInto('logEntries').values(row).execute();
  return toLogEntry(row);
}

export async function changePrivateEntry(
  unit: Unit,
  owner: Actor,
  id: string,
  flight: PrivateFlight,
): Promise<LogEntry> {
  const row = await getPrivateRow(unit, owner, id);
  const changes = checked(unit, flight);
  await unit.db
    .updateTable('logEntries')
    .set(changes)
    .where('id', '=', id)
    .execute();
  return toLogEntry({ ...row, ...changes });
}

export async function deletePrivateEntry(
  unit: Unit,
  owner: Actor,
  id: string,
): Promise<LogEntry> {
  const row = await getPrivateRow(unit, owner, id);
  await unit.db.deleteFrom('logEntries').where('id', '=', id).execute();
  return toLogEntry(row);
}
