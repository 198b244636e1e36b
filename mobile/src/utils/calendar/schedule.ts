import type { Calendar } from '@flight-school/domain/calendar';
import { addToGroup } from '@flight-school/domain/lists';
import { overlaps, toSpan, type Span } from '@flight-school/domain/time';

/** Something that takes up time. What the reader may not know is null. */
export interface Entry extends Span {
  kind: 'own' | 'booked' | 'blocked';
  isRequested: boolean;
  bookingId: string | null;
  userId: string | null;
  userName: string | null;
  aircraftId: string | null;
  instructorId: string | null;
  reason: string | null;
}

/** A calendar reply, sorted out by the aircraft or person whose time is taken. */
export interface Schedule {
  taken: Map<string, Entry[]>;
  /** Blocks on the whole school. */
  closures: Entry[];
}

export const EMPTY_SCHEDULE: Schedule = { taken: new Map(), closures: [] };

const ANONYMOUS = {
  kind: 'booked',
  isRequested: false,
  bookingId: null,
  userId: null,
  userName: null,
  aircraftId: null,
  instructorId: null,
  reason: null,
} satisfies Partial<Entry>;

function toEntry(booking: Calendar['bookings'][number], me: string): Entry {
  const isOwn = booking.userId === me || booking.instructorId === me;
  return {
    ...toSpan(booking),
    kind: isOwn ? 'own' : 'booked',
    isRequested: booking.status === 'requested',
    bookingId: booking.id ?? null,
    userId: booking.userId ?? null,
    userName: booking.userName ?? null,
    aircraftId: booking.aircraftId,
    instructorId: booking.instructorId,
    reason: null,
  };
}

export function toSchedule(calendar: Calendar, me: string): Schedule {
  const taken = new Map<string, Entry[]>();
  const closures: Entry[] = [];
  const file = (entry: Entry, ids: (string | null)[]): void =>
    ids.filter(id => id !== null).forEach(id => addToGroup(taken, id, entry));

  for (const block of calendar.blocks) {
    const { aircraftId, instructorId, reason } = block;
    const entry: Entry = {
      ...ANONYMOUS,
      ...toSpan(block),
      kind: 'blocked',
      reason,
    };
    file(entry, [aircraftId, instructorId]);
    if (!aircraftId && !instructorId) {
      closures.push(entry);
    }
  }

  // The reader's own flights come twice: without a name, and again in `mine`.
  const mine = new Map(
    calendar.mine.map(own => [own.aircraftId + own.start, own]),
  );
  for (const booking of calendar.bookings) {
    const entry = toEntry(
      mine.get(booking.aircraftId + booking.start) ?? booking,
      me,
    );
    file(entry, [entry.aircraftId, entry.instructorId, entry.userId]);
  }

  for (const { instructorId, ...times } of calendar.busy) {
    const span = toSpan(times);
    const isKnown = taken
      .get(instructorId)
      ?.some(entry => entry.userId === instructorId && overlaps(entry, span));
    if (!isKnown) {
      file({ ...ANONYMOUS, ...span }, [instructorId]);
    }
  }
  return { taken, closures };
}

/** What takes up an aircraft's or a person's time within `span`, earliest first. */
export const entriesOf = (
  { taken, closures }: Schedule,
  id: string,
  span: Span,
): Entry[] =>
  [...closures, ...(taken.get(id) ?? [])]
    .filter(entry => overlaps(entry, span))
    .sort((a, b) => a.start - b.start);

/** A booking that is being moved does not stand in its own way. */
export const isFree = (
  schedule: Schedule,
  id: string,
  span: Span,
  movedId?: string,
): boolean =>
  entriesOf(schedule, id, span).every(entry => entry.bookingId === movedId);
