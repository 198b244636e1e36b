import { useQueries } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Banner, Button, ListScreen, Loaded } from '../../../../components';
import { BookingRow } from '../../../../components/booking/BookingRow';
import { useBooking } from '../../../../hooks/booking/useBookings';
import { send } from '../../../../services/api';
import { readBooking } from '../../../../services/booking/bookingService';
import { keyOf } from '../../../../services/queryClient';
import { useT } from '../../../../translation/useT';
import { useAppNavigation } from '../../../navigation/params';

function DisplacedRow({ id }: { id: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Loaded query={useBooking(id)}>
      {booking => (
        <BookingRow
          booking={booking}
          onPress={() => navigation.navigate('BookingDetail', { id })}
        />
      )}
    </Loaded>
  );
}

/** Follows the replies that the rows load; a booking not yet read counts as displaced. */
function useDisplacedCount(ids: string[]): number {
  const calls = ids.map(readBooking);
  return useQueries({
    queries: calls.map(call => ({
      queryKey: keyOf(call),
      queryFn: () => send(call),
      enabled: false,
    })),
  }).filter(({ data }) => data?.displacedBy !== null).length;
}

/** The bookings that a new block fell on, each as it stands now. */
export function DisplacedList({ ids }: { ids: string[] }): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const left = useDisplacedCount(ids);
  return (
    <ListScreen
      title={t('booking.blocks.saved')}
      items={ids}
      keyOf={id => id}
      header={
        left === 0 ? (
          <Banner tone="success" message={t('booking.blocks.allMended')} />
        ) : (
          <Banner
            tone="warning"
            title={t('booking.blocks.displaced', { count: left })}
            message={t('booking.blocks.displacedHint')}
          />
        )
      }
      renderItem={id => <DisplacedRow id={id} />}
      empty={{ icon: 'check', title: t('booking.blocks.noneDisplaced') }}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    />
  );
}
