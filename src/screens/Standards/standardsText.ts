import { select, t } from '@lingui/core/macro';
import { DAYS_PER_MONTH, DAYS_PER_WEEK, type ScoringAge } from '../../growth/age';
import type { CalendarDate } from '../../growth/calendarDate';
import { createCoverageLimit } from '../../growth/coverage';
import type { ReferenceTable } from '../../growth/referenceTables';
import { SeriesPoint } from '../../growth/series';
import { isTableForAge, type StandardsRow } from '../../growth/standardsTable';
import type { UnitSystem } from '../../growth/types';
import { roundToDecimals, UNIT_SYMBOLS } from '../../growth/units';
import { getTableCoordinates } from '../../growth/weightForHeight';
import {
  formatGestationWeeksLabel,
  formatMonthsLabel,
  formatWeeksLabel,
} from '../../text/axisText';
import type { Formatter } from '../../text/formatter';
import { describeCoverageLimit } from '../../text/standardText';

export function formatRowLabel({ x, unit }: StandardsRow, formatter: Formatter): string {
  switch (unit) {
    case 'week':
      return formatWeeksLabel(x / DAYS_PER_WEEK);
    case 'gestationalWeek':
      return formatGestationWeeksLabel(x / DAYS_PER_WEEK);
    case 'month':
      return formatMonthsLabel(roundToDecimals(x / DAYS_PER_MONTH, 1));
    case 'centimeter':
      return formatter.formatValue('height', x);
  }
}

/** The heading of the first column. */
export function getXHeading({ chartType, xAxis, rowUnit }: ReferenceTable): string {
  if (xAxis === 'height') return chartType === 'weightForLength' ? t`Length` : t`Height`;
  return rowUnit === 'gestationalDay' ? t`Gestation` : t`Age`;
}

/** Says what the cells hold: "Weight in kg". */
export function describeCells({ quantity }: ReferenceTable, units: UnitSystem): string {
  if (quantity === 'weight' && units === 'US') return t`Weight in lb and oz`;
  const unit = units === 'US' ? t`inches` : UNIT_SYMBOLS.SI[quantity];
  return select(quantity, {
    weight: `Weight in ${unit}`,
    height: `Height in ${unit}`,
    head: `Head size in ${unit}`,
    other: 'BMI in kg/m²',
  });
}

/** Explains the marked row of a table by age, or why it has none. */
export function describeAgeRow(
  table: ReferenceTable,
  name: string,
  { days, isCorrected }: ScoringAge,
): string {
  if (!isTableForAge(table, { days, isCorrected })) {
    if (table.rowUnit === 'gestationalDay')
      return t`For babies born early, by weeks of gestation plus weeks since birth.`;
    const limit = describeCoverageLimit(createCoverageLimit(table, days, [table.standard]));
    return t`${limit}, so no row is marked.`;
  }
  if (table.rowUnit === 'gestationalDay')
    return t`The marked row is nearest to ${name}’s gestational age.`;
  return isCorrected
    ? t`The marked row is nearest to ${name}’s corrected age.`
    : t`The marked row is nearest to ${name}’s age.`;
}

export function describeLatestValue(
  point: SeriesPoint,
  table: ReferenceTable,
  formatter: Formatter,
  today: CalendarDate,
): string {
  const { x, value: siValue } = getTableCoordinates(point, table.xAxis);
  const value = formatter.formatValue(table.quantity, siValue);
  const date = formatter.formatShortDate(point.date, today);
  return table.xAxis === 'height'
    ? t`The dot is the percentile of ${value} at ${{ height: formatter.formatValue('height', x) }} on ${date}.`
    : t`The dot is the percentile of ${value} on ${date}.`;
}
