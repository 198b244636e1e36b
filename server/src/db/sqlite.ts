import Sqlite from 'better-sqlite3';
import { SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';
import { LRUCache } from 'lru-cache';
import {
  DatabaseUnavailable,
  queryBuilderOver,
  type Engine,
  type RunSql,
  type SqlResult,
} from './engine';
import type { Db } from './tables';

const BUSY_TIMEOUT_MS = 5000;

const OUTAGE =
  /^SQLITE_(FULL|IOERR|BUSY|LOCKED|READONLY|CANTOPEN|NOTADB|CORRUPT)/;

function explainingOutage<Result>(work: () => Result): Result {
  try {
    return work();
  } catch (error) {
    throw error instanceof Sqlite.SqliteError && OUTAGE.test(error.code)
      ? new DatabaseUnavailable(error)
      : error;
  }
}

interface Connection {
  handle: Sqlite.Database;
  db: Db;
  execute(script: string): Promise<void>;
}

function openHandle(file: string): Sqlite.Database {
  const handle = new Sqlite(file, { timeout: BUSY_TIMEOUT_MS });
  handle.pragma('journal_mode = WAL');
  // WAL's usual NORMAL loses acknowledged writes in a power cut.
  handle.pragma('synchronous = FULL');
  // Copying the log back less often writes a busy page once instead of many times.
  handle.pragma('wal_autocheckpoint = 8000');
  // In KiB. The system's own cache holds the rest of the file.
  handle.pragma('cache_size = -4000');
  handle.pragma('foreign_keys = ON');
  handle.pragma('temp_store = MEMORY');
  // Erased personal data must not linger in free pages.
  handle.pragma('secure_delete = ON');
  return handle;
}

type Prepared = (parameters: readonly unknown[]) => SqlResult;

function prepare(handle: Sqlite.Database, sql: string): Prepared {
  const statement = handle.prepare<[readonly unknown[]], unknown[]>(sql);
  if (!statement.reader) {
    return parameters => ({
      rows: [],
      changes: statement.run(parameters).changes,
    });
  }
  // The driver makes arrays much faster than objects.
  statement.raw();
  let names: string[] = [];
  function toRow(values: unknown[]): object {
    // On the first row, and when a migration has widened a `select *`.
    if (values.length !== names.length) {
      names = statement.columns().map(column => column.name);
    }
    const row: Record<string, unknown> = {};
    names.forEach((name, index) => (row[name] = values[index]));
    return row;
  }
  return parameters => {
    const rows = statement.all(parameters).map(toRow);
    return { rows, changes: rows.length };
  };
}

function connect(file: string, { shared = false } = {}): Connection {
  const handle = explainingOutage(() => openHandle(file));
  const prepared = new LRUCache<string, Prepared>({
    max: 400,
    memoMethod: sql => prepare(handle, sql),
  });
  const run: RunSql = async (sql, parameters) =>
    explainingOutage(() => prepared.memo(sql)(parameters));
  return {
    handle,
    db: queryBuilderOver(
      { engine: 'sqlite', shared, run },
      {
        createAdapter: () => new SqliteAdapter(),
        createQueryCompiler: () => new SqliteQueryCompiler(),
        createIntrospector: db => new SqliteIntrospector(db),
      },
    ),
    execute: async script => {
      for (const sql of script.split(';')) {
        await run(sql, []);
      }
    },
  };
}

function rollBackIfOpen({ handle }: Connection): void {
  if (handle.inTransaction) {
    handle.exec('rollback');
  }
}

function emptyLog({ handle }: Connection): boolean {
  // Waiting for a reader would stop the whole process.
  handle.pragma('busy_timeout = 0');
  try {
    return handle.pragma('wal_checkpoint(truncate)', { simple: true }) === 0;
  } catch {
    // A write is under way, or the disk is full.
    return false;
  } finally {
    handle.pragma(`busy_timeout = ${BUSY_TIMEOUT_MS}`);
  }
}

export function openSqlite(file: string): Engine {
  const writer = connect(file);
  // A second connection, so that reads never see a write before it is durable.
  const reader = connect(file, { shared: true });
  reader.handle.pragma('query_only = ON');
  const spare: Connection[] = [];

  return {
    name: 'sqlite',
    read: reader.db,
    async beginWrite() {
      await writer.execute('begin immediate');
      return { ...writer, release: () => rollBackIfOpen(writer) };
    },
    async beginSnapshot() {
      const connection = spare.pop() ?? connect(file);
      await connection.execute('begin');
      return {
        ...connection,
        release: () => {
          rollBackIfOpen(connection);
          spare.push(connection);
        },
      };
    },
    emptyLog: () => emptyLog(writer),
    async close() {
      [...spare, reader, writer].forEach(({ handle }) => handle.close());
    },
  };
}
