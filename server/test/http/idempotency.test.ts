import { expect, test } from 'vitest';
import { onBothEngines } from '../support/engines';
import { outcome, withFlyers } from '../support/flying';

const KEY = { 'idempotency-key': 'one-submission' };

onBothEngines('Idempotency-Key', openSchool => {
  test('a repeat returns the first answer and changes nothing', async () => {
    const { staff, student } = await withFlyers(openSchool(), { minutes: 0 });
    const sale = { userId: student.id, purchasedMin: 60 };
    const replies = await Promise.all(
      [1, 2, 3].map(() => staff.post('/staff/packages', sale, KEY)),
    );
    replies.forEach(reply =>
      expect(reply).toMatchObject({ status: 201, body: replies[0].body }),
    );
    expect(
      await outcome(
        staff.post('/staff/packages', { ...sale, purchasedMin: 61 }, KEY),
      ),
    ).toEqual([422, 'key_reused']);
    expect((await student.ok.get('/wallet')).balanceMin).toBe(60);
  });

  test('a caller can ask to be told of a repeat', async () => {
    const { staff, student, clock } = await withFlyers(openSchool());
    const sale = { userId: student.id, purchasedMin: 60 };
    const strict = { ...KEY, 'idempotency-replay': 'refuse' };
    const savedAt = new Date(clock.now()).toISOString();
    await staff.ok.post('/staff/packages', sale, strict);
    clock.advance(1_000);
    expect(await staff.post('/staff/packages', sale, strict)).toMatchObject({
      status: 422,
      body: { code: 'already_saved', savedAt },
    });
  });

  test('a key belongs to one member and route', async () => {
    const { student, pilot, hire } = await withFlyers(openSchool());
    const { id } = await student.ok.post(
      '/bookings',
      hire(2, '10:00', '11:00'),
      KEY,
    );
    expect(
      (await pilot.post('/bookings', hire(2, '10:00', '11:00'), KEY)).status,
    ).toBe(409);
    expect(
      (await student.ok.post(`/bookings/${id}/cancel`, {}, KEY)).status,
    ).toBe('cancelled');
  });

  test('a refusal is not remembered', async () => {
    const { student, sell, hire } = await withFlyers(openSchool(), {
      minutes: 0,
    });
    expect(
      (await student.post('/bookings', hire(2, '10:00', '11:00'), KEY)).status,
    ).toBe(422);
    await sell(student, 60);
    expect(
      (await student.post('/bookings', hire(2, '10:00', '11:00'), KEY)).status,
    ).toBe(201);
  });
});
