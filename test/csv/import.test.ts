import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { previewImport } from '../../src/csv/importPreview';
import { parseTable } from '../../src/csv/table';
import { createBaby, createMeasurement, createSeries } from '../support/builders';
import { SI_FORMATTER } from '../support/formatters';
import { planCsv } from '../support/planCsv';

const SAMPLE_NAMES = [
  'babybuddy',
  'babybuddy-height',
  'glow',
  'huckleberry',
  'huckleberry-us',
  'nara',
  'nighp',
  'sprout-track',
];
const SI_ANSWERS = { weightUnit: 'kg', lengthUnit: 'cm' };

const readSample = (name) => readFileSync(`test/fixtures/imports/${name}.csv`, 'utf8');
const readExpectedLines = (name) => readSample(`${name}.expected`).trim().split('\n').slice(1);
const formatEntries = ({ entries }) =>
  entries.map(({ date, heightCm, weightKg, headCm }) =>
    [date, heightCm?.toFixed(3), weightKg?.toFixed(4), headCm?.toFixed(3)].join(),
  );

function rewriteCsv(text, delimiter, rewriteCell = (cell) => cell) {
  return Papa.unparse(
    Papa.parse(text.trim()).data.map((cells) => cells.map(rewriteCell)),
    { delimiter },
  );
}

describe.each(SAMPLE_NAMES)('the %s layout', (name) => {
  test.each([
    ['as exported', (text) => text],
    ['with tabs', (text) => rewriteCsv(text, '\t')],
    [
      'with semicolons and decimal commas',
      (text) => rewriteCsv(text, ';', (cell) => cell.replace(/^(\d+)\./, '$1,')),
    ],
    ['with a byte-order mark and CRLF', (text) => `\ufeff${text.replaceAll('\n', '\r\n')}`],
    ['with title rows', (text) => `Weight and height log\nExported,2026-12-24\n\n${text}`],
    ['with empty rows', (text) => text.replaceAll('\n', '\n,,,\n\n')],
    ['in upper case', (text) => text.toUpperCase()],
    [
      'with its columns reversed',
      (text) => Papa.unparse(Papa.parse(text.trim()).data.map((cells) => cells.reverse())),
    ],
  ])('reads %s', (_variant, rewriteText) => {
    expect(formatEntries(planCsv(rewriteText(readSample(name)), { answers: SI_ANSWERS }))).toEqual(
      readExpectedLines(name),
    );
  });
});

test('headers in another language read once the columns are assigned', () => {
  const plan = planCsv(readSample('homemade-de'), {
    roles: ['date', 'height', 'weight', 'head'],
    answers: SI_ANSWERS,
  });
  expect(formatEntries(plan)).toEqual(readExpectedLines('homemade-de'));
});

test.each([
  '2026-03-16T23:30:00-08:00',
  '2026.3.16',
  '20260316',
  '16.03.2026',
  '16/3/26',
  '3/16/26 2:05 PM',
  '16-Mar-26',
  '16 March 2026',
  'Monday, March 16th, 2026',
])('the date "%s" is March 16', (date) => {
  expect(planCsv(`Date;Weight (kg)\n${date};5`).entries[0].date).toBe('2026-03-16');
});

test.each([
  ['Weight', '7 lb 8 oz', ',3.4019,'],
  ['Weight', '7lbs. 8oz.', ',3.4019,'],
  ['Weight', '3450 g', ',3.4500,'],
  ['Weight (g)', '3.450', ',3.4500,'],
  ['Weight (kg)', '3,450', ',3.4500,'],
  ['Weight (kg)', '7.5 lb', ',3.4019,'],
  ['Weight (lb/oz)', '7-8', ',3.4019,'],
  ['Weight (lb/oz);', '7;8', ',3.4019,'],
  ['Height (ft);Inches', '1;8', '50.800,,'],
  ['Weight;Head (cm)', '7 lb 8 oz (3.4 kg);not measured', ',3.4019,'],
  ['Length (in)', '~20-1/4', '51.435,,'],
  ['Weight (kg);Weight-for-length;Target height;Length (min)', '3.4;45;170;55', ',3.4000,'],
  ['Type;Value', 'Birth weight;3.4 kg', ',3.4000,'],
  ['Weight', '３．４ｋｇ', ',3.4000,'],
  ['lbs;oz', '7;8', ',3.4019,'],
  ['Weight (lb);Weight (oz)', '7.5;120', ',3.4019,'],
  ['weightKg;heightCm;headCm', '3.4;51;35', '51.000,3.4000,35.000'],
  ['Length in cm', '51', '51.000,,'],
  ['Length in inches', '20 1/4', '51.435,,'],
  ['Height', '1\' 8"', '50.800,,'],
  ['Height (m)', '0,51', '51.000,,'],
  ['Wt;Unit;OFC;Unit', '7.5;lb;350;mm', ',3.4019,35.000'],
  ['Weight %;Weight gain (g);Weight (kg)', '50;120;3.4', ',3.4000,'],
  ['Weight (kg);Height (cm);Head (cm)', '3.4;0;-', ',3.4000,'],
  ['Metric;Value', 'Head circumference (in);14', ',,35.560'],
  ['Type;Measurement;Units', 'length;51;cm', '51.000,,'],
])('%s = %s', (headers, cells, expected) => {
  expect(formatEntries(planCsv(`Date;${headers}\n2026-01-20;${cells}`))).toEqual([
    `2026-01-20,${expected}`,
  ]);
});

