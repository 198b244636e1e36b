import { expect } from './support';
import { button, fact, shown, test } from './support/hours';

/** Staff save a package and go back to the wallet while the request waits. */
async function leaveWhileSaving({ school, student, openApp }) {
  const page = await openApp(school.staff, `members/${student.id}/wallet`);
  const request = new Promise(resolve =>
    page.route('**/staff/packages', resolve),
  );
  await button(page, 'Add a package').click();
  await page.getByLabel('Time bought, hours').fill('2');
  await button(page, 'Save').click();
  const route = await request;
  await button(page, 'Back').click();
  await expect(fact(page, 'Balance')).toContainText('10 h');
  return { page, route };
}

test('a save that ends after its form was left closes no other screen', async ({
  school,
  lessons: { student },
  openApp,
}) => {
  const { page, route } = await leaveWhileSaving({ school, student, openApp });
  await route.continue();
  await expect(shown(page, 'Package added')).toBeVisible();
  await expect(fact(page, 'Balance')).toContainText('12 h');
  await expect(page).toHaveURL(/wallet$/);
});

test('a save that fails after its form was left says so', async ({
  school,
  lessons: { student },
  openApp,
}) => {
  const { page, route } = await leaveWhileSaving({ school, student, openApp });
  await route.fulfill({ status: 500, json: { code: 'internal', message: '' } });
  await expect(page.getByRole('alert')).toContainText('went wrong');
});
