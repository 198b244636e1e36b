import type { NotificationKind } from '@flight-school/domain/notifications';
import type { Flag } from '../../db/tables';

export interface NotificationRow {
  id: string;
  userId: string;
  kind: NotificationKind;
  refId: string;
  /** JSON. It names no person, so that erasing an account need not touch it. */
  detail: string;
  read: Flag;
  at: number;
}

declare module '../../db/tables' {
  interface Tables {
    notifications: NotificationRow;
  }
}
