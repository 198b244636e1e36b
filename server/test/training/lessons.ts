import { saveExercises } from '../../src/features/training/exercises';

const SYLLABUS = [
  { code: '9', title: 'Turns', requiredMinutes: 60 },
  { code: '10a', title: 'Slow flight', requiredMinutes: 60 },
  { code: '14', title: 'First solo', requiredMinutes: 30, isMilestone: true },
];

/** A school with a short syllabus and a student assigned to an instructor. */
export async function openLessons(openSchool) {
  const school = await openSchool();
  await school.services.write(unit =>
    saveExercises(
      unit,
      SYLLABUS.map(row => ({ phase: 'Basics', isMilestone: false, ...row })),
    ),
  );
  const student = await school.addPerson('student', { minutes: 600 });
  const instructor = await school.addPerson('instructor');
  const stranger = await school.addPerson('instructor');
  const aircraft = await school.addAircraft();
  const { exercises } = await school.staff.ok.put(
    `/staff/users/${student.id}/instructors`,
    { instructorIds: [instructor.id] },
  );
  const flight = fields => ({
    userId: student.id,
    aircraftId: aircraft.id,
    date: school.day(),
    dualMin: 50,
    soloMin: 0,
    picMin: 0,
    landings: 2,
    ...fields,
  });
  return {
    school,
    student,
    instructor,
    stranger,
    aircraft,
    exerciseIds: exercises.map(exercise => exercise.id),
    flight,
    file: fields => instructor.ok.post('/log', flight(fields)),
    balance: async () => (await student.ok.get('/wallet')).balanceMin,
  };
}

export const refusal = (status, code) => ({ status, body: { code } });
