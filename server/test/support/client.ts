const METHODS = ['get', 'post', 'put', 'patch', 'delete'];

/**
 * `client.post(path, body, headers)` resolves to `{ status, body, headers }`.
 * `client.ok.post(...)` resolves to the body, and throws on a refusal.
 */
function clientOver(send, token) {
  const client = { ok: {} };
  for (const name of METHODS) {
    client[name] = (path, body, headers) =>
      send(name.toUpperCase(), path, body, {
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      });
    client.ok[name] = async (path, ...rest) => {
      const reply = await client[name](path, ...rest);
      if (reply.status >= 400) {
        throw new Error(
          `${name} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`,
        );
      }
      return reply.body;
    };
  }
  return client;
}

function toReply(status, headers, bytes) {
  const isJson = headers['content-type']?.includes('json') && bytes.length > 0;
  return {
    status,
    headers,
    bytes,
    body: isJson ? JSON.parse(bytes.toString()) : bytes.toString(),
  };
}

export const injectingClient = (app, token) =>
  clientOver(async (method, url, payload, headers) => {
    const reply = await app.inject({ method, url, payload, headers });
    return toReply(reply.statusCode, reply.headers, reply.rawPayload);
  }, token);

export const httpClient = (origin, token) =>
  clientOver(async (method, path, body, headers) => {
    const reply = await fetch(origin + path, {
      method,
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: body && JSON.stringify(body),
    });
    return toReply(
      reply.status,
      Object.fromEntries(reply.headers),
      Buffer.from(await reply.arrayBuffer()),
    );
  }, token);
