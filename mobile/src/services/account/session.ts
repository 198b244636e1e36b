import type { Session } from '@flight-school/domain/auth';
import { userSchema, type User } from '@flight-school/domain/people';
import { replaceEqualDeep } from '@tanstack/react-query';
import { z } from 'zod';
import { secureStore } from '../../platform/secureStore';
import { storage } from '../../platform/storage';
import { usePreferences } from '../../store/preferences';
import { useSession } from '../../store/session';
import { authHeaders, client, send, watchRefusals } from '../api';
import { clearCache, refreshReads } from '../queryClient';
import { readProfile } from './accountService';

/** The member whose data this device has cached. */
const MEMBER_KEY = 'session/member';

const storedMemberSchema = userSchema.extend({ signIn: z.string().optional() });

/** Browser tabs share storage but not tokens. This tells sign-ins apart without giving one away. */
const markOf = (token: string | null): string | undefined => token?.slice(-4);

export type Cleanup = (userId: string) => Promise<void> | void;

let cleanups: Cleanup[] = [];
let closing: Promise<unknown> = Promise.resolve();

async function storedMember(): Promise<
  z.infer<typeof storedMemberSchema> | undefined
> {
  const stored = await storage.getItem(MEMBER_KEY);
  return storedMemberSchema.safeParse(JSON.parse(stored ?? 'null')).data;
}

async function forgetMember(userId: string): Promise<void> {
  await Promise.allSettled(cleanups.map(async cleanup => cleanup(userId)));
  await clearCache();
  await storage.removeItem(MEMBER_KEY);
}

export async function rememberUser(
  user: User,
  token = useSession.getState().token,
): Promise<void> {
  // An equal member keeps its identity, or every screen would be drawn again.
  useSession.setState(last => ({ user: replaceEqualDeep(last.user, user) }));
  await storage.setItem(
    MEMBER_KEY,
    JSON.stringify({ ...user, signIn: markOf(token) }),
  );
}

/** Ends the session on this device alone. */
async function closeSession(expired = false): Promise<void> {
  const { user } = useSession.getState();
  useSession.setState({ status: 'signedOut', token: null, expired });
  closing = Promise.allSettled([
    secureStore.erase(),
    user && forgetMember(user.id),
  ]);
  await closing;
}

export async function openSession(
  { token, user }: Session,
  signedInWith: 'password' | 'code',
): Promise<void> {
  await closing;
  const previous = await storedMember();
  if (previous && previous.id !== user.id) {
    await forgetMember(previous.id);
  }
  await secureStore.write(token);
  await rememberUser(user, token);
  useSession.setState({
    status: 'signedIn',
    token,
    signedInWith,
    expired: false,
  });
}

export async function signOut(): Promise<void> {
  // Offline, the server's copy of the token is left to expire.
  client.post('/auth/sign-out', {}, { headers: authHeaders() }).catch(() => {});
  await closeSession();
}

/** Releases the stored token. Needs the network only if the member is not stored too. */
export async function resumeSession(): Promise<void> {
  try {
    const [stored, token] = await Promise.all([
      storedMember(),
      secureStore.read(),
    ]);
    useSession.setState({ token });
    const isOwn = !stored?.signIn || stored.signIn === markOf(token);
    const known = isOwn && stored && userSchema.parse(stored);
    const user = token && (known || (await send(readProfile())));
    if (user) {
      // The member is set at once, and the screens need not wait for the write.
      rememberUser(user).catch(console.warn);
    }
    useSession.setState({ status: user ? 'signedIn' : 'signedOut' });
  } catch {
    useSession.setState({ status: 'signedOut', token: null });
  }
}

export async function restoreSession(onForget: Cleanup[]): Promise<void> {
  cleanups = onForget;
  watchRefusals(status => {
    if (status === 401) {
      closeSession(true);
    } else if (status === 403) {
      refreshReads(['/me']);
    }
  });
  // A keychain that cannot answer must not become a way round the lock.
  const locked =
    usePreferences.getState().biometricEnabled &&
    (await secureStore.isFilled().catch(() => true));
  if (locked) {
    useSession.setState({ status: 'locked' });
  } else {
    await resumeSession();
  }
}
