import { HOUR_MS } from '@flight-school/domain/time';
import { expect, test } from 'vitest';
import { createCrmSync } from '../../src/features/crm/crmSync';
import { StandInCrm } from '../../src/features/crm/standIn/standInCrm';
import { onBothEngines } from '../support/engines';
import { refusal, withIntros } from './support';

onBothEngines('staff and introductory flights', openSchool => {
  test('confirming occupies the aircraft and the instructor for good', async () => {
    const school = await withIntros(openSchool());
    const instructor = await school.addPerson('instructor');
    const booking = await school.request('10:00');
    expect(
      await school.decide(booking, 'confirm', { instructorId: instructor.id }),
    ).toMatchObject({
      status: 200,
      body: {
        status: 'confirmed',
        aircraftId: school.aircraft.id,
        heldUntil: null,
      },
    });

    school.clock.advance(HOUR_MS);
    const other = await school.addAircraft();
    const span = school.span(1, '10:30', '11:30');
    expect(
      (await school.hire(await school.addPerson('pilot'), '10:30', '11:30'))
        .status,
    ).toBe(409);
    expect(
      (await instructor.post('/bookings', { aircraftId: other.id, ...span }))
        .status,
    ).toBe(409);
    expect(await school.decide(booking, 'confirm')).toMatchObject(
      refusal(409, 'wrong_status'),
    );
  });

  test('an instructor is told on gaining, keeping and losing a flight', async () => {
    const school = await withIntros(openSchool());
    const first = await school.addPerson('instructor');
    const second = await school.addPerson('instructor');
    const booking = await school.request('10:00');
    for (const [verb, plan] of [
      ['confirm', { instructorId: first.id }],
      ['move', { start: school.at(1, '12:00') }],
      ['move', { instructorId: second.id }],
      ['decline', {}],
    ]) {
      expect((await school.decide(booking, verb, plan)).status).toBe(200);
    }

    const eventsOf = async person =>
      (await person.ok.get('/notifications')).items
        .map(({ detail }) => detail.event)
        .sort();
    expect(await eventsOf(first)).toEqual(['booked', 'cancelled', 'moved']);
    expect(await eventsOf(second)).toEqual(['booked', 'cancelled']);
  });

  test('a slot lost after the hold needs another aircraft or time, and the member keeps theirs', async () => {
    const school = await withIntros(openSchool());
    const booking = await school.request('10:00');
    school.clock.advance(HOUR_MS);
    await school.hire(await school.addPerson('pilot'), '10:00', '11:00');
    expect(await school.decide(booking, 'confirm')).toMatchObject(
      refusal(409, 'slot_taken'),
    );

    const spare = await school.addAircraft({ intro: true });
    expect((await school.decide(booking, 'confirm')).body.aircraftId).toBe(
      spare.id,
    );
    expect(await school.freeTimes()).not.toContain('10:00');
  });

  test('a move ignores the flight’s own time, and a refused one leaves it in place', async () => {
    const school = await withIntros(openSchool());
    const instructor = await school.addPerson('instructor');
    const booking = await school.request('10:00');
    expect(await school.decide(booking, 'move')).toMatchObject(
      refusal(409, 'wrong_status'),
    );
    await school.decide(booking, 'confirm', { instructorId: instructor.id });
    await school.hire(await school.addPerson('pilot'), '11:30', '12:30');
    const offered = school.clocks(
      await school.staff.ok.get(
        `/staff/intro-bookings/${booking.id}/slots?date=${school.day(1)}&instructorId=${instructor.id}`,
      ),
    );
    expect(offered.filter(time => time > '09' && time < '13')).toEqual([
      '09:00',
      '09:30',
      '10:00',
      '10:30',
      '12:30',
    ]);

    expect(
      (await school.decide(booking, 'move', { start: school.at(1, '11:00') }))
        .status,
    ).toBe(409);
    expect(await school.freeTimes()).not.toContain('09:30');
    expect(
      (await school.decide(booking, 'move', { start: school.at(1, '10:30') }))
        .body,
    ).toMatchObject({
      end: school.at(1, '11:30'),
      instructorId: instructor.id,
    });
    expect(await school.freeTimes()).toContain('09:30');
  });

  test('confirming refuses a blocked time, a person who is no instructor, and the past', async () => {
    const school = await withIntros(openSchool());
    const booking = await school.request('10:00');
    expect(
      await school.decide(booking, 'confirm', {
        instructorId: school.staff.id,
      }),
    ).toMatchObject(refusal(422, 'instructor_inactive'));
    await school.staff.ok.post('/blocks', {
      reason: 'Fog',
      ...school.span(1, '10:50', '11:10'),
    });
    expect(await school.decide(booking, 'confirm')).toMatchObject(
      refusal(409, 'slot_taken'),
    );
    school.clock.set(booking.end);
    expect(await school.decide(booking, 'confirm')).toMatchObject(
      refusal(422, 'in_past'),
    );
  });

  test('a confirmed flight is flagged while a block or a deactivation hits it', async () => {
    const school = await withIntros(openSchool());
    const instructor = await school.addPerson('instructor');
    await school.decide(await school.request('10:00'), 'confirm', {
      instructorId: instructor.id,
    });
    const isFlagged = async () => (await school.list())[0].displaced;
    expect(await isFlagged()).toBe(false);

    const block = await instructor.ok.post('/blocks', {
      instructorId: instructor.id,
      reason: 'Dentist',
      ...school.span(1, '10:45', '12:00'),
    });
    expect(await isFlagged()).toBe(true);
    await instructor.ok.delete(`/blocks/${block.id}`);
    for (const path of [
      `/staff/aircraft/${school.aircraft.id}`,
      `/staff/users/${instructor.id}`,
    ]) {
      expect(await isFlagged()).toBe(false);
      await school.staff.ok.patch(path, { active: false });
      expect(await isFlagged()).toBe(true);
      await school.staff.ok.patch(path, { active: true });
    }
  });

  test('declining frees the time; flown needs a confirmed flight that has started; both are final', async () => {
    const school = await withIntros(openSchool());
    const [declined, flown] = [
      await school.request('10:00'),
      await school.request('12:00'),
    ];
    expect((await school.decide(declined, 'decline')).body).toMatchObject({
      status: 'cancelled',
      cancelledBy: 'staff',
    });
    expect(await school.freeTimes()).toContain('10:00');

    expect((await school.decide(flown, 'flown')).status).toBe(409);
    await school.decide(flown, 'confirm');
    expect(await school.decide(flown, 'flown')).toMatchObject(
      refusal(422, 'not_started'),
    );
    school.clock.set(flown.start);
    expect((await school.decide(flown, 'flown')).body.status).toBe('flown');
    for (const verb of ['confirm', 'move', 'decline', 'flown']) {
      expect((await school.decide(declined, verb)).status).toBe(409);
      expect((await school.decide(flown, verb)).status).toBe(409);
    }
  });

  test('the list has open requests first, pages across its parts, and is for staff alone', async () => {
    const school = await withIntros(openSchool());
    const made = {};
    for (const time of ['16:00', '08:00', '12:00', '14:00', '10:00']) {
      made[time] = await school.request(time);
    }
    await school.decide(made['10:00'], 'confirm');
    await school.decide(made['12:00'], 'decline');
    school.clock.set(school.at(1, '09:00'));

    for (const limit of [1, 2, 3, 50]) {
      const slots = [];
      let cursor = '';
      do {
        const page = await school.staff.ok.get(
          `/staff/intro-bookings?limit=${limit}&cursor=${cursor}`,
        );
        slots.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
      expect(school.clocks({ slots })).toEqual([
        '14:00',
        '16:00',
        '10:00',
        '12:00',
        '08:00',
      ]);
    }
    expect(
      (await school.staff.get('/staff/intro-bookings?cursor=x')).status,
    ).toBe(400);
    expect(
      (
        await (
          await school.addPerson('instructor')
        ).get('/staff/intro-bookings')
      ).status,
    ).toBe(403);
  });

  test('a request makes a lead in the CRM, without the weight, or links to the open one', async () => {
    const crm = new StandInCrm();
    const known = {
      name: 'Z. Żak',
      contact: '+48 600 100 200',
      status: 'contacted',
      source: 'Open day',
    };
    crm.add('lead', known);
    const school = await withIntros(
      openSchool({
        extend: services => ({
          ...services,
          crmSync: createCrmSync(services, crm, console),
        }),
      }),
    );
    await school.listen();
    await school.staff.ok.post('/staff/crm/refresh');

    const linked = await school.request('10:00', { contact: '600100200' });
    await school.request('12:00', { contact: 'new@mail.example' });
    const made = {
      crmId: '2',
      name: 'Zofia Żak',
      contact: 'new@mail.example',
      status: 'new',
      source: 'Intro flight',
    };
    const inCrm = expect.poll(() => crm.all('lead'), { timeout: 10_000 });
    await inCrm.toEqual([{ ...known, crmId: '1' }, made]);

    await school.decide(linked, 'confirm');
    await inCrm.toEqual([
      { ...known, crmId: '1', status: 'intro_booked' },
      made,
    ]);
  });

  test('the demo has open requests and a confirmed flight', async () => {
    const school = await openSchool({ demo: true });
    const { items } = await school.staff.ok.get('/staff/intro-bookings');
    expect(items.map(({ status }) => status)).toEqual([
      'requested',
      'requested',
      'confirmed',
    ]);
  });
});
