import { stationSchema } from '@flight-school/domain/school';
import { metarSchema } from '@flight-school/domain/weather';
import { z } from 'zod';
import type { Feature } from '../../http/api';
import { sampleMetar } from './sampleMetar';
import { sourceAt } from './source';

export const weatherRoutes: Feature = (api, services) => {
  const { METAR_URL } = services.settings;
  const source = METAR_URL
    ? sourceAt(METAR_URL, (err, station) =>
        api.log.warn({ err, station }, 'The weather source failed'),
      )
    : undefined;

  api.get(
    '/weather/metar',
    {
      schema: {
        summary: "A station's latest report; 204 when the source gives none",
        'x-access': 'member',
        querystring: z.object({ station: stationSchema.optional() }),
        response: { 200: metarSchema, 204: z.undefined() },
      },
    },
    async ({ query }, reply) => {
      const { school, now } = await services.view();
      const station = query.station ?? school.station;
      const ask = source ?? (school.demo && sampleMetar);
      return (await ask?.(station, now)) ?? reply.code(204).send(undefined);
    },
  );
};
