import { once } from 'node:events';
import { createServer } from 'node:http';

/** A weather source on loopback. `reply` is a body, or a function that answers for itself. */
export async function startWeatherSource() {
  const server = createServer((request, response) => {
    source.requests.push(request.url);
    if (typeof source.reply === 'function') {
      source.reply(response);
    } else {
      response.end(source.reply);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const source = {
    reply: '',
    requests: [],
    url: `http://127.0.0.1:${server.address().port}/{station}.txt`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
  return source;
}
