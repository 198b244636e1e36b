import { readFileSync } from 'node:fs';
import { dual } from '../server/test/support/flying';
import { expect, expectAccessible, test } from './support';
import { addLessonCast, button, MORNING } from './support/booking';

test.use({ schoolOptions: { now: MORNING } });

async function withFlownLesson(school) {
  const cast = await addLessonCast(school, 60);
  const { id, end } = await cast.bookLesson(1, '10:00', '11:00');
  school.clock.set(end);
  const { logEntryId } = await cast.instructor.ok.post(
    `/bookings/${id}/complete`,
    dual(90, { assessment: 'good', remarks: 'Steep turns with Ida Teacher' }),
  );
  return { ...cast, logEntryId };
}

async function askForDeletion(page) {
  await button(page, 'Request account deletion').click();
  await button(page, 'Send request').click();
  await expect(page.getByText('Requested on 13 Jun 2030')).toBeVisible();
}

test('a member asks, withdraws and asks again, and staff delete the account', async ({
  school,
  openApp,
}) => {
  const { student } = await withFlownLesson(school);
  await school.addAircraft({ intro: true });
  await school.guest.ok.post('/intro/bookings', {
    name: 'Sam the guest',
    contact: student.email,
    weightKg: 70,
    consent: true,
    start: school.at(3, '12:00'),
  });

  const phone = await openApp(student, 'settings');
  await askForDeletion(phone);
  await button(phone, 'Withdraw the request').click();
  await askForDeletion(phone);
  await expectAccessible(phone);

  const desk = await openApp(school.staff, 'staff');
  const menuRow = button(desk, /Deletion requests/);
  await expect(menuRow).toContainText('1');
  await menuRow.click();
  await expect(button(desk, /Sam Learner/)).toBeVisible();
  await expectAccessible(desk);
  await button(desk, /Sam Learner/).click();
  await expect(desk.getByText('Debt: 30 min')).toBeVisible();
  await expect(button(desk, /Sam the guest/)).toContainText('Lead');
  await expectAccessible(desk);

  const download = desk.waitForEvent('download');
  await button(desk, 'Download as CSV').click();
  expect(readFileSync(await (await download).path(), 'utf8')).toContain(
    'Steep turns',
  );

  await button(desk, 'Delete this account').click();
  await button(desk, 'Delete').click();
  await expect(desk.getByText('No requests')).toBeVisible();
  await phone.reload();
  await expect(button(phone, 'Sign in')).toBeVisible();
});

test('a deleted instructor is shown in words, in both languages', async ({
  school,
  openApp,
}) => {
  const { student, instructor, logEntryId } = await withFlownLesson(school);
  await instructor.ok.put('/me/deletion');
  await school.staff.ok.post(`/staff/deletions/${instructor.id}/carry-out`);

  for (const [locale, words] of [
    ['en-GB', 'Deleted member'],
    ['pl-PL', 'Usunięte konto'],
  ]) {
    const page = await openApp(student, `log/${logEntryId}`, { locale });
    await expect(page.getByText(`Steep turns with ${words}`)).toBeVisible();
    await expect(page.getByText(words, { exact: true })).toHaveCount(2);
  }
});
