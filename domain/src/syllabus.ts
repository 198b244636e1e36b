import { z } from 'zod';
import { requiredText } from './fields';

export const newExerciseSchema = z.object({
  phase: requiredText(100),
  code: requiredText(20),
  title: requiredText(200),
  requiredMinutes: z.int().min(0).max(60_000),
  isMilestone: z.boolean(),
});
export type NewExercise = z.infer<typeof newExerciseSchema>;

export const exerciseSchema = z.object({
  id: z.string(),
  phase: z.string(),
  code: z.string(),
  title: z.string(),
  requiredMinutes: z.number(),
  isMilestone: z.boolean(),
});
export type Exercise = z.infer<typeof exerciseSchema>;

export const exerciseStatusSchema = z.enum([
  'not_started',
  'in_progress',
  'completed',
]);
export type ExerciseStatus = z.infer<typeof exerciseStatusSchema>;
