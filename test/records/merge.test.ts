import { parseBackup, serializeBackup } from '../../src/records/backupFile';
import { importMeasurements, undoLastImport } from '../../src/records/importChanges';
import { deleteMeasurements, editMeasurements } from '../../src/records/measurementChanges';
import { planMerge } from '../../src/records/merge/mergeRecords';
import {
  differOnlyInSettings,
  EMPTY_RECORDS,
  listAllMeasurements,
} from '../../src/records/records';
import { restoreDeletedItem } from '../../src/records/restoreDeletedItem';
import backupV1 from '../fixtures/backup-v1.json';
import {
  createChangeContext,
  createRecords,
  createReminder,
  createWeighings,
} from '../support/builders';
import {
  maya,
  zoe,
  shared,
  createContext,
  addVisit,
  editShared,
  deleteShared,
  listWeights,
  getLastMeasurement,
  mergeBothWays,
} from '../support/mergeFixture';
import { getLogsByName, mergeFile } from '../support/phones';

test('measurements that each phone added are all kept', () => {
  const merged = mergeBothWays(
    addVisit(shared, { weightKg: 5 }),
    addVisit(shared, { weightKg: 6 }, 2),
  );
  expect(listWeights(merged)).toEqual([4, 5, 6]);
});

test('settings and reminders stay as they are', () => {
  const local = { ...shared, reminders: [createReminder(maya)] };
  const remote = createRecords([[maya, []]], { units: 'US', reminders: [createReminder(maya)] });
  expect(mergeFile(local, remote)).toEqual(local);
});

describe.each([
  ['a correction', editShared(shared, { weightKg: 4.2 }), [4.2]],
  ['a deletion', deleteShared(shared), []],
  ['a move to a sibling', editShared(shared, { babyId: zoe.id }), []],
])('%s', (_change, changed, expectedWeights) => {
  const merged = mergeFile(shared, changed);

  test('arrives without a duplicate', () => {
    expect(listWeights(merged)).toEqual(expectedWeights);
  });

  test('is not undone by an older file', () => {
    expect(listWeights(mergeFile(merged, shared))).toEqual(expectedWeights);
  });

  test('changes nothing when the same file comes again', () => {
    expect(differOnlyInSettings(mergeFile(merged, changed), merged)).toBe(true);
  });

  test('goes to Recently deleted with the time of the merge', () => {
    expect(merged.recentlyDeleted).toMatchObject([{ deletedAt: createChangeContext().now }]);
  });

  test('can be reverted from Recently deleted, on both phones', () => {
    const restored = restoreDeletedItem(merged, merged.recentlyDeleted[0].id, createContext(2));
    expect(listWeights(mergeBothWays(restored, changed))).toEqual([4]);
  });
});

describe('changes to one measurement', () => {
  test('merge field by field', () => {
    const merged = mergeBothWays(
      editShared(shared, { headCm: 36 }),
      editShared(shared, { note: 'home' }),
    );
    expect(getLastMeasurement(merged)).toMatchObject({ weightKg: 4, headCm: 36, note: 'home' });
  });

  test.each([
    [
      'the later of two edits',
      editShared(shared, { weightKg: 4.5 }, 1),
      editShared(shared, { weightKg: 4.1 }, 2),
      [4.1],
    ],
    [
      'one of two simultaneous edits',
      editShared(shared, { weightKg: 4.5 }),
      editShared(shared, { weightKg: 4.1 }),
      [4.5],
    ],
    [
      'a deletion after an edit',
      editShared(shared, { weightKg: 4.5 }, 1),
      deleteShared(shared, 2),
      [],
    ],
    [
      'an edit after a deletion',
      editShared(shared, { weightKg: 4.5 }, 2),
      deleteShared(shared, 1),
      [4.5],
    ],
  ])('give %s on both phones', (_outcome, first, second, expectedWeights) => {
    expect(listWeights(mergeBothWays(first, second))).toEqual(expectedWeights);
  });

  test('on a phone that is a day slow beat the version that it edited', () => {
    const first = editShared(shared, { weightKg: 4.5 }, 2);
    const slowPhone = editShared(mergeFile(shared, first), { weightKg: 4.1 }, 1);
    expect(listWeights(mergeBothWays(first, slowPhone))).toEqual([4.1]);
  });

  test('delete it if each phone removed one of its two values', () => {
    const base = editShared(shared, { headCm: 36 });
    const merged = mergeBothWays(
      editShared(base, { headCm: undefined }, 2),
      editShared(base, { weightKg: undefined }, 2),
    );
    expect(listWeights(mergeFile(merged, base))).toEqual([]);
  });
});

test('a phone that restored an older backup deletes nothing on the other', () => {
  const current = editShared(addVisit(shared, { weightKg: 5 }), { weightKg: 4.2 });
  const { records: restored } = parseBackup(
    serializeBackup({ exportedAt: new Date(), records: shared }),
  );
  expect(listWeights(mergeBothWays(current, restored))).toEqual([4.2, 5]);
});

