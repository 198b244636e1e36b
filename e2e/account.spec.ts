import { startMailbox } from '../server/test/support/mailbox';
import { expect, expectAccessible, PASSWORD, test as base } from './support';

const test = base.extend({
  async mailbox({}, use) {
    const mailbox = await startMailbox();
    await use(mailbox);
    await mailbox.close();
  },
  schoolOptions: ({ mailbox }, use) => use({ env: mailbox.env }),
});

const press = (page, name) =>
  page.getByRole('button', { name, exact: true }).click();
const fill = (page, label, text) =>
  page.getByLabel(label, { exact: true }).fill(text);

test('a wrong password is explained, and signing out ends the session', async ({
  school,
  openApp,
}) => {
  const pilot = await school.addPerson('pilot');
  const page = await openApp(null);
  await press(page, 'Sign in');
  await press(page, 'Sign in');
  await expect(page.getByText('Required')).toHaveCount(2);

  await fill(page, 'E-mail', pilot.email);
  await fill(page, 'Password', 'a guess');
  await press(page, 'Sign in');
  await expect(
    page.getByText('The e-mail address or password is wrong.'),
  ).toBeVisible();
  await expectAccessible(page);

  await fill(page, 'Password', PASSWORD);
  await press(page, 'Sign in');
  await page.getByRole('tab', { name: 'More' }).click();
  await press(page, 'Profile and settings');
  const revoked = page.waitForResponse('**/auth/sign-out');
  await press(page, 'Sign out');
  expect((await revoked).status()).toBe(200);
  await page.reload();
  await expect(
    page.getByRole('button', { name: 'Book an introductory flight' }),
  ).toBeVisible();
});

test('a mailed code replaces a forgotten password', async ({
  school,
  mailbox,
  openApp,
}) => {
  const { email } = await school.addPerson('student');
  const page = await openApp(null, 'sign-in');
  await fill(page, 'E-mail', email);
  await press(page, 'First time, or forgot your password?');
  await press(page, 'E-mail me a code');
  await expect(page.getByText('a code is on its way')).toBeVisible();
  await expect.poll(() => mailbox.letters.length).toBe(1);
  await expectAccessible(page);

  await fill(page, 'Six-digit code', /\d{6}/.exec(mailbox.letters[0].text)[0]);
  await press(page, 'Sign in');
  const password = 'a brand new password';
  await fill(page, 'New password', password);
  await press(page, 'Save');
  await expect(page.getByText('Password saved')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
  expect(
    (await school.guest.post('/auth/sign-in', { email, password })).status,
  ).toBe(200);
});

test('the language and theme outlast a restart, and the language reaches the server', async ({
  school,
  openApp,
}) => {
  const pilot = await school.addPerson('pilot');
  const page = await openApp(pilot, 'settings');
  await page.getByRole('radio', { name: 'Light' }).click();
  await page.getByRole('radio', { name: 'Polski' }).click();
  await expect.poll(async () => (await pilot.ok.get('/me')).locale).toBe('pl');

  await page.reload();
  await expect(page.getByRole('radio', { name: 'Jasny' })).toBeChecked();
  await expectAccessible(page);
});
