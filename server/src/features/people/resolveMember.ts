import type { User } from '@flight-school/domain/people';
import type { View } from '../../services';
import { requireRightToActFor } from '../training/ownStudents';
import { getUser } from './users';

/** The member a request is about: the caller, unless they may act for `userId`. */
export async function resolveMember(
  view: View,
  caller: User,
  userId: string | null | undefined,
): Promise<User> {
  if (!userId || userId === caller.id) {
    return caller;
  }
  await requireRightToActFor(view, caller, userId);
  return getUser(view, userId);
}
