import { compareStrings } from '../../growth/measurementOrder';
import { parseBackup, serializePortableBackup, type Backup } from '../../records/backupFile';
import { createBackupName, parseBackupName, type BackupOrigin } from '../../records/backupNames';
import { serializeCanonically } from '../../records/canonicalRecords';
import { hasErrorCode } from '../../records/errors';
import type { Records } from '../../records/records';
import type { BackupStore, RemoteBackup } from '../../services/backupStore';
import type { Services } from '../../services/services';
import type { LogError } from '../errorLog';
import { assertFileSize } from '../incomingFile';
import { ObservableValue } from '../observableValue';
import { RecordStore } from '../storage/recordStore';
import { BackupStateStore } from './backupState';

export type ListedBackup = RemoteBackup & BackupOrigin;

type DropboxAction = 'connect' | 'disconnect' | 'upload';

export interface DropboxStatus {
  /** Undefined until the token has been read. */
  isConnected?: boolean;
  /** Newest first. Undefined until listed. */
  backups?: ListedBackup[];
  listError?: unknown;
  /** What the user started last, while it runs, and its failure. */
  runningAction?: DropboxAction;
  actionError?: unknown;
}

function compareNewestFirst(first: RemoteBackup, second: RemoteBackup): number {
  return (
    second.modifiedAt.getTime() - first.modifiedAt.getTime() ||
    compareStrings(second.name, first.name)
  );
}

/** The Dropbox connection and its backups. It outlives the screens, and so does a failure. */
export class DropboxBackups {
  readonly status = new ObservableValue<DropboxStatus>({});
  private readonly recordsHashes = new WeakMap<Records, string>();
  /** Rises with whatever makes a running list request stale. */
  private listGeneration = 0;

  constructor(
    private readonly services: Services,
    private readonly store: RecordStore,
    private readonly backupState: BackupStateStore,
    private readonly logError: LogError,
  ) {}

  /** Needs no network. An unreadable token counts as no connection; connecting overwrites it. */
  async checkConnection(): Promise<boolean> {
    const hasToken = await this.services.backupStore
      ?.isConnected()
      .catch((error) => this.logError('secureStorage', error));
    this.updateStatus(
      hasToken
        ? { isConnected: true }
        : { isConnected: false, backups: undefined, listError: undefined },
    );
    return hasToken === true;
  }

  /** Never rejects. Resolves to undefined without a connection, or if the request fails. */
  async refreshBackups(): Promise<ListedBackup[] | undefined> {
    if (!(await this.checkConnection())) return undefined;
    const generation = (this.listGeneration += 1);
    this.updateStatus({ listError: undefined });
    try {
      const backups = (await this.callStore((backupStore) => backupStore.list()))
        .map((backup) => ({ ...backup, ...parseBackupName(backup.name) }))
        .sort(compareNewestFirst);
      if (generation === this.listGeneration) await this.applyList(backups);
      return backups;
    } catch (error) {
      this.logFailure(error);
      if (generation === this.listGeneration) this.updateStatus({ listError: error });
      return undefined;
    }
  }

  connectAccount(): Promise<boolean> {
    return this.runAction('connect', async () => {
      await this.callStore((backupStore) => backupStore.connect());
      if (!(await this.checkConnection())) return;
      await this.backupState.updateState({
        isAutomatic: true,
        isReviewPending: true,
        isTokenRefused: false,
      });
      void this.refreshBackups();
    });
  }

  disconnectAccount(): Promise<boolean> {
    return this.runAction('disconnect', async () => {
      await this.callStore((backupStore) => backupStore.disconnect());
      await this.endConnection({ isTokenRefused: false });
    });
  }

  backUpNow(): Promise<boolean> {
    return this.runAction('upload', () => this.uploadRecords({ isAutomatic: false }));
  }

  async uploadRecords({ isAutomatic }: { isAutomatic: boolean }): Promise<void> {
    const records = this.store.getRecords();
    const phoneId = this.store.getPhoneId();
    const exportedAt = new Date();
    const recordsHash = await this.computeRecordsHash(records);
    const json = serializePortableBackup({ exportedAt, phoneId, records });
    const name = createBackupName(exportedAt, { isAutomatic, phoneId });
    const fileName = await this.callStore((backupStore) => backupStore.upload(name, json));
    this.listGeneration += 1;
    await this.backupState.updateState({
      lastBackupAt: exportedAt.toISOString(),
      fileName,
      recordsHash,
      isReviewPending: false,
    });
    this.updateStatus({ actionError: undefined });
    void this.refreshBackups();
  }

  async downloadBackup({ name, size }: RemoteBackup): Promise<Backup> {
    assertFileSize(size);
    try {
      return parseBackup(await this.callStore((backupStore) => backupStore.download(name)));
    } catch (error) {
      if (hasErrorCode(error, 'backupNotFound')) void this.refreshBackups();
      throw error;
    }
  }

  /** Equal to the state's `recordsHash` if the last backup holds `records`. */
  async computeRecordsHash(records: Records): Promise<string> {
    const hash =
      this.recordsHashes.get(records) ??
      (await this.services.computeSha256(serializeCanonically(records)));
    this.recordsHashes.set(records, hash);
    return hash;
  }

  /** Being offline is routine, and would push real errors out of the log. */
  logFailure(error: unknown): void {
    if (!hasErrorCode(error, 'offline')) this.logError('dropbox', error);
  }

  /** If Dropbox no longer has the last backup, this phone's newest remaining file replaces it. */
  private async applyList(backups: ListedBackup[]): Promise<void> {
    const ownBackups = backups.filter(({ phoneId }) => phoneId === this.store.getPhoneId());
    await this.backupState.updateState(({ fileName }) =>
      backups.some(({ name }) => name === fileName)
        ? {}
        : {
            lastBackupAt: ownBackups[0]?.modifiedAt.toISOString(),
            fileName: ownBackups[0]?.name,
            recordsHash: undefined,
          },
    );
    if (ownBackups.length === backups.length)
      await this.backupState.updateState({ isReviewPending: undefined });
    const { actionError } = this.status.getValue();
    this.updateStatus({
      backups,
      actionError: hasErrorCode(actionError, 'offline') ? undefined : actionError,
    });
  }

  /** Runs one action at a time, and resolves to whether `task` ran and succeeded. */
  private async runAction(action: DropboxAction, task: () => Promise<void>): Promise<boolean> {
    if (this.status.getValue().runningAction) return false;
    this.updateStatus({ runningAction: action, actionError: undefined });
    try {
      await task();
      return true;
    } catch (error) {
      this.logFailure(error);
      this.updateStatus({ actionError: error });
      return false;
    } finally {
      this.updateStatus({ runningAction: undefined });
    }
  }

  private async callStore<Result>(
    call: (backupStore: BackupStore) => Promise<Result>,
  ): Promise<Result> {
    const { backupStore } = this.services;
    if (!backupStore) throw new Error('services.backupStore is undefined in this build');
    try {
      return await call(backupStore);
    } catch (error) {
      // A request that was running when the user disconnected is refused too.
      if (hasErrorCode(error, 'unauthorized') && this.status.getValue().isConnected)
        await this.endConnection({ isTokenRefused: true });
      throw error;
    }
  }

  private async endConnection({ isTokenRefused }: { isTokenRefused: boolean }): Promise<void> {
    this.listGeneration += 1;
    await this.backupState.updateState({ isAutomatic: undefined, isTokenRefused });
    await this.checkConnection();
  }

  private updateStatus(changes: DropboxStatus): void {
    this.status.setValue({ ...this.status.getValue(), ...changes });
  }
}
