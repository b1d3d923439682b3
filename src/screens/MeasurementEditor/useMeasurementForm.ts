import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { rememberInputPreferences } from '../../components/measureFields/inputPreferences';
import { isBeforeDueDate, useMeasureFields } from '../../components/measureFields/useMeasureFields';
import { usePlausibilityCheck } from '../../components/measureFields/usePlausibilityCheck';
import { useFormatter } from '../../contexts/FormatterContext';
import { useServices } from '../../contexts/ServicesContext';
import { useToday } from '../../contexts/TodayContext';
import type { CalendarDate } from '../../growth/calendarDate';
import { previewMeasurement } from '../../growth/measurementPreview';
import { getPrimaryMeasure } from '../../growth/series';
import { MEASURES } from '../../growth/types';
import { useRecordStore } from '../../hooks/useRecords';
import { selectSeries } from '../../hooks/useSeries';
import { addMeasurements, editMeasurements } from '../../records/measurementChanges';
import { normalizeNote } from '../../records/note';
import { findMeasurement, getMeasurements } from '../../records/records';
import { hasAnyValue, type Baby, type Measurement } from '../../records/schemas';
import { getMeasurementDateError } from '../../text/validationText';

/** The Measurement Editor's input, its live preview and its save. */
export function useMeasurementForm(
  initialBaby: Baby,
  storedMeasurement?: Measurement,
  initialDate?: CalendarDate,
) {
  const store = useRecordStore();
  const { haptics } = useServices();
  const formatter = useFormatter();
  const today = useToday();
  const confirmValues = usePlausibilityCheck();
  const [baby, setBaby] = useState(initialBaby);
  const [fixedDate, setFixedDate] = useState(storedMeasurement?.date ?? initialDate);
  const [note, setNote] = useState(storedMeasurement?.note ?? '');
  const [failedSubmitCount, setFailedSubmitCount] = useState(0);
  // Not subscribed, so that the closing sheet does not compare its input with its own save.
  const [records, setRecords] = useState(store.getRecords);

  const date = fixedDate ?? today;
  const fields = useMeasureFields(isBeforeDueDate(baby, date), storedMeasurement);
  const isMoved =
    storedMeasurement !== undefined &&
    (date !== storedMeasurement.date || baby.id !== storedMeasurement.babyId);
  const isDirty = fields.isDirty || isMoved || note.trim() !== (storedMeasurement?.note ?? '');
  // The date follows `today` across midnight only until typing begins.
  if (isDirty && fixedDate === undefined) setFixedDate(today);

  // A stored date stays valid even if travel across time zones has made it "tomorrow".
  const dateError =
    storedMeasurement && !isMoved
      ? undefined
      : getMeasurementDateError(date, baby, today, formatter);
  const isEmpty = !fields.hasErrors && !hasAnyValue(fields.values);
  const series = selectSeries(records, baby);
  const preview = previewMeasurement(series, {
    id: '',
    ...storedMeasurement,
    ...fields.values,
    date,
  });

  /** Resolves to the saved measurement, or to undefined if the input is invalid or unconfirmed. */
  async function saveInput(): Promise<Measurement | undefined> {
    if (dateError || fields.hasErrors || isEmpty) {
      fields.revealErrors();
      setFailedSubmitCount(failedSubmitCount + 1);
      haptics.playFeedback('error');
      return undefined;
    }
    const values = await confirmValues(
      preview.points,
      fields,
      isMoved ? MEASURES : fields.changedMeasures,
    );
    if (!values) return undefined;

    const input = { babyId: baby.id, date, ...values, note: normalizeNote(note) };
    const savedRecords = await store.commitChange((current, context) => {
      const changed = storedMeasurement
        ? editMeasurements(current, [{ ...input, id: storedMeasurement.id }], context)
        : addMeasurements(current, [input], context);
      return rememberInputPreferences(changed, fields);
    });
    haptics.playFeedback('success');
    return storedMeasurement
      ? findMeasurement(savedRecords, storedMeasurement.id)
      : getMeasurements(savedRecords, baby.id).at(-1);
  }

  /** Empties the form for a further measurement of `nextBaby`, on the same date. */
  function resetInput(nextBaby: Baby) {
    fields.clearFields();
    setNote('');
    setFailedSubmitCount(0);
    setBaby(nextBaby);
    setRecords(store.getRecords());
  }

  return {
    isNew: storedMeasurement === undefined,
    baby,
    setBaby,
    babies: records.babies,
    primaryMeasure: getPrimaryMeasure(series),
    date,
    setDate: setFixedDate,
    dateError,
    fields,
    note,
    setNote,
    preview: dateError ? undefined : preview,
    failedSubmitCount,
    emptyError:
      failedSubmitCount > 0 && isEmpty ? t`Enter a weight, height or head size.` : undefined,
    isDirty,
    saveInput,
    resetInput,
  };
}

export type MeasurementForm = ReturnType<typeof useMeasurementForm>;
