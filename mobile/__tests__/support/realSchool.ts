import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { httpClient } from '../../../server/test/support/client';

export const PASSWORD = 'correct horse battery';

/** The real server, with the options and most helpers of `startSchool`. Await each. */
export async function startRealSchool(options = {}) {
  const child = fork(
    join(__dirname, 'schoolProcess.mts'),
    [JSON.stringify(options)],
    {
      execArgv: ['--import', 'tsx'],
    },
  );
  const ended = once(child, 'exit');
  const nextMessage = () =>
    Promise.race([
      once(child, 'message').then(([message]) => message),
      ended.then(() => ({ error: 'The server ended' })),
    ]).then(message =>
      message.error ? Promise.reject(new Error(message.error)) : message,
    );

  const { origin, staff } = await nextMessage();
  const remote =
    name =>
    async (...args) => {
      child.send({ name, args });
      return (await nextMessage()).result;
    };
  const withClient = person => ({
    ...person,
    ...httpClient(origin, person.token),
  });

  return {
    origin,
    staff: withClient(staff),
    addPerson: (...args) => remote('addPerson')(...args).then(withClient),
    person: email => remote('person')(email).then(withClient),
    addAircraft: remote('addAircraft'),
    setClock: remote('setClock'),
    day: remote('day'),
    span: remote('span'),
    async close() {
      child.disconnect();
      await ended;
    },
  };
}
