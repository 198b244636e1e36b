import { expect, test } from 'vitest';
import { onBothEngines } from '../support/engines';
import { outcome, withFlyers } from '../support/flying';

onBothEngines('making a booking', openSchool => {
  test('time rules are refused each with a code of its own', async () => {
    const { pilot, hire, at } = await withFlyers(openSchool());
    const refusals = {
      off_step: hire(1, '10:05', '11:05'),
      too_short: hire(1, '10:00', '10:15'),
      too_long: hire(1, '10:00', '10:30', { end: at(8, '10:15') }),
      in_past: hire(0, '07:45', '09:00'),
      too_far_ahead: hire(365, '08:15', '09:00'),
      outside_hours: hire(1, '20:30', '21:15'),
    };
    for (const [code, booking] of Object.entries(refusals)) {
      expect(await outcome(pilot.post('/bookings', booking))).toEqual([
        422,
        code,
      ]);
    }
    expect(
      await outcome(pilot.post('/bookings', hire(1, '11:00', '10:00'))),
    ).toEqual([422, 'too_short']);
    expect(
      await outcome(pilot.post('/bookings', hire(1, '06:45', '08:00'))),
    ).toEqual([422, 'outside_hours']);
    expect((await pilot.ok.get('/bookings')).items).toEqual([]);
  });

  test('the edges of each time rule are allowed', async () => {
    const { pilot, hire, at } = await withFlyers(openSchool());
    for (const booking of [
      hire(0, '08:00', '08:30'),
      hire(1, '07:00', '21:00'),
      hire(2, '10:00', '10:30', { end: at(9, '10:00') }),
      hire(365, '08:00', '09:00'),
    ]) {
      expect((await pilot.post('/bookings', booking)).status).toBe(201);
    }
    expect((await pilot.ok.get('/wallet')).heldMin).toBe(
      30 + 14 * 60 + 7 * 24 * 60 + 60,
    );
  });

  test('any offset is accepted and UTC is returned', async () => {
    const { pilot, aircraft } = await withFlyers(openSchool());
    const booking = await pilot.ok.post('/bookings', {
      aircraftId: aircraft.id,
      start: '2030-06-04T13:45:00+05:45',
      end: '2030-06-04T05:00:00-04:00',
    });
    expect(booking).toMatchObject({
      start: '2030-06-04T08:00:00.000Z',
      end: '2030-06-04T09:00:00.000Z',
    });
  });

  test('nothing overlaps for an aircraft, an instructor or the person flying', async () => {
    const school = await withFlyers(openSchool());
    const { student, pilot, instructor, staff, lesson, hire } = school;
    const elsewhere = { aircraftId: (await school.addAircraft()).id };
    await student.ok.post('/bookings', lesson(2, '10:00', '11:00'));

    for (const [member, booking] of [
      [pilot, hire(2, '10:45', '11:15')],
      [pilot, lesson(2, '09:30', '10:15', elsewhere)],
      [student, hire(2, '10:15', '10:45', elsewhere)],
      [instructor, hire(2, '09:00', '12:00', elsewhere)],
      [staff, hire(2, '10:00', '11:00', { userId: pilot.id })],
    ]) {
      expect(await member.post('/bookings', booking)).toMatchObject({
        status: 409,
        body: { code: 'slot_taken', message: 'Slot no longer available' },
      });
    }
    await pilot.ok.post('/bookings', lesson(2, '11:00', '12:00'));
    await pilot.ok.post('/bookings', lesson(2, '09:00', '10:00'));
  });

  test('alternatives are near, of the same type, and really free', async () => {
    const school = await withFlyers(openSchool());
    const { student, pilot, lesson, hire, staff, span } = school;
    const sister = await school.addAircraft();
    await school.addAircraft({ type: 'PA-28' });
    await pilot.ok.post('/bookings', hire(2, '10:00', '11:00'));
    await staff.ok.post('/blocks', {
      ...hire(2, '11:00', '12:30'),
      reason: 'Oil change',
    });

    const { alternatives } = (
      await student.post('/bookings', lesson(2, '10:00', '11:00'))
    ).body;
    expect(alternatives).toEqual([
      lesson(2, '10:00', '11:00', { aircraftId: sister.id }),
      lesson(2, '09:00', '10:00'),
      { ...lesson(2, '10:00', '11:00'), ...span(2, '08:00', '09:00') },
    ]);
    for (const alternative of alternatives) {
      await student.ok.post('/bookings', alternative);
    }
  });

  test('alternatives are found beyond a long grounding', async () => {
    const { pilot, staff, hire, at } = await withFlyers(openSchool());
    await staff.ok.post('/blocks', {
      ...hire(0, '07:00', '08:00'),
      end: at(5, '12:00'),
      reason: 'Annual',
    });
    const { alternatives } = (
      await pilot.post('/bookings', hire(1, '10:00', '11:00'))
    ).body;
    expect(alternatives[0]).toMatchObject(hire(5, '12:00', '13:00'));
  });

  test('the first status depends on who books', async () => {
    const { student, pilot, instructor, staff, lesson, hire } =
      await withFlyers(openSchool());
    const cases = [
      [student, lesson, {}, 'requested'],
      [student, hire, {}, 'requested'],
      [pilot, lesson, {}, 'requested'],
      [pilot, hire, {}, 'confirmed'],
      [instructor, hire, {}, 'confirmed'],
      [staff, lesson, { userId: student.id }, 'confirmed'],
      [instructor, lesson, { userId: student.id }, 'confirmed'],
      [instructor, hire, { userId: student.id }, 'requested'],
    ];
    for (const [day, [actor, kind, extra, status]] of cases.entries()) {
      expect(
        await actor.ok.post(
          '/bookings',
          kind(day + 1, '10:00', '11:00', extra),
        ),
      ).toMatchObject({ status });
    }
  });

  test('only staff and own instructors book for another member, whose wallet counts', async () => {
    const school = await withFlyers(openSchool(), { minutes: 120 });
    const { student, pilot, instructor, staff, lesson } = school;
    const forStudent = day =>
      lesson(day, '10:00', '11:00', { userId: student.id });
    expect((await pilot.post('/bookings', forStudent(2))).status).toBe(403);
    const requested = await student.ok.post('/bookings', forStudent(2));
    expect((await instructor.post('/bookings', forStudent(3))).status).toBe(
      403,
    );

    await instructor.ok.post(`/bookings/${requested.id}/confirm`);
    await instructor.ok.post('/bookings', forStudent(3));
    expect(await outcome(staff.post('/bookings', forStudent(4)))).toEqual([
      422,
      'wallet_short',
    ]);
  });

  test('whoever and whatever is named must exist and be in service', async () => {
    const { student, pilot, instructor, staff, aircraft, lesson } =
      await withFlyers(openSchool());
    const attempt = (actor, extra) =>
      outcome(actor.post('/bookings', lesson(2, '10:00', '11:00', extra)));
    for (const field of ['aircraftId', 'instructorId', 'exerciseId']) {
      expect(await attempt(student, { [field]: 'missing' })).toEqual([
        404,
        'not_found',
      ]);
    }
    expect(await attempt(student, { instructorId: pilot.id })).toEqual([
      422,
      'instructor_inactive',
    ]);
    expect(await attempt(instructor)).toEqual([422, 'own_instructor']);
    expect(await attempt(staff)).toEqual([422, 'not_a_flyer']);
    await staff.ok.patch(`/staff/aircraft/${aircraft.id}`, { active: false });
    expect(await attempt(student)).toEqual([422, 'aircraft_inactive']);
  });

  test('refusals come in order: malformed, rights, time, overlap, wallet', async () => {
    const { student, pilot, hire } = await withFlyers(openSchool(), {
      minutes: 30,
    });
    await pilot.ok.post('/bookings', hire(2, '10:00', '11:00'));
    const attempt = booking => outcome(student.post('/bookings', booking));
    expect(
      await attempt(
        hire(2, '10:05', '11:00', { userId: pilot.id, end: 'soon' }),
      ),
    ).toEqual([400, 'invalid']);
    expect(
      await attempt(hire(2, '10:05', '11:00', { userId: pilot.id })),
    ).toEqual([403, 'forbidden']);
    expect(await attempt(hire(2, '10:05', '11:00'))).toEqual([422, 'off_step']);
    expect(await attempt(hire(2, '10:00', '11:00'))).toEqual([
      409,
      'slot_taken',
    ]);
    expect(await attempt(hire(2, '11:00', '12:00'))).toEqual([
      422,
      'wallet_short',
    ]);
    await pilot.ok.post('/bookings', hire(2, '11:00', '12:00'));
  });

  test('the form is offered the instructor flown with last', async () => {
    const { student, instructor, staff, lesson } =
      await withFlyers(openSchool());
    expect(
      (await student.ok.get('/bookings/defaults')).instructorId,
    ).toBeNull();
    await staff.ok.post(
      '/bookings',
      lesson(2, '10:00', '11:00', { userId: student.id }),
    );
    expect((await student.ok.get('/bookings/defaults')).instructorId).toBe(
      instructor.id,
    );
  });
});
