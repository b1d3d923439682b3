import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { serializeRecords } from '../../dev/samples/serializeRecords';
import { RecordStore } from '../../src/controllers/storage/recordStore';
import { MILLISECONDS_PER_DAY } from '../../src/growth/calendarDate';
import { addBaby, deleteBaby } from '../../src/records/babyChanges';
import { deleteMeasurements, editMeasurements } from '../../src/records/measurementChanges';
import { countMeasurements, EMPTY_RECORDS, getMeasurements } from '../../src/records/records';
import { ROOT_KEY } from '../../src/records/storageFormat';
import {
  createBaby,
  createChangeContext,
  createRecords,
  createReminder,
  createWeighingChange,
  createWeighings,
  PROPERTY_OPTIONS,
} from '../support/builders';
import { createFaultyStorage, FAULT_KINDS, flushPromises } from '../support/faultyStorage';

const MEGABYTE = 1024 * 1024;
const baby = createBaby();
const context = createChangeContext();
const newId = randomUUID();
const family = createRecords(
  [
    [baby, createWeighings(260)],
    [createBaby(), createWeighings(3)],
  ],
  { reminders: [createReminder(baby)] },
);
const otherFamily = createRecords([[createBaby(), createWeighings(270)]]);
const addWeighing = (records) =>
  createWeighingChange(baby)(records, { ...context, createId: () => newId });

async function openStore(values) {
  const faults = createFaultyStorage(values);
  const store = new RecordStore(faults.storage, randomUUID, jest.fn());
  return { store, state: await store.loadRecords(), ...faults };
}

describe.each([
  ['the first save', undefined, () => family],
  ['adding an entry', family, addWeighing],
  ['a cascade delete', family, (records) => deleteBaby(records, baby.id, context)],
  ['a restore', family, () => otherFamily],
])('%s', (_name, storedRecords, change) => {
  test.each(FAULT_KINDS)(
    'is all or nothing when each storage call fails in turn: %j',
    async (kind) => {
      expect.hasAssertions();
      const oldRecords = storedRecords ?? EMPTY_RECORDS;
      const newRecords = change(oldRecords);
      for (let callIndex = 0; ; callIndex += 1) {
        const values = storedRecords ? await serializeRecords(storedRecords) : new Map();
        const { store, injectFault, hasFaultOccurred } = await openStore(values);
        injectFault({ ...kind, callIndex });
        const isSaved = await store.commitChange(change).then(
          () => true,
          () => false,
        );
        await flushPromises();
        if (!hasFaultOccurred()) break;

        const reportedRecords = isSaved ? newRecords : oldRecords;
        const reopened = await openStore(values);
        expect(store.getRecords()).toEqual(reportedRecords);
        expect(['loaded', 'empty']).toContain(reopened.state.status);
        // A killed process cannot roll back, so an unreported change may have been committed.
        expect(kind.isFatal ? [reportedRecords, newRecords] : [reportedRecords]).toContainEqual(
          reopened.store.getRecords(),
        );
      }
    },
  );
});

test('an earlier change’s cleanup spares the data of a root write that may have persisted', async () => {
  const values = await serializeRecords(family);
  const { store, storage } = await openStore(values);
  jest
    .spyOn(storage, 'setItem')
    .mockImplementationOnce(async (key, value) => void values.set(key, value))
    .mockImplementationOnce(async (key, value) => {
      values.set(key, value);
      throw new Error('Root write persisted but reported failure');
    })
    .mockRejectedValueOnce(new Error('Rollback failed'));

  await Promise.allSettled([
    store.commitChange(addWeighing),
    store.commitChange(() => otherFamily),
  ]);
  await flushPromises();
  expect((await openStore(values)).store.getRecords()).toEqual(otherFamily);
});

test('concurrent changes are all kept', async () => {
  const values = await serializeRecords(family);
  const { store } = await openStore(values);
  await Promise.all(
    Array.from({ length: 5 }, () => store.commitChange(createWeighingChange(baby))),
  );
  expect(countMeasurements((await openStore(values)).store.getRecords())).toBe(268);
});

test('any sequence of edits and deletions reopens unchanged', async () => {
  const operations = fc.array(
    fc.tuple(fc.constantFrom('add', 'edit', 'delete'), fc.constantFrom(0, 1, 248, 249, 250)),
    { maxLength: 8 },
  );
  await fc.assert(
    fc.asyncProperty(operations, async (steps) => {
      const values = await serializeRecords(family);
      const { store } = await openStore(values);
      for (const [operation, index] of steps) {
        await store.commitChange((records, changeContext) => {
          const { id } = getMeasurements(records, baby.id)[index];
          if (operation === 'delete') return deleteMeasurements(records, [id], changeContext);
          if (operation === 'add') return createWeighingChange(baby)(records, changeContext);
          return editMeasurements(records, [{ id, headCm: 40 }], changeContext);
        });
      }
      await flushPromises();
      expect((await openStore(values)).store.getRecords()).toEqual(store.getRecords());
    }),
    { ...PROPERTY_OPTIONS, numRuns: 25 },
  );
});

