import { partitionIntoChunks, type Chunk } from '../../records/chunking';
import { EMPTY_RECORDS, getMeasurements, type Records } from '../../records/records';
import {
  ChunkSchema,
  DATA_KEY_PREFIX,
  IndexSchema,
  ROOT_KEY,
  serializeChecked,
  serializeRoot,
} from '../../records/storageFormat';
import type { KeyValueStorage } from '../../services/keyValueStorage';
import { ObservableValue } from '../observableValue';
import { TaskQueue } from '../taskQueue';
import { readStoredRecords, type StoredState } from './readStoredRecords';

/** The keys that the committed root refers to. */
interface StoredLayout {
  indexKey: string | null;
  chunks: Chunk[];
}

type CommitListener = (previous: Records, next: Records) => void;

const EMPTY_LAYOUT: StoredLayout = { indexKey: null, chunks: [] };

/**
 * Holds the records in memory and persists each change atomically: new chunks and a new index go
 * under fresh keys, then one small root value is overwritten to point at them.
 */
export class RecordStore {
  private readonly records = new ObservableValue(EMPTY_RECORDS);
  private readonly queue = new TaskQueue();
  private readonly commitListeners: CommitListener[] = [];
  /** Undefined until storage has been read successfully. */
  private layout: StoredLayout | undefined;
  /** True from a failed root write until the next successful one. */
  private isRootUncertain = false;

  readonly getRecords = this.records.getValue;
  /** Listeners run after a change has been written. */
  readonly subscribe = this.records.subscribe;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly createId: () => string,
  ) {}

  /** Unlike `subscribe`, this does not report the records that a load brings. */
  subscribeToCommits(listener: CommitListener): void {
    this.commitListeners.push(listener);
  }

  /** Identifies the committed state; every commit gives a new value. */
  getRevision(): string | undefined {
    return this.layout?.indexKey?.slice(DATA_KEY_PREFIX.length);
  }

  loadRecords(): Promise<StoredState> {
    return this.queue.enqueue(async () => {
      const state = await readStoredRecords(this.storage);
      if (state.status === 'empty') this.layout = EMPTY_LAYOUT;
      if (state.status === 'loaded') {
        this.layout = { indexKey: state.indexKey, chunks: state.chunks };
        this.records.setValue(state.records);
      }
      return state;
    });
  }

  /** Applies `change` to the latest records. Resolves once written; on rejection nothing changed. */
  commitChange(change: (records: Records) => Records | Promise<Records>): Promise<void> {
    return this.queue.enqueue(async () => {
      if (!this.layout) throw new Error('commitChange requires a successful loadRecords');
      if (this.layout.indexKey === null) await this.writeRoot(null);
      await this.writeRecords(await change(this.getRecords()));
    });
  }

  /** Overwrites storage that could not be loaded. Call only at the user's explicit request. */
  replaceUnreadableRecords(records: Records): Promise<void> {
    return this.queue.enqueue(() => this.writeRecords(records));
  }

  private planWrite(records: Records) {
    const storedChunks = this.layout?.chunks ?? [];
    const createKey = () => DATA_KEY_PREFIX + this.createId();
    const chunks = records.babies.flatMap(({ id }) => {
      const babyChunks = storedChunks.filter((chunk) => chunk.babyId === id);
      return partitionIntoChunks(getMeasurements(records, id), babyChunks, createKey);
    });
    const index = {
      babies: records.babies,
      reminders: records.reminders,
      settings: records.settings,
      chunks: chunks.map(({ key, babyId, measurements }) => ({
        key,
        babyId,
        count: measurements.length,
      })),
    };
    const indexKey = createKey();
    const entries = chunks
      .filter((chunk) => !storedChunks.includes(chunk))
      .map((chunk): [string, string] => [
        chunk.key,
        serializeChecked(ChunkSchema, chunk.measurements),
      ]);
    entries.push([indexKey, serializeChecked(IndexSchema, index)]);
    return { entries, layout: { indexKey, chunks } };
  }

  private async writeRecords(records: Records): Promise<void> {
    const { entries, layout } = this.planWrite(records);
    try {
      await this.storage.multiSet(entries);
      await this.writeRoot(layout.indexKey);
    } catch (error) {
      await this.rollBackRoot();
      throw error;
    }
    const previousRecords = this.getRecords();
    this.layout = layout;
    this.records.setValue(records);
    this.commitListeners.forEach((listener) => listener(previousRecords, records));
    this.scheduleCleanup();
  }

  private async writeRoot(indexKey: string | null): Promise<void> {
    this.isRootUncertain = true;
    await this.storage.setItem(ROOT_KEY, serializeRoot(indexKey));
    this.isRootUncertain = false;
  }

  /**
   * iOS keeps a failed write in memory and may persist it later, so the old root is written again.
   * If that fails too, no cleanup runs, and whichever root survives refers to complete data.
   */
  private async rollBackRoot(): Promise<void> {
    if (!this.layout) return;
    await this.writeRoot(this.layout.indexKey);
    this.scheduleCleanup();
  }

  private scheduleCleanup(): void {
    // Keys left by a failed cleanup are unreferenced, and the next cleanup removes them.
    this.queue.enqueue(() => this.removeUnreferencedKeys()).catch(() => undefined);
  }

  private async removeUnreferencedKeys(): Promise<void> {
    if (!this.layout || this.isRootUncertain) return;
    const referencedKeys = new Set([
      this.layout.indexKey,
      ...this.layout.chunks.map(({ key }) => key),
    ]);
    const unreferencedKeys = (await this.storage.getAllKeys()).filter(
      (key) => key.startsWith(DATA_KEY_PREFIX) && !referencedKeys.has(key),
    );
    if (unreferencedKeys.length > 0) await this.storage.multiRemove(unreferencedKeys);
  }
}
