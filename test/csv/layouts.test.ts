import { readdirSync, readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { createBaby } from '../support/builders';
import { planCsv, readCsvLines } from '../support/planCsv';

const SAMPLE_NAMES = readdirSync('test/fixtures/imports')
  .filter((name) => name.endsWith('.expected.csv'))
  .map((name) => name.replace('.expected.csv', ''));
const BIRTH_DATES = { 'age-months': '2026-01-01', 'length-and-height': '2024-03-01' };

const readSample = (name) =>
  readFileSync(`test/fixtures/imports/${name}.csv`, 'utf8').replace('\ufeff', '');
const readExpectedLines = (name) => readSample(`${name}.expected`).trim().split('\n').slice(1);

function rewriteCsv(text, delimiter, rewriteCell = (cell) => cell) {
  return Papa.unparse(
    Papa.parse(text.trim()).data.map((cells) => cells.map(rewriteCell)),
    { delimiter },
  );
}

describe.each(SAMPLE_NAMES)('the %s layout', (name) => {
  const baby = createBaby({ name: 'Robin', birthDate: BIRTH_DATES[name] ?? '2026-01-15' });

  test.each([
    ['as exported', (text) => text],
    ['with tabs', (text) => rewriteCsv(text, '\t')],
    [
      'with semicolons and decimal commas',
      (text) => rewriteCsv(text, ';', (cell) => cell.replace(/^(\d+)\./, '$1,')),
    ],
    ['with a byte-order mark and CRLF', (text) => `\ufeff${text.replace(/\r?\n/g, '\r\n')}`],
    ['with title rows', (text) => `Weight and height log\nExported,2026-12-24\n\n${text}`],
    ['with empty rows', (text) => text.replaceAll('\n', '\n,,,\n\n')],
    ['in upper case', (text) => text.toUpperCase()],
    [
      'with its columns reversed',
      (text) => Papa.unparse(Papa.parse(text.trim()).data.map((cells) => cells.reverse())),
    ],
  ])('reads %s', async (_variant, rewriteText) => {
    const lines = await readCsvLines(rewriteText(readSample(name)), {
      baby,
      answers: { ageUnit: 'months' },
    });
    expect(lines).toEqual(readExpectedLines(name));
  });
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
  '2026年3月16日',
  'lunes, 16 de marzo de 2026',
  'lun. 16 mars 2026 à 14h05',
  'Mo., 16. März 2026',
])('the date "%s" is March 16', async (date) => {
  expect(await readCsvLines(`Date;Weight (kg)\n${date};5`)).toEqual(['2026-03-16,,5.0000,']);
});

test.each(['en', 'es', 'fr', 'de'])(
  'every month and weekday name in "%s" is read',
  async (locale) => {
    const dates = Array.from(
      { length: 12 },
      (_, monthIndex) => new Date(Date.UTC(2026, monthIndex, 20)),
    );
    for (const style of ['long', 'short']) {
      const format = new Intl.DateTimeFormat(locale, {
        weekday: style,
        day: 'numeric',
        month: style,
        year: 'numeric',
        timeZone: 'UTC',
      });
      const { items } = await planCsv(
        ['Date;kg', ...dates.map((date) => `${format.format(date)};5`)].join('\n'),
      );
      expect(items.map(({ date }) => date)).toEqual(
        dates.map((date) => date.toISOString().slice(0, 10)),
      );
    }
  },
);

test.each([
  ['Age', 'birth', '2026-01-15'],
  ['Age', '6 weeks', '2026-02-26'],
  ['Age', '2m 3d', '2026-03-18'],
  ['Age (days)', '10', '2026-01-25'],
  ['Woche', '2', '2026-01-29'],
])('under "%s", "%s" is %s', async (header, age, expectedDate) => {
  expect(await readCsvLines(`${header},kg\n${age},4`)).toEqual([`${expectedDate},,4.0000,`]);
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
  ['Weight (kg);Weight/height;Fat mass (kg);Body mass index', '3.4;6.8;0.5;13', ',3.4000,'],
  ['Type;Value', 'Birth weight;3.4 kg', ',3.4000,'],
  ['What;Details', 'Length;50cm', '50.000,,'],
  ['Weight', '３．４ｋｇ', ',3.4000,'],
  ['Lbs;Oz;Inches', '7;8;20', '50.800,3.4019,'],
  ['Stone;Lbs', '1;2', ',7.2575,'],
  ['Weight (lb);Weight (oz)', '7.5;120', ',3.4019,'],
  ['weightKg;heightCm;headCm', '3.4;51;35', '51.000,3.4000,35.000'],
  ['Length in cm', '51', '51.000,,'],
  ['Length in clinic', '51', '51.000,,'],
  ['Length in inches', '20 1/4', '51.435,,'],
  ['Height', '1\' 8"', '50.800,,'],
  ['Height (m)', '0,51', '51.000,,'],
  ['Wt;Unit;OFC;Unit', '7.5;lb;350;mm', ',3.4019,35.000'],
  ['Weight %;Weight gain (g);Weight (kg)', '50;120;3.4', ',3.4000,'],
  ['Weight (kg);Height (cm);Head (cm)', '3.4;0;-', ',3.4000,'],
  ['Metric;Value', 'Head circumference (in);14', ',,35.560'],
  ['Type;Measurement;Units', 'length;51;cm', '51.000,,'],
  ['Weight;Length;Head', '7.5;20;34.5', '50.800,3.4019,34.500'],
  ['Weight;Length', '3400;0.51', '51.000,3.4000,'],
  ['Peso (gramos);Talla (pulgadas);Perímetro cefálico (cm)', '3400;20;35', '50.800,3.4000,35.000'],
  ['Poids;Taille;Périmètre crânien', '3 kg 400;51 centimètres;35 cm', '51.000,3.4000,35.000'],
  ['Gewicht in Gramm;Größe (cm);KU (cm)', '3400;51;35', '51.000,3.4000,35.000'],
])('%s = %s', async (headers, cells, expected) => {
  expect(await readCsvLines(`Date;${headers}\n2026-01-20;${cells}`)).toEqual([
    `2026-01-20,${expected}`,
  ]);
});

test.each([
  [
    'the start date over the creation date',
    'creationDate,startDate,kg,Head cm\n2026-05-01,2026-01-20,3.4,35',
  ],
  ['units from a second header row', ',Weight,Head\nDate,kg,cm\n2026-01-20,3.4,35'],
])('takes %s', async (_description, text) => {
  expect(await readCsvLines(text)).toEqual(['2026-01-20,,3.4000,35.000']);
});

test('a table of ages beside a table of dates keeps its own', async () => {
  expect(await readCsvLines('Date,kg,,Age (months),cm\n2026-01-15,3.4,,2,57')).toEqual([
    '2026-01-15,,3.4000,',
    '2026-03-15,57.000,,',
  ]);
});

test('column examples come from the rows of measurements', async () => {
  const { examples } = await planCsv(readSample('babyconnect'));
  expect(examples.slice(2, 6)).toEqual(['Weight', undefined, '10.125', 'lbs']);
});
