import {
  clockIn,
  clockToMinute,
  dateIn,
  instantAt,
  shiftDate,
  toIsoSpan,
} from '@flight-school/domain/time';
import { axisOf, mondayOf, nightsIn } from '../src/utils/calendar/dayAxis';
import { cellsIn, gapsIn } from '../src/utils/calendar/freeTime';
import { prefill } from '../src/utils/calendar/prefill';
import { entriesOf, isFree, toSchedule } from '../src/utils/calendar/schedule';

const DATE = '2030-06-14';
const school = {
  timeZone: 'Europe/Warsaw',
  opensAt: '07:00',
  closesAt: '13:00',
};
const fleet = [
  { id: 'big', type: 'C172' },
  { id: 'one', type: 'C152' },
  { id: 'two', type: 'C152' },
];

const at = (clock, date = DATE) =>
  instantAt(date, clockToMinute(clock), school.timeZone);
const span = (from, to) => ({ start: at(from), end: at(to) });
const clocks = ({ start, end }) =>
  [start, end].map(instant => clockIn(instant, school.timeZone)).join('-');
const slot = (aircraftId, instructorId, from, to) => ({
  aircraftId,
  instructorId,
  ...toIsoSpan(span(from, to)),
});
const own = booking => ({
  ...booking,
  id: 'mine',
  userId: 'me',
  userName: 'Me',
  status: 'confirmed',
});
const scheduleOf = (parts = {}) =>
  toSchedule({ bookings: [], busy: [], blocks: [], mine: [], ...parts }, 'me');
const axis = axisOf(DATE, school, scheduleOf());

describe('a schedule', () => {
  test("shows the reader's own flight once, and lets it be moved over itself", () => {
    const lesson = slot('one', 'ida', '09:00', '10:00');
    const schedule = scheduleOf({ bookings: [lesson], mine: [own(lesson)] });
    for (const id of ['one', 'ida', 'me']) {
      expect(entriesOf(schedule, id, axis)).toMatchObject([{ kind: 'own' }]);
    }
    expect(isFree(schedule, 'one', span('09:30', '10:30'))).toBe(false);
    expect(isFree(schedule, 'one', span('09:30', '10:30'), 'mine')).toBe(true);
    expect(isFree(schedule, 'one', span('10:00', '11:00'))).toBe(true);
  });

  test("shows an instructor's hire once in their row, named or not", () => {
    const hire = slot('one', null, '09:00', '10:00');
    const busy = [{ ...hire, instructorId: 'ida' }];
    for (const booking of [hire, { ...own(hire), userId: 'ida' }]) {
      const schedule = scheduleOf({ bookings: [booking], busy });
      expect(entriesOf(schedule, 'ida', axis)).toHaveLength(1);
    }
  });

  test('closes every row for a block on the whole school', () => {
    const schedule = scheduleOf({
      blocks: [slot(null, null, '09:00', '10:00')],
    });
    expect(isFree(schedule, 'any', span('09:45', '10:15'))).toBe(false);
  });
});

describe('free time', () => {
  const cells = (taken, now = 0) =>
    gapsIn(axis.opening, taken, now).flatMap(gap => cellsIn(gap, axis));

  test('is cut at the hours, with no piece too short to book', () => {
    const free = cells([span('07:15', '08:45'), span('11:15', '12:30')]);
    expect(free.map(clocks)).toEqual([
      '08:45-10:00',
      '10:00-11:15',
      '12:30-13:00',
    ]);
    expect(free.map(cell => clocks({ ...cell, end: cell.offeredEnd }))).toEqual(
      ['08:45-09:45', '10:00-11:00', '12:30-13:00'],
    );
  });

  test('keeps to steps round the present and round a block with a booking inside', () => {
    const taken = [span('10:10', '12:05'), span('10:30', '11:00')];
    expect(cells(taken, at('09:01')).map(clocks)).toEqual([
      '09:15-10:00',
      '12:15-13:00',
    ]);
  });
});

describe('the axis', () => {
  test('widens for a flight outside the present opening hours', () => {
    const schedule = scheduleOf({
      bookings: [slot('one', null, '14:00', '15:30')],
    });
    expect(clocks(axisOf(DATE, school, schedule))).toBe('07:00-15:30');
  });

  test('is dark before sunrise and after sunset, given coordinates', () => {
    const day = {
      start: at('07:00', '2030-12-21'),
      end: at('21:00', '2030-12-21'),
    };
    expect(
      nightsIn(day, { latitude: 52.27, longitude: 20.91 }).map(clocks),
    ).toEqual(['07:00-07:45', '15:30-21:00']);
    expect(nightsIn(day, { latitude: null, longitude: null })).toEqual([]);
  });

  test('counts Sunday to the week before', () => {
    expect(['2030-06-16', '2030-06-17'].map(mondayOf)).toEqual([
      '2030-06-10',
      '2030-06-17',
    ]);
  });
});

describe('a new booking', () => {
  const usual = { instructorId: 'ida', exerciseId: 'stalls' };
  const draft = (parts, wish, now = 0) =>
    prefill(
      { schedule: scheduleOf(parts), fleet, school, now },
      { userId: 'me', date: DATE, ...wish },
      usual,
    );
  const bookings = [slot('one', 'ida', '07:00', '09:30')];

  test('has the usual instructor only when free', () => {
    const from = (start, end) =>
      draft({ bookings }, { aircraftId: 'two', span: span(start, end) });
    expect(from('10:00', '11:00')).toMatchObject(usual);
    expect(from('09:00', '10:00').instructorId).toBeNull();
  });

  test("gets a free aircraft of the member's type", () => {
    const flown = slot('one', null, '12:00', '13:00');
    const parts = { bookings: [...bookings, flown], mine: [own(flown)] };
    expect(draft(parts, { span: span('08:00', '09:00') }).aircraftId).toBe(
      'two',
    );
    expect(draft(parts, { span: span('10:00', '11:00') }).aircraftId).toBe(
      'one',
    );
  });

  test("with no time takes the instructor's first free hour, or the next morning", () => {
    expect(draft({ bookings }, {})).toMatchObject(span('09:30', '10:30'));
    expect(draft({}, {}, at('12:10')).start).toBe(at('07:00', '2030-06-15'));
  });
});

test.each([
  'Europe/Warsaw',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
])('a time of day in %s reads the same on its clocks all year', zone => {
  for (let day = 0; day < 365; day++) {
    const date = shiftDate('2030-01-01', day);
    // No zone's clocks skip these.
    for (const clock of ['01:00', '03:00', '12:00', '23:45']) {
      const instant = instantAt(date, clockToMinute(clock), zone);
      expect([dateIn(instant, zone), clockIn(instant, zone)]).toEqual([
        date,
        clock,
      ]);
    }
  }
});
