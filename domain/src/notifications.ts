import { z } from 'zod';

export const notificationKindSchema = z.enum([
  'flight_reminder',
  'document_expiry',
  'news',
  'booking_change',
]);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

export type BookingEvent =
  | 'requested'
  | 'booked'
  | 'confirmed'
  | 'moved'
  | 'cancelled'
  | 'completed'
  | 'displaced';

export const notificationSchema = z.object({
  id: z.string(),
  userId: z.string(),
  kind: notificationKindSchema,
  refId: z.string(),
  read: z.boolean(),
  at: z.string(),
  /** What the app needs to word the notice in the reader's language. */
  detail: z.record(z.string(), z.union([z.string(), z.number()])),
});
export type Notification = z.infer<typeof notificationSchema>;
