import { clockIn } from '@flight-school/domain/time';

export const WARSAW = { latitude: 52.27, longitude: 20.91 };

/** A school with one aircraft for introductory flights. Times are tomorrow's unless `start` is given. */
export async function withIntros(opening) {
  const school = await opening;
  const aircraft = await school.addAircraft({ intro: true });
  let guests = 0;
  const body = (time, fields) => ({
    name: 'Zofia Żak',
    contact: `guest${++guests}@mail.example`,
    weightKg: 64,
    consent: true,
    start: school.at(1, time),
    ...fields,
  });
  const clocks = ({ slots }) =>
    slots.map(({ start }) => clockIn(Date.parse(start), 'Europe/Warsaw'));
  return {
    ...school,
    aircraft,
    body,
    clocks,
    ask: (time, fields, headers) =>
      school.guest.post('/intro/bookings', body(time, fields), headers),
    request: (time, fields) =>
      school.guest.ok.post('/intro/bookings', body(time, fields)),
    decide: ({ id }, verb, plan) =>
      school.staff.post(`/staff/intro-bookings/${id}/${verb}`, plan),
    freeTimes: async (date = school.day(1)) =>
      clocks(await school.guest.ok.get(`/intro/slots?date=${date}`)),
    hire: (member, from, to) =>
      member.post('/bookings', {
        aircraftId: aircraft.id,
        ...school.span(1, from, to),
      }),
    list: async () =>
      (await school.staff.ok.get('/staff/intro-bookings')).items,
    leads: async () =>
      (await school.staff.ok.get('/staff/sync')).changes
        .filter(({ entity }) => entity === 'lead')
        .map(({ record }) => record),
  };
}

export const refusal = (status, code) => ({ status, body: { code } });
