import { useRef, useState } from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollView,
  type TextInput,
} from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DISCARD_CONFIRMATION, useConfirm } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { MeasureFields } from '../../components/measureFields/MeasureFields';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useFormatter } from '../../contexts/FormatterContext';
import { useOverlay } from '../../contexts/OverlayContext';
import { ThemeContext } from '../../contexts/ThemeContext';
import { formatCorrectedAge, formatEntryAge } from '../../growth/ageFormat';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useDeleteEntry } from '../../hooks/useDeleteEntry';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { MAX_NOTE_LENGTH } from '../../records/limits';
import type { Baby, Measurement } from '../../records/schemas';
import { SPACING } from '../../styles/tokens';
import { BmiRow } from './BmiRow';
import { DateChooser } from './DateChooser';
import { MeasureHint } from './MeasureHint';
import { MoveEntryButton } from './MoveEntryButton';
import { useEntryForm } from './useEntryForm';
import { useShowSavedEntry } from './useShowSavedEntry';

/** Below this window height, or above a keyboard, the two save buttons share one row. */
const STACKED_BUTTONS_MIN_HEIGHT = 700;

interface MeasurementEditorSheetProps {
  initialBaby: Baby;
  storedEntry?: Measurement;
}

export function MeasurementEditorSheet({ initialBaby, storedEntry }: MeasurementEditorSheetProps) {
  const showSavedEntry = useShowSavedEntry();
  const { closeOverlay } = useOverlay();
  const formatter = useFormatter();
  const confirm = useConfirm();
  const deleteEntry = useDeleteEntry();
  const { runTask, errorMessage } = useAsyncTask();
  const form = useEntryForm(initialBaby, storedEntry);
  const [lastAddedEntry, setLastAddedEntry] = useState<Measurement>();
  const weightInputRef = useRef<TextInput>(null);
  const scrollRef = useRef<ScrollView>(null);
  const isClosingRef = useRef(false);
  const { height: windowHeight } = useWindowDimensions();
  const isShort = useIsKeyboardVisible() || windowHeight < STACKED_BUTTONS_MIN_HEIGHT;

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
  }

  function startNextEntry(entry: Measurement) {
    setLastAddedEntry(entry);
    form.clearInput();
    weightInputRef.current?.focus();
  }

  async function requestClose() {
    if (isClosingRef.current) return;
    if (!form.isDirty || (await confirm(DISCARD_CONFIRMATION))) closeEditor();
  }

  function deleteAndClose({ id, babyId }: Measurement) {
    closeEditor();
    void deleteEntry(babyId, id);
  }

  function focusEmptyForm() {
    if (!storedEntry && !form.isDirty) weightInputRef.current?.focus();
  }

  const footer = (
    <>
      <Banner tone="error" message={errorMessage ?? form.emptyError} />
      <View style={isShort ? styles.buttonRow : styles.buttonColumn}>
        <Button
          label={isBetweenEntries ? 'Done' : 'Save'}
          onPress={() => (isBetweenEntries ? closeEditor() : submitEntry(finishEditing))}
          style={styles.saveButton}
        />
        {!storedEntry && (
          <Button
            label="Save and add another"
            variant={isShort ? 'secondary' : 'plain'}
            isCompact={isShort}
            disabled={isBetweenEntries}
            onPress={() => submitEntry(startNextEntry)}
            style={styles.addAnotherButton}
          />
        )}
      </View>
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
            renderHint={(measure) => (
              <MeasureHint
                point={preview?.points[measure]}
                previous={preview?.previousPoints[measure]}
              />
            )}
          />
          <BmiRow point={preview?.points.bmi} />
        </Card>
        <TextField
          label="Note"
          placeholder="Add a note"
          multiline
          maxLength={MAX_NOTE_LENGTH}
          value={form.note}
          onChangeText={form.setNote}
          onFocus={() => scrollRef.current?.scrollToEnd()}
          style={styles.note}
        />
        {storedEntry && <MoveEntryButton form={form} />}
      </Sheet>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  buttonColumn: { gap: SPACING.xs },
  buttonRow: { flexDirection: 'row-reverse', gap: SPACING.sm },
  saveButton: { flexGrow: 1 },
  addAnotherButton: { flexShrink: 1 },
  note: { minHeight: 60, fontSize: 14, verticalAlign: 'top' },
});
