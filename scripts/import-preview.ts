/**
 * Prints the measurements that the app would import from a CSV file, as `date,heightCm,weightKg,headCm`.
 * Values without a unit are taken as SI. Skipped rows go to standard error. Exits with 1 where the
 * app would ask a question, refuse the file or find nothing to import.
 */
import { readFile, stat } from 'node:fs/promises';
import { readFileText } from '../src/controllers/incomingFile';
import { detectColumnRoles } from '../src/csv/columns';
import { describeQuestion, planImport } from '../src/csv/importPlan';
import { parseTable } from '../src/csv/table';
import { toCalendarDate } from '../src/growth/calendarDate';
import { MAX_MEASUREMENTS } from '../src/records/limits';
import { Formatter } from '../src/text/formatter';

async function previewFile(filePath: string | undefined): Promise<void> {
  if (!filePath) throw new Error('Usage: npm run -s import-preview -- FILE');
  const file = {
    name: filePath,
    size: (await stat(filePath)).size,
    readBytes: () => readFile(filePath),
  };
  const table = parseTable(await readFileText(file, 'notUtf8Csv'));
  const { problem, questions, entries, skippedRows } = planImport(
    table,
    detectColumnRoles(table),
    { weightUnit: 'kg', lengthUnit: 'cm' },
    {
      baby: { name: 'the child', birthDate: '1900-01-01' },
      measurements: [],
      capacity: MAX_MEASUREMENTS,
      today: toCalendarDate(new Date()),
      formatter: new Formatter({ locale: 'en-US', units: 'SI', preciseWeights: true }),
    },
  );
  if (problem) throw new Error(problem);
  if (questions.child) throw new Error(describeQuestion('child', questions.child));
  if (questions.dateOrder) throw new Error(describeQuestion('dateOrder', questions.dateOrder));

  for (const { line, reason } of skippedRows) console.error(`Line ${line} skipped: ${reason}`);
  if (entries.length === 0) throw new Error('No entries to import.');
  console.log('date,heightCm,weightKg,headCm');
  for (const { date, heightCm, weightKg, headCm } of entries) {
    console.log([date, heightCm?.toFixed(3), weightKg?.toFixed(4), headCm?.toFixed(3)].join(','));
  }
}

previewFile(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
