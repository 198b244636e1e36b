import {
  MAX_PIECE_BYTES,
  type Bank,
  type Question,
} from '@flight-school/domain/questions';
import { digest } from '../../digest';
import { found } from '../../refusal';
import type { Unit, View } from '../../services';

const EMPTY_PIECE_BYTES = JSON.stringify({ questions: [] }).length;

function groupBySize(questions: Question[]): Question[][] {
  const groups: Question[][] = [];
  let room = 0;
  for (const question of questions) {
    const bytes = Buffer.byteLength(`${JSON.stringify(question)},`);
    if (bytes > room) {
      groups.push([]);
      room = MAX_PIECE_BYTES - EMPTY_PIECE_BYTES;
    }
    groups.at(-1)?.push(question);
    room -= bytes;
  }
  return groups;
}

export async function listQuestions(
  { db }: View,
  subject: string,
): Promise<Question[]> {
  const rows = await db
    .selectFrom('questions')
    .selectAll()
    .where('subject', '=', subject)
    .orderBy('id')
    .execute();
  return rows.map(row => ({ ...row, options: JSON.parse(row.options) }));
}

/** Prepares a subject's downloads. The same questions give the same pieces. */
export async function cutPieces(unit: Unit, subject: string): Promise<void> {
  const { db } = unit;
  await db
    .deleteFrom('questionPieces')
    .where('subject', '=', subject)
    .execute();
  for (const questions of groupBySize(await listQuestions(unit, subject))) {
    const content = JSON.stringify({ questions });
    await db
      .insertInto('questionPieces')
      .values({
        id: digest(content),
        subject,
        count: questions.length,
        content,
      })
      .execute();
  }
}

export async function readBank({ db }: View): Promise<Bank> {
  const pieces = await db
    .selectFrom('questionPieces')
    .select(['id', 'subject', 'count'])
    .orderBy('subject')
    .orderBy('id')
    .execute();
  return { pieces };
}

export async function readPieceJson({ db }: View, id: string): Promise<string> {
  const piece = await db
    .selectFrom('questionPieces')
    .select('content')
    .where('id', '=', id)
    .executeTakeFirst();
  return found(piece, 'piece of the bank').content;
}
