import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../../components';
import { useStyles } from '../../../../styles/useStyles';
import { gridStyles } from '../styles/Grid.styles';
import { Line } from './RowLabel';

// These seldom differ from one page to the next, and are then not drawn again.

interface HourProps {
  left: number;
  time: string;
  isNight: boolean;
}

export const Hour = memo(({ left, time, isNight }: HourProps): ReactElement => {
  const styles = useStyles(gridStyles);
  return (
    <View aria-hidden style={[styles.hour, { left }]}>
      <Line style={styles.detail}>{time}</Line>
      {isNight && <Icon name="weather-night" size={12} color="muted" />}
    </View>
  );
});

export const Rule = memo(({ left }: { left: number }): ReactElement => {
  const styles = useStyles(gridStyles);
  return <View style={[styles.band, styles.line, { left }]} />;
});
