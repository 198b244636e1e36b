import type { FastifyError } from 'fastify';
import { invalid, notFound, Refusal } from '../refusal';
import type { Api } from './api';

const SHOWN_ISSUES = 5;

function toRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) {
    return error;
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

export function answerErrors(api: Api): void {
  api.setErrorHandler<FastifyError>((error, request, reply) => {
    const { status, problem } = toRefusal(error);
    if (status >= 500) {
      request.log.error({ err: error, route: request.routeOptions.url });
    }
    return reply.code(status).send(problem);
  });
  api.setNotFoundHandler(() => {
    throw notFound('route');
  });
}
