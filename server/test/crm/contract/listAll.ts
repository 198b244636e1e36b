import type { Entity } from '@flight-school/domain/crmRecords';
import type {
  CrmConnector,
  ListedRow,
} from '../../../src/features/crm/connector';

export async function listAll(
  crm: CrmConnector,
  entity: Entity,
  from: string | null = null,
) {
  const rows = new Map<string, ListedRow>();
  let page = { cursor: from, more: true };
  while (page.more) {
    const next = await crm.listChanges(entity, page.cursor);
    next.rows.forEach(row => rows.set(row.crmId, row));
    page = next;
  }
  return { rows, cursor: page.cursor };
}

export async function allIds(crm: CrmConnector, entity: Entity) {
  const ids: string[] = [];
  let after: string | null = null;
  do {
    const page = await crm.listIds(entity, after);
    ids.push(...page.crmIds);
    after = page.next;
  } while (after !== null);
  return ids;
}
