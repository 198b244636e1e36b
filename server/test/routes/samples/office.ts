import { randomUUID } from 'node:crypto';
import { changeConnection } from '../../../src/features/crm/state';
import { ANYONE, onRecord, STAFF } from './rights';

const guestRequest = (stage, start = stage.freeIntroStart()) => ({
  headers: { 'x-forwarded-for': stage.newAddress() },
  body: {
    name: 'Gość Lotniska',
    contact: stage.newEmail(),
    weightKg: 80,
    consent: true,
    start,
  },
});

function aRequest(stage, _member, start) {
  const { body, headers } = guestRequest(stage, start);
  return stage.guest.ok.post('/intro/bookings', body, headers);
}

async function aConfirmedFlight(stage, member, start) {
  const { id } = await aRequest(stage, member, start);
  return stage.staff.ok.post(`/staff/intro-bookings/${id}/confirm`, {});
}

async function byReference(stage) {
  const { refCode, contact } = await aRequest(stage);
  return {
    headers: { 'x-forwarded-for': stage.newAddress() },
    body: { refCode, contact },
  };
}

export const newLead = name => ({
  id: randomUUID(),
  entity: 'lead',
  op: 'create',
  recordId: randomUUID(),
  base: {},
  changes: { name, contact: '', status: 'new', source: 'Open day' },
});

async function sentEdits(stage) {
  const edit = newLead('Agata Lis');
  await stage.staff.ok.post('/staff/sync', { edits: [edit] });
  return { body: { ids: [edit.id] } };
}

export const officeSamples = {
  'GET /intro/slots': {
    who: ANYONE,
    make: stage => ({ query: { date: stage.day(3) } }),
  },
  'POST /intro/bookings': {
    who: ANYONE,
    status: 201,
    make: stage => guestRequest(stage),
  },
  'POST /intro/bookings/look-up': { who: ANYONE, make: byReference },
  'POST /intro/bookings/cancel': { who: ANYONE, make: byReference },
  'GET /intro/assigned': { who: ['instructor'] },
  'DELETE /staff/intro-bookings/{id}': {
    who: STAFF,
    make: onRecord(async stage => {
      const { id } = await aRequest(stage);
      return stage.staff.ok.post(`/staff/intro-bookings/${id}/decline`);
    }),
  },
  'GET /staff/intro-bookings': { who: STAFF },
  'GET /staff/intro-bookings/{id}': { who: STAFF, make: onRecord(aRequest) },
  'GET /staff/intro-bookings/{id}/slots': {
    who: STAFF,
    make: async stage => ({
      params: { id: (await aRequest(stage)).id },
      query: { date: stage.day(3), instructorId: stage.teacher.id },
    }),
  },
  'POST /staff/intro-bookings/{id}/confirm': {
    who: STAFF,
    make: onRecord(aRequest, () => ({})),
  },
  'POST /staff/intro-bookings/{id}/move': {
    who: STAFF,
    make: onRecord(aConfirmedFlight, stage => ({
      start: stage.freeIntroStart(),
    })),
  },
  'POST /staff/intro-bookings/{id}/decline': {
    who: STAFF,
    make: onRecord(aRequest),
  },
  'POST /staff/intro-bookings/{id}/flown': {
    who: STAFF,
    make: onRecord((stage, member) =>
      stage.inThePast(({ start }) => aConfirmedFlight(stage, member, start)),
    ),
  },

  'GET /staff/sync': { who: STAFF },
  'POST /staff/sync': {
    who: STAFF,
    make: () => ({ body: { edits: [newLead('Piotr Wrona')] } }),
  },
  'POST /staff/sync/retry': { who: STAFF, make: sentEdits },
  'POST /staff/sync/discard': { who: STAFF, make: sentEdits },
  'GET /staff/crm/status': { who: STAFF },
  'POST /staff/crm/refresh': { who: STAFF },
  'POST /staff/crm/resolve-halt': {
    who: STAFF,
    async make(stage) {
      await stage.services.write(unit =>
        changeConnection(unit, { halt: { reason: 'mass_loss', missing: 0 } }),
      );
      return { body: { choice: 'keep' } };
    },
  },
  'POST /staff/crm/demo-trouble': {
    who: STAFF,
    make: () => ({ body: { trouble: 'conflict' } }),
  },
};
