import { serializeRecords } from '../../dev/samples/serializeRecords';
import { createControllers } from '../../src/controllers/controllers';
import { openRecords } from '../../src/controllers/storage/openRecords';
import { findRecoverableRecords } from '../../src/controllers/storage/recovery';
import { parseBackup } from '../../src/records/backupFile';
import { countMeasurements, findBaby, updateSettings } from '../../src/records/records';
import backupV1 from '../fixtures/backup-v1.json';
import {
  createBaby,
  createRecords,
  createWeighingChange,
  createWeighings,
} from '../support/builders';
import { createFaultyStorage, FAULT_KINDS, flushPromises } from '../support/faultyStorage';
import { createTestServices } from '../support/testServices';

const [maya, leo] = [createBaby(), createBaby({ name: 'Leo' })];
const family = createRecords([
  [maya, createWeighings(4)],
  [leo, createWeighings(1)],
]);
const olderRecords = createRecords([[maya, createWeighings(2)]]);
const oldestRecords = createRecords([[maya, createWeighings(1)]]);

let values, texts, app;

async function launchApp() {
  const faults = createFaultyStorage(values, texts);
  const { storage, documents } = faults;
  const controllers = createControllers({ ...createTestServices(), storage, documents });
  const loadStatus = await openRecords(controllers);
  await flushPromises();
  app = { ...faults, ...controllers, loadStatus };
}

async function resetPhone() {
  jest.clearAllTimers();
  values = await serializeRecords(family);
  texts = new Map();
  await launchApp();
}

const addWeighing = () => app.store.commitChange(createWeighingChange(maya));

async function addWeighingAndWait() {
  await addWeighing();
  await jest.advanceTimersByTimeAsync(3000);
}

async function readSnapshots(kind) {
  const list = (await app.snapshots.listSnapshots()).filter((snapshot) => snapshot.kind === kind);
  return Promise.all(
    list.map(async (snapshot) => (await app.snapshots.readSnapshot(snapshot)).records),
  );
}

/** Fails each call of `runAction` in turn, relaunches, and hands `verifyState` the reported outcome. */
async function injectEachFault(kind, { prepareState, runAction, verifyState }) {
  expect.hasAssertions();
  for (let callIndex = 0; ; callIndex += 1) {
    await resetPhone();
    await prepareState();
    await flushPromises();
    app.injectFault({ ...kind, callIndex });
    const [{ status }] = await Promise.allSettled([runAction()]);
    await flushPromises();
    if (!app.hasFaultOccurred()) return;
    await launchApp();
    await verifyState(status);
  }
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  await resetPhone();
});

afterEach(() => jest.useRealTimers());

describe('an automatic snapshot', () => {
  test('follows a change within seconds', async () => {
    await addWeighingAndWait();
    expect(await readSnapshots('automatic')).toEqual([app.store.getRecords()]);
  });

  test('is not written by a launch or a change of settings', async () => {
    await app.store.commitChange((records) => updateSettings(records, { logGrouping: 'type' }));
    await jest.advanceTimersByTimeAsync(10_000);
    await app.snapshots.takeDueSnapshot();
    expect(texts.size).toBe(0);
  });

  test('is one of the latest three, even if the clock runs backward', async () => {
    for (let changeIndex = 0; changeIndex < 5; changeIndex += 1) {
      jest.setSystemTime(Date.now() - 86_400_000);
      await addWeighingAndWait();
    }
    expect((await readSnapshots('automatic')).map(countMeasurements)).toEqual([10, 9, 8]);
  });

  test('that failed is taken on leaving the app', async () => {
    jest.spyOn(app.documents, 'writeDocument').mockRejectedValueOnce(new Error('Disk full'));
    await addWeighingAndWait();
    await app.snapshots.takeDueSnapshot();
    expect(await readSnapshots('automatic')).toHaveLength(1);
  });

  test.each(FAULT_KINDS)('leaves three intact ones when each call fails in turn: %j', (kind) =>
    injectEachFault(kind, {
      async prepareState() {
        for (let changeIndex = 0; changeIndex < 3; changeIndex += 1) await addWeighingAndWait();
        await addWeighing();
      },
      runAction: () => app.snapshots.takeDueSnapshot(),
      verifyState: async () =>
        expect((await readSnapshots('automatic')).length).toBeGreaterThanOrEqual(3),
    }),
  );
});

describe('a restore', () => {
  test('leaves a way back past a second restore and its undo', async () => {
    for (const records of [olderRecords, oldestRecords, olderRecords]) {
      await app.snapshots.restoreRecords(records);
      await jest.advanceTimersByTimeAsync(3000);
    }
    expect(await readSnapshots('beforeRestore')).toEqual([oldestRecords, olderRecords, family]);
  });

  test('is one of the latest ten that can be undone', async () => {
    for (let restoreIndex = 0; restoreIndex < 12; restoreIndex += 1)
      await app.snapshots.restoreRecords(createRecords([[maya, []]]));
    await jest.advanceTimersByTimeAsync(3000);
    expect(await readSnapshots('beforeRestore')).toHaveLength(10);
  });

  test('replaces nothing if its snapshot cannot be written', async () => {
    jest.spyOn(app.documents, 'writeDocument').mockRejectedValue(new Error('Disk full'));
    await expect(app.snapshots.restoreRecords(olderRecords)).rejects.toThrow();
    expect(app.store.getRecords()).toEqual(family);
  });

  test('includes a save that was still being written in its snapshot', async () => {
    await Promise.all([addWeighing(), app.snapshots.restoreRecords(olderRecords)]);
    expect((await readSnapshots('beforeRestore')).map(countMeasurements)).toEqual([6]);
  });

  test.each(FAULT_KINDS)(
    'is undone, or can still be, when each call of the undo fails in turn: %j',
    (kind) =>
      injectEachFault(kind, {
        prepareState: () => app.snapshots.restoreRecords(olderRecords),
        runAction: () => app.snapshots.restoreRecords(family),
        async verifyState(status) {
          const [undoRecords] = await readSnapshots('beforeRestore');
          const possibleStates = [[family, olderRecords]];
          if (status === 'rejected') possibleStates.push([olderRecords, family]);
          expect(possibleStates).toContainEqual([app.store.getRecords(), undoRecords]);
        },
      }),
  );
});

