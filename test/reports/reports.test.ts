import { createHtmlBody, createPlainBody } from '../../src/reports/mailBody';
import { createReportPage } from '../../src/reports/reportPage';
import { createFileName } from '../../src/reports/reportText';
import { createSeries, createWeighings } from '../support/builders';
import { SI_FORMATTER } from '../support/formatters';

function createInput(specs, babyOverrides = {}) {
  const series = createSeries(specs, babyOverrides);
  return { baby: series.context.baby, series, formatter: SI_FORMATTER, today: '2027-01-08' };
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
  test.each(['P50.0 WHO', '28 days corrected', 'at 31+0 weeks', 'Not medical advice'])(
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

test('the report has four charts even with one measure', () => {
  expect(createReportPage(PRETERM_INPUT).match(/<svg/g)).toHaveLength(4);
});

test('the report charts a toddler’s first two years on WHO as well', () => {
  const page = createReportPage(
    createInput([{ weightKg: 3.3 }, { day: 1000, weightKg: 13 }], { birthDate: '2024-01-01' }),
  );
  expect(page.match(/kg · (WHO|CDC)/g)).toEqual(['kg · CDC', 'kg · WHO']);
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
