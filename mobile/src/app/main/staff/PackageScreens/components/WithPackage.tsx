import type { HourPackage } from '@flight-school/domain/wallet';
import type { ReactElement } from 'react';
import { Card, EmptyState, Loaded } from '../../../../../components';
import { useMemberName } from '../../../../../hooks/useMemberName';
import { useWallet } from '../../../../../hooks/useWallet';
import { useT } from '../../../../../translation/useT';

interface WithPackageProps {
  userId: string;
  id: string;
  children(item: HourPackage): ReactElement;
}

export function WithPackage({
  userId,
  id,
  children,
}: WithPackageProps): ReactElement {
  const t = useT();
  return (
    <Loaded query={useWallet(userId)}>
      {({ packages }) => {
        const item = packages.find(other => other.id === id);
        return item ? (
          children(item)
        ) : (
          <EmptyState
            icon="alert-circle-outline"
            title={t('common.errors.not_found')}
          />
        );
      }}
    </Loaded>
  );
}

/** Says whose package a form changes, and which. */
export function PackageHeading({ item }: { item: HourPackage }): ReactElement {
  const t = useT();
  return (
    <Card
      icon="timer-sand"
      tone="violet"
      title={useMemberName(item.userId) ?? ''}
      detail={t('wallet.packages.summary', item)}
    />
  );
}
