import { useState } from 'react';
import * as v from 'valibot';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DISCARD_CONFIRMATION, useConfirm } from '../../components/ConfirmDialog';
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

const CUSTOM_INTERVAL = 'custom';
const INTERVAL_OPTIONS = [
  { value: '7', label: 'Weekly' },
  { value: '30', label: 'Monthly (30 days)' },
  { value: CUSTOM_INTERVAL, label: 'Custom' },
];
const INTERVAL_ERROR = `Enter whole days from ${REMINDER_INTERVAL_RANGE.min} to ${REMINDER_INTERVAL_RANGE.max}.`;

function createDraft({ intervalDays, time, startDate }: ReminderInput) {
  const daysText = String(intervalDays);
  const isPreset = INTERVAL_OPTIONS.some(({ value }) => value === daysText);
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
    showToast({ message: 'Reminder saved' });
    await reminderSync.syncNotifications({ shouldRequestPermission: true });
  }

  async function deleteAndClose(reminderId: string) {
    await store.commitChange((records) => deleteReminder(records, reminderId));
    closeOverlay();
    const undoDelete = () =>
      tryCommit((records, context) => saveReminder(records, reminder, context));
    showToast({ message: 'Reminder deleted', action: { label: 'Undo', onPress: undoDelete } });
  }

  async function requestClose() {
    const isDirty = JSON.stringify(draft) !== JSON.stringify(createDraft(reminder));
    if (!isDirty || (await requestConfirmation(DISCARD_CONFIRMATION))) closeOverlay();
  }

  return (
    <Sheet
      title={id === undefined ? 'New reminder' : 'Edit reminder'}
      headerAction={
        id !== undefined && (
          <IconButton
            icon="trash-outline"
            label="Delete reminder"
            variant="plain"
            onPress={() => runTask(() => deleteAndClose(id))}
          />
        )
      }
      onDismiss={requestClose}
      footer={
        <>
          <Banner tone="error" message={errorMessage} />
          <Button label="Save" onPress={() => runTask(saveAndClose)} />
        </>
      }
    >
      <Section label="How often" error={result.success ? undefined : INTERVAL_ERROR}>
        <Select
          label="Repeat"
          options={INTERVAL_OPTIONS}
          value={draft.interval}
          onSelect={(interval) => updateDraft({ interval })}
        />
        {draft.interval === CUSTOM_INTERVAL && (
          <CountField
            label="Days between reminders"
            unit="days apart"
            value={draft.daysText}
            onChangeText={(daysText) => updateDraft({ daysText })}
          />
        )}
      </Section>
      <Section label="Time">
        <PickerField
          label="Time"
          icon="time-outline"
          valueText={formatter.formatTime(time)}
          onPress={async () => updateDraft({ time: (await pickTime('Time', time)) ?? time })}
        />
      </Section>
      <Section label="Start date">
        <PickerField
          label="Start date"
          icon="calendar-outline"
          valueText={formatter.formatDate(startDate, 'long')}
          onPress={async () =>
            updateDraft({ startDate: (await pickDate('Start date', startDate)) ?? startDate })
          }
        />
      </Section>
    </Sheet>
  );
}
