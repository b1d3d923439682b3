import { MEASURES, type Measure } from '../growth/types';
import { INDICATOR_NOUNS } from '../text/labels';
import { findColumnIndexes, isMeasureRole } from './columns';
import { findNamedUnits } from './quantity';
import { NON_MEASUREMENT_PATTERN, normalizeWords, type ColumnRole } from './vocabulary';

/** Columns of one measure in different units are equivalents; in the same unit they conflict. */
function hasDuplicateColumns(
  measure: Measure,
  headers: string[],
  roles: readonly ColumnRole[],
): boolean {
  const units = findColumnIndexes(roles, measure)
    .flatMap((index) => headers[index] || [])
    .map((header) => findNamedUnits(header, measure).join());
  return new Set(units).size < units.length;
}

function hasDateBetweenMeasures(headers: string[], roles: readonly ColumnRole[]): boolean {
  return headers
    .map(normalizeWords)
    .some(
      (label, index) =>
        roles[index] === 'ignore' &&
        /\bdate\b/.test(label) &&
        !NON_MEASUREMENT_PATTERN.test(label) &&
        roles.slice(0, index).some(isMeasureRole) &&
        roles.slice(index).some(isMeasureRole),
    );
}

/** Returns a user-facing message if `roles` are incomplete, or would mix up unrelated values. */
export function getLayoutProblem(
  headers: string[],
  roles: readonly ColumnRole[],
): string | undefined {
  if (!roles.includes('date')) return 'Choose the column that holds the date.';
  if (!roles.some(isMeasureRole) && !(roles.includes('type') && roles.includes('value'))) {
    return 'Choose the columns that hold weight, height or head size.';
  }
  if (hasDateBetweenMeasures(headers, roles)) {
    return 'This file has tables side by side, each with its own dates. Import one at a time, with the other’s columns set to Ignore.';
  }
  const duplicateMeasure = MEASURES.find((measure) => hasDuplicateColumns(measure, headers, roles));
  return (
    duplicateMeasure &&
    `Two columns hold a ${INDICATOR_NOUNS[duplicateMeasure]}. Set the one that isn’t this child’s to Ignore.`
  );
}
