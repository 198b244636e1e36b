import type { Read } from '../components';

/** The read with some of its properties replaced, and the others left unread. */
export const amended = <Main extends object, Changes extends object>(
  read: Main,
  changes: Changes,
): Omit<Main, keyof Changes> & Changes => Object.setPrototypeOf(changes, read);

/** A frame's query that also refreshes the screen's other reads, and is as old as the oldest. */
export function alongside<Main extends Read<unknown>>(
  main: Main,
  ...others: Read<unknown>[]
): Main {
  const reads = [main, ...others];
  return amended(main, {
    get dataUpdatedAt() {
      return Math.min(
        main.dataUpdatedAt,
        ...others.map(read => read.dataUpdatedAt || Infinity),
      );
    },
    refetch: options => Promise.all(reads.map(read => read.refetch(options))),
  } satisfies Partial<Read<unknown>>) as Main;
}
