import type { Booking } from '@flight-school/domain/booking';
import { confirmBooking } from '../../services/booking/bookingService';
import { useT } from '../../translation/useT';
import { showToast } from '../../utils/toast';
import { useFormat } from '../useFormat';
import { useWrite, type Write } from '../useWrite';
import { rememberBooking } from './useBookings';

export function useConfirmBooking(): Write<string, Booking> {
  const t = useT();
  const format = useFormat();
  return useWrite(confirmBooking, {
    onSuccess(booking) {
      rememberBooking(booking);
      showToast(t('booking.detail.confirmed'), format.span(booking));
    },
  });
}
