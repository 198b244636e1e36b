import {
  deletionRequestSchema,
  deletionReviewSchema,
  ownDeletionSchema,
} from '@flight-school/domain/deletion';
import {
  DONE,
  doneSchema,
  idParamsSchema,
  pageOf,
  pageQuerySchema,
} from '@flight-school/domain/fields';
import { HOUR_MS } from '@flight-school/domain/time';
import type { Api, Feature } from '../../http/api';
import { repeatWhileServing } from '../../http/jobs';
import type { Services } from '../../services';
import { deleteAccount } from './deleteAccount';
import {
  dropRequest,
  listRequests,
  readOwnRequest,
  requestDeletion,
} from './requests';
import { reviewRequest } from './review';
import { sweepForLeavers } from './sweep';

const SWEEP_PAUSE_MS = 1000;

function addMemberRoutes(api: Api, services: Services): void {
  const own = {
    'x-access': 'member',
    response: { 200: ownDeletionSchema },
  } as const;

  api.get(
    '/me/deletion',
    { schema: { summary: 'When I asked to delete my account', ...own } },
    async ({ user }) => readOwnRequest(await services.view(), user.id),
  );

  api.put(
    '/me/deletion',
    { schema: { summary: 'Ask staff to delete my account', ...own } },
    request => request.write(unit => requestDeletion(unit, request.user)),
  );

  api.delete(
    '/me/deletion',
    { schema: { summary: 'Withdraw my request for deletion', ...own } },
    request => request.write(unit => dropRequest(unit, request.user.id)),
  );
}

function keepSweeping(api: Api, services: Services): void {
  // A crash may have come between a sweep and the emptying of the log.
  let isLogClean = false;
  repeatWhileServing(api, SWEEP_PAUSE_MS, async () => {
    if ((await sweepForLeavers(services)) || !isLogClean) {
      isLogClean = services.database.emptyLog();
    }
  });
  // For smaller erasures, such as a guest's details.
  repeatWhileServing(api, HOUR_MS, async () => (isLogClean = false));
}

function addStaffRoutes(api: Api, services: Services): void {
  api.get(
    '/staff/deletions',
    {
      schema: {
        summary: 'Who asked to be deleted, oldest request first',
        querystring: pageQuerySchema,
        response: { 200: pageOf(deletionRequestSchema) },
      },
    },
    async ({ query }) => listRequests(await services.view(), query),
  );

  api.get(
    '/staff/deletions/:id',
    {
      schema: {
        summary: "What deleting this member's account would affect",
        params: idParamsSchema,
        response: { 200: deletionReviewSchema },
      },
    },
    ({ user, params }) =>
      services.snapshot(view => reviewRequest(view, user, params.id)),
  );

  api.post(
    '/staff/deletions/:id/carry-out',
    {
      schema: {
        summary: 'Delete the account of a member who asked for it, for good',
        params: idParamsSchema,
        response: { 200: doneSchema },
      },
    },
    async request => {
      await request.write(unit =>
        deleteAccount(unit, request.user, request.params.id),
      );
      return DONE;
    },
  );
}

export const deletionRoutes: Feature = (api, services) => {
  addMemberRoutes(api, services);
  addStaffRoutes(api, services);
  keepSweeping(api, services);
};
