import type { CalendarDate } from '../growth/calendarDate';
import { buildSeries } from '../growth/series';
import { MEASURE_KEYS, type GrowthBaby, type Measure } from '../growth/types';
import { OUNCES_PER_POUND } from '../growth/units';
import { isInRange, MEASURE_RANGES } from '../records/limits';
import { convertQuantityToSi, isBareNumber } from './quantity';
import { listCodeOptions, type Questionnaire } from './questions';
import type { ValueCell } from './rawRows';
import type { Unit } from './units';
import { parseValueCell, POUND_NOTATIONS, splitDecimal, type CellFormat } from './valueCell';

const OFFERED_UNITS: Record<Measure, Unit[]> = {
  weight: ['kg', 'g', 'lb', 'oz'],
  height: ['cm', 'mm', 'm', 'in', 'ft'],
  head: ['cm', 'mm', 'm', 'in'],
};
const FIT_SAMPLE_SIZE = 20;
const MAX_FITTING_Z = 4;

export interface DatedCell extends ValueCell {
  date: CalendarDate | undefined;
}

function fitsAge(cell: DatedCell, unit: Unit, baby: GrowthBaby): boolean {
  const { measure } = cell.source;
  const quantity = parseValueCell(cell, { unit });
  const value = quantity && convertQuantityToSi(quantity);
  if (value === undefined || !isInRange(value, MEASURE_RANGES[measure])) return false;
  if (!cell.date) return true;
  const { points } = buildSeries(
    baby,
    [{ id: '', date: cell.date, [MEASURE_KEYS[measure]]: value }],
    'auto',
  );
  const score = points[measure][0]?.score;
  return score?.status !== 'scored' || Math.abs(score.z) <= MAX_FITTING_Z;
}

function describeExample({ source, text, line }: ValueCell) {
  return { sourceName: source.name, measure: source.measure, example: text, line };
}

/** Suggests a unit if it is the only one in which most of the values fit the baby's age. */
function askUnit(
  cells: DatedCell[],
  baby: GrowthBaby,
  questionnaire: Questionnaire,
): Unit | undefined {
  const sample = cells
    .filter(({ unit, text }) => !unit && isBareNumber(text))
    .slice(0, FIT_SAMPLE_SIZE);
  const [example] = sample;
  if (!example) return undefined;
  const units = OFFERED_UNITS[example.source.measure];
  const fittingUnits = units.filter(
    (unit) => sample.filter((cell) => fitsAge(cell, unit, baby)).length > sample.length / 2,
  );
  return questionnaire.askQuestion(
    { kind: 'unit', ...describeExample(example) },
    listCodeOptions(units),
    {
      scope: example.source.id,
      suggestion: fittingUnits.length === 1 ? fittingUnits[0] : undefined,
    },
  );
}

/** Suggests decimal pounds, unless the label or decimals such as .10 to .15 point to ounces. */
function askPoundNotation(poundCells: DatedCell[], questionnaire: Questionnaire) {
  const decimalCells = poundCells
    .map((cell) => ({ cell, decimals: splitDecimal(cell.text)?.decimals ?? '0' }))
    .filter(({ decimals }) => Number(decimals) > 0);
  const notOunceCells = decimalCells.filter(({ decimals }) => Number(decimals) >= OUNCES_PER_POUND);
  const ounceCells = decimalCells.filter(
    ({ cell, decimals }) =>
      Number(decimals) < OUNCES_PER_POUND && (cell.isPair || decimals.length === 2),
  );
  const example = (ounceCells[0] ?? decimalCells[0])?.cell;
  if (!example) return undefined;
  const pointsToOunces = ounceCells.length > 0 && ounceCells.length >= notOunceCells.length;
  return questionnaire.askQuestion(
    { kind: 'poundNotation', ...describeExample(example) },
    listCodeOptions(POUND_NOTATIONS),
    {
      scope: example.source.id,
      suggestion: pointsToOunces ? undefined : 'decimalPounds',
    },
  );
}

/** Asks what the `cells` of one source leave open. */
export function askCellFormat(
  cells: DatedCell[],
  baby: GrowthBaby,
  questionnaire: Questionnaire,
): CellFormat {
  const unit = askUnit(cells, baby, questionnaire);
  const poundCells = cells.filter((cell) => (cell.unit ?? unit) === 'lb' && !cell.minorText);
  return { unit, poundNotation: askPoundNotation(poundCells, questionnaire) };
}
