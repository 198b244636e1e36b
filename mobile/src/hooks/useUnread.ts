import type { Unread } from '@flight-school/domain/notifications';
import { MINUTE_MS } from '@flight-school/domain/time';
import { readUnread } from '../services/notifications/notificationService';
import { useRead } from './useRead';

const NOTHING: Unread = { all: 0, news: 0 };

/** Kept fresh by `useReminderSync`, so each tab's bell need not ask again. */
export const useUnread = (): Unread =>
  useRead(readUnread(), { staleTime: MINUTE_MS }).data ?? NOTHING;
