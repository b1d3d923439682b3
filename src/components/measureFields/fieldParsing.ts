import { t } from '@lingui/core/macro';
import { parseNumber } from '../../growth/parseNumber';
import { convertToSi, GRAMS_PER_KILOGRAM, OUNCES_PER_POUND } from '../../growth/units';
import { isInRange, MEASURE_RANGES } from '../../records/limits';
import type { Formatter } from '../../text/formatter';
import { getRangeError } from '../../text/validationText';
import { hasOuncesInput, type FieldDraft } from './fieldDraft';

export interface FieldError {
  message: string;
  /** True if typing more characters could make the text valid. */
  isIncomplete: boolean;
}

/** Has `value` (SI) if the draft is valid, `error` if it is invalid, and neither if it is empty. */
export interface ParsedField {
  value?: number;
  /** True if a weight in SI units was read as grams. */
  isInGrams?: boolean;
  error?: FieldError;
}

/** Whole numbers in this range are grams. Below it, `720` is more likely 7.20 kg without its point. */
const GRAMS_RANGE = { min: 1000, max: 30_000 };
const PRETERM_GRAMS_RANGE = { ...GRAMS_RANGE, min: 300 };

function parseText(text: string, formatter: Formatter): ParsedField {
  if (text.trim() === '') return {};
  const value = parseNumber(text);
  if (value !== undefined) return { value };
  const message = t`“${{ text: text.trim() }}” isn’t a number. Use digits, like ${{ example: formatter.formatNumber(7.5, 1) }}.`;
  return { error: { message, isIncomplete: true } };
}

/** Returns the total in decimal pounds. */
function parsePoundsAndOunces(draft: FieldDraft, formatter: Formatter): ParsedField {
  const pounds = parseText(draft.text, formatter);
  const ounces = parseText(draft.ouncesText, formatter);
  if (ounces.error) return ounces;
  if (pounds.error || ounces.value === undefined) return pounds;

  const poundCount = pounds.value ?? 0;
  if (ounces.value > 0 && !Number.isInteger(poundCount)) {
    return {
      error: { message: t`With ounces, pounds must be a whole number.`, isIncomplete: false },
    };
  }
  if (poundCount > 0 && ounces.value >= OUNCES_PER_POUND) {
    return { error: { message: t`Ounces must be less than 16.`, isIncomplete: false } };
  }
  return { value: poundCount + ounces.value / OUNCES_PER_POUND };
}

export function parseField(
  draft: FieldDraft,
  formatter: Formatter,
  isBeforeDueDate = false,
): ParsedField {
  const { measure, units, storedValue } = draft;
  if (storedValue !== undefined) return { value: storedValue };

  const typed = hasOuncesInput(draft)
    ? parsePoundsAndOunces(draft, formatter)
    : parseText(draft.text, formatter);
  if (typed.value === undefined) return typed;

  const mayBeGrams = measure === 'weight' && units === 'SI' && Number.isInteger(typed.value);
  if (mayBeGrams && isInRange(typed.value, isBeforeDueDate ? PRETERM_GRAMS_RANGE : GRAMS_RANGE))
    return { value: typed.value / GRAMS_PER_KILOGRAM, isInGrams: true };

  const value = convertToSi(measure, typed.value, units);
  const message = getRangeError(measure, value, formatter.withOptions({ units }));
  if (!message) return { value };
  const isIncomplete =
    value < MEASURE_RANGES[measure].min || (mayBeGrams && value < GRAMS_RANGE.min);
  return { error: { message, isIncomplete } };
}

/**
 * Restates `value` where the input could be misread: in the app's units if the field uses the
 * other system, and as pounds and ounces if decimal pounds were typed.
 */
export function describeEquivalent(draft: FieldDraft, value: number, formatter: Formatter) {
  const preciseFormatter = formatter.withOptions({ preciseWeights: true });
  const equivalents: string[] = [];
  if (hasOuncesInput(draft) && !Number.isInteger(parseNumber(draft.text))) {
    equivalents.push(preciseFormatter.withOptions({ units: 'US' }).formatValue('weight', value));
  }
  if (draft.units !== formatter.options.units) {
    equivalents.push(preciseFormatter.formatValue(draft.measure, value));
  }
  return equivalents.length > 0 ? `= ${equivalents.join(' = ')}` : undefined;
}
