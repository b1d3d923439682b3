import { plural, select, t } from '@lingui/core/macro';
import type { Indicator, Sex, Standard } from '../growth/types';

export function getIndicatorLabel(indicator: Indicator): string {
  switch (indicator) {
    case 'weight':
      return t`Weight`;
    case 'height':
      return t`Height`;
    case 'head':
      return t`Head`;
    case 'bmi':
      return t`BMI`;
  }
}

/** For use within a sentence. */
export const INDICATOR_NOUNS: Record<Indicator, string> = {
  weight: 'weight',
  height: 'height',
  head: 'head size',
  bmi: 'BMI',
};

export function getSexLabel(sex: Sex): string {
  return select(sex, { female: 'Girl', other: 'Boy' });
}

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
  return plural(count, { one: '# entry', other: '# entries' });
}

export const APP_NAME = 'Inchling';

export function getPercentileLabel(indicator: Indicator): string {
  return select(indicator, {
    weight: 'Weight percentile',
    height: 'Height percentile',
    head: 'Head percentile',
    other: 'BMI percentile',
  });
}
