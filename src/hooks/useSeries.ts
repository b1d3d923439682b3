import { useRecords, useSetting } from '../contexts/RecordsContext';
import { buildSeries, type GrowthSeries } from '../growth/series';
import type { StandardChoice } from '../growth/types';
import { getMeasurements } from '../records/records';
import type { Baby, Measurement } from '../records/schemas';

interface CacheEntry {
  measurements: readonly Measurement[];
  series: GrowthSeries;
}

/** Shared between components, so a change rebuilds a baby's series once. */
const seriesCache = new WeakMap<Baby, CacheEntry>();

function getSeries(baby: Baby, measurements: readonly Measurement[], choice: StandardChoice) {
  const cached = seriesCache.get(baby);
  if (cached?.measurements === measurements && cached.series.context.standardChoice === choice) {
    return cached.series;
  }
  const series = buildSeries(baby, measurements, choice);
  seriesCache.set(baby, { measurements, series });
  return series;
}

/** Returns the series of `baby`, scored on the default standard. */
export function useSeries(baby: Baby): GrowthSeries {
  const measurements = useRecords((records) => getMeasurements(records, baby.id));
  return getSeries(baby, measurements, useSetting('defaultSource'));
}
