import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer, type AddressInfo, type Server } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { publish } from './packages';
import {
  createCluster,
  DATABASE,
  DATABASE_USER,
  postgresVersion,
  runSql,
  startPostgres,
} from './postgres';
import { isRoot, run, say, startService } from './processes';

// Debian's own, which sees the python3- packages; the one on PATH may not.
const PYTHON = '/usr/bin/python3';
const LOOPBACK = '127.0.0.1';
const MODULES = 'crm,project,account,maintenance,contacts';
const VENDOR_ENDPOINTS = [
  'iap.endpoint',
  'iap.partner_autocomplete.endpoint',
  'enrich.endpoint',
  'reveal.endpoint',
  'sms.endpoint',
  'snailmail.endpoint',
];

type Cleanup = () => Promise<unknown>;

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
    db_user: DATABASE_USER,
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
    .update(`${await postgresVersion()} ${MODULES} ${seed}`)
    .digest('hex');
  const template = join(cache, `template-${recipe.slice(0, 12)}`);
  if (existsSync(template)) {
    return template;
  }
  say('creating its database, which takes a few minutes and happens once');
  await withCleanup(async defer => {
    const folder = await scratchFolder(tmpdir(), defer);
    await createCluster(folder);
    const postgres = await startPostgres(folder);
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
    await postgres.stop();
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
    const postgres = await startPostgres(folder);
    defer(postgres.stop);

    // Mail, the vendor's services and any other web request all end here.
    const deadEnd = await openDeadEnd();
    defer(async () => deadEnd.server.close());
    const nowhere = `http://${LOOPBACK}:${deadEnd.port}`;
    await runSql(
      folder,
      `INSERT INTO ir_config_parameter (key, value)
       SELECT unnest('{${VENDOR_ENDPOINTS}}'::text[]), '${nowhere}'
       ON CONFLICT (key) DO UPDATE SET value = excluded.value`,
    );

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
      {
        env: { ...env, http_proxy: nowhere, https_proxy: nowhere },
        stopWith: 'SIGKILL',
      },
      async () => (await fetch(`${url}/web/version`)).json(),
    );
    defer(service.stop);

    const keys = await readFile(join(folder, 'keys.json'), 'utf8');
    return use({
      settings: { ODOO_URL: url, ...JSON.parse(keys) },
      crashed: Promise.race([service.crashed, postgres.crashed]),
    });
  });
}
