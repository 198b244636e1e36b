import { setImmediate } from 'node:timers/promises';
import type { Engine, Transaction } from './engine';
import type { Db } from './tables';

const MAX_BATCH = 48;

/**
 * All or nothing, durable when it resolves, and as if no other write ran
 * meanwhile. So `work` must not wait for the network or for another write.
 *
 * Writes that name different `subject`s may run side by side and share their
 * queries. Such a write must rely only on its subject's rows, on rows that none
 * of them changes, and on unique keys. It may be run again, so it must have no
 * effect outside the database.
 */
export type WriteWith<Context> = <Result>(
  work: (context: Context) => Promise<Result>,
  subject?: string,
) => Promise<Result>;

type Announce = () => void;

interface Write {
  subject: string | undefined;
  /** Does the work, and returns how to announce its result. */
  perform(db: Db): Promise<Announce>;
  reject(error: unknown): void;
}

export interface WriteQueue {
  write: WriteWith<Db>;
  idle(): Promise<void>;
}

/** Neighbours in the queue that may run side by side. */
function groupsOf(batch: Write[]): Write[][] {
  const groups: Write[][] = [];
  for (const write of batch) {
    const group = groups.at(-1);
    const fits = ({ subject }: Write): boolean =>
      !!subject && !!write.subject && subject !== write.subject;
    if (group?.every(fits)) {
      group.push(write);
    } else {
      groups.push([write]);
    }
  }
  return groups;
}

/** A failure among several may be another's doing, so only one met alone is final. */
async function attempt(
  group: Write[],
  within: Transaction,
): Promise<Announce[]> {
  const failures = new Map<Write, unknown>();
  const announcements = await Promise.all(
    group.map(write =>
      write.perform(within.db).catch(error => {
        failures.set(write, error);
        return () => write.reject(error);
      }),
    ),
  );
  if (failures.size === 0) {
    await within.execute('release savepoint unit;savepoint unit');
    return announcements;
  }
  // A full disk ends the whole transaction; report that, not the lost savepoint.
  await within
    .execute('rollback to savepoint unit')
    .catch(() => Promise.reject([...failures.values()][0]));
  return group.length === 1
    ? announcements
    : attemptInTurn(
        [
          group.filter(write => !failures.has(write)),
          ...group.filter(write => failures.has(write)).map(write => [write]),
        ],
        within,
      );
}

async function attemptInTurn(
  groups: Write[][],
  within: Transaction,
): Promise<Announce[]> {
  const announcements = [];
  for (const group of groups) {
    announcements.push(...(await attempt(group, within)));
  }
  return announcements;
}

async function commitTogether(batch: Write[], engine: Engine): Promise<void> {
  let transaction: Transaction | undefined;
  let committed = false;
  try {
    transaction = await engine.beginWrite();
    await transaction.execute('savepoint unit');
    const announcements = await attemptInTurn(groupsOf(batch), transaction);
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
 * sync, savepoints keep them apart, and none is answered before that sync.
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
    write: (work, subject) =>
      new Promise((resolve, reject) => {
        waiting.push({
          subject,
          perform: db => work(db).then(result => () => resolve(result)),
          reject,
        });
        draining ??= drain();
      }),
    idle: async () => draining,
  };
}
