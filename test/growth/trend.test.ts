import { computeValueAtZScore } from '../../src/growth/lms';
import { getLms } from '../../src/growth/reference';
import { computeTrend } from '../../src/growth/trend';
import { createSeries, getMedian } from '../support/builders';

const PRETERM = { gestationWeeks: 31 };

function createWeighing(day, z = 0, correctionDays = 0) {
  const lms = getLms({ standard: 'WHO', indicator: 'weight', sex: 'female' }, day - correctionDays);
  return { day, weightKg: computeValueAtZScore(z, lms) };
}

const computeWeightTrend = (specs, baby = {}, standard = 'WHO') =>
  computeTrend(createSeries(specs, baby).points.weight, standard);

test.each([
  [0.66, 'normal'],
  [-0.66, 'normal'],
  [0.68, 'fast'],
  [-0.68, 'slow'],
])('a change in z of %d is %s', (z, expected) => {
  expect(computeWeightTrend([createWeighing(30), createWeighing(58, z)]).kind).toBe(expected);
});

test('the baseline is the nearest point at least 28 days before the latest', () => {
  const trend = computeWeightTrend([0, 30, 50, 60].map((day) => createWeighing(day)));
  expect(trend.comparison.earlier.age.days).toBe(30);
});

test('points 27 days apart say from when a trend is possible', () => {
  const trend = computeWeightTrend([createWeighing(0), createWeighing(27)]);
  expect(trend).toEqual({ kind: 'unknown', reason: 'tooRecent', startDate: '2026-02-12' });
});

test('WHO’s median BMI at 23 and 25 months is normal with CDC on show', () => {
  const specs = [700, 761].map((day) => ({
    day,
    heightCm: 100,
    weightKg: getMedian('WHO', 'bmi', 'female', day),
  }));
  expect(computeTrend(createSeries(specs).points.bmi, 'CDC')).toMatchObject({
    kind: 'normal',
    comparison: { standard: 'WHO' },
  });
});

test('the corrected median across the second birthday is unchanged', () => {
  const trend = computeWeightTrend(
    [700, 761].map((day) => createWeighing(day, 0, 63)),
    PRETERM,
    'CDC',
  );
  expect(trend).toMatchObject({
    kind: 'normal',
    comparison: { isCorrected: true, zChange: expect.closeTo(0) },
  });
});

test('points that no one standard covers give no trend', () => {
  expect(computeWeightTrend([createWeighing(365), { day: 2200, weightKg: 20 }]).reason).toBe(
    'notCovered',
  );
});

test('points before the due date give no trend until then', () => {
  const trend = computeWeightTrend([{ weightKg: 1.5 }, { day: 30, weightKg: 2.1 }], PRETERM);
  expect(trend).toEqual({ kind: 'unknown', reason: 'beforeDueDate', startDate: '2026-03-19' });
});
