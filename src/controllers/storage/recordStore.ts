import { assertIntegrity } from '../../records/integrity';
import { FORMAT_VERSION } from '../../records/migrations';
import { purgeDeletions } from '../../records/recentlyDeleted';
import { EMPTY_RECORDS, type ChangeContext, type Records } from '../../records/records';
import {
  DATA_KEY_PREFIX,
  planWrite,
  ROOT_KEY,
  type StorageRoot,
} from '../../records/storageFormat';
import type { KeyValueStorage } from '../../services/keyValueStorage';
import type { LogError } from '../errorLog';
import { ObservableValue } from '../observableValue';
import { TaskQueue } from '../taskQueue';
import { readStoredRecords, type StoredLayout, type StoredState } from './readStoredRecords';

type CommitListener = (previous: Records, next: Records) => void;

const EMPTY_LAYOUT: StoredLayout = {
  root: { version: FORMAT_VERSION, indexKey: null },
  chunks: [],
};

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
  private phoneId: string | undefined;
  /** True from a failed root write until the next successful one. */
  private isRootUncertain = false;

  readonly getRecords = this.records.getValue;
  /** Listeners run after a load, and after a change has been written. */
  readonly subscribe = this.records.subscribe;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly createId: () => string,
    private readonly logError: LogError,
  ) {}

  /** Unlike `subscribe`, this does not report the records that a load brings. */
  subscribeToCommits(listener: CommitListener): void {
    this.commitListeners.push(listener);
  }

  /** Identifies the committed state; every commit gives a new value. */
  getRevision(): string | undefined {
    return this.layout?.root.indexKey?.slice(DATA_KEY_PREFIX.length);
  }

  /** Identifies this installation. A restore leaves it as it is. */
  getPhoneId(): string {
    return (this.phoneId ??= this.createId());
  }

  /** `initialRecords` apply if nothing has been stored yet. */
  loadRecords(initialRecords = EMPTY_RECORDS): Promise<StoredState> {
    return this.queue.enqueue(async () => {
      const state = await readStoredRecords(this.storage);
      if (state.status === 'empty') {
        this.layout = EMPTY_LAYOUT;
        this.records.setValue(initialRecords);
      }
      if (state.status !== 'loaded') return state;

      this.layout = state.layout;
      this.phoneId = state.phoneId;
      const records = purgeDeletions(state.records, new Date().toISOString());
      // If this write fails, the records still open, and the next commit includes it.
      if (state.layout.root.version < FORMAT_VERSION || records !== state.records)
        await this.writeRecords(records).catch((error) => this.logError('load', error));
      this.records.setValue(records);
      return state;
    });
  }

  /** Applies `change` to the latest records, and resolves to the result once it is written. */
  commitChange(
    change: (records: Records, context: ChangeContext) => Records | Promise<Records>,
  ): Promise<Records> {
    return this.queue.enqueue(async () => {
      if (!this.layout) throw new Error('commitChange requires a successful loadRecords');
      if (this.layout.root.indexKey === null) await this.writeRoot(this.layout.root);
      const context = { now: new Date().toISOString(), createId: this.createId };
      return this.commitRecords(
        purgeDeletions(await change(this.getRecords(), context), context.now),
      );
    });
  }

  /** Overwrites storage that could not be loaded. Call only at the user's explicit request. */
  replaceUnreadableRecords(records: Records): Promise<Records> {
    return this.queue.enqueue(() => this.commitRecords(records));
  }

  private async commitRecords(records: Records): Promise<Records> {
    const previousRecords = this.getRecords();
    await this.writeRecords(records);
    this.records.setValue(records);
    this.commitListeners.forEach((listener) => listener(previousRecords, records));
    return records;
  }

  private async writeRecords(records: Records): Promise<void> {
    assertIntegrity(records);
    const createKey = () => DATA_KEY_PREFIX + this.createId();
    const { entries, indexKey, chunks } = planWrite(
      records,
      this.getPhoneId(),
      this.layout?.chunks ?? [],
      createKey,
    );
    const root: StorageRoot = { version: FORMAT_VERSION, indexKey };
    try {
      await this.storage.multiSet(entries);
      await this.writeRoot(root);
    } catch (error) {
      await this.rollBackRoot();
      throw error;
    }
    this.layout = { root, chunks };
    this.scheduleCleanup();
  }

  private async writeRoot(root: StorageRoot): Promise<void> {
    this.isRootUncertain = true;
    await this.storage.setItem(ROOT_KEY, JSON.stringify(root));
    this.isRootUncertain = false;
  }

  /**
   * iOS keeps a failed write in memory and may persist it later, so the old root is written again.
   * If that fails too, no cleanup runs, and whichever root survives refers to complete data.
   */
  private async rollBackRoot(): Promise<void> {
    if (!this.layout) return;
    await this.writeRoot(this.layout.root);
    this.scheduleCleanup();
  }

  private scheduleCleanup(): void {
    // Keys left by a failed cleanup are unreferenced, and the next cleanup removes them.
    this.queue
      .enqueue(() => this.removeUnreferencedKeys())
      .catch((error) => this.logError('save', error));
  }

  private async removeUnreferencedKeys(): Promise<void> {
    if (!this.layout || this.isRootUncertain) return;
    const referencedKeys = new Set([
      this.layout.root.indexKey,
      ...this.layout.chunks.map(({ key }) => key),
    ]);
    const unreferencedKeys = (await this.storage.getAllKeys()).filter(
      (key) => key.startsWith(DATA_KEY_PREFIX) && !referencedKeys.has(key),
    );
    if (unreferencedKeys.length > 0) await this.storage.multiRemove(unreferencedKeys);
  }
}
