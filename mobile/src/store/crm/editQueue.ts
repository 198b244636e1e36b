import type { Edit } from '@flight-school/domain/crmEdits';
import type { Failure } from '@flight-school/domain/crmSync';
import { JsonFolder, type KeyValueStorage } from './jsonFolder';

export type EntryState =
  /** New, or to be retried. */
  | { state: 'queued' }
  /** The server has it, and is only asked how it went. */
  | { state: 'sent' }
  | { state: 'error'; failure: Failure }
  /** Lost to the CRM, and kept as a notice until the user has dealt with it. */
  | { state: 'conflict' }
  /** Given up here, but the server has yet to hear of that. */
  | { state: 'discarded' };

export type QueueEntry = EntryState & {
  edit: Edit;
  order: number;
  savedAt: string;
  /** Names the record even after it is removed. */
  title: string;
};

export const isUnsent = ({ state }: QueueEntry): boolean =>
  state === 'queued' || state === 'sent' || state === 'error';

/**
 * One account's edits, a storage key each. An entry is the only copy of its edit,
 * so each step of an edit's life is one write. Memory follows storage, never leads it.
 */
export class EditQueue {
  private readonly folder: JsonFolder<QueueEntry>;
  private readonly byId = new Map<string, QueueEntry>();
  private lastOrder = 0;

  constructor(storage: KeyValueStorage, home: string) {
    this.folder = new JsonFolder(storage, `${home}/queue/`);
  }

  async load(): Promise<void> {
    const stored = [...(await this.folder.readAll()).values()];
    for (const entry of stored.sort((a, b) => a.order - b.order)) {
      this.byId.set(entry.edit.id, entry);
      this.lastOrder = entry.order;
    }
  }

  /** Oldest first. */
  entries(): QueueEntry[] {
    return [...this.byId.values()];
  }

  get(editId: string): QueueEntry | undefined {
    return this.byId.get(editId);
  }

  of(recordId: string): QueueEntry[] {
    return this.entries().filter(({ edit }) => edit.recordId === recordId);
  }

  add(edit: Edit, title: string, savedAt: string): Promise<void> {
    this.lastOrder += 1;
    const order = this.lastOrder;
    return this.put({ edit, order, savedAt, title, state: 'queued' });
  }

  async mark(entries: QueueEntry[], state: EntryState): Promise<void> {
    for (const { edit, order, savedAt, title } of entries) {
      await this.put({ edit, order, savedAt, title, ...state });
    }
  }

  async remove(entries: QueueEntry[]): Promise<void> {
    for (const { edit } of entries) {
      await this.folder.remove(edit.id);
      this.byId.delete(edit.id);
    }
  }

  private async put(entry: QueueEntry): Promise<void> {
    await this.folder.write(entry.edit.id, entry);
    this.byId.set(entry.edit.id, entry);
  }
}
