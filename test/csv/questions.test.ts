import { LEO, MAYA, planCsv, readCsvLines } from '../support/planCsv';

const LEO_ROWS = 'Name,Date,kg\nLeo,2026-03-04,5';
const DATES_WITH_TYPO = 'Date,kg\n2/3/2026,4\n3/4/2026,5\n4/5/2026,6\n15/6/2026,7';
const POUNDS_AND_OUNCES = 'Date,Weight (lbs)\n2026-01-15,7.8\n2026-01-25,7.10';

test.each([
  ['dateOrder', 'Date,kg\n03/04/2026,5'],
  ['dateOrder', 'Date,kg\n03/04/2026,5\n13/04/2026,5\n04/14/2026,5'],
  ['dateOrder', DATES_WITH_TYPO],
  ['dateColumn', 'Booked,Seen,kg\n2026-03-01,2026-03-04,5\n2026-04-01,2026-04-04,6'],
  ['dateColumn', 'Date,kg,Vaccinated,cm\n2026-03-01,5,2026-03-04,56'],
  ['dateOrder', 'Date,kg\n26-01-20,3.4\n26-02-25,4.6'],
  ['source', 'Date,Type,Value\n2026-02-01,Weight rank,4'],
  ['babyName', 'child_id,Date,kg\n1,2026-03-04,5\n2,2026-03-04,6'],
  ['babyName', 'Date,,kg\n2026-03-04,Ava,5\n2026-03-04,Mia,6'],
  ['babyName', 'Date,kg\nAva,\n2026-03-04,5\nMia,\n2026-03-04,6'],
  ['ageUnit', 'Age,kg\n0,3.4\n2,5'],
  ['unit', 'Date,Weight\n2026-01-15,4.7'],
  ['poundNotation', POUNDS_AND_OUNCES],
  ['poundNotation', 'Date,Weight (lb/oz)\n2026-01-15,7.8'],
  ['source', 'Date,Ava weight (kg),Mia weight (kg)\n2026-03-04,,5\n2026-03-05,6,'],
  ['source', 'Date,kg,,Date,kg\n2026-03-04,5,,2026-03-05,6'],
  ['babyName', 'Baby,Date,kg\nAva,2026-03-04,5\nMia,2026-03-04,6'],
  ['targetBaby', LEO_ROWS],
  ['targetBaby', 'Date,Leo weight (kg)\n2026-03-04,5'],
  ['targetBaby', 'Name,Date,kg\nRobin,2026-03-04,5'],
  ['targetBaby', 'Leo’s growth\nDate,kg\n2026-03-04,5'],
])('only %s is left open by %j', async (kind, text) => {
  const { questions } = await planCsv(text);
  expect(questions.filter(({ answer }) => !answer)).toMatchObject([{ topic: { kind } }]);
});

test('nothing is planned while a question is open', async () => {
  expect(await readCsvLines(LEO_ROWS)).toEqual([]);
});

test.each([
  'Name,Date,kg\nMaya Smith,2026-03-04,5',
  'Who,Date,kg\nMidwife,2026-03-04,5\nMum,2026-03-05,5.1',
  'Name,Date,kg\nMaya,2026-03-04,5\nTotal,,5',
  'Date,Weight (kg),Weight (lb)\n2026-03-04,3.22,7.10',
])('nothing is asked of %j', async (text) => {
  expect((await planCsv(text)).questions).toEqual([]);
});

describe('a file of another baby', () => {
  test('offers the baby of that name first', async () => {
    expect((await planCsv(LEO_ROWS)).questions[0].options).toMatchObject([
      { value: LEO.id },
      { value: MAYA.id },
    ]);
  });

  test('is compared with the log that it goes into', async () => {
    const measurements = [{ date: '2026-03-04', weightKg: 5 }];
    expect(
      await planCsv(LEO_ROWS, { measurements, answers: { targetBaby: LEO.id } }),
    ).toMatchObject({ baby: LEO, items: [{ content: { weightKg: 5 } }] });
  });

  test.each(['Leo-growth-2027-01-08.csv', 'Robin-growth-2027-01-08 (1).csv', 'leo_weights.csv'])(
    'is recognized by the name %s',
    async (fileName) => {
      const { questions } = await planCsv('Date,kg\n2026-03-04,5', { fileName });
      expect(questions).toMatchObject([{ id: 'targetBaby', answer: undefined }]);
    },
  );
});

test.each([
  ['a column', 'Who,Date,kg\nMAYA,2026-03-04,5\nLeo,2026-03-04,6\nMaya,2026-03-05,5.1'],
  ['headings', 'Date,kg\nMaya,\n2026-03-04,5\n2026-03-05,5.1\nLeo,\n2026-03-04,6'],
])(
  'with several names in %s, the rows of the open log are preselected',
  async (_description, text) => {
    expect(await readCsvLines(text)).toEqual(['2026-03-04,,5.0000,', '2026-03-05,,5.1000,']);
  },
);

test('an inferred date order can be switched', async () => {
  const { items } = await planCsv('Date,kg\n03/04/2026,5\n20/04/2026,6', {
    answers: { dateOrder: 'monthFirst' },
  });
  expect(items[0].date).toBe('2026-03-04');
});

test('a date that contradicts the chosen order is flagged', async () => {
  const { items } = await planCsv(DATES_WITH_TYPO, { answers: { dateOrder: 'monthFirst' } });
  expect(items.filter(({ row }) => row.isOrderSwapped)).toMatchObject([{ date: '2026-06-15' }]);
});

test('7.10 in pounds and ounces is 7 lb 10 oz', async () => {
  const lines = await readCsvLines(POUNDS_AND_OUNCES, {
    answers: { 'poundNotation:1': 'poundsAndOunces' },
  });
  expect(lines).toEqual(['2026-01-15,,3.4019,', '2026-01-25,,3.4586,']);
});

test('the pound notation is offered even where decimals are clear', async () => {
  const { questions } = await planCsv('Date,Weight (lbs)\n2026-01-15,7.25');
  expect(questions).toMatchObject([{ topic: { kind: 'poundNotation' }, answer: 'decimalPounds' }]);
});

test.each([
  'Date,kg\nMaya:\n2026-03-04,5\nLeo:\n2026-03-04,6',
  'Date,kg\nMaya (twin 1)\n2026-03-04,5\nLeo (twin 2)\n2026-03-04,6',
  'Date,kg\nMaya\n2026-03-04,5\nTom\n2026-03-09,6',
  'Date,kg\nMaya\nMarch\n2026-03-04,5\nLeo\nMarch\n2026-03-04,6',
  'Date,kg,Notes\n2026-03-04,5,Maya after feed\n2026-03-04,6,Leo',
])('another child’s row is left out of %j', async (text) => {
  expect((await planCsv(text)).items).toMatchObject([{ content: { weightKg: 5 } }]);
});

test('a column that only the other twin has is asked about', async () => {
  const { questions } = await planCsv(
    'Date,Maya weight (kg),Leo weight (kg),Leo length (cm)\n2026-03-04,5,6,58',
  );
  expect(questions.map(({ id }) => id)).toEqual(['source:weight', 'source:height']);
});

test('names in a row above the headers label the columns', async () => {
  const { questions } = await planCsv(',Maya,Leo\nDate,Weight (kg),Weight (kg)\n2026-03-04,5,6');
  expect(questions).toMatchObject([
    { options: [{ text: 'Maya Weight (kg)' }, { text: 'Leo Weight (kg)' }, {}, {}] },
  ]);
});
