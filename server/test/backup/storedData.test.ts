import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../../src/db/database';
import { migrate } from '../../src/db/migrate';
import { hasPostgres, openSchool } from '../support/engines';
import { readEveryRow } from '../support/everyRow';
import { expectConsistent } from '../support/invariants';
import { createLocation } from '../support/location';
import { listReleases } from '../support/releases';
import { PDF } from '../support/sampleFiles';
import { PASSWORD } from '../support/school';

/** Opens the data as it lies, without migrating. */
async function openLoaded(load, engine) {
  const { env, remove } = await createLocation(engine);
  await load(env);
  const database = await openDatabase(env);
  onTestFinished(() => database.close().then(remove));
  return database;
}

const valuesOf = (rows, columns) =>
  rows.map(row => JSON.stringify(columns.map(column => row[column])));

async function schemaAfterMigrating(load) {
  const database = await openLoaded(load);
  await migrate(database);
  const query = sql`select name, sql from sqlite_schema order by name`;
  return (await query.execute(database.read)).rows;
}

describe.each(listReleases())('the data of $version', release => {
  test('migrates to the schema of a new school', async () => {
    expect(
      await schemaAfterMigrating(release.loaders.sqlite),
      'A migration was changed. Add another, or before its release run `npm run fixtures`',
    ).toEqual(await schemaAfterMigrating(() => {}));
  });

  for (const [kind, engine] of [
    ['sqlite', 'sqlite'],
    ['backup', 'sqlite'],
    ['backup', 'postgres'],
  ]) {
    const skipped = engine === 'postgres' && !hasPostgres;
    describe.skipIf(skipped)(`from its ${kind} file, on ${engine}`, () => {
      test('keeps every value of every table', async () => {
        const kept = await readEveryRow(
          await openLoaded(release.loaders.sqlite),
        );
        const database = await openLoaded(release.loaders[kind], engine);
        await migrate(database);
        const opened = await readEveryRow(database);

        for (const [table, rows] of Object.entries(kept)) {
          // A restore starts a new feed on purpose.
          const columns = Object.keys(rows[0]).filter(
            name => name !== 'feedId',
          );
          expect(valuesOf(opened[table], columns), table).toEqual(
            expect.arrayContaining(valuesOf(rows, columns)),
          );
        }
      });

      test('serves its members, who carry on', async () => {
        const school = await openSchool({
          ...release.schoolFrom(kind),
          engine,
        });
        const { email } = school.staff;
        await school.guest.ok.post('/auth/sign-in', {
          email,
          password: PASSWORD,
        });
        const student = await school.person(release.phones.student.email);
        for (const [reader, lists] of [
          [
            student,
            ['bookings', 'wallet/transactions', 'log', 'notifications'],
          ],
          [student, ['availability', 'theory/attempts', 'challenges', 'posts']],
          [school.staff, ['blocks', 'staff/intro-bookings', 'staff/deletions']],
        ]) {
          for (const list of lists) {
            expect((await reader.ok.get(`/${list}`)).items, list).not.toEqual(
              [],
            );
          }
        }
        expect((await school.staff.ok.get('/staff/sync')).changes).not.toEqual(
          [],
        );
        const [document] = (await student.ok.get('/documents')).items;
        const { bytes } = await student.get(`/documents/${document.id}/file`);
        expect(bytes.subarray(0, PDF.length)).toEqual(PDF);

        const [{ aircraftId, start, end }] = (await student.ok.get('/bookings'))
          .items;
        const book = span => student.post('/bookings', { aircraftId, ...span });
        expect((await book({ start, end })).status).toBe(409);
        expect((await book(school.span(30, '10:00', '11:00'))).status).toBe(
          201,
        );
        await expectConsistent(school.services);
      });
    });
  }
});
