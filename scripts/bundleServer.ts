import { build } from 'esbuild';
import { readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import manifest from '../package.json';

/** Writes flight-school.js and its chunks into `folder`, replacing older ones. */
export async function bundleServer(folder: string): Promise<void> {
  for (const file of readdirSync(folder).filter(name =>
    /\.js(\.|$)/.test(name),
  )) {
    rmSync(join(folder, file));
  }
  await build({
    entryPoints: { 'flight-school': 'server/src/cli/main.ts' },
    outdir: folder,
    bundle: true,
    // Each command is a dynamic import, and loads only its own code.
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20.19',
    // Node keeps the source in memory, at twice the size if a comment is not ASCII.
    minifyWhitespace: true,
    lineLimit: 200,
    legalComments: 'linked',
    // Only native modules are installed beside the bundle.
    external: Object.keys(manifest.dependencies),
    banner: {
      js: `import { createRequire as requireFrom } from 'node:module';
const require = requireFrom(import.meta.url);`,
    },
    logLevel: 'warning',
  });
}
