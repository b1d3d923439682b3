import { Snapshots } from '../controllers/storage/snapshots';
import { PasscodeLock } from './passcodeLock';
import { RecordStore } from './recordStore';
import { ReminderSync } from './reminderSync';
import { SavedEntryHighlight } from './savedEntryHighlight';
import type { Services } from './services';

/** Creates the stateful objects that live as long as the app and drive `services`. */
export function createControllers(services: Services) {
  const store = new RecordStore(services.storage, services.createId);
  return {
    store,
    snapshots: new Snapshots(services.documents, store),
    highlight: new SavedEntryHighlight(),
    lock: new PasscodeLock(services),
    reminderSync: new ReminderSync(services.reminderScheduler, store.getRecords),
  };
}

export type Controllers = ReturnType<typeof createControllers>;
