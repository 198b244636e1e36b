import type { NewQuestion } from '@flight-school/domain/questions';

export interface QuestionRow extends Omit<NewQuestion, 'options'> {
  id: string;
  /** The four options as JSON. */
  options: string;
}

declare module '../../db/tables' {
  interface Tables {
    questions: QuestionRow;
  }
}
