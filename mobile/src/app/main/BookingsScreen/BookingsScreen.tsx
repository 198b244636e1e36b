import {
  bookingListSchema,
  type BookingList,
} from '@flight-school/domain/booking';
import type { Role } from '@flight-school/domain/people';
import type { ReactElement } from 'react';
import { Chips, IconButton, ListScreen } from '../../../components';
import { BookingRow } from '../../../components/booking/BookingRow';
import {
  useBookingCount,
  useBookingList,
} from '../../../hooks/booking/useBookings';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useNow';
import { useUser } from '../../../hooks/useUser';
import { useT } from '../../../translation/useT';
import { openTab, type ScreenProps } from '../../navigation/params';

const listsByRole: Record<Role, readonly BookingList[]> = {
  student: ['upcoming'],
  pilot: ['upcoming', 'to_close'],
  instructor: bookingListSchema.options,
  staff: bookingListSchema.options,
};

export function BookingsScreen({
  navigation,
  route,
}: ScreenProps<'Bookings'>): ReactElement {
  const t = useT();
  const format = useFormat();
  const today = format.date(useToday());
  const lists = listsByRole[useUser().role];
  const list = bookingListSchema.catch('upcoming').parse(route.params?.list);
  const query = useBookingList(list);
  const counts: Record<BookingList, number> = {
    upcoming: 0,
    to_confirm: useBookingCount('to_confirm', lists.includes('to_confirm')),
    to_close: useBookingCount('to_close', lists.includes('to_close')),
    displaced: useBookingCount('displaced', lists.includes('displaced')),
  };

  return (
    <ListScreen
      query={query}
      action={
        <IconButton
          icon="plus"
          label={t('booking.new')}
          onPress={() => navigation.navigate('NewBooking')}
        />
      }
      top={
        lists.length > 1 && (
          <Chips
            hideLabel
            scroll
            label={t('booking.lists.title')}
            value={list}
            onChange={chosen => navigation.setParams({ list: chosen })}
            options={lists.map(value => ({
              value,
              label: [
                t(`booking.lists.${value}.name`),
                counts[value] > 99 ? '99+' : counts[value],
              ]
                .filter(Boolean)
                .join(' · '),
            }))}
          />
        )
      }
      renderItem={booking => (
        <BookingRow
          booking={booking}
          lit={format.date(booking.start) === today}
          onPress={() =>
            navigation.navigate('BookingDetail', { id: booking.id })
          }
        />
      )}
      empty={{
        icon: 'calendar-check-outline',
        title: t(`booking.lists.${list}.empty`),
        message: t(`booking.lists.${list}.hint`),
        action: {
          label: t('booking.lists.openCalendar'),
          onPress: () => openTab(navigation, 'Calendar'),
        },
      }}
    />
  );
}
