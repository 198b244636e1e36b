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
import { eraseNotificationsOf } from '../notifications/inbox';
import { anonymiseUser } from '../people/erase';
import { dropDemoSignIn } from '../school/erase';
import { eraseTheoryOf } from '../theory/erase';
import { eraseTrainingOf } from '../training/erase';
import { anonymiseLedgerOf } from '../wallet/erase';
import { contactsOf, redactorFor } from './mentions';
import { dropRequest, getRequester } from './requests';

/**
 * Text about the member goes whole, as it can describe them in any words.
 * Text about others stays, with the member's name and contacts struck out.
 */
export async function deleteAccount(
  unit: Unit,
  staff: Actor,
  userId: string,
): Promise<void> {
  const member = await getRequester(unit, userId);
  const redact = redactorFor(member, unit.school.country);
  await dropRequest(unit, userId);
  await anonymiseUser(unit, userId);
  await eraseSignInsOf(unit, member);
  await dropDemoSignIn(unit, member.email);

  await eraseBookingsOf(unit, staff, userId, redact);
  await anonymiseLogOf(unit, userId, redact);
  await anonymiseLedgerOf(unit, userId, redact);
  await eraseAvailabilityOf(unit, userId, redact);
  await eraseChallengesOf(unit, userId, redact);
  await eraseFromNews(unit, userId, redact);
  await eraseTrainingOf(unit, userId);
  await eraseTheoryOf(unit, userId);
  await eraseDocumentsOf(unit, userId);
  await unassignTasksOf(unit, userId);
  const introIds = await eraseIntrosOf(unit, contactsOf(member));

  // Last, since the steps above send notices.
  await eraseNotificationsOf(unit, userId);
  await dropMailTo(unit, userId);
  await eraseRepliesAbout(unit, userId, introIds, redact);
}
