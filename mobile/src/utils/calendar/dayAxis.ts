import {
  openingOn,
  type OpeningHours,
} from '@flight-school/domain/bookingTimes';
import { isDaylight, type Place } from '@flight-school/domain/daylight';
import {
  minuteOfDay,
  shiftDate,
  spanOfDates,
  STEP_MS,
  type Span,
} from '@flight-school/domain/time';
import type { Schedule } from './schedule';

/** The stretch of one day that the grid shows, in elapsed time. */
export interface DayAxis extends Span {
  date: string;
  opening: Span;
  /** Each full hour on the school's clocks, so 23 or 25 when those change. */
  hours: number[];
}

export const mondayOf = (date: string): string =>
  shiftDate(date, -((new Date(date).getUTCDay() + 6) % 7));

export const weekFrom = (monday: string): string[] =>
  Array.from({ length: 7 }, (_, day) => shiftDate(monday, day));

/** Every 15-minute step of a span, both ends included. */
export const stepsOf = ({ start, end }: Span): number[] =>
  Array.from(
    { length: Math.max(0, (end - start) / STEP_MS + 1) },
    (_, step) => start + step * STEP_MS,
  );

export const clip = (span: Span, bounds: Span): Span => ({
  start: Math.max(span.start, bounds.start),
  end: Math.min(span.end, bounds.end),
});

/** Opening hours, widened for flights that were booked before those changed. */
export function axisOf(
  date: string,
  school: OpeningHours,
  schedule: Schedule,
): DayAxis {
  const day = spanOfDates(date, date, school.timeZone);
  const opening = openingOn(date, school);
  const shown = { ...opening };
  for (const entries of schedule.taken.values()) {
    for (const { kind, start, end } of entries) {
      if (kind !== 'blocked' && start >= day.start && end <= day.end) {
        shown.start = Math.min(shown.start, start);
        shown.end = Math.max(shown.end, end);
      }
    }
  }
  const hours = stepsOf(shown).filter(
    step => step < shown.end && minuteOfDay(step, school.timeZone) % 60 === 0,
  );
  return { ...shown, date, opening, hours };
}

/** The dark parts of a span, to the nearest step. */
export function nightsIn(span: Span, place: Place): Span[] {
  const nights: Span[] = [];
  for (const start of stepsOf(span).slice(0, -1)) {
    if (!isDaylight(start + STEP_MS / 2, place)) {
      const last = nights[nights.length - 1];
      if (last?.end === start) {
        last.end += STEP_MS;
      } else {
        nights.push({ start, end: start + STEP_MS });
      }
    }
  }
  return nights;
}
