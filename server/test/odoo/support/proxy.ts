import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { ODOO_URL } from './desk';

export interface Exchange {
  /** Set these two before `forward` to send Odoo something else. */
  call: string;
  authorization: string;
  /** Set it to misdate Odoo's reply. */
  date?: string;
  /** Sends the request to Odoo. Its reply goes back only if the rule does nothing else. */
  forward(): Promise<void>;
  hangUp(): void;
  reply(status: number, body?: string, headers?: Record<string, string>): void;
}
type Rule = (exchange: Exchange) => unknown;

export const GUARD = /ir\.actions\.server\/run/;
/** The calls that change a record, with or without the guard. */
export const UPDATE = /ir\.actions\.server\/run|\/web_save/;

/** Stands between our server and the test Odoo, to count calls and make them go wrong. */
export async function startProxy() {
  const calls: string[] = [];
  let rules: { pattern: RegExp; rule: Rule; once: boolean }[] = [];

  async function relay(
    path: string,
    body: string,
    authorization: string,
    response: ServerResponse,
  ) {
    const call = path.replace('/json/2/', '');
    calls.push(call);
    let answer: { status: number; body: string; date: string } | undefined;
    let settled = false;
    const exchange: Exchange = {
      call,
      authorization,
      async forward() {
        const reply = await fetch(`${ODOO_URL}/json/2/${exchange.call}`, {
          method: 'POST',
          headers: {
            authorization: exchange.authorization,
            'content-type': 'application/json',
          },
          body,
        });
        const date = reply.headers.get('date')!;
        answer = { status: reply.status, body: await reply.text(), date };
      },
      hangUp() {
        settled = true;
        response.destroy();
      },
      reply(status, content = '', headers = {}) {
        settled = true;
        response.writeHead(status, headers).end(content);
      },
    };
    const match = rules.find(({ pattern }) => pattern.test(call));
    if (match?.once) {
      rules = rules.filter(other => other !== match);
    }
    await match?.rule(exchange);
    if (!settled && !answer) {
      await exchange.forward();
    }
    if (!settled) {
      exchange.reply(answer!.status, answer!.body, {
        date: exchange.date ?? answer!.date,
      });
    }
  }

  const server = createServer(async (request, response) => {
    const { url = '', headers } = request;
    await text(request)
      .then(body => relay(url, body, headers.authorization ?? '', response))
      .catch(() => response.destroy());
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    /** As `model/method`. */
    calls,
    next(pattern: RegExp, rule: Rule) {
      rules.push({ pattern, rule, once: true });
    },
    always(pattern: RegExp, rule: Rule) {
      rules.push({ pattern, rule, once: false });
    },
    heal() {
      rules = [];
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
export type OdooProxy = Awaited<ReturnType<typeof startProxy>>;

export async function loseReply(exchange: Exchange) {
  await exchange.forward();
  exchange.hangUp();
}
