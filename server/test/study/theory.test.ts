import {
  drawQuestions,
  isPass,
  percentOf,
} from '@flight-school/domain/practice';
import {
  MAX_PIECE_BYTES,
  newQuestionSchema,
} from '@flight-school/domain/questions';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { seededRandom } from '../../src/demo/random';
import { eraseTheoryOf } from '../../src/features/theory/erase';
import { onBothEngines, openSchool as openOnSqlite } from '../support/engines';
import { loadBank, makeQuestions } from './bank';

async function download({ staff }) {
  const { pieces } = await staff.ok.get('/theory/bank');
  const replies = await Promise.all(
    pieces.map(({ id }) => staff.get(`/theory/bank/${id}`)),
  );
  return {
    pieces,
    replies,
    questions: replies.flatMap(reply => reply.body.questions),
  };
}

const attemptOf = (school, changes) => ({
  id: randomUUID(),
  subject: 'Air law',
  correct: 1,
  startedAt: school.at(-1, '10:00'),
  finishedAt: school.at(-1, '10:05'),
  answers: [
    { questionId: 'a', chosen: 0 },
    { questionId: 'b', chosen: 3 },
  ],
  ...changes,
});

onBothEngines('theory', openSchool => {
  test('the bank comes whole, in pieces limited by bytes, and only changed ones get new ids', async () => {
    const school = await openSchool();
    const weather = makeQuestions(3, 'Meteorology');
    const bank = [
      ...makeQuestions(200, 'Air law', 'ż'.repeat(2000)),
      ...weather,
    ];
    await loadBank(school, bank);
    const { pieces, replies, questions } = await download(school);
    expect(questions.map(each => each.text).sort()).toEqual(
      bank.map(each => each.text).sort(),
    );
    expect(pieces.map(piece => piece.count)).toEqual(
      replies.map(reply => reply.body.questions.length),
    );
    expect(
      Math.max(...replies.map(reply => reply.bytes.length)),
    ).toBeLessThanOrEqual(MAX_PIECE_BYTES);

    await loadBank(school, [
      ...bank.slice(0, 5),
      { ...weather[0], correctIndex: 2 },
    ]);
    const after = await download(school);
    expect(
      after.pieces.filter(({ id }) => !pieces.some(old => old.id === id)),
    ).toMatchObject([{ subject: 'Meteorology', count: 3 }]);
    expect(
      (await school.staff.get(`/theory/bank/${pieces.at(-1).id}`)).status,
    ).toBe(404);
  });

  test("flags are each member's own, survive an import and skip unknown questions", async () => {
    const school = await openSchool();
    const student = await school.addPerson('student');
    await loadBank(school, makeQuestions(2));
    const [a, b] = (await download(school)).questions.map(({ id }) => id);
    const flag = async (...pairs) =>
      (
        await student.ok.patch('/theory/saved', {
          changes: pairs.map(([questionId, saved]) => ({ questionId, saved })),
        })
      ).questionIds;

    expect(await flag([a, true], ['unknown', true])).toEqual([a]);
    school.clock.advance(1000);
    expect(await flag([a, true], [b, true])).toEqual([b, a]);
    await loadBank(school, makeQuestions(2, 'Air law', 'Reworded'));
    expect(await flag([b, true], [b, false])).toEqual([a]);
    expect(await school.staff.ok.get('/theory/saved')).toEqual({
      questionIds: [],
    });
  });

  test('an attempt counts once, as it was scored, for its owner alone', async () => {
    const school = await openSchool();
    const student = await school.addPerson('student');
    const attempt = attemptOf(school);
    const [first, second] = await Promise.all(
      [1, 2].map(() => student.ok.post('/theory/attempts', attempt)),
    );
    expect(second).toEqual(first);
    expect(
      await student.ok.post('/theory/attempts', { ...attempt, correct: 2 }),
    ).toEqual(first);
    expect((await student.ok.get('/theory/attempts')).items).toEqual([first]);
    const path = `/theory/attempts/${attempt.id}`;
    expect(await student.ok.get(path)).toEqual({ ...attempt, total: 2 });
    expect((await school.staff.get(path)).status).toBe(404);
  });

  test('an impossible score is refused, a fast clock mended and the longest practice taken', async () => {
    const school = await openSchool();
    const upload = changes =>
      school.staff.post('/theory/attempts', attemptOf(school, changes));
    const answers = length =>
      Array.from({ length }, () => ({ questionId: 'q'.repeat(16), chosen: 1 }));
    expect((await upload({ correct: 3 })).status).toBe(400);
    expect((await upload({ correct: 0, answers: [] })).status).toBe(400);
    expect((await upload({ answers: answers(10_001) })).status).toBe(400);
    expect((await upload({ answers: answers(10_000) })).body.total).toBe(
      10_000,
    );
    const early = await upload({ finishedAt: school.at(9, '10:00') });
    expect(Date.parse(early.body.finishedAt)).toBe(school.clock.now());
  });

  test("erasing removes one member's attempts and flags", async () => {
    const school = await openSchool();
    const student = await school.addPerson('student');
    await loadBank(school, makeQuestions(1));
    const [{ id: questionId }] = (await download(school)).questions;
    for (const member of [student, school.staff]) {
      await member.ok.post('/theory/attempts', attemptOf(school));
      await member.ok.patch('/theory/saved', {
        changes: [{ questionId, saved: true }],
      });
    }
    await school.services.write(unit => eraseTheoryOf(unit, student.id));
    for (const [member, left] of [
      [student, 0],
      [school.staff, 1],
    ]) {
      expect((await member.ok.get('/theory/attempts')).items).toHaveLength(
        left,
      );
      expect((await member.ok.get('/theory/saved')).questionIds).toHaveLength(
        left,
      );
    }
  });
});

test.each([
  [3, 4, true, 75],
  [150, 200, true, 75],
  [149, 200, false, 74],
  [7499, 10_000, false, 74],
  [0, 10, false, 0],
  [29, 29, true, 100],
])('%i of %i passes: %s, shown as %i%%', (correct, total, passes, percent) => {
  expect(isPass({ correct, total })).toBe(passes);
  expect(percentOf({ correct, total })).toBe(percent);
});

test('a draw repeats no question, uses all of a small bank and moves the options', () => {
  const { next } = seededRandom(7);
  const bank = makeQuestions(400);
  const ten = drawQuestions(bank, 10, next).map(({ text }) => text);
  expect(new Set(ten).size).toBe(10);
  expect(ten).not.toEqual(bank.slice(0, 10).map(({ text }) => text));
  expect(drawQuestions(bank.slice(0, 3), 20, next)).toHaveLength(3);
  const orders = drawQuestions(bank, Infinity, next).map(({ order }) =>
    order.join(''),
  );
  expect(new Set(orders).size).toBe(24);
});

test('the demo has twelve explained questions in each of nine subjects', async () => {
  const { pieces, questions } = await download(
    await openOnSqlite({ demo: true }),
  );
  expect(pieces.map(piece => piece.count)).toEqual(Array(9).fill(12));
  for (const question of questions) {
    expect(new Set(newQuestionSchema.parse(question).options).size).toBe(4);
    expect(question.explanation).toBeTruthy();
  }
});
