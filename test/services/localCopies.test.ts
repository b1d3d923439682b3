import { serializeRecords } from '../../dev/samples/serializeRecords';
import { createMemoryDocuments } from '../../dev/standIns/documents';
import { deleteBaby } from '../../src/records/babyChanges';
import { EMPTY_RECORDS } from '../../src/records/records';
import { createControllers } from '../../src/services/controllers';
import { readSafetyCopy } from '../../src/services/safetyCopy';
import { openRecords } from '../../src/services/startup';
import { createBaby, createRecords, createWeighings } from '../support/builders';
import { createTestServices } from '../support/testServices';

const [maya, leo] = [createBaby(), createBaby({ name: 'Leo' })];
const family = createRecords([
  [maya, createWeighings(2)],
  [leo, createWeighings(1)],
]);
const backupRecords = createRecords([[maya, createWeighings(1)]]);

let values, documentTexts, services, store, localCopies;

const relaunchApp = () => openRecords(createControllers(services).store, services.documents);

beforeEach(async () => {
  values = await serializeRecords(family);
  documentTexts = new Map();
  services = { ...createTestServices(values), documents: createMemoryDocuments(documentTexts) };
  ({ store, localCopies } = createControllers(services));
  await store.loadRecords();
  await localCopies.refreshCopies();
});

describe('the safety copy', () => {
  test('opens recovery beside a store that has reset itself', async () => {
    values.clear();
    expect(await relaunchApp()).toEqual({ status: 'damaged' });
  });

  test('does not open recovery after the last baby was deleted', async () => {
    await store.commitChange(() => EMPTY_RECORDS);
    expect(await relaunchApp()).toBeUndefined();
  });

  test('survives a write that is cut off', async () => {
    services.documents.writeDocument = async (name, text) => {
      documentTexts.set(name, text.slice(0, 50));
      throw new Error('Disk full');
    };
    await store.commitChange(() => backupRecords);
    await expect(localCopies.refreshCopies()).rejects.toThrow();
    expect((await readSafetyCopy(services.documents)).records).toEqual(family);
  });
});

describe('a restore', () => {
  test('keeps the replaced records for undo, including babies that it removed', async () => {
    await localCopies.restoreRecords(backupRecords);
    await localCopies.refreshCopies();
    expect((await localCopies.readUndoCopy()).records).toEqual(family);
  });

  test('changes nothing if the undo copy cannot be written', async () => {
    jest.spyOn(services.documents, 'writeDocument').mockRejectedValue(new Error('Disk full'));
    await expect(localCopies.restoreRecords(backupRecords)).rejects.toThrow();
    expect(store.getRecords()).toEqual(family);
  });

  test('that fails keeps the undo copy of the restore before it', async () => {
    await localCopies.restoreRecords(backupRecords);
    jest.spyOn(services.storage, 'multiSet').mockRejectedValue(new Error('Disk full'));
    await expect(localCopies.restoreRecords(EMPTY_RECORDS)).rejects.toThrow();
    expect((await localCopies.readUndoCopy()).records).toEqual(family);
  });
});

test('a deleted baby lingers in neither copy', async () => {
  await localCopies.restoreRecords(backupRecords);
  await store.commitChange((records) => deleteBaby(records, maya.id));
  await localCopies.refreshCopies();
  expect([...documentTexts.values()].join()).not.toContain(maya.id);
});
