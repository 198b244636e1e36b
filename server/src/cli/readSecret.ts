import { OperatorError } from '../operatorError';

/** From the environment, or else from a prompt that does not echo. */
export async function readSecret(
  variable: string,
  question: string,
): Promise<string> {
  const given = process.env[variable];
  if (given) {
    return given;
  }
  if (!process.stdin.isTTY) {
    throw new OperatorError(`Set ${variable}, or run this in a terminal.`);
  }
  const { default: askHidden } = await import('@inquirer/password');
  return askHidden({ message: question, mask: true });
}
