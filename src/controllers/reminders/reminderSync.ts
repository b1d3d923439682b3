import type { Records } from '../../records/records';
import type { NotificationPermission, ReminderScheduler } from '../../services/reminderScheduler';
import type { LogError } from '../errorLog';
import { ObservableValue } from '../observableValue';
import { RecordStore } from '../storage/recordStore';
import { TaskQueue } from '../taskQueue';
import { planNotifications } from './reminderPlan';

export type SyncStatus = NotificationPermission | 'failed' | 'pending';

/** Waits for every promise, so that one failure neither skips the others nor lets them run late. */
async function findRejection(promises: Promise<void>[]) {
  return (await Promise.allSettled(promises)).find((result) => result.status === 'rejected');
}

/**
 * Makes the device's pending notifications match the stored reminders: on load, when a reminder or
 * baby changes, and on return to the app.
 */
export class ReminderSync {
  readonly status = new ObservableValue<SyncStatus>('pending');
  private readonly queue = new TaskQueue();

  /** Undefined until the store has stored records, so that Recovery cancels no notification. */
  private records: Records | undefined;

  constructor(
    private readonly scheduler: ReminderScheduler,
    store: RecordStore,
    isForeground: ObservableValue<boolean>,
    private readonly logError: LogError,
  ) {
    store.subscribe(() => {
      if (store.getRevision() === undefined) return;
      const previous = this.records;
      this.records = store.getRecords();
      if (this.records.reminders !== previous?.reminders || this.records.babies !== previous.babies)
        void this.syncNotifications();
    });
    isForeground.subscribe(() => {
      if (isForeground.getValue()) void this.syncNotifications();
    });
  }

  /** Never rejects; a failure is published through `status`. */
  syncNotifications({ shouldRequestPermission = false } = {}): Promise<void> {
    return this.queue.enqueue(async () => {
      if (!this.records) return;
      try {
        if (shouldRequestPermission) await this.scheduler.requestPermission();
        this.status.setValue(await this.rebuildNotifications(this.records));
      } catch (error) {
        this.logError('reminders', error);
        this.status.setValue('failed');
      }
    });
  }

  /** Schedules listed notifications again too, because Android lists records and not live alarms. */
  private async rebuildNotifications(records: Records): Promise<SyncStatus> {
    const { scheduler } = this;
    const permission = await scheduler.permissionStatus();
    const plan = planNotifications(records, new Date());
    const plannedIds = new Set(plan.map(({ id }) => id));
    const staleIds = (await scheduler.listScheduledIds()).filter((id) => !plannedIds.has(id));
    const cancelRejection = await findRejection(staleIds.map((id) => scheduler.cancel(id)));
    // Scheduling is tried without permission too, in case it is granted while the app is closed.
    const scheduleRejection = await findRejection(
      plan.map((notification) => scheduler.schedule(notification)),
    );
    const rejection = cancelRejection ?? scheduleRejection;
    if (rejection && permission === 'granted') throw rejection.reason;
    return permission;
  }
}
