import type {
  BookingEvent,
  Notification,
  Topic,
} from '@flight-school/domain/notifications';
import type { ReactElement } from 'react';
import { ListRow, type IconName } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useTopicWords } from '../../../../hooks/useTopicWords';
import type { Tone } from '../../../../styles/palette';
import { useT } from '../../../../translation/useT';

type Look = { icon: IconName; tone: Tone };

const looks: Record<
  BookingEvent | Exclude<Topic['kind'], 'booking_change'>,
  Look
> = {
  flight_reminder: { icon: 'airplane-clock', tone: 'accent' },
  document_expiry: { icon: 'card-account-details-outline', tone: 'orange' },
  news: { icon: 'newspaper-variant-outline', tone: 'blue' },
  requested: { icon: 'calendar-question', tone: 'warning' },
  booked: { icon: 'calendar-plus', tone: 'success' },
  confirmed: { icon: 'calendar-check', tone: 'success' },
  moved: { icon: 'calendar-arrow-right', tone: 'blue' },
  cancelled: { icon: 'calendar-remove', tone: 'error' },
  completed: { icon: 'airplane-check', tone: 'teal' },
  displaced: { icon: 'calendar-alert', tone: 'error' },
};

interface NotificationRowProps {
  notification: Notification;
  now: number;
  onPress(): void;
}

export function NotificationRow({
  notification,
  now,
  onPress,
}: NotificationRowProps): ReactElement {
  const t = useT();
  const { kind, detail, read, at } = notification;
  const age = useFormat().age(at, now);
  const { title, body } = useTopicWords()(notification, now);
  const { icon, tone } = looks[kind === 'booking_change' ? detail.event : kind];
  return (
    <ListRow
      caption={read ? age : t('notifications.unread', { age })}
      title={title}
      detail={body}
      lit={!read}
      icon={icon}
      tone={read ? 'neutral' : tone}
      onPress={onPress}
    />
  );
}
