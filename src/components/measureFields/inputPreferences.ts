import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { useFormatter } from '../../contexts/FormatterContext';
import { useShowToast } from '../../contexts/ToastContext';
import { useChangeSettings } from '../../hooks/useChangeSettings';
import { useRecordStore } from '../../hooks/useRecords';
import { updateSettings, type Records } from '../../records/records';
import type { Measurement } from '../../records/schemas';
import type { MeasureFieldsState } from './useMeasureFields';

/** Remembers the unit of each typed field, and turns precise weights on for a first weight in grams. */
export function rememberInputPreferences(records: Records, fields: MeasureFieldsState): Records {
  const { units, fieldUnits: storedUnits, preciseWeights, hasChosenPrecision } = records.settings;
  const fieldUnits = { ...storedUnits };
  for (const measure of fields.changedMeasures) {
    if (fields.drafts[measure].units === units) delete fieldUnits[measure];
    else fieldUnits[measure] = fields.drafts[measure].units;
  }
  return updateSettings(records, {
    fieldUnits,
    preciseWeights: preciseWeights || (fields.isWeightInGrams && !hasChosenPrecision),
  });
}

/**
 * Returns a function to call after a save. It says so if the save turned precise weights on, and
 * offers them if the log rounds the saved weight, until the user has answered once.
 */
export function usePrecisionNotice() {
  const store = useRecordStore();
  const formatter = useFormatter();
  const showToast = useShowToast();
  const changeSettings = useChangeSettings();
  const createAnswer = (label: string, preciseWeights: boolean) => ({
    label,
    onPress: () => changeSettings({ preciseWeights, hasChosenPrecision: true }),
  });
  const [wasPrecise] = useState(formatter.options.preciseWeights);

  return function showPrecisionNotice({ babyId, weightKg }: Measurement) {
    const { preciseWeights, hasChosenPrecision } = store.getRecords().settings;
    if (wasPrecise || hasChosenPrecision || weightKg === undefined) return;
    const exactWeight = formatter
      .withOptions({ preciseWeights: true })
      .formatValue('weight', weightKg);
    const roundedWeight = formatter
      .withOptions({ preciseWeights: false })
      .formatValue('weight', weightKg);

    if (preciseWeights) {
      const message = t`Precise weights are now on: ${exactWeight}`;
      showToast({ babyId, message, action: createAnswer(t`Turn off`, false) });
    } else if (exactWeight !== roundedWeight) {
      showToast({
        babyId,
        message: t`Saved. Show ${exactWeight} instead of ${roundedWeight}?`,
        secondaryAction: createAnswer(t`No`, false),
        action: createAnswer(t`Yes`, true),
      });
    }
  };
}
