import type { BookingDetail } from '@flight-school/domain/booking';
import {
  CHANGE_CUTOFF_MS,
  isOpen,
  isTooLateToChange,
  mayChange,
  mayConfirm,
} from '@flight-school/domain/bookingRights';
import { dateIn, minutesIn, toSpan } from '@flight-school/domain/time';
import type { ReactElement } from 'react';
import {
  Banner,
  Box,
  Button,
  Card,
  Fact,
  Row,
  Screen,
  Text,
} from '../../../components';
import { BookingBadges } from '../../../components/booking/BookingBadges';
import { MedicalWarning } from '../../../components/documents/MedicalWarning';
import { useBooking } from '../../../hooks/booking/useBookings';
import { useDirectory } from '../../../hooks/useDirectory';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { useSchool } from '../../../hooks/useSchool';
import { useUser } from '../../../hooks/useUser';
import { useT } from '../../../translation/useT';
import { aircraftName, exerciseName } from '../../../utils/calendar/names';
import {
  openTab,
  useAppNavigation,
  type ScreenProps,
} from '../../navigation/params';
import { BookingActions, useActions } from './components/BookingActions';
import { Displacement } from './components/Displacement';

function Facts({ booking }: { booking: BookingDetail }): ReactElement {
  const t = useT();
  const format = useFormat();
  const { findAircraft, findInstructor, findExercise } = useDirectory();
  const { cancellation, instructorId, userRole } = booking;
  const aircraft = findAircraft(booking.aircraftId);
  const exercise = findExercise(booking.exerciseId);
  return (
    <>
      <Card>
        <Fact label={t(`common.roles.${userRole}`)}>{booking.userName}</Fact>
        <Fact label={t('booking.fields.aircraft')}>
          {aircraft && aircraftName(aircraft)}
        </Fact>
        {instructorId ? (
          <Fact label={t('booking.fields.instructor')}>
            {findInstructor(instructorId)?.name}
          </Fact>
        ) : (
          <Fact label={t('booking.detail.kind')}>
            {t(userRole === 'student' ? 'booking.solo' : 'booking.hire')}
          </Fact>
        )}
        <Fact label={t('booking.fields.exercise')}>
          {exercise && exerciseName(exercise)}
        </Fact>
        <Fact label={t('booking.fields.length')}>
          {format.duration(minutesIn(toSpan(booking)))}
        </Fact>
        <Fact label={t('booking.detail.made')}>
          {format.dateTime(booking.createdAt)}
        </Fact>
      </Card>
      {cancellation && (
        <Card>
          <Fact label={t('booking.detail.cancelledBy')}>
            {cancellation.byName}
          </Fact>
          <Fact label={t('booking.detail.cancelledAt')}>
            {format.dateTime(cancellation.at)}
          </Fact>
          <Fact label={t('booking.fields.reason')}>
            {t(`booking.cancel.reasons.${cancellation.reason}`)}
          </Fact>
        </Card>
      )}
    </>
  );
}

function Summary({ booking }: { booking: BookingDetail }): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  const me = useUser();
  const now = useNow();
  const { timeZone } = useSchool();
  const { start, end } = toSpan(booking);
  const date = dateIn(start, timeZone);
  const open = isOpen(booking.status);
  const hasCutOff = open && me.role !== 'staff' && mayChange(me, booking);
  const seesMedical = me.id === booking.userId || mayConfirm(me, booking);

  return (
    <>
      <Box gap="xs">
        <Text variant="label" color="muted">
          {format.longDay(start)}
        </Text>
        <Text role="heading" aria-level={2} variant="display">
          {dateIn(end - 1, timeZone) === date
            ? format.times(booking)
            : `${format.time(start)} – ${format.dateTime(end)}`}
        </Text>
        <Row gap="xs" flexWrap="wrap" marginTop="xs">
          <BookingBadges booking={booking} />
        </Row>
      </Box>
      <Displacement booking={booking} date={date} />
      {open && seesMedical && (
        <MedicalWarning userId={booking.userId} date={date} />
      )}
      <Facts booking={booking} />
      {hasCutOff && end > now && (
        <Banner
          icon="lock-clock"
          message={
            isTooLateToChange(me, start, now)
              ? t('booking.errors.too_late')
              : t('booking.detail.changeUntil', {
                  until: start - CHANGE_CUTOFF_MS,
                })
          }
        />
      )}
      <Button
        variant="link"
        icon="calendar-month-outline"
        label={t('booking.detail.inCalendar')}
        onPress={() => openTab(navigation, 'Calendar', { date })}
      />
    </>
  );
}

export function BookingDetailScreen({
  route,
}: ScreenProps<'BookingDetail'>): ReactElement {
  const query = useBooking(route.params.id);
  const actions = useActions(query.data);
  return (
    <Screen
      query={query}
      footer={booking =>
        actions.length > 0 && (
          <BookingActions booking={booking} actions={actions} />
        )
      }
    >
      {booking => <Summary booking={booking} />}
    </Screen>
  );
}
