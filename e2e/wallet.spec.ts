import { expect, expectAccessible, goOffline } from './support';
import { button, fact, fillTime, shown, test } from './support/hours';
import { expectStored } from './support/storage';

test('the wallet explains held, expired and expiring minutes', async ({
  school,
  lessons: { student, aircraft, file },
  openApp,
}) => {
  const buy = fields =>
    school.staff.ok.post('/staff/packages', { userId: student.id, ...fields });
  await file();
  await buy({ purchasedMin: 30, expiresOn: school.day(5) });
  await buy({
    purchasedMin: 45,
    purchasedAt: school.day(-40),
    expiresOn: school.day(-1),
  });
  await student.ok.post('/bookings', {
    aircraftId: aircraft.id,
    ...school.span(2, '10:00', '11:30'),
  });

  const page = await openApp(student, 'wallet');
  await expect(fact(page, 'Available to book')).toContainText('8 h 10 min');
  await expect(fact(page, 'Balance')).toContainText('9 h 40 min');
  await expect(fact(page, 'Held for bookings')).toContainText('1 h 30 min');
  await expect(fact(page, 'Expired unused')).toContainText('45 min');
  await expect(shown(page, 'Expires in 5 days')).toBeVisible();
  await expect(page.getByRole('img', { name: 'June 2030' })).toContainText(
    '0:50',
  );
  await button(page, 'Show used and expired').click();
  await expect(shown(page, '45 min package')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'See 1 open booking').click();
  await button(page, /10:00–11:30/).click();
  await expect(page).toHaveURL(/bookings\/.+/);
});

test('staff add a package, which pays off debt', async ({
  school,
  lessons: { student, file, balance },
  openApp,
}) => {
  await file({ dualMin: 620 });
  const page = await openApp(school.staff, 'staff');
  await button(page, 'Wallets').click();
  await page.getByRole('searchbox').fill('student');
  await expect(button(page, /Test instructor/)).toHaveCount(0);
  await expectAccessible(page);
  await button(page, student.name).click();
  await expect(shown(page, 'Debt: 20 min')).toBeVisible();

  await button(page, 'Add a package').click();
  await page.getByLabel('Time bought, hours').fill('2');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(fact(page, 'Balance')).toContainText('1 h 40 min');
  await expect(button(page, /Debt of 20 min paid/)).toHaveCount(1);
  expect(await balance()).toBe(100);

  await button(page, 'Back').click();
  await expect(button(page, student.name)).toContainText('1 h 40 min');
});

test('staff extend an expired package and adjust it with a reason', async ({
  school,
  openApp,
}) => {
  const pilot = await school.addPerson('pilot');
  await school.staff.ok.post('/staff/packages', {
    userId: pilot.id,
    purchasedMin: 60,
    purchasedAt: school.day(-40),
    expiresOn: school.day(-1),
  });
  const page = await openApp(school.staff, `members/${pilot.id}/wallet`);
  await button(page, 'Extend').click();
  await expectAccessible(page);
  await button(page, /^Valid until: /).click();
  await page.getByRole('radio', { name: '28 June 2030' }).click();
  await button(page, 'Save').click();
  await expect(fact(page, 'Balance')).toContainText('1 h');

  await button(page, 'Adjust').click();
  await page.getByRole('radio', { name: 'Remove time' }).click();
  await fillTime(page, 'Time', 61);
  await button(page, 'Save').click();
  await expect(shown(page, 'Required')).toBeVisible();
  await page.getByLabel('Reason').fill('Missed lesson');
  await button(page, 'Save').click();
  await expect(shown(page, 'This package has only 1 h left.')).toBeVisible();
  await expectAccessible(page);
  await fillTime(page, 'Time', 15);
  await button(page, 'Save').click();
  await expect(fact(page, 'Balance')).toContainText('45 min');
  await expect(shown(page, /^Missed lesson/)).toBeVisible();
});

test("an instructor sees only an own student's wallet, with no staff actions", async ({
  lessons: { student, instructor, stranger },
  openApp,
}) => {
  const path = `members/${student.id}/wallet`;
  const page = await openApp(instructor, path);
  await expect(fact(page, 'Balance')).toContainText('10 h');
  await expect(button(page, /Adjust|Add a package/)).toHaveCount(0);
  await expect(
    shown(await openApp(stranger, path), 'not allowed'),
  ).toBeVisible();
});

test('the wallet and log are readable offline after a restart, with their age', async ({
  lessons: { student, file, exerciseIds },
  openApp,
}) => {
  await file({ exerciseId: exerciseIds[0], remarks: 'Smooth turns' });
  const page = await openApp(student, 'training');
  await expect(fact(page, 'Exercises left')).toBeVisible();
  await expectStored(
    page,
    '"/wallet"',
    '"/wallet/transactions"',
    '"/log"',
    '"/log/totals"',
    '"/directory"',
  );
  await goOffline(page);
  await page.clock.setFixedTime(Date.now() + 3.5 * 3_600_000);

  await page.goto('wallet');
  await expect(fact(page, 'Balance')).toContainText('9 h 10 min');
  await expect(shown(page, 'Offline. Updated 3 hours ago')).toBeVisible();
  await page.goto('log');
  await expect(fact(page, 'Dual')).toContainText('0:50');
  await expect(shown(page, 'Offline. Updated 3 hours ago')).toBeVisible();
  await button(page, '9. Turns').click();
  await expect(shown(page, 'Smooth turns')).toBeVisible();
});
