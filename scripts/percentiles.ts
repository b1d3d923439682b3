/**
 * Scores CSV rows from standard input (`source,sex,birthDate,date,indicator,value`) and prints
 * `z,percentile` for each, or a lone comma outside the table's coverage.
 */
import { text } from 'node:stream/consumers';
import Papa from 'papaparse';
import * as v from 'valibot';
import { countDaysBetween } from '../src/growth/calendarDate';
import { scoreValue } from '../src/growth/score';
import { INDICATORS, SEXES, STANDARD_CHOICES } from '../src/growth/types';
import { CalendarDateSchema } from '../src/records/schemas';

const RowSchema = v.object({
  source: v.picklist(STANDARD_CHOICES),
  sex: v.picklist(SEXES),
  birthDate: CalendarDateSchema,
  date: CalendarDateSchema,
  indicator: v.picklist(INDICATORS),
  value: v.pipe(v.string(), v.transform(Number), v.gtValue(0)),
});

function scoreRow(row: unknown, rowIndex: number): string {
  const result = v.safeParse(RowSchema, row);
  if (!result.success) throw new Error(`Row ${rowIndex + 1}: ${v.summarize(result.issues)}`);
  const { source, sex, birthDate, date, indicator, value } = result.output;
  const ageDays = countDaysBetween(birthDate, date);
  const score = scoreValue({ standardChoice: source, sex, indicator, ageDays, value });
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
