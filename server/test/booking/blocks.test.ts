import { expect, test } from 'vitest';
import { onBothEngines } from '../support/engines';
import { outcome, withFlyers } from '../support/flying';

onBothEngines('blocks', openSchool => {
  test('instructors close their own time or an aircraft; staff close anything', async () => {
    const school = await withFlyers(openSchool());
    const { pilot, instructor, staff, aircraft, span } = school;
    const colleague = await school.addPerson('instructor');
    const block = (actor, target) =>
      actor.post('/blocks', {
        ...span(2, '10:00', '11:00'),
        reason: 'Because',
        ...target,
      });
    const statuses = [];
    for (const actor of [pilot, instructor, staff]) {
      for (const target of [
        { aircraftId: aircraft.id },
        { instructorId: instructor.id },
        { instructorId: colleague.id },
        {},
      ]) {
        statuses.push((await block(actor, target)).status);
      }
    }
    expect(statuses).toEqual([
      403, 403, 403, 403, 201, 201, 403, 403, 201, 201, 201, 201,
    ]);
    expect(await outcome(block(staff, span(2, '11:00', '11:00')))).toEqual([
      400,
      'invalid',
    ]);

    const { id } = (await block(staff, {})).body;
    expect((await instructor.delete(`/blocks/${id}`)).status).toBe(403);
    expect((await staff.ok.get('/blocks')).items).toHaveLength(7);
  });

  test('what a block refuses is exactly what it displaces', async () => {
    const school = await withFlyers(openSchool());
    const { student, pilot, instructor, staff, aircraft, lesson, hire, span } =
      school;
    const other = { aircraftId: (await school.addAircraft()).id };
    const wanted = [
      [student, lesson(2, '10:00', '11:00')],
      [pilot, hire(2, '10:00', '11:00', other)],
      [instructor, hire(2, '11:00', '12:00', other)],
      [pilot, hire(2, '12:00', '13:00')],
    ];
    for (const [target, hit] of [
      [{ aircraftId: aircraft.id }, [0]],
      [{ instructorId: instructor.id }, [0, 2]],
      [{}, [0, 1, 2]],
    ]) {
      const bookings = await Promise.all(
        wanted.map(([member, booking]) => member.ok.post('/bookings', booking)),
      );
      const block = await staff.ok.post('/blocks', {
        ...target,
        ...span(2, '10:59', '12:00'),
        reason: 'Closed',
      });
      const expected = hit.map(index => bookings[index].id).sort();
      expect(block.displaced.sort()).toEqual(expected);
      expect(
        (await staff.ok.get('/bookings?list=displaced')).items
          .map(({ id }) => id)
          .sort(),
      ).toEqual(expected);

      await Promise.all(
        bookings.map(({ id }) => staff.ok.post(`/bookings/${id}/cancel`)),
      );
      const retries = await Promise.all(
        wanted.map(([member, booking]) => member.post('/bookings', booking)),
      );
      expect(
        retries.flatMap(({ status }, index) => (status === 409 ? index : [])),
      ).toEqual(hit);
      await Promise.all(
        retries
          .filter(({ status }) => status === 201)
          .map(({ body }) => staff.ok.post(`/bookings/${body.id}/cancel`)),
      );
      await staff.ok.delete(`/blocks/${block.id}`);
    }
  });

  test('a displaced booking is announced, and cannot be confirmed until moved', async () => {
    const { student, instructor, lesson, hire, span, services } =
      await withFlyers(openSchool());
    const { id } = await student.ok.post(
      '/bookings',
      lesson(2, '10:00', '11:00'),
    );
    await instructor.ok.post('/blocks', {
      ...hire(2, '07:00', '21:00'),
      reason: 'Flat tyre',
    });

    const notices = await services.database.read
      .selectFrom('notifications')
      .select('detail')
      .where('userId', '=', student.id)
      .execute();
    expect(notices.map(({ detail }) => JSON.parse(detail).event)).toEqual([
      'displaced',
    ]);
    expect(await outcome(instructor.post(`/bookings/${id}/confirm`))).toEqual([
      422,
      'displaced',
    ]);
    expect(
      await outcome(
        student.patch(`/bookings/${id}`, span(2, '10:00', '11:00')),
      ),
    ).toEqual([409, 'slot_taken']);
    expect(
      (await student.ok.patch(`/bookings/${id}`, span(3, '10:00', '11:00')))
        .displacedBy,
    ).toBeNull();
    await instructor.ok.post(`/bookings/${id}/confirm`);
  });

  test('deactivating flags open bookings, and reactivating clears the flag', async () => {
    const { student, instructor, staff, aircraft, lesson } =
      await withFlyers(openSchool());
    const { id } = await student.ok.post(
      '/bookings',
      lesson(2, '10:00', '11:00'),
    );
    const flag = async () =>
      (await staff.ok.get(`/bookings/${id}`)).displacedBy;
    for (const [path, cause] of [
      [`/staff/aircraft/${aircraft.id}`, 'aircraft'],
      [`/staff/users/${instructor.id}`, 'instructor'],
      [`/staff/users/${student.id}`, 'member'],
    ]) {
      await staff.ok.patch(path, { active: false });
      expect(await flag()).toBe(cause);
      await staff.ok.patch(path, { active: true });
      expect(await flag()).toBeNull();
    }
  });
});
