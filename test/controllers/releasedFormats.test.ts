import { readStoredRecords } from '../../src/controllers/storage/readStoredRecords';
import { parseBackup } from '../../src/records/backupFile';
import backupV1 from '../fixtures/backup-v1.json';
import storageV1 from '../fixtures/storage-v1.json';
import { createTestServices } from '../support/testServices';

// The fixtures are frozen: a format change adds a migration and a new fixture beside them.
const [zoe, theo] = backupV1.babies;
const EXPECTED_RECORDS = {
  babies: backupV1.babies,
  measurementsByBaby: { [zoe.id]: backupV1.measurements, [theo.id]: [] },
  reminders: backupV1.reminders,
  settings: backupV1.settings,
};

test('version 1 storage opens whole', async () => {
  const { storage } = createTestServices(new Map(Object.entries(storageV1)));
  expect((await readStoredRecords(storage)).records).toEqual(EXPECTED_RECORDS);
});

test('a version 1 backup opens whole', () => {
  expect(parseBackup(JSON.stringify(backupV1)).records).toEqual(EXPECTED_RECORDS);
});
