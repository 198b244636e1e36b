import type { ReactElement } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { useRead } from '../../hooks/useRead';
import { useUser } from '../../hooks/useUser';
import { readMedical } from '../../services/documents/documentService';
import { useT } from '../../translation/useT';
import { usableData } from '../frames/Loaded';
import { Banner } from '../ui/Banner';

interface MedicalWarningProps {
  /** The member who flies. */
  userId: string;
  /** The flight's date in the school's zone. */
  date: string;
}

/** Shows nothing for a valid medical, or to someone who may not know. */
export function MedicalWarning({
  userId,
  date,
}: MedicalWarningProps): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const whose = useUser().id === userId ? 'own' : 'other';
  // Not stored: an entry for each date would push documents out of the offline cache.
  const medical = useRead(readMedical(userId, date), { persist: false });
  const status = usableData(medical)?.status;
  if (!status || status === 'valid') {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="medical-bag"
      title={t(`documents.medical.${status}.title`)}
      message={t(`documents.medical.${status}.${whose}`, {
        date: format.date(date),
      })}
    />
  );
}
