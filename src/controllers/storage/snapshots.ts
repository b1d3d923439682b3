import { deleteBaby } from '../../records/babyChanges';
import type { Backup } from '../../records/backupFile';
import { AppError } from '../../records/errors';
import type { MergeAnswer } from '../../records/merge/matchBabies';
import { mergeRecords } from '../../records/merge/mergeRecords';
import {
  differOnlyInSettings,
  EMPTY_RECORDS,
  type Records,
  type RecordsChange,
} from '../../records/records';
import type { DocumentStorage } from '../../services/documentStorage';
import type { LogError } from '../errorLog';
import { ObservableValue } from '../observableValue';
import { TaskQueue } from '../taskQueue';
import { completeErasures, requestErasure } from './babyErasure';
import { RecordStore } from './recordStore';
import { SnapshotFiles, type Snapshot } from './snapshotFiles';
import type { SnapshotKind } from './snapshotNames';

/** Keeps the snapshot off the save path, and covers a run of quick saves with one file. */
const SNAPSHOT_DELAY_MS = 3000;
const RETAINED_COUNTS: Record<SnapshotKind, number> = {
  automatic: 3,
  beforeRestore: 10,
  beforeMerge: 10,
};

/** Takes and prunes the snapshots, and runs the changes that must keep them in step. */
export class Snapshots {
  /** Rises whenever the list of snapshots may have changed. */
  readonly changeCount = new ObservableValue(0);
  /** The records before the last merge, until the next change. */
  readonly recordsBeforeMerge = new ObservableValue<Records | undefined>(undefined);
  private readonly queue = new TaskQueue();
  private readonly files: SnapshotFiles;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isSnapshotDue = false;

  constructor(
    private readonly documents: DocumentStorage,
    private readonly store: RecordStore,
    isForeground: ObservableValue<boolean>,
    private readonly logError: LogError,
  ) {
    this.files = new SnapshotFiles(documents, logError);
    store.subscribeToCommits((previous, next) => {
      if (differOnlyInSettings(previous, next)) return;
      this.recordsBeforeMerge.setValue(undefined);
      this.isSnapshotDue = true;
      clearTimeout(this.timer);
      this.timer = setTimeout(() => void this.takeDueSnapshot(), SNAPSHOT_DELAY_MS);
    });
    isForeground.subscribe(() => {
      if (!isForeground.getValue()) void this.takeDueSnapshot();
    });
  }

  async hasFiles(): Promise<boolean> {
    return (await this.files.listFiles()).length > 0;
  }

  /** Newest first. */
  listSnapshots(): Promise<Snapshot[]> {
    return this.queue.enqueue(async () =>
      (await this.files.scanFiles()).snapshots.filter(
        (snapshot) => !this.precedesFailedChange(snapshot),
      ),
    );
  }

  /** Resolves to undefined if the file is gone or damaged. */
  readSnapshot({ name }: Snapshot): Promise<Backup | undefined> {
    return this.queue.enqueue(() => this.files.readSnapshot(name));
  }

  deleteSnapshot({ name }: Snapshot): Promise<void> {
    return this.enqueueChange(() => this.files.deleteSnapshot(name));
  }

  /** Takes the automatic snapshot if a change awaits one. After a failure it stays due. */
  takeDueSnapshot(): Promise<void> {
    clearTimeout(this.timer);
    return this.enqueueChange(async () => {
      if (!this.isSnapshotDue) return;
      const records = this.store.getRecords();
      await this.takeSnapshot('automatic', records);
      this.isSnapshotDue = !differOnlyInSettings(records, this.store.getRecords());
      await this.pruneSnapshots();
    }).catch((error) => this.logError('snapshot', error));
  }

  /** Replaces all records after taking a snapshot of them. If that fails, nothing is replaced. */
  restoreRecords(records: Records): Promise<void> {
    return this.enqueueChange(() => this.commitAfterSnapshot('beforeRestore', () => records));
  }

