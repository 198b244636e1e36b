/** A Wednesday, 09:00 at the school. */
export const MORNING = '2030-06-12T07:00:00Z';

/** Two aircraft of one type, an instructor, and that instructor's student. */
export async function addLessonCast(school, minutes = 600) {
  const aircraft = await school.addAircraft({ registration: 'SP-ONE' });
  const spare = await school.addAircraft({ registration: 'SP-TWO' });
  const instructor = await school.addPerson('instructor', {
    name: 'Ida Teacher',
  });
  const student = await school.addPerson('student', {
    name: 'Sam Learner',
    minutes,
  });
  await school.staff.ok.put(`/staff/users/${student.id}/instructors`, {
    instructorIds: [instructor.id],
  });
  const bookLesson = (days, from, to) =>
    student.ok.post('/bookings', {
      aircraftId: aircraft.id,
      instructorId: instructor.id,
      ...school.span(days, from, to),
    });
  return { aircraft, spare, instructor, student, bookLesson };
}

/** A string matches the whole name. */
export const button = (page, name) =>
  page.getByRole('button', { name, exact: true });
