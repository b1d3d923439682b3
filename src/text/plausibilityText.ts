import type { PlausibilityWarning } from '../growth/plausibility';
import type { SeriesPoint } from '../growth/series';
import type { Formatter } from './formatter';
import { INDICATOR_NOUNS, POSSESSIVE_PRONOUNS } from './labels';

export function describeWarning(
  point: SeriesPoint,
  warning: PlausibilityWarning,
  formatter: Formatter,
): string {
  const noun = INDICATOR_NOUNS[point.indicator];
  switch (warning.kind) {
    case 'largeChange': {
      const percent = (point.value / warning.previous.value - 1) * 100;
      const direction = percent > 0 ? 'more' : 'less';
      const change = `This ${noun} is ${formatter.formatNumber(Math.abs(percent))}% ${direction} than the one before.`;
      const pronoun = POSSESSIVE_PRONOUNS[point.context.baby.sex];
      return warning.isOnSameCurve
        ? `${change} That much growth is usual in this time: it is still on the same curve for ${pronoun} age.`
        : change;
    }
    case 'wrongUnit': {
      const likelyFormatter = formatter.withOptions({ units: warning.likelyUnits });
      const likelyText = likelyFormatter.formatValue(point.indicator, warning.likelyValue);
      return `This ${noun} is unusual for the age. Did you mean ${likelyText}?`;
    }
    case 'extreme':
      return `This ${noun} is far ${warning.direction} the usual range for the age.`;
  }
}
