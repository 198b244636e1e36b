/** Rows in one write: few enough that a booking never waits long behind it. */
export const BATCH_ROWS = 400;

export function* inBatches<Item>(items: Item[]): Generator<Item[]> {
  for (let start = 0; start < items.length; start += BATCH_ROWS) {
    yield items.slice(start, start + BATCH_ROWS);
  }
}
