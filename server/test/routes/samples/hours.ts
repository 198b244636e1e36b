import { dual, solo } from '../../support/flying';
import {
  aboutMember,
  CREW,
  LICENSED,
  MEMBERS,
  NOBODY,
  onRecord,
  STAFF,
  TEACHING,
} from './rights';

const saleTo = (stage, member) => ({
  userId: stage.flyer(member).id,
  purchasedMin: 600,
  purchasedAt: stage.day(-1),
  expiresOn: stage.day(400),
});
const aPackage = (stage, member) =>
  stage.staff.ok.post('/staff/packages', saleTo(stage, member));

const flightOf = (stage, member) =>
  dual(50, {
    userId: stage.flyer(member).id,
    aircraftId: stage.aircraft.id,
    date: stage.day(-1),
    exerciseId: stage.exercise.id,
    assessment: 'good',
    remarks: 'Steady approaches',
  });
const anEntry = (stage, member) =>
  (member === stage.pupil ? stage.teacher : stage.staff).ok.post(
    '/log',
    flightOf(stage, member),
  );

const flightElsewhere = stage =>
  solo(70, { date: stage.day(-2), aircraftText: 'OK-XYZ Z-142' });
const aPrivateEntry = (stage, member) =>
  (LICENSED.includes(member.role) ? member : stage.otherPilot).ok.post(
    '/log/private',
    flightElsewhere(stage),
  );

const ofTheMember = { who: MEMBERS, others: TEACHING, make: aboutMember };

export const hoursSamples = {
  'GET /wallet': ofTheMember,
  'GET /wallet/transactions': { ...ofTheMember, others: STAFF },
  'GET /staff/debts': { who: STAFF },
  'POST /staff/packages': {
    who: STAFF,
    status: 201,
    make: (stage, member) => ({ body: saleTo(stage, member) }),
  },
  'PATCH /staff/packages/{id}': {
    who: STAFF,
    make: onRecord(aPackage, stage => ({ expiresOn: stage.day(500) })),
  },
  'POST /staff/packages/{id}/adjust': {
    who: STAFF,
    make: onRecord(aPackage, () => ({ deltaMin: -15, reason: 'Sold twice' })),
  },

  'GET /log': ofTheMember,
  'GET /log/totals': ofTheMember,
  'GET /log/export': ofTheMember,
  'POST /log': {
    who: STAFF,
    others: TEACHING,
    status: 201,
    make: (stage, member) => ({ body: flightOf(stage, member) }),
  },
  'GET /log/{id}': { ...ofTheMember, make: onRecord(anEntry) },
  'PATCH /log/{id}': {
    who: STAFF,
    others: TEACHING,
    make: onRecord(anEntry, () => ({ dualMin: 55, reason: 'Misread clock' })),
  },
  'POST /log/{id}/void': {
    who: STAFF,
    others: TEACHING,
    make: onRecord(anEntry, () => ({ reason: 'Filed twice' })),
  },
  'PUT /log/{id}/assessment': {
    who: NOBODY,
    others: ['teacher'],
    make: onRecord(anEntry, () => ({ assessment: 'satisfactory' })),
  },
  'POST /log/private': {
    who: LICENSED,
    status: 201,
    make: stage => ({ body: flightElsewhere(stage) }),
  },
  'PUT /log/private/{id}': {
    who: LICENSED,
    others: NOBODY,
    make: onRecord(aPrivateEntry, flightElsewhere),
  },
  'DELETE /log/private/{id}': {
    who: LICENSED,
    others: NOBODY,
    make: onRecord(aPrivateEntry),
  },

  'GET /training': ofTheMember,
  'GET /training/students': { who: CREW },
  'PUT /training/progress': {
    who: STAFF,
    others: TEACHING,
    make: (stage, member) => ({
      body: {
        userId: stage.flyer(member).id,
        exerciseId: stage.exercise.id,
        completed: true,
      },
    }),
  },
  'PUT /staff/users/{id}/instructors': {
    who: STAFF,
    make: onRecord(
      stage => stage.student,
      stage => ({ instructorIds: [stage.teacher.id] }),
    ),
  },
};
