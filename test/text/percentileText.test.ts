import { explainPoint } from '../../src/text/percentileText';
import { listSeriesStandardNotes } from '../../src/text/standardText';
import { createSeries, getMedian } from '../support/builders';
import { SI_FORMATTER } from '../support/formatters';

const PRETERM = { gestationWeeks: 31 };

const explainLatest = (indicator, ...seriesArguments) =>
  explainPoint(createSeries(...seriesArguments).points[indicator].at(-1), SI_FORMATTER);
const createMedianWeighings = (days, correctionDays = 0) =>
  days.map((day) => ({
    day,
    weightKg: getMedian('WHO', 'weight', 'female', day - correctionDays),
  }));

test('a percentile is stated as a share of peers', () => {
  expect(explainLatest('weight', [{ day: 274, weightKg: 8.1 }], { sex: 'male' }).summary).toBe(
    'Heavier than about 19 of 100 boys his age.',
  );
});

test('the gestational age is given before the due date', () => {
  expect(explainLatest('weight', [{ day: 21, weightKg: 2 }], PRETERM).facts).toContainEqual({
    label: 'Age used',
    text: '34+0 weeks gestation',
  });
});

test('the preterm standard comes with its caveats', () => {
  expect(explainLatest('weight', [{ day: 21, weightKg: 2 }], PRETERM).notes).toEqual([
    'A neonatal unit’s chart may differ. WHO takes over on the due date.',
  ]);
});

test('a preterm birth weight says why it has no percentile', () => {
  expect(explainLatest('weight', [{ weightKg: 1.6 }], PRETERM).summary).toContain(
    'growth after birth',
  );
});

test('BMI comes with weight-for-length', () => {
  const weightKg = getMedian('WHO', 'weightForLength', 'female', 70);
  expect(explainLatest('bmi', [{ day: 274, weightKg, heightCm: 70 }]).facts).toContainEqual({
    label: 'Weight-for-length',
    text: 'P50.0 WHO',
  });
});

describe('a change of scoring since the entry before', () => {
  test('is named for a steady 30-week girl who turns two', () => {
    const { transition } = explainLatest('weight', createMedianWeighings([700, 735], 70), {
      gestationWeeks: 30,
    });
    expect(transition).toMatch(
      /CDC has taken over from WHO and age is no longer corrected.*would be P50\.0/,
    );
  });

  test('is named where only the correction ends', () => {
    expect(
      explainLatest('weight', createMedianWeighings([700, 735], 63), PRETERM, 'WHO').transition,
    ).toMatch(/^Age was corrected/);
  });

  test('is absent on one standard and one kind of age', () => {
    expect(explainLatest('weight', createMedianWeighings([740, 800])).transition).toBeUndefined();
  });
});

test.each([
  ['auto', {}, [{ weightKg: 3 }, { day: 900, weightKg: 13 }], ['Percentiles: WHO, CDC']],
  ['auto', PRETERM, [{ weightKg: 1.6 }, { day: 90, weightKg: 4 }], ['Percentiles: WHO']],
  [
    'auto',
    { gestationWeeks: 25 },
    [{ day: 3, weightKg: 0.7 }],
    ['INTERGROWTH-21st starts at 27 weeks of gestation'],
  ],
  ['CDC', {}, [{ weightKg: 3 }], ['CDC starts at 2 years']],
  [
    'CDC',
    {},
    [{ day: 1461, weightKg: 16, headCm: 50 }],
    ['Percentiles: CDC', 'CDC ends at 3 years for head size'],
  ],
  ['WHO', {}, [{ day: 2000, weightKg: 20, heightCm: 112 }], ['WHO ends at 5 years']],
  ['WHO+2007', {}, [{ day: 4000, weightKg: 35 }], ['WHO 2007 ends at 10 years for weight']],
])('on %s, a baby %j with the log %j gets the notes %j', (choice, baby, specs, expected) => {
  expect(listSeriesStandardNotes(createSeries(specs, baby, choice))).toEqual(expected);
});
