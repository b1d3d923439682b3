import type { Formatter } from '../../growth/formatter';
import { formatCount, formatEntryCount } from '../../growth/labels';
import { getMeasurements, type Records } from '../../records/records';

/** One line for each baby, with its entry count and latest date, and one for the reminders. */
export function summarizeRecords(records: Records, formatter: Formatter): string {
  const lines = records.babies.map(({ id, name }) => {
    const dates = getMeasurements(records, id)
      .map(({ date }) => date)
      .sort();
    const latestDate = dates.at(-1);
    const summary = `${name}: ${formatEntryCount(dates.length)}`;
    return latestDate ? `${summary}, to ${formatter.formatDate(latestDate)}` : summary;
  });
  if (records.reminders.length > 0) lines.push(formatCount(records.reminders.length, 'reminder'));
  return lines.join('\n') || 'No babies';
}
