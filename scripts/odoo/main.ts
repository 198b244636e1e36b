// `npm run odoo` serves a throwaway Odoo until Ctrl-C.
// `npm run odoo -- COMMAND...` serves one for as long as the command runs.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { prepareTemplate, withOdoo, type RunningOdoo } from './instance';
import {
  installDependencies,
  PackageUnavailable,
  unpackOdoo,
} from './packages';
import { interrupted, say } from './processes';

const EXIT_FAILED = 1;
const EXIT_UNAVAILABLE = 69;

async function serve({ settings, crashed }: RunningOdoo): Promise<number> {
  for (const [name, value] of Object.entries(settings)) {
    console.log(`${name}=${value}`);
  }
  say('ready; Ctrl-C stops it and discards its data');
  await Promise.race([once(interrupted, 'abort'), crashed]);
  return 0;
}

async function runCommand(
  command: string,
  args: string[],
  { settings, crashed }: RunningOdoo,
): Promise<number> {
  const child = spawn(command, args, {
    env: { ...process.env, ...settings },
    signal: interrupted,
    stdio: 'inherit',
  });
  try {
    const [code] = await Promise.race([once(child, 'exit'), crashed]);
    // 69 must only ever mean that nothing ran.
    return code === null || code === EXIT_UNAVAILABLE ? EXIT_FAILED : code;
  } finally {
    child.kill();
  }
}

async function main([command, ...args]: string[]): Promise<number> {
  const cache = join(
    process.env.XDG_CACHE_HOME || join(homedir(), '.cache'),
    'flight-school',
    'odoo',
  );
  await mkdir(cache, { recursive: true });
  const unpacked = await unpackOdoo(cache);
  await installDependencies();
  const template = await prepareTemplate(cache, unpacked);
  return withOdoo(unpacked, template, odoo =>
    command ? runCommand(command, args, odoo) : serve(odoo),
  );
}

process.exitCode = await main(process.argv.slice(2)).catch((error: Error) => {
  if (interrupted.aborted) {
    say('interrupted');
    return EXIT_FAILED;
  }
  say(error.message);
  return error instanceof PackageUnavailable ? EXIT_UNAVAILABLE : EXIT_FAILED;
});
