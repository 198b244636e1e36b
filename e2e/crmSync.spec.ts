import { CrmFault, CrmRefusal } from '../server/src/features/crm/connector';
import {
  expect,
  expectAccessible,
  goOffline,
  goOnline,
  PASSWORD,
  test,
} from './support';
import {
  button,
  editRecord,
  expectBadge,
  heading,
  openRecord,
  readCrm,
  renameLeadOffline,
  row,
  saveForm,
  standInOf,
  syncNow,
  WITH_STAND_IN,
} from './support/crm';

test.use({ schoolOptions: WITH_STAND_IN });

const ADA = {
  name: 'Ada Lis',
  contact: 'ada@mail.example',
  status: 'new',
  source: 'Website',
};

async function withLead(school, openApp) {
  const crm = standInOf(school);
  const crmId = crm.add('lead', ADA);
  await readCrm(school);
  const page = await openApp(school.staff, 'staff/leads');
  await expect(row(page, ADA.name)).toBeVisible();
  const inCrm = () => crm.all('lead').map(lead => lead.name);
  return { crm, crmId, page, inCrm };
}

const refuseNext = crm =>
  crm.mishaps.once(['create', 'update'], () => {
    throw new CrmRefusal('rejected', 'This name is not allowed');
  });

test('acceptance 12: a lead edited offline is pending, also after a restart, and syncs on reconnecting', async ({
  school,
  openApp,
}) => {
  const { crm, page, inCrm } = await withLead(school, openApp);
  const writes = [];
  crm.onWrite = (_id, changes) => writes.push(changes);

  await renameLeadOffline(page, ADA.name, 'Ada Lis-Nowak');

  expect(inCrm()).toEqual(['Ada Lis-Nowak']);
  expect(writes).toEqual([{ name: 'Ada Lis-Nowak' }]);
});

test('quotes, markup, emoji and Polish letters make the round trip as text', async ({
  school,
  openApp,
}) => {
  const { crm, crmId, page, inCrm } = await withLead(school, openApp);
  const name = `Żółć "O'Hara" <b>&amp;</b> {{name}} $t(common.save) 🛩️`;
  await openRecord(page, ADA.name);
  await editRecord(page, { Name: name });
  await expectBadge(page, 'Synced');
  expect(inCrm()).toEqual([name]);

  crm.edit(crmId, { name: `${name} gęś` });
  await syncNow(page);
  await page.goto('staff/leads');
  await page.getByRole('searchbox').fill('zolc ges');
  await expect(row(page, `${name} gęś`)).toBeVisible();
  await expect(button(page, `Move ${name} gęś to Contacted`)).toBeVisible();
});

test('a refused edit gives its reason, and can be retried, corrected or discarded', async ({
  school,
  openApp,
}) => {
  const { crm, page, inCrm } = await withLead(school, openApp);
  await openRecord(page, ADA.name);
  async function failWith(name) {
    refuseNext(crm);
    await editRecord(page, { Name: name });
    await expectBadge(page, 'Error');
    await expect(
      page.getByText('The CRM refused this change: This name is not allowed'),
    ).toBeVisible();
  }

  await failWith('Retried');
  await expectAccessible(page);
  await button(page, 'Retry').click();
  await expectBadge(page, 'Synced');
  expect(inCrm()).toEqual(['Retried']);

  await failWith('Mistyped');
  await button(page, 'Edit').last().click();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue(
    'Mistyped',
  );
  await saveForm(page, { Name: 'Corrected' });
  await expectBadge(page, 'Synced');
  expect(inCrm()).toEqual(['Corrected']);

  await failWith('Unwanted');
  await expect(button(page, 'Retry')).toHaveCount(1);
  await goOffline(page);
  await button(page, 'Discard').click();
  await button(page.getByRole('dialog'), 'Discard').click();
  await expect(heading(page, 'Corrected')).toBeVisible();
  await expect(button(page, 'Retry')).toBeHidden();
  await goOnline(page);
  await expectBadge(page, 'Synced');
  expect(inCrm()).toEqual(['Corrected']);
});

test('a colleague sees a failed change with its author, and can retry it', async ({
  school,
  openApp,
}) => {
  const { crm, page, inCrm } = await withLead(school, openApp);
  await openRecord(page, ADA.name);
  refuseNext(crm);
  await editRecord(page, { Name: 'Ada Sowa' });
  await expectBadge(page, 'Error');

  const colleague = await openApp(await school.addPerson('staff'), 'staff');
  await expect(colleague.getByText('1 change needs attention')).toBeVisible();
  await button(colleague, 'Review').click();
  await expect(colleague.getByText(school.staff.name)).toBeVisible();
  await button(colleague, 'Retry').click();
  await expect(
    colleague.getByText('All your changes have been sent'),
  ).toBeVisible();
  await expect.poll(inCrm).toEqual(['Ada Sowa']);
});

test('in a conflict the CRM wins, and a lasting notice offers to apply mine again', async ({
  school,
  openApp,
}) => {
  const { crm, crmId, page, inCrm } = await withLead(school, openApp);
  await openRecord(page, ADA.name);
  await button(page, 'Edit').click();
  // This change reaches the phone while the form is open.
  crm.edit(crmId, { name: 'Ada from the CRM' });
  await readCrm(school);
  const pulled = page.waitForResponse('**/staff/crm/status');
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true })),
  );
  await pulled;
  await saveForm(page, { Name: 'Ada from the phone' });

  await expectBadge(page, 'Conflict');
  await expect(heading(page, 'Ada from the CRM')).toBeVisible();
  expect(inCrm()).toEqual(['Ada from the CRM']);

  await page.goto('staff/sync');
  await expect(page.getByText('TheirsAda from the CRM')).toBeVisible();
  await expect(page.getByText('YoursAda from the phone')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Apply mine again').click();
  await expect(page.getByText('All your changes have been sent')).toBeVisible();
  expect(inCrm()).toEqual(['Ada from the phone']);
});

