import { MAX_BOOKING_MS } from '@flight-school/domain/bookingTimes';
import type { Calendar, NamedBooking } from '@flight-school/domain/calendar';
import { addToGroup, compareText } from '@flight-school/domain/lists';
import { toIso, type Span } from '@flight-school/domain/time';
import { LRUCache } from 'lru-cache';
import { statement } from '../../db/statement';
import type { View } from '../../services';
import { toBlock } from './blocks';
import { listBlocksDuring } from './occupancy';

export interface CalendarContent {
  /** The same for every reader of one kind. */
  shared: Omit<Calendar, 'mine'>;
  byMember: Map<string, NamedBooking[]>;
  /** When the first hold in it runs out. */
  validUntil: number;
}

interface Window extends Span {
  earliestStart: number;
}

// A week has a few hundred distinct instants among thousands.
const isoTimes = new LRUCache<number, string>({ max: 5000, memoMethod: toIso });

const selectBookings = statement((db, window: Window) =>
  db
    .selectFrom('bookings')
    .innerJoin('users', 'users.id', 'bookings.userId')
    .select([
      'aircraftId',
      'instructorId',
      'start',
      'end',
      'bookings.id',
      'userId',
      'users.name as userName',
      'status',
      'role',
    ])
    .where('start', '>', window.earliestStart)
    .where('start', '<', window.end)
    .where('end', '>', window.start)
    .where('status', '!=', 'cancelled')
    .orderBy('start'),
);

const selectReservations = statement((db, window: Window) =>
  db
    .selectFrom('reservations')
    .select(['aircraftId', 'instructorId', 'start', 'end', 'expiresAt'])
    .where('start', '>', window.earliestStart)
    .where('start', '<', window.end)
    .where('end', '>', window.start),
);

export async function readCalendarContent(
  view: View,
  span: Span,
  withNames: boolean,
): Promise<CalendarContent> {
  const window = { ...span, earliestStart: span.start - MAX_BOOKING_MS };
  const bookings: Calendar['bookings'] = [];
  const busy: Calendar['busy'] = [];
  const byMember = new Map<string, NamedBooking[]>();

  for (const { role, ...row } of await selectBookings.all(view.db, window)) {
    const { aircraftId, instructorId, userId } = row;
    const start = isoTimes.memo(row.start);
    const end = isoTimes.memo(row.end);
    const named = { ...row, start, end };
    bookings.push(withNames ? named : { aircraftId, instructorId, start, end });
    addToGroup(byMember, userId, named);
    if (role === 'instructor') {
      busy.push({ instructorId: userId, start, end });
    }
  }

  let validUntil = Infinity;
  for (const row of await selectReservations.all(view.db, window)) {
    const { aircraftId, instructorId } = row;
    const expiresAt = row.expiresAt ?? Infinity;
    if (expiresAt > view.now) {
      validUntil = Math.min(validUntil, expiresAt);
      bookings.push({
        aircraftId,
        instructorId,
        start: isoTimes.memo(row.start),
        end: isoTimes.memo(row.end),
      });
    }
  }
  // Like rows next to each other compress best.
  bookings.sort(
    (a, b) => compareText(a.start, b.start) || compareText(a.end, b.end),
  );

  const blocks = (await listBlocksDuring(view, span)).map(toBlock).map(block =>
    withNames
      ? block
      : {
          ...block,
          reason: block.instructorId ? null : block.reason,
          createdById: null,
        },
  );
  return { shared: { bookings, busy, blocks }, byMember, validUntil };
}
