import { t } from '@lingui/core/macro';
import {
  StackActions,
  useNavigation,
  usePreventRemove,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { getDiscardConfirmation, useConfirm } from '../../components/ConfirmDialog';
import { MeasureFields } from '../../components/measureFields/MeasureFields';
import { listSexOptions, listThemeOptions } from '../../components/options';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Segments } from '../../components/Segments';
import { TextField } from '../../components/TextField';
import { UnitSegments } from '../../components/UnitSegments';
import { useControllers } from '../../contexts/ControllersContext';
import { ThemeContext } from '../../contexts/ThemeContext';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useRecords, useSetting } from '../../hooks/useRecords';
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
  const isFirstBaby = useRecords((records) => records.babies.length === 0);
  const isFinishedRef = useRef(false);
  const { draft, updateDraft, errors, storedBaby } = form;

  usePreventRemove(form.isDirty, async ({ data }) => {
    if (isFinishedRef.current || (await requestConfirmation(getDiscardConfirmation())))
      navigation.dispatch(data.action);
  });

  async function saveAndLeave() {
    if (isFinishedRef.current) return;
    const babyId = await form.submitBaby();
    if (!babyId) return;
    isFinishedRef.current = true;
    AccessibilityInfo.announceForAccessibility(t`Saved`);
    navigation.dispatch(
      storedBaby ? StackActions.pop() : StackActions.popTo('Dashboard', { babyId }),
    );
  }

  async function deleteAndLeave({ id, name }: Baby) {
    const isConfirmed = await requestConfirmation({
      title: t`Delete ${name}?`,
      message: t`This also deletes ${{ entries: formatMeasurementCount(form.measurements.length) }} and any reminders, and erases ${name} from every snapshot on this phone. It can’t be undone.`,
      confirmLabel: t`Delete`,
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
        title={route.params.babyId ? t`Edit baby` : t`New baby`}
        onBack={navigation.goBack}
        submitCount={form.submitCount}
        footer={
          <>
            <Banner tone="error" message={errorMessage} />
            <Button label={t`Save`} onPress={() => runTask(saveAndLeave)} />
          </>
        }
      >
        <Section label={t`Name`} error={errors.name}>
          <TextField
            label={t`Name`}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            value={draft.name}
            isInvalid={errors.name !== undefined}
            onChangeText={(name) => updateDraft({ name })}
          />
        </Section>
        <Section label={t`Sex`} error={errors.sex}>
          <Segments
            label={t`Sex`}
            options={listSexOptions()}
            value={draft.sex}
            onSelect={(sex) => updateDraft({ sex })}
          />
        </Section>
        <BirthDateSection form={form} />
        <GestationSection form={form} />
        {isFirstBaby && (
          <Section label={t`Units`}>
            <UnitSegments onChange={form.birthFields.setUnits} />
          </Section>
        )}
        {!route.params.babyId && (
          <Section label={t`At birth (optional)`} hint={t`Saved as the first entry.`}>
            <Card>
              <MeasureFields
                fields={form.birthFields}
                getAnnotation={(measure) => ({
                  instruction: measure === 'height' ? t`lying down` : undefined,
                })}
              />
            </Card>
          </Section>
        )}
        <Section label={t`Theme`}>
          <Segments
            label={t`Theme`}
            options={listThemeOptions()}
            value={getDraftTheme(draft)}
            onSelect={(theme) => updateDraft({ theme })}
          />
        </Section>
        {storedBaby && (
          <Button
            label={t`Delete baby`}
            icon="trash-outline"
            variant="destructive"
            onPress={() => runTask(() => deleteAndLeave(storedBaby))}
          />
        )}
      </Screen>
    </ThemeContext>
  );
}
