import { t } from '@lingui/core/macro';
import { useRef, useState } from 'react';
import { AccessibilityInfo, Keyboard, type ScrollView, type TextInput } from 'react-native';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { getDiscardConfirmation, useConfirm } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { MeasureFields } from '../../components/measureFields/MeasureFields';
import { Sheet } from '../../components/Sheet';
import { useFormatter } from '../../contexts/FormatterContext';
import { useOverlay } from '../../contexts/OverlayContext';
import { ThemeContext } from '../../contexts/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useDeleteMeasurement } from '../../hooks/useDeleteMeasurement';
import type { Baby, Measurement } from '../../records/schemas';
import { listAges } from '../../text/ageText';
import { BmiRow } from './BmiRow';
import { DateChooser } from './DateChooser';
import { MeasureHint } from './MeasureHint';
import { MoveMeasurementButton } from './MoveMeasurementButton';
import { NoteField } from './NoteField';
import { SaveButtons } from './SaveButtons';
import { useMeasurementForm } from './useMeasurementForm';
import { usePrecisionOffer } from './usePrecisionOffer';
import { useShowSavedMeasurement } from './useShowSavedMeasurement';

interface MeasurementEditorSheetProps {
  initialBaby: Baby;
  storedMeasurement?: Measurement;
}

export function MeasurementEditorSheet({
  initialBaby,
  storedMeasurement,
}: MeasurementEditorSheetProps) {
  const showSavedMeasurement = useShowSavedMeasurement();
  const { closeOverlay } = useOverlay();
  const formatter = useFormatter();
  const requestConfirmation = useConfirm();
  const offerPrecision = usePrecisionOffer();
  const deleteMeasurement = useDeleteMeasurement();
  const { runTask, errorMessage } = useAsyncTask('save');
  const form = useMeasurementForm(initialBaby, storedMeasurement);
  const [lastAddedMeasurement, setLastAddedMeasurement] = useState<Measurement>();
  const weightInputRef = useRef<TextInput>(null);
  const scrollRef = useRef<ScrollView>(null);
  const isClosingRef = useRef(false);

  const { baby, date, preview } = form;
  const isBetweenMeasurements = lastAddedMeasurement !== undefined && !form.isDirty;
  const savedTitle = isBetweenMeasurements
    ? t`Saved ${{ date: formatter.formatDate(lastAddedMeasurement.date) }}`
    : undefined;
  const ageTexts = form.dateError ? [] : listAges(baby, date, 'long');
  useAnnouncement(savedTitle);

  function closeEditor(savedMeasurement = lastAddedMeasurement) {
    isClosingRef.current = true;
    closeOverlay();
    if (savedMeasurement) showSavedMeasurement(savedMeasurement);
  }

  function submitMeasurement(onSaved: (measurement: Measurement) => void) {
    if (isClosingRef.current || isBetweenMeasurements) return;
    void runTask(async () => {
      const measurement = await form.saveInput();
      if (measurement) onSaved(measurement);
      else scrollRef.current?.scrollTo({ y: 0 });
    });
  }

  function finishEditing(measurement: Measurement) {
    AccessibilityInfo.announceForAccessibility(t`Saved`);
    closeEditor(measurement);
    offerPrecision(measurement);
  }

  function focusWeight() {
    // Android's back button hides the keyboard but keeps the focus, and `focus` would do nothing.
    if (!Keyboard.isVisible()) weightInputRef.current?.blur();
    weightInputRef.current?.focus();
  }

  function startNextMeasurement(measurement: Measurement) {
    setLastAddedMeasurement(measurement);
    form.clearInput();
    focusWeight();
  }

  async function requestClose() {
    if (!form.isDirty || (await requestConfirmation(getDiscardConfirmation()))) closeEditor();
  }

  function deleteAndClose({ id }: Measurement) {
    closeEditor();
    void deleteMeasurement(id);
  }

  function focusEmptyForm() {
    if (!storedMeasurement && !form.isDirty) focusWeight();
  }

  const footer = (
    <>
      <Banner tone="error" message={errorMessage ?? form.emptyError} />
      {baby.id !== initialBaby.id && (
        <Banner tone="notice" message={t`Save to move this entry to ${{ name: baby.name }}.`} />
      )}
      <SaveButtons
        isBetweenMeasurements={isBetweenMeasurements}
        onSave={() => (isBetweenMeasurements ? closeEditor() : submitMeasurement(finishEditing))}
        onSaveAndAdd={storedMeasurement ? undefined : () => submitMeasurement(startNextMeasurement)}
      />
    </>
  );

  return (
    <ThemeContext value={baby.theme}>
      <Sheet
        title={savedTitle ?? (storedMeasurement ? t`Edit measurement` : t`New measurement`)}
        subtitle={[baby.name, ...ageTexts].filter(Boolean).join(' · ')}
        headerAction={
          storedMeasurement && (
            <IconButton
              icon="trash-outline"
              label={t`Delete entry`}
              variant="plain"
              onPress={() => deleteAndClose(storedMeasurement)}
            />
          )
        }
        footer={footer}
        scrollRef={scrollRef}
        onDismiss={requestClose}
      >
        <DateChooser
          form={form}
          hasSteps={lastAddedMeasurement !== undefined}
          onDateChosen={focusEmptyForm}
        />
        <Card>
          <MeasureFields
            fields={form.fields}
            autoFocus={!storedMeasurement}
            weightInputRef={weightInputRef}
            points={preview?.points}
            renderHint={(measure) => (
              <MeasureHint
                point={preview?.points[measure]}
                previous={preview?.previousPoints[measure]}
              />
            )}
          />
          <BmiRow points={preview?.points} />
        </Card>
        <NoteField form={form} scrollRef={scrollRef} />
        {storedMeasurement && <MoveMeasurementButton form={form} />}
      </Sheet>
    </ThemeContext>
  );
}
