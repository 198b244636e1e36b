import { HOUR_MS, MINUTE_MS } from '@flight-school/domain/time';
import { expect, onTestFinished, test } from 'vitest';
import { httpClient } from '../support/client';
import { onBothEngines } from '../support/engines';
import { spawnServer } from '../support/process';
import { refusal, WARSAW, withIntros } from './support';

const hour = n => `${String(n).padStart(2, '0')}:00`;

onBothEngines('free slots for guests', openSchool => {
  test('start every 30 minutes in the free time of active intro aircraft', async () => {
    const school = await withIntros(
      openSchool({ school: { opensAt: '08:15', closesAt: '14:00' } }),
    );
    await school.addAircraft();
    const retired = await school.addAircraft({ intro: true });
    await school.staff.ok.patch(`/staff/aircraft/${retired.id}`, {
      active: false,
    });
    await school.hire(await school.addPerson('pilot'), '10:00', '10:45');
    await school.staff.ok.post('/blocks', {
      reason: 'Air show',
      ...school.span(1, '12:50', '13:05'),
    });

    expect(await school.freeTimes()).toEqual([
      '08:30',
      '09:00',
      '11:00',
      '11:30',
    ]);
    expect(await school.freeTimes(school.day(-1))).toEqual([]);
    expect(await school.freeTimes(school.day(400))).toEqual([]);
  });

  test('keep to daylight, and a request outside them is refused', async () => {
    const school = await withIntros(
      openSchool({ school: WARSAW, now: '2030-12-20T09:00:00Z' }),
    );
    // The sun is up from 07:43 to 15:25.
    const times = await school.freeTimes();
    expect([times[0], times.at(-1)]).toEqual(['08:00', '14:00']);
    for (const time of ['07:30', '14:30', '10:15']) {
      expect(await school.ask(time)).toMatchObject(refusal(422, 'not_a_slot'));
    }
    expect(
      await school.ask('10:00', { start: school.at(0, '09:00') }),
    ).toMatchObject(refusal(422, 'in_past'));
  });

  test('follow a polar day and night, and a day of 25 hours', async () => {
    const svalbard = {
      latitude: 78.2,
      longitude: 15.5,
      opensAt: '00:00',
      closesAt: '24:00',
    };
    const school = await withIntros(openSchool({ school: svalbard }));
    expect(await school.freeTimes('2030-06-21')).toHaveLength(47);
    expect(await school.freeTimes('2030-12-21')).toEqual([]);
    await school.staff.ok.patch('/staff/school', {
      latitude: null,
      longitude: null,
    });
    expect(await school.freeTimes('2030-10-27')).toHaveLength(49);
  });
});

onBothEngines('a guest’s request', openSchool => {
  test('holds its slot against everyone for exactly 15 minutes', async () => {
    const school = await withIntros(openSchool());
    const pilot = await school.addPerson('pilot');
    expect(await school.ask('10:00')).toMatchObject({
      status: 201,
      body: {
        status: 'requested',
        refCode: expect.stringMatching(/^[^01OIL]{6}$/),
        date: school.day(1),
      },
    });

    school.clock.advance(15 * MINUTE_MS - 1);
    expect(await school.freeTimes()).not.toContain('10:30');
    expect(await school.hire(pilot, '10:45', '11:30')).toMatchObject(
      refusal(409, 'slot_taken'),
    );
    const { body } = await school.ask('10:00');
    expect(body.message).toBe('Slot no longer available');
    expect(school.clocks({ slots: body.alternatives })).toEqual([
      '09:00',
      '11:00',
      '08:30',
    ]);

    school.clock.advance(1);
    expect((await school.hire(pilot, '10:45', '11:30')).status).toBe(201);
    expect(await school.list()).toMatchObject([
      { status: 'requested', heldUntil: null, aircraftId: null },
    ]);
  });

  test('holds one aircraft only', async () => {
    const school = await withIntros(openSchool());
    await school.addAircraft({ intro: true });
    const replies = await Promise.all([1, 2, 3].map(() => school.ask('10:00')));
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 201, 409]);
  });

  test('racing a member, on two server processes, gives one winner', async () => {
    const school = await withIntros(openSchool({ now: undefined }));
    const pilot = await school.addPerson('pilot');
    const other = await spawnServer(school.location.env);
    onTestFinished(() => other.stop());
    const here = await school.listen();

    for (let n = 8; n < 18; n++) {
      const [guestAt, memberAt] =
        n % 2 ? [here, other.origin] : [other.origin, here];
      const replies = await Promise.all([
        httpClient(guestAt).post('/intro/bookings', school.body(hour(n))),
        school.hire(httpClient(memberAt, pilot.token), hour(n), hour(n + 1)),
      ]);
      expect(replies.map(({ status }) => status).sort()).toEqual([201, 409]);
    }
    const day = school.day(1);
    expect(
      (await pilot.ok.get(`/calendar?from=${day}&to=${day}`)).bookings,
    ).toHaveLength(10);
  }, 60_000);

  test.each([
    { weightKg: 19 },
    { weightKg: 151 },
    { weightKg: 70.5 },
    { consent: false },
    { name: '  ' },
    { contact: 'call me' },
    { contact: 'a@b' },
  ])('with %o is refused, and leaves nothing behind', async fields => {
    const school = await withIntros(openSchool());
    expect(await school.ask('10:00', fields)).toMatchObject(
      refusal(400, 'invalid'),
    );
    expect(await school.list()).toEqual([]);
    expect(await school.leads()).toEqual([]);
  });

  test('is one of at most two open for a contact, however it is spelled', async () => {
    const school = await withIntros(openSchool());
    const first = await school.request('10:00', { contact: '600 100 200' });
    await school.request('11:00', { contact: '+48 600-100-200' });
    const again = time =>
      school.ask('10:00', {
        contact: '0048600100200',
        start: school.at(3, time),
      });
    expect(await again('10:00')).toMatchObject(refusal(422, 'too_many_open'));

    await school.decide(first, 'confirm');
    expect((await again('10:00')).status).toBe(201);
    expect((await again('11:00')).status).toBe(422);
    school.clock.set(school.at(1, '11:00'));
    expect((await again('11:00')).status).toBe(201);
    expect(await school.leads()).toHaveLength(1);
  });

  test('is found and cancelled by its code with its contact, which frees the slot', async () => {
    const school = await withIntros(openSchool());
    const { refCode } = await school.request('10:00', {
      contact: 'Zofia@Mail.example',
    });
    const reference = {
      refCode: ` ${refCode.toLowerCase()}`,
      contact: 'zofia@mail.example',
    };
    const wrongContact = await school.guest.post('/intro/bookings/cancel', {
      refCode,
      contact: 'x@mail.example',
    });
    const wrongCode = await school.guest.post('/intro/bookings/cancel', {
      ...reference,
      refCode: '000000',
    });
    expect(wrongContact.status).toBe(404);
    expect(wrongContact.body).toEqual(wrongCode.body);

    const found = await school.guest.ok.post(
      '/intro/bookings/look-up',
      reference,
    );
    expect(found.status).toBe('requested');
    expect(found).not.toHaveProperty('leadId');
    expect(
      await school.guest.ok.post('/intro/bookings/cancel', reference),
    ).toMatchObject({ status: 'cancelled', cancelledBy: 'guest' });
    expect(await school.freeTimes()).toContain('10:00');
    expect(
      await school.guest.post('/intro/bookings/cancel', reference),
    ).toMatchObject(refusal(409, 'wrong_status'));
  });

  test('cannot be cancelled by the guest once the confirmed flight has started', async () => {
    const school = await withIntros(openSchool());
    const booking = await school.request('10:00');
    await school.decide(booking, 'confirm');
    school.clock.set(booking.start);
    expect(
      await school.guest.post('/intro/bookings/cancel', booking),
    ).toMatchObject(refusal(403, 'intro_started'));
  });
});

