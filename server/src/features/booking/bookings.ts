import type { Booking, Displacement } from '@flight-school/domain/booking';
import type { Role } from '@flight-school/domain/people';
import { toIso, toIsoSpan } from '@flight-school/domain/time';
import { sql, type SelectQueryBuilder } from 'kysely';
import { statement } from '../../db/statement';
import type { Db, Tables } from '../../db/tables';
import { found } from '../../refusal';
import type { Unit, View } from '../../services';
import { IS_OPEN } from './holds';
import type { BookingRow } from './tables';

/** A booking with what its reply and its rules need from other tables. */
export interface BookingRecord extends BookingRow {
  userName: string;
  userRole: Role;
  displacedBy: Displacement | null;
  cancelledByName: string | null;
  logEntryId: string | null;
}

// Derived, not stored, so that lifting a block or reactivating clears it at once.
export const DISPLACED_BY = sql<Displacement | null>`case
  when not ${IS_OPEN} then null
  when exists (select 1 from aircraft
    where aircraft.id = bookings."aircraftId" and aircraft.active = 0) then 'aircraft'
  when exists (select 1 from users teacher where teacher.id = bookings."instructorId"
    and (teacher.active = 0 or teacher.role <> 'instructor')) then 'instructor'
  when users.active = 0 then 'member'
  when exists (select 1 from blocks
    where blocks."end" > bookings.start and blocks.start < bookings."end"
    and ((blocks."aircraftId" is null and blocks."instructorId" is null)
      or blocks."aircraftId" = bookings."aircraftId"
      or blocks."instructorId" in (bookings."instructorId", bookings."userId"))) then 'block'
  end`;

export const selectBookings = (
  db: Db,
): SelectQueryBuilder<Tables, 'bookings' | 'users', BookingRecord> =>
  db
    .selectFrom('bookings')
    .innerJoin('users', 'users.id', 'bookings.userId')
    .selectAll('bookings')
    .select(eb => [
      'users.name as userName',
      'users.role as userRole',
      DISPLACED_BY.as('displacedBy'),
      eb
        .selectFrom('users as canceller')
        .select('canceller.name')
        .whereRef('canceller.id', '=', 'bookings.cancelledById')
        .as('cancelledByName'),
      eb
        .selectFrom('logEntries')
        .select('logEntries.id')
        .whereRef('logEntries.bookingId', '=', 'bookings.id')
        .as('logEntryId'),
    ]);

const selectById = statement((db, { id }: { id: string }) =>
  selectBookings(db).where('bookings.id', '=', id),
);

export async function getBooking(
  { db }: View,
  id: string,
): Promise<BookingRecord> {
  return found(await selectById.first(db, { id }), 'booking');
}

export async function updateBooking(
  unit: Unit,
  id: string,
  changes: Partial<Omit<BookingRow, 'id'>>,
): Promise<BookingRecord> {
  await unit.db
    .updateTable('bookings')
    .set(changes)
    .where('id', '=', id)
    .execute();
  return getBooking(unit, id);
}

function toCancellation(record: BookingRecord): Booking['cancellation'] {
  const { cancelledById: byId, cancelledByName: byName } = record;
  const { cancelledAt: at, cancelReason: reason } = record;
  return byId && byName && at && reason
    ? { byId, byName, at: toIso(at), reason }
    : null;
}

export const toBooking = (record: BookingRecord): Booking => ({
  id: record.id,
  aircraftId: record.aircraftId,
  instructorId: record.instructorId,
  ...toIsoSpan(record),
  userId: record.userId,
  userName: record.userName,
  userRole: record.userRole,
  exerciseId: record.exerciseId,
  status: record.status,
  createdAt: toIso(record.createdAt),
  displacedBy: record.displacedBy,
  cancellation: toCancellation(record),
  logEntryId: record.logEntryId,
});