test('an edit to a record deleted in the CRM keeps its text in a notice, and recreates nothing', async ({
  school,
  openApp,
}) => {
  const { crm, crmId, page, inCrm } = await withLead(school, openApp);
  await openRecord(page, ADA.name);
  await goOffline(page);
  await editRecord(page, { Source: 'Air show' });
  crm.delete(crmId);
  await goOnline(page);

  await expect(page.getByText('This record is gone')).toBeVisible({
    timeout: 20_000,
  });
  await expect(page.getByText('YoursAir show')).toBeVisible();
  await expect(button(page, 'Apply mine again')).toBeHidden();
  await button(page, 'Dismiss').click();
  await expect(page.getByText('YoursAir show')).toBeHidden();
  expect(inCrm()).toEqual([]);
});

test('the sync screen lists what waits, and tells of a refused key and a missing guard', async ({
  school,
  openApp,
}) => {
  const crm = standInOf(school);
  crm.identify = async () => ({
    installation: crm.installation,
    guarded: false,
  });
  const { page } = await withLead(school, openApp);
  await goOffline(page);
  await button(page, 'Move Ada Lis to Contacted').click();
  await expect(row(page, ADA.name)).toContainText('Pending');
  await page.goto('staff/sync');
  await expect(heading(page, 'Waiting to be sent · 1')).toBeVisible();
  await expect(page.getByText('Stand-in CRM', { exact: true })).toBeVisible();
  await expect(
    page.getByText('The write guard is not installed'),
  ).toBeVisible();

  crm.mishaps.always = () => {
    throw new CrmFault('key_refused', 'The key has expired');
  };
  await goOnline(page);
  await button(page, 'Sync now').click();
  await expect(heading(page, 'Failed · 1')).toBeVisible();
  await expect(
    page.getByText('For the administrator: The key has expired'),
  ).toBeVisible();

  crm.mishaps.clear();
  await syncNow(page);
  await expect(page.getByText('All your changes have been sent')).toBeVisible();
  expect(crm.all('lead')[0].status).toBe('contacted');
});

test('a mass loss in the CRM halts the sync until staff decide', async ({
  school,
  openApp,
}) => {
  const crm = standInOf(school);
  const ids = Array.from({ length: 60 }, (_, n) =>
    crm.add('lead', { ...ADA, name: `Lead ${n}` }),
  );
  await readCrm(school);
  ids.forEach(id => crm.delete(id));
  await school.staff.post('/staff/crm/refresh');

  const page = await openApp(school.staff, 'staff');
  await button(page, 'Review').click();
  await expect(
    page.getByText('vanished from the CRM at once (60)'),
  ).toBeVisible();
  await button(page, 'Keep the records').click();
  await button(page.getByRole('dialog'), 'Keep').click();
  await expect(button(page, 'Keep the records')).toBeHidden();
  await expect.poll(() => crm.all('lead').length).toBe(60);
});

test('signing out warns of unsent changes, which wait for their owner', async ({
  school,
  openApp,
}) => {
  const { crm, page } = await withLead(school, openApp);
  await page.route('**/staff/sync', route => route.fulfill({ status: 503 }));
  await button(page, 'Move Ada Lis to Contacted').click();
  await expect(row(page, ADA.name)).toContainText('Pending');
  await page.goto('settings');
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 change');
  await button(page.getByRole('dialog'), 'Sign out').click();
  await page.unroute('**/staff/sync');

  await button(page, 'Sign in').click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(school.staff.email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  expect(crm.all('lead')[0].status).toBe('new');
  await button(page, 'Sign in').click();
  await expect.poll(() => crm.all('lead')[0].status).toBe('contacted');
});

test('a member who stops being staff loses the records on the phone', async ({
  school,
  openApp,
}) => {
  const { page } = await withLead(school, openApp);
  const boss = await school.addPerson('staff');
  const setRole = role =>
    boss.ok.patch(`/staff/users/${school.staff.id}`, { role });
  await setRole('pilot');
  await page.reload();
  await expect(page.getByText('Access refused')).toBeVisible();

  // With the role back but no sync, only what the phone had kept could show.
  await setRole('staff');
  await page.route(
    url => url.pathname === '/staff/sync',
    route => route.fulfill({ status: 503 }),
  );
  await page.reload();
  await expect(page.getByText('This could not be loaded')).toBeVisible();
  await expect(row(page, ADA.name)).toBeHidden();
});

test.describe('in the demo', () => {
  test.use({ schoolOptions: { demo: true } });

  for (const [label, badge] of [
    ['Bring about an error', 'Error'],
    ['Bring about a conflict', 'Conflict'],
  ]) {
    test(`"${label}" does so to the next edit`, async ({ school, openApp }) => {
      const page = await openApp(school.staff, 'staff/sync');
      await button(page, label).click();
      await expect(page.getByText('The stand-in is ready')).toBeVisible();
      await page.goto('staff/leads');
      await button(page, 'Move Agata Pawlak to Contacted').click();
      await expect(row(page, 'Agata Pawlak')).toContainText(badge);
      await expect(
        page.getByText('1 change needs attention').filter({ visible: true }),
      ).toBeVisible();
    });
  }
});
