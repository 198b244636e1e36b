import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { tooManyRequests } from '../refusal';
import type { Api } from './api';

/** Counts by member, since a whole school shares one address, and otherwise by address. */
export async function limitRate(api: Api, perMinute: number): Promise<void> {
  await api.register(rateLimit, {
    global: false,
    max: perMinute,
    timeWindow: '1 minute',
    // A client that has hung up has no address.
    keyGenerator: ({ caller, ip }) => caller?.id ?? normalizeIP(ip ?? ''),
    errorResponseBuilder: (_request, { after }) =>
      tooManyRequests(`Too many requests. Try again in ${after}`),
  });
  api.addHook('onRequest', api.rateLimit());
}
