import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Engine, EngineName } from './engine';
import type { Db } from './tables';
import { createWriteQueue, type WriteWith } from './writeQueue';

export interface Database {
  engine: EngineName;
  /** Sees what is committed. */
  read: Db;
  write: WriteWith<Db>;
  /** Several reads of one unchanging state. */
  snapshot<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  /** Rids SQLite's write-ahead log of old copies of rows. False when it cannot just now. */
  emptyLog(): boolean;
  close(): Promise<void>;
}

export interface DatabaseLocation {
  DATABASE_URL?: string;
  DATA_DIR: string;
}

export const sqliteFileIn = (folder: string): string =>
  join(folder, 'school.sqlite');

async function openEngine(location: DatabaseLocation): Promise<Engine> {
  if (location.DATABASE_URL) {
    const { openPostgres } = await import('./postgres');
    return openPostgres(location.DATABASE_URL);
  }
  const { openSqlite } = await import('./sqlite');
  mkdirSync(location.DATA_DIR, { recursive: true, mode: 0o700 });
  return openSqlite(sqliteFileIn(location.DATA_DIR));
}

export async function openDatabase(
  location: DatabaseLocation,
): Promise<Database> {
  const engine = await openEngine(location);
  const queue = createWriteQueue(engine);
  return {
    engine: engine.name,
    read: engine.read,
    write: queue.write,
    emptyLog: engine.emptyLog,
    async snapshot(work) {
      const transaction = await engine.beginSnapshot();
      let committed = false;
      try {
        const result = await work(transaction.db);
        await transaction.execute('commit');
        committed = true;
        return result;
      } finally {
        transaction.release(committed);
      }
    },
    async close() {
      await queue.idle();
      await engine.close();
    },
  };
}
