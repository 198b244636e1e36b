// Installs the locked packages unless they are there already. It runs before
// anything is installed, so it is plain JavaScript with no dependencies.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const INSTALLED = 'node_modules/.package-lock.json';

const packagesIn = file => JSON.parse(readFileSync(file, 'utf8')).packages;

function matchesLockFile() {
  if (!existsSync(INSTALLED)) {
    return false;
  }
  const installed = packagesIn(INSTALLED);
  return Object.entries(packagesIn('package-lock.json')).every(
    ([path, locked]) =>
      installed[path]
        ? installed[path].version === locked.version
        : path === '' || locked.optional,
  );
}

function sqliteLoads() {
  const probe = "require('better-sqlite3')(':memory:').close()";
  return spawnSync(process.execPath, ['-e', probe]).status === 0;
}

function npm(notice, ...args) {
  console.error(notice);
  const { status } = spawnSync(
    process.execPath,
    [process.env.npm_execpath, ...args, '--loglevel=error'],
    // Standard output belongs to the command that the user asked for.
    { stdio: ['ignore', process.stderr, process.stderr] },
  );
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

// An install runs `prepare` when it ends, and `prepare` runs this file.
if (!['ci', 'install'].includes(process.env.npm_command)) {
  if (!matchesLockFile()) {
    npm(
      'Installing packages. This takes a few minutes if SQLite has to be compiled.',
      'ci',
      '--include=dev',
      '--no-audit',
      '--no-fund',
    );
  } else if (!sqliteLoads()) {
    npm(
      `Rebuilding SQLite for Node ${process.version}.`,
      'rebuild',
      'better-sqlite3',
    );
  }
}
