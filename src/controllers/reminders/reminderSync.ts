import type { Records } from '../../records/records';
import type { NotificationPermission, ReminderScheduler } from '../../services/reminderScheduler';
import type { LogError } from '../errorLog';
import { ObservableValue } from '../observableValue';
import { RecordStore } from '../storage/recordStore';
import { TaskQueue } from '../taskQueue';
import { listOverdueIds, planNotifications } from './reminderPlan';

export type SyncStatus = NotificationPermission | 'failed' | 'pending';

/** Waits for every promise, so that one failure neither skips the others nor lets them run late. */
async function findRejection(promises: Promise<void>[]) {
  return (await Promise.allSettled(promises)).find((result) => result.status === 'rejected');
}

/**
 * Makes the device's pending notifications match the stored reminders: on load, when a reminder,
 * a baby or the language changes, and on return to the app.
 */
export class ReminderSync {
  readonly status = new ObservableValue<SyncStatus>('pending');
  private readonly queue = new TaskQueue();

  /** Undefined until the store has stored records, so that Recovery cancels no notification. */
  private records: Records | undefined;
  private plannedTitles = new Map<string, string>();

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
      const { reminders, babies, settings } = this.records;
      if (
        reminders !== previous?.reminders ||
        babies !== previous.babies ||
        settings.language !== previous.settings.language
      )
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

  /**
   * Schedules listed notifications again too, because Android lists records and not live alarms.
   * An overdue one is left alone, since cancelling or replacing it would drop its late delivery.
   */
  private async rebuildNotifications(records: Records): Promise<SyncStatus> {
    const { scheduler } = this;
    const permission = await scheduler.permissionStatus();
    const plan = planNotifications(records, new Date());
    const scheduledIds = await scheduler.listScheduledIds();
    const overdueIds = listOverdueIds(records, new Date()).filter((id) =>
      scheduledIds.includes(id),
    );
    const previousTitles = this.plannedTitles;
    this.plannedTitles = new Map(plan.map(({ id, title }) => [id, title]));
    const staleIds = scheduledIds.filter(
      (id) => !this.plannedTitles.has(id) && !overdueIds.includes(id),
    );
    const notifications = plan.filter(
      ({ id, title }) => !overdueIds.includes(id) || (previousTitles.get(id) ?? title) !== title,
    );
    const cancelRejection = await findRejection(staleIds.map((id) => scheduler.cancel(id)));
    // Scheduling is tried without permission too, in case it is granted while the app is closed.
    const scheduleRejection = await findRejection(
      notifications.map((notification) => scheduler.schedule(notification)),
    );
    const rejection = cancelRejection ?? scheduleRejection;
    if (rejection && permission === 'granted') throw rejection.reason;
    return permission;
  }
}
