import { parseNumber } from '../growth/parseNumber';
import type { Measure } from '../growth/types';
import {
  CENTIMETERS_PER_INCH,
  GRAMS_PER_KILOGRAM,
  KILOGRAMS_PER_POUND,
  OUNCES_PER_POUND,
  trimFloatError,
} from '../growth/units';
import { normalizeWords } from './vocabulary';

export const WEIGHT_UNITS = ['kg', 'g', 'lb', 'oz'] as const;
export const LENGTH_UNITS = ['cm', 'mm', 'm', 'ft', 'in'] as const;
export type Unit = (typeof WEIGHT_UNITS)[number] | (typeof LENGTH_UNITS)[number];

interface UnitDefinition {
  /** Kilograms or centimeters per unit. */
  factor: number;
  isMetric?: boolean;
  pattern: RegExp;
  /** The unit that may follow this one, as ounces follow pounds. */
  minorUnit?: Unit;
}

export const UNITS: Record<Unit, UnitDefinition> = {
  kg: { factor: 1, isMetric: true, pattern: /^(kgs?|kilo(gram(me)?)?s?)$/ },
  g: { factor: 1 / GRAMS_PER_KILOGRAM, isMetric: true, pattern: /^(g|gr|gms?|gram(me)?s?)$/ },
  // "lbs.oz" and "ft.in" are suffixes of decimal pounds and decimal feet, despite their names.
  lb: { factor: KILOGRAMS_PER_POUND, minorUnit: 'oz', pattern: /^(lbs?|pounds?|#|lbs\.oz)$/ },
  oz: { factor: KILOGRAMS_PER_POUND / OUNCES_PER_POUND, pattern: /^(ozs?|ounces?)$/ },
  cm: { factor: 1, isMetric: true, pattern: /^(cms?|centimet(er|re)s?)$/ },
  mm: { factor: 0.1, isMetric: true, pattern: /^(mm|millimet(er|re)s?)$/ },
  m: { factor: 100, isMetric: true, pattern: /^(m|met(er|re)s?)$/ },
  ft: {
    factor: 12 * CENTIMETERS_PER_INCH,
    minorUnit: 'in',
    pattern: /^(ft|feet|foot|['’′]|ft\.in)$/,
  },
  in: { factor: CENTIMETERS_PER_INCH, pattern: /^(ins?|inch(es)?|["”″]|'')$/ },
};

const MAX_CELL_LENGTH = 40;
const NUMBER = String.raw`[\d.,¼½¾][\d.,\s/¼½¾⅛⅜⅝⅞-]*`;
const QUANTITY_PATTERN = new RegExp(String.raw`^(${NUMBER})(\D*)(?:(${NUMBER})(\D*))?$`);
const GROUPED_DIGITS_PATTERN = /^\d{1,3}[.,\s]\d{3}([.,]\d\d?)?$/;
/** A leading "~", or a trailing equivalent or percentile such as "(45%)". */
const ANNOTATION_PATTERN = /^~\s*|\s*\(\d[^)]*\)$/g;
const FULL_WIDTH_PATTERN = /[\uff01-\uff5e]+/g;
const BARE_PAIR_PATTERN = /^(\d+)[\s:/-]+(\d+(?:[.,]\d+)?)$/;

export interface Quantity {
  amount: number;
  /** Undefined if the file names none. */
  unit: Unit | undefined;
}

function findUnit(text: string, measure: Measure): Unit | undefined {
  const name = text
    .trim()
    .toLowerCase()
    .replace(/[.,]+$/, '');
  const units: readonly Unit[] = measure === 'weight' ? WEIGHT_UNITS : LENGTH_UNITS;
  return units.find((unit) => UNITS[unit].pattern.test(name));
}

/** Lists the units of `measure` that a header or a unit cell names. */
export function findNamedUnits(label: string, measure: Measure): Unit[] {
  const units = normalizeWords(label)
    .split(' ')
    .flatMap((word) => findUnit(word, measure) ?? []);
  // In "Height in cm", "in" is a preposition.
  return units[0] === 'in' && units.length > 1 ? units.slice(1) : units;
}

export function convertToSiValue(amount: number, unit: Unit): number {
  const { factor } = UNITS[unit];
  return factor === 1 ? amount : trimFloatError(amount * factor);
}

/** Adds ounces to whole pounds, or inches to whole feet. Undefined if they are no such pair. */
export function combineQuantities(major: Quantity, minor: Quantity): Quantity | undefined {
  if (!major.unit || !minor.unit || UNITS[major.unit].minorUnit !== minor.unit) return undefined;
  const fraction = minor.amount / Math.round(UNITS[major.unit].factor / UNITS[minor.unit].factor);
  return Number.isInteger(major.amount) && fraction < 1
    ? { amount: major.amount + fraction, unit: major.unit }
    : undefined;
}

function parsePart(
  numberText: string,
  unitText: string,
  measure: Measure,
  defaultUnit: Unit | undefined,
): Quantity | undefined {
  const unit = unitText === '' ? defaultUnit : findUnit(unitText, measure);
  const digits = numberText.trim();
  // "7/8" pounds is far more likely 7 lb 8 oz than 14 oz.
  if (unit === 'lb' && /^\d+\/\d+$/.test(digits)) return undefined;
  // No child weighs 3.45 g, so in "3,450 g" and "3.450 g" the mark groups thousands.
  const isGrouped = unit === 'g' && GROUPED_DIGITS_PATTERN.test(digits) && !/^\d{3}/.test(digits);
  const amount = parseNumber(isGrouped ? digits.replace(/\D/, '') : digits);
  return amount === undefined || (unitText !== '' && !unit) ? undefined : { amount, unit };
}

/**
 * Parses "5.4", "3450 g" or "7 lb 8 oz". `columnUnits` are the units named for the column; a unit
 * in the cell takes precedence. Returns undefined if `cell` is unreadable or ambiguous.
 */
export function parseQuantity(
  rawCell: string,
  measure: Measure,
  columnUnits: readonly Unit[],
): Quantity | undefined {
  if (rawCell.length > MAX_CELL_LENGTH) return undefined;
  const cell = rawCell
    .replace(FULL_WIDTH_PATTERN, (text) => text.normalize('NFKC'))
    .replace(ANNOTATION_PATTERN, '');
  const [columnUnit, secondUnit] = columnUnits;
  const isPairColumn =
    columnUnit !== undefined &&
    secondUnit !== undefined &&
    UNITS[columnUnit].minorUnit === secondUnit;
  // Under "lb/oz", 7.8 may be decimal pounds or 7 lb 8 oz.
  if (isPairColumn && /^\d+[.,]\d*[1-9]\d*$/.test(cell)) return undefined;

  const match = QUANTITY_PATTERN.exec(
    isPairColumn ? cell.replace(BARE_PAIR_PATTERN, `$1 ${columnUnit} $2`) : cell,
  );
  if (!match) return undefined;
  const [, majorNumber = '', majorUnit = '', minorNumber, minorUnit = ''] = match;
  const major = parsePart(
    majorNumber,
    majorUnit,
    measure,
    secondUnit && !isPairColumn ? undefined : columnUnit,
  );
  if (!major?.unit || minorNumber === undefined) return major;
  const minor = parsePart(minorNumber, minorUnit, measure, UNITS[major.unit].minorUnit);
  return minor && combineQuantities(major, minor);
}
