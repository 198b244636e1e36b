export const dual = (dualMin, extra) => ({
  dualMin,
  soloMin: 0,
  picMin: 0,
  landings: 1,
  ...extra,
});
export const solo = (soloMin, extra) => ({
  dualMin: 0,
  soloMin,
  picMin: soloMin,
  landings: 1,
  ...extra,
});

/** `[status, code]` of a reply, for comparing refusals in one line. */
export const outcome = async reply => {
  const { status, body } = await reply;
  return [status, body.code];
};

/** A school with one of everything, and short ways to book and fly in it. */
export async function withFlyers(opening, { minutes = 6000 } = {}) {
  const school = await opening;
  const student = await school.addPerson('student', { minutes });
  const pilot = await school.addPerson('pilot', { minutes });
  const instructor = await school.addPerson('instructor');
  const aircraft = await school.addAircraft();
  const hire = (day, from, to, extra) => ({
    aircraftId: aircraft.id,
    ...school.span(day, from, to),
    ...extra,
  });
  const lesson = (day, from, to, extra) =>
    hire(day, from, to, { instructorId: instructor.id, ...extra });
  return {
    ...school,
    student,
    pilot,
    instructor,
    aircraft,
    hire,
    lesson,
    sell: (member, purchasedMin, extra) =>
      school.staff.ok.post('/staff/packages', {
        userId: member.id,
        purchasedMin,
        ...extra,
      }),
    calendar: (reader, from = 0, to = 6) =>
      reader.ok.get(`/calendar?from=${school.day(from)}&to=${school.day(to)}`),
    /** Books a half-hour lesson for tomorrow, lets it pass, and files `flownMin`. */
    async fly(flownMin, extra) {
      const booking = await student.ok.post(
        '/bookings',
        lesson(1, '10:00', '10:30'),
      );
      school.clock.set(booking.end);
      return instructor.ok.post(
        `/bookings/${booking.id}/complete`,
        dual(flownMin, extra),
      );
    },
  };
}
