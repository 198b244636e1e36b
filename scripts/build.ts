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
import manifest from '../package.json';
import { run } from './run';

const SHARED_SOURCES = [
  'package.json',
  'package-lock.json',
  'scripts/build.ts',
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

async function buildServer(): Promise<void> {
  const { build } = await import('esbuild');
  for (const file of readdirSync('dist').filter(name => name.endsWith('.js'))) {
    rmSync(join('dist', file));
  }
  await build({
    entryPoints: { 'flight-school': 'server/src/cli/main.ts' },
    outdir: 'dist',
    bundle: true,
    // Each command is a dynamic import, and loads only its own code.
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20.19',
    // Only native modules are installed beside the bundle.
    external: Object.keys(manifest.dependencies),
    banner: {
      js: `import { createRequire as requireFrom } from 'node:module';
const require = requireFrom(import.meta.url);`,
    },
    logLevel: 'warning',
  });
}

mkdirSync('dist', { recursive: true });
await buildIfStale('server', ['server/src'], buildServer);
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
