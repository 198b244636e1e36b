import type { Actor } from '@flight-school/domain/people';
import { eraseRepliesAbout } from '../../http/erase';
import type { Unit } from '../../services';
import { eraseSignInsOf } from '../auth/erase';
import { eraseAvailabilityOf } from '../availability/erase';
import { eraseBookingsOf } from '../booking/erase';
import { eraseChallengesOf } from '../challenges/erase';
import { unassignTasksOf } from '../crm/erase';
import { eraseDocumentsOf } from '../documents/documents';
import { anonymiseLogOf } from '../flightLog/erase';
import { eraseIntrosOf } from '../intro/erase';
import { dropMailTo } from '../mail/queue';
import { eraseFromNews } from '../news/erase';
import { anonymiseUser } from '../people/erase';
import { dropDemoSignIn } from '../school/erase';
import { eraseTheoryOf } from '../theory/erase';
import { eraseTrainingOf } from '../training/erase';
import { anonymiseLedgerOf } from '../wallet/erase';
import { contactsOf } from './mentions';
import { dropRequest, getRequester } from './requests';

/**
 * Text about the member goes whole, as it can describe them in any words.
 * What needs a search of whole tables is left to `sweepForLeavers`.
 */
export async function deleteAccount(
  unit: Unit,
  staff: Actor,
  userId: string,
): Promise<void> {
  const member = await getRequester(unit, userId);
  const { name, email, phone } = member;
  await unit.db
    .insertInto('leavers')
    .values({ userId, name, email, phone })
    .execute();
  await dropRequest(unit, userId);
  await anonymiseUser(unit, userId);
  await eraseSignInsOf(unit, member);
  await dropDemoSignIn(unit, member.email);

  await eraseBookingsOf(unit, staff, userId);
  await anonymiseLogOf(unit, userId);
  await anonymiseLedgerOf(unit, userId);
  await eraseAvailabilityOf(unit, userId);
  await eraseChallengesOf(unit, userId);
  await eraseFromNews(unit, userId);
  await eraseTrainingOf(unit, userId);
  await eraseTheoryOf(unit, userId);
  await eraseDocumentsOf(unit, userId);
  await unassignTasksOf(unit, userId);
  for (const introId of await eraseIntrosOf(unit, contactsOf(member))) {
    await eraseRepliesAbout(unit, introId);
  }
  // Last, since the steps above queue mail.
  await dropMailTo(unit, userId);
}