describe('deleting a baby', () => {
  test('keeps a baby that a restore removed', async () => {
    await app.snapshots.restoreRecords(olderRecords);
    await app.snapshots.eraseBaby(maya.id);
    expect((await readSnapshots('beforeRestore'))[0].babies).toEqual([leo]);
  });

  test.each(FAULT_KINDS)(
    'erases it from every file, or not at all, when each call fails in turn: %j',
    (kind) =>
      injectEachFault(kind, {
        prepareState: addWeighingAndWait,
        runAction: () => app.snapshots.eraseBaby(maya.id),
        async verifyState() {
          const isKept = findBaby(app.store.getRecords(), maya.id) !== undefined;
          expect([...texts.values()].join().includes(maya.name)).toBe(isKept);
        },
      }),
  );

  test.each(FAULT_KINDS)(
    'keeps a snapshot of the sibling when each call fails in turn: %j',
    (kind) =>
      injectEachFault(kind, {
        prepareState: addWeighingAndWait,
        runAction: () => app.snapshots.eraseBaby(maya.id),
        verifyState: async () =>
          expect((await readSnapshots('automatic'))[0].babies).toContainEqual(leo),
      }),
  );
});

describe('after storage has reset itself', () => {
  let lostRecords;

  beforeEach(async () => {
    await app.snapshots.restoreRecords(olderRecords);
    await addWeighingAndWait();
    lostRecords = app.store.getRecords();
    values.clear();
    await launchApp();
  });

  test('the app opens in recovery', () => {
    expect(app.loadStatus).toBe('damaged');
  });

  test('restoring an old file can be undone, also after further changes', async () => {
    const { records } = await findRecoverableRecords(app.storage, app.snapshots);
    await app.snapshots.recoverRecords(oldestRecords, records);
    for (let changeIndex = 0; changeIndex < 4; changeIndex += 1) await addWeighingAndWait();
    expect((await readSnapshots('beforeRestore'))[0]).toEqual(lostRecords);
  });

  test('erasing everything leaves only the error log', async () => {
    texts.set('before-restore.json', '{}');
    await app.snapshots.eraseEverything();
    await jest.advanceTimersByTimeAsync(3000);
    expect([...texts.keys()]).toEqual(['errors.json']);
  });
});

test('deleting the last baby does not open recovery', async () => {
  await addWeighingAndWait();
  await app.snapshots.eraseBaby(maya.id);
  await app.snapshots.eraseBaby(leo.id);
  await launchApp();
  expect(app.loadStatus).toBe('ready');
});

describe('the files of 1.0.0', () => {
  const backupJson = JSON.stringify(backupV1);
  const { records } = parseBackup(backupJson);

  beforeEach(() => {
    texts.set('safety-copy-1.json', backupJson);
    texts.set('safety-copy-2.json', backupJson);
    texts.set('before-restore.json', JSON.stringify({ backupJson, liveBabyIds: [] }));
  });

  test.each(['automatic', 'beforeRestore'])('give one %s snapshot', async (kind) => {
    expect(await readSnapshots(kind)).toEqual([records]);
  });

  test('fall back to the second safety copy if the first is cut off', async () => {
    texts.set('safety-copy-1.json', backupJson.slice(0, 50));
    expect(await readSnapshots('automatic')).toEqual([records]);
  });

  test('lose a baby that is deleted', async () => {
    await app.snapshots.restoreRecords(records);
    await app.snapshots.eraseBaby(records.babies[0].id);
    await flushPromises();
    expect([...texts.values()].join()).not.toContain(records.babies[0].name);
  });
});

describe('a merge', () => {
  const remote = createRecords([[maya, [{ day: 50, weightKg: 5 }]]]);
  const commitMerge = () => app.snapshots.commitMerge(remote, []);

  test('is preceded by a snapshot', async () => {
    await commitMerge();
    expect(await readSnapshots('beforeMerge')).toEqual([family]);
  });

  test('changes nothing if that snapshot fails', async () => {
    jest.spyOn(app.documents, 'writeDocument').mockRejectedValue(new Error('ENOSPC'));
    await expect(commitMerge()).rejects.toThrow('ENOSPC');
    expect(app.store.getRecords()).toEqual(family);
  });

  test('is undone without a tombstone, keeping a setting that changed since', async () => {
    await commitMerge();
    await app.store.commitChange((records) => updateSettings(records, { units: 'US' }));
    await app.snapshots.undoMerge();
    expect(app.store.getRecords()).toEqual(updateSettings(family, { units: 'US' }));
  });

  test('cannot be undone after the next change', async () => {
    await commitMerge();
    await addWeighing();
    await expect(app.snapshots.undoMerge()).rejects.toThrow('changedSinceMerge');
  });
});
