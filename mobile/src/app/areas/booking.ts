import type { BookingList } from '@flight-school/domain/booking';
import { BookingsScreen } from '../main/BookingsScreen/BookingsScreen';
import type { Area } from './area';

export type CalendarTabParams = { date?: string } | undefined;

export type NewBookingParams = {
  aircraftId?: string;
  instructorId?: string;
  userId?: string;
  /** ISO instants. */
  start?: string;
  end?: string;
  /** The day on which to suggest a time when there is no `start`. */
  date?: string;
};

export type BookingParams = {
  NewBooking: NewBookingParams | undefined;
  MoveBooking: { id: string };
  BookingDetail: { id: string };
  Bookings: { list?: BookingList } | undefined;
  Blocks: undefined;
  NewBlock: undefined;
};

export const bookingArea: Area<BookingParams> = {
  screens: {
    Bookings: {
      screen: () => BookingsScreen,
      path: 'bookings',
      title: 'booking.lists.title',
    },
  },
};
