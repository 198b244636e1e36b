import type {
  FlagChange,
  SavedQuestions,
} from '@flight-school/domain/questions';
import { sql } from 'kysely';
import type { Unit, View } from '../../services';

export async function listSaved(
  { db }: View,
  userId: string,
): Promise<SavedQuestions> {
  const rows = await db
    .selectFrom('savedQuestions')
    .select('questionId')
    .where('userId', '=', userId)
    .orderBy('savedAt', 'desc')
    .orderBy('questionId')
    .execute();
  return { questionIds: rows.map(row => row.questionId) };
}

/** Skips unknown questions, which would otherwise jam a phone's queue. */
export async function changeFlags(
  { db, now }: Unit,
  userId: string,
  changes: FlagChange[],
): Promise<void> {
  const latest = new Map(changes.map(each => [each.questionId, each.saved]));
  const ids = [...latest.keys()];
  const saved = ids.filter(id => latest.get(id));
  const dropped = ids.filter(id => !latest.get(id));
  if (saved.length > 0) {
    await sql`
      insert into "savedQuestions" ("userId", "questionId", "savedAt")
      select ${userId}, id, cast(${now} as bigint)
      from questions where id in (${sql.join(saved)})
      on conflict do nothing`.execute(db);
  }
  if (dropped.length > 0) {
    await db
      .deleteFrom('savedQuestions')
      .where('userId', '=', userId)
      .where('questionId', 'in', dropped)
      .execute();
  }
}
