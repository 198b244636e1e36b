import type { Booking } from '@flight-school/domain/booking';
import type { ReactElement } from 'react';
import { useDirectory } from '../../hooks/useDirectory';
import { useFormat } from '../../hooks/useFormat';
import { useUser } from '../../hooks/useUser';
import { useT } from '../../translation/useT';
import { exerciseName } from '../../utils/calendar/names';
import { ListRow } from '../ui/ListRow';
import { BookingBadges } from './BookingBadges';

interface BookingRowProps {
  booking: Booking;
  onPress(): void;
  lit?: boolean;
}

export function BookingRow({ booking, ...row }: BookingRowProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const me = useUser();
  const { findAircraft, findInstructor, findExercise } = useDirectory();
  const { userId, userRole, instructorId } = booking;
  const aircraft = findAircraft(booking.aircraftId);
  const instructor = findInstructor(instructorId);
  const exercise = findExercise(booking.exerciseId);

  const title = [
    aircraft?.registration,
    userId === me.id ? aircraft?.type : booking.userName,
  ];
  const detail = [
    !instructorId &&
      t(userRole === 'student' ? 'booking.solo' : 'booking.hire'),
    instructor &&
      instructor.id !== me.id &&
      t('booking.with', { name: instructor.name }),
    exercise && exerciseName(exercise),
  ];
  return (
    <ListRow
      {...row}
      caption={format.span(booking)}
      title={title.filter(Boolean).join(' · ')}
      detail={detail.filter(Boolean).join('\n')}
      icon={instructorId ? 'school-outline' : 'airplane'}
      tone={instructorId ? 'accent' : 'blue'}
    >
      <BookingBadges booking={booking} />
    </ListRow>
  );
}
