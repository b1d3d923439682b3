import {
  addMinorPart,
  convertQuantityToSi,
  isNotMeasured,
  parseBarePair,
  parseQuantity,
  splitQuantity,
  type Quantity,
} from './quantity';
import type { ValueCell } from './rawRows';
import { UNITS, type Unit } from './units';

/** The same value in two units may differ by this ratio through rounding. */
const ROUNDING_TOLERANCE = 0.03;

/** Whether 7.10 pounds is 7.1 lb, or 7 lb 10 oz. */
export const POUND_NOTATIONS = ['decimalPounds', 'poundsAndOunces'] as const;

/** The answers that apply to the cells of one source. */
export interface CellFormat {
  /** For the cells that state none. */
  unit?: Unit;
  poundNotation?: (typeof POUND_NOTATIONS)[number];
}

export function areEquivalent(first: Quantity, second: Quantity): boolean {
  if (first.unit === second.unit) return first.amount === second.amount;
  return (
    Math.abs(convertQuantityToSi(first) / convertQuantityToSi(second) - 1) <= ROUNDING_TOLERANCE
  );
}

/** Returns the digits before and after the decimal mark of `text`, if it has one. */
export function splitDecimal(text: string): { whole: string; decimals: string } | undefined {
  const parts = splitQuantity(text);
  const [, whole, decimals] = /^(\d+)[.,](\d+)$/.exec(parts?.number ?? '') ?? [];
  return whole && decimals && !parts?.minorNumber ? { whole, decimals } : undefined;
}

/** The minor column holds the remainder, or else the whole value again in its own unit. */
function applyMinorColumn(major: Quantity, minorText: string): Quantity | undefined {
  const { minorUnit } = UNITS[major.unit];
  const total = minorUnit && parseQuantity(minorText, minorUnit);
  return total && areEquivalent(major, total) ? major : addMinorPart(major, minorText);
}

/** Whole pounds without their ounces are no weight, and neither are ounces without their pounds. */
export function isIncompletePair({ source, text, minorText }: ValueCell): boolean {
  return (
    source.minorColumn !== undefined &&
    (text === '' || (/^\d+$/.test(text) && !/[\d¼½¾]/.test(minorText)))
  );
}

/** Returns undefined if `cell` is unreadable. */
export function parseValueCell(cell: ValueCell, format: CellFormat): Quantity | undefined {
  const { text, minorText, isPair, unit = format.unit } = cell;
  if (!unit || isIncompletePair(cell)) return undefined;

  const decimal = UNITS[unit].minorUnit && splitDecimal(text);
  if (decimal && unit === 'lb' && format.poundNotation === 'poundsAndOunces')
    return addMinorPart({ amount: Number(decimal.whole), unit }, decimal.decimals);
  // Under "ft/in", 2.6 may be decimal feet or 2 ft 6 in.
  if (decimal && unit !== 'lb' && isPair) return undefined;

  const major = (isPair ? parseBarePair(text, unit) : undefined) ?? parseQuantity(text, unit);
  return major && !isNotMeasured(minorText) ? applyMinorColumn(major, minorText) : major;
}
