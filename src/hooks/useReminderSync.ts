import { useEffect } from 'react';
import { useControllers } from '../contexts/ControllersContext';
import { useRecords } from '../hooks/useRecords';
import { useForegroundChange } from './useForegroundChange';

/** Rebuilds the notifications on mount, when a reminder or baby changes, and on return to the app. */
export function useReminderSync(): void {
  const { reminderSync } = useControllers();
  const reminders = useRecords((records) => records.reminders);
  const babies = useRecords((records) => records.babies);

  useEffect(() => {
    void reminderSync.syncNotifications();
  }, [reminderSync, reminders, babies]);

  useForegroundChange((isForeground) => {
    if (isForeground) void reminderSync.syncNotifications();
  });
}
