import type { Bank, Question } from '@flight-school/domain/questions';
import { keysUnder, storage } from '../../platform/storage';
import { send } from '../api';
import { cachedReply } from '../queryClient';
import { readBank, readPiece } from './theoryService';

const PREFIX = 'questions/';

const keysOf = (pieces: Bank['pieces']): string[] =>
  pieces.map(({ id }) => PREFIX + id);

/** Resolves once every piece is on the device. A broken download resumes. */
export async function downloadBank(signal: AbortSignal): Promise<Bank> {
  const bank = await send(readBank(), { signal });
  const stored = await keysUnder(PREFIX);
  for (const { id } of bank.pieces) {
    if (!stored.includes(PREFIX + id)) {
      const { questions } = await send(readPiece(id), { signal });
      await storage.setItem(PREFIX + id, JSON.stringify(questions));
    }
  }
  // The bank in use keeps its pieces until the new one has taken its place.
  const inUse = cachedReply(readBank())?.pieces ?? [];
  const needed = keysOf([...bank.pieces, ...inUse]);
  await storage.removeMany(stored.filter(key => !needed.includes(key)));
  return bank;
}

export async function loadQuestions(
  pieces: Bank['pieces'],
): Promise<Question[]> {
  const stored = await storage.getMany(keysOf(pieces));
  return Object.values(stored).flatMap(json => {
    if (json === null) {
      throw new Error('A piece of the question bank is missing');
    }
    return JSON.parse(json) as Question[];
  });
}

export async function eraseBank(): Promise<void> {
  await storage.removeMany(await keysUnder(PREFIX));
}
