import type { Entity } from '@flight-school/domain/crmRecords';
import type { ReactElement } from 'react';
import { Banner } from '../../../../../components';
import { useCrm } from '../../../../../store/crm/useCrm';
import { useT } from '../../../../../translation/useT';
import { ConflictCard } from '../../components/ConflictCard';
import { FailureCard } from '../../components/FailureCard';
import { keyOfFailure, useFailedChanges } from '../../components/problems';

interface ProblemsProps {
  entity: Entity;
  id: string;
}

/** Whatever went wrong with one record, which may since have been removed. */
export function Problems({ entity, id }: ProblemsProps): ReactElement {
  const t = useT();
  const failed = useFailedChanges().filter(({ recordId }) => recordId === id);
  const notice = useCrm(({ notices }) =>
    notices.find(({ recordId }) => recordId === id),
  );
  const unreadable = useCrm(({ status, records }) =>
    status?.unreadable.find(
      row =>
        row.entity === entity && row.crmId === records[entity].get(id)?.crmId,
    ),
  );
  return (
    <>
      {notice && <ConflictCard notice={notice} />}
      {failed.map(change => (
        <FailureCard key={keyOfFailure(change)} change={change} />
      ))}
      {unreadable && (
        <Banner
          tone="error"
          title={t('crm.sync.unreadableHint')}
          message={unreadable.message}
        />
      )}
    </>
  );
}
