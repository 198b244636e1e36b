import type { FieldValues } from '@flight-school/domain/crmEdits';
import type {
  EditableEntity,
  Entity,
  StaffRecord,
} from '@flight-school/domain/crmRecords';
import type { Failure } from '@flight-school/domain/crmSync';
import { addToGroup } from '@flight-school/domain/lists';
import { isUnsent, type QueueEntry } from './editQueue';
import type { Records } from './recordCache';

/** All of the user's edits to one record, taken together. */
interface OwnChanges {
  entity: EditableEntity;
  recordId: string;
  title: string;
  savedAt: string;
  editIds: string[];
  mine: FieldValues;
}

export interface UnsentChange extends OwnChanges {
  isNew: boolean;
  /** Null while it is merely waiting. */
  failure: Failure | null;
}

export interface ConflictNotice extends OwnChanges {
  /** What the record now holds in the same fields; null when it was deleted in the CRM. */
  theirs: FieldValues | null;
}

type Group = [QueueEntry, ...QueueEntry[]];

function groupByRecord(entries: QueueEntry[]): Group[] {
  const groups = new Map<string, Group>();
  entries.forEach(entry => addToGroup(groups, entry.edit.recordId, entry));
  return [...groups.values()];
}

function ownChanges(group: Group): OwnChanges {
  const { edit, title, savedAt } = group[group.length - 1] ?? group[0];
  const mine = Object.assign({}, ...group.map(entry => entry.edit.changes));
  const editIds = group.map(entry => entry.edit.id);
  const { entity, recordId } = edit;
  return { entity, recordId, title, savedAt, editIds, mine };
}

export function unsentChanges(entries: QueueEntry[]): UnsentChange[] {
  return groupByRecord(entries.filter(isUnsent)).map(group => ({
    ...ownChanges(group),
    isNew: group[0].edit.op === 'create',
    failure: group.find(entry => entry.state === 'error')?.failure ?? null,
  }));
}

export function conflictNotices(
  entries: QueueEntry[],
  records: Records,
): ConflictNotice[] {
  const lost = entries.filter(({ state }) => state === 'conflict');
  return groupByRecord(lost).map(group => {
    const own = ownChanges(group);
    const record: FieldValues | undefined = records[own.entity].get(
      own.recordId,
    );
    const theirs = Object.keys(own.mine).map(field => [field, record?.[field]]);
    return { ...own, theirs: record ? Object.fromEntries(theirs) : null };
  });
}

/** The server's records with the user's unsent changes on top. */
export function overlay(held: Records, entries: QueueEntry[]): Records {
  const copies: Partial<Record<Entity, Map<string, StaffRecord>>> = {};
  const copyOf = (entity: Entity): Map<string, StaffRecord> =>
    (copies[entity] ??= new Map<string, StaffRecord>(held[entity]));

  for (const change of unsentChanges(entries)) {
    const { entity, recordId, isNew, mine, failure, savedAt } = change;
    const record = held[entity].get(recordId);
    if (record || isNew) {
      copyOf(entity).set(recordId, {
        id: recordId,
        crmId: null,
        ...record,
        ...mine,
        syncState: failure ? 'error' : 'pending',
        updatedAt: savedAt,
      } as StaffRecord);
    }
  }
  for (const { state, edit } of entries) {
    if (state === 'discarded' && edit.op === 'create') {
      copyOf(edit.entity).delete(edit.recordId);
    }
  }
  return { ...held, ...copies } as Records;
}
