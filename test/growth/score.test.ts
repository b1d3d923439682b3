import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { getCorrectionDays } from '../../src/growth/age';
import { countDaysBetween } from '../../src/growth/calendarDate';
import { computeZScore } from '../../src/growth/lms';
import { resolveStandard, scoreValue } from '../../src/growth/score';
import { explainPoint } from '../../src/text/percentileText';
import { createBaby, createSeries } from '../support/builders';
import { SI_FORMATTER } from '../support/formatters';

const BOY = { sex: 'male' } as const;
const PRETERM_BOY = { ...BOY, gestationWeeks: 31 };

describe('scores from WHO’s anthro and CDC’s cdcanthro', () => {
  const csv = readFileSync('test/fixtures/expected-scores.csv', 'utf8');
  const { data: rows } = Papa.parse(csv, {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: true,
  });
  const scoreRow = (row) =>
    scoreValue({
      ...row,
      standardChoice: row.source,
      ageDays: countDaysBetween(row.birthDate, row.date),
    });

  test('agree within the coverage', () => {
    expect.hasAssertions();
    for (const row of rows.filter(({ z }) => z !== null)) {
      const { z, percentile } = scoreRow(row);
      expect(Math.abs(z - row.z)).toBeLessThan(0.002);
      expect(Math.abs(percentile - row.percentile)).toBeLessThan(0.05);
    }
  });

  test('are absent outside the coverage', () => {
    expect.hasAssertions();
    for (const row of rows.filter(({ z }) => z === null))
      expect(scoreRow(row).status).toBe('outsideRange');
  });
});

test.each([
  ['P50.0', 'weight', { day: 10, weightKg: 3.594 }, BOY, 'auto'],
  ['P19.4', 'weight', { day: 274, weightKg: 8.1 }, BOY, 'auto'],
  ['P41.7', 'height', { day: 274, heightCm: 71.5 }, BOY, 'auto'],
  ['P50.0', 'height', { day: 730, heightCm: 87.8 }, BOY, 'WHO'],
  ['P50.0', 'height', { day: 731, heightCm: 87.13 }, BOY, 'WHO'],
  ['outside reference range', 'head', { day: 1461, headCm: 50 }, BOY, 'CDC'],
  ['before due date', 'weight', { day: 21, weightKg: 2 }, PRETERM_BOY, 'auto'],
  ['P50.0', 'weight', { day: 91, weightKg: 4.367 }, PRETERM_BOY, 'auto'],
  [
    'P<0.1',
    'weight',
    { day: 91, weightKg: 4.367 },
    { ...PRETERM_BOY, usesCorrectedAge: false },
    'auto',
  ],
  ['P50.0', 'weight', { day: 91, weightKg: 4.6185 }, { ...PRETERM_BOY, gestationDays: 6 }, 'auto'],
] as const)(
  '%s for %s of %j, %j, on %s',
  (expected, indicator, measurement, baby, standardChoice) => {
    const [point] = createSeries([measurement], baby, standardChoice).points[indicator];
    expect(SI_FORMATTER.formatScore(point.score)).toBe(expected);
  },
);

test('an uncovered head size leaves the weight of the same entry scored', () => {
  const [row] = createSeries([{ day: 1461, weightKg: 16, headCm: 50 }], BOY, 'CDC').rows;
  expect(row.weight.score.status).toBe('scored');
});

test.each([
  ['weight', 730, 'WHO'],
  ['weight', 731, 'CDC'],
  ['head', 1095, 'CDC'],
  ['head', 1096, 'WHO'],
] as const)('auto scores %s on day %i with %s', (indicator, ageDays, expected) => {
  expect(resolveStandard('auto', indicator, ageDays)).toBe(expected);
});

test('L = 0 uses the logarithmic formula', () => {
  expect(computeZScore(10 * Math.E, { L: 0, M: 10, S: 0.5 })).toBeCloseTo(2);
});

describe('explainPoint', () => {
  test('states the percentile as a share of peers', () => {
    const [point] = createSeries([{ day: 274, weightKg: 8.1 }], BOY).points.weight;
    expect(explainPoint(point, SI_FORMATTER).summary).toBe(
      'Heavier than about 19 of 100 boys his age.',
    );
  });

  test('gives the gestational age before the due date', () => {
    const [point] = createSeries([{ day: 21, weightKg: 2 }], PRETERM_BOY).points.weight;
    expect(explainPoint(point, SI_FORMATTER).facts).toContainEqual({
      label: 'Age used',
      text: '34+0 weeks',
    });
  });

  test('notes that BMI is not used for screening under two', () => {
    const [point] = createSeries([{ day: 274, weightKg: 8.1, heightCm: 71.5 }]).points.bmi;
    expect(explainPoint(point, SI_FORMATTER).notes).toEqual([
      'BMI is not used for screening under two.',
    ]);
  });
});

test.each([
  [36, 6, 22],
  [37, 0, 0],
])(
  'birth at %i+%i weeks corrects the age by %i days',
  (gestationWeeks, gestationDays, expected) => {
    expect(getCorrectionDays(createBaby({ gestationWeeks, gestationDays }))).toBe(expected);
  },
);
