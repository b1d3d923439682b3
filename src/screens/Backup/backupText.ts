import type { Formatter } from '../../growth/formatter';
import { formatCount, formatEntryCount } from '../../growth/labels';
import type { RecordsSummary } from '../../records/summary';

/** One line for each baby, with its entry count and latest date, and one for the reminders. */
export function describeRecords(
  { babies, reminderCount }: RecordsSummary,
  formatter: Formatter,
): string {
  const lines = babies.map(({ name, measurementCount, latestDate }) => {
    const entries = formatEntryCount(measurementCount);
    if (!latestDate) return `${name}: ${entries}`;
    const date = formatter.formatDate(latestDate);
    return `${name}: ${entries}, to ${date}`;
  });
  if (reminderCount > 0) lines.push(formatCount(reminderCount, 'reminder'));
  return lines.join('\n') || 'No babies';
}
