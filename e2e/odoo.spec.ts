import {
  desk,
  ODOO_API_KEY,
  ODOO_URL,
  setGuard,
  unique,
} from '../server/test/odoo/support/desk';
import { expect, test } from './support';
import { heading, readCrm, renameLeadOffline } from './support/crm';

test.skip(!ODOO_URL, 'Needs an Odoo: npm run odoo -- npm test -- odoo');
test.describe.configure({ mode: 'default', timeout: 120_000 });
test.use({
  schoolOptions: { env: { ODOO_URL, ODOO_API_KEY, CRM_POLL_SECONDS: '1' } },
});

test('acceptance 12 through to Odoo: an offline edit gets there, and an edit there comes back', async ({
  school,
  openApp,
}) => {
  await setGuard(true);
  const name = unique('Ada Lis');
  const crmId = await desk.add('crm.lead', { name, type: 'opportunity' });
  await readCrm(school);
  const page = await openApp(school.staff, 'staff/leads');

  const ours = `${name} "Żółć" <b>&amp;</b> 🛩️`;
  await renameLeadOffline(page, name, ours);
  expect((await desk.read('crm.lead', crmId, 'name')).name).toBe(ours);

  // Nothing is pressed: the server polls Odoo, and the phone the server.
  const theirs = `${name} z Łodzi`;
  await desk.edit('crm.lead', crmId, { name: theirs, phone: '600 100 200' });
  await expect(heading(page, theirs)).toBeVisible({ timeout: 60_000 });
  await expect(page.getByText('600 100 200').last()).toBeVisible();
});

test('the sync screen warns of a missing guard until it is installed', async ({
  school,
  openApp,
}) => {
  await setGuard(false);
  await readCrm(school);
  const page = await openApp(school.staff, 'staff/sync');
  const warning = page.getByText('The write guard is not installed');
  await expect(warning).toBeVisible();

  await setGuard(true);
  await readCrm(school);
  await page.reload();
  await expect(page.getByText('Odoo').first()).toBeVisible();
  await expect(warning).toBeHidden();
});
