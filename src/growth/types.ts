import type { CalendarDate } from './calendarDate';

export const SEXES = ['female', 'male'] as const;
export type Sex = (typeof SEXES)[number];

/** The quantities that are entered directly. */
export const MEASURES = ['weight', 'height', 'head'] as const;
export type Measure = (typeof MEASURES)[number];

/** The measures plus the derived BMI. */
export const INDICATORS = [...MEASURES, 'bmi'] as const;
export type Indicator = (typeof INDICATORS)[number];

export const STANDARDS = ['WHO', 'CDC'] as const;
export type Standard = (typeof STANDARDS)[number];

export const STANDARD_CHOICES = ['auto', ...STANDARDS] as const;
export type StandardChoice = (typeof STANDARD_CHOICES)[number];

export const UNIT_SYSTEMS = ['SI', 'US'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** The property of `MeasureValues` that holds each measure. */
export const MEASURE_KEYS = { weight: 'weightKg', height: 'heightCm', head: 'headCm' } as const;

export interface MeasureValues {
  weightKg?: number;
  heightCm?: number;
  headCm?: number;
}

/** The properties of a measurement that scoring depends on. */
export interface GrowthMeasurement extends MeasureValues {
  id: string;
  date: CalendarDate;
  note?: string;
  /** ISO 8601 UTC timestamp; orders the measurements of one date. Absent until it is saved. */
  createdAt?: string;
}

/** The properties of a baby that scoring depends on. */
export interface GrowthBaby {
  sex: Sex;
  birthDate: CalendarDate;
  gestationWeeks?: number;
  gestationDays?: number;
  /** Defaults to true; has no effect at 37 weeks of gestation or more. */
  usesCorrectedAge?: boolean;
}

export function getOtherStandard(standard: Standard): Standard {
  return standard === 'WHO' ? 'CDC' : 'WHO';
}

export function getOtherUnitSystem(units: UnitSystem): UnitSystem {
  return units === 'SI' ? 'US' : 'SI';
}
