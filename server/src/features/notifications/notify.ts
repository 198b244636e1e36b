import type { Topic } from '@flight-school/domain/notifications';
import { inserter } from '../../db/gather';
import { newId } from '../../db/ids';
import type { Unit } from '../../services';
import { mailBookingChange } from './bookingMail';

export type Notice = Topic & { userId: string };

const insertNotification = inserter('notifications');

export async function notify(
  unit: Unit,
  notice: Notice,
  { id, at } = { id: newId(), at: unit.now },
): Promise<void> {
  await insertNotification(unit.db, {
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
