import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';
import { openDatabase, sqliteFileIn } from '../../src/db/database';
import { checkBackup, restore } from '../../src/features/backup/restore';
import { createServices } from '../../src/services';

const FOLDER = fileURLToPath(new URL('../../../fixtures', import.meta.url));

export const filesOf = version => {
  const folder = join(FOLDER, version);
  return {
    folder,
    backup: join(folder, 'school.backup'),
    sqlite: join(folder, 'school.sqlite.gz'),
    /** `{ now, phones: { staff, student } }`, each phone with its `email` and `storage`. */
    phones: join(folder, 'phones.json'),
  };
};

function openRelease(version) {
  const files = filesOf(version);
  const { now, phones } = JSON.parse(readFileSync(files.phones, 'utf8'));
  const loaders = {
    sqlite: ({ DATA_DIR }) =>
      writeFileSync(
        sqliteFileIn(DATA_DIR),
        gunzipSync(readFileSync(files.sqlite)),
      ),
    async backup(settings) {
      const database = await openDatabase(settings);
      const services = createServices(database, settings);
      await restore(services, await checkBackup(files.backup)).finally(
        database.close,
      );
    },
  };
  /** The options of `startSchool` that serve one of the two. */
  const schoolFrom = kind => ({
    now,
    stored: { load: loaders[kind], staffEmail: phones.staff.email },
  });
  return { version, now, phones, loaders, schoolFrom };
}

/** What each release left on servers and phones, as `npm run fixtures` recorded it. */
export const listReleases = () =>
  readdirSync(FOLDER, { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .map(({ name }) => openRelease(name));
