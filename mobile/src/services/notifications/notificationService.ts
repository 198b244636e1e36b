import { doneSchema, pageOf, type Page } from '@flight-school/domain/fields';
import {
  notificationSchema,
  notificationSettingsSchema,
  reminderSchema,
  unreadSchema,
  type Notification,
  type NotificationSettings,
  type Preferences,
  type Reminder,
  type Unread,
} from '@flight-school/domain/notifications';
import { act, get, patch, type Call } from '../api';

export const NOTIFICATION_PATHS = ['/notifications'];

export const listInbox = (): Call<Page<Notification>> =>
  get('/notifications', pageOf(notificationSchema));

export const readUnread = (): Call<Unread> =>
  get('/notifications/unread', unreadSchema);

export const markRead = (id: string): Call<Notification> =>
  act(`/notifications/${id}/read`, notificationSchema);

export const markAllRead = (): Call<unknown> =>
  act('/notifications/read', doneSchema);

export const listReminders = (): Call<Page<Reminder>> =>
  get('/notifications/reminders', pageOf(reminderSchema));

export const readPreferences = (): Call<NotificationSettings> =>
  get('/notifications/preferences', notificationSettingsSchema);

export const changePreferences = (
  changes: Partial<Preferences>,
): Call<NotificationSettings> =>
  patch('/notifications/preferences', notificationSettingsSchema, changes);
