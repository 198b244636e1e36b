import { expect, goOffline, goOnline, PASSWORD, test } from './support';
import { addLessonCast, button, MORNING } from './support/booking';
import { editRecord, expectBadge, heading, saveForm } from './support/crm';
import { signIn } from './support/screens';

test.use({ schoolOptions: { now: MORNING } });

test('a link opened while signed out is followed after the sign-in', async ({
  school,
  openApp,
}) => {
  const { student, bookLesson } = await addLessonCast(school);
  const { id } = await bookLesson(2, '10:00', '11:00');
  const page = await openApp(null, `bookings/${id}`);
  await signIn(page, student.email, PASSWORD);
  await expect(button(page, 'Move')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText('Hello, Sam')).toBeVisible();
});

test.describe('a session that ends during an edit', () => {
  async function interruptEdit(school, openApp) {
    const clerk = await school.addPerson('staff');
    const { id } = await school.addPerson('student', { name: 'Jan Kos' });
    const page = await openApp(clerk, `staff/people/${id}`);
    await button(page, 'Edit').click();
    await page.getByLabel('Full name').fill('Jan Kosek');
    // Ends the session as the save sets out, so that no read meets the 401 first.
    await page.route(
      `${school.origin}/staff/users/${id}`,
      async route => {
        await clerk.ok.post('/auth/sign-out');
        await route.continue();
      },
      { times: 1 },
    );
    await button(page, 'Save').click();
    await expect(page.getByText('Your session has ended')).toBeVisible();
    return { page, clerk, id };
  }

  test('returns its owner to the form, with what was typed', async ({
    school,
    openApp,
  }) => {
    const { page, clerk, id } = await interruptEdit(school, openApp);
    await school.staff.ok.patch(`/staff/users/${id}`, { phone: '600 100 200' });
    await signIn(page, clerk.email, PASSWORD);
    await expect(page.getByLabel('Full name')).toHaveValue('Jan Kosek');
    await saveForm(page);
    expect(await school.staff.ok.get(`/staff/users/${id}`)).toMatchObject({
      name: 'Jan Kosek',
      phone: '600 100 200',
    });
  });

  test('shows nothing of it to another member', async ({ school, openApp }) => {
    const { page, id } = await interruptEdit(school, openApp);
    await signIn(page, school.staff.email, PASSWORD);
    await page.getByRole('tab', { name: 'Staff' }).click();
    await button(page, 'People').click();
    await button(page, /Jan Kos/).click();
    await expect(page).toHaveURL(new RegExp(id));
    await button(page, 'Edit').click();
    await expect(page.getByLabel('Full name')).toHaveValue('Jan Kos');
  });
});

test('signing out warns of unsent work, which is sent after the next sign-in', async ({
  school,
  openApp,
}) => {
  const page = await openApp(school.staff, 'staff/clients');
  await button(page, 'New client').first().click();
  await saveForm(page, { Name: 'Ada Lis' });
  await expectBadge(page, 'Saved');
  const record = page.url();
  await goOffline(page);
  await editRecord(page, { Name: 'Ada Lisowska' });

  await page.goto('settings');
  await button(page, 'Sign out').click();
  const warning = page.getByRole('dialog');
  await expect(warning).toContainText('1 change has not reached the server');
  await button(warning, 'Cancel').click();
  await button(page, 'Sign out').click();
  await button(warning, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();

  await goOnline(page);
  await page.reload();
  await signIn(page, school.staff.email, PASSWORD);
  await expect(page.getByRole('tab', { name: 'Staff' })).toBeVisible();
  const colleague = await openApp(await school.addPerson('staff'), record);
  await expect(heading(colleague, 'Ada Lisowska')).toBeVisible();
});
