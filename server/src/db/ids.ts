import { customAlphabet } from 'nanoid';
import { v7 } from 'uuid';

/** Ordered by time, which keeps inserts at the end of an index. */
export const newId = (): string => v7();

/** For people and aircraft, whose ids fill every calendar reply. */
export const newShortId: () => string = customAlphabet(
  '0123456789abcdefghijklmnopqrstuvwxyz',
  9,
);
