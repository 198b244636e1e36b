import { saveExercises } from '../server/src/features/training/exercises';
import { expect, expectAccessible, pick, test } from './support';
import { addLessonCast, button, MORNING } from './support/booking';

test.use({ schoolOptions: { now: MORNING } });

const FRIDAY = 'calendar?date=2030-06-14';
const TEN = 'SP-ONE, Free, 10:00–11:00';

const upcoming = async person => (await person.ok.get('/bookings')).items;

const addExercise = school =>
  school.services.write(unit =>
    saveExercises(unit, [
      {
        phase: 'Basics',
        code: '4',
        title: 'Effects of controls',
        requiredMinutes: 60,
        isMilestone: false,
      },
    ]),
  );

test('the usual lesson takes two taps', async ({ school, openApp }) => {
  const { aircraft, instructor, student } = await addLessonCast(school);
  await addExercise(school);
  const page = await openApp(student, FRIDAY);

  await button(page, TEN).click();
  await expect(button(page, 'Exercise: 4. Effects of controls')).toBeVisible();
  await expect(page.getByText('9 h', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Book').click();

  await expect(
    button(page, /^SP-ONE, Yours, 10:00–11:00, Requested/),
  ).toBeVisible();
  expect(await upcoming(student)).toMatchObject([
    {
      aircraftId: aircraft.id,
      instructorId: instructor.id,
      exerciseId: expect.any(String),
      ...school.span(2, '10:00', '11:00'),
    },
  ]);
  await button(page, 'Bookings').click();
  await expect(
    button(page, /Fri 14 Jun, 10:00–11:00.*with Ida Teacher/),
  ).toBeVisible();
  await expectAccessible(page);
});

test('acceptance 2: of two students on one cell, one books and the other is offered alternatives', async ({
  school,
  openApp,
}) => {
  const { spare, student } = await addLessonCast(school);
  const rival = await school.addPerson('student', { minutes: 600 });
  const [first, second] = [
    await openApp(student, FRIDAY),
    await openApp(rival, FRIDAY),
  ];
  await button(first, TEN).click();
  await button(second, TEN).click();

  await button(first, 'Book').click();
  await expect(button(first, /^SP-ONE, Yours/)).toBeVisible();
  await button(second, 'Book').click();
  const refusal = second.getByRole('dialog', {
    name: 'Slot no longer available',
  });
  await expect(button(refusal, /Fri 14 Jun/)).toHaveCount(3);
  await expectAccessible(second);
  expect(await upcoming(rival)).toEqual([]);

  await button(refusal, /10:00–11:00.*SP-TWO/).click();
  await expect(button(second, /^SP-TWO, Yours, 10:00–11:00/)).toBeVisible();
  await expect(button(second, /^SP-ONE, Booked, 10:00–11:00/)).toBeVisible();
  expect(await upcoming(rival)).toMatchObject([{ aircraftId: spare.id }]);
});

test('acceptance 3: a student with 30 minutes cannot book 60', async ({
  school,
  openApp,
}) => {
  const { student } = await addLessonCast(school, 30);
  const page = await openApp(student, FRIDAY);
  await button(page, TEN).click();
  await expect(page.getByRole('alert')).toContainText(
    'The wallet is 30 min short',
  );
  await expect(button(page, 'Book')).toBeDisabled();
  await expectAccessible(page);

  await page.getByRole('radio', { name: '30 min', exact: true }).click();
  await expect(button(page, 'Book')).toBeEnabled();
  await pick(page, 'End', '11:00');
  await button(page, 'Open the wallet').click();
  await expect(page).toHaveURL(/\/wallet$/);
  expect(await upcoming(student)).toEqual([]);
});

test('a pilot is warned of a short wallet and of the cut-off, and may go on', async ({
  school,
  openApp,
}) => {
  await addLessonCast(school);
  const pilot = await school.addPerson('pilot');
  const page = await openApp(pilot, 'calendar');
  await button(page, TEN).click();
  await expect(page.getByText('The wallet is 1 h short')).toBeVisible();
  await expect(
    page.getByText(/only staff will be able to cancel/),
  ).toBeVisible();

  await pick(page, 'Start', '08:00');
  await expect(page.getByRole('alert')).toContainText('This time has passed');
  await expect(button(page, 'Book')).toBeDisabled();
  await pick(page, 'Start', '20:30');
  await expect(page.getByRole('alert')).toContainText('07:00 to 21:00');
  await pick(page, 'Start', '15:00');
  await button(page, 'Book').click();

  await button(page, /^SP-ONE, Yours, 15:00–16:00/).click();
  await expect(page.getByText(/only staff can cancel or move/)).toBeVisible();
  await expect(button(page, 'Move')).toHaveCount(0);
});

test('an instructor books a student from their own row, in a free aircraft', async ({
  school,
  openApp,
}) => {
  const { aircraft, spare, instructor, student } = await addLessonCast(school);
  await school.staff.ok.post('/blocks', {
    aircraftId: aircraft.id,
    ...school.span(2, '07:00', '21:00'),
    reason: 'Inspection',
  });
  const page = await openApp(instructor, FRIDAY);
  await button(page, 'Ida Teacher, Free, 10:00–11:00').click();
  await button(page, 'Book').click();
  await expect(page.getByText('Required')).toBeVisible();
  await pick(page, 'Student', 'Sam Learner');
  await button(page, 'Book').click();

  await expect(button(page, /^SP-TWO, Yours/)).toBeVisible();
  expect(await upcoming(student)).toMatchObject([
    { aircraftId: spare.id, instructorId: instructor.id, status: 'confirmed' },
  ]);
});

test("an instructor's form is for a student, except on a colleague's row", async ({
  school,
  openApp,
}) => {
  const { instructor } = await addLessonCast(school);
  await school.addPerson('instructor', { name: 'Olga Other' });
  const page = await openApp(instructor, FRIDAY);
  for (const [start, flyer] of [
    ['New booking', 'For a student'],
    [TEN, 'For a student'],
    ['Olga Other, Free, 10:00–11:00', 'For me'],
  ]) {
    await button(page, start).click();
    await expect(page.getByRole('radio', { name: flyer })).toBeChecked();
    await button(page, 'Back').click();
  }
});

test("a pilot's exercise goes with their instructor", async ({
  school,
  openApp,
}) => {
  await addLessonCast(school);
  await addExercise(school);
  const pilot = await school.addPerson('pilot', { minutes: 600 });
  const page = await openApp(pilot, FRIDAY);
  await button(page, TEN).click();
  await pick(page, 'Instructor', 'Ida Teacher');
  await pick(page, 'Exercise', 'Effects of controls');
  await pick(page, 'Instructor', 'No instructor');
  await button(page, 'Book').click();

  await expect(button(page, /^SP-ONE, Yours/)).toBeVisible();
  expect(await upcoming(pilot)).toMatchObject([
    { instructorId: null, exerciseId: null },
  ]);
});

test('staff pick the member, who brings their instructor and wallet', async ({
  school,
  openApp,
}) => {
  const { student } = await addLessonCast(school, 150);
  const page = await openApp(school.staff, FRIDAY);
  await button(page, 'New booking').click();
  await pick(page, 'Member', 'Sam Learner');
  await expect(button(page, 'Instructor: Ida Teacher')).toBeVisible();
  await page.getByRole('radio', { name: '30 min', exact: true }).click();
  await expect(
    page.getByText('Left in the wallet').locator('..'),
  ).toContainText('2 h');
  await button(page, 'Book').click();

  await expect(button(page, /^SP-ONE, Booked, 07:00–07:30, Sam/)).toBeVisible();
  expect(await upcoming(student)).toMatchObject([{ status: 'confirmed' }]);
});

test('an instructor finds a request and confirms it', async ({
  school,
  openApp,
}) => {
  const { instructor, student, bookLesson } = await addLessonCast(school);
  await bookLesson(2, '10:00', '11:00');
  const page = await openApp(instructor, 'calendar');
  await button(page, 'Bookings, 1 needs attention').click();
  await button(page, /Sam Learner/).click();
  await expect(page.getByText(/medical/i).first()).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Confirm').click();

  await expect(page.getByText('Confirmed', { exact: true })).toBeVisible();
  expect(await upcoming(student)).toMatchObject([{ status: 'confirmed' }]);
  await button(page, 'Back').click();
  await expect(page.getByText('Nothing to confirm')).toBeVisible();
});

test('a student moves a lesson over its own slot with no minutes to spare', async ({
  school,
  openApp,
}) => {
  const { student, bookLesson } = await addLessonCast(school, 60);
  const { id } = await bookLesson(2, '10:00', '11:00');
  const page = await openApp(student, `bookings/${id}`);
  await button(page, 'Move').click();
  await pick(page, 'Start', '10:30');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await button(page, 'Move').click();

  await expect(
    page.getByRole('heading', { name: '10:30–11:30' }),
  ).toBeVisible();
  expect(await upcoming(student)).toMatchObject([
    { id, ...school.span(2, '10:30', '11:30') },
  ]);
});

test('cancelling records the reason and frees the cell', async ({
  school,
  openApp,
}) => {
  const { student, bookLesson } = await addLessonCast(school);
  const { id } = await bookLesson(2, '10:00', '11:00');
  const page = await openApp(student, FRIDAY);
  await button(page, /^SP-ONE, Yours/).click();
  await button(page, 'Cancel').click();
  await page.getByRole('radio', { name: 'Weather' }).click();
  await expectAccessible(page);
  await button(page, 'Cancel booking').click();

  await expect(page.getByText('Cancelled', { exact: true })).toBeVisible();
  expect((await student.ok.get(`/bookings/${id}`)).cancellation).toMatchObject({
    reason: 'weather',
    byName: 'Sam Learner',
  });
  await button(page, 'Show in the calendar').click();
  await expect(button(page, TEN)).toBeVisible();
});
