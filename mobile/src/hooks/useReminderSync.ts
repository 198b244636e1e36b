import { MINUTE_MS } from '@flight-school/domain/time';
import { useEffect, useEffectEvent, useRef } from 'react';
import { pushChannel } from '../platform/pushChannel';
import { replaceReminders } from '../services/notifications/deviceReminders';
import {
  listReminders,
  NOTIFICATION_PATHS,
  readUnread,
} from '../services/notifications/notificationService';
import { refreshReads } from '../services/queryClient';
import { useConnection } from '../store/connection';
import { useRead } from './useRead';
import { useTopicWords } from './useTopicWords';

const POLLED = { refetchInterval: MINUTE_MS };
const FLIGHT_PATHS = ['/bookings', '/wallet', '/log', '/training'];

/** A new notification often means that someone else changed a flight, and so the hours. */
function useRefreshOnNotice(): void {
  const unread = useRead(readUnread(), POLLED).data?.all;
  const known = useRef(unread);
  useEffect(() => {
    if ((unread ?? 0) > (known.current ?? Infinity)) {
      refreshReads(FLIGHT_PATHS);
    }
    known.current = unread;
  }, [unread]);
}

/** Reads the inbox while the app is open, and rebuilds the device's reminders from it. */
export function useReminderSync(onPress: () => void): void {
  useRefreshOnNotice();
  const { data, dataUpdatedAt } = useRead(listReminders(), POLLED);
  const wordsOf = useTopicWords();
  const clockOffsetMs = useConnection(state => state.clockOffsetMs);

  // Also when the reply is the same, since the permission may have changed.
  useEffect(() => {
    if (data) {
      replaceReminders(
        data.items.map(({ id, at, topic }) => ({
          id,
          at: Date.parse(at) - clockOffsetMs,
          ...wordsOf(topic, Date.parse(at)),
        })),
      );
    }
  }, [data, dataUpdatedAt, wordsOf, clockOffsetMs]);

  const press = useEffectEvent(onPress);
  useEffect(
    () =>
      pushChannel.onMessage(({ pressed }) => {
        refreshReads(NOTIFICATION_PATHS);
        if (pressed) {
          press();
        }
      }),
    [],
  );
}
