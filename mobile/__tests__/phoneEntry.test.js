// The browser has all of these built in, so only this test would miss a polyfill.
const { AppRegistry, NativeModules } = require('react-native');
const { randomBytes } = require('node:crypto');

const NOT_IN_HERMES = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];

beforeAll(() => {
  delete global.crypto;
  NOT_IN_HERMES.forEach(name => delete Intl[name]);
  delete Intl.NumberFormat.prototype.formatToParts;
  Intl.DateTimeFormat.prototype.formatToParts = undefined;
  Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', {
    value: () => 'a date with no offset',
  });
  NativeModules.RNGetRandomValues = {
    getRandomBase64: length => randomBytes(length).toString('base64'),
  };
  require('../index');
  // Otherwise the library thinks it is in a debugger, and uses Math.random.
  global.RN$Bridgeless = true;
});

test('registers the app', () => {
  expect(AppRegistry.getAppKeys()).toContain('FlightSchool');
});

test('has random bytes for ids', () => {
  const draw = () => global.crypto.getRandomValues(new Uint8Array(16)).join();
  expect(draw()).not.toBe(draw());
});

test('picks Polish plurals', () => {
  const i18n = require('../i18n').default;
  i18n.addResources('pl', 'test', {
    flights_one: 'lot',
    flights_few: 'loty',
    flights_many: 'lotów',
  });
  expect(
    [1, 2, 5, 22].map(count =>
      i18n.t('flights', { ns: 'test', lng: 'pl', count }),
    ),
  ).toEqual(['lot', 'loty', 'lotów', 'loty']);
});

test.each([
  ['Europe/Warsaw', '2030-03-31', '01:00', '2030-03-31T00:00:00.000Z'],
  ['Europe/Warsaw', '2030-03-31', '03:00', '2030-03-31T01:00:00.000Z'],
  ['Europe/Warsaw', '2030-10-27', '08:00', '2030-10-27T07:00:00.000Z'],
  ['Europe/London', '2030-01-10', '08:00', '2030-01-10T08:00:00.000Z'],
  ['America/St_Johns', '2030-07-01', '08:00', '2030-07-01T10:30:00.000Z'],
])('knows the clocks of %s on %s at %s', (zone, date, clock, iso) => {
  const time = require('@flight-school/domain/time');
  const instant = time.instantAt(date, time.clockToMinute(clock), zone);
  expect(time.toIso(instant)).toBe(iso);
  expect(time.clockIn(instant, zone)).toBe(clock);
});
