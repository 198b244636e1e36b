import { expect, test } from './support';
import { button } from './support/booking';

const SMALL_PHONE = { viewport: { width: 320, height: 568 } };

test('a refused form scrolls to its first wrong field', async ({
  school,
  openApp,
}) => {
  const page = await openApp(school.staff, 'staff/school', SMALL_PHONE);
  const name = page.getByRole('textbox', { name: 'Name' });
  await name.fill('');
  await page.getByRole('textbox', { name: 'Latitude' }).fill('200');
  await expect(name).not.toBeInViewport();

  await button(page, 'Save').click();
  await expect(name).toBeInViewport();
  await expect(page.getByText('Required')).toBeInViewport();

  await name.fill('Hill Flying Club');
  await button(page, 'Save').click();
  await expect(page.getByText('At most 90')).toBeInViewport();
});

test('a long list opens with its choice in view', async ({
  school,
  openApp,
}) => {
  const page = await openApp(school.staff, 'staff/school', SMALL_PHONE);
  const chosen = page.getByRole('dialog').getByRole('radio', { checked: true });
  await button(page, /^Time zone: /).click();
  await expect(chosen).toHaveText(/^Europe\/Warsaw/);
  await expect(chosen).toBeInViewport();

  await page.getByRole('searchbox').fill('nairobi');
  await page.getByRole('radio', { name: 'Africa/Nairobi' }).click();
  await button(page, /^Time zone: /).click();
  await expect(chosen).toHaveText(/^Africa\/Nairobi/);
  await expect(chosen).toBeInViewport();
});
