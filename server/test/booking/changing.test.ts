import { DAY_MS } from '@flight-school/domain/time';
import { expect, test } from 'vitest';
import { saveExercises } from '../../src/features/training/exercises';
import { onBothEngines } from '../support/engines';
import { dual, outcome, solo, withFlyers } from '../support/flying';
import { expectConsistent } from '../support/invariants';

onBothEngines('confirming, cancelling and moving', openSchool => {
  test('its instructor confirms a lesson once; any instructor confirms a solo', async () => {
    const school = await withFlyers(openSchool());
    const { student, instructor, lesson, hire } = school;
    const colleague = await school.addPerson('instructor');
    const confirm = (actor, { id }) =>
      outcome(actor.post(`/bookings/${id}/confirm`));
    const taught = await student.ok.post(
      '/bookings',
      lesson(2, '10:00', '11:00'),
    );
    const alone = await student.ok.post('/bookings', hire(3, '10:00', '11:00'));

    expect(await confirm(student, taught)).toEqual([403, 'forbidden']);
    expect(await confirm(colleague, taught)).toEqual([403, 'forbidden']);
    expect(await confirm(instructor, taught)).toEqual([200, undefined]);
    expect(await confirm(instructor, taught)).toEqual([409, 'wrong_status']);
    expect(await confirm(colleague, alone)).toEqual([200, undefined]);

    const other = await school.addAircraft();
    await colleague.ok.post(
      '/bookings',
      hire(3, '10:00', '11:00', { aircraftId: other.id }),
    );
    expect((await colleague.ok.get('/members')).items).toMatchObject([
      { id: student.id },
    ]);
  });

  test('members cancel until exactly 24 hours before, and staff after', async () => {
    const { student, pilot, instructor, staff, lesson, clock } =
      await withFlyers(openSchool());
    const book = () =>
      student.ok.post('/bookings', lesson(2, '10:00', '11:00'));
    const first = await book();
    const again = { ...lesson(2, '10:00', '11:00') };
    clock.set(Date.parse(first.start) - DAY_MS);
    expect((await pilot.post(`/bookings/${first.id}/cancel`)).status).toBe(403);
    expect(await student.ok.post(`/bookings/${first.id}/cancel`)).toMatchObject(
      {
        status: 'cancelled',
        cancellation: {
          byId: student.id,
          reason: 'member',
          at: new Date(clock.now()).toISOString(),
        },
      },
    );

    const second = await student.ok.post('/bookings', again);
    clock.advance(1);
    for (const actor of [student, instructor]) {
      expect(
        await outcome(actor.post(`/bookings/${second.id}/cancel`)),
      ).toEqual([403, 'too_late']);
      expect(
        await outcome(
          actor.patch(`/bookings/${second.id}`, lesson(5, '10:00', '11:00')),
        ),
      ).toEqual([403, 'too_late']);
    }
    await staff.ok.post(`/bookings/${second.id}/cancel`, { reason: 'weather' });
    expect(await student.ok.get('/wallet')).toMatchObject({
      balanceMin: 6000,
      heldMin: 0,
    });
    for (const action of ['cancel', 'confirm', 'complete']) {
      expect(
        await outcome(staff.post(`/bookings/${second.id}/${action}`, dual(30))),
      ).toEqual([409, 'wrong_status']);
    }
  });

  test('a move ignores its own slot and hold, and asks for confirmation again', async () => {
    const { student, pilot, instructor, lesson, hire, span, services } =
      await withFlyers(openSchool(), { minutes: 60 });
    const { id } = await student.ok.post(
      '/bookings',
      lesson(2, '10:00', '11:00'),
    );
    await instructor.ok.post(`/bookings/${id}/confirm`);
    expect(
      (await student.ok.patch(`/bookings/${id}`, span(2, '10:00', '11:00')))
        .status,
    ).toBe('confirmed');
    expect(
      (await student.ok.patch(`/bookings/${id}`, span(2, '10:30', '11:30')))
        .status,
    ).toBe('requested');
    await pilot.ok.post('/bookings', hire(2, '10:00', '10:30'));
    expect(
      (await instructor.ok.patch(`/bookings/${id}`, span(3, '10:30', '11:30')))
        .status,
    ).toBe('confirmed');
    expect(
      (await student.ok.patch(`/bookings/${id}`, { instructorId: null }))
        .instructorId,
    ).toBeNull();
    await expectConsistent(services);
  });

  test('a refused move leaves the original in place', async () => {
    const { student, pilot, lesson, hire, span, services } = await withFlyers(
      openSchool(),
      { minutes: 60 },
    );
    const { id } = await student.ok.post(
      '/bookings',
      lesson(2, '10:00', '11:00'),
    );
    const before = await student.ok.get(`/bookings/${id}`);
    await pilot.ok.post('/bookings', hire(2, '11:00', '12:00'));

    const clash = await student.patch(
      `/bookings/${id}`,
      span(2, '10:30', '11:30'),
    );
    expect(clash.body.alternatives[0]).toMatchObject(span(2, '10:00', '11:00'));
    expect(
      await outcome(
        student.patch(`/bookings/${id}`, span(3, '10:00', '11:15')),
      ),
    ).toEqual([422, 'wallet_short']);
    expect(await student.ok.get(`/bookings/${id}`)).toEqual(before);
    await expectConsistent(services);
  });

  test('everyone involved but the actor is notified', async () => {
    const school = await withFlyers(openSchool());
    const { student, instructor, lesson, services } = school;
    const colleague = await school.addPerson('instructor');
    const { id } = await student.ok.post(
      '/bookings',
      lesson(2, '10:00', '11:00'),
    );
    await instructor.ok.post(`/bookings/${id}/confirm`);
    await student.ok.patch(`/bookings/${id}`, { instructorId: colleague.id });

    const rows = await services.database.read
      .selectFrom('notifications')
      .selectAll()
      .orderBy('id')
      .execute();
    expect(rows.map(row => [row.userId, JSON.parse(row.detail).event])).toEqual(
      [
        [instructor.id, 'requested'],
        [student.id, 'confirmed'],
        [colleague.id, 'moved'],
        [instructor.id, 'moved'],
      ],
    );
  });
});

