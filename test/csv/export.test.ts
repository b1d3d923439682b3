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
const exportFirstRow = (series) => Papa.parse(createCsv(series, 'SI'), { header: true }).data[0];

describe.each(['SI', 'US'])('an export in %s units', (units) => {
  test('imports as the same entries', () => {
    fc.assert(
      fc.property(seriesArbitrary, (series) => {
        const { entries } = planCsv(createCsv(series, units));
        expect(entries.map(selectContent)).toEqual(
          series.rows.map(({ measurement }) => selectContent(measurement)),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('adds nothing to the log that it came from', () => {
    fc.assert(
      fc.property(seriesArbitrary, (series) => {
        const measurements = series.rows.map(({ measurement }) => measurement);
        expect(planCsv(createCsv(series, units), { measurements }).entries).toEqual([]);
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

test('the file starts with a byte-order mark', () => {
  expect(createCsv(createSeries([{ weightKg: 3 }]), 'SI')).toMatch(/^\ufeffDate,/);
});
