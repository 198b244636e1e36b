import { expect, expectAccessible, test } from './support';

test('acceptance 10: a student is refused the staff routes and has no staff tab', async ({
  school,
  openApp,
}) => {
  const student = await school.addPerson('student');
  const page = await openApp(student);
  await expect(page.getByRole('tab')).toHaveText([
    /Dashboard/,
    /Calendar/,
    /Training/,
    /Wallet/,
    /More/,
  ]);

  for (const path of [
    'staff',
    'staff/people',
    `staff/people/${school.staff.id}`,
    'staff/anything',
  ]) {
    await page.goto(path);
    await expect(page.getByText('Access refused')).toBeVisible();
    await expect(page.getByText(school.staff.email)).toHaveCount(0);
  }
  await expectAccessible(page);
  expect((await student.get('/staff/users')).status).toBe(403);

  await page.getByRole('button', { name: 'Go to the dashboard' }).click();
  await expect(page.getByRole('tab', { name: 'Dashboard' })).toHaveAttribute(
    'aria-selected',
    'true',
  );
});

test('a demotion closes the staff screens at the next request', async ({
  school,
  openApp,
}) => {
  const colleague = await school.addPerson('staff');
  const page = await openApp(colleague, 'staff/people');
  await expect(page.getByText(school.staff.email)).toBeVisible();
  // The start's own reads would otherwise be the next request.
  await page.waitForLoadState('networkidle');

  await school.staff.ok.patch(`/staff/users/${colleague.id}`, {
    role: 'instructor',
  });
  await page.getByRole('searchbox').fill('Test');
  await expect(page.getByText('Access refused')).toBeVisible();
  await page.getByRole('button', { name: 'Go to the dashboard' }).click();
  await expect(page.getByRole('tab', { name: 'Students' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Staff' })).toHaveCount(0);
});

test('a deactivated member is returned to the welcome screen', async ({
  school,
  openApp,
}) => {
  const pilot = await school.addPerson('pilot');
  const page = await openApp(pilot, 'settings');
  await expect(page.getByText(pilot.email)).toBeVisible();
  await school.staff.ok.patch(`/staff/users/${pilot.id}`, { active: false });
  await page.reload();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
