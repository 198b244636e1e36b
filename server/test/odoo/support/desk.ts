import { randomUUID } from 'node:crypto';
import { OdooClient } from '../../../src/features/crm/odoo/client';
import { installGuards } from '../../../src/features/crm/odoo/guard';
import { WRITTEN_MODELS } from '../../../src/features/crm/odoo/mappings';

export const {
  ODOO_URL = '',
  ODOO_API_KEY = '',
  ODOO_ADMIN_KEY = '',
} = process.env;

/** The test Odoo is shared and never emptied, so each test names its records apart. */
export const unique = (label: string): string =>
  `${label} ${randomUUID().slice(0, 8)}`;

/** Calls Odoo with none of the adapter's code, as the administrator unless a key is given. */
export async function odoo(
  path: string,
  args: object = {},
  key = ODOO_ADMIN_KEY,
) {
  const response = await fetch(`${ODOO_URL}/json/2/${path}`, {
    method: 'POST',
    headers: {
      authorization: `bearer ${key}`,
      'content-type': 'application/json',
    },
    body: JSON.stringify(args),
  });
  const body = await response.json();
  if (!response.ok) {
    throw new Error(`${path}: ${body.message}`);
  }
  return body;
}

/** What a person working in Odoo does. */
export const desk = {
  add: async (model: string, values: object): Promise<number> =>
    (await odoo(`${model}/create`, { vals_list: [values] }))[0],

  edit: (model: string, id: number | string, vals: object) =>
    odoo(`${model}/write`, { ids: [Number(id)], vals }),

  delete: (model: string, id: number | string) =>
    odoo(`${model}/unlink`, { ids: [Number(id)] }),

  read: async (model: string, id: number | string, ...fields: string[]) =>
    (await odoo(`${model}/read`, { ids: [Number(id)], fields }))[0],

  /** Archived rows too. */
  find: (model: string, domain: unknown[], ...fields: string[]) =>
    odoo(`${model}/search_read`, {
      domain,
      fields: ['id', ...fields],
      context: { active_test: false },
    }),

  async idOf(externalId: string): Promise<number> {
    const [module, name] = externalId.split('.');
    const args = { module, xml_id: name };
    return (await odoo('ir.model.data/check_object_reference', args))[1];
  },

  async addUser(name: string, values: object = {}) {
    const email = `${randomUUID().slice(0, 8)}@example.test`;
    const [id] = await odoo('res.users/create', {
      vals_list: [{ name, login: email, email, ...values }],
      context: { no_reset_password: true },
    });
    return { id: id as number, email };
  },

  async issueInvoice(partnerId: number, amount: number, dueOn: string) {
    const line = { name: 'Hours', price_unit: amount, tax_ids: [[6, 0, []]] };
    const id = await desk.add('account.move', {
      move_type: 'out_invoice',
      partner_id: partnerId,
      invoice_date_due: dueOn,
      invoice_line_ids: [[0, 0, line]],
    });
    await odoo('account.move/action_post', { ids: [id] });
    return id;
  },

  async payInvoice(id: number) {
    const context = { active_model: 'account.move', active_ids: [id] };
    const wizard = 'account.payment.register';
    const ids = await odoo(`${wizard}/create`, { vals_list: [{}], context });
    await odoo(`${wizard}/action_create_payments`, { ids, context });
  },

  /** Runs Python in one transaction, for what the API does not offer. Returns its `action`. */
  async script(code: string) {
    const id = await desk.add('ir.actions.server', {
      name: 'Test script',
      model_id: await desk.idOf('base.model_res_partner'),
      state: 'code',
      code,
    });
    try {
      return await odoo('ir.actions.server/run', { ids: [id] });
    } finally {
      await desk.delete('ir.actions.server', id);
    }
  },

  async issueKey(userId: number, expiresOn = '2199-01-01'): Promise<string> {
    const keys = `env['res.users.apikeys'].with_user(${userId}).sudo()`;
    const code = `action = {'key': ${keys}._generate(None, 'test', '${expiresOn}')}`;
    return (await desk.script(code)).key;
  },
};

export const syncUserId = async (): Promise<number> =>
  (await odoo('res.users/context_get', {}, ODOO_API_KEY)).uid;

export const installedGuards = (): Promise<{ id: number }[]> =>
  desk.find('ir.actions.server', [['name', 'like', 'Flight school guard']]);

export async function setGuard(wanted: boolean): Promise<void> {
  if (wanted) {
    const admin = new OdooClient({ url: ODOO_URL, apiKey: ODOO_ADMIN_KEY });
    await installGuards(admin, WRITTEN_MODELS);
  } else {
    const ids = (await installedGuards()).map(({ id }) => id);
    await odoo('ir.actions.server/unlink', { ids });
  }
}
