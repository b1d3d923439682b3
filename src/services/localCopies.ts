import type { Backup } from '../records/backupFile';
import type { Records } from '../records/records';
import type { DocumentStorage } from './documentStorage';
import type { RecordStore } from './recordStore';
import { writeSafetyCopy } from './safetyCopy';
import { TaskQueue } from './taskQueue';
import { reconcileUndoCopy, writeUndoCopy } from './undoCopy';

/** Keeps the safety copy and the undo copy in step with a store that has loaded. */
export class LocalCopies {
  private readonly queue = new TaskQueue();
  private copiedRecords: Records | undefined;

  constructor(
    private readonly documents: DocumentStorage,
    private readonly store: RecordStore,
  ) {}

  refreshCopies(): Promise<void> {
    return this.queue.enqueue(async () => {
      const records = this.store.getRecords();
      if (records === this.copiedRecords) return;
      await writeSafetyCopy(this.documents, records);
      if (records.babies !== this.copiedRecords?.babies)
        await reconcileUndoCopy(this.documents, records);
      this.copiedRecords = records;
    });
  }

  readUndoCopy(): Promise<Backup | undefined> {
    return this.queue.enqueue(() => reconcileUndoCopy(this.documents, this.store.getRecords()));
  }

  discardUndoCopy(): Promise<void> {
    return this.queue.enqueue(() =>
      writeUndoCopy(this.documents, undefined, this.store.getRecords()),
    );
  }

  /** Replaces all records in one commit, after saving the current ones as the undo copy. */
  restoreRecords(records: Records): Promise<void> {
    return this.queue.enqueue(async () => {
      const currentRecords = this.store.getRecords();
      const previousUndoCopy = await reconcileUndoCopy(this.documents, currentRecords);
      try {
        await writeUndoCopy(
          this.documents,
          { exportedAt: new Date(), records: currentRecords },
          records,
        );
        await this.store.commitChange(() => records);
      } catch (error) {
        await writeUndoCopy(this.documents, previousUndoCopy, currentRecords);
        throw error;
      }
    });
  }
}
