import { dateSchema, instantSchema } from '@flight-school/domain/fields';
import { dateIn, HOUR_MS } from '@flight-school/domain/time';
import type { ReactElement } from 'react';
import { Screen } from '../../../components';
import { NoFleet } from '../../../components/booking/NoFleet';
import { useBookingDefaults } from '../../../hooks/booking/useBookings';
import { useSchedule } from '../../../hooks/booking/useSchedule';
import { useDirectoryRead } from '../../../hooks/useDirectory';
import { useNow } from '../../../hooks/useNow';
import { useSchool } from '../../../hooks/useSchool';
import { useUser } from '../../../hooks/useUser';
import { prefill } from '../../../utils/calendar/prefill';
import { EMPTY_SCHEDULE } from '../../../utils/calendar/schedule';
import type { ScreenProps } from '../../navigation/params';
import { BookingForm } from './components/BookingForm';

function instantOf(param: string | undefined): number | undefined {
  const iso = instantSchema.safeParse(param).data;
  return iso === undefined ? undefined : Date.parse(iso);
}

export function NewBookingScreen({
  route: { params = {} },
}: ScreenProps<'NewBooking'>): ReactElement {
  const me = useUser();
  const school = useSchool();
  const now = useNow();
  const start = instantOf(params.start);
  const today = dateIn(now, school.timeZone);
  const date =
    start === undefined
      ? (dateSchema.safeParse(params.date).data ?? today)
      : dateIn(start, school.timeZone);
  // An instructor books for a student, except on a colleague's row.
  const fliesToo =
    me.role === 'instructor'
      ? (params.instructorId ?? me.id) !== me.id
      : me.role !== 'staff';
  const userId = params.userId ?? (fliesToo ? me.id : null);

  const directory = useDirectoryRead();
  const week = useSchedule(date < today ? today : date);
  const defaults = useBookingDefaults(userId);
  // The suggestions are a convenience, so the form opens without any that fail.
  const waiting = directory.data
    ? [week, defaults].find(read => read.isLoading && !read.isFetched)
    : directory;
  if (waiting || !directory.data) {
    return <Screen<unknown> query={waiting}>{null}</Screen>;
  }

  const fleet = directory.data.aircraft.filter(({ active }) => active);
  if (fleet.length === 0) {
    return (
      <Screen>
        <NoFleet />
      </Screen>
    );
  }
  const teachesThem = me.role === 'instructor' && userId !== me.id;
  return (
    <BookingForm
      suggest={() =>
        prefill(
          { schedule: week.data ?? EMPTY_SCHEDULE, fleet, school, now },
          {
            userId,
            date: date < today ? today : date,
            aircraftId: params.aircraftId,
            instructorId:
              params.instructorId ?? (teachesThem ? me.id : undefined),
            span:
              start === undefined
                ? undefined
                : { start, end: instantOf(params.end) ?? start + HOUR_MS },
          },
          defaults.data,
        )
      }
    />
  );
}
