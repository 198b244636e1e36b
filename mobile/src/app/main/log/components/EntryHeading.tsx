import type { LogEntryDetail } from '@flight-school/domain/flightLog';
import type { ReactElement, ReactNode } from 'react';
import { Card } from '../../../../components';
import { useDirectory } from '../../../../hooks/useDirectory';
import { useFormat } from '../../../../hooks/useFormat';
import { aircraftName } from '../../../../utils/calendar/names';

interface EntryHeadingProps {
  entry: LogEntryDetail;
  children?: ReactNode;
}

/** Who flew, when and in what. */
export function EntryHeading({
  entry,
  children,
}: EntryHeadingProps): ReactElement {
  const format = useFormat();
  const aircraft = useDirectory().findAircraft(entry.aircraftId);
  const flownIn = aircraft ? aircraftName(aircraft) : entry.aircraftText;
  return (
    <Card
      icon="airplane"
      title={entry.userName}
      detail={`${format.date(entry.date)}\n${flownIn ?? ''}`.trim()}
    >
      {children}
    </Card>
  );
}
