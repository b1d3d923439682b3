import { addDays } from '../../src/growth/calendarDate';
import { getCurrentFirstWeeks, summarizeFirstWeeks } from '../../src/growth/firstWeeks';
import { describeFirstWeeks } from '../../src/text/firstWeeksText';
import { createSeries } from '../support/builders';
import { SI_FORMATTER } from '../support/formatters';

/** `weighings` are pairs of day and grams. */
function createNewborn(weighings, baby = {}) {
  return createSeries(
    weighings.map(([day, grams]) => ({ day, weightKg: grams / 1000 })),
    baby,
  );
}

function describeNewborn(weighings, baby = {}) {
  const firstWeeks = summarizeFirstWeeks(createNewborn(weighings, baby));
  return { concern: firstWeeks.concern, ...describeFirstWeeks(firstWeeks, SI_FORMATTER) };
}

const TELL_MIDWIFE = 'Tell your midwife or doctor today.';

test('a loss of 7.4% on day 3 is called usual', () => {
  expect(
    describeNewborn([
      [0, 3400],
      [3, 3150],
    ]),
  ).toMatchObject({
    concern: undefined,
    headline: '7.4% below birth weight on day 3',
    advice: expect.stringContaining('Some loss is usual'),
  });
});

test.each([
  ['10.9% below birth weight on day 3', [0, 3380], [3, 3120]],
  ['11.4% below birth weight on day 4', [1, 3510], [4, 3100]],
])('%s needs a midwife', (headline, ...laterWeighings) => {
  expect(describeNewborn([[0, 3500], ...laterWeighings])).toMatchObject({
    concern: 'largeLoss',
    headline,
    advice: TELL_MIDWIFE,
  });
});

test.each([
  [20, undefined],
  [21, 'lateRegain'],
])('50 g short on day %i gives the concern %s', (day, expected) => {
  expect(
    describeNewborn([
      [0, 3400],
      [day, 3350],
    ]).concern,
  ).toBe(expected);
});

test('a regain names its day, the lowest point and the daily gain', () => {
  expect(
    describeNewborn([
      [0, 3480],
      [4, 3210],
      [12, 3500],
      [15, 3615],
    ]),
  ).toEqual({
    headline: 'Back to birth weight by day 12',
    facts: ['Lowest: 7.8% below, on day 4.', 'From day 12 to day 15: +38 g a day.'],
  });
});

test.each([
  ['below birth weight again', [14, 3700], [19, 3250]],
  ['still above birth weight', [14, 3800], [19, 3600]],
  ['never regained', [6, 3400], [12, 3250]],
])('a loss after the first days is not called usual: %s', (_case, ...laterWeighings) => {
  expect(describeNewborn([[0, 3500], ...laterWeighings]).advice).toMatch(/^Weight usually rises/);
});

test('a baby who had regained birth weight is not "not yet back"', () => {
  expect(
    describeNewborn([
      [0, 3500],
      [17, 3800],
      [24, 3450],
    ]),
  ).toMatchObject({
    headline: '1.4% below birth weight on day 24',
    advice: TELL_MIDWIFE,
  });
});

test('a weight above birth weight before day 5 is no regain', () => {
  expect(
    summarizeFirstWeeks(
      createNewborn([
        [0, 3500],
        [4, 3510],
      ]),
    ).regain,
  ).toBeUndefined();
});

test('no loss of a preterm baby is called usual', () => {
  expect(
    describeNewborn(
      [
        [0, 2400],
        [3, 2300],
      ],
      { gestationWeeks: 35 },
    ).advice,
  ).toBe('Ask the neonatal team or your midwife what to expect.');
});

test.each([
  [3500, 28, true],
  [3500, 29, false],
  [3300, 42, true],
  [3300, 43, false],
])('with %i g on day 10, the summary on day %i is shown: %s', (grams, ageDays, expected) => {
  const series = createNewborn([
    [0, 3400],
    [10, grams],
  ]);
  const today = addDays(series.context.baby.birthDate, ageDays);
  expect(getCurrentFirstWeeks(series, today) !== undefined).toBe(expected);
});
