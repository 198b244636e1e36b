import { sql } from 'kysely';
import type { EngineName } from '../engine';
import type { Db } from '../tables';

export type Migration = (db: Db, engine: EngineName) => Promise<void>;

/**
 * A migration from SQL that both engines accept: the types text, integer,
 * bigint, double precision and bytea, and quotes round camelCase names.
 * `without rowid` is for SQLite alone.
 */
export function fromSql(script: string): Migration {
  return async (db, engine) => {
    const portable =
      engine === 'sqlite' ? script : script.replaceAll('without rowid', '');
    for (const command of portable.split(';').filter(part => part.trim())) {
      await sql.raw(command).execute(db);
    }
  };
}
