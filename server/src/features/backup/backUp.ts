import { sql } from 'kysely';
import type { Database } from '../../db/database';
import type { EngineName } from '../../db/engine';
import type { Db } from '../../db/tables';
import { noSchoolYet } from '../school/school';
import { writeArchive, type RowPage } from './archive';
import { holdsSchool, layoutAfter, type TableLayout } from './layout';

// A page is restored by one insert, and SQLite binds at most 32,766 values.
const VALUES_PER_PAGE = 10_000;
const ROW_ADDRESS = { sqlite: 'rowid', postgres: 'ctid' };

async function* pagesOf(
  db: Db,
  engine: EngineName,
  { name, columns, primaryKey, holdsFiles }: TableLayout,
): AsyncGenerator<RowPage> {
  const key = primaryKey.length > 0 ? primaryKey : [ROW_ADDRESS[engine]];
  const order = sql.join(key.map(column => sql.id(column)));
  const selected = sql.join(
    [...new Set([...key, ...columns])].map(column => sql.id(column)),
  );
  const limit = holdsFiles ? 1 : Math.floor(VALUES_PER_PAGE / columns.length);
  let after = sql``;
  for (;;) {
    const { rows } = await sql<Record<string, unknown>>`
      select ${selected} from ${sql.id(name)} ${after}
      order by ${order} limit ${sql.lit(limit)}`.execute(db);
    const last = rows.at(-1);
    if (!last) {
      return;
    }
    yield {
      table: name,
      columns,
      rows: rows.map(row => columns.map(column => row[column])),
    };
    after = sql`where (${order}) > (${sql.join(key.map(column => last[column]))})`;
  }
}

/**
 * Copies one snapshot, so writers carry on meanwhile. It does not migrate: a
 * backup is most wanted just before an upgrade. Resolves to the number of rows.
 */
export function backUp(
  database: Database,
  file: string,
  onProgress: (rowCount: number) => void = () => undefined,
): Promise<number> {
  return database.snapshot(async db => {
    if (!(await holdsSchool(db))) {
      throw noSchoolYet();
    }
    const applied = await db.selectFrom('migrations').select('name').execute();
    const migrations = applied.map(({ name }) => name);
    const tables = await layoutAfter(migrations);
    let rowCount = 0;
    async function* allPages(): AsyncGenerator<RowPage> {
      for (const table of tables) {
        for await (const page of pagesOf(db, database.engine, table)) {
          yield page;
          onProgress((rowCount += page.rows.length));
        }
      }
    }
    await writeArchive(file, migrations, allPages());
    return rowCount;
  });
}
