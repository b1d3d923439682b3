import { upsertById, type ChangeContext, type Records } from './records';
import type { Reminder } from './schemas';

/** A reminder without an id is new. */
export type ReminderInput = Omit<Reminder, 'id'> & { id?: string };

export function saveReminder(
  records: Records,
  input: ReminderInput,
  { createId }: ChangeContext,
): Records {
  const reminder = { ...input, id: input.id ?? createId() };
  return { ...records, reminders: upsertById(records.reminders, [reminder]) };
}

export function deleteReminder(records: Records, reminderId: string): Records {
  return { ...records, reminders: records.reminders.filter(({ id }) => id !== reminderId) };
}
