import type { BookingDetail } from '@flight-school/domain/booking';
import {
  isOpen,
  isTooLateToChange,
  mayChange,
  mayComplete,
  mayConfirm,
  seesEveryBooking,
} from '@flight-school/domain/bookingRights';
import { toSpan } from '@flight-school/domain/time';
import { useState, type ReactElement } from 'react';
import { Button, Row, Text } from '../../../../components';
import { rememberBooking } from '../../../../hooks/booking/useBookings';
import { useFormat } from '../../../../hooks/useFormat';
import { useNow } from '../../../../hooks/useNow';
import { useUser } from '../../../../hooks/useUser';
import { useWrite } from '../../../../hooks/useWrite';
import { confirmBooking } from '../../../../services/booking/bookingService';
import { useOnline } from '../../../../store/connection';
import { useT } from '../../../../translation/useT';
import { showToast } from '../../../../utils/toast';
import { useAppNavigation } from '../../../navigation/params';
import { CancelDialog } from './CancelDialog';

type Action = 'confirm' | 'complete' | 'change' | 'openEntry';

/** What the signed-in member may do with the booking now. */
export function useActions(booking: BookingDetail | undefined): Action[] {
  const me = useUser();
  const now = useNow();
  if (!booking) {
    return [];
  }
  const { start, end } = toSpan(booking);
  const open = isOpen(booking.status);
  const allowed: Record<Action, boolean> = {
    confirm:
      booking.status === 'requested' &&
      end > now &&
      !booking.displacedBy &&
      mayConfirm(me, booking),
    complete:
      open && start <= now && mayComplete(me, booking, booking.ownStudent),
    change:
      open && mayChange(me, booking) && !isTooLateToChange(me, start, now),
    openEntry:
      booking.logEntryId !== null &&
      (mayChange(me, booking) || (seesEveryBooking(me) && booking.ownStudent)),
  };
  return (Object.keys(allowed) as Action[]).filter(action => allowed[action]);
}

interface BookingActionsProps {
  booking: BookingDetail;
  actions: readonly Action[];
}

export function BookingActions({
  booking,
  actions,
}: BookingActionsProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  const offline = !useOnline();
  const [cancelling, setCancelling] = useState(false);
  const { id, logEntryId } = booking;
  const mustMove = !!booking.displacedBy && actions.includes('change');
  const confirm = useWrite(confirmBooking, {
    onSuccess(confirmed) {
      rememberBooking(confirmed);
      showToast(t('booking.detail.confirmed'), format.span(confirmed));
    },
  });

  return (
    <>
      {offline && isOpen(booking.status) && (
        <Text variant="caption">{t('booking.offline')}</Text>
      )}
      {actions.includes('confirm') && (
        <Button
          icon="check"
          label={t('booking.detail.confirm')}
          busy={confirm.isPending}
          disabled={offline}
          onPress={() => confirm.fire(id)}
        />
      )}
      {actions.includes('complete') && (
        <Button
          icon="flag-checkered"
          variant={
            actions.includes('confirm') || mustMove ? 'quiet' : 'primary'
          }
          label={t('booking.detail.complete')}
          onPress={() =>
            navigation.navigate('CompleteFlight', { bookingId: id })
          }
        />
      )}
      {actions.includes('change') && (
        <Row gap="s">
          <Button
            grow
            variant={mustMove ? 'primary' : 'quiet'}
            label={t('booking.form.move')}
            disabled={offline}
            onPress={() => navigation.navigate('MoveBooking', { id })}
          />
          <Button
            grow
            variant="quietDanger"
            label={t('booking.cancel.open')}
            disabled={offline}
            onPress={() => setCancelling(true)}
          />
        </Row>
      )}
      {actions.includes('openEntry') && logEntryId && (
        <Button
          variant="quiet"
          label={t('booking.detail.logEntry')}
          onPress={() => navigation.navigate('LogEntry', { id: logEntryId })}
        />
      )}
      {cancelling && (
        <CancelDialog booking={booking} onClose={() => setCancelling(false)} />
      )}
    </>
  );
}
