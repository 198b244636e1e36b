import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startCluster } from '../../../scripts/postgres';

export { findPostgres } from '../../../scripts/postgres';

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await new Promise(resolve => server.close(resolve));
  return port;
}

/** A throwaway cluster on loopback. Only a `durable` one syncs to disk. */
export async function startPostgres({ durable = false } = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'flight-school-pg-'));
  const port = await freePort();
  const cluster = startCluster(folder, {
    superuser: 'postgres',
    locale: 'C',
    settings: {
      listen_addresses: '127.0.0.1',
      port,
      max_connections: 300,
      fsync: durable,
    },
  });
  return {
    ...cluster,
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    remove() {
      cluster.stop();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
