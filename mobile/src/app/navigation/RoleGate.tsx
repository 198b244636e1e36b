import type { Role } from '@flight-school/domain/people';
import type { ReactElement, ReactNode } from 'react';
import { EmptyState, Screen } from '../../components';
import { useUser } from '../../hooks/useUser';
import { useT } from '../../translation/useT';
import { openTab, useAppNavigation, type ScreenProps } from './params';
import { admits } from './routes';

function DeadEnd({ reason }: { reason: 'refused' | 'missing' }): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  return (
    <Screen>
      <EmptyState
        icon={
          reason === 'refused' ? 'lock-outline' : 'map-marker-question-outline'
        }
        title={t(`common.${reason}.title`)}
        message={t(`common.${reason}.message`)}
        action={{
          label: t('common.refused.home'),
          onPress: () => openTab(navigation, 'Dashboard'),
        }}
      />
    </Screen>
  );
}

export function RoleGate({
  roles,
  children,
}: {
  roles: readonly Role[] | undefined;
  children: ReactNode;
}): ReactNode {
  return admits(roles, useUser().role) ? (
    children
  ) : (
    <DeadEnd reason="refused" />
  );
}

export function MissingScreen({ route }: ScreenProps<'Missing'>): ReactElement {
  const staffOnly = /(^|\/)staff\//.test(route.path ?? '');
  return (
    <RoleGate roles={staffOnly ? ['staff'] : undefined}>
      <DeadEnd reason="missing" />
    </RoleGate>
  );
}
