import { z } from 'zod';
import type { OdooClient } from './client';
import { ExternalIds } from './externalIds';
import {
  rawRowSchema,
  type Columns,
  type RawRow,
  type Specification,
} from './rows';

/**
 * Odoo's API has no compare-and-set, so a server action provides one. It runs
 * with its caller's rights. If someone commits between its read and its write,
 * PostgreSQL fails the transaction and Odoo runs it again on the new values.
 */
const GUARD_CODE = `# Installed by "flight-school crm setup". Writes a record only if it is still as its caller saw it.
order = env.context['flight_school_write']
target = model.browse(order['seen']['id']).exists()
row = target.web_read(order['specification'])[0] if target else None
written = bool(row)
for column, value in (row or {}).items():
    if (str(value) if isinstance(value, datetime.date) else value) != order['seen'][column]:
        written = False
if written:
    target.write(order['columns'])
    row = target.web_read(order['specification'])[0]
action = {'written': written, 'row': row}`;

// Only an administrator may search actions, but anyone may list those bound to a model.
// They are bound to a kind of view that does not exist, so no menu shows them.
const NOTICE_BOARD = 'res.users';
const NO_VIEW = 'flight_school';

const guardName = (model: string): string => `Flight school guard: ${model}`;

const bindingsSchema = z.object({
  action: z.array(z.object({ id: z.number(), name: z.string() })).default([]),
});

/** The id of each model's guard, for the models that have one. */
export async function findGuards(
  client: OdooClient,
  models: string[],
): Promise<Map<string, number>> {
  const { action: bound } = await client.call(
    'ir.actions.actions',
    'get_bindings',
    { model_name: NOTICE_BOARD },
    bindingsSchema,
  );
  return new Map(
    models.flatMap(model => {
      const guard = bound.find(({ name }) => name === guardName(model));
      return guard ? [[model, guard.id] as const] : [];
    }),
  );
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

const outcomeSchema = z.object({
  written: z.boolean(),
  /** As the guard's transaction left it; null when it is deleted. */
  row: rawRowSchema.nullable(),
});
export type WriteOutcome = z.infer<typeof outcomeSchema>;

export function runGuard(
  client: OdooClient,
  guardId: number,
  order: { seen: RawRow; specification: Specification; columns: Columns },
): Promise<WriteOutcome> {
  return client.call(
    'ir.actions.server',
    'run',
    { ids: [guardId], context: { flight_school_write: order } },
    outcomeSchema,
  );
}
