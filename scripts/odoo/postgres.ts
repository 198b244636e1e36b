import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { isRoot, run, startService, type Service } from './processes';

export const DATABASE = 'odoo';
export const DATABASE_USER = 'odoo';
const VERSIONS = '/usr/lib/postgresql';

export async function postgresVersion(): Promise<number> {
  return Math.max(...(await readdir(VERSIONS)).map(Number));
}

const program = async (name: string): Promise<string> =>
  join(VERSIONS, String(await postgresVersion()), 'bin', name);

/** PostgreSQL refuses to run as root, so root hands the folder to its account. */
async function ownerOf(
  folder: string,
): Promise<{ cwd: string; uid?: number; gid?: number }> {
  if (!isRoot) {
    return { cwd: folder };
  }
  await run('chown', ['-R', 'postgres:', folder]);
  return {
    cwd: folder,
    uid: Number(await run('id', ['-u', 'postgres'])),
    gid: Number(await run('id', ['-g', 'postgres'])),
  };
}

export async function createCluster(folder: string): Promise<void> {
  await run(
    await program('initdb'),
    [
      `--pgdata=${join(folder, 'cluster')}`,
      `--username=${DATABASE_USER}`,
      '--auth=trust',
      '--encoding=UTF8',
      '--locale=C.UTF-8',
      '--no-sync',
    ],
    await ownerOf(folder),
  );
}

/** Listens only on a socket inside `folder`, which no other user can enter. */
export async function startPostgres(folder: string): Promise<Service> {
  return startService(
    await program('postgres'),
    [
      ...['-D', join(folder, 'cluster'), '-k', folder],
      '--listen_addresses=',
      '--fsync=off',
      '--max_wal_size=64MB',
    ],
    { ...(await ownerOf(folder)), stopWith: 'SIGINT' },
    () => runSql(folder, 'SELECT 1', 'postgres'),
  );
}

export async function runSql(
  folder: string,
  statement: string,
  database = DATABASE,
): Promise<void> {
  await run(await program('psql'), [
    ...['-X', '-h', folder, '-U', DATABASE_USER, '-d', database],
    ...['-c', statement],
  ]);
}
