import { ObservableValue } from '../observableValue';
import { RecordStore } from '../storage/recordStore';
import { TaskQueue } from '../taskQueue';
import { BackupStateStore } from './backupState';
import { DropboxBackups } from './dropboxBackups';
import { MergeOffers } from './mergeOffers';

/** Keeps hashing and requests away from the first screen. */
const OPEN_DELAY_MS = 2000;
const MIN_BACKUP_INTERVAL_MS = 3_600_000;

/** Backs up when the app is opened or left. A failure is retried on the next such occasion. */
export class AutomaticBackup {
  private readonly uploadQueue = new TaskQueue();
  private openTimer: ReturnType<typeof setTimeout> | undefined;
  /** Undefined until `startWatching`. */
  private wasForeground: boolean | undefined;

  constructor(
    private readonly dropbox: DropboxBackups,
    private readonly mergeOffers: MergeOffers,
    private readonly store: RecordStore,
    private readonly backupState: BackupStateStore,
    private readonly isForeground: ObservableValue<boolean>,
  ) {}

  /** Call once the records have loaded. Until then nothing runs, which covers Recovery. */
  startWatching(): void {
    if (this.wasForeground !== undefined) return;
    this.isForeground.subscribe(() => void this.handleForegroundChange());
    void this.handleForegroundChange();
  }

  private async handleForegroundChange(): Promise<void> {
    const isForeground = this.isForeground.getValue();
    if (isForeground === this.wasForeground) return;
    this.wasForeground = isForeground;

    const { isAutomatic } = await this.backupState.readState();
    const isConnected = await this.dropbox.checkConnection();
    clearTimeout(this.openTimer);
    if (!isAutomatic || !isConnected) return;
    if (isForeground) this.openTimer = setTimeout(() => void this.handleOpen(), OPEN_DELAY_MS);
    else await this.backUpIfDue();
  }

  /** The list comes first, because it may show that the last backup is gone. */
  private async handleOpen(): Promise<void> {
    const backups = await this.dropbox.refreshBackups();
    if (!backups) return;
    await this.mergeOffers.checkBackups(backups);
    await this.backUpIfDue();
  }

  private backUpIfDue(): Promise<void> {
    return this.uploadQueue
      .enqueue(async () => {
        if (await this.isBackupDue()) await this.dropbox.uploadRecords({ isAutomatic: true });
      })
      .catch((error) => this.dropbox.logFailure(error));
  }

  private async isBackupDue(): Promise<boolean> {
    const { isAutomatic, isReviewPending, lastBackupAt, recordsHash } =
      await this.backupState.readState();
    const records = this.store.getRecords();
    // The absolute value keeps a clock that was set back from suspending backups.
    const isRecent =
      lastBackupAt !== undefined &&
      Math.abs(Date.now() - Date.parse(lastBackupAt)) <= MIN_BACKUP_INTERVAL_MS;
    const isBusy = this.dropbox.status.getValue().runningAction !== undefined;
    if (!isAutomatic || isReviewPending || isRecent || isBusy || records.babies.length === 0)
      return false;
    return (await this.dropbox.computeRecordsHash(records)) !== recordsHash;
  }
}
