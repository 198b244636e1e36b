import { sql, type RawBuilder } from 'kysely';
import type { Database } from './database';
import type { Db, Tables } from './tables';

const PAGE_ROWS = 200;

/** Gives the text back with some people's names and contacts struck out. */
export type Redact = (text: string) => string;

type ColumnOf<Table extends keyof Tables> = keyof Tables[Table] & string;

/** The columns of one table in which anyone may be mentioned. */
export type FreeText = {
  [Table in keyof Tables]: {
    table: Table;
    columns: ColumnOf<Table>[];
    /** The primary key; `id` by default. */
    keys?: ColumnOf<Table>[];
    /** For columns that hold more than plain text. */
    rewrite?: (value: string, redact: Redact) => string;
  };
}[keyof Tables];

type Row = Record<string, unknown>;

/** Gives the page's last row, or nothing at the table's end. */
async function redactPage(
  db: Db,
  { table, columns, keys = ['id'], rewrite }: FreeText,
  after: Row | undefined,
  redact: Redact,
): Promise<Row | undefined> {
  const key = sql.join(keys.map(sql.ref));
  const keyOf = (row: Row): RawBuilder<unknown> =>
    sql.join(keys.map(name => row[name]));
  const { rows } = await sql<Row>`
    select ${key}, ${sql.join(columns.map(sql.ref))} from ${sql.table(table)}
    ${after ? sql`where (${key}) > (${keyOf(after)})` : sql``}
    order by ${key} limit ${PAGE_ROWS}`.execute(db);

  for (const row of rows) {
    for (const column of columns) {
      const text = row[column];
      const redacted =
        typeof text === 'string'
          ? (rewrite?.(text, redact) ?? redact(text))
          : text;
      if (redacted !== text) {
        await sql`
          update ${sql.table(table)} set ${sql.ref(column)} = ${redacted}
          where (${key}) = (${keyOf(row)})`.execute(db);
      }
    }
  }
  return rows[PAGE_ROWS - 1];
}

/**
 * Each page is a short write of its own, so that no other waits long. Matches
 * in code, since the engines fold case and accents differently.
 */
export async function redactTable(
  database: Database,
  freeText: FreeText,
  redact: Redact,
): Promise<void> {
  let last: Row | undefined;
  do {
    last = await database.write(db => redactPage(db, freeText, last, redact));
  } while (last);
}
