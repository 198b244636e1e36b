import { once } from 'node:events';
import { createServer } from 'node:http';

export const STALL = 'stall';
export const NO_ANSWER = 'no answer';

/**
 * Answers each request with the next of `replies`: `{ status, body, headers }`,
 * STALL to keep the caller waiting, or NO_ANSWER to drop the connection.
 */
export async function startFakeServer() {
  const replies = [];
  const requests = [];
  const server = createServer((request, response) => {
    requests.push({ url: request.url, headers: request.headers });
    const reply = replies.shift() ?? { status: 404 };
    if (reply === NO_ANSWER) {
      request.socket.destroy();
    } else if (reply !== STALL) {
      response.writeHead(reply.status ?? 200, {
        'content-type': 'application/json',
        ...reply.headers,
      });
      response.end(JSON.stringify(reply.body));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    requests,
    answerWith: (...next) => replies.push(...next),
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
