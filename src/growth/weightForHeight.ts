import type { ReferenceTable } from './referenceTables';
import { scoreOnTable, type Score } from './score';
import type { SeriesPoint } from './series';
import { selectTable } from './tableSelection';
import { HEIGHT_CHART_TYPES } from './types';

export interface WeightForHeight {
  table: ReferenceTable;
  score: Score;
}

/** Picks weight-for-length or weight-for-height for a scoring age, if either covers it. */
export function selectHeightTable(ageDays: number): ReferenceTable | undefined {
  return HEIGHT_CHART_TYPES.flatMap(
    (chartType) => selectTable('auto', chartType, ageDays) ?? [],
  )[0];
}

/** Scores the weight of a BMI point against its height. Undefined for other points and uncovered ages. */
export function scoreWeightForHeight({
  inputs,
  age,
  context,
}: SeriesPoint): WeightForHeight | undefined {
  const table = selectHeightTable(age.days);
  if (!inputs || !table) return undefined;
  return {
    table,
    score: scoreOnTable(table, context.baby.sex, inputs.height.value, inputs.weight.value),
  };
}

/** The x and the value by which a table with `xAxis` reads `point`. */
export function getTableCoordinates(point: SeriesPoint, xAxis: ReferenceTable['xAxis']) {
  return xAxis === 'height' && point.inputs
    ? { x: point.inputs.height.value, value: point.inputs.weight.value }
    : { x: point.age.days, value: point.value };
}
