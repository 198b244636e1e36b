import { batchesOf } from '@flight-school/domain/lists';

/** Rows in one write: few enough that a booking never waits long behind it. */
export const BATCH_ROWS = 400;

export const inBatches = <Item>(items: Item[]): Generator<Item[]> =>
  batchesOf(items, BATCH_ROWS);
