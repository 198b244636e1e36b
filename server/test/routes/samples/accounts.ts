import { SCHOOL_DEFAULTS } from '@flight-school/domain/school';
import { randomUUID } from 'node:crypto';
import { PASSWORD } from '../../support/school';
import { ANYONE, CREW, MEMBERS, onRecord, STAFF } from './rights';

const aStudent = stage => stage.addPerson('student');
async function aLeaver(stage, role = 'student') {
  const person = await stage.addPerson(role, {
    name: `Leaver ${randomUUID()}`,
  });
  await person.ok.put('/me/deletion');
  return person;
}
const aLeavingStudent = onRecord(stage => aLeaver(stage));
const search = () => ({ query: { search: 'test', role: 'student' } });
const personFields = stage => ({
  name: 'Żaneta Nowak',
  email: stage.newEmail(),
  role: 'pilot',
  phone: '+48 600 100 200',
  locale: 'pl',
});
const aircraftFields = stage => ({
  registration: `SP-N${stage.serial()}`,
  type: 'PA-28',
  hourlyRate: 720.5,
  intro: false,
});
const SCHOOL = {
  ...SCHOOL_DEFAULTS,
  name: 'Test Flight School',
  timeZone: 'Europe/Warsaw',
  station: 'EPBC',
  country: 'PL',
  latitude: 52.27,
  longitude: 20.91,
};

export const accountSamples = {
  'GET /health': { who: ANYONE },
  'GET /openapi.json': { who: ANYONE },
  'GET /school': { who: ANYONE },
  'POST /auth/sign-in': {
    who: ANYONE,
    make: async stage => ({
      body: { email: (await aStudent(stage)).email, password: PASSWORD },
    }),
  },
  'POST /auth/code': {
    who: ANYONE,
    make: async stage => ({ body: { email: (await aStudent(stage)).email } }),
  },
  'POST /auth/password': {
    who: MEMBERS,
    make: async (stage, { role }) => ({
      token: (await stage.addPerson(role)).token,
      body: { currentPassword: PASSWORD, password: 'a brand new password' },
    }),
  },
  'POST /auth/sign-out': {
    who: MEMBERS,
    make: async (stage, { email }) => ({
      token: (await stage.person(email)).token,
    }),
  },
  'GET /me': { who: MEMBERS },
  'PATCH /me': {
    who: MEMBERS,
    make: () => ({ body: { phone: '600 100 200', locale: 'pl' } }),
  },
  'GET /me/deletion': { who: MEMBERS },
  'PUT /me/deletion': {
    who: MEMBERS,
    make: async (stage, { role }) => ({
      token: (await stage.addPerson(role)).token,
    }),
  },
  'DELETE /me/deletion': {
    who: MEMBERS,
    make: async (stage, { role }) => ({
      token: (await aLeaver(stage, role)).token,
    }),
  },
  'GET /directory': { who: MEMBERS },
  'GET /members': { who: CREW, make: search },

  'GET /staff/users': { who: STAFF, make: search },
  'POST /staff/users': {
    who: STAFF,
    status: 201,
    make: stage => ({ body: personFields(stage) }),
  },
  'GET /staff/users/{id}': {
    who: STAFF,
    make: onRecord((_stage, member) => member),
  },
  'PATCH /staff/users/{id}': {
    who: STAFF,
    make: onRecord(aStudent, personFields),
  },
  'POST /staff/users/{id}/code': {
    who: STAFF,
    status: 201,
    make: onRecord(aStudent),
  },
  'GET /staff/deletions': { who: STAFF },
  'GET /staff/deletions/{id}': { who: STAFF, make: aLeavingStudent },
  'POST /staff/deletions/{id}/carry-out': { who: STAFF, make: aLeavingStudent },
  'GET /staff/aircraft': { who: STAFF },
  'POST /staff/aircraft': {
    who: STAFF,
    status: 201,
    make: stage => ({ body: aircraftFields(stage) }),
  },
  'PATCH /staff/aircraft/{id}': {
    who: STAFF,
    make: onRecord(stage => stage.addAircraft(), aircraftFields),
  },
  'GET /staff/time-zones': { who: STAFF },
  'PATCH /staff/school': {
    who: STAFF,
    make: () => ({ body: SCHOOL }),
    undo: stage => stage.staff.ok.patch('/staff/school', SCHOOL),
  },
};
