import { isValidOn } from '@flight-school/domain/ledger';
import type { HourPackage } from '@flight-school/domain/wallet';
import { useState, type ReactElement } from 'react';
import { Button, Section } from '../../../../components';
import { useToday } from '../../../../hooks/useNow';
import { useT } from '../../../../translation/useT';
import { PackageCard } from './PackageCard';

/** Packages with minutes to fly come first; the rest wait behind a button. */
export function Packages({
  packages,
}: {
  packages: HourPackage[];
}): ReactElement | null {
  const t = useT();
  const today = useToday();
  const [unfolded, setUnfolded] = useState(false);
  const usable = packages.filter(
    item => item.remainingMin > 0 && isValidOn(item, today),
  );
  const spent = packages.filter(item => !usable.includes(item)).reverse();
  // With nothing usable, the latest package says why.
  const alwaysShown = usable.length > 0 ? usable : spent.splice(0, 1);
  if (packages.length === 0) {
    return null;
  }
  return (
    <Section title={t('wallet.packages.title')}>
      {[...alwaysShown, ...(unfolded ? spent : [])].map(item => (
        <PackageCard key={item.id} item={item} today={today} />
      ))}
      {spent.length > 0 && (
        <Button
          compact
          variant="link"
          label={
            unfolded
              ? t('wallet.packages.hideSpent')
              : t('wallet.packages.showSpent', { total: spent.length })
          }
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
    </Section>
  );
}
