import type {
  EditableEntity,
  FieldsOf,
  RecordOf,
} from '@flight-school/domain/crmRecords';
import type { SyncStatus } from '@flight-school/domain/crmSync';
import type { Records } from './recordCache';
import type { ConflictNotice, UnsentChange } from './views';

/** How the last sync ended. `failed` covers our server's errors and the phone's storage. */
export type Link = 'ok' | 'offline' | 'signed_out' | 'forbidden' | 'failed';

export interface CrmData {
  accountId: string | null;
  /** Whether the phone's copy has been read from storage. */
  ready: boolean;
  syncing: boolean;
  link: Link;
  /** Null until a first sync has ended, so an empty list means nothing yet. */
  syncedAt: string | null;
  /** The server's word on the CRM, as of `syncedAt`. */
  status: SyncStatus | null;
  /** By entity and id, with the user's unsent changes already applied. */
  records: Records;
  unsent: UnsentChange[];
  notices: ConflictNotice[];
}

/** Each write resolves once it is stored on the phone, and rejects, changing nothing, if it cannot be. */
export interface CrmActions {
  /** Resolves with the new record's id. */
  create<E extends EditableEntity>(
    entity: E,
    fields: Partial<FieldsOf<E>>,
  ): Promise<string>;
  /**
   * `seen` is the record as the user saw it when they began: the fields that differ from
   * it are sent. This is also how a refused change is corrected.
   */
  update<E extends EditableEntity>(
    entity: E,
    seen: RecordOf<E>,
    fields: Partial<FieldsOf<E>>,
  ): Promise<void>;
  retry(recordId: string): Promise<void>;
  /** Gives up all of the user's unsent changes to the record, on the server too. */
  discard(recordId: string): Promise<void>;
  applyMineAgain(notice: ConflictNotice): Promise<void>;
  dismiss(notice: ConflictNotice): Promise<void>;
  /** Never rejects: `link` tells how it went. A call during a sync adds one more round. */
  sync(): Promise<void>;
  /** Switches to an account's data, or to none. Replies to the former account are dropped. */
  open(accountId: string | null): Promise<void>;
  /** Closes an account and removes its copy of the records. Its own edits wait for its return. */
  forgetRecords(accountId: string): Promise<void>;
}

export type CrmState = CrmData & CrmActions;
