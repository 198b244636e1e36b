import { PDF, upload } from '../../support/sampleFiles';
import {
  aboutMember,
  MEMBERS,
  NOBODY,
  onRecord,
  STAFF,
  TEACHING,
} from './rights';

const documentFields = (stage, daysLeft = 300) => ({
  type: 'medical',
  number: `PL-${stage.serial()}`,
  issuedOn: stage.day(-60),
  expiresOn: stage.day(daysLeft),
});
const aDocument = (stage, member, daysLeft) =>
  member.ok.post('/documents', documentFields(stage, daysLeft));

const aScannedDocument = async (stage, member) =>
  upload(member.ok, (await aDocument(stage, member)).id, PDF);

async function aReminder(stage, member) {
  const { id } = await aDocument(stage, member, 5);
  const { items } = await member.ok.get('/notifications?limit=500');
  return items.find(({ refId }) => refId === id);
}

const forOwner = { who: MEMBERS, others: NOBODY };
const forOwnerAndStaff = { who: MEMBERS, others: STAFF };

export const dailySamples = {
  'GET /documents': { ...forOwnerAndStaff, make: aboutMember },
  'POST /documents': {
    who: MEMBERS,
    status: 201,
    make: stage => ({ body: documentFields(stage) }),
  },
  'GET /documents/medical': {
    who: MEMBERS,
    others: TEACHING,
    make: (stage, { id }) => ({ query: { userId: id, date: stage.day(3) } }),
  },
  'GET /documents/{id}': { ...forOwnerAndStaff, make: onRecord(aDocument) },
  'PUT /documents/{id}': {
    ...forOwner,
    make: onRecord(aDocument, stage => documentFields(stage)),
  },
  'DELETE /documents/{id}': { ...forOwner, make: onRecord(aScannedDocument) },
  'PUT /documents/{id}/file': {
    ...forOwner,
    make: async (stage, member) => ({
      ...(await onRecord(aDocument)(stage, member)),
      file: PDF,
    }),
  },
  'GET /documents/{id}/file': {
    ...forOwnerAndStaff,
    make: onRecord(aScannedDocument),
  },
  'DELETE /documents/{id}/file': {
    ...forOwner,
    make: onRecord(aScannedDocument),
  },

  'GET /notifications': { who: MEMBERS },
  'GET /notifications/unread': { who: MEMBERS },
  'POST /notifications/read': { who: MEMBERS },
  'POST /notifications/{id}/read': { ...forOwner, make: onRecord(aReminder) },
  'GET /notifications/reminders': { who: MEMBERS },
  'GET /notifications/preferences': { who: MEMBERS },
  'PATCH /notifications/preferences': {
    who: MEMBERS,
    make: () => ({ body: { bookingEmails: false, documentReminders: true } }),
    undo: (stage, _reply, caller) =>
      caller.ok.patch('/notifications/preferences', {
        documentReminders: true,
      }),
  },

  'GET /weather/metar': {
    who: MEMBERS,
    make: () => ({ query: { station: 'EPBC' } }),
  },
};
