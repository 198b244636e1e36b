import { fieldsToWrite, type Edit } from '@flight-school/domain/crmEdits';
import type { EditableEntity } from '@flight-school/domain/crmRecords';
import type { Failure } from '@flight-school/domain/crmSync';
import type { Db } from '../../../db/tables';
import { CrmFault, type CrmConnector, type CrmFields } from '../connector';
import {
  crmFieldOf,
  hasUnreadParent,
  toCrmValues,
  translatorFor,
} from '../records/translation';
import { looksCleaned, pick, type Values } from '../records/values';

const MAX_WRITES = 3;

/** One edit, under a lease on its record. With no `crmId` it is a create. */
export interface Job extends Pick<
  Edit,
  'entity' | 'recordId' | 'base' | 'changes'
> {
  leaseToken: string;
  key: string;
  editId: string;
  /** That edit, and those that it corrects. */
  editIds: string[];
  crmId: string | null;
  triedBefore: boolean;
}

export type Outcome =
  /** `held`: the CRM already had it, or took it before. `lost`: the CRM holds something else, and wins. */
  | { kind: 'written' | 'held' | 'lost'; crmId: string; values: Values }
  | { kind: 'gone' }
  | { kind: 'failed'; failure: Failure };

type Fields = CrmFields[EditableEntity];

const inOurTerms = async (db: Db, values: Values): Promise<Values> =>
  (await translatorFor(db, [values]))(values);

async function create(db: Db, crm: CrmConnector, job: Job): Promise<Outcome> {
  const values = (await toCrmValues(db, job.changes)) as Fields;
  const result = await crm.create(job.entity, job.key, values);
  if (!result) {
    return { kind: 'gone' };
  }
  return {
    kind: result.written ? 'written' : 'held',
    crmId: result.crmId,
    values: await inOurTerms(db, result.values),
  };
}

/** Where the CRM keeps no receipts: after a lost reply, a tidied copy of our value is our own write. */
function withOwnWrites(job: Job, held: Values): Values {
  const own = Object.entries(job.changes).filter(
    ([field, wanted]) =>
      job.triedBefore &&
      held[field] !== job.base[field] &&
      looksCleaned(field, wanted, held[field]),
  );
  return { ...held, ...Object.fromEntries(own) };
}

async function update(
  db: Db,
  crm: CrmConnector,
  job: Job,
  crmId: string,
): Promise<Outcome> {
  let expected = await toCrmValues(db, job.base);
  const wanted = await toCrmValues(db, job.changes);
  let changes = wanted;

  for (let writes = 0; writes < MAX_WRITES; writes += 1) {
    const result = await crm.update(
      job.entity,
      crmId,
      expected,
      changes,
      job.editIds,
    );
    if (!result) {
      return { kind: 'gone' };
    }
    const values = await inOurTerms(db, result.values);
    if (result.written || result.writtenBefore) {
      return { kind: result.written ? 'written' : 'held', crmId, values };
    }
    // A project that we have yet to read would pass for none.
    if ('projectId' in job.changes && hasUnreadParent(result.values, values)) {
      return { kind: 'lost', crmId, values };
    }
    const fields = fieldsToWrite(job, withOwnWrites(job, values));
    if (!fields?.length) {
      return { kind: fields ? 'held' : 'lost', crmId, values };
    }
    // No conflict after all: some fields are done, or hold what we have no id for.
    expected = pick(result.values, Object.keys(wanted));
    changes = pick(wanted, fields.map(crmFieldOf));
  }
  throw new CrmFault('unavailable', 'The record keeps changing in the CRM');
}

/** Safe to repeat at any point: a create goes by its key, and an update by its ids and the values that it expects. */
export const deliver = (
  db: Db,
  crm: CrmConnector,
  job: Job,
): Promise<Outcome> =>
  job.crmId === null ? create(db, crm, job) : update(db, crm, job, job.crmId);
