import {
  documentInputSchema,
  documentSchema,
  medicalQuerySchema,
  medicalSchema,
} from '@flight-school/domain/documents';
import {
  idParamsSchema,
  memberPageQuerySchema,
  pageOf,
} from '@flight-school/domain/fields';
import type { Feature } from '../../http/api';
import {
  addDocument,
  deleteDocument,
  getDocument,
  listDocuments,
  replaceDocument,
} from './documents';
import { documentFileRoutes } from './fileRoutes';
import { readMedicalStatus } from './medical';

export const documentsRoutes: Feature = async (api, services) => {
  api.get(
    '/documents',
    {
      schema: {
        summary: "My documents, or for staff a member's, first to expire first",
        'x-access': 'member',
        querystring: memberPageQuerySchema,
        response: { 200: pageOf(documentSchema) },
      },
    },
    async ({ user, query }) =>
      listDocuments(await services.view(), user, query),
  );

  api.post(
    '/documents',
    {
      schema: {
        summary: 'Add a document of mine',
        'x-access': 'member',
        body: documentInputSchema,
        response: { 201: documentSchema },
      },
    },
    request =>
      request.write(unit => addDocument(unit, request.user, request.body)),
  );

  api.get(
    '/documents/medical',
    {
      schema: {
        summary: 'Whether a member has a medical that is valid on a date',
        'x-access': 'member',
        querystring: medicalQuerySchema,
        response: { 200: medicalSchema },
      },
    },
    async ({ user, query: { userId = user.id, date } }) => ({
      status: await readMedicalStatus(
        await services.view(),
        user,
        userId,
        date,
      ),
    }),
  );

  api.get(
    '/documents/:id',
    {
      schema: {
        summary: 'One document',
        'x-access': 'member',
        params: idParamsSchema,
        response: { 200: documentSchema },
      },
    },
    async ({ user, params }) =>
      getDocument(await services.view(), user, params.id),
  );

  api.put(
    '/documents/:id',
    {
      schema: {
        summary: "Replace my document's details, keeping its file",
        'x-access': 'member',
        params: idParamsSchema,
        body: documentInputSchema,
        response: { 200: documentSchema },
      },
    },
    request =>
      request.write(unit =>
        replaceDocument(unit, request.user, request.params.id, request.body),
      ),
  );

  api.delete(
    '/documents/:id',
    {
      schema: {
        summary: 'Delete my document, with its file and reminders',
        'x-access': 'member',
        params: idParamsSchema,
        response: { 200: documentSchema },
      },
    },
    request =>
      request.write(unit =>
        deleteDocument(unit, request.user, request.params.id),
      ),
  );

  await documentFileRoutes(api, services);
};
