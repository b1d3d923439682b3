import { select, t } from '@lingui/core/macro';
import type { CalendarDate } from '../growth/calendarDate';
import type { Measure } from '../growth/types';
import { convertToSi, OUNCES_PER_POUND, UNIT_SYMBOLS } from '../growth/units';
import { isInRange, MEASURE_RANGES, type InclusiveRange } from '../records/limits';
import type { Baby } from '../records/schemas';
import type { Formatter } from './formatter';

/** `roundInward` rounds a US limit to its display step, so that the number shown is accepted. */
function formatLimit(
  measure: Measure,
  limit: number,
  roundInward: (stepCount: number) => number,
  formatter: Formatter,
): string {
  if (formatter.options.units === 'SI') {
    const decimals = Number.isInteger(limit) ? 0 : 1;
    return `${formatter.formatNumber(limit, decimals)} ${UNIT_SYMBOLS.SI[measure]}`;
  }
  const step = convertToSi(measure, measure === 'weight' ? 1 / OUNCES_PER_POUND : 0.1, 'US');
  return formatter.formatValue(measure, roundInward(limit / step) * step);
}

/** Returns a user-facing message in the formatter's units if `siValue` is out of range. */
export function getRangeError(measure: Measure, siValue: number, formatter: Formatter) {
  const range = MEASURE_RANGES[measure];
  if (isInRange(siValue, range)) return undefined;
  const min = formatLimit(measure, range.min, Math.ceil, formatter);
  const max = formatLimit(measure, range.max, Math.floor, formatter);
  return select(measure, {
    weight: `Weight must be between ${min} and ${max}.`,
    height: `Height must be between ${min} and ${max}.`,
    other: `Head must be between ${min} and ${max}.`,
  });
}

/** Returns a user-facing message if `date` is after `today` or before the baby's birth. */
export function getMeasurementDateError(
  date: CalendarDate,
  baby: Pick<Baby, 'name' | 'birthDate'>,
  today: CalendarDate,
  formatter: Formatter,
): string | undefined {
  if (date > today) return t`The date can’t be in the future.`;
  if (date < baby.birthDate) {
    const { name } = baby;
    const birthDate = formatter.formatDate(baby.birthDate);
    return t`The date can’t be before ${name} was born (${birthDate}).`;
  }
  return undefined;
}

export function describeWeeksRange({ min, max }: InclusiveRange): string {
  return t`Enter whole weeks from ${min} to ${max}.`;
}

export function describeDaysRange({ min, max }: InclusiveRange): string {
  return t`Enter whole days from ${min} to ${max}.`;
}
