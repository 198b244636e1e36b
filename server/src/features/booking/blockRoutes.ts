import {
  blockSchema,
  newBlockSchema,
  placedBlockSchema,
} from '@flight-school/domain/blocks';
import {
  idParamsSchema,
  pageOf,
  pageQuerySchema,
} from '@flight-school/domain/fields';
import type { Feature } from '../../http/api';
import { createBlock, liftBlock, listCurrentBlocks } from './blocks';

export const blockRoutes: Feature = (api, services) => {
  api.get(
    '/blocks',
    {
      schema: {
        summary: 'Blocks that have not ended, earliest first',
        'x-access': ['instructor', 'staff'],
        querystring: pageQuerySchema,
        response: { 200: pageOf(blockSchema) },
      },
    },
    async ({ query }) => listCurrentBlocks(await services.view(), query),
  );

  api.post(
    '/blocks',
    {
      schema: {
        summary: 'Close an aircraft, an instructor or the whole school',
        'x-access': ['instructor', 'staff'],
        body: newBlockSchema,
        response: { 201: placedBlockSchema },
      },
    },
    request =>
      request.write(unit => createBlock(unit, request.user, request.body)),
  );

  api.delete(
    '/blocks/:id',
    {
      schema: {
        summary: 'Lift a block',
        'x-access': ['instructor', 'staff'],
        params: idParamsSchema,
        response: { 200: blockSchema },
      },
    },
    request =>
      request.write(unit => liftBlock(unit, request.user, request.params.id)),
  );
};
