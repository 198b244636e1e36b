import { screen, waitFor } from '@testing-library/react-native';
import { AxiosError, getAdapter } from 'axios';
import { client } from '../src/services/api';
import { refreshReads } from '../src/services/queryClient';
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

describe('a booking whose answer is lost', () => {
  /** The server makes the booking, and the app times out. */
  async function bookUnanswered(registration, minutes) {
    await school.addAircraft({ registration });
    const student = await school.addPerson('student', { minutes });
    await launchApp(school, student);
    await press('Calendar', 'tab');
    await press(`${registration}, Free, 10:00–11:00`);

    const { adapter } = client.defaults;
    client.defaults.adapter = async config => {
      const reply = await getAdapter(adapter)(config);
      if (config.method !== 'post') {
        return reply;
      }
      client.defaults.adapter = adapter;
      throw new AxiosError('timeout', 'ECONNABORTED', config);
    };
    await press('Book');
    await screen.findByText(/took too long/);
    return async () => (await student.ok.get('/bookings')).items;
  }

  test('is not made again when the form is changed', async () => {
    const listBookings = await bookUnanswered('SP-TWO', 600);
    await press(/^Start/);
    await press('15:00', 'radio');
    await press('Book');

    await screen.findByText(/An entry with other details was saved/);
    await press('Do not add');
    await screen.findByText(/Only your earlier entry is saved/);
    expect(await listBookings()).toHaveLength(1);
  });

  test('can be retried, although it now holds the last minutes', async () => {
    const listBookings = await bookUnanswered('SP-TRI', 60);
    await refreshReads();
    await screen.findByText(/short/);
    await press('Book');

    await waitFor(() =>
      expect(screen.queryByRole('button', { name: 'Book' })).toBeNull(),
    );
    expect(await listBookings()).toHaveLength(1);
  });
});
