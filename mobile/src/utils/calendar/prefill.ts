import type { Aircraft } from '@flight-school/domain/aircraft';
import type { OpeningHours } from '@flight-school/domain/bookingTimes';
import {
  HOUR_MS,
  minuteOfDay,
  shiftDate,
  type Span,
} from '@flight-school/domain/time';
import { openingOn, stepsOf } from './dayAxis';
import { isFree, type Schedule } from './schedule';

export interface Surroundings {
  schedule: Schedule;
  /** The aircraft in service. */
  fleet: readonly Aircraft[];
  school: OpeningHours;
  now: number;
}

/** A free aircraft: the member's own of this week, then its type, then any. */
export function suggestAircraft(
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

/**
 * The first hour of `date` with an aircraft and everybody in `wantedIds` free,
 * or failing that any hour. When the day is over, the next day's.
 */
export function suggestHour(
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
