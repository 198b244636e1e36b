import type { LogSummary } from '@flight-school/domain/flightLog';
import type { ReactElement } from 'react';
import { BarChart } from 'react-native-chart-kit/v2';
import { useFormat } from '../../../../hooks/useFormat';
import { fonts } from '../../../../styles/theme';
import { useColors } from '../../../../styles/useStyles';

/** Leaves room for the figure over the tallest bar. */
const HEADROOM = 1.2;

interface MonthBarsProps extends Pick<LogSummary, 'months'> {
  width: number;
  height: number;
}

export default function MonthBars({
  months,
  ...size
}: MonthBarsProps): ReactElement {
  const format = useFormat();
  const colors = useColors();
  const busiestMin = Math.max(...months.map(({ flownMin }) => flownMin));
  return (
    <BarChart
      {...size}
      data={months.map(({ month, flownMin }) => ({
        name: format.pattern(`${month}-01`, 'LLL'),
        hours: flownMin / 60,
      }))}
      xKey="name"
      yKey="hours"
      yDomain={[0, Math.ceil((busiestMin / 60) * HEADROOM)]}
      yTickCount={3}
      formatYLabel={hours => format.hours(Math.round(hours * 60))}
      labelStrategy="show"
      showValuesOnTopOfBars
      barRadius={4}
      theme={{
        background: colors.card,
        plotBackground: colors.card,
        grid: colors.border,
        text: colors.text,
        mutedText: colors.muted,
        series: [colors.accent],
        typography: { fontFamily: fonts.medium, axisLabelSize: 12 },
      }}
    />
  );
}
