import {
  differenceOf,
  editSchema,
  type Edit,
  type FieldValues,
} from '@flight-school/domain/crmEdits';
import { titleOf } from '@flight-school/domain/crmRecords';
import { createTurns } from '@flight-school/domain/turns';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  createCrmService,
  type Transport,
} from '../../services/crm/crmService';
import type { CrmData, CrmState, Link } from './crmState';
import { EditQueue, isUnsent, type QueueEntry } from './editQueue';
import type { KeyValueStorage } from './jsonFolder';
import { noRecords, RecordCache } from './recordCache';
import { runSyncRound, type Account } from './syncRound';
import { conflictNotices, overlay, unsentChanges } from './views';

interface CrmStoreParts {
  storage: KeyValueStorage;
  /** Where an account's storage keys begin. */
  homeOf(accountId: string): string;
  transport: Transport;
  newId(): string;
  /** An ISO instant, for display only. */
  now(): string;
}

interface OpenAccount extends Account {
  loaded: Promise<void>;
  syncing: Promise<void> | null;
  syncAgain: boolean;
}

const blank = (accountId: string | null): CrmData => ({
  accountId,
  ready: false,
  syncing: false,
  link: 'ok',
  syncedAt: null,
  status: null,
  records: noRecords(),
  unsent: [],
  notices: [],
});

class RequestFailure extends Error {
  constructor(readonly link: Link) {
    super(`The server did not take the request: ${link}`);
  }
}

function linkAfter({ status }: { status?: number | null }): Link {
  const refusals: Record<number, Link> = {
    401: 'signed_out',
    403: 'forbidden',
  };
  return status ? (refusals[status] ?? 'failed') : 'offline';
}

function shownData({ queue, cache }: Account): Partial<CrmData> {
  const entries = queue.entries();
  return {
    records: overlay(cache.records, entries),
    unsent: unsentChanges(entries),
    // Before the records have loaded, each would seem deleted.
    notices: cache.checkpoint.cursor
      ? conflictNotices(entries, cache.records)
      : [],
    status: cache.checkpoint.status,
    syncedAt: cache.checkpoint.syncedAt,
  };
}

const failedOf = (queue: EditQueue, recordId: string): QueueEntry[] =>
  queue.of(recordId).filter(({ state }) => state === 'error');

export function createCrmStore(parts: CrmStoreParts): StoreApi<CrmState> {
  const { storage, homeOf, transport, newId, now } = parts;
  let current: OpenAccount | null = null;
  const inTurn = createTurns();

  function show(account: Account, data: Partial<CrmData>): void {
    if (account === current) {
      store.setState(data);
    }
  }

  function openAccount(accountId: string): OpenAccount {
    const queue = new EditQueue(storage, homeOf(accountId));
    const cache = new RecordCache(storage, homeOf(accountId));
    const assertOpen = (): void => {
      if (account !== current) {
        throw new Error('The account was closed');
      }
    };
    const account: OpenAccount = {
      queue,
      cache,
      syncing: null,
      syncAgain: false,
      loaded: inTurn(async () => {
        await queue.load();
        await cache.load().catch(() => cache.clear());
        show(account, { ...shownData(account), ready: true });
      }),
      service: createCrmService(async request => {
        assertOpen();
        return transport(request).catch(error => {
          throw new RequestFailure(linkAfter(error));
        });
      }),
      async change(work) {
        assertOpen();
        await inTurn(() => account.loaded.then(work)).finally(() =>
          show(account, shownData(account)),
        );
      },
    };
    return account;
  }

  async function changeQueue(
    work: (queue: EditQueue) => Promise<void>,
  ): Promise<void> {
    if (!current) {
      throw new Error('No staff account is open');
    }
    const { queue } = current;
    await current.change(() => work(queue));
  }

  async function save(draft: Omit<Edit, 'id'>, title: string): Promise<void> {
    const edit = editSchema.parse({ ...draft, id: newId() });
    await changeQueue(async queue => {
      // The new edit may be what a refused one was waiting for.
      await queue.mark(failedOf(queue, edit.recordId), { state: 'sent' });
      await queue.add(edit, title, now());
    });
  }

  async function saveDifference(
    target: Pick<Edit, 'entity' | 'recordId'>,
    seen: FieldValues,
    wanted: Partial<FieldValues>,
    title: string,
  ): Promise<void> {
    const difference = differenceOf(seen, wanted);
    if (Object.keys(difference.changes).length > 0) {
      await save({ ...target, op: 'update', ...difference }, title);
    }
  }

  async function syncUntilQuiet(account: OpenAccount): Promise<void> {
    let link: Link = 'ok';
    show(account, { syncing: true });
    do {
      account.syncAgain = false;
      try {
        await account.loaded;
        await runSyncRound(account, now);
        link = 'ok';
      } catch (error) {
        link = error instanceof RequestFailure ? error.link : 'failed';
      }
      if (link === 'forbidden') {
        await account
          .change(() => account.cache.clear())
          .catch(() => undefined);
      }
    } while (account.syncAgain);
    account.syncing = null;
    show(account, { syncing: false, link });
  }

  const store = createStore<CrmState>()((set, get) => ({
    ...blank(null),

    async create(entity, fields) {
      const recordId = newId();
      const changes = fields as FieldValues;
      await save(
        { entity, op: 'create', recordId, base: {}, changes },
        titleOf(fields),
      );
      return recordId;
    },

    update: (entity, seen, fields) =>
      saveDifference(
        { entity, recordId: seen.id },
        seen,
        fields,
        titleOf({ ...seen, ...fields }),
      ),

    retry: recordId =>
      changeQueue(queue =>
        queue.mark(failedOf(queue, recordId), { state: 'queued' }),
      ),

    discard: recordId =>
      changeQueue(queue =>
        // Newest first, so that an interruption leaves no edit without the one it rests on.
        queue.mark(queue.of(recordId).filter(isUnsent).reverse(), {
          state: 'discarded',
        }),
      ),

    async applyMineAgain(notice) {
      const { entity, recordId, theirs, mine, title } = notice;
      if (!theirs) {
        throw new Error('A record deleted in the CRM is never recreated');
      }
      const unsent = get().unsent.find(change => change.recordId === recordId);
      const seen = { ...theirs, ...unsent?.mine };
      await saveDifference({ entity, recordId }, seen, mine, title);
      await get().dismiss(notice);
    },

    dismiss: ({ editIds, recordId }) =>
      changeQueue(queue =>
        queue.remove(
          queue.of(recordId).filter(({ edit }) => editIds.includes(edit.id)),
        ),
      ),

    async sync() {
      const account = current;
      if (account) {
        account.syncAgain = true;
        account.syncing ??= Promise.resolve(account).then(syncUntilQuiet);
        await account.syncing;
      }
    },

    async open(accountId) {
      if (accountId !== get().accountId) {
        current = accountId === null ? null : openAccount(accountId);
        set(blank(accountId));
      }
      await current?.loaded;
    },

    async forgetRecords(accountId) {
      if (accountId === get().accountId) {
        await get().open(null);
      }
      await inTurn(() => new RecordCache(storage, homeOf(accountId)).clear());
    },
  }));
  return store;
}
