import { randomUUID } from 'node:crypto';
import { saveQuestions } from '../../src/features/theory/saveQuestions';
import { dual, solo, withFlyers } from './flying';
import { PDF, upload } from './sampleFiles';

export const LEAVER = {
  name: 'Żaneta Chrząszczyłło',
  email: 'zc.private@home.example',
  phone: '+48 601 987 345',
};
const MENTION = 'CHRZASZCZYLLO Zaneta, ZC.private@home.example, 601-987-345';
/** Only text about the member is expected to lose this. */
const FIRST_NAME = 'Żaneta did well';

/** Writes as the app does, each under a key, so that every reply is stored. */
const keyed = person =>
  Object.fromEntries(
    ['post', 'put', 'patch'].map(method => [
      method,
      (path, body = {}) =>
        person.ok[method](path, body, { 'idempotency-key': randomUUID() }),
    ]),
  );

async function plantInFlying(school, flyer, text) {
  const [staff, teacher] = [school.staff, school.instructor].map(keyed);
  const { id } = await staff.post('/staff/packages', {
    userId: flyer.id,
    purchasedMin: 600,
  });
  await staff.post(`/staff/packages/${id}/adjust`, {
    deltaMin: 15,
    reason: text,
  });
  const booking = await teacher.post(
    '/bookings',
    school.lesson(1, '10:00', '11:00', { userId: flyer.id }),
  );
  school.clock.set(booking.end);
  const { logEntryId } = await teacher.post(
    `/bookings/${booking.id}/complete`,
    dual(50, { remarks: text, assessment: 'good' }),
  );
  await staff.patch(`/log/${logEntryId}`, { dualMin: 55, reason: text });
}

async function plantOwnRecords(school, leaver) {
  const own = keyed(leaver);
  await own.patch('/me', { phone: LEAVER.phone });
  await own.patch('/notifications/preferences', {
    flightReminders: true,
    documentReminders: true,
    bookingEmails: true,
  });
  const document = await own.post('/documents', {
    type: 'medical',
    number: FIRST_NAME,
    issuedOn: school.day(-300),
    expiresOn: school.day(5),
  });
  await upload(leaver, document.id, Buffer.concat([PDF, Buffer.from(MENTION)]));
  await leaver.ok.get('/notifications');

  const question = { subject: 'Air law', text: 'Why?', correctIndex: 0 };
  const [{ after }] = await school.services.write(unit =>
    saveQuestions(unit, [{ ...question, options: ['a', 'b', 'c', 'd'] }]),
  );
  const questionId = after.id;
  await own.patch('/theory/saved', { changes: [{ questionId, saved: true }] });
  await own.post('/theory/attempts', {
    id: randomUUID(),
    subject: FIRST_NAME,
    correct: 1,
    startedAt: school.at(0, '07:00'),
    finishedAt: school.at(0, '07:10'),
    answers: [{ questionId, chosen: 0 }],
  });
}

async function plantInCommunity(school, leaver) {
  const staff = keyed(school.staff);
  const author = leaver.role === 'staff' ? keyed(leaver) : staff;
  const news = { title: `Solo: ${LEAVER.name}`, body: `Call ${MENTION}` };
  const post = await author.post('/staff/posts', news);
  await staff.put(`/staff/posts/${post.id}`, { ...news, title: MENTION });
  const comments = `/posts/${post.id}/comments`;
  await keyed(leaver).post(comments, { body: FIRST_NAME });
  await keyed(school.pilot).post(comments, { body: `Bravo ${MENTION}!` });
  const challenge = await staff.post('/staff/challenges', {
    title: `Beat ${MENTION}`,
    points: 5,
    startsOn: school.day(),
    endsOn: school.day(9),
  });
  if (leaver.role === 'student') {
    await keyed(leaver).post(`/challenges/${challenge.id}/join`);
  }
}

async function plantAtTheDoor(school, leaver) {
  const { email } = LEAVER;
  await school.guest.ok.post('/auth/code', { email });
  await school.guest.post('/auth/sign-in', { email, password: 'not the one' });
  await school.guest.post('/auth/sign-in', { email, code: '000000' });
  await school.addAircraft({ intro: true });
  for (const [index, contact] of [email, '601987345'].entries()) {
    await keyed(school.guest).post('/intro/bookings', {
      name: FIRST_NAME,
      contact,
      weightKg: 61,
      consent: true,
      start: school.at(20 + index, '12:00'),
    });
  }
  const { items } = await school.staff.ok.get('/staff/intro-bookings');
  await keyed(school.staff).post(
    `/staff/intro-bookings/${items[0].id}/confirm`,
  );
  await keyed(leaver).put('/me/deletion');
}

/** Someone else, deleted so lately that no sweep has run. */
async function plantUnsweptDeletion(school) {
  const gone = await school.addPerson('pilot', { name: 'Wenanty Odeszlo' });
  await gone.ok.put('/me/deletion');
  await school.staff.ok.post(`/staff/deletions/${gone.id}/carry-out`);
}

async function plantForRole(school, leaver) {
  const own = keyed(leaver);
  const staff = keyed(school.staff);
  if (leaver.role === 'staff') {
    await own.post(
      '/bookings',
      school.hire(3, '08:00', '09:00', { userId: school.pilot.id }),
    );
    return;
  }
  await staff.put(`/staff/users/${leaver.id}/instructors`, {
    instructorIds: [school.instructor.id],
  });
  await plantInFlying(school, leaver, FIRST_NAME);
  await staff.post(
    '/bookings',
    school.lesson(2, '12:00', '13:00', { userId: leaver.id }),
  );
  if (leaver.role === 'student') {
    const range = school.span(4, '09:00', '12:00');
    await own.post('/availability', { ...range, note: FIRST_NAME });
    return;
  }
  const text = { aircraftText: FIRST_NAME, remarks: FIRST_NAME };
  await own.post('/log/private', solo(40, { date: school.day(), ...text }));
  if (leaver.role === 'instructor') {
    const time = school.span(5, '09:00', '12:00');
    await own.post('/blocks', {
      ...time,
      instructorId: leaver.id,
      reason: FIRST_NAME,
    });
  }
}

/** Adds a member, and puts their name, e-mail address and phone into all that the API lets them into. */
export async function fillSchool(opening, role) {
  const school = await withFlyers(opening);
  const staff = keyed(school.staff);
  const { id } = await staff.post('/staff/users', { ...LEAVER, role });
  await staff.patch(`/staff/users/${id}`, { locale: 'pl' });
  const leaver = await school.person(LEAVER.email);

  await staff.put(`/staff/users/${school.student.id}/instructors`, {
    instructorIds: [
      school.instructor.id,
      ...(role === 'instructor' ? [id] : []),
    ],
  });
  await plantInFlying(school, school.student, `With ${MENTION}`);
  await keyed(school.student).post('/availability', {
    ...school.span(6, '09:00', '12:00'),
    note: MENTION,
  });
  await keyed(school.pilot).post(
    '/log/private',
    solo(30, {
      date: school.day(),
      aircraftText: LEAVER.name,
      remarks: MENTION,
    }),
  );
  await staff.post('/blocks', {
    ...school.span(9, '09:00', '12:00'),
    aircraftId: school.aircraft.id,
    reason: `Kept for ${MENTION}`,
  });
  await plantForRole(school, leaver);
  await plantOwnRecords(school, leaver);
  await plantInCommunity(school, leaver);
  await plantAtTheDoor(school, leaver);
  await plantUnsweptDeletion(school);
  return { ...school, leaver };
}
