import type { Topic } from '@flight-school/domain/notifications';
import { newId } from '../../db/ids';
import { statement } from '../../db/statement';
import type { Unit } from '../../services';
import { mailBookingChange } from './bookingMail';
import type { NotificationRow } from './tables';

export type Notice = Topic & { userId: string };

const insertNotification = statement((db, row: NotificationRow) =>
  db.insertInto('notifications').values(row),
);

export async function notify(
  unit: Unit,
  notice: Notice,
  { id, at } = { id: newId(), at: unit.now },
): Promise<void> {
  await insertNotification.run(unit.db, {
    ...notice,
    id,
    detail: JSON.stringify(notice.detail),
    read: 0,
    at,
  });
  if (notice.kind === 'booking_change' && unit.settings.SMTP_URL) {
    await mailBookingChange(unit, notice.userId, notice.detail);
  }
}
