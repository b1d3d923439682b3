import { plural, t } from '@lingui/core/macro';
import type { RecordsSummary } from '../records/summary';
import type { Formatter } from './formatter';
import { formatMeasurementCount } from './labels';

/** One line for each baby, with its measurement count and latest date, and one for the reminders. */
export function describeRecords(
  { babies, reminderCount }: RecordsSummary,
  formatter: Formatter,
): string {
  const lines = babies.map(({ name, measurementCount, latestDate }) => {
    const entries = formatMeasurementCount(measurementCount);
    if (!latestDate) return t`${name}: ${entries}`;
    const date = formatter.formatDate(latestDate);
    return t`${name}: ${entries}, to ${date}`;
  });
  if (reminderCount > 0)
    lines.push(plural(reminderCount, { one: '# reminder', other: '# reminders' }));
  return lines.join('\n') || t`No babies`;
}
