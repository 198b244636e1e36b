import {
  DummyDriver,
  Kysely,
  type DatabaseConnection,
  type Dialect,
  type QueryResult,
} from 'kysely';
import { OperatorError } from '../operatorError';
import type { Db } from './tables';

export type EngineName = 'sqlite' | 'postgres';

/** The database cannot be reached or written now, through no fault of the query. */
export class DatabaseUnavailable extends OperatorError {
  constructor(cause: Error) {
    super(`The database is not available: ${cause.message || cause.name}`, {
      cause,
    });
  }
}

export interface SqlResult {
  rows: unknown[];
  changes: number;
}

/** `name` asks the engine to keep the statement prepared. */
export type RunSql = (
  sql: string,
  parameters: readonly unknown[],
  name?: string,
) => Promise<SqlResult>;

export interface Transaction {
  db: Db;
  /** Runs control statements, several at a time. */
  execute(script: string): Promise<void>;
  /** Gives the connection back, rolling back unless `committed`. */
  release(committed: boolean): void;
}

export interface Engine {
  name: EngineName;
  read: Db;
  /** Resolves once this is the only writer, across all processes. */
  beginWrite(): Promise<Transaction>;
  beginSnapshot(): Promise<Transaction>;
  emptyLog(): boolean;
  close(): Promise<void>;
}

interface Link {
  engine: EngineName;
  /** Serves all requests, not one transaction. */
  shared: boolean;
  run: RunSql;
}

const links = new WeakMap<Db, Link>();

export function linkOf(db: Db): Link {
  const link = links.get(db);
  if (!link) {
    throw new Error('This query builder does not come from openDatabase');
  }
  return link;
}

class LinkDriver extends DummyDriver {
  constructor(private readonly run: RunSql) {
    super();
  }

  override async acquireConnection(): Promise<DatabaseConnection> {
    return {
      executeQuery: async <Row>(query: {
        sql: string;
        parameters: readonly unknown[];
      }): Promise<QueryResult<Row>> => {
        const { rows, changes } = await this.run(query.sql, query.parameters);
        return { rows: rows as Row[], numAffectedRows: BigInt(changes) };
      },
      streamQuery: () => {
        throw new Error('Read large tables in pages');
      },
    };
  }

  override async beginTransaction(): Promise<void> {
    throw new Error('Transactions come from Database.write');
  }
}

export function queryBuilderOver(
  link: Link,
  dialect: Omit<Dialect, 'createDriver'>,
): Db {
  const db: Db = new Kysely({
    dialect: { ...dialect, createDriver: () => new LinkDriver(link.run) },
  });
  links.set(db, link);
  return db;
}
