// `npm test` runs every step, and `npm test -- lint types` only those named.
import { spawnSync } from 'node:child_process';
import { findChromium } from '../e2e/support/chromium';

interface Step {
  commands: string[];
  needsChromium?: boolean;
  onlyByName?: boolean;
}

const STEPS: Record<string, Step> = {
  format: { commands: ['prettier --check --cache --log-level=warn .'] },
  lint: {
    commands: ['eslint --max-warnings=0 --ext=.ts,.tsx,.mts,.js,.mjs,.cjs .'],
  },
  types: { commands: ['tsc', 'tsc -p mobile'] },
  server: { commands: ['vitest run'] },
  app: { commands: ['jest --config mobile/jest.config.js'] },
  browser: { commands: ['playwright test'], needsChromium: true },
  odoo: {
    commands: ['vitest run --project=odoo', 'playwright test e2e/odoo'],
    needsChromium: true,
    onlyByName: true,
  },
};

type Result = 'passed' | 'FAILED' | 'SKIPPED';

function perform({ commands, needsChromium }: Step): Result {
  if (needsChromium && !findChromium()) {
    console.warn(
      'Chromium was not found, so the browser tests cannot run. On Debian: apt-get install chromium. Or set CHROMIUM_PATH.',
    );
    return process.env.CI ? 'FAILED' : 'SKIPPED';
  }
  const statuses = commands.map(
    command => spawnSync(command, { shell: true, stdio: 'inherit' }).status,
  );
  // No status means a signal, such as Ctrl+C.
  if (statuses.includes(null)) {
    process.exit(1);
  }
  return statuses.every(status => status === 0) ? 'passed' : 'FAILED';
}

const named = process.argv.slice(2);
if (named.some(name => !(name in STEPS))) {
  console.error(`The steps are: ${Object.keys(STEPS).join(', ')}.`);
  process.exit(2);
}

const summary: string[] = [];
for (const [name, step] of Object.entries(STEPS)) {
  if (named.length > 0 ? named.includes(name) : !step.onlyByName) {
    console.log(`\n-- ${name}`);
    const started = performance.now();
    const result = perform(step);
    const seconds = Math.round((performance.now() - started) / 1000);
    summary.push(`${name.padEnd(8)} ${result.padEnd(8)} ${seconds} s`);
    if (result === 'FAILED') {
      process.exitCode = 1;
    }
  }
}
console.log(`\n${summary.join('\n')}`);
