import * as fc from 'fast-check';
import { assessGrowth } from '../../src/growth/assessment';
import { convertPercentileToZScore } from '../../src/growth/lms';
import { MEASURE_KEYS } from '../../src/growth/types';
import { describeAssessment } from '../../src/text/assessmentText';
import { createSeries, getValueAtZScore, PROPERTY_OPTIONS } from '../support/builders';
import { SI_FORMATTER } from '../support/formatters';

/** A girl measured every 30 days from day 30, at each of `zScores` on WHO's curves. */
function createMonthlySpecs(indicator, zScores) {
  return zScores.map((z, index) => {
    const day = 30 * (index + 1);
    return { day, [MEASURE_KEYS[indicator]]: getValueAtZScore('WHO', indicator, 'female', day, z) };
  });
}

function assessSpecs(indicator, specs, baby = {}, standardChoice = 'WHO') {
  const series = createSeries(specs, baby);
  const points = series.points[indicator];
  const assessment = assessGrowth(points, standardChoice);
  const text = describeAssessment(
    assessment,
    baby.sex ?? 'female',
    SI_FORMATTER,
    points.at(-1).date,
  );
  return { ...assessment, ...text };
}

const assessMonthly = (indicator, zScores) =>
  assessSpecs(indicator, createMonthlySpecs(indicator, zScores));

describe('a boy who stays at 7.0 kg from day 120 to day 270', () => {
  const specs = [120, 150, 180, 210, 240, 270].map((day) => ({ day, weightKg: 7 }));
  const assessBoy = () => assessSpecs('weight', specs, { sex: 'male' });

  test('keeps a normal chip', () => {
    expect(assessBoy().chip).toBe('Last 30 days: normal');
  });

  test('gets a card that leads with his fall', () => {
    const { headline, sentences } = assessBoy();
    expect([headline, sentences[0]]).toEqual([
      'Moving to a lower curve',
      'From P51.5 to P1.6 since May 15 (WHO).',
    ]);
  });

  test('is advised to be seen', () => {
    expect(assessBoy().sentences).toContain('Worth showing to his doctor or nurse.');
  });
});

test.each([
  ['weight', [0, -0.3, -0.6], 'onCurve', 'Following her curve'],
  ['weight', [0, -0.4, -0.8], 'neutral', 'Moving to a lower curve'],
  ['weight', [0, -0.5, -1, -1.4], 'review', 'Moving to a lower curve'],
  ['weight', [0, 0.5, 1, 1.4], 'neutral', 'Moving to a higher curve'],
  ['weight', [-1, 0.8, 0.4, 0], 'neutral', 'Moving to a lower curve'],
  ['weight', [-1.95, -1.95], 'neutral', 'Below the lowest curve'],
  ['weight', [-2.1, -2.1], 'review', 'Below the lowest curve'],
  ['weight', [-3, -2.1], 'review', 'Below the lowest curve'],
  ['weight', [2.5, 2.5], 'neutral', 'Above the highest curve'],
  ['height', [0, 0, 0, -1.5], 'neutral', 'Measure again'],
  ['height', [0, -0.5, -1], 'neutral', 'Measure again'],
  ['height', [0, 0, -1.5, -1.5], 'review', 'Moving to a lower curve'],
  ['height', [0, 0, 1.5, 1.5], 'neutral', 'Moving to a higher curve'],
  ['height', [0, 1.5, 0, 0, 0], 'onCurve', 'Following her curve'],
  ['head', [0, 0, 1.5, 1.5], 'review', 'Moving to a higher curve'],
])('%s at z %j is %s: "%s"', (indicator, zScores, status, headline) => {
  expect(assessMonthly(indicator, zScores)).toMatchObject({ status, headline });
});

