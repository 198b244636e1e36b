import { HOUR_MS } from '@flight-school/domain/time';
import { randomUUID } from 'node:crypto';
import { seedSyllabus } from '../../src/demo/syllabus';
import { saveQuestions } from '../../src/features/theory/saveQuestions';
import { startMailbox } from '../support/mailbox';
import { startSchool } from '../support/school';
import { aChallenge, aPost } from './samples/study';

/** Lets each guest of the samples come from an address of their own. */
export const BEHIND_PROXY = { TRUST_PROXY: '127.0.0.1' };

const FIRST_FREE_DAY = 10;
// Light in Warsaw all year round.
const DAYLIGHT = ['09:00', '10:00', '11:00', '12:00', '13:00', '14:00'];
const QUESTION = {
  subject: 'Air law',
  text: 'Which way do two aircraft turn when they meet head-on?',
  options: ['Right', 'Left', 'Up', 'Down'],
  correctIndex: 0,
};

function counter() {
  let count = 0;
  return () => count++;
}

/** Each call gives an hour that no earlier one gave, going from `firstDay` by `step` days. */
function hoursFrom(school, firstDay, step) {
  const next = counter();
  return () => {
    const index = next();
    const day = firstDay + step * Math.floor(index / DAYLIGHT.length);
    const start = school.at(day, DAYLIGHT[index % DAYLIGHT.length]);
    return { start, end: new Date(Date.parse(start) + HOUR_MS).toISOString() };
  };
}

/** The people and things that the samples use. `cast` may name people who exist. */
export async function setStage(school, cast = {}) {
  const people = {};
  const roles = {
    student: 'student',
    pilot: 'pilot',
    instructor: 'instructor',
    pupil: 'student',
    teacher: 'instructor',
    otherPilot: 'pilot',
  };
  for (const [part, role] of Object.entries(roles)) {
    people[part] = cast[part] ?? (await school.addPerson(role));
    await school.staff.ok.post('/staff/packages', {
      userId: people[part].id,
      purchasedMin: 600_000,
      purchasedAt: school.day(-365),
    });
  }
  await school.staff.ok.put(`/staff/users/${people.pupil.id}/instructors`, {
    instructorIds: [people.teacher.id],
  });
  await school.services.write(seedSyllabus);
  const [{ after: question }] = await school.services.write(unit =>
    saveQuestions(unit, [QUESTION]),
  );
  await school.addAircraft({ intro: true });

  const serial = counter();
  const pastHour = hoursFrom(school, -1, -1);
  const introHour = hoursFrom(school, FIRST_FREE_DAY, 1);
  return {
    ...school,
    ...people,
    aircraft: await school.addAircraft(),
    exercise: (await school.staff.ok.get('/directory')).exercises[0],
    questionId: question.id,
    post: await aPost(school),
    challenge: await aChallenge(school),
    serial,
    newEmail: () => `person${serial()}@mail.example`,
    newAddress: () => `2001:db8:${serial().toString(16)}::1`,
    freeHour: hoursFrom(school, FIRST_FREE_DAY, 1),
    freeIntroStart: () => introHour().start,
    /** Staff do not fly, so their requests are about the student. */
    flyer: member => (member.role === 'staff' ? people.student : member),
    /** Hands `work` a past hour, with the clock turned back to just before it. */
    async inThePast(work) {
      const span = pastHour();
      const backMs = school.clock.now() - Date.parse(span.start) + HOUR_MS;
      school.clock.advance(-backMs);
      return work(span).finally(() => school.clock.advance(backMs));
    },
  };
}

/** A school marked as a demo, so that it has the stand-in CRM, weather and every route. */
export async function openStage({ env, ...options }) {
  const mailbox = await startMailbox();
  const school = await startSchool({
    school: { demo: { password: 'unused', accounts: [] } },
    env: { ...BEHIND_PROXY, ...mailbox.env, RATE_LIMIT: '1000000', ...env },
    ...options,
  });
  return {
    ...(await setStage(school)),
    close: () => school.close().then(mailbox.close),
  };
}

/** The operations of the OpenAPI document, by names such as `GET /log/{id}`. */
export async function readOperations(client) {
  const { paths } = await client.ok.get('/openapi.json');
  return Object.fromEntries(
    Object.entries(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => [
        `${method.toUpperCase()} ${path}`,
        operation,
      ]),
    ),
  );
}

const BOUNDARY = 'sample';
const asUpload = file =>
  Buffer.concat([
    Buffer.from(
      `--${BOUNDARY}\r\ncontent-disposition: form-data; name="file"; filename="scan.pdf"\r\n\r\n`,
    ),
    file,
    Buffer.from(`\r\n--${BOUNDARY}--\r\n`),
  ]);

/** A sample's request as the app would send it. `payload` and `search` are sent as they are. */
export function toHttp(route, caller, request = {}) {
  const [method, pattern] = route.split(' ');
  const { params, query, body, file, token = caller.token } = request;
  const path = pattern.replace(/\{(\w+)\}/g, (_, name) => params[name]);
  const search = request.search ?? new URLSearchParams(query).toString();
  const payload =
    request.payload ?? (file ? asUpload(file) : JSON.stringify(body));
  const type = file
    ? `multipart/form-data; boundary=${BOUNDARY}`
    : 'application/json';
  return {
    method,
    url: search ? `${path}?${search}` : path,
    payload,
    headers: {
      ...(caller.token && { authorization: `Bearer ${token}` }),
      ...(method !== 'GET' && { 'idempotency-key': randomUUID() }),
      ...(payload !== undefined && { 'content-type': type }),
      ...request.headers,
    },
  };
}

export function send(stage, route, caller, request) {
  const { method, url, payload, headers } = toHttp(route, caller, request);
  return stage.guest[method.toLowerCase()](url, payload, headers);
}

/** A valid request from `caller`, about their own records. */
export const requestOf = async (stage, { make }, caller) =>
  (await make?.(stage, caller === stage.guest ? stage.student : caller)) ?? {};

/** Those who may call a route, each with a way to make a fresh request. */
export function usersOf(stage, sample) {
  const users = sample.who.map(part => ({
    caller: stage[part],
    prepare: () => requestOf(stage, sample, stage[part]),
  }));
  const teacher = {
    caller: stage.teacher,
    prepare: async () => sample.make(stage, stage.pupil),
  };
  return sample.others?.includes('teacher') ? [...users, teacher] : users;
}
