import {
  bookingDefaultsSchema,
  bookingDetailSchema,
  bookingSchema,
  placedBookingSchema,
  type Booking,
  type BookingDefaults,
  type BookingDetail,
  type BookingList,
  type BookingMove,
  type CancelReason,
  type NewBooking,
  type PlacedBooking,
} from '@flight-school/domain/booking';
import { pageOf, type Page } from '@flight-school/domain/fields';
import { act, get, patch, post, type Call } from '../api';

/** One more than a badge can count. */
const PAGE_SIZE = 100;

const bookingPageSchema = pageOf(bookingSchema);

export const listBookings = (list: BookingList): Call<Page<Booking>> =>
  get('/bookings', bookingPageSchema, { list, limit: PAGE_SIZE });

export const readBooking = (id: string): Call<BookingDetail> =>
  get(`/bookings/${encodeURIComponent(id)}`, bookingDetailSchema);

export const readBookingDefaults = (
  userId: string | null,
): Call<BookingDefaults> =>
  get('/bookings/defaults', bookingDefaultsSchema, { userId });

export const createBooking = (booking: NewBooking): Call<PlacedBooking> =>
  post('/bookings', placedBookingSchema, booking);

export const moveBooking = (
  id: string,
  move: BookingMove,
): Call<PlacedBooking> => patch(`/bookings/${id}`, placedBookingSchema, move);

export const confirmBooking = (id: string): Call<Booking> =>
  act(`/bookings/${id}/confirm`, bookingSchema);

export const cancelBooking = (
  id: string,
  reason: CancelReason,
): Call<Booking> => act(`/bookings/${id}/cancel`, bookingSchema, { reason });
