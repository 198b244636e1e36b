import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import {
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  rmSync,
} from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** The folder of PostgreSQL's programs, if it is installed. */
export function findPostgres() {
  const debian = existsSync(DEBIAN_VERSIONS)
    ? readdirSync(DEBIAN_VERSIONS).map(version =>
        join(DEBIAN_VERSIONS, version, 'bin'),
      )
    : [];
  return [
    ...debian.reverse(),
    ...(process.env.PATH ?? '').split(delimiter),
  ].find(
    folder =>
      existsSync(join(folder, 'initdb')) && existsSync(join(folder, 'pg_ctl')),
  );
}

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await new Promise(resolve => server.close(resolve));
  return port;
}

// PostgreSQL refuses to run as root.
function unprivilegedUser() {
  const id = flag => Number(execFileSync('id', [flag, 'nobody']));
  return process.getuid?.() === 0
    ? { uid: id('-u'), gid: id('-g') }
    : undefined;
}

/** A throwaway cluster on loopback. Only a `durable` one syncs to disk. */
export async function startPostgres({ durable = false } = {}) {
  const programs = findPostgres();
  const folder = mkdtempSync(join(tmpdir(), 'flight-school-pg-'));
  const user = unprivilegedUser();
  if (user) {
    chownSync(folder, user.uid, user.gid);
  }
  const run = (program, ...args) =>
    execFileSync(join(programs, program), ['-D', 'data', ...args], {
      ...user,
      cwd: folder,
      stdio: ['ignore', 'ignore', 'pipe'],
    });
  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -k ${folder} -c max_connections=300 -c fsync=${durable}`;
  const start = () => run('pg_ctl', '-w', '-l', 'log', '-o', options, 'start');
  const stop = () => run('pg_ctl', '-w', '-m', 'immediate', 'stop');

  run(
    'initdb',
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-locale',
    '-N',
  );
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    remove() {
      if (existsSync(join(folder, 'data', 'postmaster.pid'))) {
        stop();
      }
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
