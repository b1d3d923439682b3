import { computeReferenceValues } from '../../src/growth/reference';
import { findTable } from '../../src/growth/referenceTables';
import {
  findNearestRowIndex,
  listStandardsRows,
  locatePercentile,
  scorePointOnTable,
} from '../../src/growth/standardsTable';
import { roundToDecimals } from '../../src/growth/units';
import { formatRowLabel } from '../../src/screens/Standards/standardsText';
import { createSeries } from '../support/builders';
import { SI_FORMATTER } from '../support/formatters';

const getLabel = (row) => formatRowLabel(row, SI_FORMATTER);

// The expected values are from WHO's and CDC's printed tables.
test.each([
  ['WHO', 'head', 'female', '1 wk', [32.4, 33.3, 34.6, 35.8, 36.7]],
  ['WHO', 'height', 'male', '2 yr', [81.4, 83.9, 87.1, 90.3, 92.9]],
  ['WHO', 'weight', 'male', '5 yr', [14.3, 16, 18.3, 21.1, 23.8]],
  ['CDC', 'bmi', 'female', '2 yr ½ mo', [14.4, 14.8, 15.5, 16.4, 17.4, 18.4, 19.1]],
])('%s %s for a %s at %s', (standard, chartType, sex, label, expected) => {
  const table = findTable(standard, chartType);
  const { x } = listStandardsRows(table, sex).find((row) => getLabel(row) === label);
  expect(computeReferenceValues(table, sex, x).map((value) => roundToDecimals(value, 1))).toEqual(
    expected,
  );
});

test.each([
  ['CDC', 'height', '2 yr', '20 yr'],
  ['WHO2007', 'bmi', '5 yr', '19 yr'],
  ['INTERGROWTH', 'weight', '27 wk', '64 wk'],
  ['WHO', 'weightForLength', '45.0 cm', '110.0 cm'],
])('%s %s runs from %s to %s', (standard, chartType, first, last) => {
  const labels = listStandardsRows(findTable(standard, chartType), 'male').map(getLabel);
  expect([labels[0], labels.at(-1)]).toEqual([first, last]);
});

test.each([
  [-1, -1],
  [0, 0],
  [3, 0],
  [4, 1],
  [1827, -1],
])('day %i marks row %i', (ageDays, expected) => {
  expect(findNearestRowIndex(listStandardsRows(findTable('WHO', 'weight'), 'male'), ageDays)).toBe(
    expected,
  );
});

test.each([
  [0, 0],
  [3, 0.1],
  [67.5, 0.6],
])('percentile %d lies at %d of WHO’s columns', (percentile, expected) => {
  expect(locatePercentile(percentile, [3, 15, 50, 85, 97])).toBeCloseTo(expected);
});

test('a term baby is not marked in the preterm table', () => {
  const [point] = createSeries([{ day: 30, weightKg: 4 }]).points.weight;
  expect(scorePointOnTable(point, findTable('INTERGROWTH', 'weight'))).toBeUndefined();
});
