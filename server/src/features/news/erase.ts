import type { Unit } from '../../services';

/** Posts are the school's, and stay. */
export async function eraseCommentsOf(
  { db }: Unit,
  userId: string,
): Promise<void> {
  await db.deleteFrom('comments').where('authorId', '=', userId).execute();
}
