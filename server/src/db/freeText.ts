import { sql, type Expression } from 'kysely';
import type { Db, Tables } from './tables';

/** Gives the text back with one person's name and contacts struck out. */
export type Redact = (text: string) => string;

interface TextColumn<Table extends keyof Tables> {
  table: Table;
  column: keyof Tables[Table] & string;
  /** Indexed columns that lead back to a row; `id` by default. */
  keys?: (keyof Tables[Table] & string)[];
  where?: Expression<boolean>;
}

/** Matches in code, since the engines fold case and accents differently. */
export async function redactColumn<Table extends keyof Tables>(
  db: Db,
  { table, column, keys, where = sql`1 = 1` }: TextColumn<Table>,
  redact: Redact,
): Promise<void> {
  const names: string[] = [...(keys ?? ['id']), column];
  const { rows } = await sql<Record<string, unknown>>`
    select distinct ${sql.join(names.map(sql.ref))} from ${sql.table(table)}
    where ${sql.ref(column)} is not null and ${where}`.execute(db);
  for (const row of rows) {
    const redacted = redact(String(row[column]));
    if (redacted !== row[column]) {
      const isThisRow = names.map(name => sql`${sql.ref(name)} = ${row[name]}`);
      await sql`
        update ${sql.table(table)} set ${sql.ref(column)} = ${redacted}
        where ${sql.join([where, ...isThisRow], sql` and `)}`.execute(db);
    }
  }
}
