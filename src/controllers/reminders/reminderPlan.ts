import { t } from '@lingui/core/macro';
import { DAYS_PER_WEEK } from '../../growth/age';
import {
  addDays,
  countDaysBetween,
  toCalendarDate,
  toLocalNoon,
  type CalendarDate,
} from '../../growth/calendarDate';
import { splitTimeOfDay, toLocalInstant } from '../../growth/timeOfDay';
import { MAX_REMINDERS } from '../../records/limits';
import { findBaby, type Records } from '../../records/records';
import type { Reminder } from '../../records/schemas';
import type { NotificationTrigger, PlannedNotification } from '../../services/reminderScheduler';

const MAX_PENDING_NOTIFICATIONS = MAX_REMINDERS;

/** How late Android may deliver an inexact alarm on an idle phone. */
const MAX_DELIVERY_DELAY_MS = 6 * 3_600_000;

/** An id changes whenever its notification's timing does. */
const getDatedId = ({ id, time }: Reminder, date: CalendarDate) => `${id}:${date}:${time}`;
const getRepeatingId = (reminder: Reminder) =>
  `${getDatedId(reminder, reminder.startDate)}:${reminder.intervalDays}`;

/** Returns the first date on which `reminder` is due after `now`. */
export function getNextReminderDate(
  { startDate, intervalDays, time }: Reminder,
  now: Date,
): CalendarDate {
  const elapsedDays = Math.max(0, countDaysBetween(startDate, toCalendarDate(now)));
  const date = addDays(startDate, Math.ceil(elapsedDays / intervalDays) * intervalDays);
  return toLocalInstant(date, time) > now ? date : addDays(date, intervalDays);
}

/** A repeating trigger has no start date, so it fits only once it cannot fire too early. */
function getRepeatingTrigger(reminder: Reminder, now: Date): NotificationTrigger | undefined {
  const { startDate, intervalDays, time } = reminder;
  if (toLocalInstant(addDays(startDate, -intervalDays), time) > now) return undefined;
  if (intervalDays === 1) return { type: 'daily', ...splitTimeOfDay(time) };
  if (intervalDays !== DAYS_PER_WEEK) return undefined;
  return { type: 'weekly', dayOfWeek: toLocalNoon(startDate).getDay(), ...splitTimeOfDay(time) };
}

function planReminder(
  reminder: Reminder,
  babyName: string,
  dateCount: number,
  now: Date,
): PlannedNotification[] {
  const content = {
    babyId: reminder.babyId,
    title: t`Time to measure ${babyName}`,
    body: t`Tap to log a measurement.`,
  };
  const repeatingTrigger = getRepeatingTrigger(reminder, now);
  if (repeatingTrigger)
    return [{ ...content, id: getRepeatingId(reminder), trigger: repeatingTrigger }];

  const firstDate = getNextReminderDate(reminder, now);
  return Array.from({ length: dateCount }, (_, index) => {
    const date = addDays(firstDate, index * reminder.intervalDays);
    return {
      ...content,
      id: getDatedId(reminder, date),
      body:
        index === dateCount - 1 ? t`Open Inchling to keep these reminders coming.` : content.body,
      trigger: { type: 'date', date: toLocalInstant(date, reminder.time) },
    };
  });
}

/**
 * Lists every notification that should be pending at `now`. A repeating trigger takes one slot;
 * the other reminders share the remaining slots equally, one date a slot.
 */
export function planNotifications(records: Records, now: Date): PlannedNotification[] {
  const reminders = records.reminders.filter(({ enabled }) => enabled);
  const repeatingCount = reminders.filter((reminder) => getRepeatingTrigger(reminder, now)).length;
  const dateCount = Math.floor(
    (MAX_PENDING_NOTIFICATIONS - repeatingCount) / Math.max(1, reminders.length - repeatingCount),
  );
  return reminders.flatMap((reminder) => {
    const baby = findBaby(records, reminder.babyId);
    return baby ? planReminder(reminder, baby.name, dateCount, now) : [];
  });
}

/** The ids of notifications that fell due so recently that the system may still deliver them. */
export function listOverdueIds(records: Records, now: Date): string[] {
  const earliestDueTime = new Date(now.getTime() - MAX_DELIVERY_DELAY_MS);
  return records.reminders.flatMap((reminder) => {
    const date = getNextReminderDate(reminder, earliestDueTime);
    const isOverdue = reminder.enabled && toLocalInstant(date, reminder.time) <= now;
    return isOverdue ? [getDatedId(reminder, date), getRepeatingId(reminder)] : [];
  });
}
