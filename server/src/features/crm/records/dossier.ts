import { randomUUID } from 'node:crypto';
import {
  fieldsToWrite,
  type Edit,
  type FieldValues,
} from '@flight-school/domain/crmEdits';
import type { Entity, SyncState } from '@flight-school/domain/crmRecords';
import type { Failure } from '@flight-school/domain/crmSync';
import { holdsAll, looksCleaned, type Values } from './values';

/** `retrying` met a fault and goes on by itself; `refused` waits for a person. */
const OPEN_STATES = ['pending', 'retrying', 'refused'] as const;
export type EditState =
  (typeof OPEN_STATES)[number] | 'synced' | 'conflict' | 'discarded';

type Content = Pick<Edit, 'id' | 'op' | 'base' | 'changes'>;

export interface StoredEdit extends Content {
  /** Null for the server's own edits. */
  authorId: string | null;
  state: EditState;
  failure: Failure | null;
  /** The later edit that has taken over this one's changes. They share its outcome. */
  carrierId: string | null;
  /** Whether an attempt has begun, so that the CRM may already hold the changes. */
  tried: boolean;
}

export const isOpenEdit = ({ state }: Pick<StoredEdit, 'state'>): boolean =>
  (OPEN_STATES as readonly string[]).includes(state);

interface RecordFacts {
  id: string;
  entity: Entity;
  crmId: string | null;
  /** Takes the place of the id as the key, once the record is to be sent anew. */
  crmKey: string | null;
  /** What the CRM last held. Null before the create and after a removal. */
  confirmed: Values | null;
  /** By field, our last write that the CRM stored differently. */
  cleaned: Record<string, { written: string | null; stored: string | null }>;
  /** Why the CRM's row cannot be read. */
  problem: string | null;
}

export interface Schedule {
  dueAt: number | null;
  faults: number;
  /** The project that must reach the CRM first. */
  waitsFor: string | null;
  leaseToken: string | null;
  leaseUntil: number | null;
}

export const IDLE: Schedule = {
  dueAt: null,
  faults: 0,
  waitsFor: null,
  leaseToken: null,
  leaseUntil: null,
};

function restsOn(later: StoredEdit, earlier: StoredEdit): boolean {
  return (
    earlier.op === 'create' ||
    (later.authorId === earlier.authorId &&
      Object.keys(earlier.changes).some(
        field => later.base[field] === earlier.changes[field],
      ))
  );
}

/** One record with its open edits, oldest first, and the rules of their life. No I/O. */
export class Dossier {
  constructor(
    readonly record: RecordFacts,
    public schedule: Schedule = { ...IDLE },
    readonly edits: StoredEdit[] = [],
  ) {}

  static blank(entity: Entity, id: string): Dossier {
    const unknown = {
      crmId: null,
      crmKey: null,
      confirmed: null,
      problem: null,
    };
    return new Dossier({ id, entity, cleaned: {}, ...unknown });
  }

  /** What the record is created under in the CRM. */
  get key(): string {
    return this.record.crmKey ?? this.record.id;
  }

  /** The open edits that travel by themselves, in the order of sending. */
  private get carriers(): StoredEdit[] {
    return this.edits
      .filter(edit => isOpenEdit(edit) && edit.carrierId === null)
      .sort((a, b) => Number(a.op === 'update') - Number(b.op === 'update'));
  }

  private get active(): StoredEdit[] {
    return this.carriers.filter(({ state }) => state !== 'refused');
  }

  get openCreate(): StoredEdit | undefined {
    return this.carriers.find(({ op }) => op === 'create');
  }

  get hasWork(): boolean {
    return this.active.length > 0;
  }

  /** What phones see: the CRM's values under the edits that are on their way. */
  get shown(): Values | null {
    const start = this.record.confirmed ?? this.openCreate?.changes;
    const coming = this.active.map(({ changes }) => changes);
    return start ? Object.assign({}, start, ...coming) : null;
  }

  get syncState(): SyncState {
    const { carriers } = this;
    if (this.record.problem || carriers.some(({ failure }) => failure)) {
      return 'error';
    }
    return carriers.length > 0 ? 'pending' : 'synced';
  }

  add(edit: Content, authorId: string | null): StoredEdit {
    const { id, op, base, changes } = edit;
    const stored: StoredEdit = {
      id,
      op,
      base: { ...base },
      changes,
      authorId,
      state: 'pending',
      failure: null,
      carrierId: null,
      tried: false,
    };
    this.edits.push(stored);
    return stored;
  }

  /** Queues the record if it so far exists only here, and says whether it did. */
  sendAsNew(): boolean {
    const changes = this.record.confirmed as FieldValues | null;
    if (!changes || this.record.crmId || this.openCreate) {
      return false;
    }
    this.add({ id: randomUUID(), op: 'create', base: {}, changes }, null);
    return true;
  }

