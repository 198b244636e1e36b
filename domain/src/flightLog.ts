import { z } from 'zod';
import { MAX_BOOKING_MS } from './bookingTimes';
import { dateSchema, freeText, idSchema, requiredText } from './fields';
import type { Actor } from './people';
import type { Problem } from './problem';
import { DAY_MS, MINUTE_MS } from './time';

const AMEND_WINDOW_MS = 7 * DAY_MS;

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
  /** Also ticks the exercise off. */
  completesExercise: z.boolean().optional(),
});
export type FlightReport = z.infer<typeof flightReportSchema>;

export const unbookedFlightSchema = flightReportSchema.extend({
  userId: idSchema,
  aircraftId: idSchema,
  date: dateSchema,
});
export type UnbookedFlight = z.infer<typeof unbookedFlightSchema>;

/** A flight made elsewhere: it costs nothing and counts towards no exercise. */
export const privateFlightSchema = flightReportSchema
  .omit({ exerciseId: true, assessment: true, completesExercise: true })
  .extend({ date: dateSchema, aircraftText: requiredText(60) });
export type PrivateFlight = z.infer<typeof privateFlightSchema>;

export const gradingSchema = z.object({
  assessment: assessmentSchema.nullable(),
});

export const voidingSchema = z.object({ reason: requiredText(300) });
export const amendmentSchema = flightReportSchema
  .omit({ completesExercise: true })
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

export const logSummarySchema = logTotalsSchema.extend({
  flights: z.number(),
  /** Time in school aircraft in each of the last 12 months (`YYYY-MM`), oldest first. */
  months: z.array(z.object({ month: z.string(), flownMin: z.number() })),
});
export type LogSummary = z.infer<typeof logSummarySchema>;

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
  /** Whether the member is a student of the instructor who asks. */
  ownStudent: z.boolean(),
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

/** Elsewhere, a flight with passengers may be PIC time alone. */
export const entryMinutes = (time: FlownTime): number =>
  Math.max(flownMinutes(time), time.picMin);

export const findPrivateTimeProblem = (time: FlownTime): Problem | null =>
  entryMinutes(time) === 0
    ? { code: 'no_logged_time', message: 'Give dual, solo or PIC time' }
    : null;

export const findFlightDateProblem = (
  date: string,
  today: string,
): Problem | null =>
  date > today
    ? { code: 'flown_in_future', message: 'The flight date is in the future' }
    : null;

export const keepsPrivateEntries = ({ role }: Actor): boolean =>
  role === 'pilot' || role === 'instructor';

interface Filing {
  userId: string;
  filedById: string;
}

/** Having filed another member's flight counts only while one is still an instructor. */
export const actsAsFiler = (actor: Actor, entry: Filing): boolean =>
  actor.id === entry.filedById &&
  (actor.role === 'instructor' || actor.id === entry.userId);

export const mayCorrectEntry = (
  actor: Actor,
  entry: Filing & { filedAt: number },
  now: number,
): boolean =>
  actor.role === 'staff' ||
  (actsAsFiler(actor, entry) && now - entry.filedAt <= AMEND_WINDOW_MS);

/** Nobody but staff hands minutes back to themselves. */
export const mayLowerDebit = (actor: Actor, ownerId: string): boolean =>
  actor.role === 'staff' || actor.id !== ownerId;
