import type { WatchServer } from './types';

const WHILE_AWAY_MS = 1_500;
const WHILE_REACHABLE_MS = 60_000;

// A browser's own online flag says nothing about a server on the same computer.
export const watchServer: WatchServer = (healthUrl, report) => {
  let timer: ReturnType<typeof setInterval> | undefined;
  let stopped = false;

  function probeEvery(ms: number): void {
    clearInterval(timer);
    timer = setInterval(probe, ms);
  }

  async function probe(): Promise<void> {
    const reachable = await fetch(healthUrl, {
      method: 'HEAD',
      cache: 'no-store',
    }).then(
      ({ status }) => status < 500,
      () => false,
    );
    if (!stopped) {
      probeEvery(reachable ? WHILE_REACHABLE_MS : WHILE_AWAY_MS);
      report(reachable);
    }
  }

  probeEvery(WHILE_REACHABLE_MS);
  return {
    recheck: probe,
    stop() {
      stopped = true;
      clearInterval(timer);
    },
  };
};
