// Private PostgreSQL clusters, for the tests, the benchmarks and the test Odoo.
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';
const DATA = 'cluster';

/** The folder of PostgreSQL's programs, if it is installed. */
export function findPostgres(): string | undefined {
  const debian = existsSync(DEBIAN_VERSIONS)
    ? readdirSync(DEBIAN_VERSIONS)
    : [];
  return [
    ...debian
      .sort((a, b) => Number(b) - Number(a))
      .map(version => join(DEBIAN_VERSIONS, version, 'bin')),
    ...(process.env.PATH ?? '').split(delimiter),
  ].find(folder =>
    ['initdb', 'pg_ctl'].every(name => existsSync(join(folder, name))),
  );
}

const program = (name: string): string => join(findPostgres() ?? '', name);

/** The major version, which is what a cluster's files depend on. */
export const postgresVersion = (): number =>
  Number(/\d+/.exec(String(execFileSync(program('pg_ctl'), ['--version']))));

/** PostgreSQL refuses to run as root, so root hands the folder to another account. */
function ownerOf(folder: string): { uid?: number; gid?: number } {
  if (process.getuid?.() !== 0) {
    return {};
  }
  const id = (flag: string): number =>
    Number(execFileSync('id', [flag, 'nobody']));
  const [uid, gid] = [id('-u'), id('-g')];
  execFileSync('chown', ['-R', `${uid}:${gid}`, folder]);
  return { uid, gid };
}

export interface ClusterOptions {
  superuser: string;
  locale: string;
  /** With no `listen_addresses`, only a socket inside the folder leads to it. */
  settings: Record<string, string | number | boolean>;
}

export interface Cluster {
  start(): void;
  /** Does nothing if it is not running. `immediate` is as good as a crash. */
  stop(mode?: 'fast' | 'immediate'): void;
}

/** Starts the cluster in `folder`, after creating it if there is none. It asks for no password. */
export function startCluster(
  folder: string,
  { superuser, locale, settings }: ClusterOptions,
): Cluster {
  const owner = ownerOf(folder);
  function run(name: string, ...args: string[]): void {
    execFileSync(program(name), ['-D', DATA, ...args], {
      ...owner,
      cwd: folder,
      stdio: ['ignore', 'ignore', 'pipe'],
    });
  }
  const options = Object.entries({
    listen_addresses: '',
    unix_socket_directories: folder,
    ...settings,
  }).map(([name, value]) => `-c ${name}='${value}'`);
  const cluster: Cluster = {
    start: () =>
      run('pg_ctl', '-w', '-l', 'log', '-o', options.join(' '), 'start'),
    stop(mode = 'immediate') {
      if (existsSync(join(folder, DATA, 'postmaster.pid'))) {
        run('pg_ctl', '-w', '-m', mode, 'stop');
      }
    },
  };
  if (!existsSync(join(folder, DATA))) {
    run(
      'initdb',
      '-U',
      superuser,
      '-A',
      'trust',
      '-E',
      'UTF8',
      `--locale=${locale}`,
      '--no-sync',
    );
  }
  cluster.start();
  return cluster;
}
