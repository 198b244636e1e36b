import { shiftDate } from '@flight-school/domain/time';
import { createContext, useContext, useState, type ReactElement } from 'react';
import Calendar from 'react-native-calendars/src/calendar';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNow';
import { useT } from '../../translation/useT';
import { Box, Row } from './Box';
import { IconButton } from './Button';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface MonthCalendarProps {
  value: string | null;
  onChange(date: string): void;
  min?: string;
  max?: string;
  /** Dates that get a dot. */
  marked?: readonly string[];
  /** Adds arrows that step by a year. */
  years?: boolean;
}

const A_MONDAY = '2024-01-01';
const WEEK = Array.from({ length: 7 }, (_, day) => shiftDate(A_MONDAY, day));
const bareTheme = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const bareFrame = { paddingLeft: 0, paddingRight: 0 };
const NoHeader = (): null => null;

function firstOfMonth(date: string, monthsLater = 0): string {
  const first = new Date(`${date.slice(0, 7)}-01`);
  first.setUTCMonth(first.getUTCMonth() + monthsLater);
  return first.toISOString().slice(0, 10);
}

// The library memoises its days, so what they show comes round it.
const DayContext = createContext<MonthCalendarProps & { today: string }>({
  value: null,
  onChange: () => {},
  today: '',
});

function Day({ date }: { date?: { dateString: string } }): ReactElement {
  const t = useT();
  const format = useFormat();
  const { value, onChange, min, max, marked, today } = useContext(DayContext);
  const day = date?.dateString ?? today;
  const chosen = day === value;
  const dotted = marked?.includes(day);
  const name = format.pattern(day, 'EEEE d MMMM yyyy');
  const resting = day === today ? 'accent' : 'text';
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      aria-label={dotted ? t('common.month.marked', { day: name }) : name}
      disabled={day < (min ?? day) || day > (max ?? day)}
      onPress={() => onChange(day)}
      alignSelf="stretch"
      alignItems="center"
      justifyContent="center"
      borderRadius="control"
      borderWidth={1}
      borderColor={day === today && !chosen ? 'accent' : 'transparent'}
      backgroundColor={chosen ? 'accentFill' : 'transparent'}
    >
      <Text
        variant="smallLabel"
        color={chosen ? 'onFill' : resting}
        maxFontSizeMultiplier={1.5}
      >
        {Number(day.slice(8))}
      </Text>
      {dotted && (
        <Box
          position="absolute"
          bottom={5}
          width={5}
          height={5}
          borderRadius="round"
          backgroundColor={chosen ? 'onFill' : 'accent'}
        />
      )}
    </Tappable>
  );
}

export function MonthCalendar(props: MonthCalendarProps): ReactElement {
  const { value, min, max, years } = props;
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const [month, setMonth] = useState(() => firstOfMonth(value ?? today));
  const [shownFor, setShownFor] = useState(value);
  if (value !== shownFor) {
    setShownFor(value);
    setMonth(firstOfMonth(value ?? month));
  }

  const step = (months: number): { disabled: boolean; onPress(): void } => {
    const next = firstOfMonth(month, months);
    return {
      disabled:
        months < 0 ? next < firstOfMonth(min ?? next) : next > (max ?? next),
      onPress() {
        setMonth(next);
      },
    };
  };

  return (
    <Box gap="s">
      <Row gap="none" paddingHorizontal="m">
        {years && (
          <IconButton
            icon="chevron-double-left"
            label={t('common.month.previousYear')}
            {...step(-12)}
          />
        )}
        <IconButton
          filled
          icon="chevron-left"
          label={t('common.month.previous')}
          {...step(-1)}
        />
        <Text
          variant="strong"
          textAlign="center"
          flex={1}
          aria-live="polite"
          maxFontSizeMultiplier={1.2}
        >
          {format.month(month)}
        </Text>
        <IconButton
          filled
          icon="chevron-right"
          label={t('common.month.next')}
          {...step(1)}
        />
        {years && (
          <IconButton
            icon="chevron-double-right"
            label={t('common.month.nextYear')}
            {...step(12)}
          />
        )}
      </Row>
      <Row gap="none" aria-hidden>
        {WEEK.map(day => (
          <Text
            key={day}
            variant="caption"
            textAlign="center"
            flex={1}
            maxFontSizeMultiplier={1.2}
          >
            {format.pattern(day, 'EEE')}
          </Text>
        ))}
      </Row>
      <DayContext value={{ ...props, today }}>
        <Calendar
          key={month}
          initialDate={month}
          firstDay={1}
          hideExtraDays
          customHeader={NoHeader}
          dayComponent={Day}
          theme={bareTheme}
          style={bareFrame}
        />
      </DayContext>
    </Box>
  );
}
