import { shiftDate } from '@flight-school/domain/time';
import { memo, useState, type ReactElement } from 'react';
import {
  Dialog,
  Icon,
  IconButton,
  MonthCalendar,
  Row,
  Tappable,
  Text,
} from '../../../../components';
import { useBookingList } from '../../../../hooks/booking/useBookings';
import { useFormat } from '../../../../hooks/useFormat';
import { useUser } from '../../../../hooks/useUser';
import { useT } from '../../../../translation/useT';
import { mondayOf } from '../../../../utils/calendar/dayAxis';

export type Zoom = 'day' | 'week';

interface DayNavigatorProps {
  date: string;
  zoom: Zoom;
  onTurn(pages: number): void;
  onDate(date: string): void;
}

function MonthPicker({
  date,
  onDate,
}: Pick<DayNavigatorProps, 'date' | 'onDate'>): ReactElement {
  const format = useFormat();
  const upcoming = useBookingList('upcoming', useUser().role !== 'staff');
  return (
    <MonthCalendar
      value={date}
      onChange={onDate}
      marked={upcoming.data?.map(({ start }) =>
        format.pattern(start, 'yyyy-MM-dd'),
      )}
    />
  );
}

const Arrow = memo(
  ({
    way,
    zoom,
    onTurn,
  }: Pick<DayNavigatorProps, 'zoom' | 'onTurn'> & {
    way: 'previous' | 'next';
  }): ReactElement => {
    const t = useT();
    return (
      <IconButton
        filled
        icon={way === 'next' ? 'chevron-right' : 'chevron-left'}
        label={t(`booking.calendar.${way}.${zoom}`)}
        onPress={() => onTurn(way === 'next' ? 1 : -1)}
      />
    );
  },
);

export function DayNavigator({
  date,
  zoom,
  onTurn,
  onDate,
}: DayNavigatorProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const [picking, setPicking] = useState(false);
  const monday = mondayOf(date);
  const [title, subtitle] =
    zoom === 'day'
      ? [format.weekday(date), format.pattern(date, 'd MMMM yyyy')]
      : [
          [monday, shiftDate(monday, 6)]
            .map(day => format.pattern(day, 'd MMM'))
            .join(' – '),
          format.month(date),
        ];

  return (
    <Row gap="xs" paddingHorizontal="s" paddingTop="xs">
      <Arrow way="previous" {...{ zoom, onTurn }} />
      <Tappable
        aria-label={`${title}, ${subtitle}. ${t('booking.calendar.pickDate')}`}
        aria-live="polite"
        onPress={() => setPicking(true)}
        flex={1}
        alignItems="center"
      >
        <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
        <Row gap="none" paddingLeft="l">
          <Text variant="note">{subtitle}</Text>
          <Icon name="menu-down" size={18} color="muted" />
        </Row>
      </Tappable>
      <Arrow way="next" {...{ zoom, onTurn }} />
      {picking && (
        <Dialog
          wide
          title={t('booking.calendar.pickDate')}
          onClose={() => setPicking(false)}
        >
          <MonthPicker
            date={date}
            onDate={picked => {
              setPicking(false);
              onDate(picked);
            }}
          />
        </Dialog>
      )}
    </Row>
  );
}
