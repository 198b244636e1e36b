import { wordsOf } from './words';

const type = text => page => page.getByRole('textbox').first().fill(text);

/**
 * Who opens which dialogs of the demo: a stop as in `TOURS`, then the steps to
 * take there. A step is the key of a button's label, or a function of the page.
 * A form left unsaved holds the role there, so it comes last.
 */
export const DIALOGS = {
  guest: [
    [
      'intro/find',
      async (page, { introCode, introContact }) => {
        await page.getByRole('textbox').first().fill(introCode);
        await page.getByRole('textbox').last().fill(introContact);
      },
      'intro.find',
      'intro.cancel',
    ],
  ],
  student: [
    ['calendar', 'booking.calendar.pickDate'],
    ['calendar', 'booking.legend.title'],
    ['calendar', 'booking.calendar.kinds.booked'],
    ['wallet', 'wallet.holds.open'],
    ['bookings/:id booking', 'booking.cancel.open'],
    ['bookings/new', 'booking.fields.date'],
    ['bookings/new', 'booking.fields.start'],
    ['bookings/new', 'booking.fields.aircraft'],
    ['bookings/new', 'booking.fields.instructor'],
    ['bookings/new', 'booking.fields.exercise'],
    ['availability', 'availability.delete'],
    ['documents/:id document', 'documents.fields.expiresOn'],
    ['documents/:id document', 'documents.delete.action'],
    ['news/:id post', 'news.comment.delete'],
    ['settings', 'deletion.own.request'],
    ['bookings/new?start=:start takenAt', 'booking.form.book'],
    [
      'theory/practice/:subject/:length subject length',
      page => page.getByRole('radio').first().click(),
      'common.back',
    ],
  ],
  pilot: [
    ['log/:id privateEntry', 'common.delete'],
    ['settings/phone', type('600'), 'common.back'],
  ],
  instructor: [
    ['challenges/:id challenge', 'challenges.undo.label'],
    ['bookings/:bookingId/complete flown', type('5'), 'log.complete.submit'],
  ],
  staff: [
    ['bookings/new', 'booking.fields.member'],
    ['blocks', 'booking.blocks.liftOf'],
    ['staff/intro-flights/:id intro', 'intro.staff.decline'],
    ['staff/record-form/:entity tasks', 'crm.fields.projectId'],
    ['staff/people/:id student', 'admin.code.issue'],
    ['staff/people/:id student', 'admin.people.deactivate'],
    ['staff/school', 'admin.school.zone'],
    ['staff/news/:id post', 'news.post.delete'],
    ['staff/challenges/:id challenge', 'challenges.delete.label'],
    ['staff/deletions/:userId leaver', 'deletion.review.carryOut'],
    [
      'staff/record/:entity/:id leads lead',
      page => page.getByRole('radio', { name: /Won|Pozyskany/ }).click(),
    ],
  ],
};

export async function takeSteps(page, steps, { language, samples }) {
  for (const step of steps) {
    if (typeof step === 'function') {
      await step(page, samples);
    } else {
      const name = wordsOf(language, step);
      await page.getByRole('button', { name }).first().click();
    }
  }
}
