import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { getCorrectionDays, getScoringAge } from '../../src/growth/age';
import { computeZScore } from '../../src/growth/lms';
import { getRows } from '../../src/growth/reference';
import { findTable, REFERENCE_TABLES } from '../../src/growth/referenceTables';
import { scoreOnTable } from '../../src/growth/score';
import { selectTable } from '../../src/growth/tableSelection';
import { SEXES } from '../../src/growth/types';
import { scoreWeightForHeight, selectHeightTable } from '../../src/growth/weightForHeight';
import { createBaby, createSeries } from '../support/builders';
import { SI_FORMATTER } from '../support/formatters';

const BOY = { sex: 'male' } as const;
const PRETERM_BOY = { ...BOY, gestationWeeks: 31 };

describe.each(['expected-scores.csv', 'expected-scores-extended.csv'])(
  'the scores of %s',
  (fileName) => {
    const csv = readFileSync(`test/fixtures/${fileName}`, 'utf8');
    const { data: rows } = Papa.parse(csv, {
      header: true,
      dynamicTyping: true,
      skipEmptyLines: true,
    });

    function scoreRow({ source, sex, birthDate, date, indicator, value, heightCm, ...row }) {
      const gestation = row.gestationWeeks && {
        gestationWeeks: row.gestationWeeks,
        gestationDays: row.gestationDays,
      };
      const ageDays = getScoringAge({ sex, birthDate, ...gestation }, date).days;
      return indicator === 'weightForHeight'
        ? scoreOnTable(selectHeightTable(ageDays), sex, heightCm, value)
        : scoreOnTable(findTable(source, indicator), sex, ageDays, value);
    }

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
  },
);

test.each(REFERENCE_TABLES)(
  'the rows of $standard $chartType span its stated coverage',
  (table) => {
    for (const sex of SEXES) {
      const rows = getRows(table, sex);
      expect({ start: rows[0].x, end: rows.at(-1).x }).toEqual(table.xCoverage);
    }
  },
);

test.each([
  ['auto', 'weight', 20],
  ['auto', 'height', 20],
  ['WHO+2007', 'height', 19],
])(
  '%s scores %s on every day from 27 weeks of gestation to %i years',
  (choice, indicator, years) => {
    const days = Array.from({ length: years * 365 + 92 }, (_, index) => index - 91);
    expect(days.filter((ageDays) => !selectTable(choice, indicator, ageDays))).toEqual([]);
  },
);

test.each([
  ['P50.0', 'weight', { day: 10, weightKg: 3.594 }, BOY, 'auto'],
  ['P19.4', 'weight', { day: 274, weightKg: 8.1 }, BOY, 'auto'],
  ['P41.7', 'height', { day: 274, heightCm: 71.5 }, BOY, 'auto'],
  ['P50.0', 'height', { day: 730, heightCm: 87.8 }, BOY, 'WHO'],
  ['P50.0', 'height', { day: 731, heightCm: 87.13 }, BOY, 'WHO'],
  ['outside reference range', 'head', { day: 1461, headCm: 50 }, BOY, 'CDC'],
  ['P50.0', 'weight', { day: 21, weightKg: 2.035 }, PRETERM_BOY, 'auto'],
  ['P50.0', 'weight', { day: 21, weightKg: 2.035 }, PRETERM_BOY, 'WHO'],
  ['outside reference range', 'weight', { day: 21, weightKg: 2.035 }, PRETERM_BOY, 'CDC'],
  ['not scored at birth', 'weight', { weightKg: 1.6 }, PRETERM_BOY, 'auto'],
  ['before due date', 'bmi', { day: 21, weightKg: 2, heightCm: 44 }, PRETERM_BOY, 'auto'],
  ['outside reference range', 'weight', { day: 13, weightKg: 0.8 }, { gestationWeeks: 25 }, 'auto'],
  ['outside reference range', 'height', { day: 1857, heightCm: 110.27 }, BOY, 'WHO'],
  ['P50.0', 'height', { day: 1857, heightCm: 110.27 }, BOY, 'WHO+2007'],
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
  ['weight', -1, 'INTERGROWTH'],
  ['weight', 0, 'WHO'],
  ['weight', 730, 'WHO'],
  ['weight', 731, 'CDC'],
  ['head', 1095, 'CDC'],
  ['head', 1096, 'WHO'],
] as const)('auto scores %s on day %i with %s', (indicator, ageDays, expected) => {
  expect(selectTable('auto', indicator, ageDays).standard).toBe(expected);
});

test('L = 0 uses the logarithmic formula', () => {
  expect(computeZScore(10 * Math.E, { L: 0, M: 10, S: 0.5 })).toBeCloseTo(2);
});

test.each([
  [730, 'weightForLength'],
  [731, 'weightForHeight'],
  [1827, undefined],
])('weight against height on day %i uses %s', (day, expected) => {
  const [point] = createSeries([{ day, weightKg: 12, heightCm: 87 }]).points.bmi;
  expect(scoreWeightForHeight(point)?.table.chartType).toBe(expected);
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