onBothEngines('completing', openSchool => {
  test('is allowed from the start, once, and starts the exercise', async () => {
    const { student, instructor, lesson, clock, services } =
      await withFlyers(openSchool());
    await services.write(unit =>
      saveExercises(unit, [
        {
          phase: 'Basics',
          code: '6',
          title: 'Level flight',
          requiredMinutes: 60,
          isMilestone: false,
        },
      ]),
    );
    const { exerciseId } = await student.ok.get('/bookings/defaults');
    const booking = await student.ok.post(
      '/bookings',
      lesson(2, '10:00', '11:00', { exerciseId }),
    );
    const complete = (actor, report = dual(50)) =>
      outcome(actor.post(`/bookings/${booking.id}/complete`, report));

    clock.set(Date.parse(booking.start) - 1);
    expect(await complete(instructor)).toEqual([422, 'not_started']);
    clock.advance(1);
    expect(await complete(student)).toEqual([403, 'forbidden']);
    expect(await complete(instructor, dual(0))).toEqual([
      422,
      'no_flight_time',
    ]);
    expect(await complete(instructor, dual(50, { picMin: 51 }))).toEqual([
      422,
      'pic_exceeds_flight',
    ]);
    expect(await complete(instructor)).toEqual([200, undefined]);
    expect(await complete(instructor)).toEqual([409, 'wrong_status']);

    expect((await student.ok.get('/wallet')).balanceMin).toBe(5950);
    expect(
      await services.database.read
        .selectFrom('exerciseProgress')
        .selectAll()
        .execute(),
    ).toMatchObject([
      { userId: student.id, exerciseId, status: 'in_progress' },
    ]);
  });

  test("a solo is completed by the student's own instructor, and a hire by its pilot", async () => {
    const school = await withFlyers(openSchool());
    const { student, pilot, instructor, hire, clock } = school;
    const stranger = await school.addPerson('instructor');
    const alone = await student.ok.post('/bookings', hire(1, '10:00', '11:00'));
    const hired = await pilot.ok.post('/bookings', hire(1, '11:00', '12:00'));
    await instructor.ok.post(`/bookings/${alone.id}/confirm`);
    clock.set(hired.end);
    const toClose = async actor =>
      (await actor.ok.get('/bookings?list=to_close')).items.map(({ id }) => id);
    expect(
      await Promise.all(
        [instructor, stranger, pilot, school.staff].map(toClose),
      ),
    ).toEqual([[alone.id], [], [hired.id], [alone.id, hired.id]]);

    const complete = (actor, { id }, extra) =>
      outcome(actor.post(`/bookings/${id}/complete`, solo(55, extra)));
    expect(await complete(stranger, alone)).toEqual([403, 'forbidden']);
    expect(await complete(instructor, hired)).toEqual([403, 'forbidden']);
    expect(await complete(pilot, hired, { assessment: 'good' })).toEqual([
      422,
      'own_assessment',
    ]);
    expect(await complete(instructor, alone)).toEqual([200, undefined]);
    expect(await complete(pilot, hired)).toEqual([200, undefined]);
    expect(await pilot.ok.get('/log/totals')).toMatchObject({
      soloMin: 55,
      picMin: 55,
      landings: 1,
    });
  });

  test.each([
    ['10:05', '10:30'],
    ['10:46', '11:00'],
    ['14:00', '13:00'],
  ])(
    'completing at %s ends the booking at %s and frees the rest',
    async (filedAt, end) => {
      const { student, pilot, instructor, lesson, hire, clock, at, services } =
        await withFlyers(openSchool());
      const { id } = await student.ok.post(
        '/bookings',
        lesson(0, '10:00', '13:00'),
      );
      clock.set(at(0, filedAt));
      expect(
        (await instructor.ok.post(`/bookings/${id}/complete`, dual(5))).end,
      ).toBe(at(0, end));
      await pilot.ok.post(
        '/bookings',
        hire(0, end > filedAt ? end : filedAt, '15:00'),
      );
      await expectConsistent(services);
    },
  );

  test("the entry's date is the start date in the school's zone", async () => {
    const { student, instructor, lesson, clock, day } = await withFlyers(
      openSchool({ school: { timeZone: 'Pacific/Auckland' } }),
    );
    const date = day(1);
    const booking = await student.ok.post(
      '/bookings',
      lesson(1, '08:00', '09:00'),
    );
    expect(booking.start.slice(0, 10)).not.toBe(date);
    clock.advance(5 * DAY_MS);
    await instructor.ok.post(`/bookings/${booking.id}/complete`, dual(60));
    expect((await student.ok.get('/log')).items).toMatchObject([{ date }]);
  });
});
