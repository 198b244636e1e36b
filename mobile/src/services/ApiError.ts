import type { Problem } from '@flight-school/domain/problem';

/** A refusal by the server, or `offline` or `timeout` when it gave no answer. */
export class ApiError extends Error {
  readonly problem: Problem;
  readonly status: number | null;

  constructor(problem: Problem, status: number | null = null) {
    super(problem.message);
    this.problem = problem;
    this.status = status;
  }
}

export const offlineError = (): ApiError =>
  new ApiError({ code: 'offline', message: 'The server cannot be reached' });

export const problemOf = (error: unknown): Problem | null =>
  error instanceof ApiError ? error.problem : null;

/** True when the server understood and said no, so that a retry cannot help. */
export const isRefusal = (error: unknown): boolean =>
  error instanceof ApiError &&
  error.status !== null &&
  error.status >= 400 &&
  error.status < 500 &&
  error.status !== 429 &&
  error.problem.code !== 'unavailable';
