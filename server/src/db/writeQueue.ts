import { setImmediate } from 'node:timers/promises';
import type { Engine, Transaction } from './engine';
import type { Db } from './tables';

const MAX_BATCH = 48;

interface Write {
  /** Does the work, and returns how to announce its result. */
  perform(db: Db): Promise<() => void>;
  reject(error: unknown): void;
}

export interface WriteQueue {
  write<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  idle(): Promise<void>;
}

async function attempt(write: Write, within: Transaction): Promise<() => void> {
  try {
    const announce = await write.perform(within.db);
    await within.execute('release savepoint unit;savepoint unit');
    return announce;
  } catch (error) {
    // A full disk ends the whole transaction; report that, not the lost savepoint.
    await within
      .execute('rollback to savepoint unit')
      .catch(() => Promise.reject(error));
    return () => write.reject(error);
  }
}

async function commitTogether(batch: Write[], engine: Engine): Promise<void> {
  let transaction: Transaction | undefined;
  let committed = false;
  try {
    transaction = await engine.beginWrite();
    await transaction.execute('savepoint unit');
    const announcements = [];
    for (const write of batch) {
      announcements.push(await attempt(write, transaction));
    }
    await transaction.execute('commit');
    committed = true;
    announcements.forEach(announce => announce());
  } catch (error) {
    batch.forEach(write => write.reject(error));
  } finally {
    transaction?.release(committed);
  }
}

/**
 * Runs writes one after another. Those that arrive together share one disk
 * sync, each under its own savepoint, and none is answered before that sync.
 */
export function createWriteQueue(engine: Engine): WriteQueue {
  const waiting: Write[] = [];
  let draining: Promise<void> | undefined;

  async function drain(): Promise<void> {
    while (waiting.length > 0) {
      await setImmediate();
      await commitTogether(waiting.splice(0, MAX_BATCH), engine);
    }
    draining = undefined;
  }

  return {
    write: work =>
      new Promise((resolve, reject) => {
        waiting.push({
          perform: db => work(db).then(result => () => resolve(result)),
          reject,
        });
        draining ??= drain();
      }),
    idle: async () => draining,
  };
}
