import {
  expect,
  expectAccessible,
  goOffline,
  goOnline,
  PASSWORD,
} from './support';
import { button, fact, fillTime, shown, test } from './support/hours';

/** A one-hour booking that has just ended. */
async function flown({ school, aircraft }, member, fields) {
  const booking = await school.staff.ok.post('/bookings', {
    userId: member.id,
    aircraftId: aircraft.id,
    ...school.span(1, '10:00', '11:00'),
    ...fields,
  });
  school.clock.set(booking.end);
  return booking;
}

const flownLesson = lessons =>
  flown(lessons, lessons.student, {
    instructorId: lessons.instructor.id,
    exerciseId: lessons.exerciseIds[0],
  });

test('acceptance 4: a completed 50-minute lesson lowers the wallet and is logged with its assessment', async ({
  lessons,
  openApp,
}) => {
  const booking = await flownLesson(lessons);
  const phone = await openApp(lessons.student, 'wallet');
  await expect(fact(phone, 'Balance')).toContainText('10 h');

  const page = await openApp(lessons.instructor, `bookings/${booking.id}`);
  await button(page, 'Complete the flight').click();
  await expect(page.getByLabel('Dual, hours')).toHaveValue('1');
  await fillTime(page, 'Dual', 50);
  await page.getByRole('radio', { name: 'Good' }).click();
  await page.getByRole('checkbox', { name: 'is completed' }).click();
  await expectAccessible(page);
  await button(page, 'Complete and log').click();
  await expect(button(page, 'Open the log entry')).toBeVisible();

  await phone.getByRole('tab', { name: 'Training' }).click();
  await expect(fact(phone, 'Exercises left')).toContainText('2');
  await button(phone, 'Flight log').click();
  await expect(button(phone, '9. Turns')).toContainText(/50\smin.*Good/);
  await button(phone, 'Back').click();
  await phone.getByRole('tab', { name: 'Wallet' }).click();
  await expect(fact(phone, 'Balance')).toContainText('9 h 10 min');
  await button(phone, /Flight.*−50 min/).click();
  await expect(fact(phone, 'Assessed by')).toContainText(
    lessons.instructor.name,
  );
});

test('a hire is solo and PIC time, and an overrun is confirmed first', async ({
  lessons,
  openApp,
}) => {
  const pilot = await lessons.school.addPerson('pilot', { minutes: 120 });
  const booking = await flown(lessons, pilot);
  const page = await openApp(pilot, `bookings/${booking.id}/complete`);
  await expect(page.getByLabel('PIC, hours')).toHaveValue('1');
  await expect(page.getByRole('radio', { name: 'Good' })).toBeHidden();

  await page.getByLabel('Solo, minutes').fill('10');
  await button(page, 'Complete and log').click();
  await expect(page.getByRole('dialog')).toContainText('1 h 10 min');
  await button(page, 'Check again').click();
  expect((await pilot.ok.get('/log')).items).toEqual([]);
  await button(page, 'Complete and log').click();
  await button(page, 'That is right').click();

  await expect(shown(page, 'Flight completed')).toBeVisible();
  expect((await pilot.ok.get('/log')).items).toMatchObject([
    { dualMin: 0, soloMin: 70, picMin: 70, assessment: null },
  ]);
});

test('impossible times are explained, and an unsatisfactory flight ticks nothing', async ({
  lessons,
  openApp,
}) => {
  const { id } = await flownLesson(lessons);
  const page = await openApp(lessons.instructor, `bookings/${id}/complete`);
  await fillTime(page, 'Dual', 0);
  await button(page, 'Complete and log').click();
  await expect(shown(page, 'Enter the time flown.')).toBeVisible();
  await fillTime(page, 'Dual', 30);
  await fillTime(page, 'PIC', 31);
  await expect(shown(page, 'PIC time cannot be longer')).toBeVisible();
  await fillTime(page, 'PIC', 0);

  await page.getByRole('checkbox').click();
  await page.getByRole('radio', { name: 'Unsatisfactory' }).click();
  await expect(page.getByRole('checkbox')).toBeHidden();
  await button(page, 'Complete and log').click();
  await expect(shown(page, 'Flight completed')).toBeVisible();
  expect((await lessons.student.ok.get('/training')).exercisesLeft).toBe(3);
});

test('offline, completing is blocked and the draft waits for its owner', async ({
  lessons,
  openApp,
}) => {
  const { school, instructor } = lessons;
  const path = `bookings/${(await flownLesson(lessons)).id}/complete`;
  const page = await openApp(instructor, path);
  const remarks = page.getByLabel('Remarks');
  async function switchTo(person) {
    await page.goto('settings');
    await button(page, 'Sign out').click();
    await button(page, 'Sign in').click();
    await page.getByLabel('E-mail').fill(person.email);
    await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
    await button(page, /^Sign in$/).click();
    await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
    await page.goto(path);
  }

  await fillTime(page, 'Dual', 45);
  await remarks.fill('Smooth turns');
  await goOffline(page);
  await button(page, 'Complete and log').click();
  await expect(shown(page, 'Your draft is kept')).toBeVisible();
  await page.reload();
  await expect(remarks).toHaveValue('Smooth turns');
  await expect(button(page, 'Complete and log')).toBeDisabled();

  await goOnline(page);
  await switchTo(school.staff);
  await expect(page.getByLabel('Dual, hours')).toHaveValue('1');
  await expect(remarks).toHaveValue('');
  await switchTo(instructor);
  await expect(remarks).toHaveValue('Smooth turns');
  await button(page, 'Complete and log').click();
  await expect.poll(lessons.balance).toBe(555);

  await page.goto(path);
  await expect(shown(page, 'already completed')).toBeVisible();
});
