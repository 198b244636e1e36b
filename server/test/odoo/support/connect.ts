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
