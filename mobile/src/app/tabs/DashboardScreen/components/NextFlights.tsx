import type { Booking } from '@flight-school/domain/booking';
import { seesEveryBooking } from '@flight-school/domain/bookingRights';
import type { ReactElement } from 'react';
import { Box, Button, Card, Row, Section } from '../../../../components';
import { BookingRow } from '../../../../components/booking/BookingRow';
import { useNow } from '../../../../hooks/useNow';
import { useUser } from '../../../../hooks/useUser';
import { useT } from '../../../../translation/useT';
import { openTab, useAppNavigation } from '../../../navigation/params';

export function NextFlights({
  bookings,
}: {
  bookings: Booking[];
}): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const now = useNow();
  const shownCount = seesEveryBooking(useUser()) ? 3 : 1;
  // A stored list can be days old.
  const ahead = bookings.filter(({ end }) => Date.parse(end) > now);

  return (
    <Section title={t(`dashboard.next.${shownCount > 1 ? 'several' : 'one'}`)}>
      {ahead.length === 0 && (
        <Card
          icon="airplane-takeoff"
          title={t('dashboard.next.none')}
          detail={t('dashboard.next.noneDetail')}
          onPress={() => openTab(navigation, 'Calendar')}
        />
      )}
      <Box>
        {ahead.slice(0, shownCount).map((booking, index) => (
          <BookingRow
            key={booking.id}
            booking={booking}
            lit={index === 0}
            onPress={() =>
              navigation.navigate('BookingDetail', { id: booking.id })
            }
          />
        ))}
      </Box>
      <Row gap="s">
        <Button
          grow
          compact
          label={t('dashboard.next.book')}
          onPress={() => navigation.navigate('NewBooking')}
        />
        {ahead.length > shownCount && (
          <Button
            grow
            compact
            variant="quiet"
            label={t('dashboard.next.all')}
            onPress={() => navigation.navigate('Bookings')}
          />
        )}
      </Row>
    </Section>
  );
}
