import { buildStandardsTable, findNearestRowIndex } from '../../src/growth/standardsTable';
import { roundToDecimals } from '../../src/growth/units';

const findRow = (key, label) =>
  buildStandardsTable(key).find((row) => row.label.replaceAll('\u00a0', ' ') === label);

// The expected values are from WHO's and CDC's printed tables.
test.each([
  ['WHO', 'head', 'female', '1 wk', [32.4, 33.3, 34.6, 35.8, 36.7]],
  ['WHO', 'height', 'male', '2 yr', [81.4, 83.9, 87.1, 90.3, 92.9]],
  ['WHO', 'weight', 'male', '5 yr', [14.3, 16, 18.3, 21.1, 23.8]],
  ['CDC', 'bmi', 'female', '2 yr ½ mo', [14.4, 14.8, 15.5, 16.4, 17.4, 18.4, 19.1]],
])('%s %s for a %s at %s', (standard, indicator, sex, label, expected) => {
  const { values } = findRow({ standard, indicator, sex }, label);
  expect(values.map((value) => roundToDecimals(value, 1))).toEqual(expected);
});

test.each([
  [-1, -1],
  [0, 0],
  [3, 0],
  [4, 1],
  [1827, -1],
])('day %i marks row %i', (ageDays, expected) => {
  const rows = buildStandardsTable({ standard: 'WHO', indicator: 'weight', sex: 'male' });
  expect(findNearestRowIndex(rows, ageDays)).toBe(expected);
});
