import { useState } from 'react';
import { useMeasureFields } from '../../components/measureFields/useMeasureFields';
import { usePlausibilityCheck } from '../../components/measureFields/usePlausibilityCheck';
import { useFormatter } from '../../contexts/FormatterContext';
import { useServices } from '../../contexts/ServicesContext';
import { useToday } from '../../contexts/TodayContext';
import type { CalendarDate } from '../../growth/calendarDate';
import { previewEntry, UNSAVED_ENTRY } from '../../growth/entryPreview';
import { MEASURES } from '../../growth/types';
import { useRecordStore } from '../../hooks/useRecords';
import { selectSeries } from '../../hooks/useSeries';
import { getEntryDateError } from '../../records/entryValidation';
import { saveMeasurement } from '../../records/measurementChanges';
import { normalizeNote } from '../../records/note';
import { hasAnyValue, type Baby, type Measurement } from '../../records/schemas';

/** The Measurement Editor's input, its live preview and its save. */
export function useEntryForm(initialBaby: Baby, storedEntry: Measurement | undefined) {
  const store = useRecordStore();
  const { createId, haptics } = useServices();
  const formatter = useFormatter();
  const today = useToday();
  const confirmValues = usePlausibilityCheck();
  const fields = useMeasureFields(storedEntry);
  const [baby, setBaby] = useState(initialBaby);
  // Undefined follows `today` across midnight.
  const [fixedDate, setFixedDate] = useState(storedEntry?.date);
  const [note, setNote] = useState(storedEntry?.note ?? '');
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const date = fixedDate ?? today;
  const isMoved =
    storedEntry !== undefined && (date !== storedEntry.date || baby.id !== storedEntry.babyId);
  // A stored date stays valid even if travel across time zones has made it "tomorrow".
  const dateError =
    storedEntry && !isMoved ? undefined : getEntryDateError(date, baby, today, formatter);
  const isEmpty = !fields.hasErrors && !hasAnyValue(fields.values);
  // Read on each render but not subscribed, so that a save does not render the closing sheet.
  const series = selectSeries(store.getRecords(), baby);
  const preview = previewEntry(series, {
    ...UNSAVED_ENTRY,
    ...storedEntry,
    ...fields.values,
    date,
  });

  /** Resolves to the saved entry, or to undefined if the input is invalid or unconfirmed. */
  async function saveEntry(): Promise<Measurement | undefined> {
    if (dateError || fields.hasErrors || isEmpty) {
      fields.revealErrors();
      setWasSubmitted(true);
      haptics.playFeedback('error');
      return undefined;
    }
    const checkedMeasures = isMoved ? MEASURES : fields.changedMeasures;
    const values = await confirmValues(preview.points, fields, checkedMeasures);
    if (!values) return undefined;

    const now = new Date().toISOString();
    const entry: Measurement = {
      id: storedEntry?.id ?? createId(),
      babyId: baby.id,
      date,
      ...values,
      note: normalizeNote(note),
      createdAt: storedEntry?.createdAt ?? now,
      updatedAt: now,
    };
    await store.commitChange((records) => saveMeasurement(records, entry, storedEntry?.babyId));
    haptics.playFeedback('success');
    return entry;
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
    emptyError: wasSubmitted && isEmpty ? 'Enter a weight, height or head size.' : undefined,
    isDirty: fields.isDirty || isMoved || note.trim() !== (storedEntry?.note ?? ''),
    saveEntry,
    clearInput,
  };
}

export type EntryForm = ReturnType<typeof useEntryForm>;
