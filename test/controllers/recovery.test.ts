import { serializeRecords } from '../../dev/samples/serializeRecords';
import { createControllers } from '../../src/controllers/controllers';
import { findRecoverableRecords } from '../../src/controllers/storage/recovery';
import { deleteMeasurements } from '../../src/records/measurementChanges';
import { countMeasurements, findMeasurement, getMeasurements } from '../../src/records/records';
import { ROOT_KEY } from '../../src/records/storageFormat';
import {
  createBaby,
  createRecords,
  createReminder,
  createWeighingChange,
  createWeighings,
} from '../support/builders';
import { flushPromises } from '../support/faultyStorage';
import { createTestServices } from '../support/testServices';

const baby = createBaby();
const storedRecords = createRecords([[baby, createWeighings(10, 'Says {"id":"x"} and }')]], {
  reminders: [createReminder(baby)],
  units: 'US',
});

let values, services, store, snapshots;

function damageValue(marker, changeText) {
  const [key, text] = [...values].find(([, value]) => value.includes(marker));
  values.set(key, changeText(text));
}

const corruptOneDate = () =>
  damageValue('weightKg', (text) => text.replace('"2026-01-18"', '"2026-13-45"'));
const findRecoverable = () => findRecoverableRecords(services.storage, snapshots);

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  values = await serializeRecords(storedRecords);
  services = createTestServices(values);
  ({ store, snapshots } = createControllers(services));
  await store.loadRecords();
});

afterEach(() => jest.useRealTimers());

describe('without a snapshot', () => {
  test.each([
    ['one bad date', corruptOneDate],
    ['a chunk that is cut off', () => damageValue('weightKg', (text) => text.slice(0, -20))],
  ])('%s costs one measurement', async (_damage, damageStorage) => {
    damageStorage();
    const { records, lostCount } = await findRecoverable();
    expect([countMeasurements(records), lostCount]).toEqual([9, 1]);
  });

  test('a lost root costs nothing', async () => {
    values.delete(ROOT_KEY);
    expect((await findRecoverable()).records).toEqual(storedRecords);
  });

  test('an index that is cut off costs no measurement', async () => {
    damageValue('babies', (text) => text.slice(0, -20));
    expect((await findRecoverable()).records.measurementsByBaby).toEqual(
      storedRecords.measurementsByBaby,
    );
  });
});

test('readable measurements are added to the newest snapshot', async () => {
  const addWeighing = () => store.commitChange(createWeighingChange(baby));
  await addWeighing();
  await snapshots.takeDueSnapshot();
  await addWeighing();
  await flushPromises();
  corruptOneDate();
  expect((await findRecoverable()).records).toEqual(store.getRecords());
});

test('a measurement deleted after the newest snapshot stays deleted', async () => {
  const [{ id }] = getMeasurements(storedRecords, baby.id);
  await store.commitChange(createWeighingChange(baby));
  await snapshots.takeDueSnapshot();
  await store.commitChange((records, context) => deleteMeasurements(records, [id], context));
  await flushPromises();
  values.delete(ROOT_KEY);
  expect(findMeasurement((await findRecoverable()).records, id)).toBeUndefined();
});
