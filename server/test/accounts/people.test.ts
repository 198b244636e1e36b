import { DAY_MS, MINUTE_MS } from '@flight-school/domain/time';
import { expect, test } from 'vitest';
import { onBothEngines } from '../support/engines';
import { PASSWORD } from '../support/school';

const refusal = (status, code) => ({ status, body: { code } });

onBothEngines('people', open => {
  test('an address ignores case and surrounding spaces', async () => {
    const { staff, guest } = await open();
    const person = { name: 'Ola', role: 'pilot', password: PASSWORD };
    const added = await staff.post('/staff/users', {
      ...person,
      email: ' Ola@School.example ',
    });
    expect(added).toMatchObject({
      status: 201,
      body: { email: 'ola@school.example' },
    });
    expect(JSON.stringify(added.body)).not.toMatch(/argon|horse/);

    expect(
      await staff.post('/staff/users', {
        ...person,
        email: 'OLA@school.example',
      }),
    ).toMatchObject(refusal(422, 'email_taken'));
    expect(
      await staff.patch(`/staff/users/${staff.id}`, {
        email: 'ola@school.example',
      }),
    ).toMatchObject(refusal(422, 'email_taken'));
    const session = await guest.ok.post('/auth/sign-in', {
      email: 'OLA@SCHOOL.EXAMPLE ',
      password: PASSWORD,
    });
    expect(session.user.id).toBe(added.body.id);
  });

  test('nobody registers or promotes themselves', async () => {
    const school = await open();
    const student = await school.addPerson('student');
    const person = { name: 'Eve', email: 'eve@school.example', role: 'staff' };
    expect((await school.guest.post('/staff/users', person)).status).toBe(401);
    expect((await student.post('/staff/users', person)).status).toBe(403);
    expect(
      await student.ok.patch('/me', {
        role: 'staff',
        name: 'Eve',
        locale: 'pl',
      }),
    ).toMatchObject({ role: 'student', name: student.name, locale: 'pl' });
  });

  test('a role change acts on the very next request', async () => {
    const school = await open();
    const pilot = await school.addPerson('pilot');
    await school.staff.ok.patch(`/staff/users/${pilot.id}`, { role: 'staff' });
    expect((await pilot.get('/staff/users')).status).toBe(200);
    await school.staff.ok.patch(`/staff/users/${pilot.id}`, { role: 'pilot' });
    expect((await pilot.get('/staff/users')).status).toBe(403);
  });

  test('deactivation ends sign-ins for good and keeps the person', async () => {
    const { staff, guest, addPerson } = await open();
    const pilot = await addPerson('pilot');
    const path = `/staff/users/${pilot.id}`;
    const signIn = () =>
      guest.post('/auth/sign-in', { email: pilot.email, password: PASSWORD });

    await staff.ok.patch(path, { active: false });
    expect((await pilot.get('/me')).status).toBe(401);
    expect(await signIn()).toMatchObject(refusal(401, 'wrong_credentials'));
    expect(await staff.ok.get(path)).toMatchObject({
      name: pilot.name,
      active: false,
    });

    await staff.ok.patch(path, { active: true });
    expect((await pilot.get('/me')).status).toBe(401);
    expect((await signIn()).status).toBe(200);
  });

  test.each([{ role: 'pilot' }, { active: false }])(
    'the last staff account refuses %o',
    async change => {
      const { staff } = await open();
      expect(
        await staff.patch(`/staff/users/${staff.id}`, change),
      ).toMatchObject(refusal(422, 'last_staff'));
    },
  );

  test('two staff members who demote each other at once leave one', async () => {
    const { staff, addPerson } = await open();
    const other = await addPerson('staff');
    const replies = await Promise.all([
      staff.patch(`/staff/users/${other.id}`, { role: 'pilot' }),
      other.patch(`/staff/users/${staff.id}`, { role: 'pilot' }),
    ]);
    expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
  });

  test('search ignores case and accents, takes wildcards literally, and pages', async () => {
    const { staff, addPerson } = await open();
    for (const name of ['Łukasz Żak', 'Zofia Żakowska', 'Adam Nowak']) {
      await addPerson('student', { name });
    }
    const first = await staff.ok.get('/staff/users?search=ZAK&limit=1');
    const second = await staff.ok.get(
      `/staff/users?search=ZAK&limit=1&cursor=${first.nextCursor}`,
    );
    expect([...first.items, ...second.items].map(({ name }) => name)).toEqual([
      'Łukasz Żak',
      'Zofia Żakowska',
    ]);
    expect(second.nextCursor).toBeNull();
    expect((await staff.ok.get('/staff/users?search=%25')).items).toEqual([]);
  });
});

