import { z } from 'zod';
import { blockSchema } from './blocks';
import { bookingStatusSchema, slotSchema } from './booking';
import { dateSchema, fieldRule } from './fields';
import { daysBetween } from './time';

const MAX_CALENDAR_DAYS = 31;

export const calendarQuerySchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(
    ({ from, to }) => from <= to && daysBetween(from, to) < MAX_CALENDAR_DAYS,
    fieldRule('calendarRange', 'Ask for 1 to 31 days, earliest first', 'to'),
  );
export type CalendarQuery = z.infer<typeof calendarQuerySchema>;

const namedBookingSchema = slotSchema.extend({
  id: z.string(),
  userId: z.string(),
  userName: z.string(),
  status: bookingStatusSchema,
});
export type NamedBooking = z.infer<typeof namedBookingSchema>;

export const calendarSchema = z.object({
  /** Every occupied slot. Only staff and instructors get ids and names. */
  bookings: z.array(namedBookingSchema.partial().extend(slotSchema.shape)),
  /** Times when an instructor is the person flying. */
  busy: z.array(
    z.object({ instructorId: z.string(), start: z.string(), end: z.string() }),
  ),
  blocks: z.array(blockSchema),
  /** The caller's own flights, which `bookings` holds too. */
  mine: z.array(namedBookingSchema),
});
export type Calendar = z.infer<typeof calendarSchema>;
