import type { User } from '@flight-school/domain/people';
import { useSession } from '../store/session';

export function useUser(): User {
  const user = useSession(state => state.user);
  if (!user) {
    throw new Error('useUser was called on a guest screen');
  }
  return user;
}
