import { isBackupText } from '../../src/csv/fileKind';
import { parseTable } from '../../src/csv/table';
import { serializeBackup } from '../../src/records/backupFile';
import { MAX_MEASUREMENTS } from '../../src/records/limits';
import { EMPTY_RECORDS } from '../../src/records/records';
import { planCsv } from '../support/planCsv';

describe('skipped rows', () => {
  test.each([
    ['Weight (kg)', '2026-02-30,5', 'invalidDate'],
    ['Weight (kg)', '2027-01-09,5', 'dateOutOfRange'],
    ['Weight (kg)', '2026-01-14,5', 'dateOutOfRange'],
    ['Weight (kg)', '2026-03-04,3450', 'valueOutOfRange'],
    ['Weight (kg)', '2026-03-04,about 5', 'invalidValue'],
    ['Weight (kg)', '2026-03-04,5,4', 'splitCell'],
    ['Weight (kg),Note', '2026-03-04,5,4', 'splitCell'],
    ['Weight (lb)', '2026-03-04,7/8', 'invalidValue'],

    ['Weight (kg),Weight (lb)', '2026-03-04,5,14', 'conflictingColumns'],
    ['Weight (kg),Type', '2026-03-04,45,Percentile', 'otherType'],
  ])('under %s, "%s" is skipped as %s', async (header, row, code) => {
    const { skippedRows } = await planCsv(`Date,${header}\n2026-02-01,4\n\n${row}`);
    expect(skippedRows).toMatchObject([{ line: 4, problems: [{ code }] }]);
  });

  test.each([',14', '7,', '7,n/a'])(
    '"%s" is half of a pair of pounds and ounces',
    async (cells) => {
      const { skippedRows } = await planCsv(
        `Date,Pound,Oz\n2026-02-01,8,2\n2026-02-12,9,0\n2026-03-04,${cells}`,
      );
      expect(skippedRows).toMatchObject([{ line: 4, problems: [{ code: 'incompletePair' }] }]);
    },
  );

  test('line numbers count the line breaks inside quoted notes', async () => {
    const { skippedRows } = await planCsv('Date,kg,Note\n2026-02-01,4,"a\nb"\nsoon,5,');
    expect(skippedRows[0].line).toBe(4);
  });
});

test('an unreadable cell leaves out only its own value', async () => {
  const { items } = await planCsv('Date,kg,Length (cm),Head (cm)\n2026-03-04,5,wriggled,#N/A');
  expect(items).toMatchObject([
    { content: { weightKg: 5 }, row: { problems: [{ code: 'invalidValue', text: 'wriggled' }] } },
  ]);
});

test('a note may start with a quoted word', async () => {
  const { items } = await planCsv('Date,kg,Note\n2026-03-04,5,"big" girl\n2026-03-05,5.1,"a, b"');
  expect(items.map(({ content }) => content.note)).toEqual(['"big" girl', 'a, b']);
});

describe('refused files', () => {
  test.each([
    ['noTable', 1, ''],
    ['noTable', 1, 'Dear diary'],
    ['secondTable', 3, 'Date,Height\n2026-03-04,55\nDate,Head\n2026-03-04,38'],
    ['secondTable', 3, 'Date,Height\n2026-03-04,55\n,Head\n2026-03-04,38'],
    ['unclosedQuote', 2, 'Date,Weight,Note\n2026-03-04,5,"open\n2026-03-05,6,'],
    ['tooManyColumns', 3, `Date,kg\n2026-03-04,5\n${','.repeat(1_000_000)}`],
    ['tooManyRows', 100_001, `Date,kg\n${'2026-03-04,5\n'.repeat(200_000)}`],
  ])('%s names line %d', async (code, line, text) => {
    await expect(planCsv(text)).rejects.toMatchObject({ code, line });
  });

  test('more measurements than the app can hold are refused whole', async () => {
    const plan = await planCsv(`Date,kg\n${'2026-03-04,5\n'.repeat(MAX_MEASUREMENTS + 1)}`);
    expect(plan).toMatchObject({ items: [], problem: 'tooManyMeasurements' });
  });
});

describe('a file of many chunks', () => {
  const text = `Date,kg,Note\r\n${'2026-03-04,5,"a,\r\n""b"""\r\n'.repeat(60_000)}`;

  test('keeps each row whole', async () => {
    const { rows } = await parseTable(text, jest.fn());
    expect(rows.filter(({ cells }) => cells.join() === '2026-03-04,5,a,\r\n"b"')).toHaveLength(
      60_000,
    );
  });

  test('reports progress', async () => {
    const reportProgress = jest.fn();
    await parseTable(text, reportProgress);
    expect(reportProgress).toHaveBeenCalledWith(expect.closeTo(0.5, 1));
  });
});

test('a backup is recognized', () => {
  expect(isBackupText(serializeBackup({ exportedAt: new Date(), records: EMPTY_RECORDS }))).toBe(
    true,
  );
});
