import { DAY_MS } from '@flight-school/domain/time';
import { expect, test } from 'vitest';
import { onBothEngines, openSchool as openOnSqlite } from '../support/engines';
import { openLessons, refusal } from './lessons';

const statuses = training => training.exercises.map(({ status }) => status);

onBothEngines('training', openSchool => {
  async function open() {
    const lessons = await openLessons(openSchool);
    const { instructor, student, exerciseIds } = lessons;
    const tick = (index, completed = true, by = instructor) =>
      by.put('/training/progress', {
        userId: student.id,
        exerciseId: exerciseIds[index],
        completed,
      });
    return { ...lessons, tick, read: () => student.ok.get('/training') };
  }

  test('starts with everything left, in the given order', async () => {
    const { read, instructor } = await open();
    expect(await read()).toMatchObject({
      requiredMin: 150,
      doneMin: 0,
      remainingMin: 150,
      exercisesLeft: 3,
      instructors: [{ id: instructor.id }],
      exercises: [{ code: '9' }, { code: '10a' }, { isMilestone: true }],
    });
  });

  test('only minutes on completed exercises shorten the remaining time', async () => {
    const { read, file, tick, exerciseIds } = await open();
    await file({ exerciseId: exerciseIds[0], dualMin: 40, soloMin: 10 });
    await file({ exerciseId: exerciseIds[1], dualMin: 30 });
    await file({ dualMin: 20 });
    expect(await read()).toMatchObject({ doneMin: 80, remainingMin: 150 });

    const { body } = await tick(0);
    expect(body).toMatchObject({ remainingMin: 100, exercisesLeft: 2 });
    expect(statuses(body)).toEqual(['completed', 'in_progress', 'not_started']);
  });

  test.each([
    [149, 1],
    [150, 0],
    [151, 0],
  ])('%i completed minutes of 150 leave %i', async (dualMin, remainingMin) => {
    const { read, file, exerciseIds } = await open();
    await file({
      exerciseId: exerciseIds[0],
      dualMin,
      completesExercise: true,
    });
    expect(await read()).toMatchObject({ remainingMin, exercisesLeft: 2 });
  });

  test('a void flight counts for nothing', async () => {
    const { read, file, instructor, exerciseIds } = await open();
    const { id } = await file({
      exerciseId: exerciseIds[0],
      assessment: 'good',
    });
    await instructor.ok.post(`/log/${id}/void`, { reason: 'Wrong student' });
    expect((await read()).exercises[0]).toMatchObject({
      status: 'not_started',
      loggedMin: 0,
      lastAssessment: null,
    });
  });

  test('reopening returns an exercise to what its log says', async () => {
    const { read, file, tick, exerciseIds } = await open();
    await file({ exerciseId: exerciseIds[0] });
    for (const completed of [true, false]) {
      await tick(0, completed);
      await tick(1, completed);
    }
    expect(statuses(await read())).toEqual([
      'in_progress',
      'not_started',
      'not_started',
    ]);
  });

  test('a repeated tick keeps the first date', async () => {
    const { school, tick } = await open();
    const first = await tick(0);
    school.clock.advance(DAY_MS);
    expect((await tick(0)).body).toEqual(first.body);
  });

  test('the latest assessment decides whether a tick is allowed', async () => {
    const { school, file, tick, exerciseIds } = await open();
    const exerciseId = exerciseIds[0];
    await file({ exerciseId, assessment: 'unsatisfactory' });
    await file({ exerciseId, assessment: 'good', date: school.day(-1) });
    expect(await tick(0)).toMatchObject(refusal(422, 'tick_unsatisfactory'));
    await file({ exerciseId, assessment: 'satisfactory' });
    expect((await tick(0)).status).toBe(200);
  });

  test('a refused tick undoes the whole report', async () => {
    const { instructor, student, flight, balance, exerciseIds } = await open();
    const ticking = flight({ completesExercise: true });
    expect(await instructor.post('/log', ticking)).toMatchObject(
      refusal(422, 'no_exercise'),
    );
    expect(
      await instructor.post('/log', {
        ...ticking,
        exerciseId: exerciseIds[0],
        assessment: 'unsatisfactory',
      }),
    ).toMatchObject(refusal(422, 'tick_unsatisfactory'));
    expect(await balance()).toBe(600);
    expect((await student.ok.get('/log')).items).toEqual([]);
  });

  test("completing a booking ticks its exercise, but never one's own", async () => {
    const { school, read, student, stranger, aircraft, exerciseIds } =
      await open();
    const pilot = await school.addPerson('pilot');
    const slot = { aircraftId: aircraft.id, exerciseId: exerciseIds[1] };
    const lesson = await student.ok.post('/bookings', {
      ...slot,
      instructorId: stranger.id,
      ...school.span(1, '10:00', '11:00'),
    });
    const hire = await pilot.ok.post('/bookings', {
      ...slot,
      ...school.span(1, '11:00', '12:00'),
    });
    school.clock.set(hire.end);
    const report = {
      dualMin: 50,
      soloMin: 0,
      picMin: 0,
      landings: 1,
      completesExercise: true,
    };

    await stranger.ok.post(`/bookings/${lesson.id}/complete`, report);
    expect(statuses(await read())[1]).toBe('completed');
    expect(
      await pilot.post(`/bookings/${hire.id}/complete`, report),
    ).toMatchObject(refusal(422, 'own_assessment'));
  });

  test('instructors read and tick for their own students only', async () => {
    const { school, student, instructor, stranger, tick } = await open();
    const path = `/training?userId=${student.id}`;
    expect((await stranger.get(path)).status).toBe(403);
    expect((await tick(0, true, stranger)).status).toBe(403);
    expect((await tick(0, true, student)).status).toBe(403);
    expect((await stranger.ok.get('/training/students')).items).toEqual([]);

    await tick(0);
    expect((await school.staff.ok.get(path)).member).toEqual({
      id: student.id,
      name: student.name,
      role: 'student',
      active: true,
    });
    expect((await instructor.ok.get('/training/students')).items).toMatchObject(
      [{ id: student.id, exercisesCompleted: 1 }],
    );
  });

  test('staff replace the assigned instructors, all or nothing', async () => {
    const { school, student, instructor, stranger, read, tick } = await open();
    const assign = (...instructorIds) =>
      school.staff.put(`/staff/users/${student.id}/instructors`, {
        instructorIds,
      });
    expect(await assign(stranger.id, school.staff.id)).toMatchObject(
      refusal(422, 'not_assignable'),
    );
    expect((await read()).instructors).toMatchObject([{ id: instructor.id }]);

    await assign(stranger.id, stranger.id);
    expect((await tick(0)).status).toBe(403);
    expect((await tick(0, true, stranger)).status).toBe(200);
  });
});

test('the demo has a 45-hour syllabus that its student is part way through', async () => {
  const school = await openOnSqlite({ demo: true });
  const student = await school.person('student@demo.example');
  const training = await student.ok.get('/training');
  expect(training.requiredMin).toBe(45 * 60);
  expect(new Set(statuses(training)).size).toBe(3);
  expect(
    training.exercises.filter(row => row.isMilestone).map(row => row.title),
  ).toEqual(['First solo', 'Qualifying cross-country']);
  expect((await student.ok.get('/availability')).items).not.toEqual([]);
});
