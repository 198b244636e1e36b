import type {
  ConnectionError,
  FastifyError,
  FastifyReply,
  FastifyRequest,
} from 'fastify';
import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { DatabaseUnavailable } from '../db/engine';
import { invalid, notFound, Refusal } from '../refusal';

const SHOWN_ISSUES = 5;
// Some of Fastify's messages repeat the request.
const MAX_MESSAGE_LENGTH = 200;

const tooLarge = (status: number): Refusal =>
  new Refusal(status, {
    code: 'too_large',
    message: 'The request is too large',
  });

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
    return tooLarge(status);
  }
  if (status === 415) {
    return invalid('Content-Type: Send the body as application/json');
  }
  if (status < 500) {
    return status === 404
      ? notFound('route')
      : invalid(error.message.slice(0, MAX_MESSAGE_LENGTH));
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

/** The same for what Node turns down before there is a request. */
export function answerClientError(
  error: ConnectionError,
  socket: Socket,
): void {
  // A request that timed out was not refused, so the app must see a lost connection.
  if (socket.writable && error.code?.startsWith('HPE_')) {
    const { status, problem } =
      error.code === 'HPE_HEADER_OVERFLOW'
        ? tooLarge(431)
        : invalid('The request is not valid HTTP');
    const body = JSON.stringify(problem);
    socket.write(
      [
        `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
        'connection: close',
        'content-type: application/json',
        `content-length: ${body.length}`,
        '',
        body,
      ].join('\r\n'),
    );
  }
  socket.destroy();
}
