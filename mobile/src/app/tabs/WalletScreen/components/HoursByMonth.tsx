import type { LogSummary } from '@flight-school/domain/flightLog';
import { useState, type ReactElement } from 'react';
import { Box, outlined, Section } from '../../../../components';
import { lazyChart } from '../../../../components/ui/lazyChart';
import { useFormat } from '../../../../hooks/useFormat';
import { useT } from '../../../../translation/useT';

const MonthBars = lazyChart(() => import('./MonthBars'));

const HEIGHT = 170;
const MONTHS_SHOWN = 6;

export function HoursByMonth({
  months,
}: Pick<LogSummary, 'months'>): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const shown = months.slice(-MONTHS_SHOWN);
  if (shown.every(({ flownMin }) => flownMin === 0)) {
    return null;
  }
  const spoken = shown.map(
    ({ month, flownMin }) =>
      `${format.month(`${month}-01`)}: ${format.duration(flownMin)}`,
  );
  return (
    <Section title={t('wallet.chart')}>
      <Box {...outlined} accessible role="img" aria-label={spoken.join(', ')}>
        <Box
          aria-hidden
          height={HEIGHT}
          margin="xs"
          overflow="hidden"
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
        >
          {width > 0 && (
            <MonthBars months={shown} width={width} height={HEIGHT} />
          )}
        </Box>
      </Box>
    </Section>
  );
}
