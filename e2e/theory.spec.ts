import { loadBank, makeQuestions } from '../server/test/study/bank';
import {
  expect,
  expectAccessible,
  goOffline,
  goOnline,
  PASSWORD,
  test,
} from './support';
import { button, shown } from './support/hours';
import { readStorage } from './support/storage';

/** Opens the dashboard, waits for the background download and restarts offline. */
async function openOffline(openApp, person) {
  const page = await openApp(person);
  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
  await expect
    .poll(
      async () =>
        Object.keys(await readStorage(page)).some(key =>
          key.includes('/theory/bank'),
        ),
      { timeout: 60_000 },
    )
    .toBe(true);
  await goOffline(page);
  await page.goto('theory');
  return page;
}

async function answer(page, total, correct) {
  for (let number = 1; number <= total; number++) {
    await expect(shown(page, `Question ${number} of ${total}`)).toBeVisible();
    await page
      .getByRole('radio', { name: number <= correct ? /^Right/ : /^Wrong/ })
      .first()
      .click();
    await button(page, number < total ? 'Next' : 'Finish').click();
  }
  await expect(shown(page, `${correct} of ${total} correct`)).toBeVisible();
}

const attemptsOf = async member =>
  (await member.ok.get('/theory/attempts')).items;

test('acceptance 7: a practice finished offline shows its result, and reaches the history online', async ({
  school,
  openApp,
}) => {
  await loadBank(school, makeQuestions(12));
  const student = await school.addPerson('student');
  const page = await openOffline(openApp, student);
  await expect(shown(page, '12 questions')).toBeVisible();
  await expectAccessible(page);
  await button(page, /Air law/).click();
  await expect(button(page, 'Next')).toBeDisabled();
  await expectAccessible(page);
  await answer(page, 10, 8);
  await expect(page.getByText('80%', { exact: true })).toBeVisible();
  await expect(shown(page, 'Passed')).toBeVisible();
  await expect(page.getByText(/^Because of/)).toHaveCount(2);
  await expectAccessible(page);

  await page.goto('theory/attempts');
  await expect(shown(page, 'Waiting to upload')).toBeVisible();
  await expectAccessible(page);
  expect(await attemptsOf(student)).toEqual([]);

  // The bank's answers change before the upload, and the score stands.
  await loadBank(
    school,
    makeQuestions(12).map(each => ({
      ...each,
      correctIndex: (each.correctIndex + 1) % 4,
    })),
  );
  await goOnline(page);
  await expect(shown(page, 'Waiting to upload')).toBeHidden({
    timeout: 30_000,
  });
  await expect(shown(page, '8 of 10 correct')).toBeVisible();
  expect(await attemptsOf(student)).toMatchObject([{ correct: 8, total: 10 }]);
});

test('acceptance 8: a flagged question is listed in Saved questions until it is unflagged', async ({
  school,
  openApp,
}) => {
  await loadBank(school, makeQuestions(1));
  const student = await school.addPerson('student');
  const saved = async () => (await student.ok.get('/theory/saved')).questionIds;
  const page = await openApp(student, 'more');
  await button(page, 'Theory').click();
  await button(page, /Air law/).click();
  await page.getByRole('radio').first().click();
  await button(page, /^Flag this/).click();
  await expect.poll(saved).toHaveLength(1);
  await button(page, 'Back').click();
  await button(page, /^Leave$/).click();

  await button(page, /Saved questions/).click();
  await expect(shown(page, 'Air law question 0?')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Unflag this question').click();
  await expect(shown(page, 'No saved questions')).toBeVisible();
  await expect.poll(saved).toEqual([]);
  expect(await attemptsOf(student)).toEqual([]);
});

test('unsent work is named at sign-out, and waits for its owner', async ({
  school,
  openApp,
}) => {
  await loadBank(school, makeQuestions(1));
  const student = await school.addPerson('student');
  const other = await school.addPerson('pilot');
  const page = await openOffline(openApp, student);
  async function signIn({ email }) {
    await button(page, /^Sign in$/).click();
    await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
    await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
    await button(page, /^Sign in$/).click();
    await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
  }
  await button(page, /Air law/).click();
  await button(page, /^Flag this/).click();
  await answer(page, 1, 0);
  await page.goto('settings');
  await button(page, 'Sign out').click();
  await expect(page.getByText(/^2 changes have not reached/)).toBeVisible();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(button(page, /^Sign in$/)).toBeVisible();

  await goOnline(page);
  await page.goto('');
  await signIn(other);
  await page.goto('theory/attempts');
  await expect(shown(page, 'No attempts yet')).toBeVisible();
  await page.goto('settings');
  await button(page, 'Sign out').click();
  await signIn(student);
  await expect.poll(() => attemptsOf(student)).toHaveLength(1);
  expect((await student.ok.get('/theory/saved')).questionIds).toHaveLength(1);
  expect(await attemptsOf(other)).toEqual([]);
});

test('an attempt whose reply is lost is sent again and counts once', async ({
  school,
  openApp,
}) => {
  await loadBank(school, makeQuestions(1));
  const page = await openApp(school.staff, 'theory');
  let uploads = 0;
  await page.route(
    url => url.pathname === '/theory/attempts',
    async route => {
      const isFirst = route.request().method() === 'POST' && ++uploads === 1;
      const response = await route.fetch();
      await (isFirst ? route.abort() : route.fulfill({ response }));
    },
  );
  await button(page, /Air law/).click();
  await answer(page, 1, 1);
  await expect.poll(() => uploads, { timeout: 30_000 }).toBe(2);
  await page.unrouteAll({ behavior: 'wait' });
  expect(await attemptsOf(school.staff)).toHaveLength(1);
});

test('10,000 questions work offline in small values, and only a change is downloaded again', async ({
  school,
  openApp,
}) => {
  test.slow();
  await loadBank(school, [
    ...makeQuestions(9990, 'Air law', 'Żółć. '.repeat(30)),
    ...makeQuestions(10, 'Navigation'),
  ]);
  const page = await openOffline(openApp, await school.addPerson('student'));
  const sizes = Object.values(await readStorage(page)).map(value =>
    Buffer.byteLength(value),
  );
  expect(Math.max(...sizes)).toBeLessThan(1_000_000);
  expect(sizes.reduce((sum, bytes) => sum + bytes)).toBeGreaterThan(4_000_000);
  await page.getByRole('radio', { name: 'All' }).click();
  await button(page, /Air law/).click();
  await expect(shown(page, 'Question 1 of 9990')).toBeVisible();
  await button(page, 'Back').click();
  await page.getByRole('radio', { name: '20' }).click();
  await button(page, /Air law/).click();
  await answer(page, 20, 15);
  await expect(shown(page, 'Passed')).toBeVisible();

  const downloads = [];
  page.on(
    'request',
    request =>
      request.url().includes('/theory/bank/') && downloads.push(request),
  );
  await loadBank(school, makeQuestions(11, 'Navigation'));
  await goOnline(page);
  await page.goto('theory');
  await expect(shown(page, '11 questions')).toBeVisible();
  expect(downloads).toHaveLength(1);
});
