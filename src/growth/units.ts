import type { Indicator, UnitSystem } from './types';

export const KILOGRAMS_PER_POUND = 0.45359237;
export const CENTIMETERS_PER_INCH = 2.54;
export const OUNCES_PER_POUND = 16;
export const GRAMS_PER_KILOGRAM = 1000;

export const UNIT_SYMBOLS: Record<UnitSystem, Record<Indicator, string>> = {
  SI: { weight: 'kg', height: 'cm', head: 'cm', bmi: '' },
  US: { weight: 'lb', height: 'in', head: 'in', bmi: '' },
};

const SI_UNITS_PER_US_UNIT: Record<Indicator, number> = {
  weight: KILOGRAMS_PER_POUND,
  height: CENTIMETERS_PER_INCH,
  head: CENTIMETERS_PER_INCH,
  bmi: 1,
};

/** Removes binary floating-point error, so that 20.25 × 2.54 equals 51.435. */
export function trimFloatError(value: number): number {
  return Number(value.toPrecision(12));
}

/** Rounds half away from zero on the decimal value, so that 4.35 rounds to 4.4. */
export function roundToDecimals(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  const magnitude = Math.round(trimFloatError(Math.abs(value) * scale)) / scale;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

/** Returns the fewest decimals that represent the finite `value` exactly. */
export function countDecimals(value: number): number {
  let decimals = 0;
  while (Number(value.toFixed(decimals)) !== value) decimals += 1;
  return decimals;
}

/** Converts `value` in the units of `units` to kilograms or centimeters. */
export function convertToSi(indicator: Indicator, value: number, units: UnitSystem): number {
  return units === 'SI' ? value : trimFloatError(value * SI_UNITS_PER_US_UNIT[indicator]);
}

/** Converts `siValue` to the units of `units`; US weight is in decimal pounds. */
export function convertFromSi(indicator: Indicator, siValue: number, units: UnitSystem): number {
  return units === 'SI' ? siValue : siValue / SI_UNITS_PER_US_UNIT[indicator];
}

export function convertToOunces(kilograms: number): number {
  return (kilograms / KILOGRAMS_PER_POUND) * OUNCES_PER_POUND;
}

/** Rounds the total before splitting it, so that `ounces` is always below 16. */
export function splitPoundsAndOunces(kilograms: number, ounceDecimals: number) {
  const totalOunces = roundToDecimals(convertToOunces(kilograms), ounceDecimals);
  return {
    pounds: Math.floor(totalOunces / OUNCES_PER_POUND),
    ounces: roundToDecimals(totalOunces % OUNCES_PER_POUND, ounceDecimals),
  };
}
