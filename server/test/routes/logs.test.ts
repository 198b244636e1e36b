import { expect, onTestFinished, test, vi } from 'vitest';
import { httpClient } from '../support/client';
import { openSchool } from '../support/engines';
import { startMailbox } from '../support/mailbox';
import { spawnServer } from '../support/process';
import { PASSWORD } from '../support/school';
import { startWeatherSource } from '../support/weatherSource';

test('the fullest log holds no token, code, key or password', async () => {
  const school = await openSchool({ now: undefined });
  const mailbox = await startMailbox();
  // Stands for a weather source and a CRM that fail, repeating what they were sent.
  const failing = await startWeatherSource();
  failing.reply = response =>
    response
      .writeHead(500)
      .end(JSON.stringify([response.req.url, response.req.headers]));
  const server = await spawnServer({
    ...school.location.env,
    ...mailbox.env,
    LOG_LEVEL: 'debug',
    METAR_URL: `${failing.url}?key=weather-secret`,
    ODOO_URL: new URL(failing.url).origin,
    ODOO_API_KEY: 'odoo-secret',
  });
  onTestFinished(async () => {
    await server.stop();
    failing.close();
    await mailbox.close();
  });
  const guest = httpClient(server.origin);
  const { id, email } = school.staff;

  await guest.post('/auth/sign-in', { email, password: 'wrong-secret' });
  await guest.post('/auth/sign-in', { email: 7, password: 'malformed-secret' });
  await guest.ok.post('/auth/code', { email });
  await vi.waitFor(() => expect(mailbox.letters).toHaveLength(1), 20_000);
  const [mailed] = /\b\d{6}\b/.exec(mailbox.letters[0].text);
  const { token } = await guest.ok.post('/auth/sign-in', {
    email,
    code: mailed,
  });
  const staff = httpClient(server.origin, token);
  await staff.ok.post('/auth/password', {
    currentPassword: PASSWORD,
    password: 'new-secret',
  });
  const issued = await staff.ok.post(`/staff/users/${id}/code`, {});
  await staff.ok.post(
    '/staff/users',
    {
      name: 'Ola',
      email: 'ola@school.example',
      role: 'pilot',
      password: 'first-secret',
    },
    { 'idempotency-key': 'idempotency-secret' },
  );
  await staff.get('/nothing?token=query-secret');
  await staff.get('/bookings/%?token=query-secret');
  expect((await staff.get('/weather/metar')).status).toBe(204);
  expect((await staff.post('/staff/crm/refresh', {})).status).toBe(502);

  const { stdout, stderr } = await server.stop();
  expect(stdout).toContain('"route":"/auth/sign-in"');
  const log = stdout + stderr;
  for (const secret of ['-secret', PASSWORD, token]) {
    expect(log).not.toContain(secret);
  }
  // Timings and process ids can hold any six digits, but not as text.
  const texts = log.match(/"(\\.|[^"\\])*"/g).join();
  expect(texts).not.toContain(mailed);
  expect(texts).not.toContain(issued.code);
});
