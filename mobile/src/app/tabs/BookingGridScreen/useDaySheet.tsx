import {
  ceilToStep,
  HOUR_MS,
  overlaps,
  type Span,
} from '@flight-school/domain/time';
import { useMemo } from 'react';
import { View, type Animated } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useFormat } from '../../../hooks/useFormat';
import { useSchool } from '../../../hooks/useSchool';
import { useUser } from '../../../hooks/useUser';
import { useStyles } from '../../../styles/useStyles';
import { axisOf, clip, nightsIn } from '../../../utils/calendar/dayAxis';
import { entriesOf, type Schedule } from '../../../utils/calendar/schedule';
import { DayLane, type Day, type LaneActions } from './components/DayLane';
import type { Sheet } from './components/Grid';
import { Hour, Rule } from './components/marks';
import { gridStyles, MIN_HOUR_WIDTH } from './styles/Grid.styles';
import { useWording } from './useWording';

export interface SheetSource {
  date: string;
  schedule: Schedule;
  now: number;
  /** The room beside the labels. */
  viewWidth: number;
}

/** One day, with the hours running across. */
export function useDaySheet(
  { date, schedule, now, viewWidth }: SheetSource,
  { onFree, onTaken }: LaneActions,
  scrollX: Animated.Value,
): Sheet {
  const styles = useStyles(gridStyles);
  const format = useFormat();
  const school = useSchool();
  const me = useUser().id;
  const wording = useWording();

  const { axis, nights, place } = useMemo(() => {
    const shown = axisOf(date, school, schedule);
    const perMs = Math.max(
      MIN_HOUR_WIDTH / HOUR_MS,
      viewWidth / (shown.end - shown.start),
    );
    return {
      axis: shown,
      nights: nightsIn(shown, school),
      place: ({ start, end }: Span) => ({
        left: (start - shown.start) * perMs,
        width: (end - start) * perMs,
      }),
    };
  }, [date, school, schedule, viewWidth]);

  const onOffer = useLatestCallback<Day['onOffer']>((row, from, to) =>
    onFree(row, { start: axis.start + from, end: axis.start + to }),
  );
  const nextStep = ceilToStep(now);
  const day = useMemo(
    (): Day => ({
      onOffer,
      onTaken,
      schedule,
      axis,
      place,
      wording,
      scrollX,
      now: nextStep,
    }),
    [onOffer, onTaken, schedule, axis, place, wording, scrollX, nextStep],
  );

  const { width } = place(axis);
  const leftOf = (instant: number): { left: number } => ({
    left: place({ start: instant, end: instant }).left,
  });
  const isRunning = now >= axis.start && now < axis.end;
  const ownFlights = entriesOf(schedule, me, axis).filter(
    ({ kind }) => kind === 'own',
  );
  const firstLight = nights.find(
    ({ start, end }) => start === axis.start && end < axis.end,
  )?.end;
  const focus = isRunning
    ? nextStep
    : (ownFlights[0]?.start ?? firstLight ?? axis.start);
  const focusHour = axis.hours.filter(hour => hour < focus).pop() ?? axis.start;

  return {
    id: date,
    width,
    startX: Math.min(leftOf(focusHour).left, width - viewWidth),
    header: (
      <>
        {axis.hours.map((hour, index) => (
          <Hour
            key={index}
            time={format.time(hour)}
            isNight={nights.some(night =>
              overlaps(night, { start: hour, end: hour + 1 }),
            )}
            {...leftOf(hour)}
          />
        ))}
        {ownFlights.map((flight, index) => (
          <View
            key={index}
            style={[styles.ownTime, place(clip(flight, axis))]}
          />
        ))}
        {isRunning && <View style={[styles.nowDot, leftOf(now)]} />}
      </>
    ),
    backdrop: (
      <>
        {nights.map((night, index) => (
          <View key={index} style={[styles.band, styles.night, place(night)]} />
        ))}
        {now > axis.start && (
          <View
            style={[
              styles.band,
              styles.past,
              place(clip({ start: axis.start, end: now }, axis)),
            ]}
          />
        )}
        {axis.hours.map((hour, index) => (
          <Rule key={index} {...leftOf(hour)} />
        ))}
        {isRunning && <View style={[styles.band, styles.now, leftOf(now)]} />}
      </>
    ),
    renderLane: (row, sight) => <DayLane {...{ row, day, sight }} />,
  };
}
