import type { NewQuestion } from '@flight-school/domain/questions';
import { statement } from '../../db/statement';
import { digest } from '../../digest';
import type { Unit } from '../../services';
import { cutPieces } from './bank';
import type { QuestionRow } from './tables';

const ID_LENGTH = 16;

const upsertQuestion = statement((db, row: QuestionRow) =>
  db
    .insertInto('questions')
    .values(row)
    .onConflict(conflict =>
      conflict.column('id').doUpdateSet({
        options: row.options,
        correctIndex: row.correctIndex,
        explanation: row.explanation,
      }),
    ),
);

/**
 * A question is known by its subject and text. Banks repeat stems such as
 * "Which statement is true?", so repeats are told apart by their order.
 */
export function identifyQuestions(
  questions: NewQuestion[],
): (NewQuestion & { id: string })[] {
  const repeats = new Map<string, number>();
  return questions.map(question => {
    const stem = JSON.stringify([question.subject, question.text]);
    const repeat = repeats.get(stem) ?? 0;
    repeats.set(stem, repeat + 1);
    return { ...question, id: digest(stem + repeat).slice(0, ID_LENGTH) };
  });
}

/** Adds new questions and updates known ones. Pass a whole file in one call. */
export async function saveQuestions(
  unit: Unit,
  questions: NewQuestion[],
): Promise<void> {
  for (const question of identifyQuestions(questions)) {
    await upsertQuestion.run(unit.db, {
      ...question,
      options: JSON.stringify(question.options),
      explanation: question.explanation || null,
    });
  }
  for (const subject of new Set(questions.map(each => each.subject))) {
    await cutPieces(unit, subject);
  }
}
