import type { CalendarDate } from '../growth/calendarDate';
import { scorePoint } from '../growth/score';
import type { GrowthBaby, Measure } from '../growth/types';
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

/** The baby, and the date of each cell. */
export interface AgeContext {
  baby: GrowthBaby;
  getDate(cell: ValueCell): CalendarDate | undefined;
}

function readSiValue(cell: ValueCell, unit: Unit): number | undefined {
  const quantity = parseValueCell(cell, { unit });
  return quantity && convertQuantityToSi(quantity);
}

function fitsAge(cell: ValueCell, unit: Unit, { baby, getDate }: AgeContext): boolean {
  const { measure } = cell.source;
  const value = readSiValue(cell, unit);
  const date = getDate(cell);
  if (!date || value === undefined || !isInRange(value, MEASURE_RANGES[measure])) return false;
  const score = scorePoint({ context: { baby }, indicator: measure, date, value }, 'auto');
  return score.status !== 'scored' || Math.abs(score.z) <= MAX_FITTING_Z;
}

function describeExample({ source, text, line }: ValueCell) {
  return { sourceName: source.name, measure: source.measure, example: text, line };
}

/** Suggests a unit if it is the only one in which most of the values fit the baby's age. */
function askUnit(
  cells: ValueCell[],
  context: AgeContext,
  questionnaire: Questionnaire,
): Unit | undefined {
  const sample = cells
    .filter(({ unit, text }) => !unit && isBareNumber(text))
    .slice(0, FIT_SAMPLE_SIZE);
  const [example] = sample;
  if (!example) return undefined;
  const units = OFFERED_UNITS[example.source.measure];
  const fittingUnits = units.filter(
    (unit) => sample.filter((cell) => fitsAge(cell, unit, context)).length > sample.length / 2,
  );
  // "3.350" is the same weight in kilograms and in grams.
  const fittingValues = new Set(fittingUnits.map((unit) => readSiValue(example, unit)));
  return questionnaire.askQuestion(
    { kind: 'unit', ...describeExample(example) },
    listCodeOptions(units),
    {
      scope: example.source.id,
      suggestion: fittingValues.size === 1 ? fittingUnits[0] : undefined,
    },
  );
}

/** Suggests decimal pounds, unless the label or decimals such as .10 to .15 point to ounces. */
function askPoundNotation(poundCells: ValueCell[], questionnaire: Questionnaire) {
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
  cells: ValueCell[],
  context: AgeContext,
  questionnaire: Questionnaire,
): CellFormat {
  const unit = askUnit(cells, context, questionnaire);
  const poundCells = cells.filter((cell) => (cell.unit ?? unit) === 'lb' && !cell.minorText);
  return { unit, poundNotation: askPoundNotation(poundCells, questionnaire) };
}
