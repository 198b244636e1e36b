import { randomInt } from 'node:crypto';
import { expect } from 'vitest';
import { desk } from './desk';

/**
 * A person's edit that Odoo has written but not committed. It commits as soon
 * as any other transaction has to wait for it, which `commit` also brings about.
 */
export async function beginSlowEdit(model: string, id: string, values: object) {
  const lock = randomInt(1, 2 ** 30);
  const committed = desk.script(`
env['${model}'].browse(${id}).write(${JSON.stringify(values)})
env.flush_all()
env.cr.execute('SELECT pg_advisory_xact_lock(${lock})')
for step in range(1000):
    env.cr.execute('SELECT count(*) FROM pg_locks WHERE NOT granted')
    if env.cr.fetchone()[0]:
        break
    time.sleep(0.05)`);
  const isWritten = `
env.cr.execute("SELECT count(*) FROM pg_locks WHERE locktype = 'advisory' AND objid = ${lock}")
action = {'locks': env.cr.fetchone()[0]}`;
  await expect
    .poll(() => desk.script(isWritten), { timeout: 30_000 })
    .toEqual({ locks: 1 });
  return {
    async commit() {
      await desk.script(
        `env.cr.execute('SELECT pg_advisory_xact_lock(${lock})')`,
      );
      await committed;
    },
  };
}
