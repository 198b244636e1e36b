export function* batchesOf<Item>(
  items: readonly Item[],
  size: number,
): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size) {
    yield items.slice(start, start + size);
  }
}

/** By code unit, which is fast and the same on every device. */
export const compareText = (a: string, b: string): number =>
  Number(a > b) - Number(a < b);

export function addToGroup<Key, Item>(
  groups: Map<Key, Item[]>,
  key: Key,
  item: Item,
): void {
  const group = groups.get(key);
  if (group) {
    group.push(item);
  } else {
    groups.set(key, [item]);
  }
}
