import type { Read } from '../components';

/** A frame's query that also refreshes the screen's other reads, and is as old as the oldest. */
export function alongside<Main extends Read<unknown>>(
  main: Main,
  ...others: Read<unknown>[]
): Main {
  const reads = [main, ...others];
  return {
    ...main,
    dataUpdatedAt: Math.min(
      main.dataUpdatedAt,
      ...others.map(read => read.dataUpdatedAt || Infinity),
    ),
    refetch: () => Promise.all(reads.map(read => read.refetch())),
  };
}
