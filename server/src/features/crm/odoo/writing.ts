import { isDeepStrictEqual } from 'node:util';
import type { EditableEntity } from '@flight-school/domain/crmRecords';
import {
  CrmFault,
  CrmRefusal,
  type CrmFields,
  type WriteResult,
} from '../connector';
import { holdsAll } from '../records/values';
import { nameOfKey } from './externalIds';
import type { Guard } from './guard';
import { WRITABLE_MAPPINGS } from './mappings';
import type { WritableMapping } from './mappings/mapping';
import type { Order, WriteOutcome } from './orders';
import { rawRowsSchema, type Columns, type RawRow } from './rows';
import type { Session } from './session';

const MAX_ATTEMPTS = 6;

/** The writes to one entity, by the safest way that this Odoo offers. */
export class Writer<E extends EditableEntity> {
  private readonly mapping: WritableMapping<E>;
  private readonly guard: Guard | undefined;

  constructor(
    private readonly session: Session,
    private readonly entity: E,
    guards: Map<string, Guard>,
  ) {
    this.mapping = WRITABLE_MAPPINGS[entity];
    this.guard = guards.get(this.mapping.model);
  }

  async create(key: string, values: CrmFields[E]): Promise<WriteResult<E>> {
    const name = nameOfKey(this.entity, key);
    const { row, written } = await (this.guard?.keepsReceipts
      ? this.createOnce(this.guard, name, values)
      : this.findOrCreate(name, values));
    if (row) {
      this.session.externalIds.remember(this.mapping.model, row.id, name);
    }
    return this.resultOf({ row, written });
  }

  /**
   * We compare in our fields and the guard in Odoo's columns, many of which mean
   * the same to us. So the guard is told the whole row that we judged, and when
   * it finds another it hands that back to be judged again. This lets the row
   * last seen stand in for a read, which makes the usual update one call.
   */
  async update(
    id: number,
    expected: Partial<CrmFields[E]>,
    changes: Partial<CrmFields[E]>,
    editIds: string[],
  ): Promise<WriteResult<E>> {
    const keys = editIds.map(editId => `${id}_${editId}`);
    let outcome =
      (await this.guess(id, expected)) ?? (await this.look(id, keys));
    for (let attempt = 0; ; attempt++) {
      const { row, written, writtenBefore } = outcome;
      const result = await this.resultOf(outcome);
      if (
        !row ||
        !result ||
        written ||
        writtenBefore ||
        !holdsAll(result.values, expected)
      ) {
        return result;
      }
      if (attempt === MAX_ATTEMPTS) {
        throw new CrmFault('unavailable', 'The record keeps changing in Odoo.');
      }
      const columns = await this.mapping.write(changes, row, this.session);
      outcome = await this.write(row, columns, keys);
    }
  }

  private async createOnce(
    guard: Guard,
    name: string,
    values: CrmFields[E],
  ): Promise<WriteOutcome> {
    const keys = [name];
    let columns: Columns;
    try {
      columns = await this.mapping.write(values, null, this.session);
    } catch (error) {
      // The project or assignee may have gone since an attempt that got through.
      const earlier =
        error instanceof CrmRefusal && (await this.order(guard, { keys }));
      if (earlier && earlier.writtenBefore) {
        return earlier;
      }
      throw error;
    }
    return this.order(guard, { keys, columns });
  }

  private async findOrCreate(
    name: string,
    values: CrmFields[E],
  ): Promise<WriteOutcome> {
    const { mapping, session } = this;
    const found = await session.externalIds.find(name);
    const { id, written } = found
      ? { id: found, written: false }
      : await session.externalIds.load(
          mapping.model,
          name,
          await mapping.write(values, null, session),
        );
    return { written, row: await this.call('web_read', { ids: [id] }) };
  }

  /** The row last seen, if it is as expected and a guard will check it. */
  private async guess(
    id: number,
    expected: Partial<CrmFields[E]>,
  ): Promise<WriteOutcome | null> {
    const { guard, mapping, session } = this;
    const row = guard && session.lastSeen.get(`${mapping.model} ${id}`);
    const reading = row && (await mapping.read(row, session));
    return row &&
      reading?.state === 'present' &&
      holdsAll(reading.values, expected)
      ? { row, written: false }
      : null;
  }

  private async look(id: number, keys: string[]): Promise<WriteOutcome> {
    return this.guard?.keepsReceipts
      ? this.order(this.guard, { keys, id })
      : { written: false, row: await this.call('web_read', { ids: [id] }) };
  }

  /** Through the guard, writes only if the row is still `seen`. Without one, writes regardless. */
  private async write(
    seen: RawRow,
    columns: Columns,
    keys: string[],
  ): Promise<WriteOutcome> {
    const { id } = seen;
    if (this.guard) {
      return this.order(this.guard, { keys, id, seen, columns });
    }
    const row = await this.call('web_save', { ids: [id], vals: columns });
    return { written: true, row };
  }

  /** Null for a deleted row. One that is hidden from the sync user is a refusal. */
  private async call(method: string, args: object): Promise<RawRow | null> {
    const { model, specification } = this.mapping;
    const rows = await this.session.client.call(
      model,
      method,
      { ...args, specification },
      rawRowsSchema,
    );
    return rows[0] ?? null;
  }

  private async order(
    guard: Guard,
    order: Omit<Order, 'specification'>,
  ): Promise<WriteOutcome> {
    const { model, specification } = this.mapping;
    try {
      return await this.session.orders.send(guard, { ...order, specification });
    } catch (error) {
      // The refusal may be of the guard itself, if an administrator has removed or renewed it.
      if (
        error instanceof CrmRefusal &&
        !isDeepStrictEqual(
          (await this.session.inspect()).guards.get(model),
          guard,
        )
      ) {
        throw new CrmFault(
          'unavailable',
          'The write guard in Odoo has changed.',
        );
      }
      throw error;
    }
  }

  private async resultOf({
    row,
    written,
    writtenBefore,
  }: WriteOutcome): Promise<WriteResult<E>> {
    if (!row) {
      return null;
    }
    this.session.lastSeen.set(`${this.mapping.model} ${row.id}`, row);
    const reading = await this.mapping.read(row, this.session);
    if (reading.state === 'unmappable') {
      throw new CrmRefusal('rejected', reading.reason);
    }
    if (reading.state === 'gone') {
      return null;
    }
    const result = { crmId: `${row.id}`, values: reading.values, written };
    return writtenBefore ? { ...result, writtenBefore } : result;
  }
}
