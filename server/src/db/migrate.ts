import { OperatorError } from '../operatorError';
import type { Database } from './database';
import { MIGRATIONS } from './migrations';

export function requireKnownMigrations(applied: string[]): void {
  const unknown = applied.find(name => !(name in MIGRATIONS));
  if (unknown) {
    throw new OperatorError(
      `This data comes from a newer release (it has the migration ${unknown}). Upgrade flight-school.`,
    );
  }
}

/** Applies what is missing, all or nothing. */
export function migrate(database: Database): Promise<void> {
  return database.write(async db => {
    await db.schema
      .createTable('migrations')
      .ifNotExists()
      .addColumn('name', 'text', column => column.primaryKey())
      .execute();
    const rows = await db.selectFrom('migrations').select('name').execute();
    const applied = rows.map(row => row.name);
    requireKnownMigrations(applied);
    for (const [name, migration] of Object.entries(MIGRATIONS)) {
      if (!applied.includes(name)) {
        await migration(db, database.engine);
        await db.insertInto('migrations').values({ name }).execute();
      }
    }
  });
}
