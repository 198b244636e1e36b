import type { User } from '@flight-school/domain/people';
import { create } from 'zustand';

interface SessionState {
  status: 'starting' | 'signedOut' | 'locked' | 'signedIn';
  token: string | null;
  /** Stays set after a sign-out, so that closing screens can still render. */
  user: User | null;
}

export const useSession = create<SessionState>(() => ({
  status: 'starting',
  token: null,
  user: null,
}));
