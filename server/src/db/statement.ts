import type { Compilable, CompiledQuery } from 'kysely';
import { linkOf, type EngineName, type SqlResult } from './engine';
import type { Db } from './tables';

class Placeholder {
  constructor(readonly key: string) {}
}

export interface Statement<Values, Row> {
  all(db: Db, values: Values): Promise<Row[]>;
  first(db: Db, values: Values): Promise<Row | undefined>;
  /** Resolves to the number of rows written. */
  run(db: Db, values: Values): Promise<number>;
}

let statementCount = 0;

/**
 * A query for a hot path, built once instead of on every call. `build` gets
 * placeholders, so it may only pass them on, and every call needs the same keys.
 */
export function statement<Values extends object, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
): Statement<Values, Row> {
  const name = `statement${statementCount++}`;
  const compiled: Partial<Record<EngineName, CompiledQuery>> = {};

  function execute(db: Db, values: Values): Promise<SqlResult> {
    const { engine, run } = linkOf(db);
    const { sql, parameters } = (compiled[engine] ??= build(
      db,
      Object.fromEntries(
        Object.keys(values).map(key => [key, new Placeholder(key)]),
      ) as Values,
    ).compile());
    const bound = parameters.map(parameter =>
      parameter instanceof Placeholder
        ? values[parameter.key as keyof Values]
        : parameter,
    );
    return run(sql, bound, name);
  }

  return {
    all: async (db, values) => (await execute(db, values)).rows as Row[],
    first: async (db, values) =>
      (await execute(db, values)).rows[0] as Row | undefined,
    run: async (db, values) => (await execute(db, values)).changes,
  };
}
