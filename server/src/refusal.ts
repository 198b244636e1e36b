import type { Problem } from '@flight-school/domain/problem';

/** A request that the rules turn down. Thrown in a write, it undoes that write. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly problem: Problem,
  ) {
    super(problem.message);
  }
}

export const invalid = (message: string): Refusal =>
  new Refusal(400, { code: 'invalid', message });

export const forbidden = (message: string, code = 'forbidden'): Refusal =>
  new Refusal(403, { code, message });

export const notFound = (what: string): Refusal =>
  new Refusal(404, { code: 'not_found', message: `No such ${what}` });

export const wrongStatus = (message: string): Refusal =>
  new Refusal(409, { code: 'wrong_status', message });

export const brokenRule = (code: string, message: string): Refusal =>
  new Refusal(422, { code, message });

export const tooManyRequests = (message: string): Refusal =>
  new Refusal(429, { code: 'too_many_requests', message });

/** Throws what a domain rule found, if anything. */
export function refuseIf(problem: Problem | null): void {
  if (problem) {
    throw new Refusal(422, problem);
  }
}

export function found<Value>(value: Value | undefined, what: string): Value {
  if (value === undefined) {
    throw notFound(what);
  }
  return value;
}
