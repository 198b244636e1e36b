import {
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
} from 'kysely';
import pg from 'pg';
import {
  DatabaseUnavailable,
  queryBuilderOver,
  type Engine,
  type Transaction,
} from './engine';
import type { Db } from './tables';

const WRITER_LOCK_ID = 7_300_152;
const WAIT_LIMIT_MS = 10_000;

// The timeouts keep a frozen process from holding up the other writers.
const BEGIN_WRITE = `begin isolation level read committed;
  set local lock_timeout = ${WAIT_LIMIT_MS};
  set local idle_in_transaction_session_timeout = ${3 * WAIT_LIMIT_MS};
  select pg_advisory_xact_lock(${WRITER_LOCK_ID})`;

// Instants, counts and sums all fit a double.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

// Connection, sign-in, missing database, resources, shutdown, disk and waiting too long.
const OUTAGE = /^(08|28|3D|53|57|58|55P03|25P03|25006)/;

function explainOutage(error: Error): never {
  const isQueryFault =
    error instanceof pg.DatabaseError && !OUTAGE.test(error.code ?? '');
  throw isQueryFault ? error : new DatabaseUnavailable(error);
}

function queryBuilderFor(client: pg.Pool | pg.PoolClient): Db {
  return queryBuilderOver(
    {
      engine: 'postgres',
      shared: client instanceof pg.Pool,
      async run(text, parameters, name) {
        const result = await client
          .query({
            text,
            values: [...parameters],
            name,
          })
          .catch(explainOutage);
        return { rows: result.rows, changes: result.rowCount ?? 0 };
      },
    },
    {
      createAdapter: () => new PostgresAdapter(),
      createQueryCompiler: () => new PostgresQueryCompiler(),
      createIntrospector: db => new PostgresIntrospector(db),
    },
  );
}

// A dropped connection also fails its next query, which is where it is reported.
const ignoreDrop = (): void => undefined;

export function openPostgres(connectionString: string): Engine {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: WAIT_LIMIT_MS,
    pipeline: true,
  });
  pool.on('error', ignoreDrop);
  pool.on('connect', client => client.on('error', ignoreDrop));

  const builders = new WeakMap<pg.PoolClient, Db>();

  async function begin(opening: string): Promise<Transaction> {
    const client = await pool.connect().catch(explainOutage);
    const db = builders.get(client) ?? queryBuilderFor(client);
    builders.set(client, db);
    const transaction: Transaction = {
      db,
      execute: async script => {
        await client.query(script).catch(explainOutage);
      },
      release: committed => client.release(!committed),
    };
    try {
      await transaction.execute(opening);
    } catch (error) {
      transaction.release(false);
      throw error;
    }
    return transaction;
  }

  return {
    name: 'postgres',
    read: queryBuilderFor(pool),
    beginWrite: () => begin(BEGIN_WRITE),
    beginSnapshot: () =>
      begin('begin isolation level repeatable read read only'),
    // PostgreSQL recycles its own log.
    emptyLog: () => true,
    close: () => pool.end(),
  };
}
