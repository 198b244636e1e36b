import type { Kysely } from 'kysely';

/**
 * Each feature adds its tables from its own tables.ts. Instants are epoch
 * milliseconds, dates are `YYYY-MM-DD`, and booleans are a `Flag`.
 */
export interface Tables {
  migrations: { name: string };
}

export type Db = Kysely<Tables>;

export type Flag = 0 | 1;

export const toFlag = (value: boolean): Flag => (value ? 1 : 0);
