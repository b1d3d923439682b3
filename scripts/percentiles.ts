/**
 * Scores CSV rows from standard input (`source,sex,birthDate,date,indicator,value`, and optionally
 * `heightCm,gestationWeeks,gestationDays`) and prints `z,percentile` for each, or a lone comma
 * outside the table's coverage.
 */
import { text } from 'node:stream/consumers';
import Papa from 'papaparse';
import * as v from 'valibot';
import { getScoringAge } from '../src/growth/age';
import { findTable } from '../src/growth/referenceTables';
import { scoreOnTable } from '../src/growth/score';
import { selectTable } from '../src/growth/tableSelection';
import { INDICATORS, SEXES, STANDARDS } from '../src/growth/types';
import { selectHeightTable } from '../src/growth/weightForHeight';
import { CalendarDateSchema } from '../src/records/schemas';

const OptionalNumberSchema = v.pipe(
  v.optional(v.string(), ''),
  v.transform((cell) => (cell === '' ? undefined : Number(cell))),
  v.optional(v.number()),
);

const RowSchema = v.object({
  source: v.picklist(['auto', ...STANDARDS]),
  sex: v.picklist(SEXES),
  birthDate: CalendarDateSchema,
  date: CalendarDateSchema,
  indicator: v.picklist([...INDICATORS, 'weightForHeight']),
  value: v.pipe(v.string(), v.transform(Number), v.gtValue(0)),
  heightCm: OptionalNumberSchema,
  gestationWeeks: OptionalNumberSchema,
  gestationDays: OptionalNumberSchema,
});

/** A named source is used over its whole published range. */
function findRowTable({ source, indicator }: v.InferOutput<typeof RowSchema>, ageDays: number) {
  const chartType =
    indicator === 'weightForHeight' ? selectHeightTable(ageDays)?.chartType : indicator;
  if (!chartType) return undefined;
  return source === 'auto' ? selectTable(source, chartType, ageDays) : findTable(source, chartType);
}

function scoreRow(cells: unknown, rowIndex: number): string {
  const result = v.safeParse(RowSchema, cells);
  if (!result.success) throw new Error(`Row ${rowIndex + 1}: ${v.summarize(result.issues)}`);
  const row = result.output;
  const ageDays = getScoringAge(row, row.date).days;
  const table = row.date < row.birthDate ? undefined : findRowTable(row, ageDays);
  if (!table) return ',';
  const x = table.xAxis === 'height' ? row.heightCm : ageDays;
  if (x === undefined) throw new Error(`Row ${rowIndex + 1}: weightForHeight needs heightCm`);
  const score = scoreOnTable(table, row.sex, x, row.value);
  return score.status === 'scored' ? `${score.z},${score.percentile}` : ',';
}

text(process.stdin)
  .then((input) => {
    const rows = Papa.parse(input, { header: true, skipEmptyLines: true }).data;
    console.log(['z,percentile', ...rows.map(scoreRow)].join('\n'));
  })
  .catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
