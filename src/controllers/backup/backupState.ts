import * as v from 'valibot';
import { parseChecked } from '../../records/json';
import { TimestampSchema, type Baby } from '../../records/schemas';
import type { KeyValueStorage } from '../../services/keyValueStorage';
import type { LogError } from '../errorLog';
import { ObservableValue } from '../observableValue';
import { TaskQueue } from '../taskQueue';

const BACKUP_STATE_KEY = 'inchling/last-backup';

/** The first three fields describe this phone's last upload. Version 1 wrote the first two as well. */
const BackupStateSchema = v.partial(
  v.object({
    lastBackupAt: TimestampSchema,
    fileName: v.string(),
    recordsHash: v.string(),
    /** Undefined for a connection that predates automatic backup, until the user has answered. */
    isAutomatic: v.boolean(),
    /** True from a new connection until the backups that it already holds have been offered. */
    isReviewPending: v.boolean(),
    isTokenRefused: v.boolean(),
    /** By phone id, the name of its last file that was merged, dismissed or held nothing new. */
    handledFileNames: v.record(v.string(), v.string()),
    /** By baby id, when its records were last written to a file or read from one. */
    fileCopyTimes: v.record(v.string(), TimestampSchema),
    overdueDismissedAt: TimestampSchema,
  }),
);
export type BackupState = v.InferOutput<typeof BackupStateSchema>;

/** What this phone remembers about its backups. It is in no backup, and a restore leaves it alone. */
export class BackupStateStore {
  /** Undefined until it has been read. */
  readonly state = new ObservableValue<BackupState | undefined>(undefined);
  private readonly queue = new TaskQueue();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly logError: LogError,
  ) {}

  /** Never rejects: an unreadable state counts as empty. */
  readState(): Promise<BackupState> {
    return this.queue.enqueue(() => this.loadState());
  }

  /** Never rejects: if the write fails, the changes last until the app is closed. */
  updateState(changes: BackupState | ((state: BackupState) => BackupState)): Promise<void> {
    return this.queue
      .enqueue(async () => {
        const previous = await this.loadState();
        const state = {
          ...previous,
          ...(typeof changes === 'function' ? changes(previous) : changes),
        };
        const json = JSON.stringify(state);
        if (json === JSON.stringify(previous)) return;
        this.state.setValue(state);
        await this.storage.setItem(BACKUP_STATE_KEY, json);
      })
      .catch((error) => this.logError('save', error));
  }

  /** Notes that a file outside this phone holds `babies` as they were at `exportedAt`. */
  recordFileCopy(babies: readonly Baby[], exportedAt: Date): Promise<void> {
    const times = Object.fromEntries(babies.map(({ id }) => [id, exportedAt.toISOString()]));
    return this.updateState((state) => ({ fileCopyTimes: { ...state.fileCopyTimes, ...times } }));
  }

  private async loadState(): Promise<BackupState> {
    const loadedState = this.state.getValue();
    if (loadedState) return loadedState;
    const json = await this.storage.getItem(BACKUP_STATE_KEY).catch((error) => {
      this.logError('load', error);
      return null;
    });
    const state = parseChecked(BackupStateSchema, json) ?? {};
    this.state.setValue(state);
    return state;
  }
}
