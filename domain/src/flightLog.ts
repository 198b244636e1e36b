import { z } from 'zod';
import { MAX_BOOKING_MS } from './bookingTimes';
import { freeText, idSchema, requiredText } from './fields';
import type { Actor } from './people';
import type { Problem } from './problem';
import { DAY_MS, MINUTE_MS } from './time';

export const AMEND_WINDOW_MS = 7 * DAY_MS;

export const assessmentSchema = z.enum([
  'unsatisfactory',
  'satisfactory',
  'good',
]);
export type Assessment = z.infer<typeof assessmentSchema>;

const flownMinutesSchema = z
  .int()
  .min(0)
  .max(MAX_BOOKING_MS / MINUTE_MS);

export const flightReportSchema = z.object({
  dualMin: flownMinutesSchema,
  soloMin: flownMinutesSchema,
  picMin: flownMinutesSchema,
  landings: z.int().min(0).max(200),
  exerciseId: idSchema.nullish(),
  assessment: assessmentSchema.nullish(),
  remarks: freeText(2000).nullish(),
});
export type FlightReport = z.infer<typeof flightReportSchema>;

export const voidingSchema = z.object({ reason: requiredText(300) });
export const amendmentSchema = flightReportSchema
  .partial()
  .extend(voidingSchema.shape);
export type Amendment = z.infer<typeof amendmentSchema>;

export const logTotalsSchema = z.object({
  dualMin: z.number(),
  soloMin: z.number(),
  picMin: z.number(),
  landings: z.number(),
});
export type LogTotals = z.infer<typeof logTotalsSchema>;

export const logEntrySchema = logTotalsSchema.extend({
  id: z.string(),
  userId: z.string(),
  bookingId: z.string().nullable(),
  date: z.string(),
  /** Null on a private entry, which names its aircraft in `aircraftText`. */
  aircraftId: z.string().nullable(),
  aircraftText: z.string().nullable(),
  exerciseId: z.string().nullable(),
  assessment: assessmentSchema.nullable(),
  assessorId: z.string().nullable(),
  remarks: z.string().nullable(),
  filedById: z.string(),
  filedAt: z.string(),
  voidedAt: z.string().nullable(),
});
export type LogEntry = z.infer<typeof logEntrySchema>;

export const logEntryDetailSchema = logEntrySchema.extend({
  userName: z.string(),
  filedByName: z.string(),
  assessorName: z.string().nullable(),
  /** Each correction, newest first, with the figures that it replaced. */
  revisions: z.array(
    logTotalsSchema.extend({
      at: z.string(),
      byName: z.string(),
      reason: z.string(),
    }),
  ),
});
export type LogEntryDetail = z.infer<typeof logEntryDetailSchema>;

type FlownTime = Pick<FlightReport, 'dualMin' | 'soloMin' | 'picMin'>;

/** What a flight costs the wallet. */
export const flownMinutes = ({
  dualMin,
  soloMin,
}: Omit<FlownTime, 'picMin'>): number => dualMin + soloMin;

export function findFlownTimeProblem(time: FlownTime): Problem | null {
  if (flownMinutes(time) === 0) {
    return {
      code: 'no_flight_time',
      message: 'Dual and solo time must add up to more than zero',
    };
  }
  if (time.picMin > flownMinutes(time)) {
    return {
      code: 'pic_exceeds_flight',
      message: 'PIC time cannot exceed dual and solo time together',
    };
  }
  return null;
}

export const mayCorrectEntry = (
  actor: Actor,
  entry: { filedById: string; filedAt: number },
  now: number,
): boolean =>
  actor.role === 'staff' ||
  (actor.id === entry.filedById && now - entry.filedAt <= AMEND_WINDOW_MS);

/** Nobody but staff hands minutes back to themselves. */
export const mayLowerDebit = (actor: Actor, ownerId: string): boolean =>
  actor.role === 'staff' || actor.id !== ownerId;
