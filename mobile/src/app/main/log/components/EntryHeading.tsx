import type { LogEntryDetail } from '@flight-school/domain/flightLog';
import type { ReactElement, ReactNode } from 'react';
import { Card } from '../../../../components';
import { useDirectory } from '../../../../hooks/useDirectory';
import { useFormat } from '../../../../hooks/useFormat';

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
  return (
    <Card
      icon="airplane"
      title={entry.userName}
      detail={[
        format.date(entry.date),
        aircraft?.registration ?? entry.aircraftText,
        aircraft?.type,
      ]
        .filter(Boolean)
        .join(' · ')}
    >
      {children}
    </Card>
  );
}
