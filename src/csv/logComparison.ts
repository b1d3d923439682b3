import { MEASURE_KEYS, MEASURES, type Measure, type MeasureValues } from '../growth/types';
import { roundToDecimals } from '../growth/units';
import type { ImportedContent, ImportItem } from '../records/importChanges';
import { MAX_NOTE_LENGTH } from '../records/limits';
import type { Measurement } from '../records/schemas';
import type { SkippedRow } from './problems';
import type { ImportedRow } from './readRows';
import { truncateText } from './truncateText';

/** Values that agree to the gram or the millimeter are the same value. */
const COMPARED_DECIMALS: Record<Measure, number> = { weight: 3, height: 1, head: 1 };

/** What `row` adds to the log. */
export interface PlannedItem extends ImportItem {
  row: ImportedRow;
  /** The logged values of that date that differ from the row's, or its own under a corrected date. */
  conflictingValues?: DatedValues;
}

type DatedValues = MeasureValues & Pick<Measurement, 'date'>;

function listMeasures(values: MeasureValues): Measure[] {
  return MEASURES.filter((measure) => values[MEASURE_KEYS[measure]] !== undefined);
}

function pickValues(
  measures: Measure[],
  getValues: (measure: Measure) => MeasureValues | undefined,
): MeasureValues {
  return Object.fromEntries(
    measures.map((measure) => [MEASURE_KEYS[measure], getValues(measure)?.[MEASURE_KEYS[measure]]]),
  );
}

const getMeasureKey = ({ date }: DatedValues, measure: Measure) => `${date} ${measure}`;
const getUndatedKey = (values: MeasureValues, measure: Measure) =>
  `${measure} ${roundToDecimals(values[MEASURE_KEYS[measure]] ?? 0, COMPARED_DECIMALS[measure])}`;
const getValueKey = (values: DatedValues, measure: Measure) =>
  `${values.date} ${getUndatedKey(values, measure)}`;

function indexLog(measurements: readonly Measurement[]) {
  const byDate = new Map<string, Measurement>();
  const byMeasure = new Map<string, Measurement>();
  const byValue = new Map<string, Measurement>();
  const redatedByValue = new Map<string, Measurement>();
  for (const measurement of measurements) {
    byDate.set(measurement.date, measurement);
    for (const measure of listMeasures(measurement)) {
      byMeasure.set(getMeasureKey(measurement, measure), measurement);
      byValue.set(getValueKey(measurement, measure), measurement);
      if (measurement.stamps?.date)
        redatedByValue.set(getUndatedKey(measurement, measure), measurement);
    }
  }
  const datedNotes = new Set(measurements.map(({ date, note = '' }) => `${date} ${note}`));
  return { byDate, byMeasure, byValue, redatedByValue, datedNotes };
}

/** Returns a function that works out what a row adds to `measurements`. Call it once for each row. */
export function createLogComparer(measurements: readonly Measurement[]) {
  const { byDate, byMeasure, byValue, redatedByValue, datedNotes } = indexLog(measurements);
  const completedIds = new Set<string>();

  return function compareRow(row: ImportedRow): PlannedItem | SkippedRow {
    const { date, line } = row;
    const findEqual = (measure: Measure) => byValue.get(getValueKey(row, measure));
    const findLogged = (measure: Measure) => byMeasure.get(getMeasureKey(row, measure));
    const newMeasures = listMeasures(row).filter((measure) => !findEqual(measure));
    const rowNote = row.note && truncateText(row.note, MAX_NOTE_LENGTH);
    const note = datedNotes.has(`${date} ${rowNote}`) ? undefined : rowNote;
    const content: ImportedContent = { ...pickValues(newMeasures, () => row), note };

    const conflictingMeasures = newMeasures.filter(findLogged);
    if (conflictingMeasures.length > 0)
      return {
        row,
        date,
        content,
        conflictingValues: { date, ...pickValues(conflictingMeasures, findLogged) },
      };

    const [redated, ...otherMatches] = newMeasures.map((measure) =>
      redatedByValue.get(getUndatedKey(row, measure)),
    );
    if (redated && otherMatches.every(Boolean))
      return { row, date, content, conflictingValues: redated };

    const sameMeasurement = listMeasures(row).map(findEqual).find(Boolean);
    // A logged note is the user's own version of the row's note.
    if (sameMeasurement?.note) content.note = undefined;
    const stored = sameMeasurement ?? byDate.get(date);
    const canComplete = stored && !completedIds.has(stored.id) && !(stored.note && content.note);
    if (newMeasures.length === 0 && !(canComplete && content.note))
      return { line, problems: [{ code: 'alreadyLogged' }, ...row.problems] };
    if (!canComplete) return { row, date, content };
    completedIds.add(stored.id);
    return { row, date, content, completedId: stored.id };
  };
}
