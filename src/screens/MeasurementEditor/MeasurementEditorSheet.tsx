import { useRef, useState } from 'react';
import { AccessibilityInfo, Keyboard, type ScrollView, type TextInput } from 'react-native';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { DISCARD_CONFIRMATION, useConfirm } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { MeasureFields } from '../../components/measureFields/MeasureFields';
import { Sheet } from '../../components/Sheet';
import { useFormatter } from '../../contexts/FormatterContext';
import { useOverlay } from '../../contexts/OverlayContext';
import { ThemeContext } from '../../contexts/ThemeContext';
import { formatCorrectedAge, formatEntryAge } from '../../growth/ageFormat';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useDeleteEntry } from '../../hooks/useDeleteEntry';
import type { Baby, Measurement } from '../../records/schemas';
import { BmiRow } from './BmiRow';
import { DateChooser } from './DateChooser';
import { MeasureHint } from './MeasureHint';
import { MoveEntryButton } from './MoveEntryButton';
import { NoteField } from './NoteField';
import { SaveButtons } from './SaveButtons';
import { useEntryForm } from './useEntryForm';
import { usePrecisionOffer } from './usePrecisionOffer';
import { useShowSavedEntry } from './useShowSavedEntry';

interface MeasurementEditorSheetProps {
  initialBaby: Baby;
  storedEntry?: Measurement;
}

export function MeasurementEditorSheet({ initialBaby, storedEntry }: MeasurementEditorSheetProps) {
  const showSavedEntry = useShowSavedEntry();
  const { closeOverlay } = useOverlay();
  const formatter = useFormatter();
  const requestConfirmation = useConfirm();
  const offerPrecision = usePrecisionOffer();
  const deleteEntry = useDeleteEntry();
  const { runTask, errorMessage } = useAsyncTask();
  const form = useEntryForm(initialBaby, storedEntry);
  const [lastAddedEntry, setLastAddedEntry] = useState<Measurement>();
  const weightInputRef = useRef<TextInput>(null);
  const scrollRef = useRef<ScrollView>(null);
  const isClosingRef = useRef(false);

  const { baby, date, preview } = form;
  const isBetweenEntries = lastAddedEntry !== undefined && !form.isDirty;
  const savedTitle = isBetweenEntries
    ? `Saved ${formatter.formatDate(lastAddedEntry.date)}`
    : undefined;
  const ageTexts = form.dateError
    ? []
    : [formatEntryAge(baby.birthDate, date), formatCorrectedAge(baby, date)];
  useAnnouncement(savedTitle);

  function closeEditor(savedEntry = lastAddedEntry) {
    isClosingRef.current = true;
    closeOverlay();
    if (savedEntry) showSavedEntry(savedEntry);
  }

  function submitEntry(onSaved: (entry: Measurement) => void) {
    if (isClosingRef.current || isBetweenEntries) return;
    void runTask(async () => {
      const entry = await form.saveEntry();
      if (entry) onSaved(entry);
      else scrollRef.current?.scrollTo({ y: 0 });
    });
  }

  function finishEditing(entry: Measurement) {
    AccessibilityInfo.announceForAccessibility('Saved');
    closeEditor(entry);
    offerPrecision(entry);
  }

  function focusWeight() {
    // Android's back button hides the keyboard but keeps the focus, and `focus` would do nothing.
    if (!Keyboard.isVisible()) weightInputRef.current?.blur();
    weightInputRef.current?.focus();
  }

  function startNextEntry(entry: Measurement) {
    setLastAddedEntry(entry);
    form.clearInput();
    focusWeight();
  }

  async function requestClose() {
    if (!form.isDirty || (await requestConfirmation(DISCARD_CONFIRMATION))) closeEditor();
  }

  function deleteAndClose({ id, babyId }: Measurement) {
    closeEditor();
    void deleteEntry(babyId, id);
  }

  function focusEmptyForm() {
    if (!storedEntry && !form.isDirty) focusWeight();
  }

  const footer = (
    <>
      <Banner tone="error" message={errorMessage ?? form.emptyError} />
      {baby.id !== initialBaby.id && (
        <Banner tone="notice" message={`Save to move this entry to ${baby.name}.`} />
      )}
      <SaveButtons
        isBetweenEntries={isBetweenEntries}
        onSave={() => (isBetweenEntries ? closeEditor() : submitEntry(finishEditing))}
        onSaveAndAdd={storedEntry ? undefined : () => submitEntry(startNextEntry)}
      />
    </>
  );

  return (
    <ThemeContext value={baby.theme}>
      <Sheet
        title={savedTitle ?? (storedEntry ? 'Edit measurement' : 'New measurement')}
        subtitle={[baby.name, ...ageTexts].filter(Boolean).join(' · ')}
        headerAction={
          storedEntry && (
            <IconButton
              icon="trash-outline"
              label="Delete entry"
              variant="plain"
              onPress={() => deleteAndClose(storedEntry)}
            />
          )
        }
        footer={footer}
        scrollRef={scrollRef}
        onDismiss={requestClose}
      >
        <DateChooser
          form={form}
          hasSteps={lastAddedEntry !== undefined}
          onDateChosen={focusEmptyForm}
        />
        <Card>
          <MeasureFields
            fields={form.fields}
            autoFocus={!storedEntry}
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
        {storedEntry && <MoveEntryButton form={form} />}
      </Sheet>
    </ThemeContext>
  );
}
