import {
  titleOf,
  type Client,
  type EditableEntity,
  type FieldsOf,
  type Lead,
  type RecordOf,
  type StaffRecord,
} from '@flight-school/domain/crmRecords';
import { searchKey } from '@flight-school/domain/fields';
import { t } from 'i18next';
import { syncSoon, useCrmAction } from '../../../hooks/crm/useCrmAction';
import { askToConfirm } from '../../../store/confirmation';
import { crmStore } from '../../../store/crm/useCrm';
import { showToast } from '../../../utils/toast';
import type { Status } from './entities';

type Person = Pick<Lead, 'name' | 'contact'>;

/** Nothing links a lead to its client, so the client is known by name and contact. */
export const findClientFor = (
  clients: ReadonlyMap<string, Client>,
  { name, contact }: Person,
): Client | undefined =>
  [...clients.values()].find(
    client =>
      client.contact.toLowerCase() === contact.toLowerCase() &&
      searchKey(client.name) === searchKey(name),
  );

export async function makeClient({ name, contact }: Person): Promise<void> {
  await crmStore.getState().create('client', { name, contact });
  showToast(t('crm.won.made'), name);
  syncSoon();
}

export async function offerClient(lead: Person): Promise<void> {
  const agreed =
    !findClientFor(crmStore.getState().records.client, lead) &&
    (await askToConfirm({
      icon: 'trophy-outline',
      title: t('crm.won.title'),
      message: t('crm.won.message', { name: lead.name }),
      confirmLabel: t('crm.won.make'),
      cancelLabel: t('crm.won.later'),
    }));
  if (agreed) {
    await makeClient(lead);
  }
}

/** Changes a record's status in one step. A lead that is won offers to become a client. */
export function useStatusMove(
  entity: EditableEntity,
): (record: StaffRecord, status: Status) => void {
  const action = useCrmAction();
  return (record, status) =>
    action.run(async () => {
      await crmStore.getState().update(
        entity,
        record as RecordOf<EditableEntity>,
        {
          status,
        } as Partial<FieldsOf<EditableEntity>>,
      );
      showToast(
        t('crm.moved', { status: t(`crm.status.${status}`) }),
        titleOf(record),
      );
      if (status === 'won') {
        syncSoon();
        await offerClient(record as Lead);
      }
    });
}
