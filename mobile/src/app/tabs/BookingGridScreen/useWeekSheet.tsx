import { openingOn } from '@flight-school/domain/bookingTimes';
import { ceilToStep, dateIn } from '@flight-school/domain/time';
import { useMemo } from 'react';
import { Pressable, View } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { useSchool } from '../../../hooks/useSchool';
import { TOUCH_SIZE } from '../../../styles/spacing';
import { useStyles } from '../../../styles/useStyles';
import { useT } from '../../../translation/useT';
import { mondayOf, weekFrom } from '../../../utils/calendar/dayAxis';
import type { Sheet } from './components/Grid';
import { Rule } from './components/marks';
import { Line } from './components/RowLabel';
import { WeekLane } from './components/WeekLane';
import { gridStyles } from './styles/Grid.styles';
import type { SheetSource } from './useDaySheet';
import { useFreeTimeWords } from './useWording';

/** Monday to Sunday at a glance. A tap opens that day. */
export function useWeekSheet(
  { date, schedule, now, viewWidth }: SheetSource,
  onDay: (date: string) => void,
): Sheet {
  const t = useT();
  const styles = useStyles(gridStyles);
  const format = useFormat();
  const school = useSchool();
  const wordsFor = useFreeTimeWords();
  const monday = mondayOf(date);
  const today = dateIn(now, school.timeZone);
  const days = useMemo(
    () =>
      weekFrom(monday).map(day => ({
        date: day,
        name: format.longDay(day),
        shortName: format.pattern(day, 'EEE'),
        opening: openingOn(day, school),
      })),
    [monday, format, school],
  );
  const dayWidth = Math.max(TOUCH_SIZE, viewWidth / days.length);
  const width = dayWidth * days.length;
  const pastWidth = dayWidth * days.filter(day => day.date < today).length;

  return {
    id: `week ${monday}`,
    width,
    caption: t('booking.calendar.freeHours'),
    startX: pastWidth < width ? Math.min(pastWidth, width - viewWidth) : 0,
    header: days.map(day => (
      <Pressable
        key={day.shortName}
        role="button"
        aria-label={day.name}
        onPress={() => onDay(day.date)}
        style={({ pressed }) => [
          styles.weekday,
          day.date === today && styles.weekdayToday,
          pressed && styles.pressed,
        ]}
      >
        <Line style={styles.detail}>{day.shortName}</Line>
        <Line style={day.date === today ? styles.today : styles.name}>
          {Number(day.date.slice(8))}
        </Line>
      </Pressable>
    )),
    backdrop: (
      <>
        <View style={[styles.band, styles.past, { width: pastWidth }]} />
        {days.slice(1).map((_, index) => (
          <Rule key={index} left={(index + 1) * dayWidth} />
        ))}
      </>
    ),
    renderLane: row => (
      <WeekLane
        {...{ row, schedule, days, dayWidth, wordsFor, onDay }}
        now={ceilToStep(now)}
      />
    ),
  };
}
