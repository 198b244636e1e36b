import { isDeepStrictEqual } from 'node:util';

export type Effect = 'added' | 'updated' | 'unchanged';

/** What saving `fields` does to the stored record. */
export function effectOn<Fields extends object>(
  stored: NoInfer<Fields> | undefined,
  fields: Fields,
): Effect {
  if (!stored) {
    return 'added';
  }
  return isDeepStrictEqual({ ...stored }, { ...stored, ...fields })
    ? 'unchanged'
    : 'updated';
}
