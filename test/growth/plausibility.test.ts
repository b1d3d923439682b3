import { checkPlausibility } from '../../src/growth/plausibility';
import { convertToSi } from '../../src/growth/units';
import { createSeries, getMedian } from '../support/builders';

const checkLastWeight = (specs, units = 'SI') =>
  checkPlausibility(createSeries(specs).points.weight.at(-1), units);

test('a change of exactly 20% passes', () => {
  expect(checkLastWeight([{ weightKg: 3 }, { day: 14, weightKg: 3.6 }])).toBeUndefined();
});

test.each([3.7, 2.3])('a change from 3 kg to %d kg in two days is off the curve', (weightKg) => {
  expect(checkLastWeight([{ weightKg: 3 }, { day: 2, weightKg }])).toMatchObject({
    kind: 'largeChange',
    isOnSameCurve: false,
  });
});

test('a large gain along the median is marked as the same curve', () => {
  const specs = [0, 42].map((day) => ({
    day,
    weightKg: getMedian('WHO', 'weight', 'female', day),
  }));
  expect(checkLastWeight(specs)).toMatchObject({ kind: 'largeChange', isOnSameCurve: true });
});

test('a value beyond 5 SD is questioned', () => {
  expect(checkLastWeight([{ day: 30, weightKg: 20 }])).toEqual({
    kind: 'extreme',
    direction: 'above',
  });
});

test('a first value of pounds typed as kilograms is questioned', () => {
  expect(checkLastWeight([{ weightKg: 7.5 }])).toMatchObject({
    kind: 'wrongUnit',
    likelyUnits: 'US',
  });
});

test('a first value of kilograms typed as pounds is questioned', () => {
  const specs = [{ weightKg: convertToSi('weight', 3.4, 'US') }];
  expect(checkLastWeight(specs, 'US')).toMatchObject({
    kind: 'wrongUnit',
    likelyValue: expect.closeTo(3.4),
  });
});

test('a large first value that the other unit does not explain passes', () => {
  expect(checkLastWeight([{ weightKg: 4.8 }])).toBeUndefined();
});

test('10.5 kg a week before 7.0 kg is questioned', () => {
  const { points } = createSeries([
    { day: 240, weightKg: 10.5 },
    { day: 247, weightKg: 7 },
  ]);
  expect(checkPlausibility(points.weight[0], 'SI').kind).toBe('aboveNext');
});

test.each([
  [68, undefined],
  [67.9, 'shrinkage'],
])('a height of %d cm after 70 cm gives the warning %s', (heightCm, expected) => {
  const { points } = createSeries([
    { day: 240, heightCm: 70 },
    { day: 270, heightCm },
  ]);
  expect(checkPlausibility(points.height[1], 'SI')?.kind).toBe(expected);
});

test.each([
  [35, 5.5, 'wrongUnit'],
  [30, 13.5, 'extreme'],
  [24, 6.5, 'extreme'],
  [35, 2.5, undefined],
  [27, 1.25, undefined],
  [23, 0.45, undefined],
])(
  'at %i weeks, a birth weight of %d kg gives the warning %s',
  (gestationWeeks, weightKg, expected) => {
    const [point] = createSeries([{ weightKg }], { gestationWeeks }).points.weight;
    expect(checkPlausibility(point, 'SI')?.kind).toBe(expected);
  },
);
