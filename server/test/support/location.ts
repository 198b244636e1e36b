import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

async function administer(clusterUrl, command) {
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(command).finally(() => client.end());
}

/** An empty database, and the settings that lead to it. */
export async function createLocation(
  engine = 'sqlite',
  clusterUrl = process.env.TEST_POSTGRES_URL,
) {
  if (engine === 'sqlite') {
    const DATA_DIR = mkdtempSync(join(tmpdir(), 'flight-school-test-'));
    return {
      env: { DATA_DIR },
      remove: async () => rmSync(DATA_DIR, { recursive: true, force: true }),
    };
  }
  const name = `school_${randomUUID().replaceAll('-', '')}`;
  await administer(clusterUrl, `create database ${name}`);
  return {
    env: { DATABASE_URL: clusterUrl.replace(/\w+$/, name) },
    remove: () => administer(clusterUrl, `drop database ${name} with (force)`),
  };
}
