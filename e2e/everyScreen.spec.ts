import { expect, findViolations, test } from './support';
import { DIALOGS, takeSteps } from './support/dialogs';
import { findFlaws } from './support/flaws';
import {
  DEAD_END,
  declaredPaths,
  findSamples,
  follow,
  pathOf,
  TOURS,
} from './support/tour';

/** Between them: both sizes, both themes and both languages. */
const PASSES = [
  { width: 390, height: 844, theme: 'Light', language: 'en' },
  { width: 320, height: 568, theme: 'Ciemny', language: 'pl' },
];
/** With SCREENSHOTS=folder, a picture of each screen and dialog is kept there. */
const { SCREENSHOTS } = process.env;

test('the tours visit every declared screen', () => {
  const visited = Object.values(TOURS)
    .flat()
    .map(stop => stop.split(' ')[0]);
  expect(new Set(visited)).toEqual(new Set([...declaredPaths(), 'welcome']));
});

async function waitUntilDrawn(page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(
    page.getByRole('progressbar', { name: /^(Loading|Wczytywanie)$/ }),
  ).toHaveCount(0);
}

for (const { theme, language, ...viewport } of PASSES) {
  test.describe(`${viewport.width} wide, in ${language}`, () => {
    test.use({ schoolOptions: { demo: true, now: '2030-06-12T07:20:00Z' } });

    for (const [role, stops] of Object.entries(TOURS)) {
      test(`every screen and dialog of the ${role}`, async ({
        school,
        openApp,
      }) => {
        test.setTimeout(300_000);
        const samples = await findSamples(school);
        const isGuest = role === 'guest';
        const person = await school.person(
          `${isGuest ? 'pilot' : role}@demo.example`,
        );
        const page = await openApp(person, 'settings', {
          viewport,
          locale: language,
        });
        await page.getByRole('radio', { name: theme }).click();
        if (isGuest) {
          await page.getByRole('button', { name: /Sign out|Wyloguj/ }).click();
          await page.waitForURL('**/welcome');
        }

        const flaws = [];
        let pictures = 0;
        async function inspect(place, within) {
          const found = [
            ...(await findViolations(page, within)),
            ...(await page.evaluate(findFlaws, within)),
            ...(await page.getByText(DEAD_END).allTextContents()),
          ];
          flaws.push(...found.map(flaw => `/${place}: ${flaw}`));
          if (SCREENSHOTS) {
            const name = `${language}-${role}-${String(pictures++).padStart(2, '0')}`;
            await page.screenshot({ path: `${SCREENSHOTS}/${name}.png` });
          }
        }

        for (const stop of stops) {
          await follow(page, pathOf(stop, samples));
          await waitUntilDrawn(page);
          await inspect(stop);
        }

        const dialog = page.getByRole('dialog');
        for (const [stop, ...steps] of DIALOGS[role]) {
          await follow(page, pathOf(stop, samples));
          await takeSteps(page, steps, { language, samples });
          await expect(dialog).toBeVisible();
          await waitUntilDrawn(page);
          await inspect(`${stop}, ${steps.at(-1)}`, '[role=dialog]');
          await page.keyboard.press('Escape');
          await expect(dialog).toBeHidden();
        }
        expect(flaws).toEqual([]);
      });
    }
  });
}
