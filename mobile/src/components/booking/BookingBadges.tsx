import type { Booking, BookingStatus } from '@flight-school/domain/booking';
import { isOpen } from '@flight-school/domain/bookingRights';
import type { ReactElement } from 'react';
import { useNow } from '../../hooks/useNow';
import type { Tone } from '../../styles/palette';
import { useT } from '../../translation/useT';
import { Badge } from '../ui/Badge';
import type { IconName } from '../ui/Icon';

const looks: Record<BookingStatus, { tone: Tone; icon: IconName }> = {
  requested: { tone: 'warning', icon: 'timer-sand' },
  confirmed: { tone: 'success', icon: 'check' },
  cancelled: { tone: 'neutral', icon: 'close' },
  completed: { tone: 'blue', icon: 'flag-checkered' },
};

export function BookingBadges({ booking }: { booking: Booking }): ReactElement {
  const t = useT();
  const { status, displacedBy, end } = booking;
  const isOver = useNow() >= Date.parse(end);
  // A green tick would say that all is well with a flight that needs attention.
  const showsStatus = !(status === 'confirmed' && displacedBy);
  return (
    <>
      {isOver && isOpen(status) ? (
        <Badge
          label={t('booking.lists.to_close.name')}
          tone="warning"
          icon="flag-checkered"
        />
      ) : (
        showsStatus && (
          <Badge label={t(`booking.status.${status}`)} {...looks[status]} />
        )
      )}
      {displacedBy && (
        <Badge
          label={t('booking.displaced.badge')}
          tone="error"
          icon="alert-outline"
        />
      )}
    </>
  );
}
