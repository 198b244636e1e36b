// `npm run fixtures`: uses the real server and app, then keeps what they stored.
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { sqliteFileIn } from '../../server/src/db/database';
import { backUp } from '../../server/src/features/backup/backUp';
import { loadBank, makeQuestions } from '../../server/test/study/bank';
import { readEveryRow } from '../../server/test/support/everyRow';
import { fillSchool } from '../../server/test/support/fillSchool';
import { startMailbox } from '../../server/test/support/mailbox';
import { filesOf } from '../../server/test/support/releases';
import { openLessons } from '../../server/test/training/lessons';
import { expect, goOffline, goOnline, test } from '../support';
import {
  editRecord,
  expectBadge,
  openRecord,
  readCrm,
  standInOf,
} from '../support/crm';
import { button, fillTime, shown } from '../support/hours';
import { preparePhone, withRememberedCrm } from './phone';
import { expectStored, readStorage } from '../support/storage';

const { version } = JSON.parse(readFileSync('package.json', 'utf8'));

test.use({
  async schoolOptions({}, use) {
    const mailbox = await startMailbox();
    // So that letters stay in their queue.
    mailbox.down = true;
    await use({
      now: '2030-06-03T06:00:00Z',
      env: { ...mailbox.env, LOG_LEVEL: 'silent' },
      extend: withRememberedCrm,
    });
    await mailbox.close();
  },
});

/** Adds what `fillSchool` leaves out: training, a deleted account and a flight to file. */
async function completeSchool(school) {
  const lessons = await openLessons(async () => school);
  await lessons.file({ exerciseId: lessons.exerciseIds[0] });
  const gone = await school.addPerson('pilot', { minutes: 90 });
  await gone.ok.put('/me/deletion');
  await school.staff.ok.post(`/staff/deletions/${gone.id}/carry-out`);
  await loadBank(school, makeQuestions(1, 'Meteorology'));
  const flown = await school.student.ok.post(
    '/bookings',
    school.lesson(0, '14:00', '15:00'),
  );
  school.clock.set(flown.end);
  return flown;
}

async function useAsStudent(page) {
  for (const [path, read] of [
    ['calendar', '["/calendar"'],
    ['wallet', '["/wallet/transactions"'],
    ['log', '["/log"'],
    ['documents', '["/documents"'],
    ['theory', '["/theory/bank"'],
  ]) {
    await page.goto(path);
    await expectStored(page, read);
  }
  await page.goto('settings');
  await page.getByRole('radio', { name: 'Light' }).click();
  await page.getByRole('radio', { name: 'Polski' }).click();
  await page.getByRole('radio', { name: 'English' }).click();
  await expectStored(page, '"language":"en"');

  await goOffline(page);
  await page.goto('theory');
  await button(page, /Meteorology/).click();
  await button(page, /^Flag this/).click();
  await page.getByRole('radio', { name: /^Right/ }).click();
  await button(page, 'Finish').click();
  await expectStored(page, 'theory/flags/', 'theory/attempts/');
}

async function useAsStaff(page, school, flown) {
  const crm = standInOf(school);
  const lead = { contact: '', status: 'new', source: 'Website' };
  const contested = crm.add('lead', { ...lead, name: 'Ada Lis' });
  crm.add('lead', { ...lead, name: 'Ben Ryś' });
  await readCrm(school);

  await page.goto(`bookings/${flown.id}/complete`);
  await fillTime(page, 'Dual', 45);
  await page.getByLabel('Remarks').fill('Smooth turns');
  await expectStored(page, 'Smooth turns');

  await page.goto('staff/leads');
  await openRecord(page, 'Ada Lis');
  await goOffline(page);
  await editRecord(page, { Name: 'Ada from the phone' });
  crm.edit(contested, { name: 'Ada from the CRM' });
  await goOnline(page);
  await expectBadge(page, 'Conflict');

  await goOffline(page);
  await page.goto('staff/leads');
  await openRecord(page, 'Ben Ryś');
  await editRecord(page, { Name: 'Ben edited offline' });
  await expect(shown(page, 'Pending').first()).toBeVisible();
}

test(`record the stored data of ${version}`, async ({
  school: empty,
  openApp,
}) => {
  const school = await fillSchool(empty, 'student');
  const flown = await completeSchool(school);
  const now = flown.end;
  const phones = {};
  for (const [name, person, work] of [
    ['student', school.leaver, useAsStudent],
    ['staff', school.staff, useAsStaff],
  ]) {
    const page = await preparePhone(openApp, person, { now });
    await work(page, school, flown);
    phones[name] = { email: person.email, storage: await readStorage(page) };
    await page.close();
  }

  // With its background jobs stopped, both copies of the database hold the same.
  await school.app.close();
  const { database, settings } = school.services;
  const tables = await readEveryRow(database);
  expect(
    Object.keys(tables).filter(name => tables[name].length === 0),
    'Give these tables rows in fillSchool',
  ).toEqual([]);
  expect(database.emptyLog()).toBe(true);

  const files = filesOf(version);
  rmSync(files.folder, { recursive: true, force: true });
  mkdirSync(files.folder, { recursive: true });
  await backUp(database, files.backup);
  writeFileSync(
    files.sqlite,
    gzipSync(readFileSync(sqliteFileIn(settings.DATA_DIR)), { level: 9 }),
  );
  writeFileSync(files.phones, `${JSON.stringify({ now, phones }, null, 2)}\n`);
});
