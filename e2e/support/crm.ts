import { createCrmSync } from '../../server/src/features/crm/crmSync';
import { StandInCrm } from '../../server/src/features/crm/standIn/standInCrm';
import { expect, goOffline, goOnline } from '.';

/** `schoolOptions` for a school whose CRM is an empty stand-in. */
export const WITH_STAND_IN = {
  extend: services => ({
    ...services,
    crmSync: createCrmSync(services, new StandInCrm(), console),
  }),
};

export const standInOf = school => school.services.crmSync.link.connector;

/** Has the server read the CRM now, instead of at its next poll. */
export const readCrm = school => school.staff.ok.post('/staff/crm/refresh');

export const button = (page, name) =>
  page.getByRole('button', { name, exact: true });

/** A list's row, and not the button beside it that moves it on. */
export const row = (page, title) =>
  page
    .getByRole('button')
    .filter({ has: page.getByText(title, { exact: true }) });

export const heading = (page, name) =>
  page.getByRole('heading', { name, exact: true });

/** On a record's screen: "Synced", "Pending", "Error", "Saved", or its status. */
export const expectBadge = (page, label) =>
  expect(
    page
      .getByRole('status', { name: 'State of the record' })
      .getByText(label, { exact: true }),
  ).toBeVisible({ timeout: 20_000 });

export async function openRecord(page, title) {
  await page.getByRole('searchbox').fill(title);
  await row(page, title).click();
  await expect(heading(page, title)).toBeVisible();
}

/** Types into the open form, by label, and saves. */
export async function saveForm(page, fields = {}) {
  for (const [label, value] of Object.entries(fields)) {
    await page.getByRole('textbox', { name: label }).fill(value);
  }
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
}

export async function editRecord(page, fields) {
  await button(page, 'Edit').first().click();
  await saveForm(page, fields);
}

/** From the list of leads: renames one offline, restarts, reconnects and sees it synced. */
export async function renameLeadOffline(page, name, newName) {
  await openRecord(page, name);
  await expectBadge(page, 'Synced');

  await goOffline(page);
  await editRecord(page, { Name: newName });
  await expect(heading(page, newName)).toBeVisible();
  await expectBadge(page, 'Pending');

  await page.reload();
  await expect(heading(page, newName)).toBeVisible();
  await expectBadge(page, 'Pending');

  await goOnline(page);
  await expectBadge(page, 'Synced');
}

/** Leaves the page on the sync screen. */
export async function syncNow(page) {
  await page.goto('staff/sync');
  const compared = page.waitForResponse('**/staff/crm/refresh');
  await button(page, 'Sync now').click();
  await compared;
  await expect(button(page, 'Sync now')).not.toHaveAttribute(
    'aria-busy',
    'true',
  );
}
