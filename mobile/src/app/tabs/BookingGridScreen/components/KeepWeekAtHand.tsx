import { useEffect } from 'react';
import { useBookingDefaults } from '../../../../hooks/booking/useBookings';
import { prefetchWeek } from '../../../../hooks/booking/useSchedule';
import { useDirectoryRead } from '../../../../hooks/useDirectory';
import { useToday } from '../../../../hooks/useNow';
import { useUser } from '../../../../hooks/useUser';

/** The calendar and New booking then open drawn, and this week reads offline. */
export function KeepWeekAtHand(): null {
  const { id, role } = useUser();
  const today = useToday();
  useDirectoryRead();
  useBookingDefaults(role === 'staff' ? null : id);
  useEffect(() => {
    prefetchWeek(today);
  }, [today]);
  return null;
}
