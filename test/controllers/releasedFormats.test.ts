import { createControllers } from '../../src/controllers/controllers';
import { openRecords } from '../../src/controllers/storage/openRecords';
import { compareMeasurements } from '../../src/growth/measurementOrder';
import { parseBackup } from '../../src/records/backupFile';
import { getMeasurements, listAllMeasurements } from '../../src/records/records';
import { getFieldStamp } from '../../src/records/stamps';
import { ROOT_KEY } from '../../src/records/storageFormat';
import { SECRET_NAMES } from '../../src/services/secureStorage';
import backupV1 from '../fixtures/backup-v1.json';
import backupV2 from '../fixtures/backup-v2.json';
import storageV1 from '../fixtures/storage-v1.json';
import storageV2 from '../fixtures/storage-v2.json';
import { createFaultyStorage, FAULT_KINDS, flushPromises } from '../support/faultyStorage';
import { createTestServices } from '../support/testServices';

// The fixtures are frozen: a format change adds a migration and a new fixture beside them.
const [zoe, theo] = backupV1.babies;
const VERSION_1_RECORDS = {
  babies: backupV1.babies,
  measurementsByBaby: {
    [zoe.id]: backupV1.measurements.map(({ createdAt, updatedAt, ...fields }) => fields),
    [theo.id]: [],
  },
  reminders: backupV1.reminders,
  settings: backupV1.settings,
};

const createVersion1Values = () => new Map(Object.entries(storageV1));

async function launchApp(services) {
  const controllers = createControllers(services);
  await controllers.lock.loadPasscode();
  await openRecords(controllers);
  await flushPromises();
  return controllers;
}

function migrateMeasurements(measurements) {
  return getMeasurements(
    parseBackup(JSON.stringify({ ...backupV1, measurements })).records,
    zoe.id,
  );
}

describe('version 1 storage', () => {
  test('opens whole', async () => {
    const { store } = await launchApp(createTestServices(createVersion1Values()));
    expect(store.getRecords()).toMatchObject(VERSION_1_RECORDS);
  });

  test('is rewritten as version 2', async () => {
    const values = createVersion1Values();
    await launchApp(createTestServices(values));
    expect(JSON.parse(values.get(ROOT_KEY)).version).toBe(2);
  });

  test.each(SECRET_NAMES)('keeps its %s', async (secretName) => {
    const services = createTestServices(createVersion1Values());
    await services.secureStorage.writeSecret(secretName, 'secret');
    await launchApp(services);
    expect(await services.secureStorage.readSecret(secretName)).toBe('secret');
  });

  test('opens on a full disk', async () => {
    const services = createTestServices(createVersion1Values());
    jest.spyOn(services.storage, 'multiSet').mockRejectedValue(new Error('Disk full'));
    expect((await launchApp(services)).store.getRecords()).toMatchObject(VERSION_1_RECORDS);
  });

  test.each(FAULT_KINDS)(
    'opens whole after each call of its migration fails in turn: %j',
    async (kind) => {
      expect.hasAssertions();
      for (let callIndex = 0; ; callIndex += 1) {
        const values = createVersion1Values();
        const { storage, injectFault, hasFaultOccurred } = createFaultyStorage(values);
        injectFault({ ...kind, callIndex });
        await launchApp({ ...createTestServices(), storage });
        if (!hasFaultOccurred()) break;
        const { store } = await launchApp(createTestServices(values));
        expect(store.getRecords()).toMatchObject(VERSION_1_RECORDS);
      }
    },
  );
});

describe('a version 1 backup', () => {
  const [measurement] = backupV1.measurements;

  test('opens whole', () => {
    expect(parseBackup(JSON.stringify(backupV1)).records).toMatchObject(VERSION_1_RECORDS);
  });

  test('keeps the order of measurements that were imported in one instant', () => {
    const weights = [5, 3, 8, 4, 7, 6];
    const migrated = migrateMeasurements(
      weights.map((weightKg) => ({ ...measurement, id: crypto.randomUUID(), weightKg })),
    );
    expect([...migrated].sort(compareMeasurements).map(({ weightKg }) => weightKg)).toEqual(
      weights,
    );
  });

  test('dates the values of an edited measurement by that edit', () => {
    const updatedAt = '2026-06-01T00:00:00.000Z';
    const [migrated] = migrateMeasurements([{ ...measurement, updatedAt }]);
    expect(getFieldStamp(migrated, 'weightKg')).toBe(updatedAt);
  });
});

describe('version 2', () => {
  const { version, exportedAt, phoneId, ...expectedContent } = backupV2;
  const getContent = (records) => ({ ...records, measurements: listAllMeasurements(records) });

  test('storage opens whole', async () => {
    const { store } = await launchApp(createTestServices(new Map(Object.entries(storageV2))));
    expect(getContent(store.getRecords())).toMatchObject({
      ...expectedContent,
      lastImport: [{ fields: expect.arrayContaining(['heightCm']) }],
    });
  });

  test('a backup opens whole', () => {
    expect(getContent(parseBackup(JSON.stringify(backupV2)).records)).toMatchObject(
      expectedContent,
    );
  });
});
