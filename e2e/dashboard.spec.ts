import { HOUR_MS, MINUTE_MS, toIso } from '@flight-school/domain/time';
import { startWeatherSource } from '../server/test/support/weatherSource';
import { test as base, expect, expectAccessible, goOffline } from './support';
import { addLessonCast } from './support/booking';
import { expectStored } from './support/storage';

const test = base.extend({
  async source({}, use) {
    const source = await startWeatherSource();
    await use(source);
    source.close();
  },
  schoolOptions: ({ source }, use) => use({ env: { METAR_URL: source.url } }),
});

function reportFrom(ageMs) {
  const time = toIso(Date.now() - ageMs)
    .slice(8, 16)
    .replace(/\D/g, '');
  return `EPBC ${time}Z 31012KT 8000 -RA BKN012 11/09 Q1004`;
}

test('acceptance 9: an empty reply shows "No data" with the cached report and its age', async ({
  school,
  source,
  openApp,
}) => {
  const report = reportFrom(40 * MINUTE_MS);
  source.reply = report;
  const page = await openApp(await school.addPerson('student'));
  await expect(page.getByText(report)).toBeVisible();
  await expect(page.getByText(/^Observed .* 4\d minutes ago/)).toBeVisible();
  await expect(page.getByText('No data')).toBeHidden();

  source.reply = '';
  school.clock.advance(MINUTE_MS);
  for (let launch = 0; launch < 2; launch++) {
    await page.reload();
    await expect(page.getByText('No data')).toBeVisible();
    await expect(page.getByText(report)).toBeVisible();
    await expect(
      page.getByText(/^Last report: .* 4\d minutes ago/),
    ).toBeVisible();
  }
  await expectAccessible(page);

  source.reply = reportFrom(0);
  school.clock.advance(MINUTE_MS);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText(source.reply)).toBeVisible();
  await expect(page.getByText('No data')).toBeHidden();
});

test('the weather refreshes every 10 minutes, and an old report is marked stale', async ({
  school,
  source,
  openApp,
}) => {
  source.reply = reportFrom(3 * HOUR_MS);
  const page = await openApp(school.staff);
  await expect(page.getByText(source.reply)).toBeVisible();
  await page.clock.install();
  await Promise.all([page.reload(), page.waitForResponse(/weather/)]);
  await expect(page.getByText('Stale')).toBeVisible();

  source.reply = reportFrom(0);
  school.clock.advance(10 * MINUTE_MS);
  await page.clock.fastForward(10 * MINUTE_MS);
  await expect(page.getByText(source.reply)).toBeVisible();
  await expect(page.getByText('Stale')).toBeHidden();
});

test('each role sees its flights and what waits for it, offline too', async ({
  school,
  openApp,
}) => {
  const student = await school.addPerson('student', { minutes: 150 });
  const instructor = await school.addPerson('instructor');
  const { id: aircraftId, registration } = await school.addAircraft();
  await student.ok.post('/bookings', {
    aircraftId,
    instructorId: instructor.id,
    ...school.span(3, '10:00', '11:00'),
  });
  const flight = { name: new RegExp(`10:00–11:00 ${registration}`) };
  const toConfirm = { name: 'Flights to confirm 1' };
  const balance = { name: /Hour balance/ };

  const own = await openApp(student);
  await expect(own.getByRole('button', balance)).toContainText(
    '1 h 30 min available',
  );
  await expect(own.getByRole('button', flight)).toBeVisible();
  await expect(own.getByText('No data')).toBeVisible();
  await expect(own.getByRole('button', toConfirm)).toBeHidden();
  await expectStored(own, '"/wallet"', '"/bookings"', '"/directory"');
  await goOffline(own);
  await own.reload();
  await expect(own.getByText(/^Offline\. Updated/)).toBeVisible();
  await expect(own.getByRole('button', flight)).toBeVisible();
  await expect(own.getByRole('button', balance)).toContainText('2 h 30 min');

  await school.addAircraft({ intro: true });
  await school.guest.ok.post('/intro/bookings', {
    name: 'A Guest',
    contact: 'guest@example.com',
    weightKg: 70,
    consent: true,
    start: school.at(2, '12:00'),
  });
  const office = await openApp(school.staff);
  await expect(
    office.getByRole('button', { name: /^Intro.* 1$/ }),
  ).toBeVisible();
  await expect(office.getByRole('button', toConfirm)).toBeVisible();
  await expect(office.getByRole('button', balance)).toBeHidden();

  const teaching = await openApp(instructor);
  await expect(teaching.getByRole('button', flight)).toBeVisible();
  await expectAccessible(teaching);
  await teaching.getByRole('button', toConfirm).click();
  await expect(teaching).toHaveURL(/list=to_confirm/);
});

test('a dashboard left open drops a flight that staff cancel', async ({
  school,
  openApp,
}) => {
  const { student, bookLesson } = await addLessonCast(school);
  const { id } = await bookLesson(2, '10:00', '11:00');
  const page = await openApp(student);
  await page.clock.install();
  await page.reload();
  await expect(page.getByText('with Ida Teacher')).toBeVisible();

  await school.staff.ok.post(`/bookings/${id}/cancel`, { reason: 'weather' });
  await page.clock.fastForward(MINUTE_MS);
  await expect(page.getByText('Nothing booked')).toBeVisible();
});
