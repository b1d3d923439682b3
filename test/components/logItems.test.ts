import { getItemKey, listItemsByDate } from '../../src/screens/Logs/logItems';
import { createSeries } from '../support/builders';

const listHeadings = (dates) =>
  listItemsByDate(createSeries(dates.map((date) => ({ date, weightKg: 8 }))))
    .filter(({ type }) => type !== 'measurement')
    .map(getItemKey);

test('a sparse year gets one heading, and a dense one a heading a month', () => {
  expect(
    listHeadings(['2026-01-15', '2026-01-25', '2026-02-05', '2027-03-01', '2027-09-01']),
  ).toEqual(['2027', '2026-02', '2026-01']);
});

test('the first measurement of a year continues a dense log', () => {
  expect(listHeadings(['2026-12-28', '2027-01-04'])).toEqual(['2027-01', '2026-12']);
});