  /** The edits that travel as one with this edit, itself included. */
  groupOf(edit: StoredEdit): StoredEdit[] {
    const carrierId = edit.carrierId ?? edit.id;
    return this.edits.filter(one => (one.carrierId ?? one.id) === carrierId);
  }

  mark(
    edit: StoredEdit,
    state: EditState,
    failure: Failure | null = null,
  ): void {
    this.groupOf(edit).forEach(one => Object.assign(one, { state, failure }));
  }

  /** Makes the record due at once, with its edits that met a fault or a failed project. */
  resume(now: number): void {
    for (const edit of this.carriers) {
      if (edit.state === 'retrying' || edit.failure?.code === 'parent_failed') {
        this.mark(edit, 'pending');
      }
    }
    this.schedule.waitsFor = null;
    this.schedule.dueAt = now;
  }

  /** A fault holds up every edit of the record. */
  holdUp(fault: Failure): void {
    this.active.forEach(edit => this.mark(edit, 'retrying', fault));
  }

  release(): void {
    this.schedule.leaseToken = null;
    this.schedule.leaseUntil = null;
  }

  discard(edit: StoredEdit): void {
    const carrier = this.edits.find(({ id }) => id === edit.carrierId) ?? edit;
    this.mark(carrier, 'discarded');
    // A record from before the CRM was connected stays, and a poll queues it afresh.
    if (carrier.op === 'create' && !this.record.confirmed) {
      this.remove();
    }
  }

  remove(): void {
    Object.assign(this.record, { confirmed: null, problem: null, cleaned: {} });
    this.carriers.forEach(edit => this.mark(edit, 'conflict'));
  }

  /** The edit to send now. It takes over the refused edits that it corrects. */
  next(): StoredEdit | undefined {
    const [edit] = this.active;
    if (!edit) {
      return undefined;
    }
    const refused = this.carriers.slice(0, this.carriers.indexOf(edit));
    for (const earlier of refused.reverse()) {
      if (earlier.op === 'create' && !fieldsToWrite(edit, earlier.changes)) {
        this.mark(edit, 'conflict');
        return this.next();
      }
      if (restsOn(edit, earlier)) {
        this.absorb(edit, earlier);
      }
    }
    return edit;
  }

  /** The edit's base, with our own earlier writes as the CRM stored them. */
  baseOf({ base }: StoredEdit): FieldValues {
    return Object.fromEntries(
      Object.entries(base).map(([field, seen]) => {
        const cleaned = this.record.cleaned[field];
        return [field, cleaned?.written === seen ? cleaned.stored : seen];
      }),
    );
  }

  /** Takes note of what the CRM holds. */
  confirm(crmId: string | null, values: Values): void {
    const cleaned = Object.entries(this.record.cleaned).filter(
      ([field, { stored }]) => values[field] === stored,
    );
    Object.assign(this.record, {
      crmId,
      confirmed: values,
      problem: null,
      cleaned: Object.fromEntries(cleaned),
    });
  }

  /** Ends an edit that the CRM holds, whether this attempt wrote it or an earlier one. */
  succeed(edit: StoredEdit, writtenNow: boolean): void {
    let isAllOurs = true;
    for (const [field, written] of Object.entries(edit.changes)) {
      const stored = this.record.confirmed?.[field] as string | null;
      const isOurs = writtenNow || looksCleaned(field, written, stored);
      if (isOurs && stored !== written) {
        this.record.cleaned[field] = { written, stored };
      }
      isAllOurs &&= isOurs;
    }
    // A create found by its key may predate the correction that this edit brought.
    const isCorrection = this.groupOf(edit).length > 1;
    this.mark(edit, isAllOurs || !isCorrection ? 'synced' : 'conflict');
  }

  /** Ends the edit whose reply was lost, if the CRM is now seen to hold it, and says whether it did. */
  endIfArrived(): boolean {
    const edit = this.openCreate ?? this.active[0];
    const hasArrived =
      edit?.op === 'create' ||
      (edit?.tried && holdsAll(this.record.confirmed, edit.changes));
    if (hasArrived) {
      this.succeed(edit, false);
    }
    return Boolean(hasArrived);
  }

  private absorb(edit: StoredEdit, earlier: StoredEdit): void {
    for (const [field, wanted] of Object.entries(earlier.changes)) {
      if (!(field in edit.base) || edit.base[field] === wanted) {
        edit.base[field] = earlier.base[field] ?? null;
      }
    }
    edit.changes = { ...earlier.changes, ...edit.changes };
    edit.tried ||= earlier.tried;
    if (earlier.op === 'create') {
      Object.assign(edit, { op: 'create', base: {} });
    }
    this.groupOf(earlier).forEach(rider => (rider.carrierId = edit.id));
    this.mark(edit, edit.state, edit.failure);
  }
}
