import type {
  Booking,
  BookingDetail,
  BookingList,
  BookingQuery,
} from '@flight-school/domain/booking';
import { seesEveryBooking } from '@flight-school/domain/bookingRights';
import type { Page } from '@flight-school/domain/fields';
import type { Actor } from '@flight-school/domain/people';
import { sql, type Expression } from 'kysely';
import { readPage } from '../../db/page';
import { forbidden } from '../../refusal';
import type { View } from '../../services';
import { isOwnStudent, isStudentOf } from '../training/ownStudents';
import {
  DISPLACED_BY,
  getBooking,
  selectBookings,
  toBooking,
} from './bookings';
import { IS_OPEN } from './holds';

const IS_SOLO = sql`(bookings."instructorId" is null and users.role = 'student')`;

/** Whose bookings a list shows. */
function scopeOf(list: BookingList, actor: Actor): Expression<boolean> {
  const flies = sql<boolean>`bookings."userId" = ${actor.id}`;
  const teaches = sql<boolean>`bookings."instructorId" = ${actor.id}`;
  if (actor.role !== 'instructor') {
    return actor.role === 'staff' ? sql<boolean>`1 = 1` : flies;
  }
  switch (list) {
    case 'to_confirm':
      return sql<boolean>`(${teaches} or ${IS_SOLO})`;
    case 'to_close':
      return sql<boolean>`(${teaches} or (${flies} and bookings."instructorId" is null)
        or (${IS_SOLO} and ${isStudentOf(actor.id)}))`;
    default:
      return sql<boolean>`(${teaches} or ${flies})`;
  }
}

function stateOf(list: BookingList, now: number): Expression<boolean> {
  const isAhead = sql<boolean>`bookings."end" > ${now}`;
  return {
    upcoming: isAhead,
    to_confirm: sql<boolean>`${isAhead} and bookings.status = 'requested'`,
    to_close: sql<boolean>`not ${isAhead}`,
    displaced: sql<boolean>`${isAhead} and ${DISPLACED_BY} is not null`,
  }[list];
}

export function listBookings(
  { db, now }: View,
  actor: Actor,
  query: BookingQuery,
): Promise<Page<Booking>> {
  return readPage(
    selectBookings(db)
      .where(IS_OPEN)
      .where(scopeOf(query.list, actor))
      .where(stateOf(query.list, now)),
    {
      by: { 'bookings.start': 'bigint', 'bookings.id': 'text' },
      direction: 'asc',
    },
    query,
    toBooking,
  );
}

export async function readBookingDetail(
  view: View,
  actor: Actor,
  id: string,
): Promise<BookingDetail> {
  const record = await getBooking(view, id);
  if (record.userId !== actor.id && !seesEveryBooking(actor)) {
    throw forbidden("This is another member's booking");
  }
  return {
    ...toBooking(record),
    ownStudent: await isOwnStudent(view, actor, record.userId),
  };
}
