import { buildSeries, type GrowthSeries, type PointsByIndicator } from './series';
import { MEASURES, type GrowthMeasurement } from './types';

export interface MeasurementPreview {
  /** The points that the draft's values would become, and the BMI of its date. */
  points: PointsByIndicator;
  /** The value before the draft for each measure, whether or not the draft has that measure. */
  previousPoints: PointsByIndicator;
}

/** Scores `draft` as it would stand in `series`, where it replaces the measurement with the same id. */
export function previewMeasurement(
  { context, rows }: GrowthSeries,
  draft: GrowthMeasurement,
): MeasurementPreview {
  const measurements = rows.map(({ measurement }) =>
    measurement.id === draft.id ? draft : measurement,
  );
  if (!measurements.includes(draft)) measurements.push(draft);
  const series = buildSeries(context.baby, measurements, context.standardChoice);

  const draftIndex = series.rows.findLastIndex(({ measurement }) => measurement === draft);
  const earlierRows = series.rows.slice(0, draftIndex);
  const preview: MeasurementPreview = { points: {}, previousPoints: {} };
  for (const measure of MEASURES) {
    preview.points[measure] = series.rows[draftIndex]?.[measure];
    preview.previousPoints[measure] = earlierRows.findLast((row) => row[measure])?.[measure];
  }
  if (preview.points.weight || preview.points.height)
    preview.points.bmi = series.points.bmi.findLast(({ date }) => date === draft.date);
  return preview;
}
