import DataLoader from 'dataloader';
import { sql, type Compilable, type Expression, type RawBuilder } from 'kysely';
import { linkOf } from './engine';
import { statement } from './statement';
import type { Db, Tables } from './tables';

export type Gathered<Call, Result> = (db: Db, call: Call) => Promise<Result>;

const latestRuns = new WeakMap<Db, Promise<unknown>>();

/**
 * Requests arrive in separate events, so they get one turn of the event loop.
 * Writes side by side wait for the query in flight, which keeps them in step.
 */
function whenAllHaveAsked(db: Db, dispatch: () => void): void {
  if (linkOf(db).shared) {
    setImmediate(dispatch);
  } else {
    Promise.allSettled([latestRuns.get(db)]).then(() =>
      process.nextTick(dispatch),
    );
  }
}

/** Calls made on one connection at the same moment reach `runAll` together. */
export function gathered<Call, Result>(
  runAll: (db: Db, calls: readonly Call[]) => Promise<Result[]>,
): Gathered<Call, Result> {
  const loaders = new WeakMap<Db, DataLoader<Call, Result>>();
  const loaderFor = (db: Db): DataLoader<Call, Result> =>
    new DataLoader(
      calls => {
        const run = runAll(db, calls);
        latestRuns.set(db, run);
        return run;
      },
      {
        cache: false,
        batchScheduleFn: dispatch => whenAllHaveAsked(db, dispatch),
      },
    );
  return (db, call) => {
    const loader = loaders.get(db) ?? loaderFor(db);
    loaders.set(db, loader);
    return loader.load(call);
  };
}

/** Finds rows by one key. PostgreSQL gets the keys of one moment in one round trip. */
export function lookup<Row>(
  build: (db: Db, key: Expression<string>) => Compilable<Row> & Expression<Row>,
): Gathered<string, Row[]> {
  const selectOne = statement((db, { key }: { key: string }) =>
    build(db, sql.val(key)),
  );
  const selectMany = statement((db, { keys }: { keys: readonly string[] }) => ({
    compile: () =>
      sql<{ rows: Row[] | null }>`
        select (select json_agg(found) from ${build(db, sql.ref('wanted.key'))} found) as rows
        from unnest(${keys}::text[]) with ordinality wanted (key, place)
        order by place`.compile(db),
  }));
  const selectWithOthers = gathered<string, Row[]>(async (db, keys) =>
    (await selectMany.all(db, { keys })).map(({ rows }) => rows ?? []),
  );
  return (db, key) =>
    linkOf(db).engine === 'sqlite'
      ? selectOne.all(db, { key })
      : selectWithOthers(db, key);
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
