import type { BookingDetail } from '@flight-school/domain/booking';
import { isOpen, mayComplete } from '@flight-school/domain/bookingRights';
import type { ReactElement } from 'react';
import { EmptyState, Loaded, Screen } from '../../../../components';
import { useRead } from '../../../../hooks/useRead';
import { useUser } from '../../../../hooks/useUser';
import { readBooking } from '../../../../services/booking/bookingService';
import { useT } from '../../../../translation/useT';
import { useAppNavigation, type ScreenProps } from '../../../navigation/params';
import { CompletionForm } from './components/CompletionForm';

function Closed({ booking }: { booking: BookingDetail }): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const { status, logEntryId: id } = booking;
  const reason = isOpen(status) ? 'notYours' : id ? 'filed' : 'cancelled';
  return (
    <Screen>
      <EmptyState
        icon="airplane-check"
        title={t(`log.complete.${reason}`)}
        action={
          id
            ? {
                label: t('log.complete.openEntry'),
                onPress: () => navigation.replace('LogEntry', { id }),
              }
            : { label: t('common.back'), onPress: navigation.goBack }
        }
      />
    </Screen>
  );
}

export function CompleteFlightScreen({
  route,
}: ScreenProps<'CompleteFlight'>): ReactElement {
  const user = useUser();
  return (
    <Loaded query={useRead(readBooking(route.params.bookingId))}>
      {booking =>
        isOpen(booking.status) &&
        mayComplete(user, booking, booking.ownStudent) ? (
          <CompletionForm booking={booking} />
        ) : (
          <Closed booking={booking} />
        )
      }
    </Loaded>
  );
}
