import { screen } from '@testing-library/react-native';
import { launchApp, press } from './support/app';
import { startRealSchool } from './support/realSchool';

let school;

beforeAll(async () => {
  school = await startRealSchool({ now: '2030-06-12T07:00:00Z' });
});
afterAll(() => school.close());

test('the phone build draws the day and the week, and books a free cell', async () => {
  const aircraft = await school.addAircraft({ registration: 'SP-ONE' });
  const pilot = await school.addPerson('pilot', { minutes: 60 });
  await school.staff.ok.post('/blocks', {
    aircraftId: aircraft.id,
    ...(await school.span(1, '12:00', '18:00')),
    reason: 'Inspection',
  });
  await launchApp(school, pilot);
  await press('Calendar', 'tab');
  await press('Show the week');
  await press('SP-ONE, Thursday 13 June, 8 h free, Blocked');
  await press('SP-ONE, Free, 10:00–11:00');
  await press('Book');

  expect(
    await screen.findByRole('button', { name: /^SP-ONE, Yours, 10:00–11:00/ }),
  ).toBeOnTheScreen();
  expect((await pilot.ok.get('/bookings')).items).toMatchObject([
    await school.span(1, '10:00', '11:00'),
  ]);
});