test.each([
  ['at term under P9', 2.6, 40, 0.7, 'review'],
  ['preterm and under P9', 2.6, 36, 0.7, 'neutral'],
  ['at term over P91', 4, 40, 1.9, 'neutral'],
  ['at term over P91', 4, 40, 2.1, 'review'],
])(
  'born %s (%d kg, %i weeks), a weight fall of %d is %s',
  (_case, weightKg, gestationWeeks, fall, expected) => {
    const specs = [{ weightKg }, ...createMonthlySpecs('weight', [1, 1 - fall])];
    const baby = { gestationWeeks, usesCorrectedAge: false };
    expect(assessSpecs('weight', specs, baby).status).toBe(expected);
  },
);

test('a point under 28 days of age is no baseline for the longer view', () => {
  const specs = [{ weightKg: 4.2 }, ...createMonthlySpecs('weight', [0, 0])];
  expect(assessSpecs('weight', specs).status).toBe('onCurve');
});

test('a point more than 24 months back is no baseline', () => {
  expect(assessMonthly('weight', [1.5, ...Array(25).fill(0)]).status).toBe('onCurve');
});

test('a weight below birth weight after the first weeks still needs a review', () => {
  expect(assessSpecs('weight', [{ weightKg: 4.2 }, { day: 43, weightKg: 4.1 }])).toMatchObject({
    status: 'review',
    headline: '2.4% below birth weight on day 43',
  });
});

test('a repeated reading confirms a fall in height between yearly visits', () => {
  const specs = [
    [800, 0],
    [1170, 0],
    [1540, -1.5],
    [1541, -1.5],
  ].map(([day, z]) => ({
    day,
    heightCm: getValueAtZScore('WHO', 'height', 'female', day, z),
  }));
  expect(assessSpecs('height', specs).status).toBe('review');
});

test('a value that leaves the curves with the change to CDC is explained', () => {
  const specs = [700, 765].map((day) => ({
    day,
    weightKg: getValueAtZScore('WHO', 'weight', 'female', day, -1.5),
  }));
  expect(assessSpecs('weight', specs, {}, 'auto').sentences).toContain(
    'The change from WHO to CDC alone moves the percentile.',
  );
});

test('a real fall across the second birthday is not attributed to CDC', () => {
  const specs = [
    { day: 700, weightKg: 11 },
    { day: 765, weightKg: 9.5 },
  ];
  expect(assessSpecs('weight', specs, {}, 'auto').sentences.join()).not.toMatch(/alone/);
});

test('z is given where the percentile no longer moves', () => {
  expect(assessMonthly('weight', [-3.2, -3.6]).sentences[0]).toMatch(/z\s-3\.20.*z\s-3\.60/);
});

test('the chip of an old measurement names its end date', () => {
  const { points } = createSeries(createMonthlySpecs('weight', [0, 0]));
  const text = describeAssessment(
    assessGrowth(points.weight, 'WHO'),
    'female',
    SI_FORMATTER,
    '2026-06-01',
  );
  expect(text.chip).toBe('30 days to Mar 16: normal');
});

test.each([
  ['height', 1],
  ['head', 0.5],
])(
  'under 3%% of steady babies ever need a %s review with an error SD of %d cm',
  (indicator, errorSd) => {
    const babyCount = 200;
    const key = MEASURE_KEYS[indicator];
    const exactSpecs = createMonthlySpecs(indicator, Array(24).fill(0));
    const errorArbitrary = fc
      .noBias(fc.integer({ min: 1, max: 99_999 }))
      .map((quantile) => errorSd * convertPercentileToZScore(quantile / 1000));
    const errorLists = fc.sample(fc.array(errorArbitrary, { minLength: 24, maxLength: 24 }), {
      ...PROPERTY_OPTIONS,
      numRuns: babyCount,
    });

    const alarmedLists = errorLists.filter((errors) => {
      const specs = exactSpecs.map((spec, index) => ({
        ...spec,
        [key]: spec[key] + errors[index],
      }));
      const points = createSeries(specs).points[indicator];
      return points.some(
        (_, index) => assessGrowth(points.slice(0, index + 1), 'WHO').status === 'review',
      );
    });
    expect(alarmedLists.length / babyCount).toBeLessThan(0.03);
  },
);
