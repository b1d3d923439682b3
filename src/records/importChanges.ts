import { addMeasurements, editMeasurements, type MeasurementEdit } from './measurementChanges';
import { addDeletedItems, type Removal } from './recentlyDeleted';
import {
  getMeasurements,
  indexById,
  listAllMeasurements,
  type ChangeContext,
  type Records,
} from './records';
import {
  hasAnyValue,
  type ImportedFields,
  type Measurement,
  type MeasurementField,
  type MeasurementInput,
} from './schemas';
import { getFieldStamp } from './stamps';

const IMPORTED_FIELDS = ['weightKg', 'heightCm', 'headCm', 'note'] as const;

export type ImportedContent = Pick<Measurement, (typeof IMPORTED_FIELDS)[number]>;

/** A new measurement, or what the stored measurement `completedId` lacks. */
export interface ImportItem extends Pick<MeasurementInput, 'date'> {
  content: ImportedContent;
  completedId?: string;
}

/** Lists the fields that `content` has and `measurement` lacks. */
function listAddedFields(content: ImportedContent, measurement: Measurement | undefined) {
  return IMPORTED_FIELDS.filter(
    (field) => content[field] !== undefined && measurement?.[field] === undefined,
  );
}

/** Stores `items` without overwriting any field, and records them as the baby's last import. */
export function importMeasurements(
  records: Records,
  babyId: string,
  items: readonly ImportItem[],
  context: ChangeContext,
): Records {
  const storedById = indexById(listAllMeasurements(records));
  const inputs: MeasurementInput[] = [];
  const edits: MeasurementEdit[] = [];
  for (const { date, content, completedId } of items) {
    const stored = completedId === undefined ? undefined : storedById.get(completedId);
    if (stored) {
      const entries = listAddedFields(content, stored).map((field) => [field, content[field]]);
      edits.push({ id: stored.id, ...Object.fromEntries(entries) });
    } else {
      inputs.push({ babyId, date, ...content });
    }
  }
  const changedRecords = addMeasurements(
    editMeasurements(records, edits, context),
    inputs,
    context,
  );

  const importedFields = getMeasurements(changedRecords, babyId)
    .map((measurement) => ({
      id: measurement.id,
      fields: listAddedFields(measurement, storedById.get(measurement.id)),
      stamp: measurement.updatedAt,
    }))
    .filter(({ fields }) => fields.length > 0);
  const fieldsOfOtherBabies = records.lastImport.filter(
    ({ id }) => storedById.has(id) && storedById.get(id)?.babyId !== babyId,
  );
  return { ...changedRecords, lastImport: [...fieldsOfOtherBabies, ...importedFields] };
}

function createUndoEdit(
  measurement: Measurement,
  { id, fields, stamp }: ImportedFields,
): MeasurementEdit | undefined {
  const isEdited = (field: MeasurementField) => getFieldStamp(measurement, field) > stamp;
  const uneditedFields = fields.filter((field) => !isEdited(field));
  // Moving a measurement to another date or baby is an edit of all its values.
  if (uneditedFields.length === 0 || isEdited('date') || isEdited('babyId')) return undefined;

  const edit = { id, ...Object.fromEntries(uneditedFields.map((field) => [field, undefined])) };
  const deletesEditedNote =
    measurement.note !== undefined && isEdited('note') && !hasAnyValue({ ...measurement, ...edit });
  return deletesEditedNote ? undefined : edit;
}

/** Lists the edits that remove what the baby's last import stored and nobody has edited since. */
export function listUndoEdits(
  measurements: readonly Measurement[],
  lastImport: readonly ImportedFields[],
): MeasurementEdit[] {
  const importedById = indexById(lastImport);
  return measurements.flatMap((measurement) => {
    const importedFields = importedById.get(measurement.id);
    return (importedFields && createUndoEdit(measurement, importedFields)) ?? [];
  });
}

/** Moves the unedited values and notes of the baby's last import to Recently deleted. */
export function undoLastImport(records: Records, babyId: string, context: ChangeContext): Records {
  const measurements = getMeasurements(records, babyId);
  const editedRecords = editMeasurements(
    records,
    listUndoEdits(measurements, records.lastImport),
    context,
  );

  // `editMeasurements` keeps removed values in Recently deleted, but not removed notes.
  const remainingById = indexById(getMeasurements(editedRecords, babyId));
  const noteRemovals = measurements
    .filter(({ id, note }) => remainingById.has(id) && remainingById.get(id)?.note !== note)
    .map((measurement): Removal => ({ measurement, fields: ['note'] }));

  const measurementsById = indexById(measurements);
  return {
    ...addDeletedItems(editedRecords, noteRemovals, context),
    lastImport: records.lastImport.filter(({ id }) => !measurementsById.has(id)),
  };
}
