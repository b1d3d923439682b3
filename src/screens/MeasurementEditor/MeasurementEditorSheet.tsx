import { t } from '@lingui/core/macro';
import { useRef } from 'react';
import { BabyChooserSheet } from '../../components/BabyChooserSheet';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import {
  MeasureFields,
  type MeasureFieldsHandle,
} from '../../components/measureFields/MeasureFields';
import { Sheet } from '../../components/Sheet';
import { useFormatter } from '../../contexts/FormatterContext';
import { useOpenOverlay } from '../../contexts/OverlayContext';
import { ThemeContext } from '../../contexts/ThemeContext';
import { useToday } from '../../contexts/TodayContext';
import type { CalendarDate } from '../../growth/calendarDate';
import type { Baby, Measurement } from '../../records/schemas';
import { listAges } from '../../text/ageText';
import { getShortName } from '../../text/babyNames';
import { BmiRow } from './BmiRow';
import { DateChooser } from './DateChooser';
import { annotateMeasure } from './measureAnnotation';
import { NoteField } from './NoteField';
import { SaveButtons } from './SaveButtons';
import { SavedBanner } from './SavedBanner';
import { useEditorActions } from './useEditorActions';
import { useMeasurementForm } from './useMeasurementForm';

interface MeasurementEditorSheetProps {
  initialBaby: Baby;
  initialDate?: CalendarDate;
  storedMeasurement?: Measurement;
}

export function MeasurementEditorSheet({
  initialBaby,
  initialDate,
  storedMeasurement,
}: MeasurementEditorSheetProps) {
  const formatter = useFormatter();
  const today = useToday();
  const openOverlay = useOpenOverlay();
  const form = useMeasurementForm(initialBaby, storedMeasurement, initialDate);
  const fieldsRef = useRef<MeasureFieldsHandle>(null);
  const focusFirstField = () => fieldsRef.current?.focusMeasure(form.primaryMeasure);
  const actions = useEditorActions(form, focusFirstField);
  const { baby, babies, date, isNew } = form;
  const { lastSaved, saveAndAddAction, saveAndSwitchAction } = actions;
  const otherBabies = babies.filter(({ id }) => id !== baby.id);
  const lastSavedBaby = babies.find(({ id }) => id === lastSaved?.babyId);

  function focusEmptyForm() {
    if (isNew && !form.isDirty) focusFirstField();
  }

  function chooseBaby(title: string) {
    const selectBaby = (selectedBaby: Baby) => {
      form.setBaby(selectedBaby);
      focusEmptyForm();
    };
    openOverlay(
      <BabyChooserSheet title={title} babies={otherBabies} onSelect={selectBaby} />,
      baby.theme,
    );
  }

  const footer = (
    <>
      <Banner tone="error" message={actions.errorMessage ?? form.emptyError} />
      {!isNew && baby.id !== initialBaby.id && (
        <Banner tone="notice" message={t`Save to move this entry to ${{ name: baby.name }}.`} />
      )}
      <SaveButtons
        primary={actions.saveAction}
        secondary={saveAndSwitchAction ?? saveAndAddAction}
      />
    </>
  );

  return (
    <ThemeContext value={baby.theme}>
      <Sheet
        title={isNew ? t`New measurement` : t`Edit measurement`}
        subtitle={[
          getShortName(baby, babies),
          ...(form.dateError ? [] : listAges(baby, date, 'long')),
        ].join(' · ')}
        titleAction={
          isNew && otherBabies.length > 0
            ? { label: t`Switch baby`, onPress: () => chooseBaby(t`Measurement for`) }
            : undefined
        }
        headerAction={
          storedMeasurement && (
            <IconButton
              icon="trash-outline"
              label={t`Delete entry`}
              variant="plain"
              onPress={() => actions.deleteAndClose(storedMeasurement)}
            />
          )
        }
        footer={footer}
        submitCount={form.failedSubmitCount}
        onDismiss={actions.requestClose}
      >
        {lastSaved && lastSavedBaby && (
          <SavedBanner
            saved={lastSaved}
            baby={lastSavedBaby}
            isNamed={lastSavedBaby.id !== baby.id}
          />
        )}
        <DateChooser
          form={form}
          hasSteps={lastSaved?.babyId === baby.id}
          onDateChosen={focusEmptyForm}
        />
        <Card>
          <MeasureFields
            ref={fieldsRef}
            fields={form.fields}
            autoFocusMeasure={isNew ? form.primaryMeasure : undefined}
            getAnnotation={(measure) => annotateMeasure(form, measure, formatter, today)}
          />
          <BmiRow points={form.preview?.points} />
        </Card>
        <NoteField note={form.note} onChange={form.setNote} />
        {saveAndSwitchAction && saveAndAddAction && (
          <Button {...saveAndAddAction} variant="secondary" isCompact />
        )}
        {!isNew && otherBabies.length > 0 && (
          <Button
            label={t`Move to another baby`}
            icon="swap-horizontal"
            variant="secondary"
            isCompact
            onPress={() => chooseBaby(t`Move to`)}
          />
        )}
      </Sheet>
    </ThemeContext>
  );
}
