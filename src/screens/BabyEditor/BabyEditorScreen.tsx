import {
  StackActions,
  useNavigation,
  usePreventRemove,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useRef } from 'react';
import { AccessibilityInfo, type ScrollView } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DISCARD_CONFIRMATION, useConfirm } from '../../components/ConfirmDialog';
import { MeasureFields } from '../../components/measureFields/MeasureFields';
import { SEX_OPTIONS, THEME_OPTIONS } from '../../components/options';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Segments } from '../../components/Segments';
import { TextField } from '../../components/TextField';
import { useControllers } from '../../contexts/ControllersContext';
import { ThemeContext } from '../../contexts/ThemeContext';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useSetting } from '../../hooks/useRecords';
import type { Baby } from '../../records/schemas';
import { formatMeasurementCount } from '../../text/labels';
import { getDraftTheme } from './babyDraft';
import { BirthDateSection } from './BirthDateSection';
import { GestationSection } from './GestationSection';
import { useBabyForm } from './useBabyForm';

export function BabyEditorScreen({ route }: StaticScreenProps<{ babyId?: string }>) {
  const navigation = useNavigation();
  const { snapshots } = useControllers();
  const requestConfirmation = useConfirm();
  const appTheme = useSetting('theme');
  const { runTask, errorMessage } = useAsyncTask('save');
  const form = useBabyForm(route.params.babyId);
  const scrollRef = useRef<ScrollView>(null);
  const isFinishedRef = useRef(false);
  const { draft, updateDraft, errors, storedBaby } = form;

  usePreventRemove(form.isDirty, async ({ data }) => {
    if (isFinishedRef.current || (await requestConfirmation(DISCARD_CONFIRMATION)))
      navigation.dispatch(data.action);
  });

  async function saveAndLeave() {
    if (isFinishedRef.current) return;
    const babyId = await form.submitBaby();
    if (!babyId) {
      if (form.hasValidDetails) scrollRef.current?.scrollToEnd();
      else scrollRef.current?.scrollTo({ y: 0 });
      return;
    }
    isFinishedRef.current = true;
    AccessibilityInfo.announceForAccessibility('Saved');
    navigation.dispatch(
      storedBaby ? StackActions.pop() : StackActions.popTo('Dashboard', { babyId }),
    );
  }

  async function deleteAndLeave({ id, name }: Baby) {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${name}?`,
      message: `This also deletes ${formatMeasurementCount(form.measurements.length)} and any reminders, and erases ${name} from every snapshot on this phone. It can’t be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await snapshots.eraseBaby(id);
    isFinishedRef.current = true;
    navigation.dispatch(StackActions.popToTop());
  }

  return (
    <ThemeContext value={getDraftTheme(draft) ?? appTheme}>
      <Screen
        title={route.params.babyId ? 'Edit baby' : 'New baby'}
        onBack={navigation.goBack}
        scrollRef={scrollRef}
        footer={
          <>
            <Banner tone="error" message={errorMessage} />
            <Button label="Save" onPress={() => runTask(saveAndLeave)} />
          </>
        }
      >
        <Section label="Name" error={errors.name}>
          <TextField
            label="Name"
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            value={draft.name}
            onChangeText={(name) => updateDraft({ name })}
          />
        </Section>
        <Section label="Sex" error={errors.sex}>
          <Segments
            label="Sex"
            options={SEX_OPTIONS}
            value={draft.sex}
            onSelect={(sex) => updateDraft({ sex })}
          />
        </Section>
        <BirthDateSection form={form} />
        <GestationSection form={form} />
        {!route.params.babyId && (
          <Section
            label="At birth (optional)"
            hint="Saved as the first entry. Height is the length lying down."
          >
            <Card>
              <MeasureFields fields={form.birthFields} />
            </Card>
          </Section>
        )}
        <Section label="Theme">
          <Segments
            label="Theme"
            options={THEME_OPTIONS}
            value={getDraftTheme(draft)}
            onSelect={(theme) => updateDraft({ theme })}
          />
        </Section>
        {storedBaby && (
          <Button
            label="Delete baby"
            icon="trash-outline"
            variant="destructive"
            onPress={() => runTask(() => deleteAndLeave(storedBaby))}
          />
        )}
      </Screen>
    </ThemeContext>
  );
}
