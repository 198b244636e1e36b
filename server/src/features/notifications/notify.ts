import type { Notification } from '@flight-school/domain/notifications';
import { newId } from '../../db/ids';
import { statement } from '../../db/statement';
import type { Unit } from '../../services';
import type { NotificationRow } from './tables';

export type Notice = Pick<Notification, 'userId' | 'kind' | 'refId' | 'detail'>;

const insertNotification = statement((db, row: NotificationRow) =>
  db.insertInto('notifications').values(row),
);

export async function notify(unit: Unit, notice: Notice): Promise<void> {
  await insertNotification.run(unit.db, {
    ...notice,
    id: newId(),
    detail: JSON.stringify(notice.detail),
    read: 0,
    at: unit.now,
  });
}
