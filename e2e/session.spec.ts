import { expect, goOffline, PASSWORD, test } from './support';
import { addLessonCast, button, MORNING } from './support/booking';
import { saveForm } from './support/crm';
import { signIn } from './support/screens';
import { expectStored } from './support/storage';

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

test('two tabs of one browser keep their members apart', async ({
  school,
  openApp,
}) => {
  const student = await school.addPerson('student', { name: 'Sam Low' });
  const pilot = await school.addPerson('pilot', { name: 'Pat High' });
  await pilot.ok.post('/documents', {
    type: 'medical',
    number: 'MED-OF-PAT',
    issuedOn: school.day(-9),
  });
  const first = await openApp(student, 'settings');
  await expectStored(first, 'Sam Low', '/documents');
  const second = await first.context().newPage();
  await second.goto('');
  await signIn(second, pilot.email, PASSWORD);
  await expectStored(second, 'MED-OF-PAT');

  await first.route(
    url => url.pathname === '/documents',
    route => route.abort(),
  );
  await first.goto('documents');
  await expect(button(first, 'Try again')).toBeVisible();
  await expect(first.getByText('MED-OF-PAT')).toHaveCount(0);

  await second.reload();
  await expect(second.getByText('Hello, Pat')).toBeVisible();
  await goOffline(first);
  await first.goto('settings');
  await expect(button(first, 'Sign in')).toBeVisible();
});
