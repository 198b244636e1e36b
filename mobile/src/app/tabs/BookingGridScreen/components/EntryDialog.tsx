import type { ReactElement } from 'react';
import { Dialog, Fact } from '../../../../components';
import { useDirectory } from '../../../../hooks/useDirectory';
import { useFormat } from '../../../../hooks/useFormat';
import { useT } from '../../../../translation/useT';
import { aircraftName } from '../../../../utils/calendar/names';
import type { GridRow } from '../../../../utils/calendar/rows';
import type { Entry } from '../../../../utils/calendar/schedule';

export interface Peek {
  row: GridRow;
  entry: Entry;
}

/** All that the reader may know of a block, or of a booking that they cannot open. */
export function EntryDialog({
  row,
  entry,
  onClose,
}: Peek & { onClose(): void }): ReactElement {
  const t = useT();
  const format = useFormat();
  const { findAircraft, findInstructor } = useDirectory();
  const aircraft = findAircraft(entry.aircraftId ?? row.id);
  return (
    <Dialog title={t(`booking.calendar.kinds.${entry.kind}`)} onClose={onClose}>
      <Fact label={t('booking.fields.when')}>{format.span(entry)}</Fact>
      <Fact label={t('booking.fields.aircraft')}>
        {aircraft && aircraftName(aircraft)}
      </Fact>
      <Fact label={t('booking.fields.instructor')}>
        {findInstructor(entry.instructorId ?? row.id)?.name}
      </Fact>
      <Fact label={t('booking.fields.reason')}>{entry.reason}</Fact>
    </Dialog>
  );
}
