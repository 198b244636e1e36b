import type { EditableEntity } from '@flight-school/domain/crmRecords';
import type { Failure } from '@flight-school/domain/crmSync';
import { t } from 'i18next';
import { useMemo } from 'react';
import type { CrmData } from '../../../../store/crm/crmState';
import { useCrm } from '../../../../store/crm/useCrm';
import type { Values } from '../entities';

/** A change that did not reach the CRM: one in this phone's queue, or one that only the server holds. */
export type FailedChange = {
  entity: EditableEntity;
  recordId: string;
  title: string;
  failure: Failure;
} & (
  | { mine: Values }
  | { mine?: undefined; editId: string; authorName: string | null }
);

export const reasonOf = ({ code, message }: Failure): string =>
  t(`crm.reasons.${code}`, { message });

// The server's list lags behind the queue, so an edit just settled here must not return as a colleague's.
const queuedHere = new Set<string>();

function failedChanges({
  accountId,
  unsent,
  status,
}: Pick<CrmData, 'accountId' | 'unsent' | 'status'>): FailedChange[] {
  unsent.forEach(({ editIds }) => editIds.forEach(id => queuedHere.add(id)));
  const own = unsent.flatMap(({ failure, ...change }) =>
    failure ? [{ ...change, failure }] : [],
  );
  const others = (status?.failures ?? [])
    .filter(({ id, authorId }) => authorId !== accountId || !queuedHere.has(id))
    .map(({ id, code, message, ...change }) => ({
      ...change,
      editId: id,
      failure: { code, message },
    }));
  return [...own, ...others];
}

export const keyOfFailure = (change: FailedChange): string =>
  change.mine ? change.recordId : change.editId;

export function useFailedChanges(): FailedChange[] {
  const accountId = useCrm(state => state.accountId);
  const unsent = useCrm(state => state.unsent);
  const status = useCrm(state => state.status);
  return useMemo(
    () => failedChanges({ accountId, unsent, status }),
    [accountId, unsent, status],
  );
}

/** How many changes wait for a person's decision. */
export const useProblemCount = (): number =>
  useFailedChanges().length + useCrm(state => state.notices.length);
