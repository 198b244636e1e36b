import { dual } from '../../support/flying';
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

function book(stage, member, span, instructorId = stage.teacher.id) {
  return stage.flyer(member).ok.post('/bookings', {
    aircraftId: stage.aircraft.id,
    instructorId,
    ...span,
  });
}
const aLesson = (stage, member) => book(stage, member, stage.freeHour());

/** A student's lesson, or a licensed member's hire, that has ended. */
const aFlownBooking = (stage, member) =>
  stage.inThePast(span =>
    book(
      stage,
      member,
      span,
      LICENSED.includes(member.role) ? null : undefined,
    ),
  );

const blockOf = (stage, member) => ({
  instructorId: member.role === 'instructor' ? member.id : stage.teacher.id,
  reason: 'Medical check',
  ...stage.freeHour(),
});

const aRange = (stage, member) =>
  (member.role === 'student' ? member : stage.student).ok.post(
    '/availability',
    stage.freeHour(),
  );

export const bookingSamples = {
  'GET /calendar': {
    who: MEMBERS,
    make: stage => ({ query: { from: stage.day(2), to: stage.day(8) } }),
  },
  'GET /bookings': {
    who: MEMBERS,
    variants: ['upcoming', 'to_confirm', 'to_close', 'displaced'].map(list => ({
      list,
    })),
  },
  'GET /bookings/defaults': {
    who: MEMBERS,
    others: TEACHING,
    make: aboutMember,
  },
  'POST /bookings': {
    who: MEMBERS,
    others: TEACHING,
    status: 201,
    make: (stage, member) => ({
      body: {
        userId: stage.flyer(member).id,
        aircraftId: stage.aircraft.id,
        instructorId: stage.teacher.id,
        exerciseId: stage.exercise.id,
        ...stage.freeHour(),
      },
    }),
  },
  'GET /bookings/{id}': {
    who: MEMBERS,
    others: ['teacher', ...CREW],
    make: onRecord(aLesson),
  },
  'PATCH /bookings/{id}': {
    who: MEMBERS,
    others: TEACHING,
    make: onRecord(aLesson, stage => stage.freeHour()),
  },
  'POST /bookings/{id}/confirm': {
    who: STAFF,
    others: TEACHING,
    make: onRecord(aLesson, () => ({})),
  },
  'POST /bookings/{id}/cancel': {
    who: MEMBERS,
    others: TEACHING,
    make: onRecord(aLesson, () => ({ reason: 'weather' })),
  },
  'POST /bookings/{id}/complete': {
    who: [...LICENSED, 'staff'],
    others: TEACHING,
    make: onRecord(aFlownBooking, () => dual(50)),
  },

  'GET /blocks': { who: CREW },
  'POST /blocks': {
    who: CREW,
    others: TEACHING,
    status: 201,
    make: (stage, member) => ({ body: blockOf(stage, member) }),
    undo: (stage, { id }) => stage.staff.ok.delete(`/blocks/${id}`),
  },
  'DELETE /blocks/{id}': {
    who: CREW,
    others: TEACHING,
    make: onRecord((stage, member) =>
      (member.role === 'instructor' ? member : stage.teacher).ok.post(
        '/blocks',
        blockOf(stage, member),
      ),
    ),
  },

  'GET /availability': { who: ['student'] },
  'POST /availability': {
    who: ['student'],
    status: 201,
    make: stage => ({ body: { ...stage.freeHour(), note: 'After work' } }),
  },
  'DELETE /availability/{id}': {
    who: ['student'],
    others: NOBODY,
    make: onRecord(aRange),
  },
  'GET /availability/students': {
    who: CREW,
    make: stage => ({ query: { date: stage.day(3) } }),
  },
};
