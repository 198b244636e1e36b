import { sql } from 'kysely';

/** The rows of every table that the engine itself lists, by table. */
export async function readEveryRow({ read }) {
  const tables = {};
  for (const { name } of await read.introspection.getTables()) {
    const query = sql`select * from ${sql.table(name)}`;
    tables[name] = (await query.execute(read)).rows;
  }
  return tables;
}
