import { compareMeasurements, compareStrings } from '../../growth/measurementOrder';
import { MAX_NOTE_LENGTH } from '../limits';
import { indexById } from '../records';
import { hasAnyValue, MEASUREMENT_FIELDS, type Measurement, type Tombstone } from '../schemas';
import { getStampAfter, isDeletedBy } from '../stamps';
import { groupByKey, IdGroups } from './idGroups';
import { findLatest, mergeFields } from './mergeFields';

const NOTE_SEPARATOR = ' · ';

/** One phone's measurements. Both logs of a merge must use the same id for the same baby. */
export interface Log {
  measurements: readonly Measurement[];
  tombstones: readonly Tombstone[];
}

/** One phone's version of a measurement. */
interface Copy {
  measurement: Measurement;
  /** Its own id, and those that this phone has joined to it. */
  ids: string[];
  /** True if the other phone deleted every one of `ids` after the last change of this copy. */
  isDeleted: boolean;
}

function listJoins(tombstones: readonly Tombstone[]): [string, string][] {
  return tombstones.flatMap(({ id, joinedTo }) => (joinedTo ? [[id, joinedTo]] : []));
}

function listCopies(log: Log, otherLog: Log): Copy[] {
  const joinsByTarget = groupByKey(listJoins(log.tombstones), ([, targetId]) => targetId);
  const otherTargets = new Map(listJoins(otherLog.tombstones));
  const otherDeletions = indexById(otherLog.tombstones.filter(({ joinedTo }) => !joinedTo));
  return log.measurements.map((measurement) => {
    const ids = [measurement.id, ...(joinsByTarget.get(measurement.id) ?? []).map(([id]) => id)];
    const isDeleted = ids.every((id) =>
      isDeletedBy(measurement, otherDeletions.get(otherTargets.get(id) ?? id)),
    );
    return { measurement, ids, isDeleted };
  });
}

/** Groups the measurements that only `copies` have by baby, date and values, oldest first. */
function groupUnsharedVisits(copies: Copy[], otherCopies: Copy[], groups: IdGroups) {
  const otherRoots = new Set(otherCopies.map(({ measurement }) => groups.findRoot(measurement.id)));
  const measurements = copies
    .filter((copy) => !copy.isDeleted && !otherRoots.has(groups.findRoot(copy.measurement.id)))
    .map(({ measurement }) => measurement);
  const visits = groupByKey(measurements, ({ babyId, date, weightKg, heightCm, headCm }) =>
    [babyId, date, weightKg, heightCm, headCm].join(),
  );
  for (const list of visits.values()) list.sort(compareMeasurements);
  return visits;
}

/** Pairs one to one, so equal measurements that one phone holds stay separate. */
function pairSameVisits(localCopies: Copy[], remoteCopies: Copy[], groups: IdGroups) {
  const remoteVisits = groupUnsharedVisits(remoteCopies, localCopies, groups);
  return [...groupUnsharedVisits(localCopies, remoteCopies, groups)].flatMap(([key, list]) =>
    list.flatMap(({ id }, index) => {
      const match = remoteVisits.get(key)?.[index];
      return match ? { localId: id, remoteId: match.id } : [];
    }),
  );
}

/** Sorts the parts, so the order of merges does not matter. Undefined if they do not fit. */
function combineNotes(first: string | undefined, second: string | undefined): string | undefined {
  if (!first || !second || first === second) return first || second;
  const parts = new Set([first, second].flatMap((note) => note.split(NOTE_SEPARATOR)));
  const note = [...parts].sort().join(NOTE_SEPARATOR);
  return note.length <= MAX_NOTE_LENGTH ? note : undefined;
}

function mergeCopies(first: Copy, second: Copy): Copy {
  const merged = mergeFields(first.measurement, second.measurement, MEASUREMENT_FIELDS);
  const ids = [...new Set([...first.ids, ...second.ids])];
  const isNewJoin = ids.length > Math.max(first.ids.length, second.ids.length);
  const note = isNewJoin
    ? combineNotes(first.measurement.note, second.measurement.note)
    : undefined;
  return {
    measurement: note ? { ...merged, note } : merged,
    ids,
    isDeleted: first.isDeleted && second.isDeleted,
  };
}

/** A copy that already joins the others comes first, so their notes are not combined again. */
function compareCopies(first: Copy, second: Copy): number {
  return (
    second.ids.length - first.ids.length ||
    compareStrings(first.measurement.id, second.measurement.id)
  );
}

/** Its time does not depend on the clock, so both phones create the same one. */
function createTombstone({ id, updatedAt }: Measurement): Tombstone {
  return { id, deletedAt: getStampAfter(updatedAt, updatedAt) };
}

/** Leaves a `joinedTo` tombstone for each id but a group's root, and a deletion for a root that is not live. */
function mergeTombstones(logs: Log[], groups: IdGroups, liveIds: Set<string>): Tombstone[] {
  const tombstones = logs.flatMap((log) => log.tombstones);
  const tombstoneIds = new Set(tombstones.map(({ id }) => id));
  const newJoins = logs
    .flatMap((log) => log.measurements)
    .filter(({ id }) => groups.findRoot(id) !== id && !tombstoneIds.has(id))
    .map(createTombstone);
  const keepLatest = (list: Tombstone[], getId: (tombstone: Tombstone) => string) =>
    [...groupByKey(list, getId)].map(([id, versions]) => ({
      id,
      deletedAt: findLatest(versions.map(({ deletedAt }) => deletedAt)),
    }));

  const joins = keepLatest([...tombstones, ...newJoins], ({ id }) => id)
    .map((tombstone) => ({ ...tombstone, joinedTo: groups.findRoot(tombstone.id) }))
    .filter(({ id, joinedTo }) => id !== joinedTo);
  const deletions = keepLatest(
    tombstones.filter(({ joinedTo }) => !joinedTo),
    ({ id }) => groups.findRoot(id),
  ).filter(({ id }) => !liveIds.has(id));
  return [...joins, ...deletions];
}

/**
 * Merges two logs; swapping them gives the same measurements and tombstones. `groups` maps each
 * old id to the one that its measurement has now.
 */
export function mergeMeasurements(local: Log, remote: Log) {
  const groups = new IdGroups(listJoins([...local.tombstones, ...remote.tombstones]));
  const localCopies = listCopies(local, remote);
  const remoteCopies = listCopies(remote, local);
  const pairs = pairSameVisits(localCopies, remoteCopies, groups);
  for (const { localId, remoteId } of pairs) groups.joinIds(localId, remoteId);

  const copiesByRoot = groupByKey([...localCopies, ...remoteCopies], ({ measurement }) =>
    groups.findRoot(measurement.id),
  );
  const survivors = [...copiesByRoot].flatMap(([id, copies]) => {
    const { measurement, isDeleted } = copies.sort(compareCopies).reduce(mergeCopies);
    return isDeleted ? [] : { ...measurement, id };
  });
  // If each phone removed a different value, a measurement can be left with none.
  const measurements = survivors.filter(hasAnyValue);
  const emptied = {
    measurements: [],
    tombstones: survivors.filter((item) => !hasAnyValue(item)).map(createTombstone),
  };
  return {
    measurements,
    tombstones: mergeTombstones(
      [local, remote, emptied],
      groups,
      new Set(measurements.map(({ id }) => id)),
    ),
    groups,
    /** The local measurements that this merge joined with an equal one. */
    pairedIds: new Set(pairs.map(({ localId }) => localId)),
  };
}
