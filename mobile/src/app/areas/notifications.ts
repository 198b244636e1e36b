import { clearReminders } from '../../services/notifications/deviceReminders';
import { Bell } from '../main/NotificationsScreen/components/Bell';
import { NotificationPreferences } from '../main/NotificationsScreen/components/NotificationPreferences';
import { ReminderSync } from '../main/NotificationsScreen/components/ReminderSync';
import { NotificationsScreen } from '../main/NotificationsScreen/NotificationsScreen';
import type { Area } from './area';

export type NotificationsParams = { Notifications: undefined };

export const notificationsArea: Area<NotificationsParams> = {
  screens: {
    Notifications: {
      screen: () => NotificationsScreen,
      path: 'notifications',
      title: 'notifications.title',
    },
  },
  headerAction: () => Bell,
  settingsSection: () => NotificationPreferences,
  whileSignedIn: () => ReminderSync,
  onSignOut: () => clearReminders(),
};
