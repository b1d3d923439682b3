import { t } from '@lingui/core/macro';
import { countDaysBetween, toCalendarDate, type CalendarDate } from '../growth/calendarDate';
import type { Score } from '../growth/score';
import { toTimeOfDay, type TimeOfDay } from '../growth/timeOfDay';
import {
  MEASURE_KEYS,
  MEASURES,
  type Indicator,
  type MeasureValues,
  type UnitSystem,
} from '../growth/types';
import {
  convertFromSi,
  convertToOunces,
  countDecimals,
  GRAMS_PER_KILOGRAM,
  OUNCES_PER_POUND,
  roundToDecimals,
  splitPoundsAndOunces,
  UNIT_SYMBOLS,
} from '../growth/units';
import { formatLocaleDate, formatLocaleNumber, type DateStyle } from './localeFormat';

export interface FormatOptions {
  /** A BCP 47 tag. Without it, Intl uses the device's regional format. */
  locale?: string;
  units: UnitSystem;
  preciseWeights: boolean;
}

export interface ValuePart {
  number: string;
  /** Empty for BMI. */
  unit: string;
}

const PERCENTILE_LIMITS = { min: 0.1, max: 99.9 };

/** Whether `percentile` is shown as "<0.1" or ">99.9". */
export function isPercentileClamped(percentile: number): boolean {
  return percentile < PERCENTILE_LIMITS.min || percentile > PERCENTILE_LIMITS.max;
}

/** The decimals that show `kilograms` as finely as it was entered, down to the gram. */
function countWeightDecimals(kilograms: number): number {
  return Math.max(1, countDecimals(roundToDecimals(kilograms, 3)));
}

/** Formats dates, SI values and scores for one locale and unit system. */
export class Formatter {
  constructor(readonly options: FormatOptions) {}

  withOptions(overrides: Partial<FormatOptions>): Formatter {
    return new Formatter({ ...this.options, ...overrides });
  }

  getDecimalSeparator(): '.' | ',' {
    return this.formatNumber(1.5, 1).includes(',') ? ',' : '.';
  }

  formatNumber(value: number, decimals = 0): string {
    return formatLocaleNumber(this.options.locale, value, decimals);
  }

  formatSignedNumber(value: number, decimals: number): string {
    const sign = roundToDecimals(value, decimals) > 0 ? '+' : '';
    return sign + this.formatNumber(value, decimals);
  }

  formatDate(date: CalendarDate, style: DateStyle = 'monthDayYear'): string {
    return formatLocaleDate(this.options.locale, date, style);
  }

  /** Omits the year for dates within six months of `today`, where it is unambiguous. */
  formatShortDate(
    date: CalendarDate,
    today: CalendarDate,
    nearStyle: DateStyle = 'monthDay',
  ): string {
    const isNear = Math.abs(countDaysBetween(date, today)) <= 183;
    return this.formatDate(date, isNear ? nearStyle : 'monthDayYear');
  }

  formatTime(time: TimeOfDay): string {
    return formatLocaleDate(this.options.locale, `2000-01-01T${time}:00Z`, 'time');
  }

  /** The date and time of `instant` in the device's time zone. */
  formatInstant(instant: Date): string {
    return `${this.formatDate(toCalendarDate(instant))}, ${this.formatTime(toTimeOfDay(instant))}`;
  }

  formatValueParts(indicator: Indicator, siValue: number): ValuePart[] {
    const { units, preciseWeights } = this.options;
    if (indicator === 'weight' && units === 'US') {
      const { pounds, ounces } = splitPoundsAndOunces(siValue, preciseWeights ? 1 : 0);
      return [
        { number: this.formatNumber(pounds), unit: 'lb' },
        { number: this.formatNumber(ounces, Number.isInteger(ounces) ? 0 : 1), unit: 'oz' },
      ];
    }
    const decimals = indicator === 'weight' && preciseWeights ? countWeightDecimals(siValue) : 1;
    const number = this.formatNumber(convertFromSi(indicator, siValue, units), decimals);
    return [{ number, unit: UNIT_SYMBOLS[units][indicator] }];
  }

  /** "7.6 kg", "17 lb 10 oz", "27.6 in", "16.3". */
  formatValue(indicator: Indicator, siValue: number): string {
    return this.formatValueParts(indicator, siValue)
      .map(({ number, unit }) => `${number} ${unit}`.trimEnd())
      .join(' ');
  }

  /** Every measure that `values` has: "3.4 kg · 50.0 cm". */
  formatValues(values: MeasureValues): string {
    return MEASURES.flatMap((measure) => {
      const value = values[MEASURE_KEYS[measure]];
      return value === undefined ? [] : this.formatValue(measure, value);
    }).join(' · ');
  }

  /** An unsigned difference. A weight is in g or oz, and from 1 kg or 1 lb in those. */
  formatDifference(indicator: Indicator, siAmount: number): string {
    if (indicator !== 'weight') return this.formatValue(indicator, siAmount);
    const grams = roundToDecimals(siAmount * GRAMS_PER_KILOGRAM, 0);
    const ounces = roundToDecimals(convertToOunces(siAmount), 1);
    const { units } = this.options;
    if (units === 'SI' && grams < GRAMS_PER_KILOGRAM) return `${this.formatNumber(grams)} g`;
    if (units === 'US' && ounces < OUNCES_PER_POUND) return `${this.formatNumber(ounces, 1)} oz`;
    return this.formatValue(indicator, siAmount);
  }

  /** A signed difference: "+190 g", "-1.7 oz", "+3.7 cm". One that rounds to zero has no sign. */
  formatChange(indicator: Indicator, siChange: number): string {
    const difference = this.formatDifference(indicator, Math.abs(siChange));
    if (difference === this.formatDifference(indicator, 0)) return difference;
    return (siChange > 0 ? '+' : '-') + difference;
  }

  /** "63.1", "<0.1" or ">99.9". */
  formatPercentile(percentile: number): string {
    const { min, max } = PERCENTILE_LIMITS;
    if (percentile < min) return `<${this.formatNumber(min, 1)}`;
    if (percentile > max) return `>${this.formatNumber(max, 1)}`;
    return this.formatNumber(percentile, 1);
  }

  /** "P63.1", or the reason why `score` has no percentile. */
  formatScore(score: Score): string {
    switch (score.status) {
      case 'scored':
        return `P${this.formatPercentile(score.percentile)}`;
      case 'beforeDueDate':
        return t`before due date`;
      case 'pretermBirth':
        return t`not scored at birth`;
      case 'outsideRange':
        return t`outside reference range`;
    }
  }
}

/** Returns "Today" or "Yesterday", or undefined for any other `date`. */
export function getRelativeDayName(date: CalendarDate, today: CalendarDate): string | undefined {
  if (date === today) return t`Today`;
  return countDaysBetween(date, today) === 1 ? t`Yesterday` : undefined;
}
