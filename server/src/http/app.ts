import swagger from '@fastify/swagger';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { z } from 'zod';
import manifest from '../../../package.json' with { type: 'json' };
import { FEATURES } from '../features';
import { notFound } from '../refusal';
import type { Services } from '../services';
import { guardRoutes } from './access';
import type { Api } from './api';
import { answerClientError, answerError } from './errors';
import { enableWrites } from './idempotency';
import { serveWebApp } from './webApp';

const MAX_BODY_BYTES = 128 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;

async function addApi(api: Api, services: Services): Promise<void> {
  api.addHook('onRequest', (_request, reply, done) => {
    reply.headers({
      // The app tells the time by this header.
      date: new Date(services.clock()).toUTCString(),
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    });
    done();
  });
  await guardRoutes(api, services);
  enableWrites(api, services);
  api.setNotFoundHandler(() => {
    throw notFound('route');
  });
  await api.register(swagger, {
    openapi: {
      info: { title: 'Flight school', version: manifest.version },
      components: {
        securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: jsonSchemaTransform,
  });
  api.addHook('preValidation', (request, reply, done) => {
    const { schema } = request.routeOptions;
    // A body that no schema checks must reach nothing.
    request.body = schema?.body && (request.body ?? {});
    if (Object.hasOwn(schema?.response ?? {}, 201)) {
      reply.code(201);
    }
    done();
  });

  api.get(
    '/health',
    {
      schema: {
        summary: 'Whether the server and its database answer',
        'x-access': 'guest',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await services.view();
      return { status: 'ok' as const };
    },
  );
  api.get(
    '/openapi.json',
    { schema: { summary: 'This document', 'x-access': 'guest' } },
    async () => api.swagger(),
  );
  for (const feature of FEATURES) {
    await feature(api, services);
  }
}

/** The whole server, not yet listening. `webFolder` holds the browser build. */
export async function buildApp(
  services: Services,
  webFolder: string,
): Promise<FastifyInstance> {
  const { LOG_LEVEL, TRUST_PROXY } = services.settings;
  const server = Fastify({
    logger: { level: LOG_LEVEL },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: TRUST_PROXY ?? false,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: answerError,
    clientErrorHandler: answerClientError,
  });
  server.removeContentTypeParser('text/plain');
  server.setErrorHandler(answerError);
  if (LOG_LEVEL === 'debug') {
    // The route's pattern, never the address or body, which can hold secrets.
    server.addHook('onResponse', async (request, { statusCode, elapsedTime }) =>
      request.log.debug({
        method: request.method,
        route: request.routeOptions.url,
        statusCode,
        elapsedTime,
      }),
    );
  }
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  await server.register(scope =>
    addApi(scope.withTypeProvider<ZodTypeProvider>(), services),
  );
  await server.register(serveWebApp, { folder: webFolder });
  return server;
}
