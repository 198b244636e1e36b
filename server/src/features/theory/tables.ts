import type { Score } from '@flight-school/domain/practice';
import type { NewQuestion } from '@flight-school/domain/questions';

export interface QuestionRow extends Omit<NewQuestion, 'options'> {
  id: string;
  /** The four options as JSON. */
  options: string;
}

interface PieceRow {
  id: string;
  subject: string;
  count: number;
  /** The reply, ready to send. */
  content: string;
}

export interface AttemptRow extends Score {
  userId: string;
  id: string;
  subject: string;
  startedAt: number;
  finishedAt: number;
  /** As JSON. */
  answers: string;
}

declare module '../../db/tables' {
  interface Tables {
    questions: QuestionRow;
    questionPieces: PieceRow;
    savedQuestions: { userId: string; questionId: string; savedAt: number };
    attempts: AttemptRow;
  }
}
