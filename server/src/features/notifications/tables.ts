import type {
  NotificationKind,
  Preferences,
} from '@flight-school/domain/notifications';
import type { Flag } from '../../db/tables';

export interface NotificationRow {
  /** A reminder's id follows from what it is for, so it cannot be stored twice. */
  id: string;
  userId: string;
  kind: NotificationKind;
  refId: string;
  /** JSON. It names no person, so erasing an account need not touch other inboxes. */
  detail: string;
  read: Flag;
  at: number;
}

export type PreferencesRow = Record<keyof Preferences, Flag> & {
  userId: string;
};

declare module '../../db/tables' {
  interface Tables {
    notifications: NotificationRow;
    notificationPreferences: PreferencesRow;
  }
}
