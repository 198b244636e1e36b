import { sql } from 'kysely';
import type { EngineName } from '../../db/engine';
import { requireKnownMigrations } from '../../db/migrate';
import { MIGRATIONS } from '../../db/migrations';
import { openSqlite } from '../../db/sqlite';
import type { Db } from '../../db/tables';

export interface TableLayout {
  name: string;
  columns: string[];
  primaryKey: string[];
  holdsFiles: boolean;
}

interface ColumnInfo {
  name: string;
  type: string;
  /** Place in the primary key from 1, or 0. */
  pk: number;
}

export async function runMigrations(
  db: Db,
  engine: EngineName,
  wanted: (name: string) => boolean,
): Promise<void> {
  for (const [name, migration] of Object.entries(MIGRATIONS)) {
    if (wanted(name)) {
      await migration(db, engine);
    }
  }
}

async function describe(db: Db, name: string): Promise<TableLayout> {
  const { rows } = await sql<ColumnInfo>`
    select name, type, pk from pragma_table_info(${name})`.execute(db);
  return {
    name,
    columns: rows.map(column => column.name),
    primaryKey: rows
      .filter(column => column.pk > 0)
      .sort((a, b) => a.pk - b.pk)
      .map(column => column.name),
    holdsFiles: rows.some(column => column.type.toLowerCase() === 'bytea'),
  };
}

/**
 * The tables that these migrations make, oldest first. Running them in memory
 * gives one answer for both engines, and leaves out tables that are not ours.
 */
export async function layoutAfter(
  migrations: string[],
): Promise<TableLayout[]> {
  requireKnownMigrations(migrations);
  const scratch = openSqlite(':memory:');
  try {
    const { db } = await scratch.beginWrite();
    await runMigrations(db, 'sqlite', name => migrations.includes(name));
    const { rows } = await sql<{ name: string }>`
      select name from sqlite_schema where type = 'table' order by rowid`.execute(
      db,
    );
    return await Promise.all(rows.map(({ name }) => describe(db, name)));
  } finally {
    await scratch.close();
  }
}

/** Works before the first migration too, and changes nothing. */
export async function holdsSchool(db: Db): Promise<boolean> {
  const tables = await db.introspection.getTables();
  return (
    tables.some(table => table.name === 'school') &&
    (await db.selectFrom('school').select('id').execute()).length > 0
  );
}
