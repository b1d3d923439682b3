import { deleteBaby, saveBaby } from '../../src/records/babyChanges';
import { saveMeasurement } from '../../src/records/measurementChanges';
import { EMPTY_RECORDS, getMeasurements } from '../../src/records/records';
import { createBabyDraft, validateBabyDraft } from '../../src/screens/BabyEditor/babyDraft';
import {
  createBaby,
  createMeasurement,
  createRecords,
  createReminder,
  createWeighings,
  SI_FORMATTER,
} from '../support/builders';

const baby = createBaby();
const records = createRecords([[baby, [{ weightKg: 3 }, { day: 5, weightKg: 3.1 }]]], {
  reminders: [createReminder(baby)],
});

function validateDraft(changes) {
  const context = {
    today: '2027-01-08',
    formatter: SI_FORMATTER,
    storedBaby: baby,
    measurements: getMeasurements(records, baby.id),
  };
  return validateBabyDraft({ ...createBabyDraft(baby), ...changes }, context);
}

test('a corrected birth date moves the birth entry', () => {
  const changed = saveBaby(records, { ...baby, birthDate: '2026-01-17' });
  expect(getMeasurements(changed, baby.id).map(({ date }) => date)).toEqual([
    '2026-01-17',
    '2026-01-20',
  ]);
});

describe('with a second entry on the birth date', () => {
  const sameDayRecords = createRecords([[baby, [{ weightKg: 3.3 }, { weightKg: 3.9 }]]]);
  const [, secondMeasurement] = getMeasurements(sameDayRecords, baby.id);
  const correctBirthDate = (storedRecords, chosenIds) =>
    getMeasurements(
      saveBaby(storedRecords, { ...baby, birthDate: '2025-12-20' }, chosenIds),
      baby.id,
    ).map(({ date }) => date);

  test('a corrected birth date leaves that entry on its date', () => {
    expect(correctBirthDate(sameDayRecords, [])).toEqual(['2025-12-20', '2026-01-15']);
  });

  test('the parent can move that entry too', () => {
    expect(correctBirthDate(sameDayRecords, [secondMeasurement.id])).toEqual([
      '2025-12-20',
      '2025-12-20',
    ]);
  });

  test('an entry logged for "today" is no birth entry, even as the first', () => {
    const createdAt = new Date(2026, 0, 15, 12).toISOString();
    expect(correctBirthDate(createRecords([[baby, [{ weightKg: 3.9, createdAt }]]]), [])).toEqual([
      '2026-01-15',
    ]);
  });
});

test('a birth date past another entry is blocked, naming that entry’s date', () => {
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

test('deleting a baby deletes its entries and reminders', () => {
  expect(deleteBaby(records, baby.id)).toEqual(EMPTY_RECORDS);
});

test('moving an entry removes it from the previous baby', () => {
  const twin = createBaby();
  const movedMeasurement = { ...getMeasurements(records, baby.id)[0], babyId: twin.id };
  const changed = saveMeasurement(saveBaby(records, twin), movedMeasurement, baby.id);
  expect(changed.measurementsByBaby).toEqual({
    [baby.id]: getMeasurements(records, baby.id).slice(1),
    [twin.id]: [movedMeasurement],
  });
});

test('an entry for a deleted baby is refused', () => {
  expect(() => saveMeasurement(EMPTY_RECORDS, createMeasurement(baby, { weightKg: 3 }))).toThrow(
    'deleted',
  );
});

test('the 51st baby is refused', () => {
  const fullRecords = createRecords(Array.from({ length: 50 }, () => [createBaby(), []]));
  expect(() => saveBaby(fullRecords, baby)).toThrow('up to 50 babies');
});

test('the 20,001st entry is refused', () => {
  const fullRecords = createRecords([[baby, createWeighings(20_000)]]);
  expect(() => saveMeasurement(fullRecords, createMeasurement(baby, { weightKg: 3 }))).toThrow(
    'up to 20,000 entries',
  );
});
