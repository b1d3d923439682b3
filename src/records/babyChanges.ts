import type { MeasureValues } from '../growth/types';
import { listMovedIds } from './birthDate';
import { AppError } from './errors';
import { addMeasurements, editMeasurements } from './measurementChanges';
import { findBaby, getMeasurements, upsertById, type ChangeContext, type Records } from './records';
import { BABY_FIELDS, hasAnyValue, type Baby, type BabyInput } from './schemas';
import { stampChanges } from './stamps';

/** Appends a baby, with `birthValues` as its first measurement if there are any. */
export function addBaby(
  records: Records,
  input: BabyInput,
  birthValues: MeasureValues,
  context: ChangeContext,
): Records {
  const baby: Baby = {
    id: context.createId(),
    ...input,
    createdAt: context.now,
    updatedAt: context.now,
  };
  const recordsWithBaby = {
    ...records,
    babies: [...records.babies, baby],
    measurementsByBaby: { ...records.measurementsByBaby, [baby.id]: [] },
  };
  if (!hasAnyValue(birthValues)) return recordsWithBaby;
  return addMeasurements(
    recordsWithBaby,
    [{ babyId: baby.id, date: baby.birthDate, ...birthValues }],
    context,
  );
}

/** A new birth date takes the birth measurement and those in `chosenIds` along. */
export function editBaby(
  records: Records,
  { id, ...changes }: Partial<BabyInput> & { id: string },
  chosenIds: readonly string[],
  context: ChangeContext,
): Records {
  const storedBaby = findBaby(records, id);
  if (!storedBaby) throw new AppError('missingBaby');
  const baby = stampChanges(storedBaby, BABY_FIELDS, changes, context.now);
  const recordsWithBaby = { ...records, babies: upsertById(records.babies, [baby]) };
  if (baby.birthDate === storedBaby.birthDate) return recordsWithBaby;

  const edits = listMovedIds(storedBaby, getMeasurements(records, id), chosenIds).map(
    (movedId) => ({
      id: movedId,
      date: baby.birthDate,
    }),
  );
  return editMeasurements(recordsWithBaby, edits, context);
}

/** Removes the baby with its measurements, deleted items and reminders, and records no deletion. */
export function removeBaby(records: Records, babyId: string): Records {
  const measurementsByBaby = { ...records.measurementsByBaby };
  delete measurementsByBaby[babyId];
  return {
    ...records,
    babies: records.babies.filter(({ id }) => id !== babyId),
    measurementsByBaby,
    reminders: records.reminders.filter((reminder) => reminder.babyId !== babyId),
    recentlyDeleted: records.recentlyDeleted.filter(
      ({ measurement }) => measurement.babyId !== babyId,
    ),
  };
}

export function deleteBaby(records: Records, babyId: string, { now }: ChangeContext): Records {
  return {
    ...removeBaby(records, babyId),
    babyTombstones: upsertById(records.babyTombstones, [{ id: babyId, deletedAt: now }]),
  };
}