describe('questions', () => {
  test.each([
    ['dateOrder', 'Date,Weight (kg)\n03/04/2026,5'],
    ['dateOrder', 'Date,Weight (kg)\n03/04/2026,5\n13/04/2026,5\n04/14/2026,5'],
    ['weightUnit', 'Date,Weight\n2026-03-04,5'],
    ['lengthUnit', 'Date,Weight (kg),Head\n2026-03-04,5,38'],
    ['child', 'Baby,Date,Weight (kg)\nMaya,2026-03-04,5\nLeo,2026-03-04,6'],
  ])('only %s is asked of %j, and nothing is guessed', (topic, text) => {
    expect(planCsv(text)).toEqual({
      questions: { [topic]: expect.any(Array) },
      entries: [],
      skippedRows: [],
    });
  });

  test('the chosen date order is applied', () => {
    const plan = planCsv('Date,Weight (kg)\n03/04/2026,5', {
      answers: { dateOrder: 'monthFirst' },
    });
    expect(plan.entries[0].date).toBe('2026-03-04');
  });

  test('only the chosen child’s rows are imported, whatever their case', () => {
    const text = 'Baby,Date,Weight (kg)\nMaya,2026-03-04,5\nLeo,2026-03-04,6\nLEO,2026-03-05,6.1';
    expect(
      planCsv(text, { answers: { child: 'Leo' } }).entries.map(({ weightKg }) => weightKg),
    ).toEqual([6, 6.1]);
  });
});

describe('skipped rows', () => {
  test.each([
    ['Weight (kg)', '2026-02-30,5', 'isn’t a date'],
    ['Weight (kg)', '2027-01-09,5', 'future'],
    ['Weight (kg)', '2026-01-14,5', 'before Maya was born'],
    ['Weight (kg)', '2026-03-04,3450', 'between 0.3 kg and 150 kg'],
    ['Weight (kg)', '2026-03-04,about 5', 'isn’t a clear weight'],
    ['Weight (kg)', '2026-03-04,5,4', 'A comma seems to have split'],
    ['Weight (kg),Note', '2026-03-04,5,4', 'A comma seems to have split'],
    ['Weight (lb)', '2026-03-04,7/8', 'isn’t a clear weight'],
    ['Weight (lb/oz)', '2026-03-04,7.8', 'isn’t a clear weight'],
    ['Weight (kg),Weight (lb)', '2026-03-04,5,14', 'disagree'],
  ])('under %s, "%s" is skipped with its line: %s', (header, row, expectedReason) => {
    const { skippedRows } = planCsv(`Date,${header}\n2026-02-01,4\n\n${row}`);
    expect(skippedRows).toEqual([{ line: 4, reason: expect.stringContaining(expectedReason) }]);
  });

  test('line numbers count the line breaks inside quoted notes', () => {
    expect(planCsv('Date,Weight (kg),Note\n2026-02-01,4,"a\nb"\nsoon,5,').skippedRows[0].line).toBe(
      4,
    );
  });
});

describe('rows of one date', () => {
  const TWO_WEIGHINGS = 'Date,Weight (kg)\n2026-03-04,5\n2026-03-04,5';

  test('stay apart when they hold the same measure', () => {
    expect(planCsv(TWO_WEIGHINGS).entries).toHaveLength(2);
  });

  test('are duplicates only as often as they are already stored', () => {
    const measurements = [createMeasurement(createBaby(), { date: '2026-03-04', weightKg: 5 })];
    expect(planCsv(TWO_WEIGHINGS, { measurements }).entries).toHaveLength(1);
  });

  test('keep both notes when they merge', () => {
    const text = 'Date,Weight (kg),Head (cm),Note\n2026-03-04,5,,home\n2026-03-04,,38,clinic';
    expect(planCsv(text).entries).toMatchObject([
      { weightKg: 5, headCm: 38, note: 'home; clinic' },
    ]);
  });
});

describe('preview warnings', () => {
  const listWarnings = (row) =>
    previewImport(
      planCsv(`Date,Weight (kg),Note\n${row}`).entries,
      createSeries([{ weightKg: 3.2 }]),
      SI_FORMATTER,
    )[0].warnings;

  test('flag a jump from a stored value', () => {
    expect(listWarnings('2026-01-20,4.8,')).toEqual([
      'This weight is 50% more than the one before.',
    ]);
  });

  test('leave a large gain along the curve alone', () => {
    expect(listWarnings('2026-07-15,7.3,')).toEqual([]);
  });

  test('flag a shortened note', () => {
    expect(listWarnings(`2026-01-20,3.3,${'x'.repeat(201)}`)).toEqual([
      'The note is shortened to 200 characters.',
    ]);
  });
});

describe('refused files', () => {
  test.each([
    ['{"babies": []}', 'notCsv'],
    ['Date,Height\n2026-03-04,55\nDate,Head\n2026-03-04,38', 'secondTable'],
    ['', 'notCsv'],
    ['Date,Weight,Note\n2026-03-04,5,"open\n2026-03-05,6,', 'unclosedQuote'],
  ])('%j names its cause', (text, expectedMessage) => {
    expect(() => parseTable(text)).toThrow(expectedMessage);
  });

  test.each([
    ['Date,Weight (kg),Date,Height (cm)\n2026-03-04,5,2026-04-04,58', 'side by side'],
    ['Date,Ava weight,Mia weight\n2026-03-04,,5', 'Two columns hold a weight'],
  ])('%j needs its columns chosen', (text, expectedProblem) => {
    expect(planCsv(text).problem).toContain(expectedProblem);
  });

  test('more entries than the app can hold are refused whole', () => {
    const plan = planCsv('Date,Weight (kg)\n2026-03-04,5\n2026-03-05,5', { capacity: 1 });
    expect(plan).toMatchObject({ entries: [], problem: expect.stringContaining('20,000') });
  });
});
