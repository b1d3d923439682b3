import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { getDiscardConfirmation, useConfirm } from '../../components/ConfirmDialog';
import { usePrecisionNotice } from '../../components/measureFields/inputPreferences';
import { useOverlay } from '../../contexts/OverlayContext';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useDeleteMeasurement } from '../../hooks/useDeleteMeasurement';
import type { Baby, Measurement } from '../../records/schemas';
import { getShortName } from '../../text/babyNames';
import type { SaveAction } from './SaveButtons';
import type { MeasurementForm } from './useMeasurementForm';
import { useShowSavedMeasurement } from './useShowSavedMeasurement';

/** The ways to save or leave the Measurement Editor. `onReset` follows a save that keeps it open. */
export function useEditorActions(form: MeasurementForm, onReset: () => void) {
  const { closeOverlay, isClosing } = useOverlay();
  const showSavedMeasurement = useShowSavedMeasurement();
  const showPrecisionNotice = usePrecisionNotice();
  const requestConfirmation = useConfirm();
  const deleteMeasurement = useDeleteMeasurement();
  const { runTask, errorMessage } = useAsyncTask('save');
  const [lastSaved, setLastSaved] = useState<Measurement>();
  const [savedTwinIds, setSavedTwinIds] = useState<string[]>([]);

  const { baby, babies, isNew } = form;
  const isBetweenSaves = lastSaved !== undefined && !form.isDirty;
  const nextTwin = babies.find(
    ({ id, birthDate }) =>
      birthDate === baby.birthDate && id !== baby.id && !savedTwinIds.includes(id),
  );

  function closeEditor(saved: Measurement | undefined) {
    closeOverlay();
    if (!saved) return;
    showSavedMeasurement(saved);
    showPrecisionNotice(saved);
  }

  function saveInput(onSaved: (saved: Measurement) => void) {
    if (isClosing) return;
    void runTask(async () => {
      const saved = await form.saveInput();
      if (saved) onSaved(saved);
    });
  }

  function saveAndClose() {
    saveInput((saved) => {
      AccessibilityInfo.announceForAccessibility(t`Saved`);
      closeEditor(saved);
    });
  }

  function createContinueAction(label: string, nextBaby: Baby): SaveAction {
    const continueWithNext = (saved: Measurement) => {
      setLastSaved(saved);
      setSavedTwinIds(nextBaby.id === baby.id ? [] : [...savedTwinIds, baby.id]);
      form.resetInput(nextBaby);
      onReset();
    };
    return { label, disabled: isBetweenSaves, onPress: () => saveInput(continueWithNext) };
  }

  async function requestClose() {
    if (!form.isDirty || (await requestConfirmation(getDiscardConfirmation())))
      closeEditor(lastSaved);
  }

  function deleteAndClose({ id }: Measurement) {
    closeOverlay();
    void deleteMeasurement(id);
  }

  return {
    lastSaved,
    errorMessage,
    saveAction: isBetweenSaves
      ? { label: t`Done`, onPress: requestClose }
      : { label: t`Save`, onPress: saveAndClose },
    saveAndAddAction: isNew ? createContinueAction(t`Save and add another`, baby) : undefined,
    saveAndSwitchAction:
      isNew && nextTwin
        ? createContinueAction(t`Save, next: ${{ name: getShortName(nextTwin, babies) }}`, nextTwin)
        : undefined,
    requestClose,
    deleteAndClose,
  };
}
