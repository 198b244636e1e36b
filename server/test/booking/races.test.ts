import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { httpClient } from '../support/client';
import { hasPostgres } from '../support/engines';
import { dual, withFlyers } from '../support/flying';
import { expectConsistent } from '../support/invariants';
import { spawnServer } from '../support/process';
import { startSchool } from '../support/school';

const ROUNDS = Array.from({ length: 20 }, (_, round) => round);
const QUARTER_MS = 15 * 60_000;

const tally = replies =>
  replies.reduce(
    (counts, { status }) => ({
      ...counts,
      [status]: (counts[status] ?? 0) + 1,
    }),
    {},
  );
const later = (instant, steps) =>
  new Date(Date.parse(instant) + steps * QUARTER_MS).toISOString();

for (const [engine, processes] of [
  ['sqlite', 1],
  ['postgres', 2],
]) {
  describe.skipIf(engine === 'postgres' && !hasPostgres)(
    `races on ${engine} with ${processes} server process(es)`,
    () => {
      let school, servers, members;
      let turn = 0;
      /** Successive requests go to the processes in turn. */
      const via = person =>
        httpClient(servers[turn++ % processes].origin, person.token);

      beforeAll(async () => {
        school = await withFlyers(startSchool({ engine }), { minutes: 60_000 });
        members = await Promise.all(
          Array.from({ length: 50 }, () =>
            school.addPerson('student', { minutes: 60_000 }),
          ),
        );
        servers = await Promise.all(
          Array.from({ length: processes }, () =>
            spawnServer(school.location.env),
          ),
        );
      });
      afterAll(async () => {
        await Promise.all(servers.map(server => server.stop()));
        await school.close();
      });

      test('50 members on one slot give one booking, which every process then shows', async () => {
        for (const round of ROUNDS) {
          const day = school.day(2 + round);
          const readAll = () =>
            Promise.all(
              servers.map(() =>
                via(school.pilot).ok.get(`/calendar?from=${day}&to=${day}`),
              ),
            );
          await readAll();
          const slot = school.hire(2 + round, '10:00', '11:00');
          const replies = await Promise.all(
            members.map(member => via(member).post('/bookings', slot)),
          );
          expect(tally(replies)).toEqual({ 201: 1, 409: 49 });
          (await readAll()).forEach(({ bookings }) =>
            expect(bookings).toMatchObject([slot]),
          );
        }
        await expectConsistent(school.services);
      });

      test('staggered overlaps on shared aircraft and instructors never double-book', async () => {
        const fleet = [
          school.aircraft,
          await school.addAircraft(),
          await school.addAircraft(),
        ];
        const teachers = [
          school.instructor,
          await school.addPerson('instructor'),
        ];
        for (const round of ROUNDS) {
          const first = school.at(30 + round, '08:00');
          const replies = await Promise.all(
            members.map((member, index) =>
              via(member).post('/bookings', {
                aircraftId: fleet[index % 3].id,
                instructorId: teachers[index % 2].id,
                start: later(first, (index * 7) % 24),
                end: later(first, ((index * 7) % 24) + 2 + (index % 5)),
              }),
            ),
          );
          expect(Object.keys(tally(replies))).toEqual(['201', '409']);
        }
        await expectConsistent(school.services);
      });

      test('20 bookings against minutes for one give one', async () => {
        for (const round of ROUNDS) {
          const student = await school.addPerson('student', { minutes: 30 });
          const first = school.at(60 + round, '08:00');
          const replies = await Promise.all(
            ROUNDS.map(index =>
              via(student).post('/bookings', {
                aircraftId: school.aircraft.id,
                start: later(first, 2 * index),
                end: later(first, 2 * index + 2),
              }),
            ),
          );
          expect(tally(replies)).toEqual({ 201: 1, 422: 19 });
        }
      });

      test('a member and staff cannot spend the same minutes, among other bookings', async () => {
        for (const round of ROUNDS.slice(0, 5)) {
          const students = await Promise.all(
            ROUNDS.slice(0, 10).map(() =>
              school.addPerson('student', { minutes: 30 }),
            ),
          );
          const first = school.at(200 + round, '08:00');
          const replies = await Promise.all(
            students.flatMap((student, index) =>
              [student, school.staff].map((caller, place) =>
                via(caller).post('/bookings', {
                  userId: caller === student ? undefined : student.id,
                  aircraftId: school.aircraft.id,
                  start: later(first, 4 * index + 2 * place),
                  end: later(first, 4 * index + 2 * place + 2),
                }),
              ),
            ),
          );
          expect(tally(replies)).toEqual({ 201: 10, 422: 10 });
        }
        await expectConsistent(school.services);
      });

      test('one key sent for ten members at once books one', async () => {
        const first = school.at(210, '08:00');
        const replies = await Promise.all(
          members.slice(0, 10).map((member, index) =>
            via(school.staff).post(
              '/bookings',
              {
                userId: member.id,
                aircraftId: school.aircraft.id,
                start: later(first, 2 * index),
                end: later(first, 2 * index + 2),
              },
              { 'idempotency-key': 'the same' },
            ),
          ),
        );
        expect(tally(replies)).toEqual({ 201: 1, 422: 9 });
        await expectConsistent(school.services);
      });

      test('a repeated completion debits once, with or without a key', async () => {
        school.clock.advance(-30 * 86_400_000);
        const bookings = await Promise.all(
          ROUNDS.map(round =>
            school.student.ok.post(
              '/bookings',
              school.lesson(1 + round, '10:00', '11:00'),
            ),
          ),
        );
        school.clock.set(Date.now());
        for (const [round, { id }] of bookings.entries()) {
          const headers = round % 2 ? { 'idempotency-key': id } : {};
          const replies = await Promise.all(
            ROUNDS.map(() =>
              via(school.instructor).post(
                `/bookings/${id}/complete`,
                dual(50),
                headers,
              ),
            ),
          );
          expect(tally(replies)).toEqual(
            round % 2 ? { 200: 20 } : { 200: 1, 409: 19 },
          );
        }
        expect((await school.student.ok.get('/wallet')).balanceMin).toBe(
          60_000 - 20 * 50,
        );
        await expectConsistent(school.services);
      });

      test('a move racing a cancel ends cancelled and holds nothing', async () => {
        const { student, staff, hire, span } = school;
        for (const round of ROUNDS) {
          const { id } = await student.ok.post(
            '/bookings',
            hire(90 + round, '10:00', '11:00'),
          );
          const requests = [
            () =>
              via(student).patch(
                `/bookings/${id}`,
                span(90 + round, '14:00', '15:00'),
              ),
            () => via(staff).post(`/bookings/${id}/cancel`, {}),
          ];
          const replies = await Promise.all(
            (round % 2 ? requests : requests.reverse()).map(send => send()),
          );
          expect([{ 200: 2 }, { 200: 1, 409: 1 }]).toContainEqual(
            tally(replies),
          );
          expect((await staff.ok.get(`/bookings/${id}`)).status).toBe(
            'cancelled',
          );
        }
        await expectConsistent(school.services);
      });

      test('a move racing a block is either refused or reported as displaced', async () => {
        const { student, staff, hire, span } = school;
        for (const round of ROUNDS) {
          const { id } = await student.ok.post(
            '/bookings',
            hire(120 + round, '10:00', '11:00'),
          );
          const sendBlock = () =>
            via(staff).post('/blocks', {
              ...hire(120 + round, '13:00', '16:00'),
              reason: 'Repair',
            });
          const early = round % 2 ? sendBlock() : undefined;
          const [move, block] = await Promise.all([
            via(student).patch(
              `/bookings/${id}`,
              span(120 + round, '14:00', '15:00'),
            ),
            early ?? sendBlock(),
          ]);
          const { displacedBy } = await staff.ok.get(`/bookings/${id}`);
          expect([
            [200, [id], 'block'],
            [409, [], null],
          ]).toContainEqual([move.status, block.body.displaced, displacedBy]);
        }
        await expectConsistent(school.services);
      });
    },
  );
}
