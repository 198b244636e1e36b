import { z } from 'zod';
import { idSchema } from './fields';
import { assessmentSchema, type Assessment } from './flightLog';
import { sumOf } from './ledger';
import { memberSchema } from './people';
import type { Problem } from './problem';
import { exerciseSchema, exerciseStatusSchema } from './syllabus';

export const exerciseProgressSchema = exerciseSchema.extend({
  status: exerciseStatusSchema,
  completedAt: z.string().nullable(),
  loggedMin: z.number(),
  /** From the latest flight on this exercise that has one. */
  lastAssessment: assessmentSchema.nullable(),
});
export type ExerciseProgress = z.infer<typeof exerciseProgressSchema>;

const trainingTotalsSchema = z.object({
  requiredMin: z.number(),
  /** Logged on any exercise, completed or not. */
  doneMin: z.number(),
  remainingMin: z.number(),
  exercisesLeft: z.number(),
});
type TrainingTotals = z.infer<typeof trainingTotalsSchema>;

export const trainingSchema = trainingTotalsSchema.extend({
  member: memberSchema,
  /** Those assigned by staff. */
  instructors: z.array(memberSchema),
  exercises: z.array(exerciseProgressSchema),
});
export type Training = z.infer<typeof trainingSchema>;

export const traineeSchema = memberSchema.extend({
  exercisesCompleted: z.number(),
  /** Absent from a list that an earlier release stored. */
  balanceMin: z.number().optional(),
});
export type Trainee = z.infer<typeof traineeSchema>;

export const tickSchema = z.object({
  userId: idSchema,
  exerciseId: idSchema,
  completed: z.boolean(),
});
export type Tick = z.infer<typeof tickSchema>;

export const assignmentSchema = z.object({
  instructorIds: z.array(idSchema).max(20),
});

export function totalTraining(
  exercises: readonly Pick<
    ExerciseProgress,
    'status' | 'requiredMinutes' | 'loggedMin'
  >[],
): TrainingTotals {
  const completed = exercises.filter(({ status }) => status === 'completed');
  const requiredMin = sumOf(exercises, exercise => exercise.requiredMinutes);
  const creditedMin = sumOf(completed, exercise => exercise.loggedMin);
  return {
    requiredMin,
    doneMin: sumOf(exercises, exercise => exercise.loggedMin),
    remainingMin: Math.max(0, requiredMin - creditedMin),
    exercisesLeft: exercises.length - completed.length,
  };
}

export const findTickProblem = (
  assessment: Assessment | null,
): Problem | null =>
  assessment === 'unsatisfactory'
    ? {
        code: 'tick_unsatisfactory',
        message: 'An exercise last assessed as unsatisfactory stays open',
      }
    : null;
