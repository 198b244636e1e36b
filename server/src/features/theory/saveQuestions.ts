import { addToGroup } from '@flight-school/domain/lists';
import type { NewQuestion, Question } from '@flight-school/domain/questions';
import { newShortId } from '../../db/ids';
import { statement } from '../../db/statement';
import type { Unit } from '../../services';
import { cutPieces, listQuestions } from './bank';
import type { QuestionRow } from './tables';

/** With no `explanation`, the stored one stays. */
type QuestionInput = Omit<NewQuestion, 'explanation'> &
  Partial<Pick<NewQuestion, 'explanation'>>;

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

interface Saving {
  before: Question | undefined;
  after: Question;
}

export const stemOf = ({
  subject,
  text,
}: Pick<Question, 'subject' | 'text'>): string =>
  JSON.stringify([subject, text]);

/** Takes out of `stored` the first that shares this many answers with `question`. */
function takeAlike(
  stored: Question[],
  question: QuestionInput,
  shared: number,
): Question | undefined {
  const index = stored.findIndex(
    ({ options }) =>
      options.filter(option => question.options.includes(option)).length >=
      shared,
  );
  return index < 0 ? undefined : stored.splice(index, 1)[0];
}

/**
 * Banks repeat a text such as "Which is true?", so a stored question is known by its
 * text and at least half of its answers. The closest pairs are made first.
 */
function pairWithStored(
  stored: Question[],
  questions: QuestionInput[],
): Map<QuestionInput, Question> {
  const unpaired = new Map<string, Question[]>();
  stored.forEach(question => addToGroup(unpaired, stemOf(question), question));
  const pairs = new Map<QuestionInput, Question>();
  for (const shared of [4, 3, 2]) {
    for (const question of questions.filter(each => !pairs.has(each))) {
      const alike = takeAlike(
        unpaired.get(stemOf(question)) ?? [],
        question,
        shared,
      );
      if (alike) {
        pairs.set(question, alike);
      }
    }
  }
  return pairs;
}

/** Adds new questions and updates known ones. Pass a whole file in one call. */
export async function saveQuestions(
  unit: Unit,
  questions: QuestionInput[],
): Promise<Saving[]> {
  const subjects = [...new Set(questions.map(({ subject }) => subject))];
  const stored = [];
  for (const subject of subjects) {
    stored.push(await listQuestions(unit, subject));
  }
  const pairs = pairWithStored(stored.flat(), questions);

  const savings: Saving[] = [];
  for (const question of questions) {
    const before = pairs.get(question);
    const { explanation = before?.explanation } = question;
    const after = {
      ...question,
      id: before?.id ?? newShortId(),
      explanation: explanation || null,
    };
    await upsertQuestion.run(unit.db, {
      ...after,
      options: JSON.stringify(after.options),
    });
    savings.push({ before, after });
  }
  for (const subject of subjects) {
    await cutPieces(unit, subject);
  }
  return savings;
}
