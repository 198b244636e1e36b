import { expect, expectAccessible } from './support';
import { fillTime, test } from './support/hours';
import { fill, press, see } from './support/screens';

/** Saves once with no answer, and restarts the app. The server gets the request unless `arrives` is false. */
async function saveUnanswered(page, path, arrives = true) {
  await page.route(
    url => url.pathname.endsWith(path),
    async route => {
      if (arrives) {
        await route.fetch();
      }
      await route.abort();
    },
    { times: 1 },
  );
  await press(page, 'Save');
  await see(page, 'You are offline');
  page.once('dialog', dialog => dialog.accept());
  await page.reload();
}

async function openSale(page, { id }) {
  await page.goto(`members/${id}/wallet`);
  await press(page, 'Add a package');
  await fillTime(page, 'Time bought', 60);
}

async function sell(page, member, answer?) {
  await openSale(page, member);
  await press(page, 'Save');
  if (answer) {
    await see(page, /The same entry was saved on Mon 3 Jun.*08:00/);
    await press(page, answer);
  }
  await expect(page).toHaveURL(/wallet$/);
}

test('a sale typed again after a lost reply and a restart counts once', async ({
  school,
  lessons: { student, balance },
  openApp,
}) => {
  const pilot = await school.addPerson('pilot');
  const page = await openApp(school.staff);
  await openSale(page, student);
  await saveUnanswered(page, '/staff/packages');
  expect(await balance()).toBe(660);

  await sell(page, pilot);
  await sell(page, student, 'Do not add');
  await see(page, 'Nothing was added');
  expect(await balance()).toBe(660);

  await sell(page, student);
  await sell(page, student);
  expect(await balance()).toBe(780);
});

test('a second sale that is meant goes through, and so does one that never arrived', async ({
  school,
  lessons: { student, balance },
  openApp,
}) => {
  const page = await openApp(school.staff);
  await openSale(page, student);
  await saveUnanswered(page, '/staff/packages');
  await sell(page, student, 'Add another');
  expect(await balance()).toBe(720);

  await openSale(page, student);
  await saveUnanswered(page, '/staff/packages', false);
  await sell(page, student);
  expect(await balance()).toBe(780);
});

test('an adjustment typed again in other words is questioned too', async ({
  school,
  lessons: { student, balance },
  openApp,
}) => {
  const page = await openApp(school.staff, `members/${student.id}/wallet`);
  async function typeAdjustment(reason) {
    await fillTime(page, 'Time', 15);
    await fill(page, { Reason: reason });
  }
  await press(page, 'Adjust');
  await typeAdjustment('Goodwill');
  await saveUnanswered(page, '/adjust');

  await typeAdjustment('A gesture of goodwill');
  await press(page, 'Save');
  await see(page, 'An entry with other details was saved');
  await expectAccessible(page);
  await press(page, 'Do not add');
  await see(page, 'Only your earlier entry is saved');
  expect(await balance()).toBe(615);
});
