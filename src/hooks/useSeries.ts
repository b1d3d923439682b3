import { buildSeries, type GrowthSeries } from '../growth/series';
import { applyWho2007Setting } from '../growth/tableSelection';
import { useRecords } from '../hooks/useRecords';
import { getMeasurements, type Records } from '../records/records';
import type { Baby, Measurement } from '../records/schemas';

/** Shared between components, so a change rebuilds a baby's series once. */
const seriesCache = new WeakMap<
  Baby,
  { measurements: readonly Measurement[]; series: GrowthSeries }
>();

/** Returns the series of `baby` on the default standard; the same object until an input changes. */
export function selectSeries(records: Records, baby: Baby): GrowthSeries {
  const measurements = getMeasurements(records, baby.id);
  const { defaultSource, usesWho2007 } = records.settings;
  const standardChoice = applyWho2007Setting(defaultSource, usesWho2007);
  const cached = seriesCache.get(baby);
  if (
    cached?.measurements === measurements &&
    cached.series.context.standardChoice === standardChoice
  ) {
    return cached.series;
  }
  const series = buildSeries(baby, measurements, standardChoice);
  seriesCache.set(baby, { measurements, series });
  return series;
}

export function useSeries(baby: Baby): GrowthSeries {
  return useRecords((records) => selectSeries(records, baby));
}
