import { MEASURES, type Measure } from '../growth/types';
import { INDICATOR_NOUNS } from '../text/labels';
import { findColumnIndexes, findKnownLayout } from './columns';
import { memoizeByText } from './memoize';
import {
  combineQuantities,
  convertToSiValue,
  findNamedUnits,
  parseQuantity,
  UNITS,
  type Quantity,
  type Unit,
} from './quantity';
import type { Table, TableRow } from './table';
import {
  NON_MEASUREMENT_PATTERN,
  GROWTH_ROW_PATTERN,
  MEASURE_PATTERNS,
  normalizeWords,
  type ColumnRole,
} from './vocabulary';

/** Dashes, "n/a" and zero stand for a value that was not measured. */
const EMPTY_CELL_PATTERN = /^([-–—?]*|n\/?a|null|nan|none|x|not \w+|0+([.,]0*)?\s*[a-z]*)$/i;
/** Columns in two units may differ by this ratio through rounding. */
const ROUNDING_TOLERANCE = 0.03;

/** A non-empty cell that holds a measure, and the units that the file names for it. */
export interface MeasureCell {
  measure: Measure;
  text: string;
  units: readonly Unit[];
  /** True if the column has no header of its own, and holds the ounces or inches of the one before. */
  isContinuation: boolean;
}

export type MeasureReading =
  | { status: 'read'; value: number; sourceText: string }
  | { status: 'needsUnit' }
  | { status: 'invalid'; reason: string };

function matchMeasure(text: string): Measure | undefined {
  // Unlike a "Birth weight" column, a "Birth weight" row has a date of its own.
  const words = normalizeWords(text).replace(/^birth /, '');
  return NON_MEASUREMENT_PATTERN.test(words)
    ? undefined
    : MEASURE_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0];
}

/** Returns a function that extracts the measure cells of a row, in either shape of file. */
export function createCellExtractor(table: Table, roles: readonly ColumnRole[]) {
  const getHeader = (index: number) => table.headers[index] ?? '';
  const typeIndexes = findColumnIndexes(roles, 'type');
  const unitIndexes = findColumnIndexes(roles, 'unit');
  const sharedUnitIndexes = unitIndexes.filter((index) => !matchMeasure(getHeader(index)));
  const hasSharedColumns = findKnownLayout(table) !== undefined && typeIndexes.length > 0;

  const findTypeMeasure = memoizeByText(matchMeasure);
  const sources = MEASURES.flatMap((measure) =>
    [...findColumnIndexes(roles, measure), ...findColumnIndexes(roles, 'value')].map((index) => ({
      measure,
      index,
      isContinuation: getHeader(index) === '' && roles[index - 1] === measure,
      findUnits: memoizeByText((label) => findNamedUnits(label, measure)),
      unitIndex:
        unitIndexes.find((unitIndex) => matchMeasure(getHeader(unitIndex)) === measure) ??
        sharedUnitIndexes.find((unitIndex) => unitIndex > index) ??
        sharedUnitIndexes[0],
    })),
  );

  return function extractMeasureCells({ cells }: TableRow): MeasureCell[] {
    const typeTexts = typeIndexes.map((index) => cells[index] ?? '');
    if (hasSharedColumns && !typeTexts.some((text) => GROWTH_ROW_PATTERN.test(text))) return [];

    return sources.flatMap(({ measure, index, isContinuation, findUnits, unitIndex }) => {
      const text = cells[index] ?? '';
      if (EMPTY_CELL_PATTERN.test(text)) return [];
      const typeText =
        roles[index] === 'value'
          ? typeTexts.find((candidate) => findTypeMeasure(candidate) === measure)
          : '';
      if (typeText === undefined) return [];

      const headerUnits = findUnits(getHeader(index));
      const unitText = cells[unitIndex ?? -1] ?? '';
      const units =
        headerUnits.length === 1
          ? headerUnits
          : [unitText, typeText, getHeader(index)].map(findUnits).find((named) => named.length > 0);
      return { measure, text, units: units ?? [], isContinuation };
    });
  };
}

/** Reduces one measure's columns to a value: a pair such as lb and oz, or equivalents. */
function resolveQuantities(quantities: Quantity[]): number | undefined {
  const pairs = quantities.flatMap((major) =>
    quantities.map((minor) => ({ major, minor, total: combineQuantities(major, minor) })),
  );
  const { major, minor, total } = pairs.find((pair) => pair.total) ?? {};
  const equivalents = [
    ...quantities.filter((quantity) => quantity !== major && quantity !== minor),
    total,
  ].flatMap((quantity) =>
    quantity?.unit
      ? { unit: quantity.unit, value: convertToSiValue(quantity.amount, quantity.unit) }
      : [],
  );
  const preferred = equivalents.find(({ unit }) => UNITS[unit].isMetric) ?? equivalents[0];
  if (!preferred) return undefined;
  const isConsistent = equivalents.every(
    ({ unit, value }) =>
      Math.abs(value - preferred.value) <=
      (unit === preferred.unit ? 0 : preferred.value * ROUNDING_TOLERANCE),
  );
  return isConsistent ? preferred.value : undefined;
}

/** Reads the SI value of `measure` from its `cells`. `chosenUnit` applies where none is named. */
export function readMeasure(
  measure: Measure,
  cells: MeasureCell[],
  chosenUnit: Unit | undefined,
): MeasureReading {
  const noun = INDICATOR_NOUNS[measure];
  const quantities: Quantity[] = [];
  for (const { text, units, isContinuation } of cells) {
    const majorUnit = isContinuation ? quantities.at(-1)?.unit : undefined;
    let quantity = parseQuantity(
      text,
      measure,
      majorUnit ? [UNITS[majorUnit].minorUnit ?? majorUnit] : units,
    );
    if (quantity && !quantity.unit) {
      if (!chosenUnit) return { status: 'needsUnit' };
      quantity = parseQuantity(text, measure, [chosenUnit]);
    }
    if (!quantity)
      return {
        status: 'invalid',
        reason: `“${text}” isn’t a clear ${noun}. Write it like ${measure === 'weight' ? '3.4 kg or 7 lb 8 oz' : '51.5 cm or 20.25 in'}.`,
      };
    quantities.push(quantity);
  }
  const sourceText = cells.map(({ text }) => `“${text}”`).join(' and ');
  const value = resolveQuantities(quantities);
  if (value !== undefined) return { status: 'read', value, sourceText };
  return {
    status: 'invalid',
    reason: `The ${noun} columns disagree: ${sourceText}. Set one of them to Ignore.`,
  };
}
