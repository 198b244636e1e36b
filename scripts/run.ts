import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

/** Runs a program and returns what it printed. A failure throws with all its output. */
export async function run(
  program: string,
  args: string[],
  { input, ...options }: SpawnOptions & { input?: string } = {},
): Promise<string> {
  const child = spawn(program, args, {
    stdio: [input === undefined ? 'ignore' : 'pipe', 'pipe', 'pipe'],
    ...options,
  });
  let output = '';
  let errors = '';
  child.stdout?.setEncoding('utf8').on('data', text => (output += text));
  child.stderr?.setEncoding('utf8').on('data', text => (errors += text));
  // A program that fails before reading its input is reported by its exit code.
  child.stdin?.on('error', () => {}).end(input);
  const [status] = await once(child, 'close');
  if (status !== 0) {
    throw new Error(`${program} ${args.join(' ')} failed\n${output}${errors}`);
  }
  return output;
}
