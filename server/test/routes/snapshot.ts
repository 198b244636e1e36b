import { digest } from '../../src/digest';

// Counting a failed attempt is the one change that a refusal may make.
const THROTTLES = ['signInFailures', 'introAttempts'];

/** Resolves to a function that sums up every table, for telling whether any changed. */
export async function watchTables({ services }) {
  const db = services.database.read;
  const names = (await db.introspection.getTables())
    .map(({ name }) => name)
    .filter(name => !THROTTLES.includes(name));
  const sumUp = async name => {
    const rows = await db.selectFrom(name).selectAll().execute();
    const lines = rows.map(row => JSON.stringify(row)).sort();
    return [name, digest(lines.join())];
  };
  return async () => Object.fromEntries(await Promise.all(names.map(sumUp)));
}