  /** Merges `remote` in one commit, after taking a snapshot. If that fails, nothing is merged. */
  commitMerge(remote: Records, answers: readonly MergeAnswer[]): Promise<void> {
    return this.enqueueChange(async () => {
      let previousRecords: Records | undefined;
      await this.commitAfterSnapshot('beforeMerge', (records, context) => {
        previousRecords = records;
        return mergeRecords(records, remote, answers, context);
      });
      this.recordsBeforeMerge.setValue(previousRecords);
    });
  }

  /** Records no deletion. Rejects with `AppError` if anything but a setting has changed since. */
  async undoMerge(): Promise<void> {
    await this.store.commitChange(({ settings }) => {
      const records = this.recordsBeforeMerge.getValue();
      if (!records) throw new AppError('changedSinceMerge');
      return { ...records, settings };
    });
  }

  /** Overwrites damaged storage with `records`, after taking a snapshot of `recoverableRecords`. */
  recoverRecords(records: Records, recoverableRecords: Records): Promise<void> {
    return this.enqueueChange(async () => {
      await this.takeSnapshot('beforeRestore', recoverableRecords);
      await this.store.replaceUnreadableRecords(records);
    });
  }

  /** Overwrites damaged storage with empty records, and deletes every snapshot. */
  eraseEverything(): Promise<void> {
    return this.enqueueChange(async () => {
      for (const { name } of await this.files.listFiles()) await this.files.deleteSnapshot(name);
      await this.store.replaceUnreadableRecords(EMPTY_RECORDS);
    });
  }

  /** Resolves once the baby has left the records. Its erasure from the snapshots follows. */
  async eraseBaby(babyId: string): Promise<void> {
    await this.queue.enqueue(async () => {
      await requestErasure(this.documents, babyId);
      await this.store.commitChange((records, context) => deleteBaby(records, babyId, context));
    });
    void this.resumeErasures();
  }

  /** Call only with loaded records. Never rejects: what fails is tried again later. */
  resumeErasures(): Promise<void> {
    return this.enqueueChange(() =>
      completeErasures(this.documents, this.files, this.store.getRecords()),
    ).catch((error) => this.logError('snapshot', error));
  }

  private enqueueChange(task: () => Promise<void>): Promise<void> {
    return this.queue
      .enqueue(task)
      .finally(() => this.changeCount.setValue(this.changeCount.getValue() + 1));
  }

  private async commitAfterSnapshot(kind: SnapshotKind, change: RecordsChange): Promise<void> {
    await completeErasures(this.documents, this.files, this.store.getRecords());
    // Inside the commit queue, no save can fall between the snapshot and the change.
    await this.store.commitChange(async (currentRecords, context) => {
      const records = change(currentRecords, context);
      const { snapshots } = await this.files.scanFiles();
      if (
        !snapshots.some((snapshot) => snapshot.kind === kind && this.precedesFailedChange(snapshot))
      )
        await this.takeSnapshot(kind, currentRecords);
      return records;
    });
  }

  /** Such a snapshot equals the stored records, so there is nothing to undo with it. */
  private precedesFailedChange({ kind, revision }: Snapshot): boolean {
    return kind !== 'automatic' && revision !== undefined && revision === this.store.getRevision();
  }

  private async takeSnapshot(kind: SnapshotKind, records: Records): Promise<void> {
    if (records.babies.length === 0) return;
    const [newestFile] = await this.files.listFiles();
    await this.files.writeSnapshot(
      {
        kind,
        sequence: (newestFile?.sequence ?? 0) + 1,
        generation: 0,
        revision: this.store.getRevision(),
      },
      { exportedAt: new Date(), records },
    );
  }

  private async pruneSnapshots(): Promise<void> {
    const { snapshots, obsoleteNames } = await this.files.scanFiles();
    const surplusNames = Object.entries(RETAINED_COUNTS).flatMap(([kind, retainedCount]) =>
      snapshots
        .filter((snapshot) => snapshot.kind === kind)
        .slice(retainedCount)
        .map(({ name }) => name),
    );
    for (const name of [...obsoleteNames, ...surplusNames]) await this.files.deleteSnapshot(name);
    await completeErasures(this.documents, this.files, this.store.getRecords());
  }
}
