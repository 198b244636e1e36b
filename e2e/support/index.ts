import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { startSchool } from '../../server/test/support/school';

export { expect };
export { PASSWORD } from '../../server/test/support/school';

const FADE_MS = 500;

const isApi = url => !/^\/app(\/|$)/.test(url.pathname);

/** Runs in the page once, so that a sign-out or a reload behaves as it would. */
function keepSession(token) {
  if (window.sessionStorage.getItem('seeded') === null) {
    window.sessionStorage.setItem('seeded', 'yes');
    window.sessionStorage.setItem('flight-school.token', token);
  }
}

export const test = base.extend({
  /** `test.use({ schoolOptions: { demo: true } })` takes the options of `startSchool`. */
  schoolOptions: [{}, { option: true }],

  /** A real server of this test's own, with its `origin`. */
  async school({ schoolOptions }, use) {
    const school = await startSchool(schoolOptions);
    await use({ ...school, origin: await school.listen() });
    await school.close();
  },

  /**
   * `openApp(person, 'wallet')` gives the page of a phone of its own, signed in
   * as that person, or as a guest with null. An uncaught error fails the test.
   */
  async openApp({ browser, school }, use) {
    const contexts = [];
    const errors = [];
    await use(async (person, path = '', contextOptions = {}) => {
      const context = await browser.newContext({
        baseURL: `${school.origin}/app/`,
        ...contextOptions,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => errors.push(error.stack));
      if (person) {
        await page.addInitScript(keepSession, person.token);
      }
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(errors).toEqual([]);
  },
});

/** Cuts the API, while the app's own files still load, as they would on a phone. */
export const goOffline = page => page.route(isApi, route => route.abort());

export const goOnline = page => page.unroute(isApi);

/** Opens a Select or a TimeField by its label and picks an option. */
export async function pick(page, label, option) {
  await page.getByRole('button', { name: new RegExp(`^${label}: `) }).click();
  const dialog = page.getByRole('dialog', { name: label });
  await dialog.getByRole('radio', { name: option }).click();
  await expect(dialog).toBeHidden();
}

async function runAxe(page, within) {
  // Loading axe costs more than running it, so a page that has it gets an empty script.
  const hasAxe = await page.evaluate(() => 'axe' in window);
  const axeSource = hasAxe ? ';' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    // The app has no frames, so axe needs no second page to gather results in.
    .setLegacyMode()
    .include(within)
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
  );
}

/** A dialog or toast has too little contrast while it fades, so a finding must outlast that. */
export async function findViolations(page, within = 'html') {
  let violations = await runAxe(page, within);
  for (let look = 0; look < 2 && violations.length > 0; look++) {
    await page.waitForTimeout(FADE_MS);
    violations = await runAxe(page, within);
  }
  return violations;
}

export async function expectAccessible(page) {
  expect(await findViolations(page)).toEqual([]);
}
