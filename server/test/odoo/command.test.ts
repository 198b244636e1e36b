import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { describe, expect, it, onTestFinished } from 'vitest';
import { ODOO_URL } from './support/desk';

const MAIN = fileURLToPath(
  new URL('../../../scripts/odoo/main.ts', import.meta.url),
);

const underOdoo = (script: string, env = {}) =>
  spawnSync(
    process.execPath,
    ['--import', 'tsx', MAIN, process.execPath, '-e', script],
    {
      env: { ...process.env, ...env },
      encoding: 'utf8',
    },
  );

describe('npm run odoo -- COMMAND', () => {
  it('exits with 69 and runs nothing when apt cannot get the package', () => {
    const folder = mkdtempSync(join(tmpdir(), 'flight-school-test-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    const refusal = '#!/bin/sh\necho "E: no such package" >&2\nexit 100\n';
    writeFileSync(join(folder, 'apt-get'), refusal, { mode: 0o755 });
    expect(
      underOdoo('console.log("ran")', { PATH: folder, XDG_CACHE_HOME: folder }),
    ).toMatchObject({
      status: 69,
      stdout: '',
      stderr: expect.stringMatching(/cannot be had[^]*no such package/),
    });
  });

  it.skipIf(!ODOO_URL).each([
    [7, 7],
    [69, 1],
  ])(
    'serves an Odoo of its own, then turns exit code %i into %i',
    (code, passedOn) => {
      const { status, stdout } = underOdoo(`
      fetch(process.env.ODOO_URL + '/web/version')
        .then(reply => reply.json())
        .then(({ version }) => console.log(version, process.env.ODOO_URL))
        .then(() => process.exit(${code}))`);
      expect(status).toBe(passedOn);
      expect(stdout).toMatch(/^19\.0.* http:\/\/127\.0\.0\.1:/);
      expect(stdout).not.toContain(ODOO_URL);
    },
  );
});
