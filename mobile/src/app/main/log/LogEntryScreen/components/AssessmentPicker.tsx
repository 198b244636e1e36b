import type { Assessment, LogEntry } from '@flight-school/domain/flightLog';
import type { ReactElement } from 'react';
import { Select } from '../../../../../components';
import { useWrite } from '../../../../../hooks/useWrite';
import { assessEntry } from '../../../../../services/log/logService';
import { useT } from '../../../../../translation/useT';
import { showToast } from '../../../../../utils/toast';
import { assessmentOptions } from '../../components/assessments';

export function AssessmentPicker({ entry }: { entry: LogEntry }): ReactElement {
  const t = useT();
  const assess = useWrite(
    (assessment: Assessment | null) => assessEntry(entry.id, assessment),
    { onSuccess: () => showToast(t('log.assessed')) },
  );
  return (
    <Select
      label={t('log.assess')}
      options={[
        ...assessmentOptions(t),
        { value: null, label: t('log.assessments.none') },
      ]}
      value={entry.assessment}
      disabled={assess.isPending}
      onChange={assess.fire}
    />
  );
}
