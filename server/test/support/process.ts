import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const SOURCE = fileURLToPath(new URL('../../src/cli/main.ts', import.meta.url));
// Vitest's global setup bundles the command, which then starts many times faster.
const COMMAND = process.env.TEST_COMMAND
  ? [process.env.TEST_COMMAND]
  : ['--import', import.meta.resolve('tsx'), SOURCE];

function launch(nodeArgs, env) {
  const child = spawn(process.execPath, nodeArgs, {
    env: { PATH: process.env.PATH, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', chunk => (output.stdout += chunk));
  child.stderr.on('data', chunk => (output.stderr += chunk));
  const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
  return { child, output, ended };
}

/** Runs `flight-school ...args` to its end. Resolves to `{ code, stdout, stderr }`. */
export const runCommand = (args, env) =>
  launch([...COMMAND, ...args], env).ended;

/** `flight-school serve` as a process of its own, on the real clock. */
export const spawnServer = (env, command = 'serve') =>
  spawnListener([...COMMAND, command], env);

/** Starts Node and waits until it prints a loopback address. */
export async function spawnListener(nodeArgs, env) {
  const { child, output, ended } = launch(nodeArgs, { PORT: '0', ...env });
  const origin = await new Promise((resolve, reject) => {
    child.stdout.on('data', () => {
      const [address] = /http:\/\/127\.0\.0\.1:\d+/.exec(output.stdout) ?? [];
      if (address) {
        resolve(address);
      }
    });
    ended.then(({ stderr }) =>
      reject(new Error(`The server ended: ${stderr}`)),
    );
  });
  return {
    origin,
    pid: child.pid,
    output,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}
