import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { useMeasureFields } from '../../components/measureFields/useMeasureFields';
import { usePlausibilityCheck } from '../../components/measureFields/usePlausibilityCheck';
import { useFormatter } from '../../contexts/FormatterContext';
import { useServices } from '../../contexts/ServicesContext';
import { useToday } from '../../contexts/TodayContext';
import type { CalendarDate } from '../../growth/calendarDate';
import { previewMeasurement } from '../../growth/measurementPreview';
import { MEASURES } from '../../growth/types';
import { useRecordStore } from '../../hooks/useRecords';
import { selectSeries } from '../../hooks/useSeries';
import { addMeasurements, editMeasurements } from '../../records/measurementChanges';
import { normalizeNote } from '../../records/note';
import { findMeasurement, getMeasurements } from '../../records/records';
import { hasAnyValue, type Baby, type Measurement } from '../../records/schemas';
import { getMeasurementDateError } from '../../text/validationText';

/** The Measurement Editor's input, its live preview and its save. */
export function useMeasurementForm(initialBaby: Baby, storedMeasurement: Measurement | undefined) {
  const store = useRecordStore();
  const { haptics } = useServices();
  const formatter = useFormatter();
  const today = useToday();
  const confirmValues = usePlausibilityCheck();
  const fields = useMeasureFields(storedMeasurement);
  const [baby, setBaby] = useState(initialBaby);
  // Undefined follows `today` across midnight.
  const [fixedDate, setFixedDate] = useState(storedMeasurement?.date);
  const [note, setNote] = useState(storedMeasurement?.note ?? '');
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const date = fixedDate ?? today;
  const isMoved =
    storedMeasurement !== undefined &&
    (date !== storedMeasurement.date || baby.id !== storedMeasurement.babyId);
  // A stored date stays valid even if travel across time zones has made it "tomorrow".
  const dateError =
    storedMeasurement && !isMoved
      ? undefined
      : getMeasurementDateError(date, baby, today, formatter);
  const isEmpty = !fields.hasErrors && !hasAnyValue(fields.values);
  // Read on each render but not subscribed, so that a save does not render the closing sheet.
  const series = selectSeries(store.getRecords(), baby);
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
      setWasSubmitted(true);
      haptics.playFeedback('error');
      return undefined;
    }
    const checkedMeasures = isMoved ? MEASURES : fields.changedMeasures;
    const values = await confirmValues(preview.points, fields, checkedMeasures);
    if (!values) return undefined;

    const input = { babyId: baby.id, date, ...values, note: normalizeNote(note) };
    const savedRecords = await store.commitChange((records, context) =>
      storedMeasurement
        ? editMeasurements(records, [{ ...input, id: storedMeasurement.id }], context)
        : addMeasurements(records, [input], context),
    );
    haptics.playFeedback('success');
    return storedMeasurement
      ? findMeasurement(savedRecords, storedMeasurement.id)
      : getMeasurements(savedRecords, baby.id).at(-1);
  }

  function clearInput() {
    fields.clearFields();
    setNote('');
    setWasSubmitted(false);
  }

  return {
    baby,
    setBaby,
    date,
    setDate: (newDate: CalendarDate) => setFixedDate(newDate === today ? undefined : newDate),
    dateError,
    fields,
    note,
    setNote,
    preview: dateError ? undefined : preview,
    emptyError: wasSubmitted && isEmpty ? t`Enter a weight, height or head size.` : undefined,
    isDirty: fields.isDirty || isMoved || note.trim() !== (storedMeasurement?.note ?? ''),
    saveInput,
    clearInput,
  };
}

export type MeasurementForm = ReturnType<typeof useMeasurementForm>;
