import { MINUTE_MS } from '@flight-school/domain/time';
import { useEffect, type ReactElement } from 'react';
import { Loaded, Row, Screen, Text } from '../../../components';
import { useBookingList } from '../../../hooks/booking/useBookings';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useNow';
import { useUser } from '../../../hooks/useUser';
import { refreshReads } from '../../../services/queryClient';
import { useT } from '../../../translation/useT';
import { amended } from '../../../utils/alongside';
import { useAppNavigation } from '../../navigation/params';
import { FirstSteps } from '../MenuScreen/components/FirstSteps';
import { Duties } from './components/Duties';
import { ExpiringDocuments } from './components/ExpiringDocuments';
import { Figures } from './components/Figures';
import { NextFlights } from './components/NextFlights';
import { WeatherCard } from './components/WeatherCard';

const SHOWN_PATHS = [
  '/bookings',
  '/intro/assigned',
  '/staff/intro-bookings',
  '/staff/debts',
  '/staff/deletions',
  '/wallet',
  '/documents',
  '/notifications',
];

export function DashboardScreen(): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  const today = useToday();
  const { name, role } = useUser();
  const [firstName] = name.split(' ');
  const upcoming = useBookingList('upcoming');

  useEffect(() => {
    let hasLeft = false;
    const timer = setInterval(
      () => navigation.isFocused() && refreshReads(SHOWN_PATHS),
      MINUTE_MS,
    );
    const stops = [
      () => clearInterval(timer),
      navigation.addListener('blur', () => (hasLeft = true)),
      navigation.addListener(
        'focus',
        () => hasLeft && refreshReads(SHOWN_PATHS),
      ),
    ];
    return () => stops.forEach(stop => stop());
  }, [navigation]);

  // Each part loads for itself, so that none waits for the bookings.
  return (
    <Screen query={amended(upcoming, { data: null, isStale: false })}>
      <Row
        justifyContent="space-between"
        alignItems="baseline"
        flexWrap="wrap"
        gap="xs"
      >
        <Text variant="title">
          {t('dashboard.greeting', { name: firstName })}
        </Text>
        <Text variant="note">{format.day(today)}</Text>
      </Row>
      {role === 'staff' && <FirstSteps />}
      <WeatherCard />
      <Duties />
      <Loaded query={upcoming}>
        {bookings => <NextFlights bookings={bookings} />}
      </Loaded>
      <ExpiringDocuments />
      <Figures />
    </Screen>
  );
}
