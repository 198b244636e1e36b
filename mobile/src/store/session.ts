import type { User } from '@flight-school/domain/people';
import { create } from 'zustand';

interface SessionState {
  status: 'starting' | 'signedOut' | 'locked' | 'signedIn';
  token: string | null;
  /** Stays set after a sign-out, so that closing screens can still render. */
  user: User | null;
  /** Null when the session was resumed. */
  signedInWith: 'password' | 'code' | null;
  /** The server, not the member, ended the last session. */
  expired: boolean;
  failedUnlocks: number;
}

export const useSession = create<SessionState>(() => ({
  status: 'starting',
  token: null,
  user: null,
  signedInWith: null,
  expired: false,
  failedUnlocks: 0,
}));
