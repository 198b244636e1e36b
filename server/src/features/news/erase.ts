import type { FreeText } from '../../db/freeText';
import type { Unit } from '../../services';

export const NEWS_TEXT: FreeText[] = [
  { table: 'posts', columns: ['title', 'body'] },
  { table: 'comments', columns: ['body'] },
];

/** The member's comments go. Posts are the school's, and stay. */
export async function eraseFromNews(
  { db }: Unit,
  userId: string,
): Promise<void> {
  await db.deleteFrom('comments').where('authorId', '=', userId).execute();
}
