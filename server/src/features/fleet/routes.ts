import {
  aircraftChangesSchema,
  aircraftSchema,
  newAircraftSchema,
} from '@flight-school/domain/aircraft';
import { idParamsSchema, pageOf } from '@flight-school/domain/fields';
import type { Feature } from '../../http/api';
import { listAircraft } from './aircraft';
import { addAircraft, changeAircraft } from './changeFleet';

export const fleetRoutes: Feature = (api, services) => {
  api.get(
    '/staff/aircraft',
    {
      schema: {
        summary: 'The whole fleet',
        response: { 200: pageOf(aircraftSchema) },
      },
    },
    async () => ({
      items: await listAircraft(await services.view()),
      nextCursor: null,
    }),
  );

  api.post(
    '/staff/aircraft',
    {
      schema: {
        summary: 'Add an aircraft',
        body: newAircraftSchema,
        response: { 201: aircraftSchema },
      },
    },
    request => request.write(unit => addAircraft(unit, request.body)),
  );

  api.patch(
    '/staff/aircraft/:id',
    {
      schema: {
        summary: 'Change or deactivate an aircraft',
        params: idParamsSchema,
        body: aircraftChangesSchema,
        response: { 200: aircraftSchema },
      },
    },
    request =>
      request.write(unit =>
        changeAircraft(unit, request.params.id, request.body),
      ),
  );
};
