import { setTimeout } from 'node:timers/promises';
import type { Api } from './api';

const LONGEST_FIRST_WAIT_MS = 60_000;

/** Runs `job` from listening until closing, never twice at once. */
export function repeatWhileServing(
  api: Api,
  pauseMs: number,
  job: () => Promise<unknown>,
): void {
  const closing = new AbortController();
  let running: Promise<void> | undefined;

  async function loop(): Promise<void> {
    const { signal } = closing;
    let waitMs = Math.min(pauseMs, LONGEST_FIRST_WAIT_MS);
    while (await setTimeout(waitMs, true, { signal }).catch(() => false)) {
      await job().catch(err =>
        api.log.error({ err }, 'A background job failed'),
      );
      waitMs = pauseMs;
    }
  }

  api.addHook('onListen', async () => {
    running = loop();
  });
  api.addHook('onClose', async () => {
    closing.abort();
    await running;
  });
}
