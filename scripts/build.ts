// Builds the `flight-school` command and the browser app into dist/, each only
// if its sources have changed.
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { bundleServer } from './bundleServer';
import { run } from './run';

const SHARED_SOURCES = [
  'package.json',
  'package-lock.json',
  'scripts/build.ts',
  'scripts/bundleServer.ts',
  'domain/src',
];

function filesUnder(path: string): string[] {
  return statSync(path).isDirectory()
    ? readdirSync(path).flatMap(name => filesUnder(join(path, name)))
    : [path];
}

async function buildIfStale(
  name: string,
  sources: string[],
  build: () => Promise<unknown>,
): Promise<void> {
  const hash = createHash('sha256');
  for (const file of [...SHARED_SOURCES, ...sources].flatMap(filesUnder)) {
    hash.update(file).update(readFileSync(file));
  }
  const digest = hash.digest('hex');
  const stamp = `dist/.${name}-sources`;
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) {
    return;
  }
  console.error(`Building the ${name}.`);
  rmSync(stamp, { force: true });
  await build();
  writeFileSync(stamp, digest);
}

mkdirSync('dist', { recursive: true });
await buildIfStale('server', ['server/src'], () => bundleServer('dist'));
await buildIfStale(
  'app',
  [
    ...readdirSync('mobile')
      .filter(name => /\.(json|m?ts|tsx)$/.test(name))
      .map(name => `mobile/${name}`),
    'mobile/assets',
    'mobile/src',
    'mobile/web',
  ],
  () => run('vite', ['build', '--config', 'mobile/vite.config.mts']),
);
