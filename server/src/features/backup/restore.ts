import { sql } from 'kysely';
import type { EngineName } from '../../db/engine';
import { migrate } from '../../db/migrate';
import { MIGRATIONS } from '../../db/migrations';
import type { Db } from '../../db/tables';
import { OperatorError } from '../../operatorError';
import type { Services } from '../../services';
import { restartFeed } from '../crm/state';
import { readSchool } from '../school/school';
import { readMigrations, readPages, type RowPage } from './archive';
import {
  holdsSchool,
  layoutAfter,
  runMigrations,
  type TableLayout,
} from './layout';

interface CheckedBackup {
  file: string;
  migrations: string[];
  tables: TableLayout[];
  rowCount: number;
}

/** Reads the whole file, so that a bad one is refused before a database is opened. */
export async function checkBackup(file: string): Promise<CheckedBackup> {
  const migrations = await readMigrations(file);
  let rowCount = 0;
  for await (const page of readPages(file)) {
    rowCount += page.rows.length;
  }
  return { file, migrations, rowCount, tables: await layoutAfter(migrations) };
}

async function requireNoSchool(db: Db): Promise<void> {
  if (await holdsSchool(db)) {
    throw new OperatorError(
      'This database already holds a school. Nothing was changed. Restore into a new DATA_DIR or an empty PostgreSQL database.',
    );
  }
}

/** Lets `load` insert rows before the rows that they refer to. */
async function checkingReferencesLast(
  db: Db,
  engine: EngineName,
  tables: TableLayout[],
  load: () => Promise<void>,
): Promise<void> {
  if (engine === 'sqlite') {
    await sql`pragma defer_foreign_keys = on`.execute(db);
    return load();
  }
  const { rows: keys } = await sql<Record<'owner' | 'name' | 'rule', string>>`
    select relname as owner, conname as name, pg_get_constraintdef(c.oid) as rule
    from pg_constraint c join pg_class t on t.oid = conrelid
    where contype = 'f' and pg_table_is_visible(t.oid)
      and relname = any(${tables.map(table => table.name)})`.execute(db);
  for (const { owner, name } of keys) {
    await db.schema.alterTable(owner).dropConstraint(name).execute();
  }
  await load();
  for (const { owner, name, rule } of keys) {
    await sql`alter table ${sql.id(owner)}
      add constraint ${sql.id(name)} ${sql.raw(rule)}`.execute(db);
  }
}

async function insert(
  db: Db,
  { table, columns, rows }: RowPage,
): Promise<void> {
  await sql`
    insert into ${sql.id(table)} (${sql.join(columns.map(name => sql.id(name)))})
    values ${sql.join(rows.map(row => sql`(${sql.join(row)})`))}`.execute(db);
}

/**
 * All or nothing. The rows go into the tables of the release that wrote them,
 * and later migrations then bring them up to date.
 */
export async function restore(
  { database, settings, clock }: Services,
  { file, migrations, tables }: CheckedBackup,
  onProgress: (rowCount: number) => void = () => undefined,
): Promise<void> {
  const { engine } = database;
  await requireNoSchool(database.read);
  await migrate(database);
  const currentTables = await layoutAfter(Object.keys(MIGRATIONS));

  await database.write(async db => {
    await requireNoSchool(db);
    for (const { name } of currentTables.toReversed()) {
      const drop = db.schema.dropTable(name);
      await (engine === 'postgres' ? drop.cascade() : drop).execute();
    }
    await runMigrations(db, engine, name => migrations.includes(name));
    await checkingReferencesLast(db, engine, tables, async () => {
      // The backup has its own copy of any row that a migration inserts.
      for (const { name } of tables) {
        await sql`delete from ${sql.id(name)}`.execute(db);
      }
      let rowCount = 0;
      for await (const page of readPages(file)) {
        await insert(db, page);
        onProgress((rowCount += page.rows.length));
      }
    });
    await runMigrations(db, engine, name => !migrations.includes(name));
    const school = await readSchool(db);
    await restartFeed({ db, school, settings, now: clock(), writable: true });
  });
}
