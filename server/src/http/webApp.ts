import helmet from '@fastify/helmet';
import serveFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { extname } from 'node:path';
import { notFound } from '../refusal';

/** Serves the browser build of the app under /app/. */
export async function serveWebApp(
  server: FastifyInstance,
  { folder }: { folder: string },
): Promise<void> {
  await server.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        // The demo and a school on its own network run on plain HTTP.
        upgradeInsecureRequests: null,
        imgSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'", 'data:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
      },
    },
    // HSTS is for the reverse proxy that holds the certificate.
    strictTransportSecurity: false,
  });
  await server.register(serveFiles, {
    root: folder,
    serve: false,
    preCompressed: true,
  });

  server.get('/', (_request, reply) => reply.redirect('/app/'));
  server.get('/app', (_request, reply) => reply.redirect('/app/'));
  server.get<{ Params: { '*': string } }>('/app/*', (request, reply) => {
    const path = request.params['*'];
    if (!extname(path)) {
      return reply.sendFile('index.html');
    }
    if (!/^(\w[\w.-]*\/)*\w[\w.-]*$/.test(path)) {
      throw notFound('file');
    }
    // Vite puts a hash of the content in every name under assets/.
    const hashed = path.startsWith('assets/');
    return reply.sendFile(
      path,
      hashed ? { maxAge: '1y', immutable: true } : {},
    );
  });
}
