import type { PlannedNotification } from '../records/reminderPlan';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ReminderScheduler {
  /** Replaces any pending notification with the same id. */
  schedule(notification: PlannedNotification): Promise<void>;
  cancel(notificationId: string): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  permissionStatus(): Promise<NotificationPermission>;
  /** Prompts the user, if the system still allows a prompt. */
  requestPermission(): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps(listener: (babyId: string) => void): () => void;
}
