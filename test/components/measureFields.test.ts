import * as fc from 'fast-check';
import {
  createFieldDraft,
  editFieldDraft,
  toggleFieldUnits,
  toggleFraction,
} from '../../src/components/measureFields/fieldDraft';
import { describeEquivalent, parseField } from '../../src/components/measureFields/fieldParsing';
import { parseNumber } from '../../src/growth/parseNumber';
import { PROPERTY_OPTIONS } from '../support/builders';
import { SI_FORMATTER, US_FORMATTER } from '../support/formatters';

const createDraft = (measure, units, text, ouncesText = '') => ({
  measure,
  units,
  text,
  ouncesText,
});
const parseDraft = (...draftArguments) => parseField(createDraft(...draftArguments), SI_FORMATTER);

test.each([
  ['weight', 'SI', '4,35', 4.35],
  ['weight', 'SI', ' 4.35 ', 4.35],
  ['weight', 'SI', '٤٫٣٥', 4.35],
  ['weight', 'SI', ',9', 0.9],
  ['height', 'US', '20 1/4', 51.435],
  ['height', 'US', '20¼', 51.435],
])('%s in %s typed as "%s" is stored as %d', (measure, units, text, expected) => {
  expect(parseDraft(measure, units, text)).toEqual({ value: expected });
});

test.each(['4.3.5', '4,3,5', '4 35', '4kg', '-4', '1e1', '0x10', '.', '201/4', '20.5¼', '1/0'])(
  '"%s" is unreadable',
  (text) => expect(parseNumber(text)).toBeUndefined(),
);

test('decimal pounds are echoed as pounds and ounces', () => {
  const draft = createDraft('weight', 'US', '7.5');
  expect(describeEquivalent(draft, parseField(draft, US_FORMATTER).value, US_FORMATTER)).toBe(
    '= 7 lb 8 oz',
  );
});

test.each([
  ['7', '16', 'Ounces must be less than 16.'],
  ['7.5', '3', 'With ounces, pounds must be a whole number.'],
  ['400', '', 'Weight must be between 0 lb 11 oz and 330 lb 11 oz.'],
])('%s lb %s oz is rejected', (pounds, ounces, expected) => {
  expect(parseDraft('weight', 'US', pounds, ounces).error.message).toBe(expected);
});

test.each(['weight', 'height', 'head'])(
  'both US limits in the %s range message are accepted',
  (measure) => {
    const { message } = parseDraft(measure, 'US', '999').error;
    const limits = [...message.matchAll(/([\d.]+) (?:in|lb (\d+) oz)/g)];
    const errors = limits.map(
      ([, text, ouncesText]) => parseDraft(measure, 'US', text, ouncesText).error,
    );
    expect(errors).toStrictEqual([undefined, undefined]);
  },
);

test('an unedited value survives any display unit exactly', () => {
  fc.assert(
    fc.property(fc.double({ min: 0.3, max: 150, noNaN: true }), (weightKg) => {
      const draft = toggleFieldUnits(
        createFieldDraft('weight', 'SI', weightKg, '.'),
        weightKg,
        '.',
      );
      expect(parseField(draft, US_FORMATTER).value).toBe(weightKg);
    }),
    PROPERTY_OPTIONS,
  );
});

test('pounds and ounces reopen as they were typed', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 329 }), fc.nat(159), (pounds, tenths) => {
      const texts = { text: String(pounds), ouncesText: String(tenths / 10) };
      const { value } = parseDraft('weight', 'US', texts.text, texts.ouncesText);
      expect(createFieldDraft('weight', 'US', value, '.')).toMatchObject(texts);
    }),
    PROPERTY_OPTIONS,
  );
});

test('switching the unit converts a stored value', () => {
  expect(toggleFieldUnits(createFieldDraft('height', 'SI', 51.435, '.'), 51.435, '.').text).toBe(
    '20.25',
  );
});

test('switching the unit keeps typed digits', () => {
  const draft = editFieldDraft(createFieldDraft('height', 'SI', 50, '.'), { text: '21' });
  expect(toggleFieldUnits(draft, 21, '.')).toMatchObject({ units: 'US', text: '21' });
});

test.each([
  ['20', '20¼'],
  ['20½', '20¼'],
  ['20.5', '20¼'],
  ['20 3/4', '20¼'],
  ['20¼', '20'],
])('the ¼ key turns "%s" into "%s"', (text, expected) => {
  expect(toggleFraction(createDraft('height', 'US', text), '¼').text).toBe(expected);
});

test.each([
  ['weight', ['0.29', '0.3', '150', '150.1']],
  ['height', ['29.9', '30', '200', '200.1']],
  ['head', ['19.9', '20', '65', '65.1']],
])('the %s range accepts only the inner two of %j', (measure, texts) => {
  const acceptedTexts = texts.filter((text) => !parseDraft(measure, 'SI', text).error);
  expect(acceptedTexts).toEqual(texts.slice(1, 3));
});

test.each([
  ['3450', false, 3.45],
  ['30000', false, 30],
  ['30001', false, undefined],
  ['720', false, undefined],
  ['720', true, 0.72],
  ['3.2', false, 3.2],
])(
  '"%s" typed as kg (before the due date: %s) is read as %s kg',
  (text, isBeforeDueDate, expected) => {
    expect(parseField(createDraft('weight', 'SI', text), SI_FORMATTER, isBeforeDueDate).value).toBe(
      expected,
    );
  },
);

test('the first three digits of a weight in grams are no error yet', () => {
  expect(parseDraft('weight', 'SI', '314').error.isIncomplete).toBe(true);
});

test('switching the unit converts pounds with ounces', () => {
  const draft = createDraft('weight', 'US', '7', '9');
  expect(toggleFieldUnits(draft, parseField(draft, US_FORMATTER).value, '.').text).toBe('3.43');
});
