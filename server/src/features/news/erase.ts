import { redactColumn, type Redact } from '../../db/redactColumn';
import type { Unit } from '../../services';
import { redactPostNotices } from '../notifications/postNotices';

/** The member's comments go. Posts are the school's, and stay. */
export async function eraseFromNews(
  unit: Unit,
  userId: string,
  redact: Redact,
): Promise<void> {
  const { db } = unit;
  await db.deleteFrom('comments').where('authorId', '=', userId).execute();
  await redactColumn(db, { table: 'comments', column: 'body' }, redact);
  for (const column of ['title', 'body'] as const) {
    await redactColumn(db, { table: 'posts', column }, redact);
  }
  await redactPostNotices(unit, redact);
}
