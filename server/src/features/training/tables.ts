import type {
  ExerciseStatus,
  NewExercise,
} from '@flight-school/domain/syllabus';
import type { Flag } from '../../db/tables';

export interface ExerciseRow extends Omit<NewExercise, 'isMilestone'> {
  id: string;
  position: number;
  isMilestone: Flag;
}

/** An exercise with no row is not started. */
export interface ProgressRow {
  userId: string;
  exerciseId: string;
  status: Exclude<ExerciseStatus, 'not_started'>;
  completedAt: number | null;
}

export interface AssignmentRow {
  studentId: string;
  instructorId: string;
}

declare module '../../db/tables' {
  interface Tables {
    exercises: ExerciseRow;
    exerciseProgress: ProgressRow;
    assignments: AssignmentRow;
  }
}
