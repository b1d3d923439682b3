import { EMPTY_RECORDS, getMeasurements, listAllMeasurements, type Records } from '../records';

/**
 * Returns what a merge needs to know about the babies in `babyIds`, and of everything else only ids
 * and times. A measurement that was moved to another baby gets a tombstone with the time of the
 * move, which removes an older copy and cannot outrank the moved one.
 */
export function extractBabies(records: Records, babyIds: readonly string[]): Records {
  const moveTombstones = listAllMeasurements(records).flatMap(({ id, babyId, stamps }) =>
    stamps?.babyId && !babyIds.includes(babyId)
      ? { id, deletedAt: stamps.babyId, isMoved: true }
      : [],
  );
  return {
    ...EMPTY_RECORDS,
    babies: records.babies.filter(({ id }) => babyIds.includes(id)),
    measurementsByBaby: Object.fromEntries(babyIds.map((id) => [id, getMeasurements(records, id)])),
    measurementTombstones: [...records.measurementTombstones, ...moveTombstones],
    babyLinks: records.babyLinks,
  };
}
