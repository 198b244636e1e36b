import { OperatorError } from '../operatorError';

const PROGRESS_EVERY_MS = 1000;

type ShowProgress = (done: number, total?: number) => void;

function progressLines(): ShowProgress {
  let shownAt = performance.now();
  return (done, total) => {
    if (performance.now() - shownAt >= PROGRESS_EVERY_MS) {
      shownAt = performance.now();
      console.error(total ? `${done} of ${total} rows` : `${done} rows`);
    }
  };
}

/** For commands that work through a file: long work shows progress, and a bad path gets one line. */
export async function workOnFile(
  file: string,
  work: (showProgress: ShowProgress) => Promise<void>,
): Promise<void> {
  try {
    await work(progressLines());
  } catch (error) {
    const { syscall, message } = error as NodeJS.ErrnoException;
    throw ['open', 'stat', 'read', 'write', 'rename'].includes(syscall ?? '')
      ? new OperatorError(`Cannot use ${file} (${message}).`)
      : error;
  }
}
