import { createHtmlBody, createPlainBody } from '../../src/reports/mailBody';
import { createReportPage } from '../../src/reports/reportPage';
import { createFileName } from '../../src/reports/reportText';
import { createSeries, createWeighings } from '../support/builders';
import { SI_FORMATTER, US_FORMATTER } from '../support/formatters';

function createInput(specs, babyOverrides = {}) {
  const series = createSeries(specs, babyOverrides);
  const formatter = SI_FORMATTER.withOptions({ preciseWeights: true });
  return { baby: series.context.baby, series, formatter, today: '2027-01-08' };
}

const PRETERM_INPUT = createInput([{ day: 91, weightKg: 4.367 }], {
  sex: 'male',
  gestationWeeks: 31,
});

describe.each([
  ['the HTML mail', createHtmlBody],
  ['the plain mail', createPlainBody],
  ['the report', createReportPage],
])('%s', (_name, createText) => {
  test.each(['P50.0 WHO', '28 days corrected', '31+0 weeks', 'Not medical advice'])(
    'says "%s"',
    (expected) => {
      expect(createText(PRETERM_INPUT)).toContain(expected);
    },
  );
});

test.each([createHtmlBody, createReportPage])('%p escapes names and notes', (createText) => {
  const input = createInput([{ weightKg: 3, note: '<img src=x>' }], { name: '</title><script>' });
  expect(createText(input)).not.toMatch(/<script|<img/);
});

describe('the report', () => {
  const listPageTexts = (input) =>
    createReportPage(input)
      .split('<section>')
      .slice(1)
      .map((page) => page.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' '));
  const infantInput = createInput(
    [
      { weightKg: 1.6, heightCm: 41 },
      { day: 63, weightKg: 3.346 },
      { day: 91, weightKg: 4.367 },
    ],
    { sex: 'male', gestationWeeks: 31, birthDate: '2026-10-01' },
  );

  test.each([
    'Birth date Oct 1, 2026',
    'Gestation at birth 31+0 weeks',
    'Due date Dec 3, 2026',
    'Birth weight 1.6 kg Birth length 41.0 cm',
    '4.367 kg P50.0 WHO 0.00 Dec 31, 2026',
    '+255 g a week since Dec 3, 2026',
    'Following his curve',
    'Last 28 days: normal',
  ])('says "%s" on page one', (expected) => {
    expect(listPageTexts(infantInput)[0]).toContain(expected);
  });

  test.each(['2026-12-20', '2026-10-01'])(
    'states the loss and the regain of a baby born %s',
    (birthDate) => {
      const specs = [{ weightKg: 3.5 }, { day: 4, weightKg: 3.08 }, { day: 15, weightKg: 3.55 }];
      const [page] = listPageTexts(createInput(specs, { birthDate }));
      expect(page).toContain('12.0% below');
      expect(page).toContain('Back to birth weight by day 15');
    },
  );

  test('gives metric values to a family that uses US units', () => {
    expect(listPageTexts({ ...infantInput, formatter: US_FORMATTER })[0]).toContain(
      '4.4 kg 9 lb 10 oz',
    );
  });

  test('draws only the charts that have data', () => {
    const input = createInput([{ day: 5000, heightCm: 160 }], { birthDate: '2013-01-01' });
    expect(createReportPage(input).match(/<svg/g)).toHaveLength(1);
  });

  test('has a weight-for-length chart', () => {
    expect(
      listPageTexts(createInput([{ day: 274, weightKg: 8.1, heightCm: 71.5 }])).join(),
    ).toContain('Weight-for-length Girls’ curves: WHO');
  });

  test('has the name, birth date and page number on every page', () => {
    const pages = listPageTexts(createInput(createWeighings(100)));
    expect(pages).toEqual(
      pages.map((_, index) =>
        expect.stringContaining(`Maya, born Jan 15, 2026 Page ${index + 1} of ${pages.length}`),
      ),
    );
  });

  test('stops at the latest 500 entries and says so', () => {
    const page = createReportPage(createInput(createWeighings(1200)));
    expect(page.match(/<tbody/g)).toHaveLength(500);
    expect(page).toContain('The latest 500 of 1,200 entries');
  });
});

test('a long mail lists only the latest 100 entries', () => {
  expect(createPlainBody(createInput(createWeighings(150))).match(/Weight:/g)).toHaveLength(100);
});

test.each([
  ['Zoë 李', 'Zoë-李-growth-2027-01-08.csv'],
  ['../a\\b:%20#?', 'a-b-20-growth-2027-01-08.csv'],
  ['👶', 'growth-2027-01-08.csv'],
])('the name %s gives the file %s', (name, expected) => {
  expect(createFileName(createInput([], { name }), 'csv')).toBe(expected);
});