onBothEngines('the limits on one address', openSchool => {
  const from = address => ({ 'x-forwarded-for': address });
  async function sendTen(school, headersOf) {
    for (let n = 8; n < 18; n++) {
      expect((await school.ask(hour(n), {}, headersOf(n))).status).toBe(201);
    }
  }

  test('allow ten requests an hour, across processes, whatever a forwarding header claims', async () => {
    const school = await withIntros(openSchool({ now: undefined }));
    await sendTen(school, n => from(`203.0.113.${n}`));
    const other = await spawnServer(school.location.env);
    onTestFinished(() => other.stop());
    expect(
      await httpClient(other.origin).post(
        '/intro/bookings',
        school.body('18:00'),
      ),
    ).toMatchObject(refusal(429, 'too_many_requests'));

    school.clock.advance(HOUR_MS);
    expect((await school.ask('18:00')).status).toBe(201);
  }, 60_000);

  test('behind a trusted proxy go by the address that the proxy saw', async () => {
    const school = await withIntros(
      openSchool({ env: { TRUST_PROXY: '127.0.0.1' } }),
    );
    await sendTen(school, n => from(`198.51.100.${n}, 2001:db8:0:1::${n}`));
    expect(
      (await school.ask('18:00', {}, from('2001:db8:0:1::99'))).status,
    ).toBe(429);
    expect((await school.ask('18:00', {}, from('203.0.113.7'))).status).toBe(
      201,
    );
  });

  test('count neither a replay nor a refusal, and answer a replay past the limit', async () => {
    const school = await withIntros(openSchool());
    const body = school.body('07:00');
    const replay = () =>
      school.guest.ok.post('/intro/bookings', body, {
        'idempotency-key': 'once',
      });
    const first = await replay();
    for (let n = 8; n < 17; n++) {
      expect(await replay()).toEqual(first);
      expect((await school.ask('07:00')).status).toBe(409);
      expect((await school.ask(hour(n))).status).toBe(201);
    }
    expect((await school.ask('18:00')).status).toBe(429);
    expect(await replay()).toEqual(first);
    expect(await school.list()).toHaveLength(10);
  });

  test('stop look-ups after ten wrong codes, even when sent at once', async () => {
    const school = await withIntros(openSchool());
    const booking = await school.request('10:00');
    const lookUp = fields =>
      school.guest.post('/intro/bookings/look-up', { ...booking, ...fields });
    const guesses = await Promise.all(
      Array.from({ length: 15 }, () => lookUp({ refCode: '000000' })),
    );
    expect(guesses.filter(({ status }) => status === 404)).toHaveLength(10);
    expect((await lookUp()).status).toBe(429);
    school.clock.advance(HOUR_MS);
    expect((await lookUp()).status).toBe(200);
  });
});
