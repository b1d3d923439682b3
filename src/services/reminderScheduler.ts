export type NotificationTrigger =
  | { type: 'date'; date: Date }
  | { type: 'daily'; hour: number; minute: number }
  /** `dayOfWeek` is 0 for Sunday, as in `Date.getDay`. */
  | { type: 'weekly'; dayOfWeek: number; hour: number; minute: number };

export interface PlannedNotification {
  /** Derived from the reminder's id, so planning again replaces the same notification. */
  id: string;
  babyId: string;
  title: string;
  body: string;
  trigger: NotificationTrigger;
}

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
