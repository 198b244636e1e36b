import type { ReactElement } from 'react';
import {
  Card,
  CountBadge,
  Section,
  type IconName,
} from '../../../../components';
import { useBookingCount } from '../../../../hooks/booking/useBookings';
import { useUser } from '../../../../hooks/useUser';
import { useDebtors } from '../../../../hooks/useWallet';
import type { Tone } from '../../../../styles/palette';
import { useT } from '../../../../translation/useT';
import { useDeletionCount } from '../../../main/staff/DeletionsScreen/DeletionsScreen';
import { useWaitingIntroCount } from '../../../main/staff/IntroListScreen/IntroListScreen';
import { useAppNavigation } from '../../../navigation/params';

const looks = {
  displaced: { icon: 'calendar-alert', tone: 'error' },
  to_confirm: { icon: 'calendar-question', tone: 'warning' },
  to_close: { icon: 'airplane-landing', tone: 'blue' },
} as const;

interface Duty {
  title: string;
  icon: IconName;
  tone: Tone;
  count: number | undefined;
  onPress(): void;
}

function DutyCards({ more = [] }: { more?: Duty[] }): ReactElement | null {
  const t = useT();
  const navigation = useAppNavigation();
  const { role } = useUser();
  const confirms = role === 'instructor' || role === 'staff';
  const counts = {
    displaced: useBookingCount('displaced'),
    to_confirm: useBookingCount('to_confirm', confirms),
    to_close: useBookingCount('to_close', role !== 'student'),
  };
  const flights = (Object.keys(looks) as (keyof typeof looks)[]).map(
    (list): Duty => ({
      ...looks[list],
      title: t(`dashboard.duties.${list}`),
      count: counts[list],
      onPress: () => navigation.navigate('Bookings', { list }),
    }),
  );
  const waiting = [...flights, ...more].filter(({ count }) => count);

  return waiting.length > 0 ? (
    <Section title={t('dashboard.duties.title')}>
      {waiting.map(({ count = 0, ...card }) => (
        <Card key={card.title} {...card} right={<CountBadge count={count} />} />
      ))}
    </Section>
  ) : null;
}

function StaffDuties(): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const requests: Duty[] = [
    {
      title: t('intro.staff.title'),
      icon: 'airplane-takeoff',
      tone: 'accent',
      count: useWaitingIntroCount(),
      onPress: () => navigation.navigate('IntroList'),
    },
    {
      title: t('wallet.debtors.title'),
      icon: 'wallet-outline',
      tone: 'violet',
      count: useDebtors()?.length,
      onPress: () => navigation.navigate('Wallets'),
    },
    {
      title: t('deletion.list.title'),
      icon: 'account-remove-outline',
      tone: 'error',
      count: useDeletionCount(),
      onPress: () => navigation.navigate('Deletions'),
    },
  ];
  return <DutyCards more={requests} />;
}

/** What waits for this member to act, or nothing. */
export function Duties(): ReactElement {
  return useUser().role === 'staff' ? <StaffDuties /> : <DutyCards />;
}
