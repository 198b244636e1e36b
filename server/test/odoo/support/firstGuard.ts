import { desk, installedGuards, setGuard } from './desk';

const code = `# Installed by "flight-school crm setup". Writes a record only if it is still as its caller saw it.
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

/** Leaves the guard as release 0.1.0 installed it. */
export async function installFirstGuard() {
  await setGuard(true);
  for (const { id } of await installedGuards()) {
    await desk.edit('ir.actions.server', id, {
      code,
      binding_view_types: 'flight_school',
    });
  }
}
