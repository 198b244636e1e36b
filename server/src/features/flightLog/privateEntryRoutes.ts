import { idParamsSchema } from '@flight-school/domain/fields';
import {
  logEntrySchema,
  privateFlightSchema,
} from '@flight-school/domain/flightLog';
import type { Feature } from '../../http/api';
import {
  addPrivateEntry,
  changePrivateEntry,
  deletePrivateEntry,
} from './privateEntries';

export const privateEntryRoutes: Feature = api => {
  api.post(
    '/log/private',
    {
      schema: {
        summary: 'Log a flight made elsewhere, which only I see',
        'x-access': ['pilot', 'instructor'],
        body: privateFlightSchema,
        response: { 201: logEntrySchema },
      },
    },
    request =>
      request.write(unit => addPrivateEntry(unit, request.user, request.body)),
  );

  api.put(
    '/log/private/:id',
    {
      schema: {
        summary: 'Change one of my private entries',
        'x-access': 'member',
        params: idParamsSchema,
        body: privateFlightSchema,
        response: { 200: logEntrySchema },
      },
    },
    request =>
      request.write(unit =>
        changePrivateEntry(unit, request.user, request.params.id, request.body),
      ),
  );

  api.delete(
    '/log/private/:id',
    {
      schema: {
        summary: 'Delete one of my private entries',
        'x-access': 'member',
        params: idParamsSchema,
        response: { 200: logEntrySchema },
      },
    },
    request =>
      request.write(unit =>
        deletePrivateEntry(unit, request.user, request.params.id),
      ),
  );
};
