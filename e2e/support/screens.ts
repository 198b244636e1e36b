import { expect } from '.';
import { button } from './booking';

/** Presses buttons one after another, within a page or a dialog. */
export async function press(scope, ...names) {
  for (const name of names) {
    await button(scope, name).click();
  }
}

export const choose = (page, name) =>
  page.getByRole('radio', { name, exact: true }).click();

/** Types into fields by the start of their labels. */
export async function fill(page, fields) {
  for (const [label, text] of Object.entries(fields)) {
    await page
      .getByRole('textbox', { name: new RegExp(`^${label}`) })
      .fill(text);
  }
}

export async function see(page, text) {
  await expect(
    page.getByText(text).filter({ visible: true }).first(),
  ).toBeVisible();
}

/** Goes back until the tabs show, as a thumb would, and opens one. */
export async function openTab(page, name) {
  const tab = page.getByRole('tab', { name });
  while (!(await tab.isVisible())) {
    const before = page.url();
    await button(page, 'Back').click();
    await expect(page).not.toHaveURL(before);
  }
  await tab.click();
}

/** From the welcome screen. */
export async function signIn(page, email, password) {
  await press(page, 'Sign in');
  await fill(page, { 'E-mail': email, Password: password });
  await press(page, 'Sign in');
}
