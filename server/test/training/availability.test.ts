import { firstLessonIn } from '@flight-school/domain/availability';
import { expect, test } from 'vitest';
import { onBothEngines } from '../support/engines';
import { openLessons, refusal } from './lessons';

onBothEngines('availability', openSchool => {
  test('a student adds ranges, sees those ahead and deletes only their own', async () => {
    const school = await openSchool();
    const student = await school.addPerson('student');
    const other = await school.addPerson('student');
    const add = (...span) =>
      student.ok.post('/availability', school.span(...span));
    const later = await add(2, '10:00', '12:00');
    const sooner = await add(1, '10:00', '12:00');
    expect((await student.ok.get('/availability')).items).toEqual([
      sooner,
      later,
    ]);

    expect((await other.delete(`/availability/${later.id}`)).status).toBe(404);
    await student.ok.delete(`/availability/${later.id}`);
    school.clock.set(sooner.end);
    expect((await student.ok.get('/availability')).items).toEqual([]);
  });

  test('a bad range is refused with its cause, and a touching one is not', async () => {
    const school = await openSchool();
    const student = await school.addPerson('student');
    const add = range => student.post('/availability', range);
    await add(school.span(1, '10:00', '12:00'));
    const month = { start: school.at(2, '10:00'), end: school.at(33, '10:15') };
    for (const [range, status, code] of [
      [school.span(2, '12:00', '12:00'), 400, 'invalid'],
      [school.span(0, '07:00', '08:00'), 422, 'range_over'],
      [school.span(1, '11:45', '13:00'), 422, 'range_overlaps'],
      [school.span(366, '10:00', '11:00'), 422, 'range_too_far'],
      [month, 422, 'range_too_long'],
    ]) {
      expect(await add(range)).toMatchObject(refusal(status, code));
    }
    expect((await add(school.span(1, '12:00', '13:00'))).status).toBe(201);
  });

  test("instructors see a school day's students, and which are theirs to book", async () => {
    const { school, student, instructor } = await openLessons(openSchool);
    const other = await school.addPerson('student');
    await student.ok.post('/availability', {
      start: school.at(1, '20:00'),
      end: school.at(3, '00:00'),
      note: 'On leave',
    });
    await other.ok.post('/availability', school.span(2, '00:00', '01:00'));
    const path = day => `/availability/students?date=${school.day(day)}`;
    const on = async (day, by = instructor) =>
      (await by.ok.get(path(day))).items;

    expect(await on(1)).toHaveLength(1);
    expect(await on(2)).toMatchObject([
      { userName: student.name, note: 'On leave', bookable: true },
      { userName: other.name, bookable: false },
    ]);
    expect(await on(3)).toEqual([]);
    expect((await on(2, school.staff))[1].bookable).toBe(true);
    expect((await student.get(path(2))).status).toBe(403);

    await school.staff.ok.patch(`/staff/users/${other.id}`, { active: false });
    expect(await on(2)).toHaveLength(1);
  });
});

test.each([
  ['09:00', '17:00', '06:00', ['09:00', '10:00']],
  ['05:00', '17:00', '06:00', ['07:00', '08:00']],
  ['09:00', '17:00', '11:05', ['11:15', '12:15']],
  ['20:30', '23:00', '06:00', ['20:30', '21:00']],
  ['09:05', '09:55', '06:00', ['09:15', '09:45']],
  ['09:00', '17:00', '16:31', null],
])(
  'free from %s to %s, asked at %s, suggests %j',
  (from, to, now, expected) => {
    const at = clock => Date.parse(`2030-06-03T${clock}+02:00`);
    const spanOf = (start, end) => ({ start: at(start), end: at(end) });
    const hours = {
      opensAt: '07:00',
      closesAt: '21:00',
      timeZone: 'Europe/Warsaw',
    };
    expect(
      firstLessonIn(spanOf(from, to), '2030-06-03', hours, at(now)),
    ).toEqual(expected && spanOf(...expected));
  },
);
