import { HOUR_MS, STEP_MS, toIsoSpan } from '@flight-school/domain/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MONDAY, onBothEngines } from '../support/engines';
import { dual } from '../support/flying';
import { expectConsistent } from '../support/invariants';
import { startSchool } from '../support/school';

const ACTIONS = [
  'buy',
  'buy',
  'book',
  'book',
  'book',
  'book',
  'move',
  'move',
  'cancel',
  'complete',
  'complete',
  'complete',
  'amend',
  'amend',
  'void',
  'adjust',
  'extend',
  'wait',
  'wait',
];
const evenly = max => fc.noBias(fc.nat(max));
const step = fc.record({
  action: fc.noBias(fc.constantFrom(...ACTIONS)),
  which: evenly(999),
  day: evenly(3),
  quarter: evenly(16),
  minutes: evenly(150),
});

async function playHistory(engine, steps, succeeded) {
  const school = await startSchool({ engine, now: MONDAY });
  const { staff, clock } = school;
  const teachers = [
    await school.addPerson('instructor'),
    await school.addPerson('instructor'),
  ];
  const members = [
    await school.addPerson('student'),
    await school.addPerson('student'),
    await school.addPerson('pilot'),
    teachers[0],
  ];
  const fleet = [await school.addAircraft(), await school.addAircraft()];
  const bookings = [];
  const entries = [];
  const packages = [];
  // Kept by the test alone: what each wallet's rows must add up to.
  const expected = new Map(members.map(({ id }) => [id, 0]));
  const credit = (userId, minutes) =>
    expected.set(userId, expected.get(userId) + minutes);

  async function play({ action, which, day, quarter, minutes }) {
    const pick = list => list[which % list.length] ?? { id: 'none' };
    const start = Date.parse(school.at(day, '09:00')) + quarter * STEP_MS;
    const slot = {
      aircraftId: fleet[quarter % 2].id,
      instructorId: teachers[minutes % 3]?.id ?? null,
      ...toIsoSpan({ start, end: start + (2 + (minutes % 5)) * STEP_MS }),
    };
    const [member, booking, entry, bought] = [
      members,
      bookings,
      entries,
      packages,
    ].map(pick);
    const recharge = flown => {
      credit(entry.userId, entry.flown - flown);
      entry.flown = flown;
    };
    const close = () => bookings.splice(bookings.indexOf(booking), 1);
    const [request, onSuccess] = {
      buy: () => [
        staff.post('/staff/packages', {
          userId: member.id,
          purchasedMin: minutes + 1,
          expiresOn: quarter % 2 ? school.day(day) : null,
        }),
        body => packages.push(body) && credit(member.id, minutes + 1),
      ],
      book: () => [member.post('/bookings', slot), body => bookings.push(body)],
      move: () => [staff.patch(`/bookings/${booking.id}`, slot)],
      cancel: () => [staff.post(`/bookings/${booking.id}/cancel`), close],
      complete: () => [
        staff.post(`/bookings/${booking.id}/complete`, dual(minutes)),
        ({ logEntryId, userId }) =>
          close() &&
          entries.push({ id: logEntryId, userId, flown: minutes }) &&
          credit(userId, -minutes),
      ],
      amend: () => [
        staff.patch(`/log/${entry.id}`, { dualMin: minutes, reason: 'Test' }),
        () => recharge(minutes),
      ],
      void: () => [
        staff.post(`/log/${entry.id}/void`, { reason: 'Test' }),
        () => recharge(0),
      ],
      adjust: () => [
        staff.post(`/staff/packages/${bought.id}/adjust`, {
          deltaMin: minutes - 75,
          reason: 'Test',
        }),
        () => credit(bought.userId, minutes - 75),
      ],
      extend: () => [
        staff.patch(`/staff/packages/${bought.id}`, {
          expiresOn: school.day(day),
        }),
      ],
      wait: () => [{ status: 200 }, () => clock.advance(quarter * HOUR_MS)],
    }[action]();
    const { status, body } = await request;
    expect(status).toBeLessThan(500);
    if (status < 300) {
      succeeded.add(action);
      onSuccess?.(body);
    }
  }

  try {
    for (const [index, next] of steps.entries()) {
      await play(next);
      if (index % 25 === 0) {
        await expectConsistent(school.services);
      }
    }
    await expectConsistent(school.services);
    for (const member of members) {
      const { balanceMin, expiredMin } = await member.ok.get('/wallet');
      expect(balanceMin + expiredMin).toBe(expected.get(member.id));
    }
  } finally {
    await school.close();
  }
}

onBothEngines('random histories', (_openSchool, engine) => {
  test(
    'nothing overlaps and every ledger adds up',
    { timeout: 240_000 },
    async () => {
      const succeeded = new Set();
      await fc.assert(
        fc.asyncProperty(
          fc.array(step, { minLength: 200, maxLength: 300 }),
          steps => playHistory(engine, steps, succeeded),
        ),
        { seed: 152, numRuns: 15, endOnFailure: true },
      );
      expect(succeeded).toEqual(new Set(ACTIONS));
    },
  );
});
