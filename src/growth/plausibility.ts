import { comparePoints, SAME_CURVE_Z_LIMIT } from './comparison';
import { computeTableZScore, isPretermBirth } from './score';
import type { SeriesPoint } from './series';
import { selectNearestTable } from './tableSelection';
import { getOtherUnitSystem, type UnitSystem } from './types';
import { convertFromSi, convertToSi, trimFloatError } from './units';

const LARGE_CHANGE_RATIO = 0.2;
const MAX_SHRINKAGE_CM = 2;
const EXTREME_Z = 5;
const UNUSUAL_FIRST_Z = 2.5;
/** Usual weights at a very preterm birth lie up to about 3 SD above the postnatal table. */
const UNUSUAL_PRETERM_BIRTH_Z = 4;
const TYPICAL_Z = 2;

/** A reason to confirm a value before saving it. */
export type PlausibilityWarning =
  | { kind: 'largeChange'; previous: SeriesPoint; isOnSameCurve: boolean }
  | { kind: 'shrinkage'; previous: SeriesPoint }
  | { kind: 'aboveNext'; next: SeriesPoint }
  | { kind: 'wrongUnit'; likelyUnits: UnitSystem; likelyValue: number }
  | { kind: 'extreme'; direction: 'above' | 'below' };

/** Uses Auto's nearest table, so the check also works where the log shows no percentile. */
function computeAutoZScore(
  { context, indicator, age }: SeriesPoint,
  value: number,
): number | undefined {
  const table = selectNearestTable('auto', indicator, age.days);
  return computeTableZScore(
    table,
    context.baby.sex,
    Math.max(age.days, table.ageCoverage.start),
    value,
  );
}

function checkChange(point: SeriesPoint, previous: SeriesPoint): PlausibilityWarning | undefined {
  const changeRatio = trimFloatError(Math.abs(point.value - previous.value) / previous.value);
  if (changeRatio <= LARGE_CHANGE_RATIO) return undefined;
  const comparison = comparePoints(previous, point, point.context.standardChoice);
  const isOnSameCurve = !!comparison && Math.abs(comparison.zChange) <= SAME_CURVE_Z_LIMIT;
  return { kind: 'largeChange', previous, isOnSameCurve };
}

function checkShrinkage(
  point: SeriesPoint,
  previous: SeriesPoint,
): PlausibilityWarning | undefined {
  const hasShrunk =
    point.indicator !== 'weight' && trimFloatError(previous.value - point.value) > MAX_SHRINKAGE_CM;
  return hasShrunk ? { kind: 'shrinkage', previous } : undefined;
}

function checkNext({ value, next }: SeriesPoint): PlausibilityWarning | undefined {
  const isAboveNext =
    next && trimFloatError((value - next.value) / next.value) > LARGE_CHANGE_RATIO;
  return isAboveNext ? { kind: 'aboveNext', next } : undefined;
}

function checkUnit(point: SeriesPoint, typedUnits: UnitSystem): PlausibilityWarning | undefined {
  const likelyUnits = getOtherUnitSystem(typedUnits);
  const typedNumber = convertFromSi(point.indicator, point.value, typedUnits);
  const likelyValue = convertToSi(point.indicator, typedNumber, likelyUnits);
  const z = computeAutoZScore(point, point.value);
  const likelyZ = computeAutoZScore(point, likelyValue);
  if (z === undefined || likelyZ === undefined) return undefined;
  const unusualZ = isPretermBirth(point) ? UNUSUAL_PRETERM_BIRTH_Z : UNUSUAL_FIRST_Z;
  if (Math.abs(z) <= unusualZ || Math.abs(likelyZ) > TYPICAL_Z) return undefined;
  return { kind: 'wrongUnit', likelyUnits, likelyValue };
}

function checkExtreme(point: SeriesPoint): PlausibilityWarning | undefined {
  const z = computeAutoZScore(point, point.value);
  if (z === undefined || Math.abs(z) <= EXTREME_Z) return undefined;
  return { kind: 'extreme', direction: z > 0 ? 'above' : 'below' };
}

/** Returns the most specific warning for `point`, whose value was entered in `typedUnits`. */
export function checkPlausibility(
  point: SeriesPoint,
  typedUnits: UnitSystem,
): PlausibilityWarning | undefined {
  const warning = point.previous
    ? (checkChange(point, point.previous) ?? checkShrinkage(point, point.previous))
    : checkUnit(point, typedUnits);
  // A reassurance about the previous value must not hide a conflict with the next one.
  if (warning?.kind === 'largeChange' && warning.isOnSameCurve) return checkNext(point) ?? warning;
  return warning ?? checkNext(point) ?? checkExtreme(point);
}
