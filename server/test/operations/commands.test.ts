import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { request } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../../src/settings';
import { httpClient } from '../support/client';
import { onBothEngines, openSchool } from '../support/engines';
import { createLocation } from '../support/location';
import { freePort } from '../support/postgres';
import { runCommand, spawnServer } from '../support/process';
import { PASSWORD } from '../support/school';

const INIT = [
  'init',
  '--name',
  'Aeroklub Łódź',
  '--time-zone',
  'Europe/Warsaw',
  '--station',
  'epll',
  '--staff-name',
  'Ola',
  '--staff-email',
  ' Ola@School.example',
];

async function emptyLocation(engine) {
  const location = await createLocation(engine);
  onTestFinished(location.remove);
  return location.env;
}

const failsWith = text => ({ code: 1, stderr: expect.stringMatching(text) });

onBothEngines('the commands', (openOnEngine, engine) => {
  test('init makes one empty school, which serve needs', async () => {
    const env = { ...(await emptyLocation(engine)), STAFF_PASSWORD: PASSWORD };
    expect(await runCommand(['serve'], env)).toMatchObject(
      failsWith(/Run "flight-school init"/),
    );
    expect((await runCommand(INIT, env)).code).toBe(0);
    expect(await runCommand(INIT, env)).toMatchObject(
      failsWith(/already holds a school/),
    );

    const server = await spawnServer(env);
    onTestFinished(() => server.stop());
    const { token } = await httpClient(server.origin).ok.post('/auth/sign-in', {
      email: 'ola@school.example',
      password: PASSWORD,
    });
    const staff = httpClient(server.origin, token);
    expect(await staff.ok.get('/school')).toMatchObject({
      name: 'Aeroklub Łódź',
      station: 'EPLL',
      demo: null,
    });
    expect(await staff.ok.get('/directory')).toEqual({
      aircraft: [],
      instructors: [],
      exercises: [],
    });
  });

  test("serve refuses a newer release's database", async () => {
    const school = await openOnEngine();
    await school.services.write(({ db }) =>
      db.insertInto('migrations').values({ name: '999-later' }).execute(),
    );
    expect(await runCommand(['serve'], school.location.env)).toMatchObject(
      failsWith(/newer release/),
    );
  });
});

test('init names each bad option and leaves nothing behind', async () => {
  const env = await emptyLocation('sqlite');
  const bad = INIT.map(
    word => ({ 'Europe/Warsaw': 'Mars/Olympus', epll: 'E' })[word] ?? word,
  );
  expect(await runCommand(bad, env)).toMatchObject(
    failsWith(/--time-zone: .*\n--station: /),
  );
  expect(await runCommand(INIT, env)).toMatchObject(
    failsWith(/Set STAFF_PASSWORD/),
  );
  expect(
    await runCommand(INIT, { ...env, STAFF_PASSWORD: 'short' }),
  ).toMatchObject(failsWith(/8 to 200/));
  expect(readdirSync(env.DATA_DIR)).toEqual([]);
});

test.each([
  ['PORT', 'eighty'],
  ['DATABASE_URL', 'mysql://secret@db/school'],
  ['TRUST_PROXY', 'true'],
  ['METAR_URL', 'https://weather.example/EPWA'],
  ['SMTP_URL', 'smtp://secret@mail.example'],
  ['ODOO_API_KEY', 'secret'],
])('a bad or incomplete %s is named, without its value', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(name);
  expect(() => readSettings({ [name]: value })).not.toThrow('secret');
});

test('a database that does not answer is reported in one line', async () => {
  const DATABASE_URL = `postgres://school:secret@127.0.0.1:${await freePort()}/school`;
  expect(await runCommand(['serve'], { DATABASE_URL })).toMatchObject(
    failsWith(
      /^The database is not available: connect ECONNREFUSED [\d.:]+\n$/,
    ),
  );
});

test('SIGTERM lets a request in flight finish', async () => {
  const school = await openSchool({ now: undefined });
  const server = await spawnServer(school.location.env);
  const sending = request(`${server.origin}/staff/aircraft`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${school.staff.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(sending, 'continue');
  const stopping = server.stop();
  await expect
    .poll(
      () =>
        fetch(`${server.origin}/health`).then(
          () => 'open',
          () => 'closed',
        ),
      { timeout: 20_000 },
    )
    .toBe('closed');

  sending.end(
    JSON.stringify({ registration: 'SP-END', type: 'C152', hourlyRate: 1 }),
  );
  const [reply] = await once(sending, 'response');
  reply.resume();
  expect(reply.statusCode).toBe(201);
  expect((await stopping).code).toBe(0);
  expect((await school.staff.ok.get('/staff/aircraft')).items).toHaveLength(1);
});
