import { useState } from 'react';
import {
  rememberInputPreferences,
  usePrecisionNotice,
} from '../../components/measureFields/inputPreferences';
import { useMeasureFields } from '../../components/measureFields/useMeasureFields';
import { usePlausibilityCheck } from '../../components/measureFields/usePlausibilityCheck';
import { useFormatter } from '../../contexts/FormatterContext';
import { useServices } from '../../contexts/ServicesContext';
import { useToday } from '../../contexts/TodayContext';
import { previewMeasurement } from '../../growth/measurementPreview';
import { buildSeries } from '../../growth/series';
import { MEASURES } from '../../growth/types';
import { useRecords, useRecordStore } from '../../hooks/useRecords';
import { addBaby, editBaby } from '../../records/babyChanges';
import { findBaby, getMeasurements } from '../../records/records';
import {
  createBabyDraft,
  isDraftPreterm,
  validateBabyDraft,
  type BabyDraft,
  type BabyErrors,
} from './babyDraft';
import { useDetailsCheck } from './useDetailsCheck';

/** The Baby Editor's input and its save. Without `babyId` it adds a baby. */
export function useBabyForm(babyId: string | undefined) {
  const store = useRecordStore();
  const { haptics } = useServices();
  const formatter = useFormatter();
  const today = useToday();
  const confirmValues = usePlausibilityCheck();
  const storedBaby = useRecords((records) => findBaby(records, babyId));
  const measurements = useRecords((records) => getMeasurements(records, babyId ?? ''));
  const [initialDraft] = useState(() => createBabyDraft(storedBaby));
  const [draft, setDraft] = useState(initialDraft);
  const [submitCount, setSubmitCount] = useState(0);
  const confirmDetails = useDetailsCheck(storedBaby);
  const showPrecisionNotice = usePrecisionNotice();
  const birthFields = useMeasureFields(isDraftPreterm(draft));

  const { details, errors } = validateBabyDraft(draft, {
    today,
    formatter,
    storedBaby,
    measurements,
  });
  const visibleErrors: BabyErrors =
    submitCount > 0 ? errors : { birthDate: draft.birthDate && errors.birthDate };

  /** Resolves to the saved baby's id, or to undefined if the input is invalid or unconfirmed. */
  async function submitBaby(): Promise<string | undefined> {
    setSubmitCount(submitCount + 1);
    birthFields.revealErrors();
    if (!details || birthFields.hasErrors) {
      haptics.playFeedback('error');
      return undefined;
    }

    if (!(await confirmDetails(details))) return undefined;
    const birthDraft = { id: '', date: details.birthDate, ...birthFields.values };
    const { points } = previewMeasurement(buildSeries(details, [], 'auto'), birthDraft);
    const birthValues = await confirmValues(points, birthFields, MEASURES);
    if (!birthValues) return undefined;

    const savedRecords = await store.commitChange((records, context) =>
      babyId === undefined
        ? rememberInputPreferences(addBaby(records, details, birthValues, context), birthFields)
        : editBaby(records, { ...details, id: babyId }, draft.movedMeasurementIds, context),
    );
    haptics.playFeedback('success');
    if (babyId !== undefined) return babyId;

    const newBabyId = savedRecords.babies.at(-1)?.id ?? '';
    getMeasurements(savedRecords, newBabyId).forEach(showPrecisionNotice);
    return newBabyId;
  }

  return {
    storedBaby,
    measurements,
    draft,
    updateDraft: (changes: Partial<BabyDraft>) =>
      setDraft((current) => ({ ...current, ...changes })),
    errors: visibleErrors,
    submitCount,
    birthFields,
    isDirty: birthFields.isDirty || JSON.stringify(draft) !== JSON.stringify(initialDraft),
    submitBaby,
  };
}

export type BabyForm = ReturnType<typeof useBabyForm>;
