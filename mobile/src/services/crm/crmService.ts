import type { Edit } from '@flight-school/domain/crmEdits';
import {
  editResultsSchema,
  feedSchema,
  syncStatusSchema,
  type DemoTrouble,
  type EditResult,
  type Feed,
  type HaltChoice,
  type SyncStatus,
} from '@flight-school/domain/crmSync';

/** Resolves with the reply's body. A refusal rejects with an error that has the HTTP `status`. */
export type Transport = (request: {
  method: 'GET' | 'POST';
  url: string;
  data?: object;
}) => Promise<unknown>;

export interface CrmService {
  sendEdits(edits: Edit[]): Promise<EditResult[]>;
  retryEdits(ids: string[]): Promise<unknown>;
  discardEdits(ids: string[]): Promise<unknown>;
  readFeed(cursor: string | null): Promise<Feed>;
  readStatus(): Promise<SyncStatus>;
  compareWithCrm(): Promise<unknown>;
  resolveHalt(choice: HaltChoice): Promise<unknown>;
  armDemoTrouble(trouble: DemoTrouble): Promise<unknown>;
}

export function createCrmService(transport: Transport): CrmService {
  const get = (url: string): Promise<unknown> =>
    transport({ method: 'GET', url });
  const post = (url: string, data: object): Promise<unknown> =>
    transport({ method: 'POST', url, data });

  return {
    sendEdits: async edits =>
      editResultsSchema.parse(await post('/staff/sync', { edits })).results,
    retryEdits: ids => post('/staff/sync/retry', { ids }),
    discardEdits: ids => post('/staff/sync/discard', { ids }),
    readFeed: async cursor =>
      feedSchema.parse(
        await get(`/staff/sync?cursor=${encodeURIComponent(cursor ?? '')}`),
      ),
    readStatus: async () =>
      syncStatusSchema.parse(await get('/staff/crm/status')),
    compareWithCrm: () => post('/staff/crm/refresh', {}),
    resolveHalt: choice => post('/staff/crm/resolve-halt', { choice }),
    armDemoTrouble: trouble => post('/staff/crm/demo-trouble', { trouble }),
  };
}
