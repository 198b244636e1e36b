import {
  freeText,
  type Page,
  type PageQuery,
} from '@flight-school/domain/fields';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { invalid } from '../refusal';

type KeyType = 'text' | 'bigint';

export interface PageOrder {
  /** Selected columns that together are unique, with their types. */
  by: Record<string, KeyType>;
  direction: 'asc' | 'desc';
}

const keySchemas = { text: freeText(600), bigint: z.int() };

function readCursor(cursor: string, types: KeyType[]): unknown[] {
  try {
    const keys: unknown[] = JSON.parse(
      Buffer.from(cursor, 'base64url').toString(),
    );
    return types.map((type, index) => keySchemas[type].parse(keys[index]));
  } catch {
    throw invalid('cursor: Not a cursor of this list');
  }
}

/** One page by keyset, so that a late page costs no more than the first. */
export async function readPage<
  Schema,
  From extends keyof Schema,
  Row extends object,
  Item,
>(
  query: SelectQueryBuilder<Schema, From, Row>,
  { by, direction }: PageOrder,
  { cursor, limit }: PageQuery,
  toItem: (row: Row) => Item,
): Promise<Page<Item>> {
  const columns = Object.keys(by);
  const types = Object.values(by);
  let paged = columns
    .reduce(
      (ordered, column) => ordered.orderBy(sql.ref(column), direction),
      query,
    )
    .limit(limit + 1);
  if (cursor) {
    const keys = readCursor(cursor, types).map(
      (key, index) => sql`cast(${key} as ${sql.raw(String(types[index]))})`,
    );
    paged = paged.where(
      sql<boolean>`(${sql.join(columns.map(sql.ref))}) ${sql.raw(direction === 'asc' ? '>' : '<')} (${sql.join(keys)})`,
    );
  }

  const rows = await paged.execute();
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  const lastKeys =
    last &&
    columns.map(column => last[column.replace(/.*\./, '') as keyof Row]);
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor: lastKeys
      ? Buffer.from(JSON.stringify(lastKeys)).toString('base64url')
      : null,
  };
}
