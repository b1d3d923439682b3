import { plural, select, t } from '@lingui/core/macro';
import { isIndicator, type ChartType, type Indicator, type Sex } from '../growth/types';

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

export function getChartTypeLabel(chartType: ChartType): string {
  if (chartType === 'head') return t({ message: 'Head', context: 'Full name of the measure' });
  if (isIndicator(chartType)) return getIndicatorLabel(chartType);
  return chartType === 'weightForLength' ? t`Weight-for-length` : t`Weight-for-height`;
}

export function getSexLabel(sex: Sex): string {
  return select(sex, { female: 'Girl', other: 'Boy' });
}

export function formatMeasurementCount(count: number): string {
  return plural(count, { one: '# entry', other: '# entries' });
}

// eslint-disable-next-line lingui/no-unlocalized-strings -- The product name is never translated.
export const APP_NAME = 'Inchling';

export function getPercentileLabel(indicator: Indicator): string {
  return select(indicator, {
    weight: 'Weight percentile',
    height: 'Height percentile',
    head: 'Head percentile',
    other: 'BMI percentile',
  });
}
