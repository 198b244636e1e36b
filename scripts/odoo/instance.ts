import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer, type AddressInfo, type Server } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import {
  postgresVersion,
  startCluster,
  type ClusterOptions,
} from '../postgres';
import { publish } from './packages';
import { isRoot, run, say, startService } from './processes';

// Debian's own, which sees the python3- packages; the one on PATH may not.
const PYTHON = '/usr/bin/python3';
const LOOPBACK = '127.0.0.1';
const DATABASE = 'odoo';
const CLUSTER: ClusterOptions = {
  superuser: 'odoo',
  locale: 'C.UTF-8',
  settings: { fsync: false, max_wal_size: '64MB' },
};
const MODULES = 'crm,project,account,maintenance,contacts';
const VENDOR_ENDPOINTS = [
  'iap.endpoint',
  'iap.partner_autocomplete.endpoint',
  'enrich.endpoint',
  'reveal.endpoint',
  'sms.endpoint',
  'snailmail.endpoint',
];

type Cleanup = () => unknown;

/** Runs `work`, then what it deferred, last first. */
async function withCleanup<T>(
  work: (defer: (cleanup: Cleanup) => void) => Promise<T>,
): Promise<T> {
  const cleanups: Cleanup[] = [];
  try {
    return await work(cleanup => cleanups.unshift(cleanup));
  } finally {
    for (const cleanup of cleanups) {
      await cleanup();
    }
  }
}

async function scratchFolder(
  parent: string,
  defer: (cleanup: Cleanup) => void,
): Promise<string> {
  const folder = await mkdtemp(join(parent, 'flight-school-odoo-'));
  defer(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** A port that hangs up on every caller. */
async function openDeadEnd(): Promise<{ server: Server; port: number }> {
  const server = createServer(socket => socket.destroy()).listen(0, LOOPBACK);
  await once(server, 'listening');
  return { server, port: (server.address() as AddressInfo).port };
}

async function redirectVendor(folder: string, url: string): Promise<void> {
  const client = new pg.Client({
    host: folder,
    user: CLUSTER.superuser,
    database: DATABASE,
  });
  await client.connect();
  await client
    .query(
      `INSERT INTO ir_config_parameter (key, value) SELECT unnest($1::text[]), $2
       ON CONFLICT (key) DO UPDATE SET value = excluded.value`,
      [VENDOR_ENDPOINTS, url],
    )
    .finally(() => client.end());
}

/** Writes Odoo's configuration, and returns the arguments and environment that use it. */
async function configure(
  unpacked: string,
  folder: string,
  extra: Record<string, string | number> = {},
): Promise<{ odoo: string; config: string; env: NodeJS.ProcessEnv }> {
  const options = {
    admin_passwd: randomUUID(),
    data_dir: join(folder, 'data'),
    db_host: folder,
    db_name: DATABASE,
    db_user: CLUSTER.superuser,
    http_interface: LOOPBACK,
    list_db: 'False',
    log_level: 'warn',
    max_cron_threads: 0,
    ...extra,
  };
  const path = join(folder, 'odoo.conf');
  const lines = Object.entries(options).map(pair => pair.join(' = '));
  await writeFile(path, ['[options]', ...lines].join('\n'));
  return {
    odoo: join(unpacked, 'usr/bin/odoo'),
    config: `--config=${path}`,
    env: {
      PATH: process.env.PATH,
      HOME: folder,
      LANG: 'C.UTF-8',
      PYTHONPATH: join(unpacked, 'usr/lib/python3/dist-packages'),
    },
  };
}

/** Returns a cached folder with a stopped database that has the modules, the sync user and the keys. */
export async function prepareTemplate(
  cache: string,
  unpacked: string,
): Promise<string> {
  const seed = await readFile(new URL('seed.py', import.meta.url), 'utf8');
  const recipe = createHash('sha256')
    .update(`${postgresVersion()} ${MODULES} ${seed}`)
    .digest('hex');
  const template = join(cache, `template-${recipe.slice(0, 12)}`);
  if (existsSync(template)) {
    return template;
  }
  say('creating its database, which takes a few minutes and happens once');
  await withCleanup(async defer => {
    const folder = await scratchFolder(tmpdir(), defer);
    const postgres = startCluster(folder, CLUSTER);
    defer(postgres.stop);
    const { odoo, config, env } = await configure(unpacked, folder);
    // A new database calls its vendor, so these two steps get no network.
    const offline = (args: string[], input?: string): Promise<string> =>
      run(
        'unshare',
        [...(isRoot ? [] : ['--map-current-user']), '--net', PYTHON, ...args],
        { env: { ...env, KEYS_FILE: join(folder, 'keys.json') }, input },
      );
    await offline([
      ...[odoo, config, '-i', MODULES],
      ...['--stop-after-init', '--no-http'],
    ]);
    await offline([odoo, 'shell', config, '--no-http'], seed);
    postgres.stop('fast');
    const copy = await scratchFolder(cache, defer);
    await run('cp', ['-a', `${folder}/.`, copy]);
    await publish(copy, template);
  });
  return template;
}

export interface RunningOdoo {
  settings: Record<string, string>;
  crashed: Promise<never>;
}

/** Serves a copy of the template for as long as `use` runs, then throws the copy away. */
export function withOdoo<T>(
  unpacked: string,
  template: string,
  use: (odoo: RunningOdoo) => Promise<T>,
): Promise<T> {
  return withCleanup(async defer => {
    const folder = await scratchFolder(tmpdir(), defer);
    await run('cp', ['-a', `${template}/.`, folder]);
    defer(startCluster(folder, CLUSTER).stop);

    // Mail, the vendor's services and any other web request all end here.
    const deadEnd = await openDeadEnd();
    defer(() => deadEnd.server.close());
    const nowhere = `http://${LOOPBACK}:${deadEnd.port}`;
    await redirectVendor(folder, nowhere);

    // Odoo cannot tell which port it got, so we find it a free one.
    const { server, port } = await openDeadEnd();
    await once(server.close(), 'close');
    const url = `http://${LOOPBACK}:${port}`;
    const { odoo, config, env } = await configure(unpacked, folder, {
      http_port: port,
      publisher_warranty_url: nowhere,
      smtp_server: LOOPBACK,
      smtp_port: deadEnd.port,
    });
    const service = await startService(
      PYTHON,
      [odoo, config],
      { ...env, http_proxy: nowhere, https_proxy: nowhere },
      async () => (await fetch(`${url}/web/version`)).json(),
    );
    defer(service.stop);

    const keys = await readFile(join(folder, 'keys.json'), 'utf8');
    return use({
      settings: { ODOO_URL: url, ...JSON.parse(keys) },
      crashed: service.crashed,
    });
  });
}
