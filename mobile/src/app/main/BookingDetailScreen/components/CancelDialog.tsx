import {
  cancelReasonSchema,
  type Booking,
  type CancelReason,
} from '@flight-school/domain/booking';
import { useState, type ReactElement } from 'react';
import { Banner, Chips, Dialog } from '../../../../components';
import { rememberBooking } from '../../../../hooks/booking/useBookings';
import { useFormat } from '../../../../hooks/useFormat';
import { useNow } from '../../../../hooks/useNow';
import { useUser } from '../../../../hooks/useUser';
import { useWrite } from '../../../../hooks/useWrite';
import { cancelBooking } from '../../../../services/booking/bookingService';
import { errorText } from '../../../../translation/messages';
import { useT } from '../../../../translation/useT';
import { showToast } from '../../../../utils/toast';

interface CancelDialogProps {
  booking: Booking;
  onClose(): void;
}

export function CancelDialog({
  booking,
  onClose,
}: CancelDialogProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const teaches = useUser().id === booking.instructorId;
  const hasStarted = useNow() >= Date.parse(booking.start);
  const [reason, setReason] = useState<CancelReason>(
    teaches ? 'instructor' : 'member',
  );
  const cancel = useWrite(() => cancelBooking(booking.id, reason), {
    onSuccess(cancelled) {
      onClose();
      rememberBooking(cancelled);
      showToast(t('booking.cancel.done'), format.span(cancelled));
    },
  });

  return (
    <Dialog
      title={t('booking.cancel.title')}
      message={`${format.span(booking)}\n${t('booking.cancel.message')}`}
      onClose={onClose}
      actions={[
        { label: t('booking.cancel.keep'), variant: 'quiet', onPress: onClose },
        {
          label: t('booking.cancel.confirm'),
          variant: 'danger',
          busy: cancel.isPending,
          // A toast would lie under the dialog, so the failure shows inside it.
          onPress: () => cancel.run().catch(() => {}),
        },
      ]}
    >
      <Chips
        columns={2}
        label={t('booking.fields.reason')}
        value={reason}
        onChange={setReason}
        options={cancelReasonSchema.options
          .filter(value => value !== 'no_show' || hasStarted)
          .map(value => ({
            value,
            label: t(`booking.cancel.reasons.${value}`),
          }))}
      />
      {cancel.error && (
        <Banner tone="error" message={errorText(cancel.error)} />
      )}
    </Dialog>
  );
}
