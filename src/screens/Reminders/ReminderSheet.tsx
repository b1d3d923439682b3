import { t } from '@lingui/core/macro';
import { useState } from 'react';
import * as v from 'valibot';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { getDiscardConfirmation, useConfirm } from '../../components/ConfirmDialog';
import { CountField } from '../../components/CountField';
import { IconButton } from '../../components/IconButton';
import { PickerField } from '../../components/PickerField';
import { Section } from '../../components/Section';
import { Select } from '../../components/Select';
import { Sheet } from '../../components/Sheet';
import { useDateTimePicker } from '../../components/useDateTimePicker';
import { useControllers } from '../../contexts/ControllersContext';
import { useFormatter } from '../../contexts/FormatterContext';
import { useOverlay } from '../../contexts/OverlayContext';
import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { parseNumber } from '../../growth/parseNumber';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useTryCommit } from '../../hooks/useTryCommit';
import { REMINDER_INTERVAL_RANGE } from '../../records/limits';
import { deleteReminder, saveReminder, type ReminderInput } from '../../records/reminderChanges';
import { ReminderSchema } from '../../records/schemas';
import { describeDaysRange } from '../../text/validationText';

const CUSTOM_INTERVAL = 'custom';
const listIntervalOptions = () => [
  { value: '7', label: t`Weekly` },
  { value: '30', label: t`Monthly (30 days)` },
  { value: CUSTOM_INTERVAL, label: t`Custom` },
];

function createDraft({ intervalDays, time, startDate }: ReminderInput) {
  const daysText = String(intervalDays);
  const isPreset = listIntervalOptions().some(({ value }) => value === daysText);
  return { interval: isPreset ? daysText : CUSTOM_INTERVAL, daysText, time, startDate };
}

export function ReminderSheet({ reminder }: { reminder: ReminderInput }) {
  const { id } = reminder;
  const { store, reminderSync } = useControllers();
  const { haptics } = useServices();
  const { closeOverlay } = useOverlay();
  const formatter = useFormatter();
  const requestConfirmation = useConfirm();
  const showToast = useShowToast();
  const tryCommit = useTryCommit();
  const { pickDate, pickTime } = useDateTimePicker();
  const { runTask, errorMessage } = useAsyncTask('save');
  const [draft, setDraft] = useState(() => createDraft(reminder));
  const updateDraft = (changes: Partial<typeof draft>) =>
    setDraft((current) => ({ ...current, ...changes }));

  const { time, startDate } = draft;
  const intervalDays = parseNumber(
    draft.interval === CUSTOM_INTERVAL ? draft.daysText : draft.interval,
  );
  const result = v.safeParse(ReminderSchema.entries.intervalDays, intervalDays);

  async function saveAndClose() {
    if (!result.success) return haptics.playFeedback('error');
    const input = { ...reminder, intervalDays: result.output, time, startDate };
    await store.commitChange((records, context) => saveReminder(records, input, context));
    haptics.playFeedback('success');
    closeOverlay();
    showToast({ message: t`Reminder saved` });
    await reminderSync.syncNotifications({ shouldRequestPermission: true });
  }

  async function deleteAndClose(reminderId: string) {
    await store.commitChange((records) => deleteReminder(records, reminderId));
    closeOverlay();
    const undoDelete = () =>
      tryCommit((records, context) => saveReminder(records, reminder, context));
    showToast({ message: t`Reminder deleted`, action: { label: t`Undo`, onPress: undoDelete } });
  }

  async function requestClose() {
    const isDirty = JSON.stringify(draft) !== JSON.stringify(createDraft(reminder));
    if (!isDirty || (await requestConfirmation(getDiscardConfirmation()))) closeOverlay();
  }

  return (
    <Sheet
      title={id === undefined ? t`New reminder` : t`Edit reminder`}
      headerAction={
        id !== undefined && (
          <IconButton
            icon="trash-outline"
            label={t`Delete reminder`}
            variant="plain"
            onPress={() => runTask(() => deleteAndClose(id))}
          />
        )
      }
      onDismiss={requestClose}
      footer={
        <>
          <Banner tone="error" message={errorMessage} />
          <Button label={t`Save`} onPress={() => runTask(saveAndClose)} />
        </>
      }
    >
      <Section
        label={t`How often`}
        error={result.success ? undefined : describeDaysRange(REMINDER_INTERVAL_RANGE)}
      >
        <Select
          label={t`Repeat`}
          options={listIntervalOptions()}
          value={draft.interval}
          onSelect={(interval) => updateDraft({ interval })}
        />
        {draft.interval === CUSTOM_INTERVAL && (
          <CountField
            label={t`Days between reminders`}
            unit={t`days apart`}
            value={draft.daysText}
            isInvalid={!result.success}
            onChangeText={(daysText) => updateDraft({ daysText })}
          />
        )}
      </Section>
      <Section label={t`Time`}>
        <PickerField
          label={t`Time`}
          icon="time-outline"
          valueText={formatter.formatTime(time)}
          onPress={async () => updateDraft({ time: (await pickTime(t`Time`, time)) ?? time })}
        />
      </Section>
      <Section label={t`Start date`}>
        <PickerField
          label={t`Start date`}
          icon="calendar-outline"
          valueText={formatter.formatDate(startDate, 'long')}
          onPress={async () =>
            updateDraft({ startDate: (await pickDate(t`Start date`, startDate)) ?? startDate })
          }
        />
      </Section>
    </Sheet>
  );
}
