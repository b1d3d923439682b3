import * as fc from 'fast-check';
import Papa from 'papaparse';
import { createCsv } from '../../src/csv/exportCsv';
import { measurementSpecsArbitrary } from '../support/arbitraries';
import { createSeries, PROPERTY_OPTIONS } from '../support/builders';
import { planCsv } from '../support/planCsv';

const seriesArbitrary = measurementSpecsArbitrary.map((specs) =>
  createSeries(specs, { gestationWeeks: 31 }),
);
const selectContent = ({ date, weightKg, heightCm, headCm, note }) => ({
  date,
  weightKg,
  heightCm,
  headCm,
  note,
});
const exportFirstRow = (series, babyName = 'Maya') =>
  Papa.parse(createCsv(series, 'SI', babyName), { header: true }).data[0];

describe.each(['SI', 'US'])('an export in %s units', (units) => {
  test('imports as the same measurements', async () => {
    await fc.assert(
      fc.asyncProperty(seriesArbitrary, async (series) => {
        const { items } = await planCsv(createCsv(series, units, 'Maya'));
        expect(items.map(({ date, content }) => ({ date, ...content }))).toEqual(
          series.rows.map(({ measurement }) => selectContent(measurement)),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('adds nothing to the log that it came from', async () => {
    await fc.assert(
      fc.asyncProperty(seriesArbitrary, async (series) => {
        const measurements = series.rows.map(({ measurement }) => measurement);
        const { items } = await planCsv(createCsv(series, units, 'Maya'), { measurements });
        expect(items).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test('a row has the age, and each percentile with its standard', () => {
  expect(
    exportFirstRow(createSeries([{ day: 274, weightKg: 8.1, heightCm: 71.5 }], { sex: 'male' })),
  ).toMatchObject({
    Date: '2026-10-16',
    'Age (days)': '274',
    'Weight (kg)': '8.1',
    BMI: '15.844296',
    'Weight percentile': expect.stringMatching(/^19\.(3[5-9]|4[0-4])/),
    'Weight standard': 'WHO',
  });
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('the note %s stays text in a spreadsheet', (note) => {
  expect(exportFirstRow(createSeries([{ weightKg: 3, note }])).Note).toBe(`'${note}`);
});

test('a name stays text in a spreadsheet', () => {
  expect(exportFirstRow(createSeries([{ weightKg: 3 }]), '=Leo').Name).toBe("'=Leo");
});

test('an export of another baby is not imported unasked', async () => {
  expect(await planCsv(createCsv(createSeries([{ weightKg: 3 }]), 'SI', 'Leo'))).toMatchObject({
    questions: [{ topic: { kind: 'targetBaby', name: 'Leo' } }],
    items: [],
  });
});

test('the file starts with a byte-order mark', () => {
  expect(createCsv(createSeries([{ weightKg: 3 }]), 'SI', 'Maya')).toMatch(/^\ufeffDate,/);
});
