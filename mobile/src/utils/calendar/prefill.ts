import type { Aircraft } from '@flight-school/domain/aircraft';
import type { BookingDefaults } from '@flight-school/domain/booking';
import {
  openingOn,
  type OpeningHours,
} from '@flight-school/domain/bookingTimes';
import {
  HOUR_MS,
  minuteOfDay,
  shiftDate,
  type Span,
} from '@flight-school/domain/time';
import { stepsOf } from './dayAxis';
import { isFree, type Schedule } from './schedule';

/** The booking form's values. */
export interface Draft extends Span {
  userId: string | null;
  aircraftId: string | null;
  instructorId: string | null;
  exerciseId: string | null;
}

/** What a tapped cell or a link already settles. */
interface Wish {
  userId: string | null;
  date: string;
  span?: Span;
  aircraftId?: string;
  instructorId?: string;
}

interface Surroundings {
  schedule: Schedule;
  /** The aircraft in service. */
  fleet: readonly Aircraft[];
  school: OpeningHours;
  now: number;
}

/** A free aircraft: the member's own of this week, then its type, then any. */
function suggestAircraft(
  { schedule, fleet }: Surroundings,
  span: Span,
  userId: string | null,
): string | null {
  const flownId = schedule.taken
    .get(userId ?? '')
    ?.find(entry => entry.userId === userId)?.aircraftId;
  const flown = fleet.filter(({ id }) => id === flownId);
  const alike = fleet.filter(({ type }) => type === flown[0]?.type);
  return (
    [...flown, ...alike, ...fleet].find(({ id }) => isFree(schedule, id, span))
      ?.id ?? null
  );
}

export const suggestInstructor = (
  schedule: Schedule,
  span: Span,
  usual: BookingDefaults | undefined,
): string | null =>
  usual?.instructorId && isFree(schedule, usual.instructorId, span)
    ? usual.instructorId
    : null;

/**
 * The first hour of `date` with an aircraft and all of `wantedIds` free,
 * or failing that any hour. When the day is over, the next day's.
 */
function suggestHour(
  around: Surroundings,
  date: string,
  wantedIds: readonly string[],
): Span {
  const { schedule, school, now } = around;
  const opening = openingOn(date, school);
  const length = Math.min(HOUR_MS, opening.end - opening.start);
  const spans = stepsOf({ ...opening, end: opening.end - length })
    .filter(
      start =>
        start > now &&
        (start === opening.start ||
          minuteOfDay(start, school.timeZone) % 30 === 0),
    )
    .map(start => ({ start, end: start + length }));
  const flyable = spans.filter(span => suggestAircraft(around, span, null));
  return (
    flyable.find(span => wantedIds.every(id => isFree(schedule, id, span))) ??
    flyable[0] ??
    spans[0] ??
    suggestHour(around, shiftDate(date, 1), wantedIds)
  );
}

/** Fills in around what was asked for, with only what is free. */
export function prefill(
  around: Surroundings,
  wish: Wish,
  usual: BookingDefaults | undefined,
): Draft {
  const { userId } = wish;
  const teacherId = wish.instructorId ?? usual?.instructorId;
  const wantedIds = [userId, wish.aircraftId, teacherId].flatMap(
    id => id ?? [],
  );
  const span = wish.span ?? suggestHour(around, wish.date, wantedIds);
  return {
    ...span,
    userId,
    aircraftId: wish.aircraftId ?? suggestAircraft(around, span, userId),
    instructorId:
      wish.instructorId ?? suggestInstructor(around.schedule, span, usual),
    exerciseId: usual?.exerciseId ?? null,
  };
}
