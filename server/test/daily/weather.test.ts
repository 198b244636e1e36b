import { MINUTE_MS } from '@flight-school/domain/time';
import { describe, expect, onTestFinished, test } from 'vitest';
import { readMetar } from '../../src/features/weather/readMetar';
import { MONDAY, onBothEngines, openSchool } from '../support/engines';
import { startWeatherSource } from '../support/weatherSource';

const BODY = '31012KT 8000 -RA BKN012 11/09 Q1004';
const REPORT = `EPBC 030530Z ${BODY}`;
const OBSERVED = '2030-06-03T05:30:00.000Z';

describe('reading a reply', () => {
  const read = (reply, now = MONDAY, station = 'EPBC') =>
    readMetar(reply, station, Date.parse(now));

  test.each([
    ['a bare report', `${REPORT}\n`, REPORT],
    ['a prefix and a closing sign', `METAR ${REPORT}=`, `METAR ${REPORT}`],
    ['a corrected special', `SPECI COR ${REPORT}`, `SPECI COR ${REPORT}`],
    [
      'COR after the time',
      `EPBC 030530Z COR ${BODY}`,
      `EPBC 030530Z COR ${BODY}`,
    ],
    ['NIL in the remarks', `${REPORT} RMK CB NIL`, `${REPORT} RMK CB NIL`],
    ['a wrapped line', `EPBC 030530Z\r\n   ${BODY}\r\n`, REPORT],
    ['a byte order mark', `\uFEFF${REPORT}`, REPORT],
    [
      'several reports',
      `EPBC 030500Z CAVOK\n${REPORT}\nEPWA 030600Z CAVOK`,
      REPORT,
    ],
    ['reports on one line', `EPBC 030500Z CAVOK= ${REPORT}=`, REPORT],
    ['a date line', `2030/06/03 05:30\n${REPORT}`, REPORT],
    ['carriage returns alone', `2030/06/03 05:30\r${REPORT}`, REPORT],
    [
      'an object',
      JSON.stringify({
        station: 'EPBC',
        raw: REPORT,
        observedAt: '2030-06-03T07:30:00+02:00',
      }),
      REPORT,
    ],
    [
      'an array',
      JSON.stringify([
        null,
        {
          rawOb: REPORT,
          obsTime: Date.parse(OBSERVED) / 1000,
          reportTime: MONDAY,
        },
      ]),
      REPORT,
    ],
  ])('accepts %s', (_, reply, raw) => {
    expect(read(reply)).toEqual({ station: 'EPBC', raw, observedAt: OBSERVED });
  });

  test.each([
    '',
    '[]',
    '{}',
    'EPBC NIL=',
    'EPBC 030530Z NIL',
    'METAR EPBC 030530Z AUTO NIL=',
    'EPBC 030530Z',
    `EPBC 03053Z ${BODY}`,
    `EPBC 320530Z ${BODY}`,
    `EPBC 032430Z ${BODY}`,
    `EPWA 030530Z ${BODY}`,
    'TAF EPBC 030500Z 0306/0315 31012KT',
    '<html><body>Not found</body></html>',
    JSON.stringify({ raw: 'No reports', observedAt: OBSERVED }),
  ])('finds no report in %j', reply => {
    expect(read(reply)).toBeUndefined();
  });

  test.each([
    ['312330Z', '2030-01-01T00:10Z', '2029-12-31T23:30'],
    ['302330Z', '2030-03-01T00:10Z', '2030-01-30T23:30'],
    ['010000Z', '2030-06-30T23:55Z', '2030-07-01T00:00'],
    ['040530Z', MONDAY, '2030-05-04T05:30'],
  ])('dates %s read at %s as %s', (group, now, expected) => {
    expect(read(`EPBC ${group} ${BODY}`, now).observedAt).toContain(expected);
  });

  test('an old report under a date line does not pass for a new one', () => {
    expect(read(`2028/02/03 05:30\n${REPORT}`).observedAt).toBe(
      '2028-02-03T05:30:00.000Z',
    );
  });

  test('a station may hold digits', () => {
    expect(read(`K2J3 030530Z ${BODY}`, MONDAY, 'K2J3').station).toBe('K2J3');
  });
});

async function withSource(open = openSchool) {
  const source = await startWeatherSource();
  onTestFinished(source.close);
  const school = await open({ env: { METAR_URL: source.url } });
  const ask = (station = 'EPBC') =>
    school.staff.get(`/weather/metar?station=${station}`);
  return { source, school, ask };
}

onBothEngines('the weather route', open => {
  test('asks the source once a minute for each station, even when it fails', async () => {
    const { source, school, ask } = await withSource(open);
    source.reply = REPORT;
    const replies = await Promise.all([ask(), ask('epbc'), ask()]);
    expect(replies.map(reply => reply.body)).toEqual(
      Array(3).fill({ station: 'EPBC', raw: REPORT, observedAt: OBSERVED }),
    );
    expect((await ask('EPWA')).status).toBe(204);
    expect(source.requests).toEqual(['/EPBC.txt', '/EPWA.txt']);

    source.reply = response => response.writeHead(503).end();
    school.clock.advance(MINUTE_MS - 1);
    expect((await ask()).status).toBe(200);
    school.clock.advance(1);
    expect([(await ask()).status, (await ask()).status]).toEqual([204, 204]);
    expect(source.requests).toHaveLength(3);
  });

  test('has no data without a source', async () => {
    const school = await open();
    expect(await school.staff.get('/weather/metar')).toMatchObject({
      status: 204,
      body: '',
    });
  });
});

test.each([
  ['an empty body', ''],
  ['a 204', response => response.writeHead(204).end()],
  [
    'an error page that holds a report',
    response => response.writeHead(500).end(REPORT),
  ],
  ['broken JSON', '[{"rawOb":'],
  ['an oversized reply', `${REPORT}\n`.repeat(20_000)],
  ['a dropped connection', response => response.destroy()],
  ['a reply that never ends', response => response.write(REPORT)],
])(
  '%s from the source is a 204',
  async (_, reply) => {
    const { source, ask } = await withSource();
    source.reply = reply;
    expect((await ask()).status).toBe(204);
  },
  20_000,
);

test('guests and malformed stations never reach the source', async () => {
  const { source, school, ask } = await withSource();
  expect((await school.guest.get('/weather/metar')).status).toBe(401);
  for (const station of ['', 'EP', 'EPBC1', '..%2Fa']) {
    expect((await ask(station)).status).toBe(400);
  }
  expect(source.requests).toEqual([]);
});

test('the demo marks its report as a sample', async () => {
  const school = await openSchool({ demo: true });
  const metar = await school.staff.ok.get('/weather/metar');
  expect(metar).toEqual({
    ...readMetar(metar.raw, 'EPBC', Date.parse(MONDAY)),
    sample: true,
  });
}, 30_000);
