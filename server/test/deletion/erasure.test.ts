import { DELETED_MEMBER } from '@flight-school/domain/deletion';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { redactorFor } from '../../src/features/deletion/mentions';
import { sweepForLeavers } from '../../src/features/deletion/sweep';
import { addComment } from '../../src/features/news/comments';
import { onBothEngines, openSchool } from '../support/engines';
import { readEveryRow } from '../support/everyRow';
import { LEAVER } from '../support/fillSchool';
import { expectConsistent } from '../support/invariants';
import { spawnServer } from '../support/process';
import { findTraces, namesLeaver, schoolFullOf } from './traces';

const deleteLeaver = ({ staff, leaver }) =>
  staff.ok.post(`/staff/deletions/${leaver.id}/carry-out`);

async function carryOut(school) {
  await deleteLeaver(school);
  await sweepForLeavers(school.services);
}

const HISTORY = [
  'bookings',
  'ledger',
  'logEntries',
  'logRevisions',
  'occupancy',
  'packages',
  'posts',
  'users',
];

onBothEngines('deleting an account', open => {
  test.each(['student', 'pilot', 'instructor', 'staff'])(
    'no column of any table names a deleted %s',
    async role => {
      const school = await schoolFullOf(role, open);
      const { services, leaver } = school;
      expect(await findTraces(services)).toEqual(
        expect.arrayContaining([
          'availability.note',
          'blocks.reason',
          'challenges.title',
          'comments.body',
          'documentFiles.content',
          'introBookings.contact',
          'ledger.note',
          'logEntries.aircraftText',
          'logEntries.remarks',
          'logRevisions.reason',
          'notifications.detail',
          'posts.body',
          'signInCodes.emailHash',
          'signInFailures.emailHash',
          'storedReplies.reply',
          'users.nameKey',
        ]),
      );
      const before = await readEveryRow(services.database);
      expect(before.mail.map(row => row.userId)).toContain(leaver.id);

      await carryOut(school);

      expect(await findTraces(services)).toEqual([]);
      await expectConsistent(services);
      const after = await readEveryRow(services.database);
      const minutes = ({ ledger }) =>
        ledger.map(row => `${row.id} ${row.deltaMin}`).sort();
      expect(minutes(after)).toEqual(minutes(before));
      expect(after.logEntries).toHaveLength(
        before.logEntries.filter(
          row => row.aircraftId || row.userId !== leaver.id,
        ).length,
      );
      expect(after.reservations).toEqual([]);
      const pointingAtLeaver = Object.keys(after).filter(table =>
        JSON.stringify(after[table]).includes(leaver.id),
      );
      expect(HISTORY).toEqual(expect.arrayContaining(pointingAtLeaver));
    },
  );

  test('the sweep reaches every page of a long table', async () => {
    const school = await schoolFullOf('student', open);
    const [post] = (await school.staff.ok.get('/posts')).items;
    await school.services.write(async unit => {
      for (let index = 0; index < 450; index++) {
        await addComment(unit, school.staff, post.id, { body: LEAVER.name });
      }
    });
    await carryOut(school);
    expect(await findTraces(school.services)).toEqual([]);
  });

  test('text about others keeps its other words, and the calendar forgets at once', async () => {
    const school = await schoolFullOf('student', open);
    const week = async () =>
      JSON.stringify(await school.calendar(school.staff, -2, 12));
    expect(namesLeaver(await week())).toBe(true);
    await carryOut(school);
    expect(namesLeaver(await week())).toBe(false);

    const [entry] = (await school.student.ok.get('/log')).items;
    expect(entry.remarks).toBe(
      `With ${Array(3).fill(DELETED_MEMBER).join(', ')}`,
    );
    const kept = await school.staff.ok.get(`/log?userId=${school.leaver.id}`);
    expect(kept.items).toMatchObject([
      { dualMin: 55, assessment: 'good', remarks: null },
    ]);
  });
});

test("SQLite's files keep no copy, in free pages or in the log", async () => {
  const school = await schoolFullOf('student', openSchool);
  const { DATA_DIR } = school.location.env;
  // The CRM's leads keep the first name and the contacts.
  const filesWithSurname = () =>
    readdirSync(DATA_DIR).filter(file =>
      /chrz(a|ą)szczy/i.test(readFileSync(join(DATA_DIR, file), 'utf8')),
    );
  expect(filesWithSurname()).toContain('school.sqlite-wal');
  await deleteLeaver(school);
  // A server that starts later finishes the work.
  const server = await spawnServer(school.location.env);
  onTestFinished(() => server.stop());
  await expect.poll(filesWithSurname, { timeout: 30_000 }).toEqual([]);
});

test('a reader holds up the emptying of the log, but not the deletion', async () => {
  const school = await schoolFullOf('student', openSchool);
  const { database } = school.services;
  await school.services.snapshot(async () => {
    await carryOut(school);
    expect(database.emptyLog()).toBe(false);
  });
  expect(database.emptyLog()).toBe(true);
});

test.each([
  ['Ask żaneta  CHRZĄSZCZYŁŁO.', 'Ask #.'],
  ['Chrzaszczyllo, Zaneta', '#'],
  ['0048601987345 or (601) 98 73 45', '# or (#'],
  ['<zc.private@home.example>.', '<#>.'],
  ['Żaneta Nowak, 1601987345, abc.zc.private@home.example', null],
])('striking out in "%s"', (text, expected) => {
  expect(redactorFor([LEAVER], 'PL')(text)).toBe(
    expected?.replaceAll('#', DELETED_MEMBER) ?? text,
  );
});

test('a short or odd name or phone strikes out nothing else', () => {
  const text = 'A lesson in SP-ABC (a) at 12, with Jan Nowakowski';
  for (const name of ['A', '.* (a', 'Jan Nowak']) {
    const person = { name, email: 'a@b.example', phone: '12' };
    expect(redactorFor([person], null)(text)).toBe(text);
  }
});
