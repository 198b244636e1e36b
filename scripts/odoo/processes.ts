import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { run as runProgram } from '../run';

export const isRoot = process.getuid?.() === 0;

/** Standard output is kept for the settings, so progress goes to standard error. */
export const say = (line: string): void => console.error(`odoo: ${line}`);

const interruption = new AbortController();
/** Fires on Ctrl-C or a request to terminate. Every wait here ends with it. */
export const interrupted = interruption.signal;
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => interruption.abort());
}

const KEPT_LOG_CHARS = 4000;
const READY_TIMEOUT_MS = 120_000;
const READY_POLL_MS = 100;

export const run: typeof runProgram = (program, args, options) =>
  runProgram(program, args, { ...options, signal: interrupted });

interface Service {
  /** Rejects, with the end of its log, if the service ends without being stopped. */
  crashed: Promise<never>;
  stop(): Promise<void>;
}

/** Starts a server and waits until `probe` stops throwing. */
export async function startService(
  command: string,
  args: string[],
  env: NodeJS.ProcessEnv,
  probe: () => Promise<unknown>,
): Promise<Service> {
  const child = spawn(command, args, {
    env,
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  let log = '';
  child.stderr?.on('data', chunk => {
    log = (log + chunk).slice(-KEPT_LOG_CHARS);
  });
  const ended = once(child, 'exit').catch(error => (log += error));
  const crashed = ended.then(() => {
    throw new Error(`${command} ended:\n${log}`);
  });
  const stop = async (): Promise<void> => {
    child.kill('SIGKILL');
    await ended;
  };
  const answers = (): Promise<boolean> =>
    probe().then(
      () => true,
      () => false,
    );

  const deadline = Date.now() + READY_TIMEOUT_MS;
  try {
    while (!(await Promise.race([answers(), crashed]))) {
      if (Date.now() > deadline) {
        throw new Error(`${command} did not start in time:\n${log}`);
      }
      await sleep(READY_POLL_MS, undefined, { signal: interrupted });
    }
  } catch (error) {
    await stop();
    throw error;
  }
  return { crashed, stop };
}
