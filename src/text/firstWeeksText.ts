import { t } from '@lingui/core/macro';
import { isBornPreterm } from '../growth/age';
import type { FirstWeeks } from '../growth/firstWeeks';
import { computeRate } from '../growth/rate';
import { describePercentFromBirth, describeRate } from './changeText';
import type { Formatter } from './formatter';

export interface FirstWeeksText {
  headline: string;
  facts: string[];
  advice: string | undefined;
}

function getHeadline(
  { latest, lowest, regain, concern }: FirstWeeks,
  formatter: Formatter,
): string {
  if (concern === 'lateRegain')
    return t`Not yet back to birth weight on day ${{ day: latest.day }}`;
  if (regain && lowest) return t`Back to birth weight by day ${{ day: regain.day }}`;
  const comparison = describePercentFromBirth(latest.percent, formatter);
  return latest.day === 0 ? comparison : t`${comparison} on day ${{ day: latest.day }}`;
}

function listFacts({ birth, latest, lowest }: FirstWeeks, formatter: Formatter): string[] {
  const facts: string[] = [];
  if (lowest && lowest !== latest) {
    const percentage = formatter.formatNumber(-lowest.percent, 1);
    facts.push(t`Lowest: ${percentage}% below, on day ${{ day: lowest.day }}.`);
  }
  const missingKg = birth.point.value - latest.point.value;
  if (missingKg > 0)
    facts.push(t`${{ amount: formatter.formatDifference('weight', missingKg) }} to regain.`);

  const dailyRate = computeRate(latest.point, 'day');
  if (dailyRate) facts.push(t`Lately ${{ rate: describeRate(dailyRate, formatter) }}.`);
  return facts;
}

function getAdvice({ birth, regain, concern }: FirstWeeks): string | undefined {
  if (regain) return undefined;
  if (isBornPreterm(birth.point.context.baby))
    return concern
      ? t`Ask the neonatal team or your midwife about this today.`
      : t`Ask the neonatal team or your midwife what to expect.`;
  return concern
    ? t`Tell your midwife or doctor today.`
    : t`Some loss is usual in the first days. Most babies are back to birth weight by 3 weeks.`;
}

export function describeFirstWeeks(firstWeeks: FirstWeeks, formatter: Formatter): FirstWeeksText {
  return {
    headline: getHeadline(firstWeeks, formatter),
    facts: listFacts(firstWeeks, formatter),
    advice: getAdvice(firstWeeks),
  };
}
