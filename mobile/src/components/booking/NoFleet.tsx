import type { ReactElement } from 'react';
import { useUser } from '../../hooks/useUser';
import { useT } from '../../translation/useT';
import { EmptyState } from '../ui/EmptyState';

export function NoFleet(): ReactElement {
  const t = useT();
  const reader = useUser().role === 'staff' ? 'staff' : 'member';
  return (
    <EmptyState
      icon="airplane"
      title={t('booking.calendar.noFleet.title')}
      message={t(`booking.calendar.noFleet.${reader}`)}
    />
  );
}
