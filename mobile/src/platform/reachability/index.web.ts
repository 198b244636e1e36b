import type { WatchServer } from './types';

const PROBE_EVERY_MS = 1_500;

// A browser's own online flag says nothing about a server on the same computer.
export const watchServer: WatchServer = (healthUrl, report) => {
  const probe = (): void => {
    fetch(healthUrl, { method: 'HEAD', cache: 'no-store' }).then(
      ({ status }) => report(status < 500),
      () => report(false),
    );
  };
  const timer = setInterval(probe, PROBE_EVERY_MS);
  return { recheck: probe, stop: () => clearInterval(timer) };
};
