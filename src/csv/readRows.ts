import type { CalendarDate } from '../growth/calendarDate';
import {
  MEASURE_KEYS,
  MEASURES,
  type GrowthBaby,
  type Measure,
  type MeasureValues,
} from '../growth/types';
import { isInRange, MEASURE_RANGES } from '../records/limits';
import { normalizeNote } from '../records/note';
import { askCellFormat } from './cellFormat';
import { createDateReader } from './dateReader';
import type { RowProblem, SkippedRow } from './problems';
import { convertQuantityToSi } from './quantity';
import type { Questionnaire } from './questions';
import type { RawRow, ValueCell } from './rawRows';
import type { ValueSource } from './sources';
import { UNITS } from './units';
import { areEquivalent, isIncompletePair, parseValueCell, type CellFormat } from './valueCell';

export interface ImportedRow extends MeasureValues {
  /** Unique within the file, and the same under any answers. */
  id: string;
  line: number;
  date: CalendarDate;
  dateText: string;
  isOrderSwapped?: boolean;
  note?: string;
  /** The cell that each value was read from. */
  sourceTexts: Partial<Record<Measure, string>>;
  /** Why other values of the row are left out. */
  problems: RowProblem[];
}

type CellFormats = Map<ValueSource, CellFormat>;

function getSourceText({ text, minorText }: ValueCell): string {
  return [text, minorText].filter(Boolean).join(' | ');
}

/** Reads `measure` from its non-empty `cells`, which must agree. A metric one is preferred. */
function readMeasure(
  measure: Measure,
  cells: ValueCell[],
  formats: CellFormats,
): { value: number; text: string } | RowProblem {
  const allText = cells.map(getSourceText).join(' | ');
  const readings = cells.flatMap((cell) => {
    const quantity = parseValueCell(cell, formats.get(cell.source) ?? {});
    return quantity ? { quantity, text: getSourceText(cell) } : [];
  });
  const preferred = readings.find(({ quantity }) => UNITS[quantity.unit].isMetric) ?? readings[0];
  if (!preferred) {
    const code = cells.some(isIncompletePair) ? 'incompletePair' : 'invalidValue';
    return { code, measure, text: allText };
  }
  if (!readings.every(({ quantity }) => areEquivalent(quantity, preferred.quantity)))
    return { code: 'conflictingColumns', measure, text: allText };

  const { text } = preferred;
  const value = convertQuantityToSi(preferred.quantity);
  return isInRange(value, MEASURE_RANGES[measure])
    ? { value, text }
    : { code: 'valueOutOfRange', measure, text, value };
}

function readValues(valueCells: ValueCell[], formats: CellFormats) {
  const values: Pick<ImportedRow, keyof MeasureValues | 'sourceTexts' | 'problems'> = {
    sourceTexts: {},
    problems: [],
  };
  for (const measure of MEASURES) {
    const cells = valueCells.filter(({ source }) => source.measure === measure);
    if (cells.length === 0) continue;
    const reading = readMeasure(measure, cells, formats);
    if ('code' in reading) {
      values.problems.push(reading);
    } else {
      values[MEASURE_KEYS[measure]] = reading.value;
      values.sourceTexts[measure] = reading.text;
    }
  }
  return values;
}

/** A cell leaves nothing open if it states its unit and the row has its measure in a metric one. */
function listOpenCells({ valueCells }: RawRow): ValueCell[] {
  const metricMeasures = valueCells
    .filter(({ unit }) => unit && UNITS[unit].isMetric)
    .map(({ source }) => source.measure);
  return valueCells.filter(({ unit, source }) => !unit || !metricMeasures.includes(source.measure));
}

/** Asks what the dates and values of `rows` leave open, and returns a function that reads a row. */
export function createRowReader(
  rows: RawRow[],
  sources: ValueSource[],
  baby: GrowthBaby,
  today: CalendarDate,
  questionnaire: Questionnaire,
) {
  const readDate = createDateReader(rows, baby.birthDate, questionnaire);
  const formats: CellFormats = new Map();
  function getDate(cell: ValueCell) {
    const row = rows.find(({ valueCells }) => valueCells.includes(cell));
    return row && readDate(row).date;
  }
  const openCells = rows.filter((row) => readDate(row).date).flatMap(listOpenCells);
  for (const source of sources) {
    const cells = openCells.filter((cell) => cell.source === source);
    formats.set(source, askCellFormat(cells, { baby, getDate }, questionnaire));
  }

  return function readRow(row: RawRow): ImportedRow | SkippedRow {
    const { line, dateText } = row;
    const { date, isOrderSwapped } = readDate(row);
    if (!date)
      return {
        line,
        problems: [
          { code: row.dateColumn.role === 'age' ? 'invalidAge' : 'invalidDate', text: dateText },
        ],
      };
    if (date < baby.birthDate || date > today)
      return { line, problems: [{ code: 'dateOutOfRange', text: dateText, date }] };

    const values = readValues(row.valueCells, formats);
    if (Object.keys(values.sourceTexts).length === 0) return { line, problems: values.problems };
    return {
      id: `${line}:${row.dateColumn.index}`,
      line,
      date,
      dateText,
      isOrderSwapped,
      note: normalizeNote(row.note),
      ...values,
    };
  };
}
