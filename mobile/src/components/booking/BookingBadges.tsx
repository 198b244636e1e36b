import type { Booking, BookingStatus } from '@flight-school/domain/booking';
import type { ReactElement } from 'react';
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
  return (
    <>
      <Badge
        label={t(`booking.status.${booking.status}`)}
        {...looks[booking.status]}
      />
      {booking.displacedBy && (
        <Badge
          label={t('booking.displaced.badge')}
          tone="error"
          icon="alert-outline"
        />
      )}
    </>
  );
}
