import { runCommand } from '../server/test/support/process';
import { expect, goOffline, goOnline, PASSWORD, pick, test } from './support';
import { button } from './support/booking';
import { fact, fillTime } from './support/hours';
import { choose, fill, openTab, press, see, signIn } from './support/screens';

const staffEmail = 'olga@school.example';

async function init({ DATA_DIR }) {
  const options = {
    name: 'Aeroklub Testowy',
    'time-zone': 'Europe/Warsaw',
    station: 'EPBC',
    'staff-name': 'Olga Office',
    'staff-email': staffEmail,
  };
  const args = Object.entries(options).map(
    ([name, value]) => `--${name}=${value}`,
  );
  expect(
    await runCommand(['init', ...args], { DATA_DIR, STAFF_PASSWORD: PASSWORD }),
  ).toMatchObject({ code: 0 });
}

/** The real command makes the school. It is served in this process, whose clock can be moved. */
test.use({
  schoolOptions: {
    now: '2030-06-10T06:00:00Z',
    stored: { load: init, staffEmail },
  },
});

const emailOf = name => `${name.split(' ')[0].toLowerCase()}@school.example`;

async function addAircraft(desk, registration) {
  await fill(desk, {
    Registration: registration,
    Type: 'C152',
    'Hourly rate': '650',
  });
}

/** Staff fill in the open form and issue a code, with which the member signs in on their own phone. */
async function enrol(desk, phone, name) {
  await fill(desk, { 'Full name': name, 'E-mail': emailOf(name) });
  await press(desk, 'Save', 'Issue a sign-in code');
  const code = await desk.getByText(/^\d{6}$/).innerText();
  await press(desk, 'Done');

  await press(phone, 'Sign in', 'First time, or forgot your password?');
  await fill(phone, { 'E-mail': emailOf(name), 'Six-digit code': code });
  await press(phone, 'Sign in');
  await fill(phone, { 'New password': PASSWORD });
  await press(phone, 'Save');
  await see(phone, /^Hello, /);
  return phone;
}

async function sellHours(desk, hours) {
  await press(desk, 'Add a package');
  await fill(desk, { 'Time bought, hours': String(hours) });
  await press(desk, 'Save');
  await see(desk, `${hours} h package`);
}

const expectBalance = (page, time) =>
  expect(fact(page, 'Balance')).toHaveText(`Balance${time}`);

