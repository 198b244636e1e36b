import {
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
} from 'kysely';
import pg from 'pg';
import { queryBuilderOver, type Engine, type Transaction } from './engine';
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

function queryBuilderFor(client: pg.Pool | pg.PoolClient): Db {
  return queryBuilderOver(
    {
      engine: 'postgres',
      async run(text, parameters, name) {
        const result = await client.query({
          text,
          values: [...parameters],
          name,
        });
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
  });
  pool.on('error', ignoreDrop);
  pool.on('connect', client => client.on('error', ignoreDrop));

  async function begin(opening: string): Promise<Transaction> {
    const client = await pool.connect();
    const transaction: Transaction = {
      db: queryBuilderFor(client),
      execute: async script => {
        await client.query(script);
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
    close: () => pool.end(),
  };
}
