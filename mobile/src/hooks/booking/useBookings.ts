import type {
  Booking,
  BookingDefaults,
  BookingDetail,
  BookingList,
} from '@flight-school/domain/booking';
import { MINUTE_MS } from '@flight-school/domain/time';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  listBookings,
  readBooking,
  readBookingDefaults,
} from '../../services/booking/bookingService';
import { cachedReply, cacheReply } from '../../services/queryClient';
import { prefetch, usePagedRead, useRead, type PagedRead } from '../useRead';

/** The open bookings that concern the member, earliest first. */
export const useBookingList = (
  list: BookingList,
  enabled = true,
): PagedRead<Booking> => usePagedRead(listBookings(list), { enabled });

export const useBookingCount = (list: BookingList, enabled = true): number =>
  useBookingList(list, enabled).data?.length ?? 0;

export const useBooking = (id: string): UseQueryResult<BookingDetail> =>
  useRead(readBooking(id));

export const useBookingDefaults = (
  userId: string | null,
): UseQueryResult<BookingDefaults> =>
  useRead(readBookingDefaults(userId), { enabled: userId !== null });

/** Shows a write's reply on the detail screen at once, and keeps it for offline. */
export function rememberBooking(booking: Booking): void {
  const call = readBooking(booking.id);
  cacheReply(call, { ownStudent: false, ...cachedReply(call), ...booking });
}

const KEPT_AT_HAND = 5;

/** Loads the member's next few bookings, so that they open at once and offline. */
export function useNextBookingsAtHand(enabled: boolean): void {
  const upcoming = useBookingList('upcoming', enabled).data;
  useEffect(() => {
    for (const { id } of upcoming?.slice(0, KEPT_AT_HAND) ?? []) {
      prefetch(readBooking(id), { staleTime: MINUTE_MS });
    }
  }, [upcoming]);
}
