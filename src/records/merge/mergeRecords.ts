import { AppError } from '../errors';
import { assertWithinLimits } from '../integrity';
import { addDeletedItems, type Removal } from '../recentlyDeleted';
import {
  countMeasurements,
  getMeasurements,
  indexById,
  listAllMeasurements,
  type ChangeContext,
  type Records,
} from '../records';
import { MEASUREMENT_FIELDS, type Baby, type Measurement, type Tombstone } from '../schemas';
import { extractBabies } from './extractBabies';
import { groupByKey } from './idGroups';
import { matchBabies, type MergeAnswer } from './matchBabies';
import {
  countBabyChanges,
  hasVisibleChanges,
  listRemovals,
  narrowDeletedItem,
  type BabyChanges,
} from './mergeChanges';
import { isSameVersion } from './mergeFields';
import { mergeMeasurements } from './mergeMeasurements';

export interface MergePlan {
  /** Shares every unchanged list with the local records, so that storage rewrites none of them. */
  records: Records;
  removals: Removal[];
  /** One for each baby that the file holds or changes. */
  changes: BabyChanges[];
}

function reuseList<Item>(stored: readonly Item[], items: readonly Item[]): readonly Item[] {
  const isEqual =
    stored.length === items.length && stored.every((item, index) => item === items[index]);
  return isEqual ? stored : items;
}

function mapBabyId<Item extends { babyId: string }>(
  item: Item,
  mapId: (id: string) => string,
): Item {
  const babyId = mapId(item.babyId);
  return babyId === item.babyId ? item : { ...item, babyId };
}

function reuseMeasurements(local: Records, babies: readonly Baby[], measurements: Measurement[]) {
  const storedById = indexById(listAllMeasurements(local));
  const reused = measurements.map((measurement) => {
    const stored = storedById.get(measurement.id);
    return stored && isSameVersion(stored, measurement, MEASUREMENT_FIELDS) ? stored : measurement;
  });
  const listsByBaby = groupByKey(reused, ({ babyId }) => babyId);
  const entries = babies.map(
    ({ id }) => [id, reuseList(getMeasurements(local, id), listsByBaby.get(id) ?? [])] as const,
  );
  const isUnchanged =
    babies.length === local.babies.length &&
    entries.every(([id, list]) => list === local.measurementsByBaby[id]);
  return isUnchanged ? local.measurementsByBaby : Object.fromEntries(entries);
}

/** Stored tombstones keep their order and new ones follow, since the limit drops the first. */
function reuseTombstones(stored: readonly Tombstone[], tombstones: Tombstone[]) {
  const mergedById = indexById(tombstones);
  const unchanged = stored.filter(({ id, deletedAt, joinedTo }) => {
    const merged = mergedById.get(id);
    return merged?.deletedAt === deletedAt && merged.joinedTo === joinedTo;
  });
  const unchangedById = indexById(unchanged);
  return reuseList(stored, [
    ...unchanged,
    ...tombstones.filter(({ id }) => !unchangedById.has(id)),
  ]);
}

function assertMergeable(records: Records): void {
  assertWithinLimits(records.babies.length, countMeasurements(records), records.reminders.length);
  for (const { id, name, birthDate } of records.babies) {
    const date = getMeasurements(records, id).find((item) => item.date < birthDate)?.date;
    if (date) throw new AppError('mergedDateBeforeBirth', { babyName: name, date, birthDate });
  }
}

/** Undoing an import must not delete a visit that the other phone entered too, whichever phone joined the two. */
function excludeJoinedImports(
  local: Records,
  { tombstones, groups }: ReturnType<typeof mergeMeasurements>,
) {
  const storedById = indexById(local.measurementTombstones);
  const joinedIds = new Set(
    tombstones.filter(({ id }) => !storedById.get(id)?.joinedTo).map(({ joinedTo }) => joinedTo),
  );
  return local.lastImport.filter(({ id }) => !joinedIds.has(groups.findRoot(id)));
}

/** Computes a merge and its preview. Throws `AppError` if the result would not be valid. */
export function planMerge(
  local: Records,
  remote: Records,
  answers: readonly MergeAnswer[],
): MergePlan {
  const { babies, links, includedIds, getSharedId, getLocalId } = matchBabies(
    local,
    remote,
    answers,
  );
  const createLog = (records: Records) => ({
    measurements: listAllMeasurements(records).map((item) => mapBabyId(item, getSharedId)),
    tombstones: records.measurementTombstones,
  });
  const remoteLog = createLog(extractBabies(remote, includedIds));
  const log = mergeMeasurements(createLog(local), remoteLog);
  const measurements = log.measurements.map((item) => mapBabyId(item, getLocalId));
  const mergedById = indexById(measurements);

  function updateIds(measurement: Measurement): Measurement {
    const id = log.groups.findRoot(measurement.id);
    return mapBabyId(id === measurement.id ? measurement : { ...measurement, id }, getLocalId);
  }
  const deletedItems = local.recentlyDeleted.flatMap((item) => {
    const measurement = updateIds(item.measurement);
    const updatedItem = measurement === item.measurement ? item : { ...item, measurement };
    return narrowDeletedItem(updatedItem, mergedById.get(measurement.id));
  });
  const babiesById = indexById(babies);
  const records: Records = {
    settings: local.settings,
    babies: reuseList(local.babies, babies),
    babyLinks: reuseList(local.babyLinks, links),
    babyTombstones: reuseList(
      local.babyTombstones,
      local.babyTombstones.filter(({ id }) => !babiesById.has(getLocalId(id))),
    ),
    measurementsByBaby: reuseMeasurements(local, babies, measurements),
    measurementTombstones: reuseTombstones(local.measurementTombstones, log.tombstones),
    reminders: reuseList(
      local.reminders,
      local.reminders.map((reminder) => mapBabyId(reminder, getLocalId)),
    ),
    recentlyDeleted: reuseList(local.recentlyDeleted, deletedItems),
    lastImport: reuseList(local.lastImport, excludeJoinedImports(local, log)),
  };
  assertMergeable(records);

  const remoteTombstones = indexById(remoteLog.tombstones);
  const transitions = listAllMeasurements(local).map((stored) => {
    const before = updateIds(stored);
    return {
      before,
      after: mergedById.get(before.id),
      isPaired: log.pairedIds.has(stored.id),
      isMoved: remoteTombstones.get(before.id)?.isMoved,
    };
  });
  const transitionsByBaby = groupByKey(transitions, ({ before }) => before.babyId);
  const fileBabyIds = includedIds.map(getLocalId);
  const changes = babies
    .map((baby) => countBabyChanges(baby, local, records, transitionsByBaby.get(baby.id) ?? []))
    .filter((item) => fileBabyIds.includes(item.baby.id) || hasVisibleChanges(item));
  return { records, removals: listRemovals(transitions), changes };
}

/** Takes the babies and measurements of `remote` into `local`. What that replaces goes to Recently deleted. */
export function mergeRecords(
  local: Records,
  remote: Records,
  answers: readonly MergeAnswer[],
  context: ChangeContext,
): Records {
  const { records, removals } = planMerge(local, remote, answers);
  return addDeletedItems(records, removals, context);
}
