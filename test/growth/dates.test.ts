import * as fc from 'fast-check';
import {
  addDays,
  countDaysBetween,
  isCalendarDate,
  toCalendarDate,
  toLocalNoon,
} from '../../src/growth/calendarDate';
import { formatAge, formatCorrectedAge } from '../../src/text/ageText';
import { createBaby, PROPERTY_OPTIONS, TIME_ZONES } from '../support/builders';
import { SI_FORMATTER } from '../support/formatters';

test('21:00 in Los Angeles is still the local date', () => {
  setTimeZone('America/Los_Angeles');
  expect(toCalendarDate(new Date('2026-03-11T04:00:00Z'))).toBe('2026-03-10');
});

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test('a clock change does not alter a day count', () => {
    expect(countDaysBetween('2026-03-01', '2026-03-15')).toBe(14);
  });

  test('a stored date is displayed as the same day', () => {
    expect(SI_FORMATTER.formatDate('2026-05-01')).toBe('May 1, 2026');
  });

  test('a date survives the round trip through a picker', () => {
    expect(toCalendarDate(toLocalNoon('2026-09-06'))).toBe('2026-09-06');
  });

  test('addDays and countDaysBetween are inverses', () => {
    fc.assert(
      fc.property(fc.integer({ min: -4000, max: 4000 }), (dayCount) => {
        expect(countDaysBetween('2026-03-01', addDays('2026-03-01', dayCount))).toBe(dayCount);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test.each(['2026-02-30', '2025-02-29', '2026-13-01', '2026-1-5', '0026-01-05', '2026-01-05T00:00'])(
  '%s is not a calendar date',
  (text) => expect(isCalendarDate(text)).toBe(false),
);

test.each([
  ['2026-01-15', '2026-01-16', '1 day'],
  ['2026-01-15', '2026-01-20', '5 days'],
  ['2026-01-15', '2026-03-05', '7 weeks'],
  ['2026-01-15', '2026-06-29', '5 months 2 weeks'],
  ['2026-01-15', '2026-07-14', '5 months 3 weeks'],
  ['2025-08-31', '2026-02-28', '6 months'],
  ['2026-01-15', '2027-07-20', '18 months'],
  ['2024-02-29', '2026-02-28', '2 years'],
  ['2026-01-15', '2029-03-15', '3 years 2 months'],
  ['2026-01-15', '2026-01-14', '0 days'],
])('born %s, the age on %s is %s', (birthDate, date, expected) => {
  expect(formatAge(birthDate, date)).toBe(expected);
});

test.each([
  [21, '34+0 weeks gestation'],
  [91, '28 days corrected'],
  [730, '21 months corrected'],
  [731, undefined],
])('born at 31 weeks, day %i is labelled %s', (day, expected) => {
  const baby = createBaby({ gestationWeeks: 31 });
  expect(formatCorrectedAge(baby, addDays(baby.birthDate, day))).toBe(expected);
});
