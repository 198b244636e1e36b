import { z } from 'zod';
import {
  MAX_AHEAD_MS,
  MIN_BOOKING_MIN,
  openingOn,
  type OpeningHours,
} from './bookingTimes';
import {
  dateSchema,
  fieldRule,
  freeText,
  instantSchema,
  pageQuerySchema,
} from './fields';
import type { Problem } from './problem';
import {
  ceilToStep,
  DAY_MS,
  HOUR_MS,
  minutesIn,
  STEP_MS,
  type Span,
} from './time';

export const MAX_RANGE_MS = 31 * DAY_MS;

export const newAvailabilitySchema = z
  .object({
    start: instantSchema,
    end: instantSchema,
    note: freeText(200).nullish(),
  })
  .refine(
    ({ start, end }) => Date.parse(start) < Date.parse(end),
    fieldRule('endBeforeStart', 'Must be after the start', 'end'),
  );
export type NewAvailability = z.infer<typeof newAvailabilitySchema>;

export const availabilitySchema = z.object({
  id: z.string(),
  userId: z.string(),
  start: z.string(),
  end: z.string(),
  note: z.string().nullable(),
});
export type Availability = z.infer<typeof availabilitySchema>;

export const availableStudentSchema = availabilitySchema.extend({
  userName: z.string(),
  /** Whether the caller may book for this student. */
  bookable: z.boolean(),
});
export type AvailableStudent = z.infer<typeof availableStudentSchema>;

export const availabilityQuerySchema = pageQuerySchema.extend({
  date: dateSchema,
});
export type AvailabilityQuery = z.infer<typeof availabilityQuerySchema>;

export function findRangeProblem(range: Span, now: number): Problem | null {
  if (range.end <= now) {
    return { code: 'range_over', message: 'This time is already over' };
  }
  if (range.end - range.start > MAX_RANGE_MS) {
    return { code: 'range_too_long', message: 'A range lasts at most 31 days' };
  }
  if (range.start - now > MAX_AHEAD_MS) {
    return {
      code: 'range_too_far',
      message: 'A range starts at most 365 days ahead',
    };
  }
  return null;
}

/** The first bookable hour of a range on `date`, or less if that is all there is. */
export function firstLessonIn(
  range: Span,
  date: string,
  hours: OpeningHours,
  now: number,
): Span | null {
  const opening = openingOn(date, hours);
  const start = ceilToStep(Math.max(range.start, opening.start, now));
  const limit = Math.min(start + HOUR_MS, range.end, opening.end);
  const lesson = { start, end: limit - (limit % STEP_MS) };
  return minutesIn(lesson) >= MIN_BOOKING_MIN ? lesson : null;
}
