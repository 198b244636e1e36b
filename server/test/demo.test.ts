import { expect, test } from 'vitest';
import { openSchool } from './support/engines';
import { spawnServer } from './support/process';
import { httpClient } from './support/client';

test.each([
  '2030-01-01T00:10:00Z',
  '2030-03-31T11:00:00Z',
  '2030-10-26T21:50:00Z',
])('the demo of %s has a busy week and a flight to complete', async now => {
  const school = await openSchool({ demo: true, now });
  const student = await school.person('student@demo.example');
  const instructor = await school.person('instructor@demo.example');

  const week = await student.ok.get(
    `/calendar?from=${school.day(0)}&to=${school.day(6)}`,
  );
  expect(week.bookings.length).toBeGreaterThan(50);
  expect(
    (await instructor.ok.get('/bookings?list=to_close')).items,
  ).toMatchObject([{ userId: student.id }]);
  expect((await student.ok.get('/wallet')).availableMin).toBeGreaterThan(300);
  expect((await student.ok.get('/log')).items.length).toBeGreaterThan(10);
});

test("the demo command ignores a real school's settings", async () => {
  const real = await openSchool();
  const demo = await spawnServer(
    { ...real.location.env, HOST: '127.0.0.2' },
    'demo',
  );
  try {
    const { demo: marked } = await httpClient(demo.origin).ok.get('/school');
    expect(marked.accounts.map(account => account.role)).toEqual([
      'student',
      'pilot',
      'instructor',
      'staff',
    ]);
    const { email } = marked.accounts[0];
    await httpClient(demo.origin).ok.post('/auth/sign-in', {
      email,
      password: marked.password,
    });
    expect((await real.staff.ok.get('/staff/users')).items).toHaveLength(1);
  } finally {
    expect((await demo.stop()).code).toBe(0);
  }
});
