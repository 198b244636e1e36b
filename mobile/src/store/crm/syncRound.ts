import { MAX_EDITS_PER_REQUEST } from '@flight-school/domain/crmEdits';
import type { EditResult, RecordChange } from '@flight-school/domain/crmSync';
import { batchesOf } from '@flight-school/domain/lists';
import type { CrmService } from '../../services/crm/crmService';
import { isUnsent, type EditQueue, type QueueEntry } from './editQueue';
import type { RecordCache } from './recordCache';

const BATCH_SIZE = 25;

/** One account's data, for as long as that account is signed in. */
export interface Account {
  queue: EditQueue;
  cache: RecordCache;
  /** Refuses every call once the account is closed. */
  service: CrmService;
  /** Runs alone, after earlier changes, and then updates the screens. Refuses once the account is closed. */
  change(work: () => Promise<void>): Promise<void>;
}

async function settle(
  { queue, cache }: Account,
  sent: QueueEntry[],
  results: EditResult[],
): Promise<void> {
  const answers = sent.flatMap(({ edit }) => {
    const result = results.find(({ id }) => id === edit.id);
    return result ? [{ edit, result }] : [];
  });
  // The records go first: if the app dies here, the edits are only asked about again.
  await cache.apply(
    answers.flatMap(({ edit: { entity, recordId }, result: { record } }) =>
      record === undefined ? [] : [{ entity, recordId, record }],
    ),
  );
  for (const { edit, result } of answers) {
    const entry = queue.get(edit.id);
    if (!entry || !isUnsent(entry)) {
      continue;
    }
    const { status, code = 'rejected', message = '' } = result;
    if (status === 'synced') {
      await queue.remove([entry]);
    } else if (status === 'conflict') {
      await queue.mark([entry], { state: status });
    } else if (sent.includes(entry)) {
      // An entry that changed meanwhile was retried, and this answer is older than that.
      await queue.mark(
        [entry],
        status === 'error'
          ? { state: status, failure: { code, message } }
          : { state: 'sent' },
      );
    }
  }
}

async function push(account: Account): Promise<void> {
  const { queue, service } = account;
  // One snapshot, so that an edit made after a discard never overtakes it.
  const entries = queue.entries();

  const discarded = entries.filter(({ state }) => state === 'discarded');
  for (const batch of batchesOf(discarded, MAX_EDITS_PER_REQUEST)) {
    await service.discardEdits(batch.map(({ edit }) => edit.id));
    await account.change(() => queue.remove(batch));
  }

  for (const batch of batchesOf(entries.filter(isUnsent), BATCH_SIZE)) {
    // If asking retried too, a CRM slower than the server's wait would never show its error.
    const results = await service.sendEdits(
      batch.map(({ edit, state }) => ({ ...edit, retry: state === 'queued' })),
    );
    await account.change(() => settle(account, batch, results));
  }
}

async function pull(account: Account): Promise<void> {
  const { cache, service } = account;
  const changes: RecordChange[] = [];
  let { cursor } = cache.checkpoint;
  let replaceAll = false;
  for (let more = true; more;) {
    const page = await service.readFeed(cursor);
    if (page.reset) {
      changes.length = 0;
      replaceAll = true;
    }
    changes.push(...page.changes);
    ({ cursor, more } = page);
  }
  if (cursor !== cache.checkpoint.cursor) {
    await account.change(async () => {
      await cache.apply(changes, replaceAll);
      await cache.saveCheckpoint({ cursor });
    });
  }
}

/**
 * Sends, then reads. Rounds never overlap, so each reply is newer than the one
 * before, and the phone needs no clock or version to order them.
 */
export async function runSyncRound(
  account: Account,
  now: () => string,
): Promise<void> {
  await push(account);
  await pull(account);
  const status = await account.service.readStatus();
  await account.change(() =>
    account.cache.saveCheckpoint({ status, syncedAt: now() }),
  );
}
