import { expect, expectAccessible, pick } from './support';
import { button, fact, shown, test } from './support/hours';

test('an instructor ticks off an exercise, and the student sees the time fall', async ({
  lessons: { student, instructor, file, exerciseIds },
  openApp,
}) => {
  await file({ exerciseId: exerciseIds[0], assessment: 'good' });
  await file({ exerciseId: exerciseIds[1], assessment: 'unsatisfactory' });
  const page = await openApp(instructor, 'students');
  await expect(shown(page, '0 of 3 exercises completed')).toBeVisible();
  await expectAccessible(page);
  await button(page, student.name).click();
  await expect(fact(page, 'Time remaining')).toContainText('2 h 30 min');
  await expect(button(page, 'Tick off exercise 10a')).toBeHidden();

  await button(page, 'Tick off exercise 9').click();
  await button(page, 'Tick off exercise 14').click();
  await button(page, 'Reopen exercise 14').click();
  await expect(button(page, 'Tick off exercise 14')).toBeEnabled();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(shown(page, '1 of 3 exercises completed')).toBeVisible();

  const phone = await openApp(student, 'training');
  await expect(fact(phone, 'Time remaining')).toContainText('1 h 40 min');
  await expect(fact(phone, 'Next')).toContainText('10a. Slow flight');
  await expect(shown(phone, '66%')).toBeVisible();
  await expect(shown(phone, 'Milestone')).toBeVisible();
  await expect(button(phone, /Tick off/)).toHaveCount(0);
  await expectAccessible(phone);
});

test('staff assign a student to another instructor', async ({
  school,
  lessons: { student, instructor, stranger },
  openApp,
}) => {
  const page = await openApp(school.staff, 'staff');
  await button(page, 'Training and logs').click();
  await button(page, student.name).click();
  await button(page, /Assigned instructors/).click();
  await page.getByRole('checkbox', { name: instructor.name }).click();
  await page.getByRole('checkbox', { name: stranger.name }).click();
  await expectAccessible(page);
  await button(page, 'Save').click();

  await expect(button(page, /Assigned instructors/)).toContainText(
    stranger.name,
  );
  expect((await instructor.ok.get('/training/students')).items).toEqual([]);
});

test('a student reports a time, and their instructor books a lesson in it', async ({
  school,
  lessons: { student, instructor },
  openApp,
}) => {
  const other = await school.addPerson('student');
  await other.ok.post('/availability', school.span(1, '09:00', '12:00'));
  const phone = await openApp(student, 'more');
  await button(phone, 'My availability').click();
  await button(phone, 'Add a time').click();
  await pick(phone, 'From', '14:00');
  await pick(phone, 'To', '13:00');
  await button(phone, 'Save').click();
  await expect(shown(phone, 'Must be after the start')).toBeVisible();
  await pick(phone, 'To', '17:00');
  await phone.getByLabel('Note').fill('After work');
  await expectAccessible(phone);
  await button(phone, 'Save').click();
  await expect(shown(phone, 'Tue 4 Jun, 14:00–17:00')).toBeVisible();
  await expectAccessible(phone);

  const page = await openApp(instructor, 'students');
  await button(page, 'Who can fly').click();
  await expect(shown(page, 'Nobody has reported this day')).toBeVisible();
  await button(page, 'Next day').click();
  await expect(shown(page, other.name)).toBeVisible();
  await expect(button(page, /^Book for/)).toHaveCount(1);
  await expectAccessible(page);
  await button(page, `Book for ${student.name}`).click();
  await button(page, /^Book$/).click();
  await expect
    .poll(async () => (await student.ok.get('/bookings')).items)
    .toMatchObject([
      { instructorId: instructor.id, ...school.span(1, '14:00', '15:00') },
    ]);

  await button(phone, /^Delete Tue/).click();
  await button(phone.getByRole('dialog'), 'Delete').click();
  await expect(shown(phone, 'When can you fly?')).toBeVisible();
});
