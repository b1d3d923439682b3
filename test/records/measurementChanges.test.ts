import { compareMeasurements } from '../../src/growth/measurementOrder';
import { buildSeries } from '../../src/growth/series';
import {
  addMeasurements,
  deleteMeasurements,
  editMeasurements,
} from '../../src/records/measurementChanges';
import { getDeletedValues, purgeDeletions } from '../../src/records/recentlyDeleted';
import { findMeasurement, getMeasurements } from '../../src/records/records';
import { restoreDeletedItem } from '../../src/records/restoreDeletedItem';
import { isDeletedBy } from '../../src/records/stamps';
import {
  createBaby,
  createChangeContext,
  createMeasurement,
  createRecords,
} from '../support/builders';

const [baby, twin] = [createBaby(), createBaby()];
const context = createChangeContext('2027-01-08T15:00:00.000Z');
const slowContext = createChangeContext('2027-01-08T14:00:00.000Z');
const emptyLog = createRecords([
  [baby, []],
  [twin, []],
]);

const createInput = (values) => ({ babyId: baby.id, date: '2027-01-08', ...values });
const visitLog = addMeasurements(
  emptyLog,
  [createInput({ weightKg: 8, headCm: 44, note: 'Clinic' })],
  context,
);
const [visit] = getMeasurements(visitLog, baby.id);

const getLatestWeight = (records) =>
  buildSeries(baby, getMeasurements(records, baby.id), 'auto').points.weight.at(-1).value;
const editVisit = (records, changes, changeContext = context) =>
  editMeasurements(records, [{ id: visit.id, ...changes }], changeContext);
const restoreOldestItem = (records) =>
  restoreDeletedItem(records, records.recentlyDeleted[0].id, slowContext);

describe('order', () => {
  test('a measurement added after the clock was set back is the latest', () => {
    expect(
      getLatestWeight(addMeasurements(visitLog, [createInput({ weightKg: 8.5 })], slowContext)),
    ).toBe(8.5);
  });

  test('deleting and restoring the first of two imported weights keeps the latest', () => {
    const imported = addMeasurements(
      emptyLog,
      [16, 17].map((weightKg) => createInput({ weightKg })),
      context,
    );
    const [{ id }] = getMeasurements(imported, baby.id);
    expect(getLatestWeight(restoreOldestItem(deleteMeasurements(imported, [id], context)))).toBe(
      17,
    );
  });

  test('equal creation times sort the same from either stored order', () => {
    const measurements = [3, 4].map((weightKg) => createMeasurement(baby, { weightKg }));
    expect([...measurements].reverse().sort(compareMeasurements)).toEqual(
      measurements.sort(compareMeasurements),
    );
  });
});

describe('an edit', () => {
  test('stamps only the changed field, later than the version that it replaces', () => {
    const edited = findMeasurement(
      editVisit(visitLog, { weightKg: 8.1, headCm: 44 }, slowContext),
      visit.id,
    );
    expect(edited.stamps).toEqual({ weightKg: '2027-01-08T15:00:00.001Z' });
  });

  test('that changes nothing keeps the measurement as it is', () => {
    expect(findMeasurement(editVisit(visitLog, { weightKg: 8 }), visit.id)).toBe(visit);
  });

  test('can move the measurement to another baby', () => {
    expect(editVisit(visitLog, { babyId: twin.id }).measurementsByBaby).toMatchObject({
      [baby.id]: [],
      [twin.id]: [{ id: visit.id }],
    });
  });
});

describe('a deleted measurement', () => {
  const deletedLog = deleteMeasurements(visitLog, [visit.id], slowContext);
  const [tombstone] = deletedLog.measurementTombstones;

  test('has a tombstone that outranks it, even on a slow clock', () => {
    expect(isDeletedBy(visit, tombstone)).toBe(true);
  });

  test('outranks its tombstone once restored', () => {
    expect(isDeletedBy(findMeasurement(restoreOldestItem(deletedLog), visit.id), tombstone)).toBe(
      false,
    );
  });

  test.each([
    ['2027-02-07T13:59:59.999Z', 1],
    ['2027-02-07T14:00:00.000Z', 0],
  ])('at %s is kept %i times', (now, expectedCount) => {
    expect(purgeDeletions(deletedLog, now).recentlyDeleted).toHaveLength(expectedCount);
  });
});

describe('a deleted value', () => {
  const logWithoutHead = editVisit(visitLog, { headCm: undefined });

  test('is restored without undoing a later edit of another field', () => {
    const restored = restoreOldestItem(editVisit(logWithoutHead, { weightKg: 8.2 }));
    expect(findMeasurement(restored, visit.id)).toMatchObject({ weightKg: 8.2, headCm: 44 });
  });

  test('swaps with a value that was entered in its place', () => {
    const restored = restoreOldestItem(editVisit(logWithoutHead, { headCm: 45 }));
    expect(restored.recentlyDeleted.map(getDeletedValues)).toEqual([{ headCm: 45 }]);
  });

  test('comes back alone after the rest of its measurement was deleted', () => {
    const restored = restoreOldestItem(deleteMeasurements(logWithoutHead, [visit.id], context));
    expect(findMeasurement(restored, visit.id)).toMatchObject({ weightKg: undefined, headCm: 44 });
  });

  test('is joined by that rest when it is restored too', () => {
    const restored = restoreOldestItem(
      restoreOldestItem(deleteMeasurements(logWithoutHead, [visit.id], context)),
    );
    expect(findMeasurement(restored, visit.id)).toMatchObject({ weightKg: 8, headCm: 44 });
  });
});
