import { memo, type ReactElement } from 'react';
import { Text, View, type TextProps } from 'react-native';
import { useStyles } from '../../../../styles/useStyles';
import { useT } from '../../../../translation/useT';
import { surnameOf } from '../../../../utils/calendar/names';
import type { GridRow } from '../../../../utils/calendar/rows';
import { gridStyles, MAX_TEXT_SCALE } from '../styles/Grid.styles';

/** One line of the grid. Plain Text, since hundreds are drawn at a time. */
export function Line(props: TextProps): ReactElement {
  return (
    <Text numberOfLines={1} maxFontSizeMultiplier={MAX_TEXT_SCALE} {...props} />
  );
}

export const RowLabel = memo(
  ({ row, top }: { row: GridRow; top: number }): ReactElement => {
    const t = useT();
    const styles = useStyles(gridStyles);
    const name = row.group === 'aircraft' ? row.name : surnameOf(row.name);
    const detail = row.detail ?? row.name.slice(0, -name.length);
    return (
      <View accessible style={[styles.row, styles.label, { top }]}>
        <Line style={styles.name}>{name}</Line>
        <Line style={styles.detail}>
          {row.active ? detail : t('booking.calendar.withdrawn')}
        </Line>
      </View>
    );
  },
);

export function GroupLabel({
  group,
  top,
}: {
  group: GridRow['group'];
  top: number;
}): ReactElement {
  const t = useT();
  const styles = useStyles(gridStyles);
  return (
    <View style={[styles.row, styles.label, styles.group, { top }]}>
      <Line role="heading" aria-level={2} style={styles.detail}>
        {t(`booking.calendar.groups.${group}`)}
      </Line>
    </View>
  );
}
