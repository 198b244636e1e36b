import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { injectingClient } from '../support/client';
import { openSchool } from '../support/engines';
import { outcome } from '../support/flying';

const LIMIT = 5;
const TOO_MANY = [429, 'too_many_requests'];
const limited = env => openSchool({ env: { RATE_LIMIT: `${LIMIT}`, ...env } });

async function useUp(call, status) {
  for (let count = 0; count < LIMIT; count++) {
    expect((await call(count)).status).toBe(status);
  }
}

test('the rate limit stops one member, not the school behind the same address', async () => {
  const school = await limited();
  const eager = await school.addPerson('student');
  const other = await school.addPerson('student');
  await useUp(count => eager.get(count % 2 ? '/me' : '/wallet'), 200);

  const refusal = await eager.get('/log');
  expect(await outcome(refusal)).toEqual(TOO_MANY);
  expect(Number(refusal.headers['retry-after'])).toBeGreaterThan(0);
  const secondPhone = await school.person(eager.email);
  expect(await outcome(secondPhone.get('/me'))).toEqual(TOO_MANY);
  expect((await other.get('/me')).status).toBe(200);
  expect((await school.guest.get('/health')).status).toBe(200);
});

test.each([
  ['an open route', '/school', 200],
  ['a wrong token', '/me', 401],
  ['an unknown path', '/nothing', 404],
])(
  '%s counts against the address, and members carry on',
  async (_, path, status) => {
    const school = await limited();
    const stranger = injectingClient(school.app, 'wrong');
    await useUp(() => stranger.get(path), status);
    expect(await outcome(stranger.get(path))).toEqual(TOO_MANY);
    expect((await school.staff.get('/me')).status).toBe(200);
  },
);

test('a forwarded address counts only from a trusted proxy, an IPv6 /64 as one', async () => {
  const from = ({ guest }, address) =>
    guest.get('/school', undefined, { 'x-forwarded-for': address });
  const direct = await limited();
  await useUp(count => from(direct, `192.0.2.${count}`), 200);
  expect(await outcome(from(direct, '192.0.2.99'))).toEqual(TOO_MANY);

  const proxied = await limited({ TRUST_PROXY: '127.0.0.1' });
  await useUp(count => from(proxied, `2001:db8::${count}`), 200);
  expect(await outcome(from(proxied, '2001:db8::99'))).toEqual(TOO_MANY);
  expect((await from(proxied, '192.0.2.1')).status).toBe(200);
  expect((await from(proxied, 'unknown')).status).toBe(200);
});

test('odd paths and broken HTTP get the usual kind of refusal', async () => {
  const school = await openSchool();
  const { port } = new URL(await school.listen());
  async function answerTo(line, header = 'accept: */*') {
    const socket = connect(port, '127.0.0.1');
    await once(socket, 'connect');
    socket.write(
      `${line} HTTP/1.1\r\nhost: school\r\nconnection: close\r\n${header}\r\n\r\n`,
    );
    const [head, body] = (await text(socket)).split('\r\n\r\n');
    return [Number(head.split(' ')[1]), JSON.parse(body).code];
  }

  expect(await answerTo('GET /bookings/%')).toEqual([400, 'invalid']);
  expect(await answerTo('GET /bookings/%ff')).toEqual([400, 'invalid']);
  expect(await answerTo('GET //health')).toEqual([404, 'not_found']);
  expect(await answerTo('PUT /health')).toEqual([404, 'not_found']);
  expect(await answerTo('GET /%73taff/users')).toEqual([401, 'unauthorized']);
  expect(await answerTo('GET /staff?a')).toEqual([401, 'unauthorized']);
  expect(await answerTo('GET /two words')).toEqual([400, 'invalid']);
  expect(await answerTo('GET /me', `cookie: ${'a'.repeat(17_000)}`)).toEqual([
    431,
    'too_large',
  ]);
});
