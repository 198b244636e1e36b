import type { z } from 'zod';
import { failureOf, failureToConnect, unexpectedAnswer } from './errors';

export interface OdooAccess {
  url: string;
  apiKey: string;
  /** Needed only when one address serves several databases. */
  database?: string;
  timeoutMs?: number;
}

const DEFAULT_TIMEOUT_MS = 20_000;

export type Domain = (string | [string, string, unknown])[];

interface Arguments {
  context?: Record<string, unknown>;
  [name: string]: unknown;
}

export function parseAnswer<T>(schema: z.ZodType<T>, answer: unknown): T {
  const parsed = schema.safeParse(answer);
  if (!parsed.success) {
    throw unexpectedAnswer();
  }
  return parsed.data;
}

function jsonOf(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Odoo's JSON-2 API. Each call is one transaction. */
export class OdooClient {
  /** Odoo keeps some names once per language; this says which to read and write. */
  language: string | undefined;

  // Truly private, so that logging the client cannot show the key.
  readonly #access: OdooAccess;

  constructor(access: OdooAccess) {
    this.#access = access;
  }

  async call<T>(
    model: string,
    method: string,
    args: Arguments,
    schema: z.ZodType<T>,
  ): Promise<T> {
    return (await this.callDated(model, method, args, schema)).answer;
  }

  /** Also tells when the answer was sent, by Odoo's clock. */
  async callDated<T>(
    model: string,
    method: string,
    args: Arguments,
    schema: z.ZodType<T>,
  ): Promise<{ answer: T; sentAt: number }> {
    const context = {
      lang: this.language,
      tz: 'UTC',
      mail_auto_subscribe_no_notify: true,
      ...args.context,
    };
    const { response, text } = await this.post(`${model}/${method}`, {
      ...args,
      context,
    });
    if (!response.ok) {
      throw failureOf(model, response.status, jsonOf(text));
    }
    return {
      answer: parseAnswer(schema, jsonOf(text)),
      sentAt: Date.parse(response.headers.get('date') ?? '') || Date.now(),
    };
  }

  private async post(
    path: string,
    body: object,
  ): Promise<{ response: Response; text: string }> {
    const { url, apiKey, database, timeoutMs } = this.#access;
    try {
      const response = await fetch(
        `${url.replace(/\/+$/, '')}/json/2/${path}`,
        {
          method: 'POST',
          headers: {
            authorization: `bearer ${apiKey}`,
            'content-type': 'application/json',
            ...(database && { 'x-odoo-database': database }),
          },
          body: JSON.stringify(body),
          redirect: 'manual',
          signal: AbortSignal.timeout(timeoutMs ?? DEFAULT_TIMEOUT_MS),
        },
      );
      return { response, text: await response.text() };
    } catch (error) {
      throw failureToConnect(error);
    }
  }
}
