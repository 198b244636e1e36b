import { randomBytes } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { dirname } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../../src/db/database';
import { migrate } from '../../src/db/migrate';
import { MIGRATIONS } from '../../src/db/migrations';
import { fromSql } from '../../src/db/migrations/migration';
import { backUp } from '../../src/features/backup/backUp';
import { holdsSchool } from '../../src/features/backup/layout';
import { checkBackup, restore } from '../../src/features/backup/restore';
import { readState } from '../../src/features/crm/state';
import { saveSchool } from '../../src/features/school/school';
import { createServices } from '../../src/services';
import { readSettings } from '../../src/settings';
import { fileWith, scratchPath } from '../imports/files';
import { httpClient } from '../support/client';
import { hasPostgres, onBothEngines, openSchool } from '../support/engines';
import { createLocation } from '../support/location';
import { runCommand, spawnServer } from '../support/process';

async function emptyDatabase(engine) {
  const { env, remove } = await createLocation(engine);
  const database = await openDatabase(env);
  onTestFinished(() => database.close().then(remove));
  return {
    env,
    database,
    services: createServices(database, readSettings(env)),
  };
}

/** Every row of every table, found without the backup's own code. */
async function contentOf(db) {
  const content = {};
  for (const { name } of await db.introspection.getTables()) {
    const rows = await db.selectFrom(name).selectAll().execute();
    content[name] = rows.map(row => JSON.stringify(row)).sort();
  }
  return content;
}

async function backupOf({ services }) {
  const file = scratchPath('school.backup');
  await backUp(services.database, file);
  return file;
}

/** Stands for a later release, until the test ends. */
function addMigration(script) {
  MIGRATIONS['999-later'] = fromSql(script);
  const remove = () => delete MIGRATIONS['999-later'];
  onTestFinished(remove);
  return remove;
}

onBothEngines('a backup', (open, engine) => {
  const other = engine === 'sqlite' && hasPostgres ? 'postgres' : 'sqlite';

  test(`restores every row and file of the demo on ${other}`, async () => {
    addMigration(`
      create table parts (id text primary key, next text references parts (id), bytes bytea);
      create table keyless (n bigint, note text)`);
    const school = await open({ demo: true });
    await school.services.database.write(async db => {
      const parts = [
        { id: 'a', next: 'b', bytes: randomBytes(300_000) },
        { id: 'b', next: 'a', bytes: Buffer.alloc(0) },
      ];
      await db.insertInto('parts').values(parts).execute();
      const keyless = Array.from({ length: 12_000 }, (_, n) => ({
        n: 2 ** 52 + (n % 7),
        note: 'Żółć\u2028"\n🛩',
      }));
      await db.insertInto('keyless').values(keyless).execute();
    });
    const { database, services } = await emptyDatabase(other);
    await restore(services, await checkBackup(await backupOf(school)));

    const original = await contentOf(school.services.database.read);
    expect(original.bookings.length).toBeGreaterThan(0);
    expect(await contentOf(database.read)).toEqual({
      ...original,
      crmState: expect.anything(),
    });
    // Staff phones may hold newer records than the backup, so their feed starts again.
    const { feedId, ...crmState } = await readState(
      school.services.database.read,
    );
    expect(await readState(database.read)).toEqual({
      ...crmState,
      feedId: expect.toSatisfy(id => id !== feedId),
    });
    await expect(
      database.write(db => db.deleteFrom('users').execute()),
    ).rejects.toThrow(/foreign key/i);
  });

  test(`taken under write load is one state, and serves on ${other}`, async () => {
    const school = await open({ demo: true, now: undefined });
    const pilot = await school.addPerson('pilot');
    const file = scratchPath('school.backup');
    let sold = 0;
    let running = true;
    async function sell() {
      const sale = { userId: pilot.id, purchasedMin: 1 };
      await school.staff.ok.post('/staff/packages', sale);
      sold += 1;
    }
    await sell();
    const sellers = [1, 2].map(async () => {
      while (running && sold < 5000) {
        await sell();
      }
    });
    const backup = await runCommand(['backup', file], school.location.env);
    await sell();
    running = false;
    await Promise.all(sellers);
    expect(backup).toMatchObject({ code: 0 });
    expect(statSync(file).mode.toString(8)).toBe('100600');

    const { env, database } = await emptyDatabase(other);
    expect(await runCommand(['restore', file], env)).toMatchObject({ code: 0 });
    const { rows } = await sql`
      select
        (select count(*) from packages where "userId" = ${pilot.id}) as packages,
        (select sum("deltaMin") from ledger where "userId" = ${pilot.id}) as minutes
    `.execute(database.read);
    const [{ packages, minutes }] = rows;
    expect(packages).toBeGreaterThan(1);
    expect(packages).toBeLessThan(sold);
    expect(minutes).toBe(packages);

    // `serve` refuses a demo's data.
    const { school: settings } = await school.services.view();
    await database.write(db => saveSchool(db, { ...settings, demo: null }));
    const server = await spawnServer(env);
    const wallet = await httpClient(server.origin, pilot.token)
      .ok.get('/wallet')
      .finally(server.stop);
    expect(wallet.balanceMin).toBe(minutes);
  });

  test('is brought up to date by a later release', async () => {
    const file = await backupOf(await open());
    addMigration(`
      alter table users rename column name to "fullName";
      update users set phone = 'migrated'`);
    const { database, services } = await emptyDatabase(engine);
    await restore(services, await checkBackup(file));
    await migrate(database);
    expect(
      await database.read.selectFrom('users').selectAll().execute(),
    ).toMatchObject([{ fullName: 'Test staff1', phone: 'migrated' }]);
  });

  test('never replaces a school', async () => {
    const [source, target] = [await open(), await open()];
    const before = await contentOf(target.services.database.read);
    const args = ['restore', await backupOf(source)];
    const ended = await runCommand(args, target.location.env);
    expect(ended.code).toBe(1);
    expect(ended.stderr).toContain('already holds a school');
    expect(await contentOf(target.services.database.read)).toEqual(before);
  });

  test('that fails halfway leaves no school, and can be tried again', async () => {
    const backup = await checkBackup(await backupOf(await open()));
    const { database, services } = await emptyDatabase(engine);
    await expect(
      restore(services, backup, () => {
        throw new Error('Power cut');
      }),
    ).rejects.toThrow('Power cut');
    expect(await holdsSchool(database.read)).toBe(false);
    await restore(services, backup);
    expect(await holdsSchool(database.read)).toBe(true);
  });
});

