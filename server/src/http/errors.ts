import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { DatabaseUnavailable } from '../db/engine';
import { invalid, notFound, Refusal } from '../refusal';

const SHOWN_ISSUES = 5;

function toRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  if (error instanceof DatabaseUnavailable) {
    return new Refusal(503, {
      code: 'unavailable',
      message:
        "The school's database cannot be reached or is full. Try again shortly",
    });
  }
  if (error.validation) {
    const issues = error.validation.slice(0, SHOWN_ISSUES).map(issue => {
      const field = issue.instancePath.slice(1) || error.validationContext;
      return `${field}: ${issue.message}`;
    });
    return invalid(issues.join('; '));
  }
  const status = error.statusCode ?? 500;
  if (status === 413) {
    return new Refusal(413, {
      code: 'too_large',
      message: 'The request is too large',
    });
  }
  if (status < 500) {
    return status === 404 ? notFound('route') : invalid(error.message);
  }
  return new Refusal(500, {
    code: 'internal',
    message: 'Something went wrong on the server',
  });
}

/** Answers every failure as `{code, message}`. */
export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, problem } = toRefusal(error);
  if (status >= 500) {
    request.log.error({ err: error, route: request.routeOptions.url });
  }
  reply.code(status).send(problem);
}
