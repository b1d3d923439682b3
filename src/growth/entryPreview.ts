import { computeBmi, SeriesPoint, type GrowthSeries, type PointsByIndicator } from './series';
import { MEASURE_KEYS, MEASURES, type GrowthEntry, type Measure } from './types';

/** The identity of a new draft: it sorts after every stored entry of its date. */
export const UNSAVED_ENTRY = { id: 'unsaved', createdAt: '9999-12-31T00:00:00.000Z' };

export interface EntryPreview {
  /** The points that the draft's values would become. */
  points: PointsByIndicator;
  /** The value before the draft for each measure, whether or not the draft has that measure. */
  previousPoints: PointsByIndicator;
}

/** Returns the index in `series.rows` before which every row precedes `draft`. */
function findInsertionIndex({ rows }: GrowthSeries, draft: GrowthEntry): number {
  const storedIndex = rows.findLastIndex(({ entry }) => entry.id === draft.id);
  if (rows[storedIndex]?.entry.date === draft.date) return storedIndex;
  const isBeforeDraft = ({ date, createdAt }: GrowthEntry) =>
    date === draft.date ? createdAt <= draft.createdAt : date < draft.date;
  return rows.findLastIndex(({ entry }) => isBeforeDraft(entry)) + 1;
}

/** Scores an unsaved `draft` against `series`, ignoring the stored entry with the same id. */
export function previewEntry(series: GrowthSeries, draft: GrowthEntry): EntryPreview {
  const preview: EntryPreview = { points: {}, previousPoints: {} };
  const earlierRows = series.rows.slice(0, findInsertionIndex(series, draft));

  for (const measure of MEASURES) {
    const previousRow = earlierRows.findLast((row) => row[measure] && row.entry.id !== draft.id);
    const previous = previousRow?.[measure];
    const value = draft[MEASURE_KEYS[measure]];
    preview.previousPoints[measure] = previous;
    if (value !== undefined) {
      preview.points[measure] = new SeriesPoint(series.context, measure, draft, value, previous);
    }
  }
  if (!preview.points.weight && !preview.points.height) return preview;

  const findSameDatePoint = (measure: Measure) =>
    preview.points[measure] ??
    series.points[measure].findLast(
      ({ entry }) => entry.date === draft.date && entry.id !== draft.id,
    );
  const weight = findSameDatePoint('weight');
  const height = findSameDatePoint('height');
  if (weight && height) {
    const bmi = computeBmi(weight.value, height.value);
    preview.points.bmi = new SeriesPoint(series.context, 'bmi', draft, bmi, undefined);
  }
  return preview;
}
