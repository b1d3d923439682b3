import type { Measure } from '../growth/types';

/**
 * What a column holds. A file has either a column for each measure, or a row for each measure with
 * `type` and `value` columns. `entryNumber` marks rows as complete entries that must not be merged.
 */
export type ColumnRole =
  Measure | 'date' | 'note' | 'child' | 'type' | 'value' | 'unit' | 'entryNumber' | 'ignore';

/** Lowercases `text` and splits it into words: "headCirc_CM" becomes "head circ cm". */
export function normalizeWords(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace('%', ' percent ')
    .replace(/(weight|height|length|head|circumference)(?=[a-z]{2})/g, '$1 ')
    .replace(/[^a-z0-9\u00c0-\uffff]+/g, ' ')
    .trim();
}

/** Matches what is not a measurement: derived figures, targets, durations and profile details. */
export const NON_MEASUREMENT_PATTERN =
  /\b(percent\w*|centile|pctl?|ile|z|zscore|sds?|standard|bmi|age|gain\w*|change|diff\w*|delta|median|average|p\d\d?|birth\w*|dob|born|due|epoch|zone|caregiver|for (length|height)|target|goal|ideal|expected|diaper|sleep|nap|min|mins|minutes|hours)\b/;

/** The first match wins. */
export const MEASURE_PATTERNS: [Measure, RegExp][] = [
  ['head', /\b(head(?! ache)|hc|ofc)\b|^circumference\b/],
  ['weight', /\b(weights?|wt|mass)\b/],
  ['height', /\b(heights?|lengths?|stature|ht|len)\b/],
];

/** The first match wins. */
export const ROLE_PATTERNS: [ColumnRole, RegExp][] = [
  ['entryNumber', /^inchling entry$/],
  ['ignore', NON_MEASUREMENT_PATTERN],
  ['note', /\b(notes?|comments?|remarks?|memo)\b/],
  ['unit', /\b(units?|uom)\b/],
  ...MEASURE_PATTERNS,
  ['weight', /^(kgs?|kilograms|g|grams|lbs?|pounds|oz|ounces)$/],
  ['date', /\b(date|datetime|timestamp|time|day|when|start|measured)\b/],
  ['value', /\b(value|amount|reading|result|quantity)\b/],
  ['type', /\b(type|kind|category|measure|measurement|metric|indicator|activity|event)\b/],
  ['child', /\b(child|baby|kid|twin|patient|person)\b|^((first|profile) )?name$|^who$/],
];

/** Matches a `type` cell whose row holds measurements. */
export const GROWTH_ROW_PATTERN = /growth|measure/i;

/** A layout whose headers do not say what its columns hold. */
export interface KnownLayout {
  /** Keyed by normalized header. A file has this layout if it has all of these headers. */
  roles: Record<string, ColumnRole>;
}

/** In these layouts other activities share the measure columns, so only growth rows are read. */
export const KNOWN_LAYOUTS: KnownLayout[] = [
  // Huckleberry
  {
    roles: {
      type: 'type',
      start: 'date',
      'start condition': 'weight',
      'start location': 'height',
      'end condition': 'head',
    },
  },
];
