// Runs the steps of a phone build that need neither Xcode nor the Android SDK.
import assert from 'node:assert/strict';
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import app from '../mobile/package.json';
import { run } from './run';

const PLATFORMS = ['android', 'ios'] as const;
const MAX_BYTECODE_MB = 8;
const HERMESC = `node_modules/hermes-compiler/hermesc/${
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'
}/hermesc`;

const scratch = mkdtempSync(join(tmpdir(), 'flight-school-phones-'));
const megabytes = (file: string): number => statSync(file).size / 1e6;
const dependencies = Object.keys(app.dependencies);

function folderOf(name: string): string {
  const own = `mobile/node_modules/${name}`;
  return existsSync(own) ? own : `node_modules/${name}`;
}

async function checkBundle(platform: string): Promise<void> {
  const bundle = join(scratch, `${platform}.js`);
  const bytecode = join(scratch, `${platform}.hbc`);
  const address = `https://${platform}.school.example`;
  await run(
    'react-native',
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      // As in a real release build, where Hermes does the shrinking.
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundle}`,
      `--assets-dest=${join(scratch, `${platform}-assets`)}`,
    ],
    { cwd: 'mobile', env: { ...process.env, SERVER_URL: address } },
  );
  assert(
    readFileSync(bundle, 'utf8').includes(address),
    `The ${platform} bundle lacks its SERVER_URL`,
  );
  await run(HERMESC, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecode}`,
    bundle,
  ]);
  const size = megabytes(bytecode);
  console.log(`${platform}: ${size.toFixed(2)} MB of Hermes bytecode`);
  assert(size < MAX_BYTECODE_MB, `The limit is ${MAX_BYTECODE_MB} MB`);
}

async function checkAutolinking(): Promise<void> {
  const config = JSON.parse(
    await run('react-native', ['config'], { cwd: 'mobile' }),
  );
  const native = dependencies.filter(
    name =>
      name !== 'react-native' && existsSync(join(folderOf(name), 'android')),
  );
  for (const platform of PLATFORMS) {
    assert(config.project[platform], `No ${platform} project was found`);
    const unlinked = native.filter(
      name => !config.dependencies[name]?.platforms[platform],
    );
    assert.deepEqual(unlinked, [], `Not linked on ${platform}: ${unlinked}`);
  }
  console.log(`autolinking: ${native.length} libraries on both platforms`);
}

async function checkCodegen(): Promise<void> {
  const specs: string[] = dependencies
    .map(name => readFileSync(join(folderOf(name), 'package.json'), 'utf8'))
    .flatMap(manifest => JSON.parse(manifest).codegenConfig?.name ?? []);
  for (const platform of PLATFORMS) {
    const output = join(scratch, `${platform}-codegen`);
    await run('node', [
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      `--path=${resolve('mobile')}`,
      `--targetPlatform=${platform}`,
      `--outputPath=${output}`,
    ]);
    const files = readdirSync(output, { recursive: true }).join('\n');
    const missing = specs.filter(spec => !files.includes(spec));
    assert.deepEqual(missing, [], `No ${platform} code for: ${missing}`);
  }
  console.log(`codegen: ${specs.length} specs on both platforms`);
}

try {
  await checkAutolinking();
  await checkCodegen();
  for (const platform of PLATFORMS) {
    await checkBundle(platform);
  }
} finally {
  rmSync(scratch, { recursive: true });
}
