import { expect, expectAccessible, pick, test } from './support';
import { button, expectBadge, heading, row } from './support/crm';

const CONTACT = 'zofia@mail.example';
const slot = (page, time) =>
  page.getByRole('radio', { name: time, exact: true });
const field = (page, name) => page.getByRole('textbox', { name });

async function fillPassenger(page, weight = '64') {
  await field(page, 'Name').fill('Zofia Żak');
  await field(page, 'E-mail or phone').fill(CONTACT);
  await field(page, 'Passenger weight').fill(weight);
  await page.getByRole('checkbox').click();
}

const request = (school, time, contact = CONTACT) =>
  school.guest.ok.post('/intro/bookings', {
    name: 'Zofia Żak',
    contact,
    weightKg: 64,
    consent: true,
    start: school.at(1, time),
  });

test('acceptance 1: a guest books an introductory flight for tomorrow, gets a code, and staff see the request', async ({
  school,
  openApp,
}) => {
  await school.addAircraft({ intro: true });
  const page = await openApp(null);
  await button(page, 'Book an introductory flight').click();
  await expect(slot(page, '10:30')).toBeVisible();
  await expectAccessible(page);
  await slot(page, '10:30').click();
  await fillPassenger(page, '151');
  await button(page, 'Request the flight').click();
  await expect(page.getByText('At most 150')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Passenger weight').fill('64');
  await button(page, 'Request the flight').click();

  const code = await page
    .getByRole('heading', { name: /^[A-Z0-9]{6}$/ })
    .innerText();
  await expectAccessible(page);
  expect(
    (await school.staff.ok.get('/staff/intro-bookings')).items,
  ).toMatchObject([
    { refCode: code, start: school.at(1, '10:30'), weightKg: 64 },
  ]);

  const desk = await openApp(school.staff, 'staff');
  await desk.getByRole('button', { name: 'Introductory flights' }).click();
  await expect(row(desk, 'Zofia Żak')).toContainText(code);
  await expect(row(desk, 'Zofia Żak')).toContainText('10:30–11:30');
  await expect(row(desk, 'Zofia Żak')).toContainText('Requested');
  await expectAccessible(desk);
});

test('a guest who loses the slot picks another without typing again', async ({
  school,
  openApp,
}) => {
  await school.addAircraft({ intro: true });
  const page = await openApp(null, 'intro');
  await slot(page, '10:00').click();
  await fillPassenger(page);
  await request(school, '10:00', 'faster@mail.example');
  await button(page, 'Request the flight').click();

  await expect(page.getByText('Slot no longer available')).toBeVisible();
  await expect(slot(page, '11:00')).toBeVisible();
  await expect(slot(page, '10:00')).toBeHidden();
  await slot(page, '11:00').click();
  await button(page, 'Request the flight').click();
  await expect(page.getByText('11:00–12:00')).toBeVisible();
  await button(page, 'Done').click();
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('a guest finds and cancels a request by code and contact', async ({
  school,
  openApp,
}) => {
  await school.addAircraft({ intro: true });
  const { refCode } = await request(school, '10:00');
  const page = await openApp(null, 'intro');
  await button(page, 'I already have a reference code').click();
  await field(page, 'Reference code').fill(refCode.toLowerCase());
  await field(page, 'E-mail or phone').fill('other@mail.example');
  await button(page, 'Find my request').click();
  await expect(
    page.getByText('No request has this code and contact'),
  ).toBeVisible();

  await field(page, 'E-mail or phone').fill(CONTACT.toUpperCase());
  await button(page, 'Find my request').click();
  await button(page, 'Cancel the flight').click();
  await button(page, 'Yes, cancel').click();
  await expect(page.getByText('You have cancelled this flight')).toBeVisible();
});

test('staff confirm a request, move it away from a block, and mark it flown', async ({
  school,
  openApp,
}) => {
  const aircraft = await school.addAircraft({ intro: true });
  const instructor = await school.addPerson('instructor');
  await request(school, '10:00');
  const page = await openApp(school.staff, 'staff/intro-flights');
  await row(page, 'Zofia Żak').click();
  await button(page, 'Confirm').click();
  await pick(page, 'Instructor', instructor.name);
  await expect(slot(page, '10:00')).toBeChecked();
  await expectAccessible(page);
  await button(page, 'Confirm').click();
  await expect(heading(page, 'Zofia Żak')).toBeVisible();
  await expect(page.getByText(instructor.name)).toBeVisible();
  await page.getByRole('button', { name: 'Open the lead' }).click();
  await expectBadge(page, 'Intro booked');

  await school.staff.ok.post('/blocks', {
    aircraftId: aircraft.id,
    reason: 'Inspection',
    ...school.span(1, '09:00', '12:00'),
  });
  await page.goto('staff/intro-flights');
  await expect(row(page, 'Zofia Żak')).toContainText('Displaced');
  await row(page, 'Zofia Żak').click();
  await button(page, 'Move').click();
  await expect(page.getByText('10:00 is not free')).toBeVisible();
  await slot(page, '12:00').click();
  await button(page, 'Move').click();
  await expect(heading(page, 'Zofia Żak')).toBeVisible();
  await expect(page.getByText('Move or cancel the flight')).toBeHidden();

  school.clock.set(school.at(1, '13:00'));
  await page.reload();
  await button(page, 'Mark as flown').click();
  await expect(button(page, 'Move')).toBeHidden();
  expect(
    (await school.staff.ok.get('/staff/intro-bookings')).items,
  ).toMatchObject([
    {
      status: 'flown',
      instructorId: instructor.id,
      start: school.at(0, '12:00'),
    },
  ]);
});

test('staff decline a request after a question', async ({
  school,
  openApp,
}) => {
  await school.addAircraft({ intro: true });
  const { id } = await request(school, '10:00');
  const page = await openApp(school.staff, `staff/intro-flights/${id}`);
  await button(page, 'Decline').click();
  await button(page.getByRole('dialog'), 'Decline').click();
  await expect(page.getByText('Cancelled byThe school')).toBeVisible();
  await expectAccessible(page);
});
