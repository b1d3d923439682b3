import {
  getOtherUnitSystem,
  MEASURE_KEYS,
  type Measure,
  type MeasureValues,
  type UnitSystem,
} from '../../growth/types';
import {
  convertFromSi,
  convertToOunces,
  roundToDecimals,
  splitPoundsAndOunces,
} from '../../growth/units';
import type { Settings } from '../../records/schemas';

/** The editable state of one measure's input. */
export interface FieldDraft {
  measure: Measure;
  units: UnitSystem;
  /** Kilograms, pounds, centimeters or inches, as typed. */
  text: string;
  /** Read only for weight in US units. */
  ouncesText: string;
  /** The exact SI value behind the texts, until either text is edited. */
  storedValue?: number;
}

export type FieldDrafts = Record<Measure, FieldDraft>;

const MAX_TYPED_DECIMALS = 5;
const TRAILING_FRACTION_PATTERN = /([.,]\d*|\s*[¼½¾]|\s+\d+\/\d+)?\s*$/;

export function hasOuncesInput({ measure, units }: FieldDraft): boolean {
  return measure === 'weight' && units === 'US';
}

/** A value that was typed in this unit keeps all its digits; a converted one is rounded. */
function chooseDecimals(value: number, convertedDecimals: number): number {
  const isExact = Math.abs(roundToDecimals(value, MAX_TYPED_DECIMALS) - value) < 1e-8;
  return isExact ? MAX_TYPED_DECIMALS : convertedDecimals;
}

export function createFieldDraft(
  measure: Measure,
  units: UnitSystem,
  storedValue: number | undefined,
  decimalSeparator: string,
): FieldDraft {
  const draft = { measure, units, text: '', ouncesText: '', storedValue };
  if (storedValue === undefined) return draft;

  const formatInput = (value: number) => String(value).replace('.', decimalSeparator);
  if (hasOuncesInput(draft)) {
    const ounceDecimals = chooseDecimals(convertToOunces(storedValue), 1);
    const { pounds, ounces } = splitPoundsAndOunces(storedValue, ounceDecimals);
    return { ...draft, text: formatInput(pounds), ouncesText: formatInput(ounces) };
  }
  const value = convertFromSi(measure, storedValue, units);
  const decimals = chooseDecimals(value, measure === 'weight' ? 3 : 2);
  return { ...draft, text: formatInput(roundToDecimals(value, decimals)) };
}

export function createFieldDrafts(
  { units, fieldUnits }: Pick<Settings, 'units' | 'fieldUnits'>,
  storedValues: MeasureValues,
  decimalSeparator: string,
): FieldDrafts {
  const createDraft = (measure: Measure) =>
    createFieldDraft(
      measure,
      fieldUnits[measure] ?? units,
      storedValues[MEASURE_KEYS[measure]],
      decimalSeparator,
    );
  return {
    weight: createDraft('weight'),
    height: createDraft('height'),
    head: createDraft('head'),
  };
}

export function editFieldDraft(
  draft: FieldDraft,
  texts: Partial<Pick<FieldDraft, 'text' | 'ouncesText'>>,
): FieldDraft {
  return { ...draft, ...texts, storedValue: undefined };
}

/**
 * Typed digits stay as they are. An unedited stored value is converted, and so are pounds with
 * ounces, whose digits mean nothing in kilograms. `value` is the draft's SI value, if it is valid.
 */
export function toggleFieldUnits(
  draft: FieldDraft,
  value: number | undefined,
  decimalSeparator: string,
): FieldDraft {
  const units = getOtherUnitSystem(draft.units);
  const hasOunces = hasOuncesInput(draft) && draft.ouncesText.trim() !== '';
  const isConverted = value !== undefined && (draft.storedValue !== undefined || hasOunces);
  return isConverted
    ? createFieldDraft(draft.measure, units, value, decimalSeparator)
    : { ...draft, units };
}

/** Replaces the fractional part with the character `fraction`, or removes it if it is the same. */
export function toggleFraction(draft: FieldDraft, fraction: string): FieldDraft {
  const wholePart = draft.text.replace(TRAILING_FRACTION_PATTERN, '');
  const text = draft.text.endsWith(fraction) ? wholePart : wholePart + fraction;
  return editFieldDraft(draft, { text });
}