test('a save writes one chunk and the index, whatever the length of the log', async () => {
  const { store, storage } = await openStore(
    await serializeRecords(createRecords([[baby, createWeighings(2010)]])),
  );
  const multiSet = jest.spyOn(storage, 'multiSet');
  await store.commitChange(addWeighing);
  expect(multiSet.mock.calls[0][0]).toHaveLength(2);
});

test('a deleted baby leaves only its id in storage', async () => {
  const values = await serializeRecords(family);
  await (
    await openStore(values)
  ).store.commitChange((records) => deleteBaby(records, baby.id, context));
  await flushPromises();
  expect([...values.values()].join().match(new RegExp(`${baby.id}[^}]*`, 'g'))).toEqual([
    `${baby.id}","deletedAt":"${context.now}"`,
  ]);
});

test('a value that a load would reject is never written', async () => {
  const { store } = await openStore(await serializeRecords(family));
  await expect(store.commitChange(createWeighingChange(baby, NaN))).rejects.toThrow();
});

test('20,000 entries with full CJK notes fit Android’s limits twice over', async () => {
  const values = await serializeRecords(
    createRecords([[baby, createWeighings(20_000, '重'.repeat(200))]]),
  );
  const sizes = [...values.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...sizes)).toBeLessThan(2 * MEGABYTE);
  expect(2 * sizes.reduce((sum, size) => sum + size)).toBeLessThan(64 * MEGABYTE);
});

test.each([
  ['missingBaby', family, createWeighingChange(createBaby())],
  ['dateBeforeBirth', family, createWeighingChange({ ...baby, birthDate: '2020-01-01' })],
  ['tooManyMeasurements', createRecords([[baby, createWeighings(20_000)]]), addWeighing],
  [
    'tooManyBabies',
    createRecords(Array.from({ length: 50 }, () => [createBaby(), []])),
    (records) => addBaby(records, baby, {}, context),
  ],
])('a change is rejected with %s', async (code, storedRecords, change) => {
  const { store } = await openStore(await serializeRecords(storedRecords));
  await expect(store.commitChange(change)).rejects.toMatchObject({ code });
});

test('the phone keeps its id across a restore and a relaunch', async () => {
  const values = await serializeRecords(family);
  const { store } = await openStore(values);
  const phoneId = store.getPhoneId();
  await store.commitChange(() => otherFamily);
  expect((await openStore(values)).store.getPhoneId()).toBe(phoneId);
});

test('a launch 30 days after a deletion leaves only its id and time', async () => {
  const records = createRecords([[baby, [{ weightKg: 3.333 }]]]);
  const [{ id }] = getMeasurements(records, baby.id);
  const values = await serializeRecords(records);
  await (
    await openStore(values)
  ).store.commitChange((current, changeContext) =>
    deleteMeasurements(current, [id], changeContext),
  );

  jest.useFakeTimers({ now: Date.now() + 30 * MILLISECONDS_PER_DAY, doNotFake: ['setImmediate'] });
  await openStore(values);
  await flushPromises();
  jest.useRealTimers();
  const storedText = [...values.values()].join();
  expect([storedText.includes(id), storedText.includes('weightKg')]).toEqual([true, false]);
});

describe('unreadable storage', () => {
  test.each([
    ['missing', (values, key) => values.delete(key)],
    ['truncated', (values, key) => values.set(key, values.get(key).slice(0, -2))],
  ])('is reported when any one key is %s', async (_name, damageKey) => {
    const intactValues = await serializeRecords(family);
    for (const key of intactValues.keys()) {
      const values = new Map(intactValues);
      damageKey(values, key);
      expect((await openStore(values)).state.status).toBe('damaged');
    }
  });

  test('is never overwritten by a change', async () => {
    const values = (await serializeRecords(family)).set(ROOT_KEY, '{');
    const valuesBefore = new Map(values);
    await expect((await openStore(values)).store.commitChange(() => otherFamily)).rejects.toThrow();
    expect(values).toEqual(valuesBefore);
  });

  test('from a newer version is told apart from damage', async () => {
    expect((await openStore(new Map([[ROOT_KEY, '{"version":3}']]))).state.status).toBe(
      'newerVersion',
    );
  });
});
