import { UNSAVED_ENTRY } from '../../growth/entryPreview';
import type { Formatter } from '../../growth/formatter';
import { checkPlausibility } from '../../growth/plausibility';
import { describeWarning } from '../../growth/plausibilityText';
import { buildSeries, type GrowthSeries, type SeriesRow } from '../../growth/series';
import { MEASURES } from '../../growth/types';
import { MAX_NOTE_LENGTH } from '../limits';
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
  const plannedById = new Map(entries.map((entry) => [String(entry.line), entry]));
  const allEntries = [
    ...series.rows.map(({ entry }) => entry),
    ...[...plannedById].map(([id, entry]) => ({ ...UNSAVED_ENTRY, ...entry, id })),
  ];
  const { child, standardChoice } = series.context;
  return buildSeries(child, allEntries, standardChoice).rows.flatMap((row) => {
    const planned = plannedById.get(row.entry.id);
    return planned ? { planned, row, warnings: listWarnings(planned, row, formatter) } : [];
  });
}
