import type { Removal } from '../recentlyDeleted';
import { findBaby, getMeasurements, type Records } from '../records';
import {
  BABY_FIELDS,
  MEASUREMENT_FIELDS,
  type Baby,
  type DeletedItem,
  type Measurement,
} from '../schemas';

/** A measurement of this phone, and what a merge makes of it. `after` is undefined if it is deleted. */
export interface Transition {
  before: Measurement;
  after: Measurement | undefined;
  /** True if it was joined with an equal measurement of the other phone. */
  isPaired?: boolean;
  /** True if it left for a baby that the file does not hold. */
  isMoved?: boolean;
}

/** What a merge does to one baby. */
export interface BabyChanges {
  baby: Baby;
  /** Undefined if the baby is new to this phone. */
  previousBaby: Baby | undefined;
  newCount: number;
  changedCount: number;
  deletedCount: number;
  /** Measurements that now belong to another baby. */
  movedCount: number;
  pairedCount: number;
}

function listChangedFields(before: Measurement, after: Measurement) {
  return MEASUREMENT_FIELDS.filter((field) => before[field] !== after[field]);
}

/** Lists what `transitions` delete or overwrite. */
export function listRemovals(transitions: readonly Transition[]): Removal[] {
  return transitions.flatMap(({ before, after }) => {
    if (!after) return { measurement: before };
    const fields = listChangedFields(before, after).filter((field) =>
      field === 'note' ? !after.note?.includes(before.note ?? '') : before[field] !== undefined,
    );
    return fields.length > 0 ? { measurement: before, fields } : [];
  });
}

/** Of a deleted measurement that a merge brings back as `revived`, `item` keeps only what differs. */
export function narrowDeletedItem(
  item: DeletedItem,
  revived: Measurement | undefined,
): DeletedItem[] {
  if (item.fields || !revived) return [item];
  return listRemovals([{ before: item.measurement, after: revived }]).map((removal) => ({
    ...item,
    ...removal,
  }));
}

export function countBabyChanges(
  baby: Baby,
  local: Records,
  merged: Records,
  transitions: readonly Transition[],
): BabyChanges {
  const counts = { changedCount: 0, deletedCount: 0, movedCount: 0, pairedCount: 0 };
  const keptIds = new Set<string>();
  for (const { before, after, isPaired, isMoved } of transitions) {
    if (after?.babyId === baby.id) keptIds.add(after.id);
    if (!after && !isMoved) counts.deletedCount += 1;
    else if (after?.babyId !== baby.id) counts.movedCount += 1;
    else if (listChangedFields(before, after).length > 0) counts.changedCount += 1;
    else if (isPaired) counts.pairedCount += 1;
  }
  const newCount = getMeasurements(merged, baby.id).length - keptIds.size;
  return { baby, previousBaby: findBaby(local, baby.id), newCount, ...counts };
}

export function hasVisibleChanges({ baby, previousBaby, ...counts }: BabyChanges): boolean {
  return (
    counts.newCount + counts.changedCount + counts.deletedCount + counts.movedCount > 0 ||
    BABY_FIELDS.some((field) => baby[field] !== previousBaby?.[field])
  );
}
