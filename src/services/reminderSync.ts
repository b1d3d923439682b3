import type { Records } from '../records/records';
import { planNotifications } from '../records/reminderPlan';
import { ObservableValue } from './observableValue';
import type { NotificationPermission, ReminderScheduler } from './reminderScheduler';
import { TaskQueue } from './taskQueue';

export type SyncStatus = NotificationPermission | 'failed' | 'pending';

/** Waits for every promise, so that one failure neither skips the others nor lets them run late. */
async function haveAllSucceeded(promises: Promise<void>[]): Promise<boolean> {
  return (await Promise.allSettled(promises)).every(({ status }) => status === 'fulfilled');
}

/** Makes the device's pending notifications match the stored reminders. */
export class ReminderSync {
  readonly status = new ObservableValue<SyncStatus>('pending');
  private readonly queue = new TaskQueue();

  constructor(
    private readonly scheduler: ReminderScheduler,
    private readonly getRecords: () => Records,
  ) {}

  /** Never rejects; a failure is published through `status`. */
  syncNotifications({ shouldRequestPermission = false } = {}): Promise<void> {
    return this.queue.enqueue(async () => {
      try {
        if (shouldRequestPermission) await this.scheduler.requestPermission();
        this.status.setValue(await this.rebuildNotifications());
      } catch {
        this.status.setValue('failed');
      }
    });
  }

  /** Schedules listed notifications again too, because Android lists records and not live alarms. */
  private async rebuildNotifications(): Promise<SyncStatus> {
    const { scheduler } = this;
    const permission = await scheduler.permissionStatus();
    const plan = planNotifications(this.getRecords(), new Date());
    const plannedIds = new Set(plan.map(({ id }) => id));
    const staleIds = (await scheduler.listScheduledIds()).filter((id) => !plannedIds.has(id));
    const areCancelled = await haveAllSucceeded(staleIds.map((id) => scheduler.cancel(id)));
    // Scheduling is tried without permission too, in case it is granted while the app is closed.
    const areScheduled = await haveAllSucceeded(
      plan.map((notification) => scheduler.schedule(notification)),
    );
    return permission === 'granted' && !(areCancelled && areScheduled) ? 'failed' : permission;
  }
}
