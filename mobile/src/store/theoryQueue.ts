import type { NewAttempt } from '@flight-school/domain/practice';
import type { FlagChange } from '@flight-school/domain/questions';
import { createTurns } from '@flight-school/domain/turns';
import { create } from 'zustand';
import { memberKey, storage } from '../platform/storage';
import { JsonFolder } from './crm/jsonFolder';

interface Unsent {
  attempts: NewAttempt[];
  flags: FlagChange[];
}

const NOTHING: Unsent = { attempts: [], flags: [] };

/** Mirrors the device's storage, by member. */
const useQueues = create<Record<string, Unsent>>(() => ({}));

export const useUnsent = (userId: string): Unsent =>
  useQueues(queues => queues[userId] ?? NOTHING);

const attemptsOf = (userId: string): JsonFolder<NewAttempt> =>
  new JsonFolder(storage, memberKey(userId, 'theory/attempts/'));

const flagsOf = (userId: string): JsonFolder<FlagChange> =>
  new JsonFolder(storage, memberKey(userId, 'theory/flags/'));

export async function readUnsent(userId: string): Promise<Unsent> {
  return {
    attempts: [...(await attemptsOf(userId).readAll()).values()],
    flags: [...(await flagsOf(userId).readAll()).values()],
  };
}

const inTurn = createTurns();

/** One change at a time, each shown only once it is stored. */
function change(userId: string, work?: () => Promise<void>): Promise<void> {
  return inTurn(async () => {
    await work?.();
    useQueues.setState({ [userId]: await readUnsent(userId) });
  });
}

export const openQueue = (userId: string): Promise<void> => change(userId);

export const queueAttempt = (
  userId: string,
  attempt: NewAttempt,
): Promise<void> =>
  change(userId, () => attemptsOf(userId).write(attempt.id, attempt));

export const dropAttempt = (userId: string, id: string): Promise<void> =>
  change(userId, () => attemptsOf(userId).remove(id));

export const queueFlag = (userId: string, flag: FlagChange): Promise<void> =>
  change(userId, () => flagsOf(userId).write(flag.questionId, flag));

/** Keeps any flag that was turned again while `sent` was on its way. */
export const dropFlags = (userId: string, sent: FlagChange[]): Promise<void> =>
  change(userId, async () => {
    const folder = flagsOf(userId);
    const queued = await folder.readAll();
    for (const { questionId, saved } of sent) {
      if (queued.get(questionId)?.saved === saved) {
        await folder.remove(questionId);
      }
    }
  });

export async function countUnsentTheory(userId: string): Promise<number> {
  const { attempts, flags } = await readUnsent(userId);
  return attempts.length + flags.length;
}
