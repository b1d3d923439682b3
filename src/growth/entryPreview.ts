import { buildSeries, type GrowthSeries, type PointsByIndicator } from './series';
import { MEASURES, type GrowthEntry } from './types';

/** The identity of a new draft: it sorts after every stored entry of its date. */
export const UNSAVED_ENTRY = { id: 'unsaved', createdAt: '9999-12-31T00:00:00.000Z' };

export interface EntryPreview {
  /** The points that the draft's values would become, and the BMI of its date. */
  points: PointsByIndicator;
  /** The value before the draft for each measure, whether or not the draft has that measure. */
  previousPoints: PointsByIndicator;
}

/** Scores `draft` as it would stand in `series`, where it replaces the entry with the same id. */
export function previewEntry({ context, rows }: GrowthSeries, draft: GrowthEntry): EntryPreview {
  const entries = rows.map(({ entry }) => (entry.id === draft.id ? draft : entry));
  if (!entries.includes(draft)) entries.push(draft);
  const series = buildSeries(context.child, entries, context.standardChoice);

  const draftIndex = series.rows.findLastIndex(({ entry }) => entry === draft);
  const earlierRows = series.rows.slice(0, draftIndex);
  const preview: EntryPreview = { points: {}, previousPoints: {} };
  for (const measure of MEASURES) {
    preview.points[measure] = series.rows[draftIndex]?.[measure];
    preview.previousPoints[measure] = earlierRows.findLast((row) => row[measure])?.[measure];
  }
  if (preview.points.weight || preview.points.height)
    preview.points.bmi = series.points.bmi.findLast(({ date }) => date === draft.date);
  return preview;
}
