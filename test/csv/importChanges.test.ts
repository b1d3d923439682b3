import { importMeasurements, undoLastImport } from '../../src/records/importChanges';
import { editMeasurements } from '../../src/records/measurementChanges';
import { getMeasurements } from '../../src/records/records';
import { createBaby, createChangeContext, createRecords } from '../support/builders';

const maya = createBaby();
const leo = createBaby({ name: 'Leo' });
const context = createChangeContext();
const initialRecords = createRecords([
  [maya, [{ weightKg: 3.4 }]],
  [leo, []],
]);
const [stored] = getMeasurements(initialRecords, maya.id);
const NEW_ITEM = { date: '2026-03-16', content: { weightKg: 59, heightCm: 57 } };
const COMPLETING_ITEM = {
  date: stored.date,
  completedId: stored.id,
  content: { headCm: 35, note: 'ward' },
};

const importItem = (item, records = initialRecords, baby = maya) =>
  importMeasurements(records, baby.id, [item], context);
const undoImport = (records) => undoLastImport(records, maya.id, context);
const listMeasurements = (records) => getMeasurements(records, maya.id);

function undoAfterEdit(changes) {
  const records = importItem(NEW_ITEM);
  const { id } = listMeasurements(records)[1];
  return listMeasurements(undoImport(editMeasurements(records, [{ id, ...changes }], context)))[1];
}

test('an import completes a stored measurement', () => {
  expect(listMeasurements(importItem(COMPLETING_ITEM))).toMatchObject([
    { id: stored.id, weightKg: 3.4, headCm: 35, note: 'ward' },
  ]);
});

test('an import never overwrites a stored value', () => {
  const records = importItem({ ...COMPLETING_ITEM, content: { weightKg: 9 } });
  expect(listMeasurements(records)).toEqual([stored]);
});

describe('undo', () => {
  test('removes the imported measurements', () => {
    expect(listMeasurements(undoImport(importItem(NEW_ITEM)))).toEqual([stored]);
  });

  test('removes only the imported fields of a completed measurement', () => {
    expect(listMeasurements(undoImport(importItem(COMPLETING_ITEM)))).toMatchObject([
      { weightKg: 3.4, headCm: undefined, note: undefined },
    ]);
  });

  test('keeps removed values and notes in Recently deleted', () => {
    expect(undoImport(importItem(COMPLETING_ITEM)).recentlyDeleted).toMatchObject([
      { fields: ['headCm'] },
      { fields: ['note'] },
    ]);
  });

  test('keeps a value that was edited since', () => {
    expect(undoAfterEdit({ weightKg: 5.9 })).toMatchObject({ weightKg: 5.9, heightCm: undefined });
  });

  test.each([{ date: '2026-03-17' }, { note: 'clinic' }])(
    'keeps a measurement after the edit %j',
    (changes) => {
      expect(undoAfterEdit(changes)).toMatchObject({ ...NEW_ITEM.content, ...changes });
    },
  );

  test('applies to the last import only', () => {
    const records = importItem(NEW_ITEM, importItem(COMPLETING_ITEM));
    expect(listMeasurements(undoImport(records))).toMatchObject([{ headCm: 35 }]);
  });

  test('remains available after an import for another baby', () => {
    const records = importItem(NEW_ITEM, importItem(NEW_ITEM), leo);
    expect(undoImport(records).measurementsByBaby).toMatchObject({
      [maya.id]: [stored],
      [leo.id]: [NEW_ITEM.content],
    });
  });
});
