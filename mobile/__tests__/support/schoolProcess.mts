// The server needs ES modules and native addons, so it runs beside Jest.
import { startSchool } from '../../../server/test/support/school';

const school = await startSchool(JSON.parse(process.argv[2]));
const commands = { ...school, setClock: school.clock.set };

process.on('message', async ({ name, args }) => {
  try {
    process.send({ result: await commands[name](...args) });
  } catch (error) {
    process.send({ error: error.message });
  }
});
process.on('disconnect', () => school.close());
process.send({ origin: await school.listen(), staff: school.staff });
