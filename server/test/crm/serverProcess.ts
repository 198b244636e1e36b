// The real server as a process of its own. Its CRM lives in the parent, and is called over IPC.
import { serveUntilStopped } from '../../src/cli/serve';
import { withSchool } from '../../src/cli/withServices';
import { createCrmSync } from '../../src/features/crm/crmSync';

const waiting = [];
process.on('message', ({ call, result }) => waiting[call](result));

const connector = { name: "The parent's CRM" };
for (const method of [
  'identify',
  'create',
  'update',
  'listChanges',
  'listIds',
]) {
  connector[method] = (...args) =>
    new Promise(resolve => {
      process.send({ call: waiting.push(resolve) - 1, method, args });
    });
}

await withSchool(services =>
  serveUntilStopped(
    { ...services, crmSync: createCrmSync(services, connector, console) },
    origin => process.send({ origin }),
  ),
);
process.disconnect();
