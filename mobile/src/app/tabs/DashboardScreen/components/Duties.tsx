import type { ReactElement } from 'react';
import { Card, CountBadge, Section } from '../../../../components';
import { useBookingList } from '../../../../hooks/booking/useBookings';
import { useUser } from '../../../../hooks/useUser';
import { useT } from '../../../../translation/useT';
import { useWaitingIntroCount } from '../../../main/staff/IntroListScreen/IntroListScreen';
import { useAppNavigation } from '../../../navigation/params';

const looks = {
  displaced: { icon: 'calendar-alert', tone: 'error' },
  to_confirm: { icon: 'calendar-question', tone: 'warning' },
  to_close: { icon: 'airplane-landing', tone: 'blue' },
} as const;

function DutyCards({
  introCount = 0,
}: {
  introCount?: number;
}): ReactElement | null {
  const t = useT();
  const navigation = useAppNavigation();
  const { role } = useUser();
  const confirms = role === 'instructor' || role === 'staff';
  const queries = {
    displaced: useBookingList('displaced'),
    to_confirm: useBookingList('to_confirm', confirms),
    to_close: useBookingList('to_close', role !== 'student'),
  };
  const waiting = (Object.keys(looks) as (keyof typeof looks)[])
    .map(list => ({ list, count: queries[list].data?.length ?? 0 }))
    .filter(({ count }) => count > 0);

  return waiting.length + introCount > 0 ? (
    <Section title={t('dashboard.duties.title')}>
      {waiting.map(({ list, count }) => (
        <Card
          key={list}
          {...looks[list]}
          title={t(`dashboard.duties.${list}`)}
          right={<CountBadge count={count} />}
          onPress={() => navigation.navigate('Bookings', { list })}
        />
      ))}
      {introCount > 0 && (
        <Card
          icon="airplane-takeoff"
          title={t('intro.staff.title')}
          right={<CountBadge count={introCount} />}
          onPress={() => navigation.navigate('IntroList')}
        />
      )}
    </Section>
  ) : null;
}

function StaffDuties(): ReactElement {
  return <DutyCards introCount={useWaitingIntroCount()} />;
}

/** The flights that wait for this member to act, or nothing. */
export function Duties(): ReactElement {
  return useUser().role === 'staff' ? <StaffDuties /> : <DutyCards />;
}
