import { z } from 'zod';
import type { OdooClient } from './client';
import { ExternalIds, NAMESPACE } from './externalIds';

/**
 * Odoo's API has no compare-and-set and cannot tell a repeated write, so a server
 * action provides both. It reads and writes records with its caller's rights. If
 * someone commits the same record or receipt first, PostgreSQL fails the
 * transaction and Odoo runs it again on the new values.
 *
 * A receipt is an external id under a model that does not exist, so that deleting
 * the record leaves it standing. SQL reaches it because users may not, and because
 * Odoo's own lookup is cached outside the transaction.
 */
const GUARD_CODE = `# Installed by "flight-school crm setup". Carries out each write once, and only on a record that is still as its caller saw it.
def read(target, order):
    return target.web_read(order['specification'])[0] if target else None

def is_as_seen(row, seen):
    for column, value in row.items():
        if (str(value) if isinstance(value, datetime.date) else value) != seen[column]:
            return False
    return True

def add_names(names, model_name, target):
    env.cr.execute("""
        INSERT INTO ir_model_data (module, name, model, res_id, noupdate)
        SELECT '${NAMESPACE}', unnest(%s::text[]), %s, %s, true
        ON CONFLICT DO NOTHING""", [names, model_name, target.id])

def carry_out(order):
    keys = order['keys']
    receipts = ['receipt_' + key for key in keys]
    env.cr.execute("SELECT res_id FROM ir_model_data WHERE module = '${NAMESPACE}' AND name = ANY(%s)", [keys + receipts])
    earlier = env.cr.fetchone()
    target = model.browse(earlier or order.get('id')).exists()
    row = read(target, order)
    if earlier or 'columns' not in order:
        return {'written': False, 'writtenBefore': bool(earlier), 'row': row}
    # Copied, because Odoo alters what it is given and may run this again.
    columns = {column: value or False for column, value in order['columns'].items()}
    if 'id' not in order:
        target = model.create(columns)
        add_names(keys, model._name, target)
    elif row and is_as_seen(row, order['seen']):
        target.write(columns)
    else:
        return {'written': False, 'row': row}
    add_names(receipts, '${NAMESPACE}.receipt', target)
    return {'written': True, 'row': read(target, order)}

action = {'outcomes': [carry_out(order) for order in env.context['flight_school_orders']]}`;

// Only an administrator may search actions, but anyone may list those bound to a model.
// They are bound to a kind of view that does not exist, so no menu shows them.
// Its name tells which code they hold.
const NOTICE_BOARD = 'res.users';
const NO_VIEW = 'flight_school_receipts';

const guardName = (model: string): string => `Flight school guard: ${model}`;

export interface Guard {
  id: number;
  /** False for the guard of release 0.1.0, which takes only updates, one at a time. */
  keepsReceipts: boolean;
}

const bindingsSchema = z.object({
  action: z
    .array(z.looseObject({ id: z.number(), name: z.string() }))
    .default([]),
});

/** Each model's guard, for the models that have one. */
export async function findGuards(
  client: OdooClient,
  models: string[],
): Promise<Map<string, Guard>> {
  const { action: bound } = await client.call(
    'ir.actions.actions',
    'get_bindings',
    { model_name: NOTICE_BOARD },
    bindingsSchema,
  );
  const guards = new Map<string, Guard>();
  for (const model of models) {
    const found = bound.find(({ name }) => name === guardName(model));
    if (found) {
      const keepsReceipts = found.binding_view_types === NO_VIEW;
      guards.set(model, { id: found.id, keepsReceipts });
    }
  }
  return guards;
}

/** Installs the guards, or puts back their code if they are there. */
export async function installGuards(
  administrator: OdooClient,
  models: string[],
): Promise<void> {
  const rows = await administrator.call(
    'ir.model',
    'search_read',
    { domain: [['model', 'in', [...models, NOTICE_BOARD]]], fields: ['model'] },
    z.array(z.object({ id: z.number(), model: z.string() })),
  );
  const idOf = (model: string): number | false =>
    rows.find(row => row.model === model)?.id ?? false;
  const externalIds = new ExternalIds(administrator);
  for (const model of models) {
    const name = `guard_${model.replace('.', '_')}`;
    await externalIds.load('ir.actions.server', name, {
      name: guardName(model),
      model_id: idOf(model),
      binding_model_id: idOf(NOTICE_BOARD),
      binding_view_types: NO_VIEW,
      state: 'code',
      code: GUARD_CODE,
    });
  }
}
