import type { Entity, StaffRecord } from '@flight-school/domain/crmRecords';
import type { Records } from '../../../store/crm/recordCache';
import { searchRecords } from '../../../store/crm/search';
import type { Values } from './entities';

const NO_DUE_DATE = '9999';

/** What is still to do or to pay comes first, soonest first; then the rest, latest first. */
function byDueDate(a: Values, b: Values): number {
  const isSettled = ({ status }: Values): number =>
    Number(status === 'done' || status === 'paid');
  const [first, second] = [a.dueOn ?? NO_DUE_DATE, b.dueOn ?? NO_DUE_DATE];
  const order = Number(first > second) - Number(first < second);
  return isSettled(a) - isSettled(b) || (isSettled(a) ? -order : order);
}

const recordsOf = (
  records: Records,
  entity: Entity,
): ReadonlyMap<string, StaffRecord> => records[entity];

/** An invoice is also found by its client's name. */
function searchInvoices(records: Records, search: string): StaffRecord[] {
  const clients = search.trim() ? searchRecords(records.client, search) : [];
  const clientIds = new Set<string | null>(clients.map(({ id }) => id));
  const ofClients = [...records.invoice.values()].filter(({ clientId }) =>
    clientIds.has(clientId),
  );
  return [
    ...new Set([...searchRecords(records.invoice, search), ...ofClients]),
  ];
}

/** The records that match `search` and hold the values in `where`, in the order of their list. */
export function selectRecords(
  records: Records,
  entity: Entity,
  search: string,
  where: Values,
): StaffRecord[] {
  const conditions = Object.entries(where);
  const found =
    entity === 'invoice'
      ? searchInvoices(records, search)
      : searchRecords(recordsOf(records, entity), search);
  const kept = found.filter((record: Values) =>
    conditions.every(([field, value]) => record[field] === value),
  );
  return entity === 'client' || entity === 'lead' ? kept : kept.sort(byDueDate);
}
