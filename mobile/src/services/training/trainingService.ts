import { pageOf, type Page } from '@flight-school/domain/fields';
import {
  traineeSchema,
  trainingSchema,
  type Tick,
  type Trainee,
  type Training,
} from '@flight-school/domain/training';
import { get, put, type Call } from '../api';

const traineePageSchema = pageOf(traineeSchema);

export const readTraining = (userId: string): Call<Training> =>
  get('/training', trainingSchema, { userId });

export const listTrainees = (search: string): Call<Page<Trainee>> =>
  get('/training/students', traineePageSchema, { search: search || undefined });

export const tickExercise = (tick: Tick): Call<Training> =>
  put('/training/progress', trainingSchema, tick);

export const assignInstructors = (
  userId: string,
  instructorIds: string[],
): Call<Training> =>
  put(`/staff/users/${userId}/instructors`, trainingSchema, { instructorIds });
