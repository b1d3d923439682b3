import { plural, select, t } from '@lingui/core/macro';
import { DAYS_PER_WEEK, DAYS_PER_YEAR, TERM_GESTATION_DAYS } from '../growth/age';
import {
  findCoverageLimit,
  listOuterPoints,
  listSeriesStandards,
  type CoverageLimit,
} from '../growth/coverage';
import { REFERENCE_TABLES } from '../growth/referenceTables';
import type { Score } from '../growth/score';
import type { GrowthSeries, SeriesPoint } from '../growth/series';
import type { Standard, StandardChoice } from '../growth/types';
import type { Formatter } from './formatter';

export function getStandardName(standard: Standard): string {
  return { INTERGROWTH: t`INTERGROWTH-21st`, WHO: t`WHO`, CDC: t`CDC`, WHO2007: t`WHO 2007` }[
    standard
  ];
}

export function getStandardTitle(standard: Standard): string {
  return {
    INTERGROWTH: t`INTERGROWTH-21st Postnatal Growth of Preterm Infants (2015)`,
    WHO: t`WHO Child Growth Standards (2006)`,
    CDC: t`CDC Growth Charts (2000)`,
    WHO2007: t`WHO Growth Reference (2007)`,
  }[standard];
}

/** Names each of `standards` once: "WHO, CDC". */
export function formatStandardNames(standards: readonly Standard[]): string {
  return [...new Set(standards)].map(getStandardName).join(', ');
}

/** "P63.1 WHO", or the reason why `score` has no percentile. */
export function describeScore(score: Score, formatter: Formatter): string {
  const text = formatter.formatScore(score);
  return score.status === 'scored' ? `${text} ${getStandardName(score.standard)}` : text;
}

/** "CDC starts at 2 years". */
export function describeCoverageLimit({ table, side, standards }: CoverageLimit): string {
  const standard = getStandardName(table.standard);
  const limitDays = table.ageCoverage[side];
  const years = Math.round(limitDays / DAYS_PER_YEAR);
  if (side === 'start') {
    const weeks = (TERM_GESTATION_DAYS + limitDays) / DAYS_PER_WEEK;
    if (limitDays < 0) return t`${standard} starts at ${weeks} weeks of gestation`;
    if (limitDays === 0) return t`${standard} starts on the due date`;
    return t`${standard} starts at ${plural(years, { one: '# year', other: '# years' })}`;
  }

  const age = plural(years, { one: '# year', other: '# years' });
  const hasLongerTable = REFERENCE_TABLES.some(
    (other) => standards.includes(other.standard) && other.ageCoverage.end > limitDays,
  );
  const measure = hasLongerTable ? table.quantity : 'all';
  return select(measure, {
    weight: `${standard} ends at ${age} for weight`,
    head: `${standard} ends at ${age} for head size`,
    other: `${standard} ends at ${age}`,
  });
}

/** Describes, once each, the limits that leave any of `points` unscored. */
export function listCoverageLimits(
  points: readonly SeriesPoint[],
  choice: StandardChoice,
): string[] {
  const limits = points.flatMap((point) => findCoverageLimit(point, choice) ?? []);
  return [...new Set(limits.map(describeCoverageLimit))];
}

/** Names the `standards` in use, and why any of `points` reads "outside reference range". */
export function listStandardNotes(
  standards: readonly Standard[],
  points: readonly SeriesPoint[],
  choice: StandardChoice,
): string[] {
  const limits = listCoverageLimits(
    points.filter(({ score }) => score.status === 'outsideRange'),
    choice,
  );
  if (standards.length === 0) return limits;
  return [t`Percentiles: ${{ standards: formatStandardNames(standards) }}`, ...limits];
}

/** `listStandardNotes` for a whole log. */
export function listSeriesStandardNotes(series: GrowthSeries): string[] {
  const outerPoints = Object.values(series.points).flatMap(listOuterPoints);
  return listStandardNotes(listSeriesStandards(series), outerPoints, series.context.standardChoice);
}

export function listStandardCredits(): string[] {
  return [
    t`WHO Child Growth Standards (2006) and WHO Growth Reference (2007), World Health Organization.`,
    t`CDC Growth Charts (2000), in the public domain and free on CDC’s website.`,
    t`INTERGROWTH-21st postnatal growth standards for preterm infants: Villar et al., Lancet Global Health, 2015.`,
    t`None of these organizations endorses Inchling.`,
  ];
}
