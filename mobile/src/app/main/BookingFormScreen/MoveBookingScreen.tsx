import { toSpan } from '@flight-school/domain/time';
import type { ReactElement } from 'react';
import { Loaded } from '../../../components';
import { useBooking } from '../../../hooks/booking/useBookings';
import type { ScreenProps } from '../../navigation/params';
import { BookingForm } from './components/BookingForm';

export function MoveBookingScreen({
  route,
}: ScreenProps<'MoveBooking'>): ReactElement {
  return (
    <Loaded query={useBooking(route.params.id)}>
      {booking => (
        <BookingForm
          moved={booking}
          suggest={() => ({
            ...toSpan(booking),
            userId: booking.userId,
            aircraftId: booking.aircraftId,
            instructorId: booking.instructorId,
            exerciseId: booking.exerciseId,
          })}
        />
      )}
    </Loaded>
  );
}
