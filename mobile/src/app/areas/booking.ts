import type { BookingList } from '@flight-school/domain/booking';
import { useBookingCount } from '../../hooks/booking/useBookings';
import { BlocksScreen } from '../main/BlocksScreen/BlocksScreen';
import { BookingDetailScreen } from '../main/BookingDetailScreen/BookingDetailScreen';
import { MoveBookingScreen } from '../main/BookingFormScreen/MoveBookingScreen';
import { NewBookingScreen } from '../main/BookingFormScreen/NewBookingScreen';
import { BookingsScreen } from '../main/BookingsScreen/BookingsScreen';
import { NewBlockScreen } from '../main/NewBlockScreen/NewBlockScreen';
import { BookingGridScreen } from '../tabs/BookingGridScreen/BookingGridScreen';
import { KeepWeekAtHand } from '../tabs/BookingGridScreen/components/KeepWeekAtHand';
import type { Area, MenuRow } from './area';

export type CalendarTabParams = { date?: string } | undefined;

type NewBookingParams = {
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

const bookingsRow = {
  label: 'booking.lists.title',
  icon: 'calendar-check-outline',
  tone: 'accent',
  open: navigation => navigation.navigate('Bookings'),
} satisfies Partial<MenuRow>;

const blocksRow = {
  label: 'booking.blocks.title',
  icon: 'calendar-lock-outline',
  tone: 'warning',
  open: navigation => navigation.navigate('Blocks'),
  useCount: () => useBookingCount('displaced'),
} satisfies Partial<MenuRow>;

export const bookingArea: Area<BookingParams> = {
  tabs: { Calendar: () => BookingGridScreen },
  screens: {
    Bookings: {
      screen: () => BookingsScreen,
      path: 'bookings',
      title: 'booking.lists.title',
    },
    NewBooking: {
      screen: () => NewBookingScreen,
      path: 'bookings/new',
      title: 'booking.new',
    },
    BookingDetail: {
      screen: () => BookingDetailScreen,
      path: 'bookings/:id',
      title: 'booking.detail.title',
    },
    MoveBooking: {
      screen: () => MoveBookingScreen,
      path: 'bookings/:id/move',
      title: 'booking.form.moveTitle',
    },
    Blocks: {
      screen: () => BlocksScreen,
      path: 'blocks',
      title: 'booking.blocks.title',
      roles: ['instructor', 'staff'],
    },
    NewBlock: {
      screen: () => NewBlockScreen,
      path: 'blocks/new',
      title: 'booking.blocks.new',
      roles: ['instructor', 'staff'],
    },
  },
  whileSignedIn: () => KeepWeekAtHand,
  moreMenu: [
    {
      ...bookingsRow,
      group: 'flying',
      roles: ['student', 'pilot', 'instructor'],
    },
    { ...blocksRow, group: 'flying', roles: ['instructor'] },
  ],
  staffMenu: [
    { ...bookingsRow, group: 'operations' },
    { ...blocksRow, group: 'operations' },
  ],
};
