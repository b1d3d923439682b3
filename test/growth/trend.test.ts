import { computeTrend } from '../../src/growth/trend';
import { createSeries, getMedian, getValueAtZScore } from '../support/builders';

const PRETERM = { gestationWeeks: 31 };

function createWeighing(day, z = 0, correctionDays = 0) {
  return { day, weightKg: getValueAtZScore('WHO', 'weight', 'female', day - correctionDays, z) };
}

const computeWeightTrend = (specs, baby = {}, choice = 'WHO') =>
  computeTrend(createSeries(specs, baby).points.weight, choice);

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

test('a point before the due date is no baseline for one after it', () => {
  const trend = computeWeightTrend(
    [{ day: 30, weightKg: 2.1 }, createWeighing(70, 0, 63)],
    PRETERM,
  );
  expect(trend.kind).toBe('unknown');
});

test.each([
  [[30, 60], 'CDC', 'WHO'],
  [[1700, 2000], 'WHO+2007', 'CDC'],
  [[1900, 2000], 'WHO+2007', 'WHO2007'],
])('days %j with %s on show are compared on %s', (days, choice, expected) => {
  const trend = computeWeightTrend(
    days.map((day) => ({ day, weightKg: 4 + day / 130 })),
    {},
    choice,
  );
  expect(trend.comparison.standard).toBe(expected);
});
