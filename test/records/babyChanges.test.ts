import { deleteBaby, editBaby } from '../../src/records/babyChanges';
import { deleteMeasurements } from '../../src/records/measurementChanges';
import { EMPTY_RECORDS, getMeasurements } from '../../src/records/records';
import {
  createBaby,
  createChangeContext,
  createRecords,
  createReminder,
  createWeighings,
} from '../support/builders';

const baby = createBaby();
const context = createChangeContext();

function correctBirthDate(records, chosenIds = []) {
  const changed = editBaby(records, { id: baby.id, birthDate: '2025-12-20' }, chosenIds, context);
  return getMeasurements(changed, baby.id).map(({ date }) => date);
}

describe('a corrected birth date', () => {
  const records = createRecords([[baby, [{ weightKg: 3.3 }, { weightKg: 3.9 }]]]);

  test('moves the birth measurement and leaves another of that date', () => {
    expect(correctBirthDate(records)).toEqual(['2025-12-20', '2026-01-15']);
  });

  test('also moves a measurement that the parent chooses', () => {
    const [, { id }] = getMeasurements(records, baby.id);
    expect(correctBirthDate(records, [id])).toEqual(['2025-12-20', '2025-12-20']);
  });

  test('leaves a first measurement that was logged for "today"', () => {
    const createdAt = new Date(2026, 0, 15, 12).toISOString();
    expect(correctBirthDate(createRecords([[baby, [{ weightKg: 3.9, createdAt }]]]))).toEqual([
      '2026-01-15',
    ]);
  });
});

test('an edit stamps only the fields that differ', () => {
  const { babies } = editBaby(createRecords([[baby, []]]), { ...baby, name: 'Mia' }, [], context);
  expect(babies[0].stamps).toEqual({ name: context.now });
});

test('deleting a baby leaves only ids and times', () => {
  const records = createRecords([[baby, createWeighings(2)]], {
    reminders: [createReminder(baby)],
  });
  const [{ id }] = getMeasurements(records, baby.id);
  expect(deleteBaby(deleteMeasurements(records, [id], context), baby.id, context)).toEqual({
    ...EMPTY_RECORDS,
    measurementTombstones: [{ id, deletedAt: context.now }],
    babyTombstones: [{ id: baby.id, deletedAt: context.now }],
  });
});
