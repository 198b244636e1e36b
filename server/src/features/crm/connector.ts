import type {
  EditableEntity,
  Entity,
  LeadStatus,
  ProjectStatus,
  ServiceStatus,
  TaskStatus,
} from '@flight-school/domain/crmRecords';
import type { FaultCode, RefusalCode } from '@flight-school/domain/crmSync';

/**
 * Our fields in terms that a CRM can know. Missing text is '', a missing
 * reference or date is null, and dates are YYYY-MM-DD.
 */
export interface CrmFields {
  client: { name: string; contact: string };
  lead: { name: string; contact: string; status: LeadStatus; source: string };
  serviceRequest: {
    aircraftRegistration: string | null;
    title: string;
    status: ServiceStatus;
  };
  project: { name: string; status: ProjectStatus };
  task: {
    projectCrmId: string | null;
    /** In lower case. */
    assigneeEmail: string | null;
    title: string;
    dueOn: string | null;
    status: TaskStatus;
  };
  invoice: {
    clientCrmId: string | null;
    number: string;
    amountMinor: number;
    currency: string;
    dueOn: string;
    status: 'issued' | 'paid';
  };
}

export interface CrmRecord<E extends Entity = Entity> {
  crmId: string;
  values: CrmFields[E];
}

export type ListedRow<E extends Entity = Entity> =
  | (CrmRecord<E> & {
      state: 'present';
      /** The key that `create` was given, or null for a record made in the CRM. */
      key: string | null;
    })
  | { state: 'unmappable'; crmId: string; reason: string }
  /** Archived or otherwise out of our scope. Optional: it brings the next id sweep forward. */
  | { state: 'gone'; crmId: string };

export interface ChangePage<E extends Entity = Entity> {
  rows: ListedRow<E>[];
  /** Leads to the next page or, after the last one, to the next poll. */
  cursor: string;
  more: boolean;
}

export interface IdPage {
  crmIds: string[];
  next: string | null;
}

/** Null when the record is deleted or archived. */
export type WriteResult<E extends Entity = Entity> =
  | (CrmRecord<E> & {
      /** Whether this very call wrote. Either way, `values` is what the CRM now holds. */
      written: boolean;
      /** An earlier call made this update, whatever has become of its values since. */
      writtenBefore?: true;
    })
  | null;

export interface CrmIdentity {
  /** Stays the same while ids keep their meaning, and differs for any other database. */
  installation: string;
  /** Whether `update` compares and writes in one transaction. */
  guarded: boolean;
}

/**
 * All that the sync knows of a CRM. Every method has its own time limit, may be
 * called many times at once, and fails with `CrmFault` or `CrmRefusal`. A write
 * should cost at most three requests, and a listing with no changes one.
 */
export interface CrmConnector {
  /** Shown to staff. */
  readonly name: string;

  /** Asked before the first write and at each poll. */
  identify(): Promise<CrmIdentity>;

  /**
   * Looks `key` up first, and returns what is found without writing. Otherwise
   * creates the record under that key: once, even if two calls run together. A
   * CRM that keeps receipts still knows the key after the record is deleted.
   */
  create<E extends EditableEntity>(
    entity: E,
    key: string,
    values: CrmFields[E],
  ): Promise<WriteResult<E>>;

  /**
   * Writes `changes`, and no other field, only if every field in `expected` holds
   * that value. A CRM that keeps receipts stores `editIds` with the write, and
   * makes no later one to that record under any of them.
   */
  update<E extends EditableEntity>(
    entity: E,
    crmId: string,
    expected: Partial<CrmFields[E]>,
    changes: Partial<CrmFields[E]>,
    editIds?: string[],
  ): Promise<WriteResult<E>>;

  /**
   * Everything for a null cursor, and otherwise what changed since. Repeats do
   * no harm, so overlap enough to catch a change that commits late.
   */
  listChanges<E extends Entity>(
    entity: E,
    cursor: string | null,
  ): Promise<ChangePage<E>>;

  /** The ids of all present and unmappable rows. Start with null, then pass `next`. */
  listIds(entity: Entity, after: string | null): Promise<IdPage>;
}

/** The call did not get through, or its answer did not. A write may have happened. */
export class CrmFault extends Error {
  constructor(
    readonly code: Exclude<FaultCode, 'halted'>,
    /** Staff read this: no key, address or traceback. */
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** The CRM understood and said no. Nothing was written, and repeating the call will not help. */
export class CrmRefusal extends Error {
  constructor(
    readonly code: Exclude<RefusalCode, 'invalid'>,
    /** Staff read this: say what to put right. */
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
