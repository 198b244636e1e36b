import type {
  NotificationSettings,
  Preferences,
} from '@flight-school/domain/notifications';
import { statement } from '../../db/statement';
import { toFlag } from '../../db/tables';
import type { Unit, View } from '../../services';

const selectPreferences = statement((db, { userId }: { userId: string }) =>
  db
    .selectFrom('notificationPreferences')
    .selectAll()
    .where('userId', '=', userId),
);

/** Everything is on until the member turns it off. */
export async function readPreferences(
  { db, settings }: View,
  userId: string,
): Promise<NotificationSettings> {
  const row = await selectPreferences.first(db, { userId });
  return {
    flightReminders: row?.flightReminders !== 0,
    documentReminders: row?.documentReminders !== 0,
    bookingEmails: row?.bookingEmails !== 0,
    mailAvailable: Boolean(settings.SMTP_URL),
  };
}

export async function changePreferences(
  unit: Unit,
  userId: string,
  changes: Partial<Preferences>,
): Promise<NotificationSettings> {
  const changed = { ...(await readPreferences(unit, userId)), ...changes };
  const flags = {
    flightReminders: toFlag(changed.flightReminders),
    documentReminders: toFlag(changed.documentReminders),
    bookingEmails: toFlag(changed.bookingEmails),
  };
  await unit.db
    .insertInto('notificationPreferences')
    .values({ userId, ...flags })
    .onConflict(conflict => conflict.column('userId').doUpdateSet(flags))
    .execute();
  return changed;
}
