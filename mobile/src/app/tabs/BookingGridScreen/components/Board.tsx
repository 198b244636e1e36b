import { toIsoSpan } from '@flight-school/domain/time';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { NoFleet } from '../../../../components/booking/NoFleet';
import {
  useBookingDefaults,
  useNextBookingsAtHand,
} from '../../../../hooks/booking/useBookings';
import { useDirectory } from '../../../../hooks/useDirectory';
import { useUser } from '../../../../hooks/useUser';
import { rowsOf } from '../../../../utils/calendar/rows';
import { useAppNavigation } from '../../../navigation/params';
import { useDaySheet, type SheetSource } from '../useDaySheet';
import type { Paging } from '../usePaging';
import { useWeekSheet } from '../useWeekSheet';
import type { LaneActions } from './DayLane';
import type { Zoom } from './DayNavigator';
import { EntryDialog, type Peek } from './EntryDialog';
import { Grid } from './Grid';

interface BoardProps extends SheetSource {
  zoom: Zoom;
  paging: Paging;
  resetKey: string;
  onDay(date: string): void;
}

/** The grid of a loaded week, and what a tap on it opens. */
export const Board = memo(
  ({ zoom, paging, resetKey, onDay, ...source }: BoardProps): ReactElement => {
    const navigation = useAppNavigation();
    const { id, role } = useUser();
    const directory = useDirectory();
    const [peek, setPeek] = useState<Peek | null>(null);

    useNextBookingsAtHand(role !== 'staff');
    const defaults = useBookingDefaults(role === 'staff' ? null : id);
    const firstId = defaults.data?.instructorId ?? id;
    const rows = useMemo(
      () => rowsOf(directory, source.schedule, firstId),
      [directory, source.schedule, firstId],
    );

    const actions = useMemo(
      (): LaneActions => ({
        onFree: (row, offer) =>
          navigation.navigate('NewBooking', {
            [`${row.group}Id`]: row.id,
            ...toIsoSpan(offer),
          }),
        onTaken: (row, entry) =>
          entry.bookingId
            ? navigation.navigate('BookingDetail', { id: entry.bookingId })
            : setPeek({ row, entry }),
      }),
      [navigation],
    );
    const sheets = {
      day: useDaySheet(source, actions, paging.animatedX),
      week: useWeekSheet(source, onDay),
    };

    if (!rows.some(row => row.group === 'aircraft')) {
      return <NoFleet />;
    }
    return (
      <>
        <Grid
          {...{ rows, paging, resetKey }}
          sheet={sheets[zoom]}
          viewWidth={source.viewWidth}
        />
        {peek && <EntryDialog {...peek} onClose={() => setPeek(null)} />}
      </>
    );
  },
);
