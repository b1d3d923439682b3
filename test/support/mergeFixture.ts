import {
  addMeasurements,
  deleteMeasurements,
  editMeasurements,
} from '../../src/records/measurementChanges';
import { listAllMeasurements } from '../../src/records/records';
import { createBaby, createChangeContext, createRecords } from './builders';
import { getLogsByName, mergeFile } from './phones';

export const maya = createBaby();
export const zoe = createBaby({ name: 'Zoe' });
export const shared = createRecords([
  [maya, [{ day: 10, weightKg: 4, note: 'clinic' }]],
  [zoe, []],
]);
export const [{ id: sharedId }] = listAllMeasurements(shared);

export const createContext = (day: number) => createChangeContext(`2026-06-0${day}T12:00:00.000Z`);
export const addVisit = (records, values, day = 1) =>
  addMeasurements(
    records,
    [{ babyId: maya.id, date: '2026-05-01', ...values }],
    createContext(day),
  );
export const editShared = (records, changes, day = 1) =>
  editMeasurements(records, [{ id: sharedId, ...changes }], createContext(day));
export const deleteShared = (records, day = 1) =>
  deleteMeasurements(records, [sharedId], createContext(day));
export const listWeights = (records, name = 'Maya') =>
  getLogsByName(records)[name].map(({ weightKg }) => weightKg);
export const getLastMeasurement = (records) => getLogsByName(records).Maya.at(-1);

/** Asserts that both directions give the same log, and returns the result on the first phone. */
export function mergeBothWays(first, second) {
  const merged = mergeFile(first, second);
  expect(getLogsByName(mergeFile(second, first))).toEqual(getLogsByName(merged));
  return merged;
}
