import { readFile } from 'node:fs/promises';
import { expect, expectAccessible, pick } from './support';
import { button, fact, fillTime, shown, test } from './support/hours';

test('the filer amends an entry and then voids it, and the wallet follows', async ({
  lessons: { student, instructor, file, balance },
  openApp,
}) => {
  const { id } = await file();
  const page = await openApp(instructor, `log/${id}`);
  await button(page, 'Amend').click();
  await fillTime(page, 'Dual', 40);
  await expect(shown(page, 'Returns 10 min to the wallet')).toBeVisible();
  await page.getByLabel('Reason').fill('Misread the meter');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(shown(page, 'Before: dual 50 min')).toBeVisible();
  expect(await balance()).toBe(560);

  await button(page, 'Void').click();
  await page.getByLabel('Reason').fill('Wrong student');
  await expectAccessible(page);
  await button(page, 'Void the entry').click();
  await expect(shown(page, 'Voided on 3 Jun 2030')).toBeVisible();
  await expect(button(page, 'Amend')).toBeHidden();
  await expectAccessible(page);

  const phone = await openApp(student, 'wallet');
  await expect(fact(phone, 'Balance')).toContainText('10 h');
  await expect(
    button(phone, /refunded.*\+40 min.*Wrong student/),
  ).toBeVisible();
});

test('a pilot cannot hand minutes back to their own wallet', async ({
  school,
  lessons: { aircraft },
  openApp,
}) => {
  const pilot = await school.addPerson('pilot', { minutes: 120 });
  const booking = await pilot.ok.post('/bookings', {
    aircraftId: aircraft.id,
    ...school.span(0, '10:00', '11:00'),
  });
  school.clock.set(booking.end);
  const { logEntryId } = await pilot.ok.post(
    `/bookings/${booking.id}/complete`,
    { dualMin: 0, soloMin: 50, picMin: 50, landings: 1 },
  );
  const page = await openApp(pilot, `log/${logEntryId}`);
  await expect(button(page, 'Amend')).toBeVisible();
  await expect(button(page, 'Void')).toBeHidden();
  await button(page, 'Amend').click();
  await fillTime(page, 'Solo', 30);
  await expect(shown(page, 'Only staff can lower a charge')).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();
});

test("an instructor logs an own student's unbooked flight and assesses it later", async ({
  lessons: { student, instructor, aircraft, balance },
  openApp,
}) => {
  const page = await openApp(instructor, `log?userId=${student.id}`);
  await expect(shown(page, 'No flights yet')).toBeVisible();
  await button(page, 'Log an unbooked flight').click();
  await pick(page, 'Aircraft', aircraft.registration);
  await pick(page, 'Exercise', '10a. Slow flight');
  await fillTime(page, 'Dual', 35);
  await expectAccessible(page);
  await button(page, 'Save').click();

  await button(page, /^3 Jun.*10a\. Slow flight/).click();
  await pick(page, 'Assess this flight', /^Satisfactory/);
  await expect(fact(page, 'Assessed by')).toContainText(instructor.name);
  expect(await balance()).toBe(565);
});

test('a pilot adds, edits, exports and deletes a private entry', async ({
  school,
  openApp,
}) => {
  const page = await openApp(await school.addPerson('pilot'), 'more');
  await button(page, 'Flight log').click();
  await button(page, 'Add a private entry').click();
  await page.getByLabel('Aircraft').fill('Piper Cub');
  await fillTime(page, 'Solo', 80);
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(fact(page, 'PIC')).toContainText('1:20');
  await expectAccessible(page);

  const download = page.waitForEvent('download');
  await button(page, 'Export as CSV').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    '"2030-06-03","Piper Cub",,0,80,80,1',
  );

  await button(page, /Piper Cub/).click();
  await button(page, 'Edit').click();
  await page.getByLabel('Landings').fill('4');
  await button(page, 'Save').click();
  await expect(fact(page, 'Landings')).toContainText('4');
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(shown(page, 'No flights yet')).toBeVisible();
});
