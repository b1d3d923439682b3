import { previewMeasurement } from '../../src/growth/measurementPreview';
import { selectDailyPoints } from '../../src/growth/series';
import { convertToSi } from '../../src/growth/units';
import { describeBirthWeightChange, describeChange, describeGain } from '../../src/text/changeText';
import { createSeries } from '../support/builders';
import { SI_FORMATTER, US_FORMATTER } from '../support/formatters';

const getValues = (points) => points.map((point) => point.value);
const getLastWeight = (specs) => createSeries(specs).points.weight.at(-1);

describe('buildSeries', () => {
  test('pairs a height and a weight from two entries of one date', () => {
    const { rows } = createSeries([{ heightCm: 70 }, { weightKg: 8 }]);
    expect(rows[1].bmi.value).toBeCloseTo(16.3, 1);
  });

  test('does not pair values of different dates', () => {
    expect(createSeries([{ heightCm: 70 }, { day: 1, weightKg: 8 }]).points.bmi).toEqual([]);
  });

  test('does not repeat a BMI on a later date with only a head size', () => {
    const series = createSeries([
      { heightCm: 70, weightKg: 8 },
      { day: 1, headCm: 40 },
    ]);
    expect(series.points.bmi).toHaveLength(1);
  });

  test('keeps a height when a later entry of that date has none', () => {
    const { points } = createSeries([{ heightCm: 70 }, { weightKg: 8 }]);
    expect(getValues(selectDailyPoints(points.height))).toEqual([70]);
  });

  test('takes the value of a date from its latest-created entry', () => {
    const { points } = createSeries([
      { weightKg: 4, createdAt: '2026-02-02T00:00:00.000Z' },
      { weightKg: 3, createdAt: '2026-02-01T00:00:00.000Z' },
    ]);
    expect(getValues(selectDailyPoints(points.weight))).toEqual([4]);
  });
});

describe('previewEntry', () => {
  const series = createSeries([
    { day: 0, weightKg: 3 },
    { day: 10, weightKg: 3.5, heightCm: 50 },
    { day: 20, weightKg: 4 },
  ]);

  test('finds the previous value in date order for a backdated entry', () => {
    const { previousPoints } = previewMeasurement(series, {
      id: 'draft',
      date: '2026-01-20',
    });
    expect(previousPoints.weight.value).toBe(3);
  });

  test('never uses the edited entry as its own previous value', () => {
    const { previousPoints } = previewMeasurement(series, {
      ...series.rows[1].measurement,
      date: '2026-01-30',
    });
    expect(previousPoints.weight.value).toBe(3);
  });

  test('gives the BMI that the log shows when a later entry replaces the weight', () => {
    const sameDaySeries = createSeries([{ heightCm: 70, weightKg: 8 }, { weightKg: 9 }]);
    const { points } = previewMeasurement(sameDaySeries, sameDaySeries.rows[0].measurement);
    expect(points.bmi.value).toBeCloseTo(18.4, 1);
  });

  test('pairs a typed weight with a stored height of the same date', () => {
    const { points } = previewMeasurement(series, {
      id: 'draft',
      date: '2026-01-25',
      weightKg: 4,
    });
    expect(points.bmi.value).toBe(16);
  });
});

describe('birth weight', () => {
  const { weight } = createSeries([
    { weightKg: 3.5 },
    { weightKg: 3.38 },
    { day: 3, weightKg: 3.12 },
  ]).points;

  test('is the first-entered weight of the birth date', () => {
    expect(describeBirthWeightChange(weight[2], SI_FORMATTER)).toBe('10.9% below birth weight');
  });

  test('is the baseline of a later weight on the birth date', () => {
    expect(describeBirthWeightChange(weight[1], SI_FORMATTER)).toBe('3.4% below birth weight');
  });

  test('is not compared with itself', () => {
    expect(describeBirthWeightChange(weight[0], SI_FORMATTER)).toBeUndefined();
  });
});

describe('change texts', () => {
  test('two weighings on one day differ in tenths of an ounce', () => {
    const specs = [3.4, 5.1].map((ounces) => ({
      weightKg: convertToSi('weight', 8 + ounces / 16, 'US'),
    }));
    expect(describeChange(getLastWeight(specs), US_FORMATTER)).toBe('+1.7 oz');
  });

  test.each([
    [1, '-60 g in 1 day'],
    [2, '-30 g a day'],
    [20, '-3 g a day'],
    [28, '-15 g a week'],
  ])('a change over %i days reads %s', (day, expected) => {
    const point = getLastWeight([{ weightKg: 3.1 }, { day, weightKg: 3.04 }]);
    expect(describeGain(point, SI_FORMATTER)).toBe(expected);
  });

  test('height is given a year from age two', () => {
    const { points } = createSeries([
      { day: 2600, heightCm: 122 },
      { day: 2783, heightCm: 125 },
    ]);
    expect(describeGain(points.height[1], SI_FORMATTER)).toBe('+6.0 cm a year');
  });

  test('a rate skips earlier values that are too near', () => {
    const point = getLastWeight([
      { day: 60, weightKg: 5 },
      { day: 66, weightKg: 5.3 },
      { day: 67, weightKg: 5.2 },
    ]);
    expect(describeGain(point, SI_FORMATTER)).toBe('+200 g a week');
  });

  test.each([
    ['+999 g', 0.999, SI_FORMATTER],
    ['+1.2 kg', 1.2, SI_FORMATTER],
    ['-2 lb 10 oz', -1.2, US_FORMATTER],
    ['0 g', 0.0002, SI_FORMATTER],
  ])('a weight change reads %s', (expected, changeKg, formatter) => {
    expect(formatter.formatChange('weight', changeKg)).toBe(expected);
  });

  test.each([
    [3, 3.15, '7.4% below birth weight'],
    [10, 3.4, 'At birth weight'],
    [28, 4.25, '25.0% above birth weight'],
    [29, 4.25, undefined],
  ])('on day %i, %d kg against a birth weight of 3.4 kg reads %s', (day, weightKg, expected) => {
    const point = getLastWeight([{ weightKg: 3.4 }, { day, weightKg }]);
    expect(describeBirthWeightChange(point, SI_FORMATTER)).toBe(expected);
  });
});
