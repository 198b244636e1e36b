import { fileURLToPath } from 'node:url';
import { buildApp } from '../http/app';
import { OperatorError } from '../operatorError';
import type { Services } from '../services';
import { withSchool } from './withServices';

// The bundle lies in dist/, beside the browser build; the source lies three folders down.
const WEB_FOLDER = fileURLToPath(
  new URL(
    import.meta.url.endsWith('.ts') ? '../../../dist/app' : './app',
    import.meta.url,
  ),
);

const IDLE_SWEEP_MS = 100;

/** Serves until a signal arrives, then finishes the requests in flight. */
export async function serveUntilStopped(
  services: Services,
  onListening: (address: string) => void = () => undefined,
): Promise<void> {
  const { HOST: host, PORT: port } = services.settings;
  const server = await buildApp(services, WEB_FOLDER);
  // These listeners stay, since npm passes a terminal's Ctrl+C on a second time.
  const stopped = new Promise(resolve =>
    process.on('SIGTERM', resolve).on('SIGINT', resolve),
  );
  try {
    const address = await server
      .listen({ host, port })
      .catch((error: Error) => {
        throw new OperatorError(
          `Cannot listen on ${host}:${port} (${error.message}). Set PORT or HOST.`,
        );
      });
    onListening(address);
    await stopped;
  } finally {
    // A connection that finishes its request would otherwise be kept alive.
    const sweeper = setInterval(
      () => server.server.closeIdleConnections(),
      IDLE_SWEEP_MS,
    );
    await server.close().finally(() => clearInterval(sweeper));
  }
}

export const runServe = (): Promise<void> => withSchool(serveUntilStopped);
