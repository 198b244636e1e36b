import type { User } from '@flight-school/domain/people';
import type { FastifyRequest } from 'fastify';
import { findSessionUser } from '../features/auth/sessions';
import { forbidden, Refusal } from '../refusal';
import type { Services } from '../services';
import type { Access, Api } from './api';
import { limitRate } from './rateLimit';

const STAFF_AREA = /^\/staff([/?]|$)/;

const unauthorized = (): Refusal =>
  new Refusal(401, { code: 'unauthorized', message: 'Sign in to continue' });

export const tokenOf = (request: FastifyRequest): string =>
  /^bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

function accessFor(request: FastifyRequest): Access {
  // An unknown path in the staff area is as closed as a known one.
  const unrouted: Access = STAFF_AREA.test(request.url) ? ['staff'] : 'guest';
  return request.routeOptions.schema?.['x-access'] ?? unrouted;
}

/** Makes every route of `api` state who may call it, and enforces that. */
export async function guardRoutes(api: Api, services: Services): Promise<void> {
  api.addHook('onRoute', route => {
    const stated = route.schema?.['x-access'];
    const access: Access | undefined = STAFF_AREA.test(route.url)
      ? ['staff']
      : stated;
    if (!access) {
      throw new Error(`${route.url} must state its x-access`);
    }
    route.schema = {
      ...route.schema,
      'x-access': access,
      security: access === 'guest' ? [] : [{ token: [] }],
    };
  });

  api.decorateRequest('caller', null);
  api.decorateRequest('user', {
    getter(this: FastifyRequest): User {
      if (!this.caller) {
        throw unauthorized();
      }
      return this.caller;
    },
  });

  api.addHook('onRequest', async request => {
    if (accessFor(request) !== 'guest') {
      request.caller = await findSessionUser(services, tokenOf(request));
    }
  });
  // Before the check, so that refused requests count too.
  await limitRate(api, services.settings.RATE_LIMIT);
  api.addHook('onRequest', async request => {
    const access = accessFor(request);
    if (access === 'guest') {
      return;
    }
    const { role } = request.user;
    if (access !== 'member' && !access.includes(role)) {
      throw forbidden('Your role does not allow this');
    }
  });
}
