import { sumOf } from '@flight-school/domain/ledger';
import { minutesIn, type Span } from '@flight-school/domain/time';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors, useStyles } from '../../../../styles/useStyles';
import { useT } from '../../../../translation/useT';
import { clip } from '../../../../utils/calendar/dayAxis';
import { gapsIn } from '../../../../utils/calendar/freeTime';
import type { GridRow } from '../../../../utils/calendar/rows';
import { entriesOf, type Schedule } from '../../../../utils/calendar/schedule';
import { gridStyles } from '../styles/Grid.styles';
import type { FreeTimeWords } from '../useWording';
import { Line } from './RowLabel';

export interface Weekday {
  date: string;
  name: string;
  opening: Span;
}

interface WeekLaneProps {
  row: GridRow;
  schedule: Schedule;
  days: readonly Weekday[];
  dayWidth: number;
  now: number;
  wordsFor: FreeTimeWords;
  onDay(date: string): void;
}

const MARGIN = 4;
const STRIP_HEIGHT = 18;
/** Kinds differ in height as well as in colour. */
const marks = {
  track: { color: 'gridLine', height: 2 },
  blocked: { color: 'onCellBlocked', height: 4 },
  booked: { color: 'borderStrong', height: 10 },
  own: { color: 'accent', height: STRIP_HEIGHT },
} as const;

/** Seven days in miniature, each over its free hours. One path draws all of a kind. */
export const WeekLane = memo(
  ({
    row,
    schedule,
    days,
    dayWidth,
    now,
    wordsFor,
    onDay,
  }: WeekLaneProps): ReactElement => {
    const t = useT();
    const colors = useColors();
    const styles = useStyles(gridStyles);
    const paths = { track: '', blocked: '', booked: '', own: '' };

    const cells = days.map(({ date, name, opening }, index) => {
      const perMs = (dayWidth - 2 * MARGIN) / (opening.end - opening.start);
      const stroke = ({ start, end }: Span): string =>
        `M${index * dayWidth + MARGIN + (start - opening.start) * perMs} ${STRIP_HEIGHT / 2}h${(end - start) * perMs}`;
      const entries = entriesOf(schedule, row.id, opening);
      paths.track += stroke(opening);
      entries.forEach(
        entry => (paths[entry.kind] += stroke(clip(entry, opening))),
      );

      const minutes = row.active
        ? sumOf(gapsIn(opening, entries, now), minutesIn)
        : 0;
      const free = wordsFor(minutes);
      const spoken = [
        row.name,
        name,
        free.spoken,
        entries.some(({ kind }) => kind === 'blocked') &&
          t('booking.calendar.kinds.blocked'),
        entries.some(({ kind }) => kind === 'own') &&
          t('booking.calendar.hasOwn'),
      ];
      return (
        <Pressable
          key={index}
          role="button"
          aria-label={spoken.filter(Boolean).join(', ')}
          onPress={() => onDay(date)}
          style={({ pressed }) => [
            styles.weekCell,
            pressed && styles.freePressed,
          ]}
        >
          <Line style={styles.detail}>
            {minutes > 0 ? free.shown : opening.end > now && '–'}
          </Line>
        </Pressable>
      );
    });

    return (
      <>
        {cells}
        <View style={styles.strips}>
          <Svg width={dayWidth * days.length} height={STRIP_HEIGHT}>
            {(['track', 'blocked', 'booked', 'own'] as const)
              .filter(kind => paths[kind])
              .map(kind => (
                <Path
                  key={kind}
                  d={paths[kind]}
                  stroke={colors[marks[kind].color]}
                  strokeWidth={marks[kind].height}
                />
              ))}
          </Svg>
        </View>
      </>
    );
  },
);
