import { z } from 'zod';
import { idSchema, instantSchema, pageQuerySchema } from './fields';
import { roleSchema } from './people';
import { shortfallSchema } from './wallet';

export const bookingStatusSchema = z.enum([
  'requested',
  'confirmed',
  'cancelled',
  'completed',
]);
export type BookingStatus = z.infer<typeof bookingStatusSchema>;

export const cancelReasonSchema = z.enum([
  'member',
  'weather',
  'technical',
  'instructor',
  'no_show',
]);
export type CancelReason = z.infer<typeof cancelReasonSchema>;

/** Why an open booking cannot go ahead: a block, or who or what was deactivated. */
export const displacementSchema = z.enum([
  'block',
  'aircraft',
  'instructor',
  'member',
]);
export type Displacement = z.infer<typeof displacementSchema>;

export const slotSchema = z.object({
  aircraftId: z.string(),
  instructorId: z.string().nullable(),
  start: z.string(),
  end: z.string(),
});
export type Slot = z.infer<typeof slotSchema>;

export const bookingSchema = slotSchema.extend({
  id: z.string(),
  userId: z.string(),
  userName: z.string(),
  userRole: roleSchema,
  exerciseId: z.string().nullable(),
  status: bookingStatusSchema,
  createdAt: z.string(),
  displacedBy: displacementSchema.nullable(),
  cancellation: z
    .object({
      byId: z.string(),
      byName: z.string(),
      at: z.string(),
      reason: cancelReasonSchema,
    })
    .nullable(),
  logEntryId: z.string().nullable(),
});
export type Booking = z.infer<typeof bookingSchema>;

export const bookingDetailSchema = bookingSchema.extend({
  /** Whether the member flying is a student of the instructor who asks. */
  ownStudent: z.boolean(),
});
export type BookingDetail = z.infer<typeof bookingDetailSchema>;

export const placedBookingSchema = bookingSchema.extend({
  /** Set when a pilot or instructor books more than their wallet covers. */
  walletWarning: shortfallSchema.nullable(),
});
export type PlacedBooking = z.infer<typeof placedBookingSchema>;

export const newBookingSchema = z.object({
  aircraftId: idSchema,
  instructorId: idSchema.nullish(),
  start: instantSchema,
  end: instantSchema,
  exerciseId: idSchema.nullish(),
  userId: idSchema.nullish(),
});
export type NewBooking = z.infer<typeof newBookingSchema>;

export const bookingMoveSchema = newBookingSchema
  .omit({ userId: true })
  .partial();
export type BookingMove = z.infer<typeof bookingMoveSchema>;

export const cancellationSchema = z.object({
  reason: cancelReasonSchema.optional(),
});

export const bookingListSchema = z.enum([
  'upcoming',
  'to_confirm',
  'to_close',
  'displaced',
]);
export type BookingList = z.infer<typeof bookingListSchema>;

export const bookingQuerySchema = pageQuerySchema.extend({
  list: bookingListSchema.default('upcoming'),
});
export type BookingQuery = z.infer<typeof bookingQuerySchema>;

/** What the booking form starts with for a member. */
export const bookingDefaultsSchema = z.object({
  instructorId: z.string().nullable(),
  exerciseId: z.string().nullable(),
});
export type BookingDefaults = z.infer<typeof bookingDefaultsSchema>;

/** The extra field of a `slot_taken` refusal. */
export const slotTakenSchema = z.object({ alternatives: z.array(slotSchema) });
