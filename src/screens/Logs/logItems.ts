import type { CalendarDate } from '../../growth/calendarDate';
import type { GrowthSeries, SeriesPoint, SeriesRow } from '../../growth/series';
import { INDICATORS, type Indicator } from '../../growth/types';
import { findSparseYears, getYear } from './dateHeadings';

/** The number of values that a section lists until "Show all" is pressed. */
const RECENT_COUNT = 4;

export type SectionExtent = 'folded' | 'recent' | 'all';
export type SectionExtents = Record<Indicator, SectionExtent>;

export const DEFAULT_EXTENTS: SectionExtents = {
  weight: 'recent',
  height: 'recent',
  head: 'recent',
  bmi: 'recent',
};

export interface LogSection {
  indicator: Indicator;
  points: readonly SeriesPoint[];
  extent: SectionExtent;
}

export type LogItem =
  | { type: 'month' | 'year'; date: CalendarDate }
  | { type: 'measurement'; row: SeriesRow; sharesDate: boolean }
  | { type: 'sectionHeader' | 'sectionFooter'; section: LogSection }
  | { type: 'value'; point: SeriesPoint; isLast: boolean };

const getMonth = (date: CalendarDate) => date.slice(0, 7);

export function getItemKey(item: LogItem): string {
  switch (item.type) {
    case 'month':
      return getMonth(item.date);
    case 'year':
      return getYear(item.date);
    case 'measurement':
      return item.row.measurement.id;
    case 'value':
      return `${item.point.indicator}/${item.point.measurement.id}`;
    default:
      return `${item.section.indicator}/${item.type}`;
  }
}

export function getItemMeasurementId(item: LogItem): string | undefined {
  if (item.type === 'measurement') return item.row.measurement.id;
  return item.type === 'value' ? item.point.measurement.id : undefined;
}

/** Newest first, with a heading before each month, or before each year where the log is sparse. */
export function listItemsByDate({ rows }: GrowthSeries): LogItem[] {
  const sparseYears = findSparseYears(rows);
  const items: LogItem[] = [];
  let period: string | undefined;
  [...rows].reverse().forEach((row, index, newestFirst) => {
    const { date } = row.measurement;
    if (period === undefined || !date.startsWith(period)) {
      const heading: LogItem = { type: sparseYears.has(getYear(date)) ? 'year' : 'month', date };
      period = getItemKey(heading);
      items.push(heading);
    }
    const sharesDate = [index - 1, index + 1].some(
      (other) => newestFirst[other]?.measurement.date === date,
    );
    items.push({ type: 'measurement', row, sharesDate });
  });
  return items;
}

function listSectionItems(section: LogSection): LogItem[] {
  const header: LogItem = { type: 'sectionHeader', section };
  if (section.extent === 'folded') return [header];

  const hasFooter = section.points.length > RECENT_COUNT;
  const points = section.points.slice(section.extent === 'all' ? 0 : -RECENT_COUNT).reverse();
  const values = points.map((point, index): LogItem => ({
    type: 'value',
    point,
    isLast: !hasFooter && index === points.length - 1,
  }));
  return hasFooter ? [header, ...values, { type: 'sectionFooter', section }] : [header, ...values];
}

export function listItemsByType({ points }: GrowthSeries, extents: SectionExtents): LogItem[] {
  return INDICATORS.flatMap((indicator) =>
    listSectionItems({ indicator, points: points[indicator], extent: extents[indicator] }),
  );
}

/** Opens the first section that has a value of `measurementId` far enough to list that value. */
export function expandToMeasurement(
  extents: SectionExtents,
  { points }: GrowthSeries,
  measurementId: string,
): SectionExtents {
  for (const indicator of INDICATORS) {
    const index = points[indicator].findLastIndex(
      ({ measurement }) => measurement.id === measurementId,
    );
    if (index < 0) continue;
    const isRecent = index >= points[indicator].length - RECENT_COUNT;
    return extents[indicator] === 'all'
      ? extents
      : { ...extents, [indicator]: isRecent ? 'recent' : 'all' };
  }
  return extents;
}
