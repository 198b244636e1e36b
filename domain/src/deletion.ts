import { z } from 'zod';
import { userSchema } from './people';

/** Stands where a deleted person's name was. The app words it in the reader's language. */
export const DELETED_MEMBER = '[deleted member]';

export const ownDeletionSchema = z.object({
  requestedAt: z.string().nullable(),
});
export type OwnDeletion = z.infer<typeof ownDeletionSchema>;

export const deletionRequestSchema = userSchema
  .pick({ id: true, name: true, email: true, phone: true, role: true })
  .extend({ requestedAt: z.string() });
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

/** What staff should know before they carry a request out. */
export const deletionReviewSchema = deletionRequestSchema.extend({
  /** Below zero for a debt. */
  balanceMin: z.number(),
  logEntries: z.number(),
  /** The member's own open bookings, still to start and already started. */
  comingBookings: z.number(),
  unfiledBookings: z.number(),
  /** Open bookings that name the member as their instructor. */
  lessons: z.number(),
  introRequests: z.number(),
  crmRecords: z.array(
    z.object({
      entity: z.enum(['client', 'lead']),
      id: z.string(),
      name: z.string(),
      contact: z.string(),
    }),
  ),
});
export type DeletionReview = z.infer<typeof deletionReviewSchema>;
