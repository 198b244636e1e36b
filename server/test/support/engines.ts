import { describe, onTestFinished } from 'vitest';
import { startSchool } from './school';

/** A Monday, 08:00 in the test school's zone. */
export const MONDAY = '2030-06-03T06:00:00Z';

export const hasPostgres = Boolean(process.env.TEST_POSTGRES_URL);

/** A school for one test, its clock standing at MONDAY. */
export async function openSchool(options) {
  const school = await startSchool({ now: MONDAY, ...options });
  onTestFinished(() => school.close());
  return school;
}

/** Runs a suite once for each engine, handing it `openSchool` for that engine. */
export function onBothEngines(title, suite) {
  for (const engine of ['sqlite', 'postgres']) {
    describe.skipIf(engine === 'postgres' && !hasPostgres)(
      `${title} (${engine})`,
      () => suite(options => openSchool({ engine, ...options }), engine),
    );
  }
}
