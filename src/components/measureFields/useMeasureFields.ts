import { useState } from 'react';
import { useFormatter } from '../../contexts/FormatterContext';
import { MEASURE_KEYS, MEASURES, type Measure, type MeasureValues } from '../../growth/types';
import { createFieldDrafts, editFieldDraft, type FieldDraft } from './fieldDraft';
import { parseField } from './fieldParsing';

/** Holds the weight, height and head inputs, and the SI values parsed from them. */
export function useMeasureFields(storedValues: MeasureValues = {}) {
  const formatter = useFormatter();
  const [drafts, setDrafts] = useState(() =>
    createFieldDrafts(formatter.options.units, storedValues, formatter.getDecimalSeparator()),
  );
  const [typingMeasure, setTypingMeasure] = useState<Measure>();

  const parsedFields = {
    weight: parseField(drafts.weight, formatter),
    height: parseField(drafts.height, formatter),
    head: parseField(drafts.head, formatter),
  };
  const values: MeasureValues = {
    weightKg: parsedFields.weight.value,
    heightCm: parsedFields.height.value,
    headCm: parsedFields.head.value,
  };
  const hasErrors = MEASURES.some((measure) => parsedFields[measure].error);
  const changedMeasures = MEASURES.filter(
    (measure) => parsedFields[measure].value !== storedValues[MEASURE_KEYS[measure]],
  );

  function updateDraft(draft: FieldDraft) {
    setDrafts((current) => ({ ...current, [draft.measure]: draft }));
    setTypingMeasure(draft.measure);
  }

  /** An error that more digits could resolve is withheld until typing in that field ends. */
  function getVisibleError(measure: Measure) {
    const { error } = parsedFields[measure];
    return error?.isIncomplete && measure === typingMeasure ? undefined : error;
  }

  /** Empties the fields and keeps their units. */
  function clearFields() {
    for (const measure of MEASURES)
      updateDraft(editFieldDraft(drafts[measure], { text: '', ouncesText: '' }));
  }

  return {
    drafts,
    values,
    hasErrors,
    changedMeasures,
    isDirty: hasErrors || changedMeasures.length > 0,
    updateDraft,
    getVisibleError,
    revealErrors: () => setTypingMeasure(undefined),
    clearFields,
  };
}

export type MeasureFieldsState = ReturnType<typeof useMeasureFields>;
