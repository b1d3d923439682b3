import { useState } from 'react';
import { useFormatter } from '../../contexts/FormatterContext';
import { getScoringAge, isBornPreterm } from '../../growth/age';
import type { CalendarDate } from '../../growth/calendarDate';
import {
  MEASURE_KEYS,
  MEASURES,
  type GrowthBaby,
  type Measure,
  type MeasureValues,
  type UnitSystem,
} from '../../growth/types';
import { useSetting } from '../../hooks/useRecords';
import { createFieldDrafts, editFieldDraft, toggleFieldUnits, type FieldDraft } from './fieldDraft';
import { parseField } from './fieldParsing';

/** Whether `date` precedes the due date of a preterm baby, with or without corrected age. */
export function isBeforeDueDate(baby: GrowthBaby, date: CalendarDate): boolean {
  return isBornPreterm(baby) && getScoringAge({ ...baby, usesCorrectedAge: true }, date).days < 0;
}

/** Holds the weight, height and head inputs, and the SI values parsed from them. */
export function useMeasureFields(acceptsPretermGrams: boolean, storedValues: MeasureValues = {}) {
  const formatter = useFormatter();
  const fieldUnits = useSetting('fieldUnits');
  const decimalSeparator = formatter.getDecimalSeparator();
  const [drafts, setDrafts] = useState(() =>
    createFieldDrafts(
      { units: formatter.options.units, fieldUnits },
      storedValues,
      decimalSeparator,
    ),
  );
  const [typingMeasure, setTypingMeasure] = useState<Measure>();

  const parsedFields = {
    weight: parseField(drafts.weight, formatter, acceptsPretermGrams),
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

  function toggleUnits(measure: Measure) {
    updateDraft(toggleFieldUnits(drafts[measure], parsedFields[measure].value, decimalSeparator));
  }

  function setUnits(units: UnitSystem) {
    MEASURES.filter((measure) => drafts[measure].units !== units).forEach(toggleUnits);
  }

  /** An error that more digits could resolve is withheld until typing in that field ends. */
  function getVisibleError(measure: Measure): string | undefined {
    const { error } = parsedFields[measure];
    return error?.isIncomplete && measure === typingMeasure ? undefined : error?.message;
  }

  /** Empties the fields and keeps their units. */
  function clearFields() {
    for (const measure of MEASURES)
      updateDraft(editFieldDraft(drafts[measure], { text: '', ouncesText: '' }));
  }

  return {
    drafts,
    values,
    isWeightInGrams: parsedFields.weight.isInGrams === true,
    hasErrors,
    changedMeasures,
    isDirty: hasErrors || changedMeasures.length > 0,
    updateDraft,
    toggleUnits,
    setUnits,
    getVisibleError,
    revealErrors: () => setTypingMeasure(undefined),
    clearFields,
  };
}

export type MeasureFieldsState = ReturnType<typeof useMeasureFields>;
