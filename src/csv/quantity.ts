import { parseNumber } from '../growth/parseNumber';
import type { Measure } from '../growth/types';
import { trimFloatError } from '../growth/units';
import { findUnit, UNITS, type Unit } from './units';

const MAX_QUANTITY_LENGTH = 40;
const NUMBER = String.raw`[.,]?[\d¼½¾][\d.,\s/¼½¾⅛⅜⅝⅞-]*`;
const QUANTITY_PATTERN = new RegExp(String.raw`^(${NUMBER})(\D*)(?:(${NUMBER})(\D*))?$`);
/** No baby weighs 3.45 g, so in "3,450 g" and "3.450 g" the mark groups thousands. */
const GROUPED_GRAMS_PATTERN = /^\d{1,2}[.,\s]\d{3}([.,]\d+)?$/;
/** A leading "~", or a trailing equivalent or percentile such as "(45%)". */
const ANNOTATION_PATTERN = /^~\s*|\s*\(\d[^)]*\)$/g;
const FULL_WIDTH_PATTERN = /[\uff01-\uff5e]+/g;
const BARE_PAIR_PATTERN = /^(\d+)[\s:/-]+(\d+(?:[.,]\d+)?)$/;
/** Dashes, "n/a" and zero stand for a value that was not measured. */
const NOT_MEASURED_PATTERN = /^([-–—?]*|#?n\/?a|null|nan|none|x|not \w+|0+([.,]0*)?\s*[a-z]*)$/i;

export interface Quantity {
  amount: number;
  unit: Unit;
}

/** The texts that make up a cell such as "7 lb 8 oz". An absent one is empty. */
interface QuantityParts {
  number: string;
  unitName: string;
  minorNumber: string;
  minorUnitName: string;
}

export function isNotMeasured(cell: string): boolean {
  return NOT_MEASURED_PATTERN.test(cell);
}

export function splitQuantity(cell: string): QuantityParts | undefined {
  if (cell.length > MAX_QUANTITY_LENGTH) return undefined;
  const text = cell
    .replace(FULL_WIDTH_PATTERN, (characters) => characters.normalize('NFKC'))
    .replace(ANNOTATION_PATTERN, '')
    // French puts the unit in place of the decimal mark: "3 kg 450", "1m05".
    .replace(/^(\d+) ?kg ?(\d{3}) ?g?$/i, '$1.$2 kg')
    .replace(/^(\d) ?m ?(\d{2})$/i, '$1.$2 m');
  const [, number, unitName = '', minorNumber = '', minorUnitName = ''] =
    QUANTITY_PATTERN.exec(text) ?? [];
  return number === undefined
    ? undefined
    : { number: number.trim(), unitName, minorNumber, minorUnitName };
}

/** Returns the unit that follows the number in `cell`. */
export function findCellUnit(cell: string, measure?: Measure): Unit | undefined {
  const unitName = splitQuantity(cell)?.unitName;
  return unitName ? findUnit(unitName, measure) : undefined;
}

export function isBareNumber(cell: string): boolean {
  return splitQuantity(cell)?.unitName === '';
}

export function isQuantityCell(cell: string): boolean {
  return isBareNumber(cell) || findCellUnit(cell) !== undefined;
}

export function convertQuantityToSi({ amount, unit }: Quantity): number {
  const { factor } = UNITS[unit];
  return factor === 1 ? amount : trimFloatError(amount * factor);
}

function parseAmount(number: string, unit: Unit): Quantity | undefined {
  // "7/8" pounds is far more likely 7 lb 8 oz than 14 oz.
  if (unit === 'lb' && /^\d+\/\d+$/.test(number)) return undefined;
  const isGrouped = unit === 'g' && GROUPED_GRAMS_PATTERN.test(number);
  const amount = parseNumber(isGrouped ? number.replace(/\D/, '') : number);
  return amount === undefined ? undefined : { amount, unit };
}

/** Adds ounces to whole pounds, or inches to whole feet. Undefined if they are no such pair. */
export function addMinorPart(major: Quantity, minorText: string): Quantity | undefined {
  const { factor, minorUnit } = UNITS[major.unit];
  const minor = minorUnit && parseQuantity(minorText, minorUnit);
  if (!minor || !Number.isInteger(major.amount)) return undefined;
  const fraction = minor.amount / Math.round(factor / UNITS[minor.unit].factor);
  return fraction < 1 ? { amount: major.amount + fraction, unit: major.unit } : undefined;
}

/** Parses "5.4", "3450 g" or "7 lb 8 oz". Undefined if `cell` is unreadable or not in `unit`. */
export function parseQuantity(cell: string, unit: Unit): Quantity | undefined {
  const parts = splitQuantity(cell);
  if (!parts || (parts.unitName !== '' && findUnit(parts.unitName) !== unit)) return undefined;
  const major = parseAmount(parts.number, unit);
  return major && parts.minorNumber
    ? addMinorPart(major, parts.minorNumber + parts.minorUnitName)
    : major;
}

/** Parses "7-8" or "7 8" as `unit` and its minor unit. */
export function parseBarePair(cell: string, unit: Unit): Quantity | undefined {
  const [, majorNumber, minorNumber] = BARE_PAIR_PATTERN.exec(cell) ?? [];
  return minorNumber ? addMinorPart({ amount: Number(majorNumber), unit }, minorNumber) : undefined;
}
