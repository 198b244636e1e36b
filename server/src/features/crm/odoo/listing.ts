import type { Entity } from '@flight-school/domain/crmRecords';
import { MINUTE_MS } from '@flight-school/domain/time';
import { z } from 'zod';
import type { ChangePage, IdPage, ListedRow } from '../connector';
import type { Domain } from './client';
import { keyInName } from './externalIds';
import { MAPPINGS } from './mappings';
import type { Mapping } from './mappings/mapping';
import {
  fromStamp,
  rawRowSchema,
  reference,
  toStamp,
  type RawRow,
} from './rows';
import type { Session } from './session';

/**
 * `write_date` marks the start of a transaction, which may commit much later.
 * Odoo ends a request after two minutes unless it is told otherwise.
 */
const OVERLAP_MS = 3 * MINUTE_MS;
const STAMP_STEP_MS = 1000;

export interface PageSizes {
  /** Rows in a page of a full listing. */
  rows: number;
  /** Rows in a page of a poll: many, since a bulk import stays in the overlap for several polls. */
  changes: number;
  ids: number;
}
export const PAGE_SIZES: PageSizes = {
  rows: 2000,
  changes: 20_000,
  ids: 50_000,
};

/** Pages go by id, because any number of rows can share a stamp. */
interface Cursor {
  /** The oldest stamp to list; null lists everything. */
  since: number | null;
  afterId: number;
  /** Odoo's time at the first page. */
  startedAt?: number;
  /** Just past the newest stamp listed. */
  seenUntil?: number;
}

const pageSchema = z.object({
  records: z.array(
    rawRowSchema.extend({ write_date: z.string(), create_uid: reference }),
  ),
});

async function toListed<E extends Entity>(
  session: Session,
  entity: E,
  raws: RawRow[],
  idsToName: number[],
): Promise<ListedRow<E>[]> {
  const mapping: Mapping<E> = MAPPINGS[entity];
  const names = await session.externalIds.namesOf(mapping.model, idsToName);
  const rows: ListedRow<E>[] = [];
  for (const raw of raws) {
    session.lastSeen.set(`${mapping.model} ${raw.id}`, raw);
    const reading = await mapping.read(raw, session);
    const crmId = `${raw.id}`;
    rows.push(
      reading.state === 'present'
        ? { ...reading, crmId, key: keyInName(entity, names.get(raw.id)) }
        : { ...reading, crmId },
    );
  }
  return rows;
}

export async function listChanges<E extends Entity>(
  session: Session,
  entity: E,
  cursor: string | null,
  sizes: PageSizes,
): Promise<ChangePage<E>> {
  const { model, specification, watched, scope } = MAPPINGS[entity];
  const from: Cursor = cursor
    ? JSON.parse(cursor)
    : { since: null, afterId: 0 };
  const wanted: Domain =
    from.since === null
      ? await scope(session)
      : [...watched, ['write_date', '>=', toStamp(from.since)]];
  const limit = from.since === null ? sizes.rows : sizes.changes;
  const { answer, sentAt } = await session.client.callDated(
    model,
    'web_search_read',
    {
      domain: [...wanted, ['id', '>', from.afterId]],
      specification: { ...specification, write_date: {}, create_uid: {} },
      order: 'id',
      limit,
      count_limit: 1,
    },
    pageSchema,
  );

  let seenUntil = from.seenUntil ?? from.since ?? 0;
  const raws: RawRow[] = [];
  // Only a row that the sync user made can carry our key. Any project may be the catch-all.
  const idsToName: number[] = [];
  for (const {
    write_date: stamp,
    create_uid: maker,
    ...raw
  } of answer.records) {
    seenUntil = Math.max(seenUntil, fromStamp(stamp) + STAMP_STEP_MS);
    raws.push(raw);
    if (maker === session.userId || entity === 'project') {
      idsToName.push(raw.id);
    }
  }
  const startedAt = from.startedAt ?? sentAt;
  const more = raws.length === limit;
  // The reply's date may come from a proxy whose clock is ahead, so never pass the stamps we saw.
  const next: Cursor = more
    ? { since: from.since, afterId: raws.at(-1)!.id, startedAt, seenUntil }
    : { since: Math.min(startedAt - OVERLAP_MS, seenUntil), afterId: 0 };
  return {
    rows: await toListed(session, entity, raws, idsToName),
    cursor: JSON.stringify(next),
    more,
  };
}

export async function listIds(
  session: Session,
  entity: Entity,
  after: string | null,
  sizes: PageSizes,
): Promise<IdPage> {
  const { model, scope } = MAPPINGS[entity];
  const ids = await session.client.call(
    model,
    'search',
    {
      domain: [...(await scope(session)), ['id', '>', Number(after ?? 0)]],
      order: 'id',
      limit: sizes.ids,
    },
    z.array(z.number()),
  );
  const crmIds = ids.map(String);
  return { crmIds, next: ids.length === sizes.ids ? crmIds.at(-1)! : null };
}
