import { openLessons } from '../../server/test/training/lessons';
import { test as base } from './index';

/** Adds `lessons`: a syllabus, and a student with 10 hours who is assigned to an instructor. */
export const test = base.extend({
  schoolOptions: { now: '2030-06-03T06:00:00Z' },
  lessons: async ({ school }, use) =>
    use(await openLessons(async () => school)),
});

export const button = (page, name) => page.getByRole('button', { name });

/** Screens under the top one stay in the page, hidden. */
export const shown = (page, text) =>
  page.getByText(text).filter({ visible: true });

/** A label and the value beside or beneath it. */
export const fact = (page, label) =>
  page
    .getByText(label, { exact: true })
    .filter({ visible: true })
    .locator('..');

export async function fillTime(page, label, minutes) {
  await page.getByLabel(`${label}, hours`).fill('');
  await page.getByLabel(`${label}, minutes`).fill(String(minutes));
}
