import { expect, expectAccessible, pick, test } from './support';
import { addLessonCast, button, MORNING } from './support/booking';
import { fill, press, see } from './support/screens';

test.use({ schoolOptions: { now: MORNING } });

test('staff ground an aircraft and move the lesson that it displaces', async ({
  school,
  openApp,
}) => {
  const { spare, student, bookLesson } = await addLessonCast(school);
  const { id } = await bookLesson(0, '14:00', '15:00');
  const page = await openApp(school.staff, 'calendar');
  await button(page, 'Blocks').click();
  await button(page, 'New block').click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Flat tyre');
  await button(page, 'Block').click();
  await expect(page.getByText('Required')).toBeVisible();
  await expectAccessible(page);
  await pick(page, 'Aircraft', 'SP-ONE');
  await button(page, 'Block').click();

  await expect(button(page, /Sam Learner.*Displaced/)).toBeVisible();
  await button(page, 'Done').click();
  await expect(page.getByText('Flat tyre').last()).toBeVisible();
  await expectAccessible(page);
  await button(page, '1 booking is displaced').click();
  await button(page, /Sam Learner.*Displaced/).click();
  await expect(page.getByRole('alert')).toContainText('has been blocked');
  await expect(button(page, 'Confirm')).toHaveCount(0);

  await button(page, 'Move').click();
  await expect(page.getByRole('alert')).toHaveText('Not free then');
  await pick(page, 'Aircraft', 'SP-TWO');
  await button(page, 'Move').click();
  await expect(
    page.getByText('Confirmed', { exact: true }).last(),
  ).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText('No displaced bookings')).toBeVisible();
  expect(await student.ok.get(`/bookings/${id}`)).toMatchObject({
    aircraftId: spare.id,
    displacedBy: null,
  });
});

test('the list after a new block counts down as its bookings are dealt with', async ({
  school,
  openApp,
}) => {
  const { bookLesson } = await addLessonCast(school);
  await bookLesson(0, '14:00', '15:00');
  const page = await openApp(school.staff, 'blocks/new');
  await pick(page, 'Aircraft', 'SP-ONE');
  await fill(page, { Reason: 'Flat tyre' });
  await press(page, 'Block');
  await see(page, '1 booking is displaced');
  await press(page, /Sam Learner/, 'Cancel', 'Cancel booking');
  await see(page, 'Cancelled by');
  await press(page, 'Back');
  await see(page, 'Every booking has been moved or cancelled');
});

test('an instructor blocks their own time, and lifts only their own blocks', async ({
  school,
  openApp,
}) => {
  const { instructor } = await addLessonCast(school);
  await school.staff.ok.post('/blocks', {
    ...school.span(3, '07:00', '21:00'),
    reason: 'Air show',
  });
  const page = await openApp(instructor, 'blocks');
  await button(page, 'New block').click();
  await expect(page.getByRole('radio', { name: 'Whole school' })).toHaveCount(
    0,
  );
  await page.getByRole('radio', { name: 'My time' }).click();
  await pick(page, 'From time', '13:00');
  await page.getByRole('textbox', { name: 'Reason' }).fill('Dentist');
  await button(page, 'Block').click();

  await expect(page.getByText('Wed 12 Jun, 13:00–21:00')).toBeVisible();
  await expect(button(page, /^Lift the block/)).toHaveCount(1);
  await button(page, 'Lift the block: Ida Teacher').click();
  await button(page.getByRole('dialog'), 'Lift').click();
  await expect(page.getByText('Dentist')).toBeHidden();
  expect((await instructor.ok.get('/blocks')).items).toMatchObject([
    { reason: 'Air show' },
  ]);
});
