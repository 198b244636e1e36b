import type { Entity, SyncState } from '@flight-school/domain/crmRecords';
import type { EditState, Schedule } from './records/dossier';

export interface StateRow {
  id: 1;
  /** Names this run of sequence numbers. */
  feedId: string;
  seq: number;
  connection: string;
}

/** Stays after a removal, so that phones hear of it and an edit cannot recreate it. */
export interface RecordRow extends Schedule {
  id: string;
  entity: Entity;
  crmId: string | null;
  crmKey: string | null;
  confirmed: string | null;
  cleaned: string;
  problem: string | null;
  shown: string | null;
  syncState: SyncState;
  contactHint: string | null;
  secondHint: string | null;
  seq: number;
  updatedAt: number;
}

/** Stays for good, so that an edit sent again is recognised however late. */
export interface EditRow {
  id: string;
  /** Null when the discard arrived before the edit. */
  recordId: string | null;
  authorId: string | null;
  position: number;
  state: EditState;
  failure: string | null;
  /** Erased when the edit ends, so its presence marks an open edit. */
  content: string | null;
  createdAt: number;
}

declare module '../../db/tables' {
  interface Tables {
    crmState: StateRow;
    crmRecords: RecordRow;
    crmEdits: EditRow;
  }
}
