import type { Booking } from '@flight-school/domain/booking';
import { seesEveryBooking } from '@flight-school/domain/bookingRights';
import type { ReactElement } from 'react';
import { Box, Button, Card, Row, Section } from '../../../../components';
import { BookingRow } from '../../../../components/booking/BookingRow';
import { useNow } from '../../../../hooks/useNow';
import { usePagedRead } from '../../../../hooks/useRead';
import { useUser } from '../../../../hooks/useUser';
import { listAssignedIntros } from '../../../../services/intro/introService';
import { useT } from '../../../../translation/useT';
import { openTab, useAppNavigation } from '../../../navigation/params';
import { IntroRow } from './IntroRow';

export function NextFlights({
  bookings,
}: {
  bookings: Booking[];
}): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const now = useNow();
  const me = useUser();
  const shownCount = seesEveryBooking(me) ? 3 : 1;
  const { data: intros = [] } = usePagedRead(listAssignedIntros(), {
    enabled: me.role === 'instructor',
  });
  // A stored list can be days old.
  const ahead = [...bookings, ...intros]
    .filter(({ end }) => Date.parse(end) > now)
    .sort((a, b) => a.start.localeCompare(b.start));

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
        {ahead
          .slice(0, shownCount)
          .map((flight, index) =>
            'weightKg' in flight ? (
              <IntroRow key={flight.id} intro={flight} lit={index === 0} />
            ) : (
              <BookingRow
                key={flight.id}
                booking={flight}
                lit={index === 0}
                onPress={() =>
                  navigation.navigate('BookingDetail', { id: flight.id })
                }
              />
            ),
          )}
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
