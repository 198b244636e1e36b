import type { FastifyReply } from 'fastify';

/** Sends a body that is JSON already, past the route's response schema. */
export function sendJson(reply: FastifyReply, json: string): void {
  reply.type('application/json; charset=utf-8').send(json);
}
