import { directorySchema } from '@flight-school/domain/directory';
import { pageOf } from '@flight-school/domain/fields';
import {
  schoolChangesSchema,
  schoolSchema,
  schoolSettingsSchema,
} from '@flight-school/domain/school';
import { z } from 'zod';
import type { Feature } from '../../http/api';
import { invalid } from '../../refusal';
import { listAircraft } from '../fleet/aircraft';
import { listInstructors } from '../people/lists';
import { listExercises } from '../training/exercises';
import { saveSchool } from './school';

export const schoolRoutes: Feature = (api, services) => {
  api.get(
    '/school',
    {
      schema: {
        summary: "The school's name, zone and hours",
        'x-access': 'guest',
        response: { 200: schoolSchema },
      },
    },
    async () => (await services.view()).school,
  );

  api.patch(
    '/staff/school',
    {
      schema: {
        summary: "Change the school's settings",
        body: schoolChangesSchema,
        response: { 200: schoolSchema },
      },
    },
    request =>
      request.write(async ({ db, school }) => {
        const changed = { ...school, ...request.body };
        const [issue] =
          schoolSettingsSchema.safeParse(changed).error?.issues ?? [];
        if (issue) {
          throw invalid(`${issue.path.join('/')}: ${issue.message}`);
        }
        await saveSchool(db, changed);
        return changed;
      }),
  );

  // A phone's JavaScript engine cannot list them.
  api.get(
    '/staff/time-zones',
    {
      schema: {
        summary: 'The time zones to choose from',
        response: { 200: pageOf(z.string()) },
      },
    },
    async () => ({
      items: Intl.supportedValuesOf('timeZone'),
      nextCursor: null,
    }),
  );

  api.get(
    '/directory',
    {
      schema: {
        summary: 'Aircraft, instructors and exercises',
        'x-access': 'member',
        response: { 200: directorySchema },
      },
    },
    async () => {
      const view = await services.view();
      return {
        aircraft: await listAircraft(view),
        instructors: await listInstructors(view),
        exercises: await listExercises(view),
      };
    },
  );
};
