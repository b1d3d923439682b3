import { checkPlausibility } from '../growth/plausibility';
import { buildSeries, type GrowthSeries, type SeriesRow } from '../growth/series';
import { MEASURES } from '../growth/types';
import { MAX_NOTE_LENGTH } from '../records/limits';
import type { Formatter } from '../text/formatter';
import { describeWarning } from '../text/plausibilityText';
import type { PlannedEntry } from './importPlan';

export interface PreviewedEntry {
  planned: PlannedEntry;
  row: SeriesRow;
  warnings: string[];
}

function listWarnings(planned: PlannedEntry, row: SeriesRow, formatter: Formatter): string[] {
  const warnings = MEASURES.flatMap((measure) => {
    const point = row[measure];
    const warning = point && (checkPlausibility(point, 'SI') ?? checkPlausibility(point, 'US'));
    // Sparse records often grow by more than 20% between rows while following their curve.
    if (!warning || (warning.kind === 'largeChange' && warning.isOnSameCurve)) return [];
    return describeWarning(point, warning, formatter);
  });
  return planned.isNoteShortened
    ? [...warnings, `The note is shortened to ${MAX_NOTE_LENGTH} characters.`]
    : warnings;
}

/** Scores `entries` as they would stand among the entries of `series`, and flags suspicious ones. */
export function previewImport(
  entries: readonly PlannedEntry[],
  series: GrowthSeries,
  formatter: Formatter,
): PreviewedEntry[] {
  const plannedById = new Map(
    entries.map((measurement) => [String(measurement.line), measurement]),
  );
  const allEntries = [
    ...series.rows.map(({ measurement }) => measurement),
    ...[...plannedById].map(([id, measurement]) => ({
      ...measurement,
      id,
    })),
  ];
  const { baby, standardChoice } = series.context;
  return buildSeries(baby, allEntries, standardChoice).rows.flatMap((row) => {
    const planned = plannedById.get(row.measurement.id);
    return planned ? { planned, row, warnings: listWarnings(planned, row, formatter) } : [];
  });
}
