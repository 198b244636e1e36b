import type { Span } from '@flight-school/domain/time';
import { memo, useMemo, type ReactElement } from 'react';
import { Pressable, Text, type Animated } from 'react-native';
import { useStyles } from '../../../../styles/useStyles';
import { clip, type DayAxis } from '../../../../utils/calendar/dayAxis';
import { cellsIn, gapsIn } from '../../../../utils/calendar/freeTime';
import type { GridRow } from '../../../../utils/calendar/rows';
import {
  entriesOf,
  type Entry,
  type Schedule,
} from '../../../../utils/calendar/schedule';
import { gridStyles } from '../styles/Grid.styles';
import { lookOf } from '../styles/looks';
import type { Wording } from '../useWording';
import { Bar } from './Bar';
import { Deferred, type Extent } from './Deferred';

export interface LaneActions {
  onFree(row: GridRow, offer: Span): void;
  onTaken(row: GridRow, entry: Entry): void;
}

/** What the cells of every lane share on one day. */
export interface Day extends Pick<LaneActions, 'onTaken'> {
  onOffer(row: GridRow, from: number, to: number): void;
  schedule: Schedule;
  axis: DayAxis;
  place(span: Span): { left: number; width: number };
  /** The first step that has not passed. */
  now: number;
  wording: Wording;
  scrollX: Animated.Value;
}

interface LaneProps {
  row: GridRow;
  day: Day;
}

interface FreeProps extends Pick<Day, 'onOffer'> {
  row: GridRow;
  label: string;
  left: number;
  width: number;
  /** The offer, in time since the start of the axis. */
  from: number;
  to: number;
}

/** Knows no date, so a cell that is free on the next day too is not drawn again. */
const Free = memo(
  ({ row, label, left, width, from, to, onOffer }: FreeProps): ReactElement => {
    const styles = useStyles(gridStyles);
    return (
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => onOffer(row, from, to)}
        style={({ pressed }) => [
          styles.free,
          { left, width },
          pressed && styles.freePressed,
        ]}
      >
        <Text aria-hidden allowFontScaling={false} style={styles.plus}>
          +
        </Text>
      </Pressable>
    );
  },
);

function Taken({
  row,
  day,
  entry,
}: LaneProps & { entry: Entry }): ReactElement {
  const cutStart = entry.start < day.axis.start;
  const cutEnd = entry.end > day.axis.end;
  return (
    <Bar
      {...{ cutStart, cutEnd }}
      scrollX={day.scrollX}
      look={lookOf(entry, day.now)}
      onPress={() => day.onTaken(row, entry)}
      {...day.place(clip(entry, day.axis))}
      {...day.wording.taken(row, entry, cutStart || cutEnd)}
    />
  );
}

/**
 * Free cells are keyed by time of day: another day reuses their views, and a
 * refresh cannot turn the one under a finger into another hour.
 */
function cellsOf(
  row: GridRow,
  day: Day,
): { key: string; span: Span; content: ReactElement }[] {
  const { schedule, axis, now } = day;
  const entries = entriesOf(schedule, row.id, axis);
  const free = row.active
    ? gapsIn(axis.opening, entries, now).flatMap(gap => cellsIn(gap, axis))
    : [];
  // A displaced booking lies on top of its block.
  const bars = [
    ...entries.filter(entry => entry.kind === 'blocked'),
    ...entries.filter(entry => entry.kind !== 'blocked'),
  ];
  return [
    ...free.map(cell => ({
      key: `free ${cell.start - axis.start}`,
      span: cell,
      content: (
        <Free
          row={row}
          label={day.wording.free(row, cell)}
          from={cell.start - axis.start}
          to={cell.offeredEnd - axis.start}
          onOffer={day.onOffer}
          {...day.place(cell)}
        />
      ),
    })),
    ...bars.map((entry, index) => ({
      key: `taken ${index}`,
      span: entry,
      content: <Taken {...{ row, day, entry }} />,
    })),
  ];
}

export const DayLane = memo(
  ({
    row,
    day,
    sight,
  }: LaneProps & { sight: Extent | undefined }): ReactElement[] =>
    // The second pass gets the same elements, and so skips those that the first drew.
    useMemo(() => cellsOf(row, day), [row, day]).map(
      ({ key, span, content }) => {
        const { left, width } = day.place(span);
        return (
          <Deferred key={key} sight={sight} from={left} to={left + width}>
            {content}
          </Deferred>
        );
      },
    ),
);
