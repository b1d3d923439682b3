import { select, t } from '@lingui/core/macro';
import type { PlausibilityWarning } from '../growth/plausibility';
import { SeriesPoint } from '../growth/series';
import type { Formatter } from './formatter';

function describeLargeChange(
  { indicator, value }: SeriesPoint,
  previous: SeriesPoint,
  formatter: Formatter,
) {
  const percentage = formatter.formatNumber(Math.abs(value / previous.value - 1) * 100);
  return value > previous.value
    ? select(indicator, {
        weight: `This weight is ${percentage}% more than the one before.`,
        height: `This height is ${percentage}% more than the one before.`,
        other: `This head size is ${percentage}% more than the one before.`,
      })
    : select(indicator, {
        weight: `This weight is ${percentage}% less than the one before.`,
        height: `This height is ${percentage}% less than the one before.`,
        other: `This head size is ${percentage}% less than the one before.`,
      });
}

export function describeWarning(
  point: SeriesPoint,
  warning: PlausibilityWarning,
  formatter: Formatter,
): string {
  const { indicator } = point;
  const { sex } = point.context.baby;
  switch (warning.kind) {
    case 'largeChange': {
      const change = describeLargeChange(point, warning.previous, formatter);
      const reassurance = select(sex, {
        female: 'That much growth is usual in this time: she is still on the same curve.',
        other: 'That much growth is usual in this time: he is still on the same curve.',
      });
      return warning.isOnSameCurve ? `${change} ${reassurance}` : change;
    }
    case 'shrinkage': {
      const amount = formatter.formatDifference(indicator, warning.previous.value - point.value);
      return select(indicator, {
        height: `This height is ${amount} less than the one before.`,
        other: `This head size is ${amount} less than the one before.`,
      });
    }
    case 'aboveNext': {
      const percentage = formatter.formatNumber((point.value / warning.next.value - 1) * 100);
      return select(indicator, {
        weight: `This weight is ${percentage}% more than a later one.`,
        height: `This height is ${percentage}% more than a later one.`,
        other: `This head size is ${percentage}% more than a later one.`,
      });
    }
    case 'wrongUnit': {
      const value = formatter.formatValue(indicator, point.value);
      const likelyValue = formatter
        .withOptions({ units: warning.likelyUnits })
        .formatValue(indicator, warning.likelyValue);
      return t`${value} is unusual for the age. Did you mean ${likelyValue}?`;
    }
    case 'extreme':
      return warning.direction === 'above'
        ? select(indicator, {
            weight: 'This weight is far above the usual range for the age.',
            height: 'This height is far above the usual range for the age.',
            other: 'This head size is far above the usual range for the age.',
          })
        : select(indicator, {
            weight: 'This weight is far below the usual range for the age.',
            height: 'This height is far below the usual range for the age.',
            other: 'This head size is far below the usual range for the age.',
          });
  }
}
