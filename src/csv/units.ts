import type { Measure } from '../growth/types';
import {
  CENTIMETERS_PER_INCH,
  GRAMS_PER_KILOGRAM,
  KILOGRAMS_PER_POUND,
  OUNCES_PER_POUND,
} from '../growth/units';

const WEIGHT_UNITS = ['kg', 'g', 'st', 'lb', 'oz'] as const;
const LENGTH_UNITS = ['cm', 'mm', 'm', 'ft', 'in'] as const;
const ALL_UNITS = [...WEIGHT_UNITS, ...LENGTH_UNITS];
export type Unit = (typeof ALL_UNITS)[number];

const UNITS_BY_MEASURE: Record<Measure, readonly Unit[]> = {
  weight: WEIGHT_UNITS,
  height: LENGTH_UNITS,
  head: LENGTH_UNITS,
};

interface UnitDefinition {
  /** Kilograms or centimeters per unit. */
  factor: number;
  isMetric?: boolean;
  /** The unit's names in English, Spanish, French and German, for headers and cells alike. */
  pattern: RegExp;
  /** The unit that may follow this one, as ounces follow pounds. */
  minorUnit?: Unit;
}

export const UNITS: Record<Unit, UnitDefinition> = {
  kg: { factor: 1, isMetric: true, pattern: /^(kg|kilo|kilogramm?[eo]?)s?$/ },
  g: { factor: 1 / GRAMS_PER_KILOGRAM, isMetric: true, pattern: /^(g|grs?|gms?|gramm?[eo]?s?)$/ },
  st: { factor: 14 * KILOGRAMS_PER_POUND, minorUnit: 'lb', pattern: /^(st|stones?)$/ },
  // "lbs.oz" and "ft.in" are Huckleberry's suffixes of decimal pounds and decimal feet.
  lb: {
    factor: KILOGRAMS_PER_POUND,
    minorUnit: 'oz',
    pattern: /^((lb|pound|libra|livre)s?|#|lbs\.oz)$/,
  },
  oz: {
    factor: KILOGRAMS_PER_POUND / OUNCES_PER_POUND,
    pattern: /^((oz|ounce|onza|once)s?|unzen?)$/,
  },
  cm: { factor: 1, isMetric: true, pattern: /^(cm|[cz]ent[ií]m[eè]t(er|re|ro))s?$/ },
  mm: { factor: 0.1, isMetric: true, pattern: /^(mm|mill?[ií]m[eè]t(er|re|ro)s?)$/ },
  m: { factor: 100, isMetric: true, pattern: /^(m|m[eè]t(er|re|ro)s?)$/ },
  ft: {
    factor: 12 * CENTIMETERS_PER_INCH,
    minorUnit: 'in',
    pattern: /^(ft|feet|foot|pies|pieds|['’′]|ft\.in)$/,
  },
  in: {
    factor: CENTIMETERS_PER_INCH,
    pattern: /^(ins?|inch(es)?|pulg(adas?)?|po|pouces?|zoll|["”″]|'')$/,
  },
};

/** Returns the unit called `name`: one of `measure`, or of any measure. */
export function findUnit(name: string, measure?: Measure): Unit | undefined {
  const word = name
    .trim()
    .toLowerCase()
    .replace(/[.,]+$/, '');
  return (measure ? UNITS_BY_MEASURE[measure] : ALL_UNITS).find((unit) =>
    UNITS[unit].pattern.test(word),
  );
}
