import { getMeasurements } from '../../src/records/records';
import {
  createBabyDraft,
  getDraftTheme,
  validateBabyDraft,
} from '../../src/screens/BabyEditor/babyDraft';
import { createBaby, createRecords } from '../support/builders';
import { SI_FORMATTER } from '../support/formatters';

const baby = createBaby();
const records = createRecords([[baby, [{ weightKg: 3 }, { day: 5, weightKg: 3.1 }]]]);

function validateDraft(changes) {
  const context = {
    today: '2027-01-08',
    formatter: SI_FORMATTER,
    storedBaby: baby,
    measurements: getMeasurements(records, baby.id),
  };
  return validateBabyDraft({ ...createBabyDraft(baby), ...changes }, context);
}

test('a birth date past another measurement is blocked, naming that measurement’s date', () => {
  expect(validateDraft({ birthDate: '2026-01-21' }).errors.birthDate).toContain('Jan 20, 2026');
});

test.each([
  ['name', { name: '  ' }],
  ['name', { name: 'x'.repeat(41) }],
  ['sex', { sex: undefined }],
  ['birthDate', { birthDate: '2027-01-09' }],
  ['gestationWeeks', { gestationWeeksText: '21' }],
  ['gestationWeeks', { gestationWeeksText: '31.5' }],
  ['gestationWeeks', { gestationWeeksText: '31w' }],
  ['gestationWeeks', { gestationDaysText: '3' }],
  ['gestationDays', { gestationWeeksText: '31', gestationDaysText: '7' }],
])('%s is reported for %j', (field, changes) => {
  expect(validateDraft(changes)).toEqual({ errors: { [field]: expect.any(String) } });
});

test('the theme defaults from the sex', () => {
  expect(validateDraft({ sex: 'male', theme: undefined }).details.theme).toBe('blue');
});

test.each([
  ['pink', 'blue'],
  ['blue', 'blue'],
])('a girl stored in %s is %s once corrected to a boy', (theme, expected) => {
  expect(getDraftTheme({ ...createBabyDraft({ ...baby, theme }), sex: 'male' })).toBe(expected);
});
