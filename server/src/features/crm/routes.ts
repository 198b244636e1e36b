import { editBatchSchema, editIdsSchema } from '@flight-school/domain/crmEdits';
import {
  demoTroubleSchema,
  editResultsSchema,
  feedQuerySchema,
  feedSchema,
  haltChoiceSchema,
  syncStatusSchema,
  type SyncStatus,
} from '@flight-school/domain/crmSync';
import { doneSchema } from '@flight-school/domain/fields';
import type { FastifyRequest } from 'fastify';
import { tokenOf } from '../../http/access';
import type { Api, Feature } from '../../http/api';
import { repeatWhileServing } from '../../http/jobs';
import { sendJson } from '../../http/sendJson';
import type { Services, Unit } from '../../services';
import { requireStillSignedIn } from '../auth/sessions';
import { chooseConnector, createCrmSync, type CrmSync } from './crmSync';
import { readFeedJson } from './feed';
import { crmUnreachable, resolveHalt } from './halt';
import { takePollTurn } from './inbound/reader';
import { acceptEdits, discardEdits, retryEdits } from './outbox/intake';
import { readResults } from './outbox/results';
import { armTrouble } from './standIn/demoCrm';
import { StandInCrm } from './standIn/standInCrm';
import { readStatus } from './status';

const MAX_BATCH_BYTES = 1024 * 1024;
const TICK_MS = 1000;
const DONE = { done: true } as const;

/**
 * Services whose writes hold only while the caller is still signed in as staff. They
 * ignore the Idempotency-Key: edits have ids of their own, and a halt ends once.
 */
const actingFor = (request: FastifyRequest, services: Services): Services => ({
  ...services,
  write: work =>
    services.write(async unit => {
      await requireStillSignedIn(unit, tokenOf(request), request.user);
      return work(unit);
    }),
});

function addEditRoutes(api: Api, services: Services, sync: CrmSync): void {
  api.post(
    '/staff/sync',
    {
      bodyLimit: MAX_BATCH_BYTES,
      schema: {
        summary: 'Send edits, or ask about and retry edits sent before',
        body: editBatchSchema,
        response: { 200: editResultsSchema },
      },
    },
    async request => {
      const { worker, waitMs } = sync;
      const receipts = await actingFor(request, services).write(unit =>
        acceptEdits(unit, request.user.id, request.body.edits),
      );
      worker.wake();
      const ids = receipts.flatMap(item => ('edit' in item ? item.id : []));
      await worker.waitFor(ids, waitMs);
      return {
        results: await services.snapshot(view => readResults(view, receipts)),
      };
    },
  );

  api.get(
    '/staff/sync',
    {
      schema: {
        summary: 'Records that changed after a cursor',
        querystring: feedQuerySchema,
        response: { 200: feedSchema },
      },
    },
    async ({ query }, reply) =>
      sendJson(reply, await readFeedJson(await services.view(), query.cursor)),
  );

  function addEditAction(
    url: string,
    summary: string,
    act: (unit: Unit, ids: string[]) => Promise<void>,
  ): void {
    api.post(
      url,
      {
        schema: { summary, body: editIdsSchema, response: { 200: doneSchema } },
      },
      async request => {
        const { ids } = request.body;
        await actingFor(request, services).write(unit => act(unit, ids));
        sync.worker.wake();
        await sync.worker.waitFor(ids, sync.waitMs);
        return DONE;
      },
    );
  }
  addEditAction('/staff/sync/retry', 'Retry failed edits', retryEdits);
  addEditAction('/staff/sync/discard', 'Give up edits', discardEdits);
}

function addConnectionRoutes(
  api: Api,
  services: Services,
  sync: CrmSync,
): void {
  const response = { 200: syncStatusSchema };
  const status = (): Promise<SyncStatus> =>
    readStatus(services.database.read, sync.link?.connector);

  api.get(
    '/staff/crm/status',
    { schema: { summary: 'The CRM, and what waits or failed', response } },
    status,
  );

  api.post(
    '/staff/crm/refresh',
    { schema: { summary: 'Compare with the CRM now', response } },
    async request => {
      await actingFor(request, services).write(takePollTurn);
      const failure = await sync.reader?.poll('everything');
      sync.worker.wake();
      if (failure && failure.code !== 'halted') {
        throw crmUnreachable(failure.message);
      }
      return status();
    },
  );

  api.post(
    '/staff/crm/resolve-halt',
    {
      schema: {
        summary: 'Remove or keep the records that are missing from the CRM',
        body: haltChoiceSchema,
        response,
      },
    },
    async request => {
      const { choice } = request.body;
      await resolveHalt(actingFor(request, services), sync.link, choice);
      sync.worker.wake();
      return status();
    },
  );
}

function addDemoRoute(api: Api, crm: StandInCrm): void {
  api.post(
    '/staff/crm/demo-trouble',
    {
      schema: {
        summary: 'Make the next edit fail, or meet a conflict',
        body: demoTroubleSchema,
        response: { 200: doneSchema },
      },
    },
    async ({ body }) => {
      armTrouble(crm, body.trouble);
      return DONE;
    },
  );
}

function runInBackground(api: Api, services: Services, sync: CrmSync): void {
  const pollMs = services.settings.CRM_POLL_SECONDS * 1000;
  repeatWhileServing(api, TICK_MS, () => sync.worker.tick());
  repeatWhileServing(api, Math.min(pollMs, TICK_MS), async () =>
    sync.reader?.pollIfDue(),
  );
  api.addHook('preClose', async () => {
    sync.reader?.stop();
    await sync.worker.stop(sync.waitMs);
  });
}

export const crmRoutes: Feature = async (api, services) => {
  const sync =
    services.crmSync ??
    createCrmSync(services, await chooseConnector(services), api.log);
  addEditRoutes(api, services, sync);
  addConnectionRoutes(api, services, sync);
  runInBackground(api, services, sync);

  const crm = sync.link?.connector;
  if (crm instanceof StandInCrm && (await services.view()).school.demo) {
    addDemoRoute(api, crm);
  }
};
