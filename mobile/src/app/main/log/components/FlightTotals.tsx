import type { LogTotals } from '@flight-school/domain/flightLog';
import type { ReactElement } from 'react';
import { Totals } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useT } from '../../../../translation/useT';

export function FlightTotals({ totals }: { totals: LogTotals }): ReactElement {
  const t = useT();
  const { hours } = useFormat();
  return (
    <Totals
      items={[
        { label: t('log.dual'), value: hours(totals.dualMin) },
        { label: t('log.solo'), value: hours(totals.soloMin) },
        { label: t('log.pic'), value: hours(totals.picMin) },
        { label: t('log.landings'), value: totals.landings },
      ]}
    />
  );
}
