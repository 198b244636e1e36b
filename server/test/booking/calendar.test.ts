import { DAY_MS, MINUTE_MS, toSpan } from '@flight-school/domain/time';
import { expect, test } from 'vitest';
import { reserve } from '../../src/features/booking/reservations';
import { httpClient } from '../support/client';
import { onBothEngines } from '../support/engines';
import { outcome, withFlyers } from '../support/flying';

onBothEngines('the calendar', openSchool => {
  test("students and pilots learn nothing about another member's booking", async () => {
    const { student, pilot, instructor, staff, lesson, span, calendar } =
      await withFlyers(openSchool());
    const { id } = await student.ok.post(
      '/bookings',
      lesson(2, '10:00', '11:00'),
    );
    await instructor.ok.post('/blocks', {
      instructorId: instructor.id,
      ...span(3, '10:00', '11:00'),
      reason: 'Dentist',
    });

    const seen = await calendar(pilot);
    expect(seen).toMatchObject({ mine: [], blocks: [{ reason: null }] });
    expect(seen.bookings).toEqual([lesson(2, '10:00', '11:00')]);
    expect((await pilot.get(`/bookings/${id}`)).status).toBe(403);
    expect((await calendar(student)).mine).toMatchObject([
      { id, status: 'requested' },
    ]);
    expect(await calendar(staff)).toMatchObject({
      bookings: [{ id, userName: student.name }],
      blocks: [{ reason: 'Dentist' }],
    });
  });

  test("an instructor's own hire shows as busy", async () => {
    const { student, instructor, hire, span, calendar } =
      await withFlyers(openSchool());
    await instructor.ok.post('/bookings', hire(2, '10:00', '11:00'));
    expect((await calendar(student)).busy).toEqual([
      { instructorId: instructor.id, ...span(2, '10:00', '11:00') },
    ]);
  });

  test('it holds all that touches the days, for 1 to 31 of them', async () => {
    const { pilot, hire, at, day, calendar } = await withFlyers(openSchool());
    await pilot.ok.post(
      '/bookings',
      hire(1, '10:00', '11:00', { end: at(8, '10:00') }),
    );
    const counts = await Promise.all(
      [0, 1, 4, 8, 9].map(
        async index => (await calendar(pilot, index, index)).bookings.length,
      ),
    );
    expect(counts).toEqual([0, 1, 1, 1, 0]);
    await calendar(pilot, 0, 30);
    for (const to of [day(31), day(-1), '2030-06-31']) {
      expect(
        await outcome(pilot.get(`/calendar?from=${day(0)}&to=${to}`)),
      ).toEqual([400, 'invalid']);
    }
  });

  test('it is gzipped, 304 while unchanged, and new after every kind of change', async () => {
    const school = await withFlyers(openSchool());
    const { student, instructor, staff, lesson, hire, span, day } = school;
    const overHttp = httpClient(await school.listen(), instructor.token);
    const path = `/calendar?from=${day(0)}&to=${day(6)}`;
    let { etag } = (await overHttp.get(path)).headers;
    async function expectChange(change) {
      expect(
        (await overHttp.get(path, undefined, { 'if-none-match': etag })).status,
      ).toBe(304);
      const result = await change();
      const reply = await overHttp.get(path, undefined, {
        'if-none-match': etag,
      });
      expect(reply).toMatchObject({
        status: 200,
        headers: { 'content-encoding': 'gzip' },
      });
      expect(reply.body).toEqual(await instructor.ok.get(path));
      etag = reply.headers.etag;
      return result;
    }

    const { id } = await expectChange(() =>
      student.ok.post('/bookings', lesson(2, '10:00', '11:00')),
    );
    await expectChange(() => instructor.ok.post(`/bookings/${id}/confirm`));
    await expectChange(() =>
      staff.ok.patch(`/staff/users/${student.id}`, { name: 'Żaneta Źrebię' }),
    );
    await expectChange(() =>
      student.ok.patch(`/bookings/${id}`, span(20, '10:00', '11:00')),
    );
    await expectChange(() =>
      student.ok.patch(`/bookings/${id}`, span(3, '10:00', '11:00')),
    );
    await expectChange(() => student.ok.post(`/bookings/${id}/cancel`));
    const block = await expectChange(() =>
      staff.ok.post('/blocks', {
        ...span(4, '10:00', '11:00'),
        reason: 'Air show',
      }),
    );
    await expectChange(() => staff.ok.delete(`/blocks/${block.id}`));
    for (let index = 1; index <= 6; index++) {
      await expectChange(() =>
        instructor.ok.post('/bookings', hire(index, '15:00', '16:00')),
      );
    }
  });

  test('a hold shows and occupies until the moment it runs out', async () => {
    const { pilot, hire, clock, services, calendar } =
      await withFlyers(openSchool());
    const slot = hire(2, '10:00', '11:00', { instructorId: null });
    await services.write(unit =>
      reserve(unit, {
        ...slot,
        ...toSpan(slot),
        id: 'hold',
        expiresAt: unit.now + 15 * MINUTE_MS,
      }),
    );
    clock.advance(15 * MINUTE_MS - 1);
    expect((await calendar(pilot)).bookings).toEqual([slot]);
    expect((await pilot.post('/bookings', slot)).status).toBe(409);
    clock.advance(1);
    expect((await calendar(pilot)).bookings).toEqual([]);
    expect((await pilot.post('/bookings', slot)).status).toBe(201);
  });

  test.each([
    ['2030-03-28T12:00:00Z', '2030-03-31T05:00:00.000Z', 23],
    ['2030-10-24T12:00:00Z', '2030-10-27T06:00:00.000Z', 25],
  ])(
    'hours, length and cut-off hold across the clock change after %s',
    async (now, opening, hours) => {
      const { pilot, student, hire, at, clock, calendar } = await withFlyers(
        openSchool({ now }),
      );
      expect(at(3, '07:00')).toBe(opening);
      expect(
        await outcome(student.post('/bookings', hire(3, '06:45', '08:00'))),
      ).toEqual([422, 'outside_hours']);
      await pilot.ok.post(
        '/bookings',
        hire(2, '07:00', '08:00', { end: opening }),
      );
      expect((await pilot.ok.get('/wallet')).heldMin).toBe(hours * 60);

      const morning = await student.ok.post(
        '/bookings',
        hire(3, '07:00', '08:00'),
      );
      const evening = await student.ok.post(
        '/bookings',
        hire(3, '20:00', '21:00'),
      );
      expect((await calendar(student, 3, 3)).mine.map(({ id }) => id)).toEqual([
        morning.id,
        evening.id,
      ]);
      clock.set(Date.parse(opening) - DAY_MS + 1);
      expect(
        (await student.post(`/bookings/${morning.id}/cancel`)).status,
      ).toBe(403);
      clock.advance(-1);
      expect(
        (await student.post(`/bookings/${morning.id}/cancel`)).status,
      ).toBe(200);
    },
  );
});
