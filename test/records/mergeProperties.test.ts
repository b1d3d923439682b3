import * as fc from 'fast-check';
import { addDays } from '../../src/growth/calendarDate';
import {
  addMeasurements,
  deleteMeasurements,
  editMeasurements,
} from '../../src/records/measurementChanges';
import { extractBabies } from '../../src/records/merge/extractBabies';
import {
  differOnlyInSettings,
  findMeasurement,
  listAllMeasurements,
} from '../../src/records/records';
import { restoreDeletedItem } from '../../src/records/restoreDeletedItem';
import { createBaby, createRecords, PROPERTY_OPTIONS } from '../support/builders';
import { getLogsByName, mergeFile } from '../support/phones';

const CLOCK_SKEWS_MS = [0, -86_400_000, 90_000];
const START_TIME = Date.parse('2026-06-01T12:00:00Z');
const BASIC_ACTIONS = [
  'add',
  'add',
  'editWeight',
  'editNote',
  'addHead',
  'move',
  'delete',
  'restore',
  'merge',
  'merge',
];
/** These can make a measurement leave a log without anyone deleting it. */
const ALL_ACTIONS = [...BASIC_ACTIONS, 'removeValue', 'mergePartial'];

/** The values are few, so that phones often type the same visit. */
const createStepsArbitrary = (actions: string[]) =>
  fc.array(
    fc.record({
      action: fc.constantFrom(...actions),
      phoneIndex: fc.nat(2),
      itemIndex: fc.nat(5),
      value: fc.nat(1),
    }),
    { minLength: 1, maxLength: 50, size: 'max' },
  );

const mergePhone = (local, remote) =>
  mergeFile(local, remote, ({ baby, otherBaby }) => baby.name === otherBaby.name);

function applyStep(phones, { action, phoneIndex, itemIndex, value }, context) {
  const records = phones[phoneIndex];
  const otherRecords = phones[(phoneIndex + 1 + value) % phones.length];
  const selectItem = (items) => items[itemIndex % items.length];
  const baby = selectItem(records.babies);
  const id = selectItem(listAllMeasurements(records))?.id;
  const applyEdit = (changes) => editMeasurements(records, [{ id, ...changes }], context);
  const visit = {
    babyId: baby.id,
    date: addDays(baby.birthDate, 9),
    weightKg: 4 + value,
    note: itemIndex > 2 ? `phone ${phoneIndex}` : undefined,
  };
  return {
    add: () => addMeasurements(records, [visit], context),
    addDistinct: () => addMeasurements(records, [{ ...visit, heightCm: 50 + phoneIndex }], context),
    editWeight: () => applyEdit({ weightKg: 4 + value }),
    editNote: () => applyEdit({ note: value ? `note ${itemIndex}` : undefined }),
    addHead: () => applyEdit({ headCm: 36 + value }),
    removeValue: () => applyEdit({ [value ? 'headCm' : 'weightKg']: undefined }),
    move: () => applyEdit({ babyId: records.babies[value].id }),
    delete: () => deleteMeasurements(records, [id], context),
    restore: () => restoreDeletedItem(records, selectItem(records.recentlyDeleted)?.id, context),
    merge: () => mergePhone(records, otherRecords),
    mergePartial: () =>
      mergePhone(records, extractBabies(otherRecords, [selectItem(otherRecords.babies).id])),
  }[action]();
}

/** Runs `steps` on three phones, each of which has added the same twins by itself. */
function simulatePhones(steps) {
  let idCount = 0;
  // The multiplier makes the order of ids unrelated to the order of creation.
  const createId = () =>
    `00000000-0000-4000-8000-${String(((idCount += 1) * 7919) % 10_007).padStart(12, '0')}`;
  const phones = CLOCK_SKEWS_MS.map(() =>
    createRecords(['Maya', 'Zoe'].map((name) => [createBaby({ id: createId(), name }), []])),
  );
  const createdIds = new Set<string>();
  const deletedIds = new Set<string>();
  steps.forEach((step, index) => {
    const now = new Date(
      START_TIME + index * 30_000 + CLOCK_SKEWS_MS[step.phoneIndex],
    ).toISOString();
    const records = applyStep(phones, step, { now, createId });
    phones[step.phoneIndex] = records;
    for (const { id } of listAllMeasurements(records)) createdIds.add(id);
    if (step.action === 'delete') deletedIds.add(records.recentlyDeleted.at(-1)?.measurement.id);
  });
  return { phones, createdIds, deletedIds };
}

/** The first phone merges the files of the others, and they merge its result. */
function exchangeFiles([first, ...others]) {
  const merged = others.reduce(mergePhone, first);
  return [merged, ...others.map((records) => mergePhone(records, merged))];
}

const getCurrentId = (records, id) =>
  records.measurementTombstones.find((tombstone) => tombstone.id === id)?.joinedTo ?? id;
const listValues = ({ weightKg, headCm, note }) =>
  [weightKg, headCm, ...(note?.split(' · ') ?? [])].filter(Boolean);

const assertProperty = (actions, assertOutcome) =>
  fc.assert(
    fc.property(createStepsArbitrary(actions), (steps) => assertOutcome(simulatePhones(steps))),
    PROPERTY_OPTIONS,
  );

test('A into B gives the same log as B into A', () => {
  assertProperty(ALL_ACTIONS, ({ phones: [first, second] }) => {
    expect(getLogsByName(mergePhone(first, second))).toEqual(
      getLogsByName(mergePhone(second, first)),
    );
  });
});

test('the same file again changes nothing', () => {
  assertProperty(ALL_ACTIONS, ({ phones: [first, second] }) => {
    const merged = mergePhone(first, second);
    expect(differOnlyInSettings(mergePhone(merged, second), merged)).toBe(true);
  });
});

test('additions, edits and moves give the same log in either order of files', () => {
  const actions = ['addDistinct', 'editWeight', 'editNote', 'addHead', 'move', 'merge'];
  assertProperty(actions, ({ phones: [first, second, third] }) => {
    expect(getLogsByName([second, third].reduce(mergePhone, first))).toEqual(
      getLogsByName([third, second].reduce(mergePhone, first)),
    );
  });
});

test('three phones end with the same log', () => {
  assertProperty(ALL_ACTIONS, ({ phones }) => {
    const [expectedLogs, ...otherLogs] = exchangeFiles(exchangeFiles(phones)).map(getLogsByName);
    expect(otherLogs).toEqual([expectedLogs, expectedLogs]);
  });
});

test('no measurement that nobody deleted is lost', () => {
  assertProperty(BASIC_ACTIONS, ({ phones, createdIds, deletedIds }) => {
    const [merged] = exchangeFiles(phones);
    const listCurrentIds = (ids) => [...ids].map((id) => getCurrentId(merged, id));
    const lostIds = listCurrentIds(createdIds).filter(
      (id) => !listCurrentIds(deletedIds).includes(id) && !findMeasurement(merged, id),
    );
    expect(lostIds).toEqual([]);
  });
});

test('every value that a merge takes from a phone is in its Recently deleted', () => {
  assertProperty(ALL_ACTIONS, ({ phones: [first, second] }) => {
    const merged = mergePhone({ ...first, recentlyDeleted: [] }, second);
    const versions = [
      ...listAllMeasurements(merged),
      ...merged.recentlyDeleted.map(({ measurement }) => measurement),
    ];
    for (const measurement of listAllMeasurements(first)) {
      const currentId = getCurrentId(merged, measurement.id);
      const keptValues = versions.filter((version) => version.id === currentId).flatMap(listValues);
      expect(keptValues).toEqual(expect.arrayContaining(listValues(measurement)));
    }
  });
});