onBothEngines('passwords and tokens', open => {
  test('a token lasts while it is used, and expires after 90 idle days', async () => {
    const { staff, clock } = await open();
    for (const [idleMs, status] of [
      [89 * DAY_MS, 200],
      [90 * DAY_MS, 200],
      [90 * DAY_MS + 1, 401],
    ]) {
      clock.advance(idleMs);
      expect((await staff.get('/me')).status).toBe(status);
    }
  });

  test('signing out ends that sign-in alone', async () => {
    const { staff, person } = await open();
    const otherPhone = await person(staff.email);
    await staff.ok.post('/auth/sign-out');
    expect((await staff.get('/me')).status).toBe(401);
    expect((await otherPhone.get('/me')).status).toBe(200);
  });

  test('failures are throttled alike for known and unknown addresses; successes are not', async () => {
    const { staff, guest, clock, addPerson } = await open();
    const signIn = async (email, password) =>
      (await guest.post('/auth/sign-in', { email, password })).status;
    const twelve = (email, password) =>
      Promise.all(Array.from({ length: 12 }, () => signIn(email, password)));

    expect(await twelve(staff.email, PASSWORD)).toEqual(Array(12).fill(200));
    for (const email of [staff.email, 'nobody@school.example']) {
      expect((await twelve(email, 'a guess')).sort()).toEqual([
        ...Array(10).fill(401),
        429,
        429,
      ]);
    }
    expect(await signIn(staff.email, PASSWORD)).toBe(429);
    expect(await signIn((await addPerson('pilot')).email, PASSWORD)).toBe(200);
    clock.advance(15 * MINUTE_MS);
    expect(await signIn(staff.email, PASSWORD)).toBe(200);
  });

  test('a change of password needs the old one and ends the other sign-ins', async () => {
    const { staff, guest, person } = await open();
    const otherPhone = await person(staff.email);
    const password = 'a brand new password';
    const change = fields =>
      staff.post('/auth/password', { password, ...fields });

    expect(await change()).toMatchObject(refusal(422, 'password_needed'));
    expect(await change({ currentPassword: 'a guess' })).toMatchObject(
      refusal(422, 'wrong_password'),
    );
    expect(
      await change({ currentPassword: PASSWORD, password: 'short' }),
    ).toMatchObject(refusal(400, 'invalid'));
    expect((await otherPhone.get('/me')).status).toBe(200);

    expect((await change({ currentPassword: PASSWORD })).status).toBe(200);
    expect((await staff.get('/me')).status).toBe(200);
    expect((await otherPhone.get('/me')).status).toBe(401);
    const { email } = staff;
    expect(
      (await guest.post('/auth/sign-in', { email, password: PASSWORD })).status,
    ).toBe(401);
    expect(
      (await guest.post('/auth/sign-in', { email, password })).status,
    ).toBe(200);
  });
});

onBothEngines('fleet and settings', open => {
  test('a registration is unique, and a withdrawn aircraft stays in the directory', async () => {
    const { staff, addAircraft } = await open();
    const { id } = await addAircraft({ registration: 'sp-abc' });
    expect(
      await staff.post('/staff/aircraft', {
        registration: 'SP-ABC ',
        type: 'C172',
        hourlyRate: 1,
      }),
    ).toMatchObject(refusal(422, 'registration_taken'));
    await staff.ok.patch(`/staff/aircraft/${id}`, { active: false });
    expect((await staff.ok.get('/directory')).aircraft).toMatchObject([
      { id, registration: 'SP-ABC', type: 'C152', active: false },
    ]);
  });

  test('a change to the settings keeps the rest and shows to guests', async () => {
    const { staff, guest } = await open();
    const before = await guest.ok.get('/school');
    const { items: zones } = await staff.ok.get('/staff/time-zones');
    expect(zones).toContain('America/Denver');
    await staff.ok.patch('/staff/school', {
      timeZone: 'America/Denver',
      station: 'kapa',
    });
    expect(await guest.ok.get('/school')).toEqual({
      ...before,
      timeZone: 'America/Denver',
      station: 'KAPA',
    });
  });

  test('a bad setting is named and changes nothing', async () => {
    const { staff, guest } = await open();
    const before = await guest.ok.get('/school');
    for (const [change, field] of [
      [{ timeZone: 'Mars/Olympus' }, 'timeZone'],
      [{ opensAt: '22:00' }, 'closesAt'],
      [{ opensAt: '07:10' }, 'opensAt'],
      [{ latitude: 52 }, 'longitude'],
      [{ seasonStart: '02-30' }, 'seasonStart'],
    ]) {
      const { status, body } = await staff.patch('/staff/school', {
        name: 'Renamed',
        ...change,
      });
      expect([status, body.message]).toEqual([
        400,
        expect.stringContaining(field),
      ]);
    }
    expect(await guest.ok.get('/school')).toEqual(before);
  });
});
