import { seesEveryBooking } from '@flight-school/domain/bookingRights';
import { memo, type ReactElement } from 'react';
import {
  Box,
  Button,
  Icon,
  IconButton,
  Row,
  Tappable,
} from '../../../../components';
import { useBookingCount } from '../../../../hooks/booking/useBookings';
import { useUser } from '../../../../hooks/useUser';
import { TOUCH_SIZE } from '../../../../styles/spacing';
import { useT } from '../../../../translation/useT';
import { useAppNavigation } from '../../../navigation/params';
import type { Zoom } from './DayNavigator';

interface ToolbarProps {
  zoom: Zoom;
  onZoom(zoom: Zoom): void;
  onToday(): void;
  onBook(): void;
}

/** Opens the list that needs attention first. */
const BookingsButton = memo((): ReactElement => {
  const t = useT();
  const navigation = useAppNavigation();
  const user = useUser();
  const answers = seesEveryBooking(user);
  const waiting = [
    ['to_confirm', useBookingCount('to_confirm', answers)],
    ['to_close', useBookingCount('to_close', user.role !== 'student')],
  ] as const;
  const count = waiting[0][1] + waiting[1][1];
  const list = waiting.find(([, size]) => size > 0)?.[0];
  return (
    <IconButton
      icon="format-list-bulleted"
      label={
        list ? t('booking.lists.waiting', { count }) : t('booking.lists.title')
      }
      count={count}
      onPress={() => navigation.navigate('Bookings', { list })}
    />
  );
});

export const Toolbar = memo(
  ({ zoom, onZoom, onToday, onBook }: ToolbarProps): ReactElement => {
    const t = useT();
    const navigation = useAppNavigation();
    const user = useUser();
    const other = zoom === 'day' ? 'week' : 'day';
    return (
      <Row gap="xs" flexWrap="wrap" paddingHorizontal="s" paddingTop="s">
        <Button
          compact
          variant="quiet"
          label={t('common.today')}
          onPress={onToday}
        />
        <Button
          compact
          variant="quiet"
          label={t(`booking.calendar.view.${other}`)}
          spokenLabel={t(`booking.calendar.show.${other}`)}
          onPress={() => onZoom(other)}
        />
        <Box flex={1} />
        {seesEveryBooking(user) && (
          <IconButton
            icon="calendar-lock-outline"
            label={t('booking.blocks.title')}
            onPress={() => navigation.navigate('Blocks')}
          />
        )}
        <BookingsButton />
        <Tappable
          aria-label={t('booking.new')}
          onPress={onBook}
          width={TOUCH_SIZE}
          alignItems="center"
          justifyContent="center"
          borderRadius="control"
          backgroundColor="accentFill"
        >
          <Icon name="plus" size={24} color="onFill" />
        </Tappable>
      </Row>
    );
  },
);
