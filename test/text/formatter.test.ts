import { SI_FORMATTER, US_FORMATTER } from '../support/formatters';

test.each([
  ['weight', 8, '8.0 kg', '17 lb 10 oz'],
  ['weight', 3.628, '3.6 kg', '8 lb 0 oz'],
  ['weight', 4.35, '4.4 kg', '9 lb 9 oz'],
  ['height', 70, '70.0 cm', '27.6 in'],
  ['bmi', 16.33, '16.3', '16.3'],
] as const)('%s %d reads %s or %s', (indicator, value, expectedSi, expectedUs) => {
  expect(SI_FORMATTER.formatValue(indicator, value)).toBe(expectedSi);
  expect(US_FORMATTER.formatValue(indicator, value)).toBe(expectedUs);
});

test.each([
  ['3.456 kg', SI_FORMATTER],
  ['7 lb 9.9 oz', US_FORMATTER],
])('precise weights show %s', (expected, formatter) => {
  expect(formatter.withOptions({ preciseWeights: true }).formatValue('weight', 3.456)).toBe(
    expected,
  );
});

test('numbers follow the regional format', () => {
  expect(SI_FORMATTER.withOptions({ locale: 'de-DE' }).formatValue('height', 66.5)).toBe('66,5 cm');
});

test('dates follow the regional format', () => {
  expect(SI_FORMATTER.withOptions({ locale: 'en-GB' }).formatDate('2026-05-01')).toBe('1 May 2026');
});

test('a change that rounds to zero has no sign', () => {
  expect(SI_FORMATTER.formatChange('height', -0.01)).toBe('0.0 cm');
});

test.each([
  [0.09, '<0.1'],
  [0.1, '0.1'],
  [50, '50.0'],
  [99.9, '99.9'],
  [99.91, '>99.9'],
])('percentile %d reads %s', (percentile, expected) => {
  expect(SI_FORMATTER.formatPercentile(percentile)).toBe(expected);
});
