import type { LogSummary } from '@flight-school/domain/flightLog';
import type { ReactElement } from 'react';
import { BarChart } from 'react-native-chart-kit/v2';
import { useFormat } from '../../../../hooks/useFormat';
import { fonts } from '../../../../styles/theme';
import { useColors } from '../../../../styles/useStyles';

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
  return (
    <BarChart
      {...size}
      data={months.map(({ month, flownMin }) => ({
        name: format.pattern(`${month}-01`, 'LLL'),
        flownMin,
      }))}
      xKey="name"
      yKey="flownMin"
      formatYLabel={format.hours}
      labelStrategy="show"
      showValuesOnTopOfBars
      showYAxisLabels={false}
      showHorizontalGridLines={false}
      barRadius={4}
      theme={{
        background: colors.card,
        plotBackground: colors.card,
        text: colors.text,
        mutedText: colors.muted,
        series: [colors.accent],
        typography: { fontFamily: fonts.medium, axisLabelSize: 12 },
      }}
    />
  );
}
