import { deleteBaby, editBaby } from '../../src/records/babyChanges';
import { parseBackup, serializeBackup } from '../../src/records/backupFile';
import { extractBabies } from '../../src/records/merge/extractBabies';
import { planMerge } from '../../src/records/merge/mergeRecords';
import { createBaby, createRecords, createReminder } from '../support/builders';
import {
  addVisit,
  createContext,
  deleteShared,
  editShared,
  listWeights,
  maya,
  mergeBothWays,
  shared,
  sharedId,
  zoe,
} from '../support/mergeFixture';
import { mergeFile } from '../support/phones';

describe('a baby that each phone added', () => {
  const otherMaya = createBaby({ gestationWeeks: 31, gestationDays: 2 });
  const local = createRecords([[maya, [{ weightKg: 3 }]]], { reminders: [createReminder(maya)] });
  const remote = createRecords([[otherMaya, [{ weightKg: 3 }, { day: 9, weightKg: 4 }]]]);
  const linked = mergeFile(local, remote, () => true);
  const separate = mergeFile(remote, local, () => false);

  test('becomes one, under the id that its reminders know', () => {
    expect(linked.babies).toMatchObject([{ id: maya.id }]);
    expect(listWeights(linked)).toEqual([3, 4]);
  });

  test('is not asked about again on either phone after a yes', () => {
    expect(mergeBothWays(remote, linked).babies).toHaveLength(1);
  });

  test('is not asked about again on either phone after a no', () => {
    expect(mergeFile(local, extractBabies(separate, [otherMaya.id])).babies).toHaveLength(2);
  });

  test('is never joined without an answer', () => {
    expect(planMerge(local, remote, []).records.babies).toHaveLength(2);
  });

  test('keeps the weeks and days of one gestation together', () => {
    const { babies } = mergeFile(
      createRecords([[createBaby({ gestationWeeks: 32 }), []]]),
      remote,
      () => true,
    );
    expect(babies).toMatchObject([{ gestationWeeks: 31, gestationDays: 2 }]);
  });

  test('is not joined by the other phone’s answer where this phone holds both', () => {
    expect(() => mergeFile(separate, linked, () => false)).toThrow('conflictingLink');
  });

  test('is joined where this phone holds both, once the user agrees', () => {
    expect(mergeFile(separate, linked, () => true).babies).toMatchObject([{ id: otherMaya.id }]);
  });

  test('takes two questions for twins, by equal names first', () => {
    const answerQuestion = jest.fn(() => true);
    mergeFile(
      shared,
      createRecords([
        [createBaby({ name: 'Zoe' }), []],
        [otherMaya, []],
      ]),
      answerQuestion,
    );
    expect(
      answerQuestion.mock.calls.map(([{ baby, otherBaby }]) => [baby.name, otherBaby.name]),
    ).toEqual([
      ['Zoe', 'Zoe'],
      ['Maya', 'Maya'],
    ]);
  });
});

describe('a baby that one phone deleted', () => {
  const deleted = deleteBaby(shared, maya.id, createContext(1));

  test('stays on the other', () => {
    expect(mergeFile(shared, deleted)).toEqual(shared);
  });

  test('comes back after a yes', () => {
    expect(listWeights(mergeFile(deleted, shared, () => true))).toEqual([4]);
  });

  test('stays deleted after a no', () => {
    expect(mergeFile(deleted, shared, () => false)).toEqual(deleted);
  });
});

describe('the partial file of one baby', () => {
  const moved = editShared(shared, { babyId: zoe.id });

  test.each([
    ['deleted', deleteShared(shared)],
    ['moved', moved],
  ])('holds only the id and time of a %s measurement', (_change, records) => {
    const json = serializeBackup({
      exportedAt: new Date(),
      records: extractBabies(records, [maya.id]),
    });
    expect(json).toContain(sharedId);
    expect(json).not.toMatch(new RegExp(`clinic|weightKg|Zoe|${zoe.id}`));
  });

  test('removes a measurement that was moved to a sibling', () => {
    expect(listWeights(mergeFile(shared, extractBabies(moved, [maya.id])))).toEqual([]);
  });

  test('previews that measurement as moved', () => {
    const { records } = parseBackup(
      serializeBackup({ exportedAt: new Date(), records: extractBabies(moved, [maya.id]) }),
    );
    expect(planMerge(shared, records, []).changes).toMatchObject([
      { movedCount: 1, deletedCount: 0 },
    ]);
  });

  test('lets the sibling’s file bring that measurement', () => {
    const merged = [maya, zoe].reduce(
      (records, { id }) => mergeFile(records, extractBabies(moved, [id])),
      shared,
    );
    expect(listWeights(merged, 'Zoe')).toEqual([4]);
  });
});

test('a birth date that would follow a measurement is refused, naming both dates', () => {
  const corrected = editBaby(
    shared,
    { id: maya.id, birthDate: '2026-01-20' },
    [],
    createContext(1),
  );
  const details = { babyName: 'Maya', date: '2026-01-16', birthDate: '2026-01-20' };
  expect(() => mergeFile(addVisit(shared, { date: '2026-01-16', weightKg: 3 }), corrected)).toThrow(
    expect.objectContaining({ code: 'mergedDateBeforeBirth', details }),
  );
});