test('an empty school lives its first week through the screens alone', async ({
  school,
  openApp,
}) => {
  test.setTimeout(300_000);
  const desk = await openApp(null);
  const guest = await openApp(null);
  let instructor, student, pilot;
  /** Moves the server's clock to a day of this week in June. */
  const setClock = (day, time) =>
    school.clock.set(`2030-06-${day}T${time}+02:00`);

  await test.step('Monday: a guest comes before there is a fleet', async () => {
    await press(guest, 'Book an introductory flight');
    await see(guest, 'offers no introductory flights');
    await press(guest, 'Back');
  });

  await test.step('staff set up the fleet and the people, and sell hours', async () => {
    await signIn(desk, staffEmail, PASSWORD);
    await see(desk, 'No data');
    await press(desk, 'Book a flight');
    await see(desk, 'No aircraft yet');
    await press(desk, 'Back');
    await press(desk, /^Add an aircraft/);
    await addAircraft(desk, 'SP-ONE');
    await press(desk, 'Save');
    await see(desk, 'First steps');
    await openTab(desk, 'Staff');
    await press(desk, 'Aircraft', 'Add an aircraft');
    await addAircraft(desk, 'SP-TWO');
    await desk.getByRole('switch', { name: 'Introductory flights' }).click();
    await see(desk, 'times after dark');
    await press(desk, 'Save');
    await see(desk, 'SP-TWO');

    await openTab(desk, 'Staff');
    await press(desk, /^Add an instructor/);
    instructor = await enrol(desk, await openApp(null), 'Ida Teacher');
    await openTab(instructor, 'Students');
    await see(instructor, 'Nobody here yet');

    await openTab(desk, 'Staff');
    await press(desk, /^Add a student or pilot/);
    student = await enrol(desk, await openApp(null), 'Sam Learner');
    await openTab(student, 'Training');
    await see(student, 'No syllabus yet');
    await openTab(student, 'Wallet');
    await see(student, 'No hours yet');
    await press(desk, 'Training and instructors', /^Assigned instructors/);
    await desk.getByRole('checkbox', { name: 'Ida Teacher' }).click();
    await press(desk, 'Save');
    await see(desk, 'No syllabus yet');
    await press(desk, 'Back', /^Wallet/);
    await sellHours(desk, 3);

    await openTab(desk, 'Staff');
    await press(desk, 'People', 'Add a person');
    await choose(desk, 'Pilot');
    pilot = await enrol(desk, await openApp(null), 'Pia Hirer');
    await press(desk, /^Wallet/);
    await sellHours(desk, 1);
  });

  await test.step('members book, and the instructor confirms', async () => {
    await openTab(student, 'Calendar');
    await press(student, 'Next day', 'Next day');
    await press(student, 'SP-ONE, Free, 09:00–10:00', 'Book');
    await press(student, 'SP-ONE, Free, 11:00–12:00', 'Book');
    await press(student, 'Next day', 'SP-ONE, Free, 10:00–11:00', 'Book');
    await press(student, 'SP-ONE, Free, 11:00–12:00');
    await see(student, 'The wallet is 1 h short');
    await press(student, 'Open the wallet');
    await expect(fact(student, 'Held for bookings')).toContainText('3 h');

    await openTab(pilot, 'Calendar');
    await press(pilot, 'Next day', 'SP-TWO, Free, 10:00–11:00', 'Book');

    await openTab(instructor, 'Dashboard');
    await press(instructor, /Flights to confirm/);
    for (const when of [/Wed.*09:00/, /Wed.*11:00/, /Thu.*10:00/]) {
      await press(instructor, when, 'Confirm');
      await see(instructor, /^Confirmed$/);
      await press(instructor, 'Back');
    }
    await see(instructor, 'Nothing to confirm');
  });

  await test.step('Tuesday: the pilot overruns the wallet, and staff settle it', async () => {
    setClock(11, '11:30');
    await openTab(pilot, 'Dashboard');
    await press(
      pilot,
      /Flights to complete/,
      /Tue 11 Jun/,
      'Complete the flight',
    );
    await fillTime(pilot, 'Solo', 80);
    await press(pilot, 'Complete and log', 'That is right');
    await see(pilot, 'Open the log entry');
    await openTab(pilot, 'Wallet');
    await see(pilot, 'Debt: 20 min');

    await openTab(desk, 'Dashboard');
    await press(desk, /^Wallets in debt/, /Pia Hirer.*Debt: 20\smin/);
    await sellHours(desk, 2);
    await openTab(pilot, 'Dashboard');
    await see(pilot, /^1\sh 40\smin$/);
    await openTab(pilot, 'Wallet');
    await see(pilot, 'Debt of 20 min paid');
    await expectBalance(pilot, '1 h 40 min');
  });

  await test.step('Wednesday: an aircraft is grounded, and its lessons move', async () => {
    setClock(12, '07:30');
    await openTab(instructor, 'Calendar');
    await press(instructor, 'Blocks', 'New block');
    await pick(instructor, 'Aircraft', 'SP-ONE');
    await fill(instructor, { Reason: 'Flat tyre' });
    await press(instructor, 'Block');
    await see(instructor, '2 bookings are displaced');
    await press(instructor, /09:00–10:00/);
    await see(instructor, 'only staff can cancel or move');

    await openTab(student, 'Dashboard');
    await press(student, /09:00–10:00.*Displaced/);
    await see(student, /Reason: Flat tyre\s+The school's staff see it/);
    await press(student, 'Back');

    await openTab(desk, 'Dashboard');
    await press(desk, /Flights to move/);
    for (const when of [/09:00–10:00/, /11:00–12:00/]) {
      await press(desk, when, 'Move');
      await pick(desk, 'Aircraft', 'SP-TWO');
      await press(desk, 'Move');
      await see(desk, 'Show in the calendar');
      await press(desk, 'Back');
    }
    await see(desk, 'No displaced bookings');
  });

  await test.step('the instructor files both, through a lost connection', async () => {
    setClock(12, '12:15');
    await openTab(instructor, 'Dashboard');
    await press(
      instructor,
      /Flights to complete/,
      /09:00–10:00/,
      'Complete the flight',
    );
    await fillTime(instructor, 'Dual', 55);
    await choose(instructor, 'Good');
    await goOffline(instructor);
    await press(instructor, 'Complete and log');
    await see(instructor, 'Your draft is kept');
    await goOnline(instructor);
    await press(instructor, 'Complete and log');
    await see(instructor, 'Open the log entry');
    await press(
      instructor,
      'Back',
      /11:00–12:00/,
      'Complete the flight',
      'Complete and log',
    );

    await press(instructor, 'Open the log entry', 'Amend');
    await fillTime(instructor, 'Dual', 45);
    await fill(instructor, { Reason: 'Misread the meter' });
    await press(instructor, 'Save');
    await see(instructor, 'Before: dual 1 h');
  });

  await test.step("Thursday: staff cancel for weather, and the student's hours add up", async () => {
    setClock(13, '08:00');
    await openTab(desk, 'Calendar');
    await press(desk, /^SP-ONE, Booked, 10:00–11:00/, 'Cancel');
    await choose(desk, 'Weather');
    await press(desk, 'Cancel booking');
    await see(desk, 'Cancelled by');

    await student.reload();
    await press(student, /^Notifications/);
    await see(student, /cancelled/i);
    await openTab(student, 'Wallet');
    await expectBalance(student, '1 h 20 min');
    await openTab(student, 'Calendar');
    await button(student, 'SP-ONE, Free, 10:00–11:00').waitFor();
    await goOffline(student);
    await press(student, 'SP-ONE, Free, 10:00–11:00');
    await see(student, 'You are offline');
    await expect(button(student, 'Book')).toBeDisabled();
    await openTab(student, 'Wallet');
    await student.reload();
    await see(student, /^Offline. Updated/);
    await expectBalance(student, '1 h 20 min');
    await openTab(student, 'More');
    await press(student, 'Flight log');
    await see(student, '2 flights');
    await goOnline(student);
  });

  await test.step('Friday: the guest asks for a flight, and staff confirm it', async () => {
    setClock(14, '18:00');
    await guest.reload();
    await press(guest, 'Book an introductory flight');
    await choose(guest, '10:00');
    await fill(guest, {
      Name: 'Gus Visitor',
      'E-mail or phone': '600 100 200',
      'Passenger weight': '80',
    });
    await guest.getByRole('checkbox').click();
    await press(guest, 'Request the flight');
    const refCode = await guest
      .getByRole('heading', { name: /^[A-Z0-9]{6}$/ })
      .innerText();
    await press(guest, 'Done');

    await openTab(desk, 'Dashboard');
    await press(desk, /^Introductory flights/, /Gus Visitor/, 'Confirm');
    await pick(desk, 'Instructor', 'Ida Teacher');
    await press(desk, 'Confirm');
    await see(desk, /^Confirmed$/);

    await press(
      guest,
      'Book an introductory flight',
      'I already have a reference code',
    );
    await fill(guest, {
      'Reference code': refCode,
      'E-mail or phone': '600100200',
    });
    await press(guest, 'Find my request');
    await see(guest, 'The school has confirmed your flight');
    await openTab(instructor, 'Dashboard');
    await button(
      instructor,
      /Gus Visitor.*Introductory flight · 80 kg/,
    ).waitFor();
    await press(
      instructor,
      /^Notifications/,
      /Flight booked.*Introductory flight/,
    );
    await see(instructor, 'Saturday');
  });

  await test.step('Saturday: the guest flies and becomes a client', async () => {
    setClock(15, '11:15');
    await press(desk, 'Back', /Gus Visitor/, 'Mark as flown', /Open the lead/);
    await choose(desk, 'Won');
    await press(desk.getByRole('dialog'), 'Make a client');
    await openTab(desk, 'Staff');
    await press(desk, 'Clients');
    await see(desk, 'Gus Visitor');
    await expect(button(desk, /Gus Visitor/)).toHaveCount(1);

    await openTab(desk, 'Staff');
    await press(
      desk,
      'Introductory flights',
      /Gus Visitor/,
      /^Erase/,
      'Delete',
    );
    await see(desk, 'No requests yet');
  });

  await test.step('Sunday: staff post news, and the pilot leaves the school', async () => {
    setClock(16, '10:00');
    await openTab(desk, 'More');
    await press(desk, /^News/, 'Write a post');
    await fill(desk, { Title: 'Our first week', Text: 'Thank you all.' });
    await press(desk, 'Publish', /Our first week/);

    await openTab(pilot, 'More');
    await press(
      pilot,
      'Profile and settings',
      'Request account deletion',
      'Send request',
    );
    await see(pilot, 'Requested on 16 Jun 2030');
    await openTab(desk, 'Dashboard');
    await press(desk, /^Deletion requests/, /Pia Hirer/);
    await see(desk, 'Balance: 1 h 40 min');
    await press(desk, 'Delete this account', 'Delete');
    await see(desk, 'No requests');
    await pilot.reload();
    await see(pilot, 'Your session has ended');
  });
});
