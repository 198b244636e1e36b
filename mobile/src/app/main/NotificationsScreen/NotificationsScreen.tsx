import type { Notification } from '@flight-school/domain/notifications';
import { dateIn, MINUTE_MS } from '@flight-school/domain/time';
import type { ReactElement } from 'react';
import { IconButton, ListScreen } from '../../../components';
import { useNow } from '../../../hooks/useNow';
import { usePagedRead } from '../../../hooks/useRead';
import { useSchool } from '../../../hooks/useSchool';
import { useUnread } from '../../../hooks/useUnread';
import { useWrite } from '../../../hooks/useWrite';
import {
  listInbox,
  markAllRead,
  markRead,
  NOTIFICATION_PATHS,
} from '../../../services/notifications/notificationService';
import { useT } from '../../../translation/useT';
import { openTab, type ScreenProps } from '../../navigation/params';
import { NotificationRow } from './components/NotificationRow';

const WRITE_OPTIONS = { refreshes: NOTIFICATION_PATHS };

export function NotificationsScreen({
  navigation,
}: ScreenProps<'Notifications'>): ReactElement {
  const t = useT();
  const now = useNow();
  const { timeZone } = useSchool();
  const inbox = usePagedRead(listInbox(), { refetchInterval: MINUTE_MS });
  const hasUnread =
    useUnread().all > 0 || inbox.data?.some(({ read }) => !read);
  const readOne = useWrite(markRead, WRITE_OPTIONS);
  const readAll = useWrite(markAllRead, WRITE_OPTIONS);

  function open({ id, kind, refId, read, detail }: Notification): void {
    if (!read) {
      // Offline the link still opens, and the row visibly stays unread.
      readOne.run(id).catch(() => {});
    }
    if (kind === 'document_expiry') {
      navigation.navigate('Document', { id: refId });
    } else if (kind === 'news') {
      navigation.navigate('Post', { id: refId });
    } else if (kind === 'booking_change' && detail.intro) {
      openTab(navigation, 'Calendar', {
        date: dateIn(Date.parse(detail.start), timeZone),
      });
    } else {
      navigation.navigate('BookingDetail', { id: refId });
    }
  }

  return (
    <ListScreen
      query={inbox}
      action={
        hasUnread && (
          <IconButton
            icon="check-all"
            label={t('notifications.readAll')}
            onPress={() => readAll.fire()}
          />
        )
      }
      renderItem={notification => (
        <NotificationRow
          notification={notification}
          now={now}
          onPress={() => open(notification)}
        />
      )}
      empty={{
        icon: 'bell-outline',
        title: t('notifications.empty.title'),
        message: t('notifications.empty.message'),
      }}
    />
  );
}
