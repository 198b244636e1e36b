import { DAY_MS } from '@flight-school/domain/time';
import { expect, test } from 'vitest';
import { onBothEngines } from '../support/engines';
import { dual, outcome, solo, withFlyers } from '../support/flying';
import { expectConsistent } from '../support/invariants';

const rowsOf = async (member, count) =>
  (await member.ok.get(`/wallet/transactions?limit=${count}`)).items
    .reverse()
    .map(row => [row.kind, row.packageId, row.deltaMin]);
const remaining = async member =>
  (await member.ok.get('/wallet')).packages.map(bought => bought.remainingMin);

onBothEngines('the ledger', openSchool => {
  const emptyWallets = () => withFlyers(openSchool(), { minutes: 0 });

  test('a flight spills from the oldest purchase onwards, one row a package', async () => {
    const { student, instructor, sell, fly, day } = await emptyWallets();
    const second = await sell(student, 20);
    const third = await sell(student, 100);
    const first = await sell(student, 15, { purchasedAt: day(-9) });
    await sell(student, 500, { purchasedAt: day(-90), expiresOn: day(0) });
    const booking = await fly(40, { soloMin: 10 });

    expect(await rowsOf(student, 3)).toEqual([
      ['debit', first.id, -15],
      ['debit', second.id, -20],
      ['debit', third.id, -15],
    ]);
    expect(
      (await student.ok.get('/wallet/transactions')).items[0],
    ).toMatchObject({
      reason: 'flight',
      bookingId: booking.id,
      entryId: booking.logEntryId,
      byId: instructor.id,
    });
    expect(await student.ok.get('/wallet')).toMatchObject({
      balanceMin: 85,
      expiredMin: 500,
    });
  });

  test('the list of members gives each balance, less what expired or is owed', async () => {
    const { staff, student, instructor, sell, fly, day } = await emptyWallets();
    const balances = async () =>
      Object.fromEntries(
        (await staff.ok.get('/training/students')).items.map(member => [
          member.id,
          member.balanceMin,
        ]),
      );
    await sell(student, 500, { purchasedAt: day(-90), expiresOn: day(-1) });
    await sell(student, 60);
    expect(await balances()).toMatchObject({
      [student.id]: 60,
      [instructor.id]: 0,
    });

    await fly(80);
    expect(await balances()).toMatchObject({ [student.id]: -20 });
  });

  test("a flight completed late is paid by what was valid on the flight's date", async () => {
    const { student, instructor, sell, lesson, clock, day } =
      await emptyWallets();
    await sell(student, 100, { expiresOn: day(1) });
    await sell(student, 100);
    const { id } = await student.ok.post(
      '/bookings',
      lesson(1, '10:00', '11:00'),
    );
    clock.advance(4 * DAY_MS);
    await instructor.ok.post(`/bookings/${id}/complete`, dual(60));
    expect(await remaining(student)).toEqual([40, 100]);
  });

  test("minutes expire at the school's midnight", async () => {
    const { student, sell, clock, day, at } = await emptyWallets();
    await sell(student, 100, { expiresOn: day(1) });
    clock.set(Date.parse(at(2, '00:00')) - 1);
    expect(await student.ok.get('/wallet')).toMatchObject({
      balanceMin: 100,
      expiredMin: 0,
    });
    clock.advance(1);
    expect(await student.ok.get('/wallet')).toMatchObject({
      balanceMin: 0,
      expiredMin: 100,
    });
  });

  test('an overrun is debt, which a purchase, an adjustment or an extension settles', async () => {
    const { student, staff, sell, fly, day, services } = await emptyWallets();
    const lapsed = await sell(student, 100, {
      purchasedAt: day(-30),
      expiresOn: day(-1),
    });
    await sell(student, 30);
    await fly(90);
    expect(await student.ok.get('/wallet')).toMatchObject({
      balanceMin: -60,
      debtMin: 60,
      expiredMin: 100,
    });

    const bought = await sell(student, 25);
    expect(bought).toMatchObject({ usedMin: 25, remainingMin: 0 });
    expect(await rowsOf(student, 2)).toEqual([
      ['settlement', bought.id, -25],
      ['settlement', null, 25],
    ]);
    await staff.ok.post(`/staff/packages/${bought.id}/adjust`, {
      deltaMin: 5,
      reason: 'Goodwill',
    });
    expect((await student.ok.get('/wallet')).debtMin).toBe(30);
    await staff.ok.patch(`/staff/packages/${lapsed.id}`, {
      expiresOn: day(30),
    });
    expect(await student.ok.get('/wallet')).toMatchObject({
      balanceMin: 70,
      debtMin: 0,
      expiredMin: 0,
    });
    await expectConsistent(services);
  });

  test('impossible packages and adjustments change nothing', async () => {
    const { student, staff, sell, day } = await emptyWallets();
    const { id } = await sell(student, 60, { expiresOn: day(10) });
    const add = extra =>
      outcome(
        staff.post('/staff/packages', {
          userId: student.id,
          purchasedMin: 60,
          ...extra,
        }),
      );
    expect(await add({ purchasedMin: 1.5 })).toEqual([400, 'invalid']);
    expect(await add({ purchasedAt: day(1) })).toEqual([
      422,
      'bought_in_future',
    ]);
    expect(await add({ expiresOn: day(-1) })).toEqual([
      422,
      'expires_before_purchase',
    ]);
    expect(
      await outcome(
        staff.patch(`/staff/packages/${id}`, { expiresOn: day(9) }),
      ),
    ).toEqual([422, 'expiry_shortened']);
    expect(
      await outcome(
        staff.post(`/staff/packages/${id}/adjust`, {
          deltaMin: -61,
          reason: 'Typo',
        }),
      ),
    ).toEqual([422, 'package_overdrawn']);
    expect(
      await outcome(
        staff.post(`/staff/packages/${id}/adjust`, {
          deltaMin: -1,
          reason: ' ',
        }),
      ),
    ).toEqual([400, 'invalid']);
    expect(await rowsOf(student, 50)).toEqual([['purchase', id, 60]]);
  });

  test('transactions page newest first with no gap', async () => {
    const { student, sell } = await emptyWallets();
    for (let minutes = 1; minutes <= 5; minutes++) {
      await sell(student, minutes);
    }
    const pages = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await student.ok.get(
        `/wallet/transactions?limit=2&cursor=${cursor}`,
      );
      pages.push(page.items.map(row => row.deltaMin));
      cursor = page.nextCursor;
    }
    expect(pages).toEqual([[5, 4], [3, 2], [1]]);
  });

  test('amending returns minutes to the packages that finally paid, then debits again', async () => {
    const { student, instructor, sell, fly, services } = await emptyWallets();
    const first = await sell(student, 30);
    const { logEntryId } = await fly(90);
    const second = await sell(student, 40);
    await instructor.ok.patch(`/log/${logEntryId}`, {
      dualMin: 45,
      reason: 'Misread the clock',
    });

    expect(await rowsOf(student, 5)).toEqual([
      ['refund', first.id, 30],
      ['refund', null, 20],
      ['refund', second.id, 40],
      ['debit', first.id, -30],
      ['debit', second.id, -15],
    ]);
    expect(
      (await student.ok.get(`/log/${logEntryId}`)).revisions,
    ).toMatchObject([
      { dualMin: 90, reason: 'Misread the clock', byName: instructor.name },
    ]);
    await expectConsistent(services);
  });

  test('changing the assessment moves no minutes; voiding returns them all, once', async () => {
    const { student, instructor, sell, fly } = await emptyWallets();
    await sell(student, 100);
    const { logEntryId } = await fly(50);
    const before = await rowsOf(student, 50);
    await instructor.ok.patch(`/log/${logEntryId}`, {
      assessment: 'good',
      reason: 'Forgot it',
    });
    expect(await rowsOf(student, 50)).toEqual(before);

    const voidIt = () =>
      outcome(
        instructor.post(`/log/${logEntryId}/void`, { reason: 'Wrong student' }),
      );
    expect(await voidIt()).toEqual([200, undefined]);
    expect(await voidIt()).toEqual([409, 'wrong_status']);
    expect(await remaining(student)).toEqual([100]);
    expect(await student.ok.get('/log/totals')).toMatchObject({
      dualMin: 0,
      landings: 0,
    });
  });

  test('the filer corrects for 7 days, and staff at any time', async () => {
    const { student, instructor, staff, fly, clock } =
      await withFlyers(openSchool());
    const { logEntryId } = await fly(50);
    const amend = async (actor, dualMin) =>
      (await actor.patch(`/log/${logEntryId}`, { dualMin, reason: 'Tacho' }))
        .status;
    expect(await amend(student, 10)).toBe(403);
    clock.advance(7 * DAY_MS);
    expect(await amend(instructor, 40)).toBe(200);
    clock.advance(1);
    expect(await amend(instructor, 30)).toBe(403);
    expect(await amend(staff, 30)).toBe(200);
    expect(await remaining(student)).toEqual([5970]);
  });

  test('a pilot may raise their own debit but not lower or void it', async () => {
    const { pilot, hire, clock } = await withFlyers(openSchool());
    const booking = await pilot.ok.post('/bookings', hire(1, '10:00', '11:00'));
    clock.set(booking.end);
    const { logEntryId } = await pilot.ok.post(
      `/bookings/${booking.id}/complete`,
      solo(50),
    );
    await pilot.ok.patch(`/log/${logEntryId}`, {
      ...solo(55),
      reason: 'Taxi time',
    });
    expect(
      await outcome(
        pilot.patch(`/log/${logEntryId}`, { ...solo(54), reason: 'Less' }),
      ),
    ).toEqual([403, 'own_debit']);
    expect(
      await outcome(
        pilot.post(`/log/${logEntryId}/void`, { reason: 'Never flew' }),
      ),
    ).toEqual([403, 'own_debit']);
    expect(await remaining(pilot)).toEqual([5945]);
  });
});
