import { newQuestionSchema } from '@flight-school/domain/questions';
import { z } from 'zod';
import { saveQuestions, stemOf } from '../theory/saveQuestions';
import { effectOn } from './effect';
import type { ImportKind } from './importFile';
import { firstSpellings } from './labels';
import { lineCell } from './values';

const { subject, text, options, explanation } = newQuestionSchema.shape;
const [option] = options.def.items;

const schema = z.object({
  subject: lineCell(subject),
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

export const questions: ImportKind<QuestionLine> = {
  schema,
  durations: [],
  identify: row =>
    JSON.stringify([row.subject, row.question, row.a, row.b, row.c, row.d]),
  identityName: 'question and answers',
  async save(unit, rows, report, absentColumns) {
    const bank = await unit.db
      .selectFrom('questions')
      .select(['subject', 'text'])
      .execute();
    const spell = firstSpellings(bank.map(row => row.subject));
    const hasExplanations = !absentColumns.includes('explanation');
    const savings = await saveQuestions(
      unit,
      rows.map(row => ({
        subject: spell(row.subject),
        text: row.question,
        options: [row.a, row.b, row.c, row.d],
        correctIndex: row.correct,
        explanation: hasExplanations ? row.explanation : undefined,
      })),
    );
    const knownStems = new Set(bank.map(stemOf));
    for (const [index, { before, after }] of savings.entries()) {
      report.count(effectOn(before, after));
      if (!before && knownStems.has(stemOf(after))) {
        report.notes.push(
          `Line ${rows[index]?.line}: added beside a stored question that has the same text but other answers.`,
        );
      }
    }
  },
};
