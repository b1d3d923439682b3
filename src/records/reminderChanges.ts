import { UserFacingError } from './errors';
import { MAX_REMINDERS } from './limits';
import { upsertById, type Records } from './records';
import type { Reminder } from './schemas';

export function saveReminder(records: Records, reminder: Reminder): Records {
  const reminders = upsertById(records.reminders, reminder);
  if (reminders.length > MAX_REMINDERS) {
    throw new UserFacingError(
      `Inchling holds up to ${MAX_REMINDERS} reminders. Delete one to add another.`,
    );
  }
  return { ...records, reminders };
}

export function deleteReminder(records: Records, reminderId: string): Records {
  return { ...records, reminders: records.reminders.filter(({ id }) => id !== reminderId) };
}
