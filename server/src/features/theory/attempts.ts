import type { Page, PageQuery } from '@flight-school/domain/fields';
import type {
  Attempt,
  AttemptDetail,
  NewAttempt,
} from '@flight-school/domain/practice';
import { toIso } from '@flight-school/domain/time';
import { readPage, type PageOrder } from '../../db/page';
import { found } from '../../refusal';
import type { Unit, View } from '../../services';
import type { AttemptRow } from './tables';

const NEWEST_FIRST: PageOrder = {
  by: { finishedAt: 'bigint', id: 'text' },
  direction: 'desc',
};

const toAttempt = (row: Omit<AttemptRow, 'userId' | 'answers'>): Attempt => ({
  id: row.id,
  subject: row.subject,
  total: row.total,
  correct: row.correct,
  startedAt: toIso(row.startedAt),
  finishedAt: toIso(row.finishedAt),
});

export async function getAttempt(
  { db }: View,
  userId: string,
  id: string,
): Promise<AttemptDetail> {
  const row = found(
    await db
      .selectFrom('attempts')
      .selectAll()
      .where('userId', '=', userId)
      .where('id', '=', id)
      .executeTakeFirst(),
    'attempt',
  );
  return { ...toAttempt(row), answers: JSON.parse(row.answers) };
}

/** A repeated upload changes nothing. A wrong clock is mended, not refused. */
export async function saveAttempt(
  unit: Unit,
  userId: string,
  input: NewAttempt,
): Promise<Attempt> {
  const finishedAt = Math.min(Date.parse(input.finishedAt), unit.now);
  const row = await unit.db
    .insertInto('attempts')
    .values({
      ...input,
      userId,
      total: input.answers.length,
      startedAt: Math.min(Date.parse(input.startedAt), finishedAt),
      finishedAt,
      answers: JSON.stringify(input.answers),
    })
    .onConflict(conflict => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  return row ? toAttempt(row) : getAttempt(unit, userId, input.id);
}

export function listAttempts(
  { db }: View,
  userId: string,
  page: PageQuery,
): Promise<Page<Attempt>> {
  const attempts = db
    .selectFrom('attempts')
    .select(['id', 'subject', 'total', 'correct', 'startedAt', 'finishedAt'])
    .where('userId', '=', userId);
  return readPage(attempts, NEWEST_FIRST, page, toAttempt);
}
