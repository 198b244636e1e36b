import '../i18n';
import { createFormat } from '../src/utils/format';

const english = createFormat('en', 'Europe/Warsaw');
const polish = createFormat('pl', 'Europe/Warsaw');

test("instants are shown in the school's zone, across a clock change too", () => {
  expect(english.dateTime('2030-06-03T22:30:00Z')).toBe('Tue 4 Jun, 00:30');
  expect(
    english.span({
      start: '2030-03-31T00:30:00Z',
      end: '2030-03-31T01:30:00Z',
    }),
  ).toBe('Sun 31 Mar, 01:30–03:30');
  expect(
    english.span({
      start: '2030-06-03T16:00:00Z',
      end: '2030-06-04T08:00:00Z',
    }),
  ).toBe('Mon 3 Jun, 18:00 – Tue 4 Jun, 10:00');
});

test('a plain date never shifts', () => {
  expect(createFormat('en', 'Pacific/Honolulu').date('2030-01-01')).toBe(
    '1 Jan 2030',
  );
});

test('Polish declines its months and marks its numbers', () => {
  expect([polish.month('2030-01-07'), polish.longDay('2030-01-07')]).toEqual([
    'Styczeń 2030',
    'Poniedziałek 7 stycznia',
  ]);
  expect([english.number(12345.5, 2), polish.number(12345.5, 2)]).toEqual([
    '12,345.50',
    '12\u00a0345,50',
  ]);
});

test('durations keep their sign and drop empty parts', () => {
  expect([0, 60, -30, 125].map(english.signedDuration)).toEqual([
    '0\u00a0min',
    '+1\u00a0h',
    '−30\u00a0min',
    '+2\u00a0h 5\u00a0min',
  ]);
  expect(english.hours(-65)).toBe('−1:05');
});

test('Polish inflects May after a day, and not alone', () => {
  expect(polish.date('2030-05-23')).toBe('23 maja 2030');
  expect(polish.longDay('2030-05-23')).toBe('Czwartek 23 maja');
  expect(polish.month('2030-05-23')).toBe('Maj 2030');
});