describe('a visit that both phones typed', () => {
  const first = addVisit(shared, { weightKg: 5, note: 'nurse' }, 1);
  const second = addVisit(shared, { weightKg: 5, note: 'after a feed' }, 3);
  const joined = mergeFile(first, second);
  const phones = [
    ['first', first],
    ['second', second],
  ];

  test('becomes one measurement with both notes', () => {
    const notes = getLogsByName(mergeBothWays(first, second)).Maya.map(({ note }) => note);
    expect(notes).toEqual(['clinic', 'after a feed · nurse']);
  });

  test('leaves a note that does not fit in Recently deleted', () => {
    const merged = mergeBothWays(first, addVisit(shared, { weightKg: 5, note: 'x'.repeat(199) }));
    expect(merged.recentlyDeleted).toMatchObject([
      { fields: ['note'], measurement: { note: 'nurse' } },
    ]);
  });

  test('is not joined with an equal one on the same phone', () => {
    expect(listWeights(mergeBothWays(addVisit(first, { weightKg: 5 }), second))).toEqual([4, 5, 5]);
  });

  test('is the same whichever of two more phones comes first', () => {
    const third = addVisit(shared, { weightKg: 5, note: 'calm' }, 2);
    expect(getLogsByName(mergeFile(joined, third))).toEqual(
      getLogsByName(mergeFile(mergeFile(first, third), second)),
    );
  });

  test.each(phones)(
    'takes a correction that the %s phone made before it merged',
    (_name, records) => {
      const edit = { id: getLastMeasurement(records).id, weightKg: 5.2 };
      const corrected = editMeasurements(records, [edit], createContext(2));
      expect(listWeights(mergeBothWays(joined, corrected))).toEqual([4, 5.2]);
    },
  );

  test.each(phones)('stays if the %s phone deleted only its own copy', (_name, records) => {
    const deleted = deleteMeasurements(records, [getLastMeasurement(records).id], createContext(4));
    expect(listWeights(mergeBothWays(joined, deleted))).toEqual([4, 5]);
  });

  test.each(phones)(
    'leaves the %s phone once the joined measurement is deleted',
    (_name, records) => {
      const deleted = deleteMeasurements(joined, [getLastMeasurement(joined).id], createContext(4));
      expect(listWeights(mergeBothWays(records, deleted))).toEqual([4]);
    },
  );
});

test('a merge past the measurement limit is refused', () => {
  const [local, remote] = [maya, zoe].map((baby) =>
    createRecords([[baby, createWeighings(10_001)]]),
  );
  expect(() => planMerge(local, remote, [])).toThrow('tooManyMeasurements');
});

test('the preview counts what is new, changed and deleted for each baby', () => {
  const local = addVisit(shared, { babyId: zoe.id, weightKg: 5 });
  const edited = addVisit(editShared(local, { weightKg: 4.2 }), { weightKg: 6 });
  const remote = deleteMeasurements(edited, [getLogsByName(local).Zoe[0].id], createContext(2));
  expect(planMerge(local, remote, []).changes).toMatchObject([
    { baby: maya, newCount: 1, changedCount: 1, deletedCount: 0 },
    { baby: zoe, newCount: 0, changedCount: 0, deletedCount: 1 },
  ]);
});

describe('a version 1 file', () => {
  const { records } = parseBackup(JSON.stringify(backupV1));

  test('merges into an empty app', () => {
    expect(getLogsByName(mergeFile(EMPTY_RECORDS, records))).toEqual(getLogsByName(records));
  });

  test('brings a correction', () => {
    const [first, ...others] = backupV1.measurements;
    const measurements = [
      { ...first, weightKg: 2.22, updatedAt: '2027-02-01T00:00:00.000Z' },
      ...others,
    ];
    const merged = mergeFile(
      records,
      parseBackup(JSON.stringify({ ...backupV1, measurements })).records,
    );
    expect(listAllMeasurements(merged).find(({ id }) => id === first.id).weightKg).toBe(2.22);
  });
});

test('a measurement that comes back keeps only its replaced value in Recently deleted', () => {
  const merged = mergeFile(deleteShared(shared, 1), editShared(shared, { weightKg: 4.2 }, 2));
  expect(merged.recentlyDeleted).toMatchObject([{ fields: ['weightKg'] }]);
});

test('undoing an import keeps a visit that the other phone typed and joined', () => {
  const items = [{ date: '2026-05-01', content: { weightKg: 6 } }];
  const createSmallestId = () => '00000000-0000-4000-8000-000000000000';
  const imported = importMeasurements(shared, maya.id, items, {
    ...createContext(2),
    createId: createSmallestId,
  });
  const merged = mergeFile(imported, mergeFile(addVisit(shared, { weightKg: 6 }), imported));
  expect(listWeights(undoLastImport(merged, maya.id, createContext(3)))).toEqual([4, 6]);
});
