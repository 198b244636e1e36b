import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { bundleServer } from '../../../scripts/bundleServer';

export default async function setUp() {
  // Under node_modules, the bundle finds the native modules.
  const cache = resolve('node_modules/.cache');
  mkdirSync(cache, { recursive: true });
  const folder = mkdtempSync(join(cache, 'flight-school-'));
  writeFileSync(join(folder, 'package.json'), '{ "type": "module" }');
  await bundleServer(folder);
  process.env.TEST_COMMAND = join(folder, 'flight-school.js');
  return () => rmSync(folder, { recursive: true, force: true });
}
