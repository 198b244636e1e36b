import { setTimeout } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { httpClient } from '../support/client';
import { onBothEngines } from '../support/engines';
import { dual, withFlyers } from '../support/flying';
import { expectConsistent } from '../support/invariants';
import { spawnServer } from '../support/process';

const ROUNDS = 30;
const PAIRS_A_ROUND = 24;
const SLOTS_A_DAY = 24;
const HALF_HOUR_MS = 30 * 60_000;

onBothEngines('kill -9', openSchool => {
  test(
    'loses no acknowledged booking or completion, and retries apply once',
    { timeout: 600_000 },
    async () => {
      const school = await withFlyers(openSchool({ now: undefined }), {
        minutes: 100_000,
      });
      const { student, pilot, instructor, services, clock } = school;
      const slotAt = (firstDay, index, kind) => {
        const morning = kind(
          firstDay + Math.floor(index / SLOTS_A_DAY),
          '08:00',
          '08:30',
        );
        const shift = instant =>
          new Date(
            Date.parse(instant) + (index % SLOTS_A_DAY) * HALF_HOUR_MS,
          ).toISOString();
        return {
          ...morning,
          start: shift(morning.start),
          end: shift(morning.end),
        };
      };
      const total = ROUNDS * PAIRS_A_ROUND;
      clock.advance(-60 * 86_400_000);
      const flown = await Promise.all(
        Array.from({ length: total }, (_, index) =>
          student.ok.post('/bookings', slotAt(1, index, school.lesson)),
        ),
      );
      clock.set(Date.now());
      const writes = flown.flatMap(({ id }, index) => [
        {
          person: pilot,
          path: '/bookings',
          body: slotAt(1, index, school.hire),
        },
        {
          person: instructor,
          path: `/bookings/${id}/complete`,
          body: dual(25),
        },
      ]);
      const send = (client, write) =>
        client.post(write.path, write.body, {
          'idempotency-key': `write-${writes.indexOf(write)}`,
        });

      let cutOff = 0;
      for (let round = 0; round < ROUNDS; round++) {
        const server = await spawnServer(school.location.env);
        const batch = writes.slice(
          round * 2 * PAIRS_A_ROUND,
          (round + 1) * 2 * PAIRS_A_ROUND,
        );
        const waiting = [...batch];
        const acknowledged = [];
        let killing;
        async function sendUntilKilled() {
          for (let write = waiting.shift(); write; write = waiting.shift()) {
            const reply = await send(
              httpClient(server.origin, write.person.token),
              write,
            );
            expect(reply.status).toBeLessThan(300);
            if (acknowledged.push(reply.body) === round + 1) {
              killing = setTimeout(round % 4).then(() =>
                server.stop('SIGKILL'),
              );
            }
          }
        }
        const senders = await Promise.allSettled(
          Array.from({ length: 6 }, sendUntilKilled),
        );
        await (killing ?? server.stop('SIGKILL'));
        senders
          .filter(({ reason }) => reason)
          .forEach(({ reason }) => expect(reason).toBeInstanceOf(TypeError));
        cutOff += batch.length - acknowledged.length;

        for (const { id, status } of acknowledged) {
          expect((await school.staff.ok.get(`/bookings/${id}`)).status).toBe(
            status,
          );
        }
        const retries = await Promise.all(
          batch.map(write => send(write.person, write)),
        );
        expect(retries.filter(({ status }) => status >= 300)).toEqual([]);
      }

      expect(cutOff).toBeGreaterThan(ROUNDS);
      expect((await student.ok.get('/wallet')).balanceMin).toBe(
        100_000 - total * 25,
      );
      expect((await pilot.ok.get('/wallet')).heldMin).toBe(total * 30);
      await expectConsistent(services);
    },
  );
});
