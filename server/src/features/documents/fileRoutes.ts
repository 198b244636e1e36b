import multipart from '@fastify/multipart';
import {
  documentSchema,
  MAX_FILE_BYTES,
} from '@flight-school/domain/documents';
import { idParamsSchema } from '@flight-school/domain/fields';
import type { FastifyRequest } from 'fastify';
import { buffer } from 'node:stream/consumers';
import { digest } from '../../digest';
import type { Api, Feature } from '../../http/api';
import { invalid, Refusal } from '../../refusal';
import type { Services } from '../../services';
import { getOwnDocument } from './documents';
import { attachFile, checkFile, detachFile, readFile } from './files';

const MAX_FRAMING_BYTES = 64 * 1024;

const tooLarge = (): Refusal =>
  new Refusal(413, {
    code: 'too_large',
    message: 'The file must be at most 10 MB',
  });

function malformed(): never {
  throw invalid('Send one file as multipart/form-data');
}

async function receiveFile(request: FastifyRequest): Promise<Buffer> {
  const announced = Number(request.headers['content-length']);
  if (announced > MAX_FILE_BYTES + MAX_FRAMING_BYTES) {
    throw tooLarge();
  }
  const { file } = (await request.file().catch(malformed)) ?? malformed();
  const content = await buffer(file).catch(malformed);
  if (file.truncated) {
    throw tooLarge();
  }
  return content;
}

async function addUploadRoute(api: Api, services: Services): Promise<void> {
  await api.register(multipart, {
    limits: { fileSize: MAX_FILE_BYTES, parts: 10, fieldSize: 1024 },
    throwFileSizeLimit: false,
  });

  api.put(
    '/documents/:id/file',
    {
      schema: {
        summary: "Attach or replace my document's PDF, JPEG or PNG",
        'x-access': 'member',
        consumes: ['multipart/form-data'],
        params: idParamsSchema,
        response: { 200: documentSchema },
      },
    },
    async request => {
      const { user, params } = request;
      await getOwnDocument(await services.view(), user, params.id);
      const file = await checkFile(await receiveFile(request));
      // What a repeat under the same Idempotency-Key is compared with.
      request.body = digest(file.content);
      return request.write(unit => attachFile(unit, user, params.id, file));
    },
  );
}

export const documentFileRoutes: Feature = async (api, services) => {
  // In a scope of its own, or every route would take a form for an empty body.
  await api.register(scope => addUploadRoute(scope, services));

  api.get(
    '/documents/:id/file',
    {
      schema: {
        summary: "Download a document's file, as its owner or staff",
        'x-access': 'member',
        params: idParamsSchema,
      },
    },
    async ({ user, params }, reply) => {
      const { name, mediaType, content } = await services.snapshot(view =>
        readFile(view, user, params.id),
      );
      return reply
        .type(mediaType)
        .header('content-disposition', `attachment; filename="${name}"`)
        .send(content);
    },
  );

  api.delete(
    '/documents/:id/file',
    {
      schema: {
        summary: "Remove my document's file",
        'x-access': 'member',
        params: idParamsSchema,
        response: { 200: documentSchema },
      },
    },
    request =>
      request.write(unit => detachFile(unit, request.user, request.params.id)),
  );
};
