import type { NewAttempt } from '@flight-school/domain/practice';
import {
  MAX_FLAG_CHANGES,
  type FlagChange,
} from '@flight-school/domain/questions';
import { createTurns } from '@flight-school/domain/turns';
import { useSession } from '../../store/session';
import { dropAttempt, dropFlags, readUnsent } from '../../store/theoryQueue';
import { send, type Call } from '../api';
import { cacheReply, keyOf, queryClient, refreshReads } from '../queryClient';
import {
  changeFlags,
  listAttempts,
  readSaved,
  uploadAttempt,
} from './theoryService';

/** A queue never travels under another member's token, or into their cache. */
function isSignedIn(userId: string): boolean {
  const { status, user } = useSession.getState();
  return status === 'signedIn' && user?.id === userId;
}

/** A read that began before an upload would hide it. */
const cancelRead = (call: Call<unknown>): Promise<void> =>
  queryClient.cancelQueries({ queryKey: keyOf(call) });

async function sendFlags(userId: string, flags: FlagChange[]): Promise<void> {
  const saved = await send(changeFlags(flags));
  await cancelRead(readSaved());
  if (isSignedIn(userId)) {
    cacheReply(readSaved(), saved);
  }
  await dropFlags(userId, flags);
}

async function sendAttempt(userId: string, attempt: NewAttempt): Promise<void> {
  await send(uploadAttempt(attempt));
  await cancelRead(listAttempts());
  await refreshReads([listAttempts().url]);
  await dropAttempt(userId, attempt.id);
}

async function sendAll(userId: string): Promise<void> {
  const { attempts, flags } = await readUnsent(userId);
  if (flags.length > 0 && isSignedIn(userId)) {
    await sendFlags(userId, flags.slice(0, MAX_FLAG_CHANGES));
  }
  for (const attempt of attempts) {
    if (isSignedIn(userId)) {
      await sendAttempt(userId, attempt);
    }
  }
}

const inTurn = createTurns();

/** One round at a time. Whatever fails stays queued for the next. */
export function uploadUnsent(userId: string): void {
  inTurn(() => sendAll(userId)).catch(() => undefined);
}
