import DataLoader from 'dataloader';
import { z } from 'zod';
import type { OdooClient } from './client';
import type { Guard } from './guard';
import {
  rawRowSchema,
  type Columns,
  type RawRow,
  type Specification,
} from './rows';

/** What a guard is asked to do. With no `columns` it only looks, and with no `id` it creates. */
export interface Order {
  /** The write is not made if any of these has a receipt. A new row is also named by them. */
  keys: string[];
  specification: Specification;
  id?: number;
  seen?: RawRow;
  columns?: Columns;
}

const outcomeSchema = z.object({
  written: z.boolean(),
  writtenBefore: z.boolean().optional(),
  /** As the guard's transaction left it; null when it is deleted. */
  row: rawRowSchema.nullable(),
});
export type WriteOutcome = z.infer<typeof outcomeSchema>;

const outcomesSchema = z.object({ outcomes: z.array(outcomeSchema) });

/** Takes orders to the guards. Those given together share a call, which costs Odoo more than a write does. */
export class Orders {
  private readonly batches = new Map<number, DataLoader<Order, WriteOutcome>>();

  constructor(private readonly client: OdooClient) {}

  send({ id, keepsReceipts }: Guard, order: Order): Promise<WriteOutcome> {
    if (!keepsReceipts) {
      return this.run(id, { flight_school_write: order }, outcomeSchema);
    }
    const batch =
      this.batches.get(id) ??
      new DataLoader(orders => this.sendAll(id, orders), { cache: false });
    this.batches.set(id, batch);
    return batch.load(order);
  }

  private async sendAll(
    guardId: number,
    orders: readonly Order[],
  ): Promise<(WriteOutcome | Error)[]> {
    try {
      const context = { flight_school_orders: orders };
      return (await this.run(guardId, context, outcomesSchema)).outcomes;
    } catch (error) {
      if (orders.length === 1) {
        return [error as Error];
      }
      // One order may be to blame, so each now goes alone. Receipts make that safe.
      const alone = orders.map(order => this.sendAll(guardId, [order]));
      return (await Promise.all(alone)).flat();
    }
  }

  private run<T>(
    guardId: number,
    context: Record<string, unknown>,
    schema: z.ZodType<T>,
  ): Promise<T> {
    const args = { ids: [guardId], context };
    return this.client.call('ir.actions.server', 'run', args, schema);
  }
}
