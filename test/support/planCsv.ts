import { ignoreProgress } from '../../src/csv/batches';
import { detectColumns } from '../../src/csv/detectColumns';
import { planImport } from '../../src/csv/importPlan';
import { parseTable } from '../../src/csv/table';
import { createBaby, createRecords } from './builders';

export const MAYA = createBaby();
export const LEO = createBaby({ name: 'Leo', sex: 'male' });

/** Plans an import from the log of `baby`, who has the twin `LEO`. */
export async function planCsv(
  text: string,
  { baby = MAYA, measurements = [], fileName = 'log.csv', answers = {} } = {},
) {
  const records = createRecords([
    [baby, measurements],
    [LEO, []],
  ]);
  const table = await parseTable(text, ignoreProgress);
  const columns = detectColumns(table, records.babies);
  return planImport(
    { fileName, table, columns, answers },
    { records, baby, today: '2027-01-08' },
    ignoreProgress,
  );
}

/** The planned rows in the format of the `.expected.csv` fixtures. */
export async function readCsvLines(text: string, options = {}) {
  const { items } = await planCsv(text, options);
  return items.map(({ row: { date, heightCm, weightKg, headCm } }) =>
    [date, heightCm?.toFixed(3), weightKg?.toFixed(4), headCm?.toFixed(3)].join(),
  );
}
