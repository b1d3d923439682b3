import * as v from 'valibot';
import { addDays, type CalendarDate } from '../growth/calendarDate';
import { getMeasurements, type Records } from './records';
import { CalendarDateSchema, IdSchema } from './schemas';

export const RecordsSummarySchema = v.object({
  babies: v.array(
    v.object({
      id: IdSchema,
      name: v.string(),
      measurementCount: v.number(),
      latestDate: v.optional(CalendarDateSchema),
    }),
  ),
  reminderCount: v.number(),
});
export type RecordsSummary = v.InferOutput<typeof RecordsSummarySchema>;

export function summarizeRecords(records: Records): RecordsSummary {
  const babies = records.babies.map(({ id, name }) => {
    const dates = getMeasurements(records, id).map(({ date }) => date);
    return { id, name, measurementCount: dates.length, latestDate: dates.sort().at(-1) };
  });
  return { babies, reminderCount: records.reminders.length };
}

/** Finds a birth or measurement date past `today`, allowing one day for another time zone. */
export function findFutureDate(records: Records, today: CalendarDate) {
  const tomorrow = addDays(today, 1);
  for (const { id, name, birthDate } of records.babies) {
    const dates = [birthDate, ...getMeasurements(records, id).map(({ date }) => date)];
    const futureDate = dates.find((date) => date > tomorrow);
    if (futureDate) return { babyName: name, date: futureDate };
  }
  return undefined;
}
