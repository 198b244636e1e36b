import { DAY_MS } from '@flight-school/domain/time';
import { expect, test } from 'vitest';
import { onBothEngines } from '../support/engines';
import { outcome, withFlyers } from '../support/flying';

onBothEngines('funding a booking', openSchool => {
  const emptyWallets = () => withFlyers(openSchool(), { minutes: 0 });

  test('a student needs the minutes, and an exact fit is enough', async () => {
    const { student, sell, hire } = await emptyWallets();
    await sell(student, 30);
    expect(
      await student.post('/bookings', hire(2, '10:00', '11:00')),
    ).toMatchObject({
      status: 422,
      body: {
        code: 'wallet_short',
        missingMin: 30,
        expiresOn: null,
        laterBooking: null,
      },
    });
    await sell(student, 30);
    await student.ok.post('/bookings', hire(2, '10:00', '11:00'));
    expect(await student.ok.get('/wallet')).toMatchObject({
      balanceMin: 60,
      heldMin: 60,
      availableMin: 0,
    });
  });

  test('a pilot is warned and may go on', async () => {
    const { pilot, hire } = await emptyWallets();
    expect(
      (await pilot.ok.post('/bookings', hire(2, '10:00', '11:00')))
        .walletWarning,
    ).toMatchObject({ missingMin: 60 });
    expect((await pilot.ok.get('/wallet')).availableMin).toBe(-60);
  });

  test('a package pays through its expiry day, and the refusal names the expiry', async () => {
    const { student, sell, hire, day } = await emptyWallets();
    await sell(student, 600, { expiresOn: day(3) });
    await student.ok.post('/bookings', hire(3, '20:00', '21:00'));
    const { body } = await student.post('/bookings', hire(4, '07:00', '08:00'));
    expect(body).toMatchObject({
      missingMin: 60,
      expiresOn: day(3),
      message: expect.stringContaining(day(3)),
    });
  });

  test('the refusal names the later booking that would lose its minutes', async () => {
    const { student, sell, hire } = await emptyWallets();
    await sell(student, 90);
    const { id, start } = await student.ok.post(
      '/bookings',
      hire(9, '10:00', '11:00'),
    );
    expect(
      (await student.post('/bookings', hire(2, '10:00', '11:00'))).body,
    ).toMatchObject({ missingMin: 30, laterBooking: { id, start } });
  });

  test('an unfiled past booking still holds its minutes', async () => {
    const { student, sell, hire, clock } = await emptyWallets();
    await sell(student, 60);
    await student.ok.post('/bookings', hire(1, '10:00', '11:00'));
    clock.advance(3 * DAY_MS);
    expect(
      await outcome(student.post('/bookings', hire(1, '10:00', '10:30'))),
    ).toEqual([422, 'wallet_short']);
  });

  test('an unfunded booking may move if the shortfall does not grow', async () => {
    const { student, staff, sell, hire, span } = await emptyWallets();
    const bought = await sell(student, 60);
    const { id } = await student.ok.post(
      '/bookings',
      hire(2, '10:00', '11:00'),
    );
    await staff.ok.post(`/staff/packages/${bought.id}/adjust`, {
      deltaMin: -45,
      reason: 'Refund',
    });
    await student.ok.patch(`/bookings/${id}`, span(3, '10:00', '11:00'));
    expect(
      (await student.patch(`/bookings/${id}`, span(3, '10:00', '11:15')))
        .status,
    ).toBe(422);
  });

  test('buying the missing minutes is enough, debt included', async () => {
    const { student, sell, hire, fly } = await emptyWallets();
    await sell(student, 30);
    await fly(50);
    const { missingMin } = (
      await student.post('/bookings', hire(2, '10:00', '11:00'))
    ).body;
    expect(missingMin).toBe(80);
    await sell(student, missingMin);
    await student.ok.post('/bookings', hire(2, '10:00', '11:00'));
  });
});
