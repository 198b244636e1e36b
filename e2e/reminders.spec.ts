import { DAY_MS } from '@flight-school/domain/time';
import { expect, expectAccessible, goOffline, goOnline, test } from './support';

const inFlight = new WeakMap();

/** Stands in for the device: it records what it shows, and its time can be moved. */
async function standInDevice(page, permission) {
  await page.addInitScript(answer => {
    window.shown = [];
    window.Notification = class {
      static permission = answer;
      constructor(title) {
        this.title = title;
        window.shown.push(this);
      }
      close() {}
    };
  }, permission);
  await page.clock.install();
  await page.reload();
  const requests = new Set();
  inFlight.set(page, requests);
  page
    .on('request', request => requests.add(request))
    .on('requestfinished', request => requests.delete(request))
    .on('requestfailed', request => requests.delete(request));
}

/** Offline, as a closed app is: a sync would set the clock back to the server's. */
async function shownAfter(page, days) {
  await goOffline(page);
  await expect.poll(() => inFlight.get(page).size).toBe(0);
  await page.clock.runFor(1000);
  await page.clock.fastForward(days * DAY_MS);
  return page.evaluate(() => window.shown.map(({ title }) => title));
}

/** Resolves once the app has read the coming reminders and had a turn to schedule them. */
async function synced(page, action) {
  const reading = page.waitForResponse(/reminders/);
  await action();
  await (await reading).finished();
  await page.clock.runFor(1000);
}

async function withMedical(school) {
  const student = await school.addPerson('student', { minutes: 600 });
  await student.ok.post('/documents', {
    type: 'medical',
    number: 'MED-7',
    issuedOn: '2024-01-01',
    expiresOn: school.day(7),
  });
  return student;
}

const bell = (page, name = '') =>
  page.getByRole('button', { name: `Notifications${name}`, exact: true });

test('acceptance 5: a medical expiring in 7 days brings a reminder and a red-amber badge', async ({
  school,
  openApp,
}) => {
  const page = await openApp(await withMedical(school));
  await expect(bell(page, ', 1 unread')).toBeVisible();
  await synced(page, () => standInDevice(page, 'granted'));
  await expect(page.getByText('Expires in 7 days')).toHaveCSS(
    'color',
    'rgb(255, 156, 90)',
  );

  await bell(page, ', 1 unread').click();
  const reminder = page.getByRole('button', {
    name: /^New · .*Medical certificate expires on .* MED-7/,
  });
  await expect(reminder).toBeVisible();
  await expectAccessible(page);
  await reminder.click();
  await expect(page.getByLabel('Number')).toHaveValue('MED-7');
  await page.goBack();
  await page.goBack();
  await expect(bell(page)).toBeVisible();

  expect(await shownAfter(page, 8)).toContainEqual(
    expect.stringMatching(/^Medical certificate expires on/),
  );
  await page.evaluate(() => window.shown[0].onclick());
  await expect(page).toHaveURL(/notifications$/);
});

test('with permission refused, reminders come to the inbox only', async ({
  school,
  openApp,
}) => {
  const page = await openApp(await withMedical(school), 'settings');
  await expect(
    page.getByRole('switch', { name: /Flight reminders/ }),
  ).toBeVisible();
  await standInDevice(page, 'denied');
  await expect(
    page.getByText('reminders appear only under the bell'),
  ).toBeVisible();
  await expectAccessible(page);
  expect(await shownAfter(page, 8)).toEqual([]);
  await goOnline(page);
  await page.goto('notifications');
  await expect(page.getByText(/^Medical certificate expires on/)).toBeVisible();
});

test('a cancelled flight and a switched-off kind do not remind', async ({
  school,
  openApp,
}) => {
  const student = await withMedical(school);
  const aircraftId = (await school.addAircraft()).id;
  const book = days =>
    student.ok.post('/bookings', {
      aircraftId,
      ...school.span(days, '10:00', '11:00'),
    });
  const [cancelled] = [await book(3), await book(4)];
  const page = await openApp(student, 'settings');
  const documents = page.getByRole('switch', { name: /Document reminders/ });
  await expect(documents).toBeChecked();
  await synced(page, () => standInDevice(page, 'granted'));

  await school.staff.ok.post(`/bookings/${cancelled.id}/cancel`);
  await synced(page, () => documents.click());
  await expect(documents).not.toBeChecked();
  expect(await shownAfter(page, 8)).toEqual([
    'Upcoming flight',
    'Upcoming flight',
  ]);
});

test('signing out clears the reminders', async ({ school, openApp }) => {
  const page = await openApp(await withMedical(school), 'settings');
  await expect(
    page.getByRole('switch', { name: /Flight reminders/ }),
  ).toBeVisible();
  await synced(page, () => standInDevice(page, 'granted'));
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(
    page.getByRole('button', { name: 'Sign in', exact: true }),
  ).toBeVisible();
  expect(await shownAfter(page, 8)).toEqual([]);
});

test('a booking change links to its booking, and all can be marked as read', async ({
  school,
  openApp,
}) => {
  const student = await withMedical(school);
  const { id } = await school.staff.ok.post('/bookings', {
    userId: student.id,
    aircraftId: (await school.addAircraft()).id,
    ...school.span(9, '10:00', '11:00'),
  });
  const page = await openApp(student, 'notifications');
  await expect(page.getByText(/^New · /)).toHaveCount(2);
  await page.getByRole('button', { name: 'Mark all as read' }).click();
  await expect(page.getByText(/^New · /)).toHaveCount(0);
  await page
    .getByRole('button', { name: /Flight booked .*10:00–11:00/ })
    .click();
  await expect(page).toHaveURL(new RegExp(id));
  await expect(page.getByText('Medical expired')).toBeVisible();
});
