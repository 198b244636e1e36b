import { randomUUID } from 'node:crypto';
import type { EditableEntity } from '@flight-school/domain/crmRecords';
import type {
  CrmConnector,
  CrmFields,
} from '../../../src/features/crm/connector';
import type { PageSizes } from '../../../src/features/crm/odoo/listing';
import { createOdooConnector } from '../../../src/features/crm/odoo/odooConnector';
import type { OdooOptions } from '../../../src/features/crm/odoo/session';
import { ODOO_API_KEY, ODOO_URL } from './desk';

export const connect = (
  options: Partial<OdooOptions> = {},
  pageSizes?: PageSizes,
) =>
  createOdooConnector(
    {
      url: ODOO_URL,
      apiKey: ODOO_API_KEY,
      timeZone: () => 'Europe/Warsaw',
      ...options,
    },
    pageSizes,
  );

export const aTask = (
  values: Partial<CrmFields['task']> = {},
): CrmFields['task'] => ({
  projectCrmId: null,
  assigneeEmail: null,
  title: 'Paint',
  dueOn: null,
  status: 'todo',
  ...values,
});

export async function created<E extends EditableEntity>(
  crm: CrmConnector,
  entity: E,
  values: CrmFields[E],
): Promise<string> {
  return (await crm.create(entity, randomUUID(), values))!.crmId;
}
