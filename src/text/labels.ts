import type { Indicator, Sex, Standard } from '../growth/types';

export const INDICATOR_LABELS: Record<Indicator, string> = {
  weight: 'Weight',
  height: 'Height',
  head: 'Head',
  bmi: 'BMI',
};

/** For use within a sentence. */
export const INDICATOR_NOUNS: Record<Indicator, string> = {
  weight: 'weight',
  height: 'height',
  head: 'head size',
  bmi: 'BMI',
};

export const SEX_LABELS: Record<Sex, string> = { female: 'Girl', male: 'Boy' };

export const POSSESSIVE_PRONOUNS: Record<Sex, string> = { female: 'her', male: 'his' };

export const STANDARD_TITLES: Record<Standard, string> = {
  WHO: 'WHO Child Growth Standards (2006)',
  CDC: 'CDC Growth Charts (2000)',
};

/** Joins `count` and the matching noun form: "1 day", "3 days". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function formatMeasurementCount(count: number): string {
  return formatCount(count, 'entry', 'entries');
}

export const APP_NAME = 'Inchling';
