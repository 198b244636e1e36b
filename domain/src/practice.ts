import { z } from 'zod';
import { fieldRule, idSchema, instantSchema } from './fields';
import { newQuestionSchema, type Question } from './questions';

const MAX_PRACTICE_QUESTIONS = 10_000;

const answerSchema = z.object({
  questionId: idSchema,
  /** The option's place in the bank, not on the screen. */
  chosen: newQuestionSchema.shape.correctIndex,
});

/** The phone scores an attempt, against the questions as it showed them. */
export const newAttemptSchema = z
  .object({
    id: z.uuid(),
    subject: newQuestionSchema.shape.subject,
    correct: z.int().min(0),
    startedAt: instantSchema,
    finishedAt: instantSchema,
    answers: z.array(answerSchema).min(1).max(MAX_PRACTICE_QUESTIONS),
  })
  .refine(
    ({ correct, answers }) => correct <= answers.length,
    fieldRule('tooManyCorrect', 'Must not exceed the answers', 'correct'),
  );
export type NewAttempt = z.infer<typeof newAttemptSchema>;

export const attemptSchema = z.object({
  id: z.string(),
  subject: z.string(),
  total: z.int(),
  correct: z.int(),
  startedAt: z.string(),
  finishedAt: z.string(),
});
export type Attempt = z.infer<typeof attemptSchema>;

export const attemptDetailSchema = attemptSchema.extend({
  answers: z.array(answerSchema),
});
export type AttemptDetail = z.infer<typeof attemptDetailSchema>;

export type Score = Pick<Attempt, 'correct' | 'total'>;

export const isPass = ({ correct, total }: Score): boolean =>
  correct * 4 >= total * 3;

/** Rounded down, so that a fail never reads as 75%. */
export const percentOf = ({ correct, total }: Score): number =>
  Math.floor((correct * 100) / total);

export interface DrawnQuestion extends Question {
  /** The options' places in the bank, in the order to show them. */
  order: number[];
}

function shuffled<Item>(items: Item[], random: () => number): Item[] {
  return items
    .map(item => ({ item, key: random() }))
    .sort((a, b) => a.key - b.key)
    .map(({ item }) => item);
}

/** `count` questions, or all if there are fewer, with their options shuffled too. */
export function drawQuestions(
  questions: Question[],
  count: number,
  random: () => number,
): DrawnQuestion[] {
  return shuffled(questions, random)
    .slice(0, Math.min(count, MAX_PRACTICE_QUESTIONS))
    .map(question => ({ ...question, order: shuffled([0, 1, 2, 3], random) }));
}
