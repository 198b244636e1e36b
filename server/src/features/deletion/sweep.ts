import { redactTable, type FreeText } from '../../db/freeText';
import { dropRepliesTo, eraseRepliesAbout, REPLY_TEXT } from '../../http/erase';
import type { Services } from '../../services';
import { AVAILABILITY_TEXT } from '../availability/erase';
import { touchWholeCalendar } from '../booking/calendarVersions';
import { BLOCK_TEXT } from '../booking/erase';
import { CHALLENGE_TEXT } from '../challenges/erase';
import { LOG_TEXT } from '../flightLog/erase';
import { NEWS_TEXT } from '../news/erase';
import { NOTICE_TEXT } from '../notifications/postNotices';
import { eraseNotificationsOf } from '../notifications/inbox';
import { LEDGER_TEXT } from '../wallet/erase';
import { redactorFor } from './mentions';

// Copies come after what they are copied from, so that none is made behind the sweep.
const FREE_TEXT: FreeText[] = [
  BLOCK_TEXT,
  AVAILABILITY_TEXT,
  CHALLENGE_TEXT,
  ...NEWS_TEXT,
  ...LOG_TEXT,
  LEDGER_TEXT,
  NOTICE_TEXT,
  REPLY_TEXT,
];

/**
 * Strikes deleted members out of other people's text, then forgets who they
 * were. An interrupted sweep starts again. False when there was nobody.
 */
export async function sweepForLeavers(services: Services): Promise<boolean> {
  const { db, school } = await services.view();
  const leavers = await db.selectFrom('leavers').selectAll().execute();
  if (leavers.length === 0) {
    return false;
  }
  const redact = redactorFor(leavers, school.country);
  for (const freeText of FREE_TEXT) {
    await redactTable(services.database, freeText, redact);
  }
  for (const { userId } of leavers) {
    await services.write(async unit => {
      await eraseNotificationsOf(unit, userId);
      await dropRepliesTo(unit, userId);
      await eraseRepliesAbout(unit, userId);
      await touchWholeCalendar(unit);
      await unit.db
        .deleteFrom('leavers')
        .where('userId', '=', userId)
        .execute();
    });
  }
  return true;
}
