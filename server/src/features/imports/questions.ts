import {
  newQuestionSchema,
  type NewQuestion,
} from '@flight-school/domain/questions';
import { z } from 'zod';
import { identifyQuestions, saveQuestions } from '../theory/saveQuestions';
import { effectOn } from './effect';
import type { ImportKind } from './importFile';
import { firstSpellings } from './labels';

const { subject, text, options, explanation } = newQuestionSchema.shape;
const [option] = options.def.items;

const schema = z.object({
  subject,
  question: text,
  a: option,
  b: option,
  c: option,
  d: option,
  correct: z
    .string()
    .toLowerCase()
    .regex(
      /^[a-d1-4][.)]?$/,
      'is not a letter from a to d or a number from 1 to 4',
    )
    .transform(answer => 'abcd1234'.indexOf(answer.charAt(0)) % 4),
  explanation: explanation.default(null),
});
type QuestionLine = z.infer<typeof schema>;

const toQuestion = (row: QuestionLine): NewQuestion => ({
  subject: row.subject,
  text: row.question,
  options: [row.a, row.b, row.c, row.d],
  correctIndex: row.correct,
  explanation: row.explanation,
});

export const questions: ImportKind<QuestionLine> = {
  schema,
  durations: [],
  identify: row =>
    JSON.stringify([row.subject, row.question, row.a, row.b, row.c, row.d]),
  identityName: 'question and answers',
  async save(unit, rows, report) {
    const bank = await unit.db.selectFrom('questions').selectAll().execute();
    const stored = new Map(
      bank.map(row => [row.id, { ...row, options: JSON.parse(row.options) }]),
    );
    const spell = firstSpellings(bank.map(row => row.subject));
    const incoming = rows.map(row =>
      toQuestion({ ...row, subject: spell(row.subject) }),
    );
    await saveQuestions(unit, incoming);
    for (const question of identifyQuestions(incoming)) {
      report.count(effectOn(stored.get(question.id), question));
    }
  },
};
