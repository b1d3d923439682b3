import { getScoringAge, type ScoringAge } from './age';
import type { CalendarDate } from './calendarDate';
import { compareMeasurements } from './measurementOrder';
import { scorePoint, type Score } from './score';
import {
  MEASURE_KEYS,
  MEASURES,
  type GrowthBaby,
  type GrowthMeasurement,
  type Indicator,
  type Measure,
  type StandardChoice,
} from './types';

/** What all points of a series have in common. */
interface SeriesContext {
  baby: GrowthBaby;
  standardChoice: StandardChoice;
  /** The first-created measurement of the birth date that has a weight. */
  birthWeightMeasurement: GrowthMeasurement | undefined;
}

/**
 * One value of one indicator. `age` and `score` are computed on access, so building a series
 * scores nothing and a screen pays only for the points it shows.
 */
export class SeriesPoint {
  /** The nearest later value of the same measure. */
  next: SeriesPoint | undefined;
  constructor(
    readonly context: SeriesContext,
    readonly indicator: Indicator,
    readonly measurement: GrowthMeasurement,
    /** In SI units. */
    readonly value: number,
    /** The nearest earlier value of the same indicator, possibly of the same date. */
    readonly previous: SeriesPoint | undefined,
    /** The weight and height that a BMI is computed from. */
    readonly inputs?: { weight: SeriesPoint; height: SeriesPoint },
  ) {}

  get date(): CalendarDate {
    return this.measurement.date;
  }

  get age(): ScoringAge {
    return getScoringAge(this.context.baby, this.date);
  }

  get score(): Score {
    return scorePoint(this, this.context.standardChoice);
  }
}

export type PointsByIndicator = Partial<Record<Indicator, SeriesPoint>>;

/** A measurement and its points. A date's BMI belongs to that date's last measurement with height or weight. */
export interface SeriesRow extends PointsByIndicator {
  measurement: GrowthMeasurement;
}

/** All arrays ascend by date, then by creation time. */
export interface GrowthSeries {
  context: SeriesContext;
  rows: SeriesRow[];
  points: Record<Indicator, SeriesPoint[]>;
}

export function computeBmi(weightKg: number, heightCm: number): number {
  return weightKg / (heightCm / 100) ** 2;
}

/** Appends the BMI of the date of `dateRows`, which must be the latest rows of `series`. */
function appendBmi({ context, points }: GrowthSeries, dateRows: SeriesRow[]): void {
  const weight = points.weight.at(-1);
  const height = points.height.at(-1);
  const row = dateRows.findLast((dateRow) => dateRow.weight ?? dateRow.height);
  if (!row || !weight || !height || weight.date !== height.date) return;
  const bmi = computeBmi(weight.value, height.value);
  row.bmi = new SeriesPoint(context, 'bmi', row.measurement, bmi, points.bmi.at(-1), {
    weight,
    height,
  });
  points.bmi.push(row.bmi);
}

/** The single source of values and scores for the header, logs, chart, trend and exports. */
export function buildSeries(
  baby: GrowthBaby,
  measurements: readonly GrowthMeasurement[],
  standardChoice: StandardChoice,
): GrowthSeries {
  const rows: SeriesRow[] = [...measurements]
    .sort(compareMeasurements)
    .map((measurement) => ({ measurement }));
  const birthRow = rows.find(
    ({ measurement }) => measurement.date === baby.birthDate && measurement.weightKg !== undefined,
  );
  const context = { baby, standardChoice, birthWeightMeasurement: birthRow?.measurement };
  const points: GrowthSeries['points'] = { weight: [], height: [], head: [], bmi: [] };
  const series = { context, rows, points };

  let dateStartIndex = 0;
  rows.forEach((row, rowIndex) => {
    for (const measure of MEASURES) {
      const value = row.measurement[MEASURE_KEYS[measure]];
      if (value === undefined) continue;
      const point = new SeriesPoint(
        context,
        measure,
        row.measurement,
        value,
        points[measure].at(-1),
      );
      if (point.previous) point.previous.next = point;
      row[measure] = point;
      points[measure].push(point);
    }
    const nextIndex = rowIndex + 1;
    if (rows[nextIndex]?.measurement.date !== row.measurement.date) {
      appendBmi(series, rows.slice(dateStartIndex, nextIndex));
      dateStartIndex = nextIndex;
    }
  });
  return series;
}

/** The measure that screens open on: weight, unless the log has only other measures. */
export function getPrimaryMeasure({ points }: GrowthSeries): Measure {
  return MEASURES.find((measure) => points[measure].length > 0) ?? 'weight';
}

/** Keeps one point a date: that of the latest-created measurement. */
export function selectDailyPoints(points: readonly SeriesPoint[]): SeriesPoint[] {
  return points.filter((point, index) => points[index + 1]?.date !== point.date);
}

/** Whether two points, possibly of different series, have the same value, change and score. */
export function arePointsEqual(
  first: SeriesPoint | undefined,
  second: SeriesPoint | undefined,
): boolean {
  if (!first || !second) return first === second;
  return (
    first.measurement === second.measurement &&
    first.indicator === second.indicator &&
    first.value === second.value &&
    first.previous?.measurement === second.previous?.measurement &&
    first.previous?.value === second.previous?.value &&
    first.context.baby === second.context.baby &&
    first.context.standardChoice === second.context.standardChoice &&
    first.context.birthWeightMeasurement === second.context.birthWeightMeasurement
  );
}
