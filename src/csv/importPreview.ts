import { checkPlausibility, type PlausibilityWarning } from '../growth/plausibility';
import { buildSeries, type GrowthSeries, type SeriesPoint } from '../growth/series';
import { MEASURES, UNIT_SYSTEMS, type Measure } from '../growth/types';
import { mapInBatches, type ReportProgress } from './batches';
import type { PlannedItem } from './logComparison';

export interface PreviewedValue {
  measure: Measure;
  point: SeriesPoint;
  warning: PlausibilityWarning | undefined;
}

export interface PreviewedItem extends PlannedItem {
  values: PreviewedValue[];
}

function findWarning(point: SeriesPoint): PlausibilityWarning | undefined {
  for (const units of UNIT_SYSTEMS) {
    const warning = checkPlausibility(point, units);
    // The file or the user has stated the unit. Under the other system, the remaining checks run.
    if (warning?.kind === 'wrongUnit') continue;
    // Sparse records often grow by more than 20% between rows while following their curve.
    return warning?.kind === 'largeChange' && warning.isOnSameCurve ? undefined : warning;
  }
  return undefined;
}

/** Scores `items` as they would stand in `series`, and flags implausible values. */
export function previewImport(
  items: readonly PlannedItem[],
  series: GrowthSeries,
  reportProgress: ReportProgress,
): Promise<PreviewedItem[]> {
  const { baby, standardChoice } = series.context;
  const toMeasurement = ({ row, date, content }: PlannedItem) => ({ id: row.id, date, ...content });
  const measurements = [
    ...series.rows.map(({ measurement }) => measurement),
    ...items.filter((item) => !item.conflictingValues).map(toMeasurement),
  ];
  // These are left out by default, so no other value is compared with them.
  const conflictingMeasurements = items.filter((item) => item.conflictingValues).map(toMeasurement);
  const rowsById = new Map(
    [measurements, conflictingMeasurements]
      .flatMap((list) => buildSeries(baby, list, standardChoice).rows)
      .map((row) => [row.measurement.id, row]),
  );

  function previewItem(item: PlannedItem): PreviewedItem {
    const values = MEASURES.flatMap((measure) => {
      const point = rowsById.get(item.row.id)?.[measure];
      return point ? { measure, point, warning: findWarning(point) } : [];
    });
    return { ...item, values };
  }
  return mapInBatches(items, previewItem, reportProgress);
}
