import { z } from 'zod';
import {
  dateSchema,
  fieldRule,
  idSchema,
  pageQuerySchema,
  requiredText,
} from './fields';
import { shiftDate } from './time';

export const newChallengeSchema = z
  .object({
    title: requiredText(200),
    points: z.int().min(1).max(10_000),
    startsOn: dateSchema,
    endsOn: dateSchema,
  })
  .refine(
    ({ startsOn, endsOn }) => startsOn <= endsOn,
    fieldRule('endsBeforeFirstDay', 'Must not be before the start', 'endsOn'),
  );
export type NewChallenge = z.infer<typeof newChallengeSchema>;

export const challengeSchema = z.object({
  id: z.string(),
  title: z.string(),
  points: z.int(),
  startsOn: z.string(),
  endsOn: z.string(),
  /** The caller's own part in it. */
  joined: z.boolean(),
  completedAt: z.string().nullable(),
});
export type Challenge = z.infer<typeof challengeSchema>;

export const challengeQuerySchema = pageQuerySchema.extend({
  /** `current` holds those that run now or start later. */
  list: z.enum(['current', 'ended']).default('current'),
});
export type ChallengeQuery = z.infer<typeof challengeQuerySchema>;

export const participantSchema = z.object({
  userId: z.string(),
  name: z.string(),
  completedAt: z.string().nullable(),
});
export type Participant = z.infer<typeof participantSchema>;

export const newCompletionSchema = z.object({ userId: idSchema });

export const challengeCompletionSchema = z.object({
  challengeId: z.string(),
  userId: z.string(),
  at: z.string(),
});
export type ChallengeCompletion = z.infer<typeof challengeCompletionSchema>;

const standingSchema = z.object({
  rank: z.int(),
  name: z.string(),
  points: z.int(),
  own: z.boolean(),
});

/** Both days are included. */
const periodSchema = z.object({ startsOn: z.string(), endsOn: z.string() });
type Period = z.infer<typeof periodSchema>;

export const rankingSchema = z.object({
  season: periodSchema,
  standings: z.array(standingSchema),
});
export type Ranking = z.infer<typeof rankingSchema>;

type ChallengePhase = 'upcoming' | 'active' | 'ended';

export function phaseOn(date: string, period: Period): ChallengePhase {
  if (date < period.startsOn) {
    return 'upcoming';
  }
  return date > period.endsOn ? 'ended' : 'active';
}

/** The season that holds `date`, where seasons start each year on `MM-DD`. */
export function seasonOn(date: string, seasonStart: string): Period {
  const year = Number(date.slice(0, 4)) - (date.slice(5) < seasonStart ? 1 : 0);
  return {
    startsOn: `${year}-${seasonStart}`,
    endsOn: shiftDate(`${year + 1}-${seasonStart}`, -1),
  };
}
