import type { IncomingFile } from '../services/files';
import type { Services } from '../services/services';
import { trackActiveLanguage } from './activeLanguage';
import { AutomaticBackup } from './backup/automaticBackup';
import { BackupStateStore } from './backup/backupState';
import { DropboxBackups } from './backup/dropboxBackups';
import { MergeOffers } from './backup/mergeOffers';
import { ErrorLog } from './errorLog';
import { PasscodeLock } from './lock/passcodeLock';
import { ObservableValue } from './observableValue';
import { ReminderSync } from './reminders/reminderSync';
import { RecordStore } from './storage/recordStore';
import { Snapshots } from './storage/snapshots';

/** Creates the stateful objects that live as long as the app and drive `services`. */
export function createControllers(services: Services) {
  const isForeground = new ObservableValue(true);
  const errorLog: ErrorLog = new ErrorLog(services.documents, () =>
    store.getRecords().babies.map(({ name }) => name),
  );
  const { logError } = errorLog;
  const store = new RecordStore(services.storage, services.createId, logError);
  const lock = new PasscodeLock(services, logError);
  isForeground.subscribe(() => lock.handleForegroundChange(isForeground.getValue()));
  const backupState = new BackupStateStore(services.storage, logError);
  const dropbox = new DropboxBackups(services, store, backupState, logError);
  const mergeOffers = new MergeOffers(dropbox, store, backupState, logError);
  return {
    language: trackActiveLanguage(services, store, isForeground),
    backupState,
    dropbox,
    mergeOffers,
    automaticBackup: new AutomaticBackup(dropbox, mergeOffers, store, backupState, isForeground),
    /** A file that another app handed over, until its preview opens. */
    openedFile: new ObservableValue<IncomingFile | undefined>(undefined),
    isForeground,
    errorLog,
    store,
    lock,
    snapshots: new Snapshots(services.documents, store, isForeground, logError),
    reminderSync: new ReminderSync(services.reminderScheduler, store, isForeground, logError),
  };
}

export type Controllers = ReturnType<typeof createControllers>;
