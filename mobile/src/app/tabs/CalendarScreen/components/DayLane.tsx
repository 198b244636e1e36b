import type { Span } from '@flight-school/domain/time';
import { memo, type ReactElement } from 'react';
import { Pressable, type Animated } from 'react-native';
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
import { Line } from './RowLabel';

export interface LaneActions {
  onFree(row: GridRow, offer: Span): void;
  onTaken(row: GridRow, entry: Entry): void;
}

interface DayLaneProps extends LaneActions {
  row: GridRow;
  sight: Extent | undefined;
  schedule: Schedule;
  axis: DayAxis;
  place(span: Span): { left: number; width: number };
  /** The first step that has not passed. */
  now: number;
  wording: Wording;
  scrollX: Animated.Value;
}

/**
 * Cells are keyed by time of day: another day reuses their views, and a refresh
 * cannot turn the one under a finger into another hour.
 */
export const DayLane = memo(
  ({
    row,
    sight,
    schedule,
    axis,
    place,
    now,
    wording,
    scrollX,
    onFree,
    onTaken,
  }: DayLaneProps): ReactElement => {
    const styles = useStyles(gridStyles);
    const entries = entriesOf(schedule, row.id, axis);
    const free = row.active
      ? gapsIn(axis.opening, entries, now).flatMap(gap => cellsIn(gap, axis))
      : [];
    // A displaced booking lies on top of its block.
    const bars = [
      ...entries.filter(entry => entry.kind === 'blocked'),
      ...entries.filter(entry => entry.kind !== 'blocked'),
    ];

    const extentOf = (span: Span): Extent => {
      const { left, width } = place(span);
      return { from: left, to: left + width };
    };

    return (
      <>
        {free.map(cell => (
          <Deferred
            key={cell.start - axis.start}
            sight={sight}
            {...extentOf(cell)}
          >
            <Pressable
              role="button"
              aria-label={wording.free(row, cell)}
              onPress={() =>
                onFree(row, { start: cell.start, end: cell.offeredEnd })
              }
              style={({ pressed }) => [
                styles.free,
                place(cell),
                pressed && styles.freePressed,
              ]}
            >
              <Line aria-hidden style={styles.plus}>
                +
              </Line>
            </Pressable>
          </Deferred>
        ))}
        {bars.map((entry, index) => {
          const cutStart = entry.start < axis.start;
          const cutEnd = entry.end > axis.end;
          return (
            <Deferred key={index} sight={sight} {...extentOf(entry)}>
              <Bar
                {...{ cutStart, cutEnd, scrollX }}
                look={lookOf(entry, now)}
                onPress={() => onTaken(row, entry)}
                {...place(clip(entry, axis))}
                {...wording.taken(row, entry, cutStart || cutEnd)}
              />
            </Deferred>
          );
        })}
      </>
    );
  },
);
