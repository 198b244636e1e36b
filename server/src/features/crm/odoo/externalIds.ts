import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { CrmFault } from '../connector';
import type { OdooClient } from './client';
import { BadValue, rejection } from './errors';
import { reference, type Columns } from './rows';

export const NAMESPACE = 'flight_school';
const MAX_REMEMBERED = 200_000;

const loadedSchema = z.object({
  ids: z.union([z.array(z.number()), z.literal(false)]),
  messages: z.array(z.object({ message: z.string() })),
});

/** `load` is Odoo's spreadsheet import, so it takes text and its own column names. */
const toHeader = (column: string): string =>
  /_ids?$/.test(column) ? `${column}/.id` : column;

const toCell = (value: Columns[string]): string =>
  value === false ? '' : String(value);

/** The names that we give to our rows in Odoo, which make a create safe to repeat. */
export class ExternalIds {
  // A row gets its name in the transaction that creates it, so neither a name nor its lack goes stale.
  private readonly known = new LRUCache<string, string>({
    max: MAX_REMEMBERED,
  });

  constructor(private readonly client: OdooClient) {}

  forget(): void {
    this.known.clear();
  }

  remember(model: string, id: number, name: string): void {
    this.known.set(`${model} ${id}`, name);
  }

  async find(name: string): Promise<number | null> {
    try {
      const [, id] = await this.client.call(
        'ir.model.data',
        'check_object_reference',
        { module: NAMESPACE, xml_id: name, context: { active_test: false } },
        z.tuple([z.string(), reference]),
      );
      return id;
    } catch (error) {
      if (error instanceof BadValue) {
        return null;
      }
      throw error;
    }
  }

  /**
   * Creates the named row, or overwrites it if it exists: call `find` first.
   * When two calls race, the loser gets the winner's row and `written: false`.
   */
  async load(
    model: string,
    name: string,
    columns: Columns,
  ): Promise<{ id: number; written: boolean }> {
    const { ids, messages } = await this.client.call(
      model,
      'load',
      {
        fields: ['id', ...Object.keys(columns).map(toHeader)],
        data: [[`${NAMESPACE}.${name}`, ...Object.values(columns).map(toCell)]],
      },
      loadedSchema,
    );
    const id = (ids && ids[0]) || (await this.find(name));
    if (id) {
      this.remember(model, id, name);
      return { id, written: ids !== false };
    }
    // `load` reports a lost race for some other row as it does a bad value.
    const reason = messages[0]?.message ?? '';
    throw /could not serialize|deadlock/.test(reason)
      ? new CrmFault('unavailable', 'Odoo is busy.')
      : rejection(reason);
  }

  /** Our names of these rows, '' for a row that we did not make. */
  async namesOf(model: string, ids: number[]): Promise<Map<number, string>> {
    const names = new Map<number, string>();
    const unknown: number[] = [];
    for (const id of ids) {
      const name = this.known.get(`${model} ${id}`);
      if (name === undefined) {
        unknown.push(id);
      } else {
        names.set(id, name);
      }
    }
    if (unknown.length > 0) {
      const found = await this.client.call(
        model,
        'get_external_id',
        { ids: unknown },
        z.record(z.string(), z.string()),
      );
      for (const id of unknown) {
        const name = withoutPrefix(found[id], `${NAMESPACE}.`) ?? '';
        names.set(id, name);
        this.remember(model, id, name);
      }
    }
    return names;
  }
}

const withoutPrefix = (
  name: string | undefined,
  prefix: string,
): string | null =>
  name?.startsWith(prefix) ? name.slice(prefix.length) : null;

/** The name of the row that holds the record with this key, and the way back. */
export const nameOfKey = (entity: string, key: string): string =>
  `${entity}_${key}`;

export const keyInName = (
  entity: string,
  name: string | undefined,
): string | null => withoutPrefix(name, nameOfKey(entity, ''));
