import { z } from 'zod';
import { documentTypeSchema } from './documents';

export const bookingEventSchema = z.enum([
  'requested',
  'booked',
  'confirmed',
  'moved',
  'cancelled',
  'completed',
  'displaced',
]);
export type BookingEvent = z.infer<typeof bookingEventSchema>;

const flightSchema = z.object({
  aircraftId: z.string(),
  start: z.string(),
  end: z.string(),
});

/** What a notice is about. The app words `detail` in the reader's language. */
export const topicSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('flight_reminder'),
    refId: z.string(),
    detail: flightSchema,
  }),
  z.object({
    kind: z.literal('document_expiry'),
    refId: z.string(),
    detail: z.object({
      type: documentTypeSchema,
      number: z.string(),
      expiresOn: z.string(),
    }),
  }),
  z.object({
    kind: z.literal('news'),
    refId: z.string(),
    detail: z.object({ title: z.string() }),
  }),
  z.object({
    kind: z.literal('booking_change'),
    refId: z.string(),
    detail: flightSchema.extend({
      event: bookingEventSchema,
      /** An introductory flight, which its instructor finds in the calendar alone. */
      intro: z.boolean().optional(),
    }),
  }),
]);
export type Topic = z.infer<typeof topicSchema>;
export type NotificationKind = Topic['kind'];

export const notificationSchema = topicSchema.and(
  z.object({
    id: z.string(),
    userId: z.string(),
    read: z.boolean(),
    at: z.string(),
  }),
);
export type Notification = z.infer<typeof notificationSchema>;

export const unreadSchema = z.object({ all: z.number(), news: z.number() });
export type Unread = z.infer<typeof unreadSchema>;

/** A reminder still to come, for the phone to schedule. */
export const reminderSchema = z.object({
  id: z.string(),
  at: z.string(),
  topic: topicSchema,
});
export type Reminder = z.infer<typeof reminderSchema>;

/** How a member is reached outside the app. The inbox gets everything. */
export const preferencesSchema = z.object({
  flightReminders: z.boolean(),
  documentReminders: z.boolean(),
  bookingEmails: z.boolean(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const notificationSettingsSchema = preferencesSchema.extend({
  /** Whether the school has a mail server. */
  mailAvailable: z.boolean(),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;
