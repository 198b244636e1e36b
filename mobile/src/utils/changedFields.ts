/** Only what the user changed, so that a save does not undo a colleague's edit to another field. */
export function changedFields<Fields extends object>(
  before: object,
  after: Fields,
): Partial<Fields> {
  const old = new Map(Object.entries(before));
  return Object.fromEntries(
    Object.entries(after).filter(([name, value]) => value !== old.get(name)),
  ) as Partial<Fields>;
}
