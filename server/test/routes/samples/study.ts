import { randomUUID } from 'node:crypto';
import { toIso } from '@flight-school/domain/time';
import { CREW, MEMBERS, NOBODY, onRecord, STAFF } from './rights';

async function largestPiece(stage) {
  const { pieces } = await stage.staff.ok.get('/theory/bank');
  return pieces.sort((a, b) => b.count - a.count)[0];
}

const attemptOf = stage => ({
  id: randomUUID(),
  subject: 'Air law',
  correct: 1,
  startedAt: toIso(stage.clock.now() - 60_000),
  finishedAt: toIso(stage.clock.now()),
  answers: [{ questionId: stage.questionId, chosen: 0 }],
});
const anAttempt = (stage, member) =>
  member.ok.post('/theory/attempts', attemptOf(stage));

const challengeFields = stage => ({
  title: 'Three spot landings',
  points: 20,
  startsOn: stage.day(-1),
  endsOn: stage.day(30),
});
export const aChallenge = stage =>
  stage.staff.ok.post('/staff/challenges', challengeFields(stage));

async function joined(stage, member) {
  const { id } = await aChallenge(stage);
  const flyer = stage.flyer(member);
  await flyer.ok.post(`/challenges/${id}/join`);
  return { id, userId: flyer.id };
}

const postFields = () => ({
  title: 'Runway works',
  body: 'The grass strip is **closed** on Monday.',
});
export const aPost = stage => stage.staff.ok.post('/staff/posts', postFields());

const commentFields = () => ({ body: 'Thank you for the warning' });
const aComment = (stage, member) =>
  member.ok.post(`/posts/${stage.post.id}/comments`, commentFields());

const forAll = { who: MEMBERS, shared: true };
const theChallenge = onRecord(stage => stage.challenge);
const thePost = stage => stage.post;
const byAnyJudge = { who: STAFF, others: ['teacher', ...CREW] };

export const studySamples = {
  'GET /theory/bank': { who: MEMBERS },
  'GET /theory/bank/{id}': { ...forAll, make: onRecord(largestPiece) },
  'GET /theory/saved': { who: MEMBERS },
  'PATCH /theory/saved': {
    who: MEMBERS,
    make: ({ questionId }) => ({
      body: { changes: [{ questionId, saved: true }] },
    }),
  },
  'GET /theory/attempts': { who: MEMBERS },
  'POST /theory/attempts': {
    who: MEMBERS,
    status: 201,
    make: stage => ({ body: attemptOf(stage) }),
  },
  'GET /theory/attempts/{id}': {
    who: MEMBERS,
    others: NOBODY,
    make: onRecord(anAttempt),
  },

  'GET /challenges': {
    who: MEMBERS,
    variants: [{ list: 'current' }, { list: 'ended' }],
  },
  'GET /challenges/ranking': { who: MEMBERS },
  'GET /challenges/{id}': { ...forAll, make: theChallenge },
  'POST /challenges/{id}/join': { ...forAll, make: onRecord(aChallenge) },
  'GET /challenges/{id}/participants': {
    ...forAll,
    who: CREW,
    make: theChallenge,
  },
  'POST /challenges/{id}/completions': {
    ...byAnyJudge,
    status: 201,
    async make(stage, member) {
      const { id, userId } = await joined(stage, member);
      return { params: { id }, body: { userId } };
    },
  },
  'DELETE /challenges/{id}/completions/{userId}': {
    ...byAnyJudge,
    async make(stage, member) {
      const params = await joined(stage, member);
      await stage.staff.ok.post(`/challenges/${params.id}/completions`, params);
      return { params };
    },
  },
  'POST /staff/challenges': {
    who: STAFF,
    status: 201,
    make: stage => ({ body: challengeFields(stage) }),
  },
  'PUT /staff/challenges/{id}': {
    who: STAFF,
    make: onRecord(aChallenge, challengeFields),
  },
  'DELETE /staff/challenges/{id}': { who: STAFF, make: onRecord(aChallenge) },

  'GET /posts': { who: MEMBERS },
  'GET /posts/{id}': { ...forAll, make: onRecord(thePost) },
  'POST /posts/{id}/read': { ...forAll, make: onRecord(aPost) },
  'GET /posts/{id}/comments': { ...forAll, make: onRecord(thePost) },
  'POST /posts/{id}/comments': {
    ...forAll,
    status: 201,
    make: onRecord(thePost, commentFields),
  },
  'PUT /comments/{id}': {
    who: MEMBERS,
    others: NOBODY,
    make: onRecord(aComment, commentFields),
  },
  'DELETE /comments/{id}': {
    who: MEMBERS,
    others: STAFF,
    make: onRecord(aComment),
  },
  'POST /staff/posts': {
    who: STAFF,
    status: 201,
    make: () => ({ body: postFields() }),
  },
  'PUT /staff/posts/{id}': { who: STAFF, make: onRecord(thePost, postFields) },
  'DELETE /staff/posts/{id}': { who: STAFF, make: onRecord(aPost) },
};
