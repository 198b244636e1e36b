import type { Role, User } from '@flight-school/domain/people';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { WriteWith } from '../db/writeQueue';
import type { Services, Unit } from '../services';

/** Who may call a route: anyone, anyone signed in, or these roles. */
export type Access = 'guest' | 'member' | Role[];

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Adds one feature's routes and background jobs. */
export type Feature = (api: Api, services: Services) => void | Promise<void>;

declare module 'fastify' {
  interface FastifySchema {
    /** Required on every route, and published in the OpenAPI document. */
    'x-access'?: Access;
  }

  interface FastifyRequest {
    /** The member behind the token; null on a route open to guests. */
    caller: User | null;
    /** The same member, on routes that need one. */
    readonly user: User;
    /**
     * `Services.write` under the request's Idempotency-Key. The result is stored
     * for replays, so a reply that holds a secret must use `Services.write`.
     */
    write: WriteWith<Unit>;
  }
}
