import {
  expect,
  expectAccessible,
  goOffline,
  goOnline,
  pick,
  test,
} from './support';
import { expectStored } from './support/storage';

const press = (page, name) => page.getByRole('button', { name }).click();
const fill = (page, name, text) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);

test('staff take an empty school through its first steps', async ({
  school,
  openApp,
}) => {
  const page = await openApp(school.staff, 'staff');
  await press(page, 'Add an aircraft');
  await fill(page, 'Registration', 'sp-new');
  await fill(page, 'Type', 'C172');
  await fill(page, 'Hourly rate', '850,50');
  await press(page, 'Save');

  await press(page, 'Add a student or pilot');
  await fill(page, 'Full name', 'Ola Nowak');
  await fill(page, 'E-mail', school.staff.email);
  await press(page, 'Save');
  await expect(
    page.getByText('Someone already has this e-mail address.'),
  ).toBeVisible();
  await expectAccessible(page);
  await fill(page, 'E-mail', 'ola@school.example');
  await press(page, 'Save');

  await press(page, 'Issue a sign-in code');
  const code = await page
    .getByRole('dialog')
    .getByText(/^\d{6}$/)
    .textContent();
  const { user } = await school.guest.ok.post('/auth/sign-in', {
    email: 'ola@school.example',
    code,
  });
  expect(user).toMatchObject({ name: 'Ola Nowak', role: 'student' });
  expect((await school.staff.ok.get('/staff/aircraft')).items).toMatchObject([
    { registration: 'SP-NEW', hourlyRate: 850.5 },
  ]);

  await press(page, 'Done');
  await press(page, 'Back');
  await expect(
    page.getByRole('button', { name: 'School settings' }),
  ).toBeVisible();
  await expect(page.getByText('First steps')).toHaveCount(0);
});

test("an edit is guarded, spares a colleague's change and shows in the list", async ({
  school,
  openApp,
}) => {
  const { id } = await school.addPerson('student', { name: 'Jan Kos' });
  const page = await openApp(school.staff, 'staff/people');
  await press(page, 'Jan Kos');
  await press(page, 'Edit');
  await fill(page, 'Full name', 'Jan Kosek');
  await press(page, 'Back');
  await press(page, 'Keep editing');

  await school.staff.ok.patch(`/staff/users/${id}`, { phone: '600 100 200' });
  await press(page, 'Save');
  await expect(page.getByText('600 100 200')).toBeVisible();
  await press(page, 'Deactivate');
  await press(page.getByRole('dialog'), 'Deactivate');
  await expect(
    page.getByRole('button', { name: 'Activate again' }),
  ).toBeVisible();
  await press(page, 'Back');
  await expect(
    page.getByRole('button', { name: /Jan Kosek.*Deactivated/ }),
  ).toBeVisible();
});

test('offline, a list shows its age after a restart and a form keeps its values', async ({
  school,
  openApp,
}) => {
  await school.addAircraft({ registration: 'SP-OLD' });
  const page = await openApp(school.staff, 'staff/aircraft');
  await press(page, 'SP-OLD');
  await press(page, 'Back');
  await expectStored(page, 'SP-OLD');
  await goOffline(page);
  await page.reload();
  await expect(
    page.getByText('Offline. Updated just now').last(),
  ).toBeVisible();

  await press(page, 'SP-OLD');
  await fill(page, 'Registration', 'SP-NEW');
  await press(page, 'Save');
  await expect(page.getByText('You are offline.')).toBeVisible();
  await goOnline(page);
  await expect(page.getByText(/^Offline/)).toHaveCount(0);
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: 'SP-NEW' })).toBeVisible();
});

test('staff change the time zone and the opening hours', async ({
  school,
  openApp,
}) => {
  const page = await openApp(school.staff, 'staff/school');
  await press(page, /^Time zone/);
  await page.getByRole('searchbox').fill('new york');
  await page.getByRole('radio', { name: 'America/New York' }).click();
  await pick(page, 'Opens', '22:00');
  await press(page, 'Save');
  await expect(page.getByText('Must be after opening')).toBeVisible();
  await expectAccessible(page);

  await pick(page, 'Opens', '06:30');
  await press(page, 'Save');
  await expect(page.getByText('Saved')).toBeVisible();
  expect(await school.guest.ok.get('/school')).toMatchObject({
    timeZone: 'America/New_York',
    opensAt: '06:30',
  });
});
