import {
  entitySchema,
  type Entity,
  type RecordOf,
  type StaffRecord,
} from '@flight-school/domain/crmRecords';
import type { RecordChange, SyncStatus } from '@flight-school/domain/crmSync';
import { JsonFolder, type KeyValueStorage } from './jsonFolder';

// Android cannot read a large value back. With every text at its longest, a full shard stays under 1 MB.
const SHARD_SIZE = 50;

export type Records = { [E in Entity]: ReadonlyMap<string, RecordOf<E>> };
type WritableRecords = Record<Entity, Map<string, StaffRecord>>;

export const noRecords = (): Records & WritableRecords =>
  Object.fromEntries(
    entitySchema.options.map(entity => [entity, new Map()]),
  ) as Records & WritableRecords;

interface Checkpoint {
  cursor: string | null;
  status: SyncStatus | null;
  syncedAt: string | null;
  /** How many records there were when this was saved. */
  count?: number;
}
const NEVER_SYNCED: Checkpoint = { cursor: null, status: null, syncedAt: null };

/** The server answers a cursor that it never gave with everything. */
const START_OVER = 'start-over';

type Shard = Map<string, RecordChange>;

/** The records as the server last gave them, stored in shards so that a change rewrites little. */
export class RecordCache {
  records = noRecords();
  checkpoint = NEVER_SYNCED;
  private readonly shardFolder: JsonFolder<RecordChange[]>;
  private readonly checkpointFolder: JsonFolder<Checkpoint>;
  private shards: Shard[] = [];
  private readonly shardOf = new Map<string, number>();
  private readonly unsaved = new Set<number>();

  constructor(storage: KeyValueStorage, home: string) {
    this.shardFolder = new JsonFolder(storage, `${home}/records/`);
    this.checkpointFolder = new JsonFolder(storage, `${home}/checkpoint`);
  }

  async load(): Promise<void> {
    const checkpoint = (await this.checkpointFolder.readAll()).get('');
    if (!checkpoint) {
      return this.clear();
    }
    this.checkpoint = checkpoint;
    for (const [name, changes] of await this.shardFolder.readAll()) {
      for (const change of changes) {
        // An interrupted save can leave a record in two shards. The feed repeats it.
        if (this.shardOf.has(change.recordId)) {
          this.unsaved.add(Number(name));
        } else {
          this.place(change, Number(name));
        }
      }
    }
    // Another browser tab may have removed shards that this cursor counts on.
    if (this.shardOf.size < (checkpoint.count ?? 0)) {
      this.checkpoint = { ...checkpoint, cursor: START_OVER };
    }
  }

  /** With `replaceAll`, the records that `changes` does not name are dropped. */
  async apply(changes: RecordChange[], replaceAll = false): Promise<void> {
    if (replaceAll) {
      this.shards.forEach((_, index) => this.unsaved.add(index));
      this.empty();
    }
    // Screens compare maps by identity, so a changed entity gets a new one.
    const records: WritableRecords = { ...this.records };
    for (const entity of new Set(changes.map(change => change.entity))) {
      records[entity] = new Map(records[entity]);
    }
    this.records = records as typeof this.records;

    let roomy = 0;
    for (const change of changes) {
      while ((this.shards[roomy]?.size ?? 0) >= SHARD_SIZE) {
        roomy += 1;
      }
      const index = this.shardOf.get(change.recordId) ?? roomy;
      this.place(change, index);
      this.unsaved.add(index);
    }
    for (const index of [...this.unsaved]) {
      const shard = [...(this.shards[index]?.values() ?? [])];
      await this.shardFolder.write(String(index), shard);
      this.unsaved.delete(index);
    }
  }

  /** Call after `apply`: a cursor must never be ahead of the stored records. */
  async saveCheckpoint(changes: Partial<Checkpoint>): Promise<void> {
    const count = this.shardOf.size;
    const checkpoint = { ...this.checkpoint, ...changes, count };
    await this.checkpointFolder.write('', checkpoint);
    this.checkpoint = checkpoint;
  }

  async clear(): Promise<void> {
    this.empty();
    this.unsaved.clear();
    this.checkpoint = NEVER_SYNCED;
    await this.checkpointFolder.clear();
    await this.shardFolder.clear();
  }

  private empty(): void {
    this.records = noRecords();
    this.shards = [];
    this.shardOf.clear();
  }

  private place(change: RecordChange, index: number): void {
    const { entity, recordId, record } = change;
    const held: Map<string, StaffRecord> = this.records[entity];
    const shard = this.shards[index] ?? new Map();
    this.shards[index] = shard;
    if (record) {
      held.set(recordId, record);
      shard.set(recordId, change);
      this.shardOf.set(recordId, index);
    } else {
      held.delete(recordId);
      shard.delete(recordId);
      this.shardOf.delete(recordId);
    }
  }
}
