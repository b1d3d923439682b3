import type { Services } from '../services/services';
import { PasscodeLock } from './lock/passcodeLock';
import { ObservableValue } from './observableValue';
import { ReminderSync } from './reminders/reminderSync';
import { RecordStore } from './storage/recordStore';
import { Snapshots } from './storage/snapshots';

/** Creates the stateful objects that live as long as the app and drive `services`. */
export function createControllers(services: Services) {
  const store = new RecordStore(services.storage, services.createId);
  const isForeground = new ObservableValue(true);
  const lock = new PasscodeLock(services);
  isForeground.subscribe(() => lock.handleForegroundChange(isForeground.getValue()));
  return {
    store,
    isForeground,
    lock,
    snapshots: new Snapshots(services.documents, store, isForeground),
    reminderSync: new ReminderSync(services.reminderScheduler, store, isForeground),
  };
}

export type Controllers = ReturnType<typeof createControllers>;
