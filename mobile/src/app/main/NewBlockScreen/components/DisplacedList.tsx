import type { ReactElement } from 'react';
import { Banner, Button, ListScreen, Loaded } from '../../../../components';
import { BookingRow } from '../../../../components/booking/BookingRow';
import { useBooking } from '../../../../hooks/booking/useBookings';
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

/** The bookings that a new block fell on, each as it stands now. */
export function DisplacedList({ ids }: { ids: string[] }): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  return (
    <ListScreen
      title={t('booking.blocks.saved')}
      items={ids}
      keyOf={id => id}
      header={
        <Banner
          tone="warning"
          title={t('booking.blocks.displaced', { count: ids.length })}
          message={t('booking.blocks.displacedHint')}
        />
      }
      renderItem={id => <DisplacedRow id={id} />}
      empty={{ icon: 'check', title: t('booking.blocks.noneDisplaced') }}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    />
  );
}