describe('a backup file', () => {
  const wholeFile = async () =>
    readFileSync(await backupOf(await openSchool()));
  const check = bytes => checkBackup(fileWith(bytes, 'school.backup'));

  test('is refused wherever it is cut or changed', async () => {
    const whole = await wholeFile();
    // The first ten bytes are gzip's own header, which holds none of the data.
    for (let at = whole.length - 1; at >= 14; at -= 13) {
      const damaged = Buffer.from(whole);
      damaged.write('noise', at - 4);
      await expect(check(damaged)).rejects.toThrow(/damaged|newer release/);
      await expect(check(whole.subarray(0, at))).rejects.toThrow('cut short');
    }
  });

  test('is refused when a line is missing from a sound gzip file', async () => {
    const lines = gunzipSync(await wholeFile())
      .toString()
      .split(/(?<=\n)/);
    for (const index of lines.keys()) {
      const short = gzipSync(lines.toSpliced(index, 1).join(''));
      await expect(check(short)).rejects.toThrow('cut short');
    }
  });

  test('that is cut leaves not even a data folder', async () => {
    const cut = fileWith((await wholeFile()).subarray(0, -1));
    const DATA_DIR = scratchPath('data');
    const ended = await runCommand(['restore', cut], { DATA_DIR });
    expect(ended.code).toBe(1);
    expect(ended.stderr).toBe(
      `${cut} is cut short, damaged or not a backup.\n`,
    );
    expect(existsSync(DATA_DIR)).toBe(false);
  });

  test('from a newer release is refused', async () => {
    const downgrade = addMigration('create table later (id text)');
    const file = await backupOf(await openSchool());
    downgrade();
    await expect(checkBackup(file)).rejects.toThrow('newer release');
  });

  test('replaces only a backup, and only with a whole one', async () => {
    const school = await openSchool();
    const { database } = school.services;
    await expect(backUp(database, fileWith('Notes'))).rejects.toThrow(
      'exists and is not a backup',
    );

    const file = await backupOf(school);
    const { rowCount } = await checkBackup(file);
    await school.addAircraft();
    await expect(
      backUp(database, file, () => {
        throw new Error('Disk full');
      }),
    ).rejects.toThrow('Disk full');
    expect(readdirSync(dirname(file))).toEqual(['school.backup']);
    expect(await checkBackup(file)).toMatchObject({ rowCount });

    await backUp(database, file);
    expect((await checkBackup(file)).rowCount).toBeGreaterThan(rowCount);
  });
});
