import DataLoader from 'dataloader';
import { sql, type Compilable, type RawBuilder } from 'kysely';
import { linkOf } from './engine';
import { statement } from './statement';
import type { Db, Tables } from './tables';

export type Gathered<Call, Result> = (db: Db, call: Call) => Promise<Result>;

/** Calls made on one connection at the same moment reach `runAll` together. */
export function gathered<Call, Result>(
  runAll: (db: Db, calls: readonly Call[]) => Promise<Result[]>,
): Gathered<Call, Result> {
  const loaders = new WeakMap<Db, DataLoader<Call, Result>>();
  return (db, call) => {
    let loader = loaders.get(db);
    if (!loader) {
      loader = new DataLoader(calls => runAll(db, calls), {
        cache: false,
        // Requests arrive in separate events; writes side by side move in step.
        batchScheduleFn: linkOf(db).shared ? setImmediate : undefined,
      });
      loaders.set(db, loader);
    }
    return loader.load(call);
  };
}

/**
 * Finds the rows whose `key` has a value, in one query for all who ask at that
 * moment. `build` selects `key`, and filters on `isWanted`.
 */
export function lookup<Key extends string, Row extends Record<Key, string>>(
  key: Key,
  build: (db: Db, isWanted: RawBuilder<boolean>) => Compilable<Row>,
): Gathered<string, Row[]> {
  const column = sql.ref(key);
  const select = statement((db, { keys }: { keys: unknown }) =>
    build(
      db,
      linkOf(db).engine === 'sqlite'
        ? sql`${column} in (select value from json_each(${keys}))`
        : // The subquery hides the list's length, so that one plan is kept.
          sql`${column} = any(array(select unnest(${keys}::text[])))`,
    ),
  );
  return gathered(async (db, keys) => {
    const rows = await select.all(db, {
      keys: linkOf(db).engine === 'sqlite' ? JSON.stringify(keys) : keys,
    });
    return keys.map(wanted => rows.filter(row => row[key] === wanted));
  });
}

type ColumnTypes<Row> = Record<keyof Row & string, 'text' | 'bigint'>;

/** A table named `given`, from a JSON array of rows. */
export function givenRows<Row>(
  db: Db,
  json: string,
  types: ColumnTypes<Row>,
): RawBuilder<unknown> {
  const columns = Object.entries<string>(types);
  return linkOf(db).engine === 'sqlite'
    ? sql`(select ${sql.join(
        columns.map(
          ([name]) => sql`value ->> ${sql.lit(name)} ${sql.id(name)}`,
        ),
      )} from json_each(${json})) given`
    : sql`json_to_recordset(${json}) given (${sql.join(
        columns.map(([name, type]) => sql`${sql.id(name)} ${sql.raw(type)}`),
      )})`;
}

/** Inserts whole rows. PostgreSQL gets those of one moment in one round trip. */
export function inserter<Table extends keyof Tables>(
  table: Table,
): Gathered<Tables[Table], unknown> {
  const name = sql.table(table);
  const insertOne = statement((db, row: Tables[Table]) => ({
    compile: () =>
      sql`insert into ${name} (${sql.join(Object.keys(row).map(sql.ref))})
        values (${sql.join(Object.values(row))})`.compile(db),
  }));
  const insertMany = statement((db, { json }: { json: string }) => ({
    compile: () =>
      sql`insert into ${name}
        select * from json_populate_recordset(null::${name}, ${json})`.compile(
        db,
      ),
  }));
  const insertWithOthers = gathered<Tables[Table], null>(async (db, rows) => {
    await insertMany.run(db, { json: JSON.stringify(rows) });
    return rows.map(() => null);
  });
  return (db, row) =>
    linkOf(db).engine === 'sqlite'
      ? insertOne.run(db, row)
      : insertWithOthers(db, row);
}
