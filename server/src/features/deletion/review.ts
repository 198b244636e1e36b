import type { DeletionReview } from '@flight-school/domain/deletion';
import type { Actor } from '@flight-school/domain/people';
import type { View } from '../../services';
import { IS_OPEN } from '../booking/holds';
import { findRecordsByContact } from '../crm/leads';
import { entriesSeenBy } from '../flightLog/entries';
import { findIntrosByContact } from '../intro/erase';
import { readWallet } from '../wallet/funds';
import { contactsOf } from './mentions';
import { getRequester } from './requests';

export async function reviewRequest(
  view: View,
  staff: Actor,
  userId: string,
): Promise<DeletionReview> {
  const member = await getRequester(view, userId);
  const contacts = contactsOf(member);
  const { balanceMin, holds } = await readWallet(view, userId);
  const coming = holds.filter(({ start }) => Date.parse(start) > view.now);
  const entries = await entriesSeenBy(view, staff, userId)
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  const lessons = await view.db
    .selectFrom('bookings')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where(IS_OPEN)
    .where('instructorId', '=', userId)
    .executeTakeFirstOrThrow();
  return {
    ...member,
    balanceMin,
    logEntries: entries.count,
    comingBookings: coming.length,
    unfiledBookings: holds.length - coming.length,
    lessons: lessons.count,
    introRequests: (await findIntrosByContact(view, contacts)).length,
    crmRecords: await findRecordsByContact(view, contacts),
  };
}
