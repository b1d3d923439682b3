import type { CalendarDate } from './calendarDate';

export const SEXES = ['female', 'male'] as const;
export type Sex = (typeof SEXES)[number];

/** The quantities that are entered directly. */
export const MEASURES = ['weight', 'height', 'head'] as const;
export type Measure = (typeof MEASURES)[number];

/** The log's columns: the measures plus the derived BMI. */
export const INDICATORS = [...MEASURES, 'bmi'] as const;
export type Indicator = (typeof INDICATORS)[number];

/** Weight against recumbent length under two, and against standing height from two. */
export const HEIGHT_CHART_TYPES = ['weightForLength', 'weightForHeight'] as const;

/** What a table or chart relates. An indicator on its own is plotted against age. */
export const CHART_TYPES = [...INDICATORS, ...HEIGHT_CHART_TYPES] as const;
export type ChartType = (typeof CHART_TYPES)[number];

export const STANDARDS = ['INTERGROWTH', 'WHO', 'CDC', 'WHO2007'] as const;
export type Standard = (typeof STANDARDS)[number];

/** The positions of the standard switch. */
export const STANDARD_CHOICES = ['auto', 'WHO', 'CDC'] as const;
export type StandardSetting = (typeof STANDARD_CHOICES)[number];

/** The switch combined with the WHO 2007 setting. */
export type StandardChoice = StandardSetting | 'WHO+2007';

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

export function isIndicator(chartType: ChartType): chartType is Indicator {
  return INDICATORS.some((indicator) => indicator === chartType);
}

/** The log column whose points `chartType` plots. BMI's points pair a weight with a height. */
export function getSourceIndicator(chartType: ChartType): Indicator {
  return isIndicator(chartType) ? chartType : 'bmi';
}

export function getOtherUnitSystem(units: UnitSystem): UnitSystem {
  return units === 'SI' ? 'US' : 'SI';
}
