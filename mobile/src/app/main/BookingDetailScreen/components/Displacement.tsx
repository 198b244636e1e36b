import { blockHits } from '@flight-school/domain/blocks';
import type { Booking } from '@flight-school/domain/booking';
import { isTooLateToChange } from '@flight-school/domain/bookingRights';
import { toSpan } from '@flight-school/domain/time';
import type { ReactElement } from 'react';
import { Banner } from '../../../../components';
import { useNow } from '../../../../hooks/useNow';
import { useRead } from '../../../../hooks/useRead';
import { useUser } from '../../../../hooks/useUser';
import { readDay } from '../../../../services/booking/blockService';
import { useT } from '../../../../translation/useT';

/** Why a booking has lost its slot, and who can mend that. */
export function Displacement({
  booking,
  date,
}: {
  booking: Booking;
  date: string;
}): ReactElement | null {
  const t = useT();
  const { displacedBy } = booking;
  const claim = { ...booking, ...toSpan(booking) };
  const needsStaff = isTooLateToChange(useUser(), claim.start, useNow());
  const day = useRead(readDay(date), {
    enabled: displacedBy === 'block',
    persist: false,
  });
  const reason = day.data?.blocks.find(block =>
    blockHits({ ...block, ...toSpan(block) }, claim),
  )?.reason;
  return (
    displacedBy && (
      <Banner
        tone="error"
        title={t('booking.displaced.title')}
        message={[
          t(`booking.displaced.${displacedBy}`),
          reason && t('booking.displaced.reason', { reason }),
          needsStaff && t('booking.displaced.askStaff'),
        ]
          .filter(Boolean)
          .join('\n')}
      />
    )
  );
}
