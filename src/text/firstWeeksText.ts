import { t } from '@lingui/core/macro';
import { isBornPreterm } from '../growth/age';
import type { CalendarDate } from '../growth/calendarDate';
import {
  FIRST_REGAIN_DAY,
  getCurrentFirstWeeks,
  type FirstWeeks,
  type NewbornWeight,
} from '../growth/firstWeeks';
import type { GrowthSeries } from '../growth/series';
import { describePercentFromBirth, describeRate } from './changeText';
import type { Formatter } from './formatter';

export interface FirstWeeksText {
  headline: string;
  facts: string[];
  advice: string | undefined;
}

/** "7.4% below birth weight on day 3". */
export function describeNewbornWeight(
  { day, percent }: NewbornWeight,
  formatter: Formatter,
): string {
  const comparison = describePercentFromBirth(percent, formatter);
  return day === 0 ? comparison : t`${comparison} on day ${day}`;
}

function getHeadline(
  { latest, lowest, regain, wasEverRegained, concern }: FirstWeeks,
  formatter: Formatter,
): string {
  if (concern === 'lateRegain' && !wasEverRegained)
    return t`Not yet back to birth weight on day ${{ day: latest.day }}`;
  if (regain && lowest) return t`Back to birth weight by day ${{ day: regain.day }}`;
  return describeNewbornWeight(latest, formatter);
}

function listFacts(
  { birth, latest, lowest, dailyRate }: FirstWeeks,
  formatter: Formatter,
): string[] {
  const facts: string[] = [];
  if (lowest && lowest !== latest) {
    const percentage = formatter.formatNumber(-lowest.percent, 1);
    facts.push(t`Lowest: ${percentage}% below, on day ${{ day: lowest.day }}.`);
  }
  const missingKg = birth.point.value - latest.point.value;
  if (missingKg > 0)
    facts.push(t`${{ amount: formatter.formatDifference('weight', missingKg) }} to regain.`);

  if (dailyRate) {
    const rate = describeRate(dailyRate, formatter);
    facts.push(
      t`From day ${{ startDay: dailyRate.startDay }} to day ${{ day: latest.day }}: ${rate}.`,
    );
  }
  return facts;
}

function getAdvice({
  birth,
  regain,
  wasEverRegained,
  dailyRate,
  concern,
}: FirstWeeks): string | undefined {
  const isFallingLate = dailyRate && dailyRate.change < 0 && dailyRate.startDay >= FIRST_REGAIN_DAY;
  const hasLateLoss = isFallingLate || (wasEverRegained && !regain);
  if (regain && !hasLateLoss) return undefined;
  if (isBornPreterm(birth.point.context.baby))
    return concern
      ? t`Ask the neonatal team or your midwife about this today.`
      : t`Ask the neonatal team or your midwife what to expect.`;
  if (concern) return t`Tell your midwife or doctor today.`;
  return hasLateLoss
    ? t`Weight usually rises after the first days, so tell your midwife or doctor about this loss.`
    : t`Some loss is usual in the first days. Most babies are back to birth weight by 3 weeks.`;
}

export function describeFirstWeeks(firstWeeks: FirstWeeks, formatter: Formatter): FirstWeeksText {
  return {
    headline: getHeadline(firstWeeks, formatter),
    facts: listFacts(firstWeeks, formatter),
    advice: getAdvice(firstWeeks),
  };
}

/** The finding and its advice while the first weeks' summary is amber, for screens that lack the summary. */
export function describeFirstWeeksConcern(
  series: GrowthSeries,
  formatter: Formatter,
  today: CalendarDate,
): string | undefined {
  const firstWeeks = getCurrentFirstWeeks(series, today);
  return firstWeeks?.concern && `${getHeadline(firstWeeks, formatter)}. ${getAdvice(firstWeeks)}`;
}
