import { select } from '@lingui/core/macro';
import type { ChartType, Sex } from '../growth/types';

/** Beyond the 1st and the 99th percentile, a count out of 100 would read 0 or 100. */
type Band = 'bottom' | 'top' | 'middle';

function describeWeight(band: Band, count: number, sex: Sex): string {
  return {
    bottom: select(sex, {
      female: 'Lighter than over 99 of 100 girls her age.',
      other: 'Lighter than over 99 of 100 boys his age.',
    }),
    top: select(sex, {
      female: 'Heavier than over 99 of 100 girls her age.',
      other: 'Heavier than over 99 of 100 boys his age.',
    }),
    middle: select(sex, {
      female: `Heavier than about ${count} of 100 girls her age.`,
      other: `Heavier than about ${count} of 100 boys his age.`,
    }),
  }[band];
}

function describeHeight(band: Band, count: number, sex: Sex): string {
  return {
    bottom: select(sex, {
      female: 'Shorter than over 99 of 100 girls her age.',
      other: 'Shorter than over 99 of 100 boys his age.',
    }),
    top: select(sex, {
      female: 'Taller than over 99 of 100 girls her age.',
      other: 'Taller than over 99 of 100 boys his age.',
    }),
    middle: select(sex, {
      female: `Taller than about ${count} of 100 girls her age.`,
      other: `Taller than about ${count} of 100 boys his age.`,
    }),
  }[band];
}

function describeHead(band: Band, count: number, sex: Sex): string {
  return {
    bottom: select(sex, {
      female: 'A smaller head than over 99 of 100 girls her age.',
      other: 'A smaller head than over 99 of 100 boys his age.',
    }),
    top: select(sex, {
      female: 'A larger head than over 99 of 100 girls her age.',
      other: 'A larger head than over 99 of 100 boys his age.',
    }),
    middle: select(sex, {
      female: `A larger head than about ${count} of 100 girls her age.`,
      other: `A larger head than about ${count} of 100 boys his age.`,
    }),
  }[band];
}

function describeBmi(band: Band, count: number, sex: Sex): string {
  return {
    bottom: select(sex, {
      female: 'A lower BMI than over 99 of 100 girls her age.',
      other: 'A lower BMI than over 99 of 100 boys his age.',
    }),
    top: select(sex, {
      female: 'A higher BMI than over 99 of 100 girls her age.',
      other: 'A higher BMI than over 99 of 100 boys his age.',
    }),
    middle: select(sex, {
      female: `A higher BMI than about ${count} of 100 girls her age.`,
      other: `A higher BMI than about ${count} of 100 boys his age.`,
    }),
  }[band];
}

function describeWeightForHeight(band: Band, count: number, sex: Sex): string {
  return {
    bottom: select(sex, {
      female: 'Lighter than over 99 of 100 girls her height.',
      other: 'Lighter than over 99 of 100 boys his height.',
    }),
    top: select(sex, {
      female: 'Heavier than over 99 of 100 girls her height.',
      other: 'Heavier than over 99 of 100 boys his height.',
    }),
    middle: select(sex, {
      female: `Heavier than about ${count} of 100 girls her height.`,
      other: `Heavier than about ${count} of 100 boys his height.`,
    }),
  }[band];
}

const DESCRIBERS: Record<ChartType, typeof describeWeight> = {
  weight: describeWeight,
  height: describeHeight,
  head: describeHead,
  bmi: describeBmi,
  weightForLength: describeWeightForHeight,
  weightForHeight: describeWeightForHeight,
};

function getBand(percentile: number): Band {
  if (percentile < 1) return 'bottom';
  return percentile > 99 ? 'top' : 'middle';
}

/** "Heavier than about 19 of 100 boys his age." */
export function describeRankAmongPeers(chartType: ChartType, sex: Sex, percentile: number): string {
  return DESCRIBERS[chartType](getBand(percentile), Math.round(percentile), sex);
}
