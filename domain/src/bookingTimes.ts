import type { Problem } from './problem';
import type { SchoolSettings } from './school';
import {
  ceilToStep,
  clockToMinute,
  DAY_MIN,
  DAY_MS,
  instantAtClock,
  MINUTE_MS,
  minuteOfDay,
  minutesIn,
  STEP_MS,
  type Span,
} from './time';

export const MIN_BOOKING_MIN = 30;
export const MAX_BOOKING_MS = 7 * DAY_MS;
export const MAX_AHEAD_MS = 365 * DAY_MS;

export type OpeningHours = Pick<
  SchoolSettings,
  'timeZone' | 'opensAt' | 'closesAt'
>;

export const openingOn = (date: string, school: OpeningHours): Span => ({
  start: instantAtClock(date, school.opensAt, school.timeZone),
  end: instantAtClock(date, school.closesAt, school.timeZone),
});

function isOpenAt(instant: number, hours: OpeningHours): boolean {
  const minute = minuteOfDay(instant, hours.timeZone);
  const closes = clockToMinute(hours.closesAt);
  return (
    (minute >= clockToMinute(hours.opensAt) && minute <= closes) ||
    minute + DAY_MIN === closes
  );
}

/** The first time rule that the span breaks. */
export function findTimeProblem(
  span: Span,
  hours: OpeningHours,
  now: number,
): Problem | null {
  if (span.start % STEP_MS !== 0 || span.end % STEP_MS !== 0) {
    return {
      code: 'off_step',
      message: 'Start and end must fall on 15-minute steps',
    };
  }
  if (minutesIn(span) < MIN_BOOKING_MIN) {
    return {
      code: 'too_short',
      message: 'A booking must end at least 30 minutes after it starts',
    };
  }
  if (span.end - span.start > MAX_BOOKING_MS) {
    return { code: 'too_long', message: 'A booking lasts at most 7 days' };
  }
  if (span.start < now) {
    return { code: 'in_past', message: 'A booking cannot start in the past' };
  }
  if (span.start - now > MAX_AHEAD_MS) {
    return {
      code: 'too_far_ahead',
      message: 'A booking starts at most 365 days ahead',
    };
  }
  if (!isOpenAt(span.start, hours) || !isOpenAt(span.end, hours)) {
    const { opensAt, closesAt } = hours;
    return {
      code: 'outside_hours',
      message: `Start and end must fall within opening hours, ${opensAt} to ${closesAt}`,
      opensAt,
      closesAt,
    };
  }
  return null;
}

/** A flight filed early gives the rest of its booking back. */
export function endWhenFiled(booked: Span, now: number): number {
  const earliest = booked.start + MIN_BOOKING_MIN * MINUTE_MS;
  return Math.min(booked.end, Math.max(ceilToStep(now), earliest));
}
