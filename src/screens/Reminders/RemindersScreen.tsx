import { plural, t } from '@lingui/core/macro';
import { AddCard } from '../../components/AddCard';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { TabScrollView } from '../../components/TabScrollView';
import { Toggle } from '../../components/Toggle';
import { useCurrentBaby } from '../../contexts/CurrentBabyContext';
import { useFormatter } from '../../contexts/FormatterContext';
import { useOpenOverlay } from '../../contexts/OverlayContext';
import { useNow, useToday } from '../../contexts/TodayContext';
import { getNextReminderDate } from '../../controllers/reminders/reminderPlan';
import { useRecords } from '../../hooks/useRecords';
import { useTryCommit } from '../../hooks/useTryCommit';
import { saveReminder } from '../../records/reminderChanges';
import type { Reminder } from '../../records/schemas';
import { getRelativeDayName } from '../../text/formatter';
import { DeliveryBanner } from './DeliveryBanner';
import { ReminderSheet } from './ReminderSheet';

function ReminderCard({ reminder }: { reminder: Reminder }) {
  const formatter = useFormatter();
  const today = useToday();
  const openOverlay = useOpenOverlay();
  const tryCommit = useTryCommit();
  const { intervalDays } = reminder;
  const time = formatter.formatTime(reminder.time);
  const title = plural(intervalDays, {
    1: `Every day, ${time}`,
    7: `Every week, ${time}`,
    other: `Every # days, ${time}`,
  });
  const nextDate = getNextReminderDate(reminder, useNow());
  const nextDateText =
    getRelativeDayName(nextDate, today) ??
    formatter.formatShortDate(nextDate, today, 'weekdayMonthDay');
  const setEnabled = (enabled: boolean) =>
    tryCommit((records, context) => saveReminder(records, { ...reminder, enabled }, context));
  return (
    <Card>
      <ListRow
        icon="alarm-outline"
        title={title}
        subtitle={reminder.enabled ? t`Next: ${nextDateText}` : t`Paused`}
        trailing={<Toggle label={title} isOn={reminder.enabled} onChange={setEnabled} />}
        onPress={() => openOverlay(<ReminderSheet reminder={reminder} />)}
      />
    </Card>
  );
}

export function RemindersScreen() {
  const baby = useCurrentBaby();
  const today = useToday();
  const openOverlay = useOpenOverlay();
  const reminders = useRecords((records) => records.reminders).filter(
    ({ babyId }) => babyId === baby.id,
  );

  function addReminder() {
    const reminder = {
      babyId: baby.id,
      intervalDays: 7,
      time: '09:00',
      startDate: today,
      enabled: true,
    };
    openOverlay(<ReminderSheet reminder={reminder} />);
  }

  return (
    <TabScrollView>
      <DeliveryBanner hasEnabledReminder={reminders.some(({ enabled }) => enabled)} />
      {reminders.map((reminder) => (
        <ReminderCard key={reminder.id} reminder={reminder} />
      ))}
      {reminders.length > 0 ? (
        <AddCard label={t`Add a reminder`} onPress={addReminder} />
      ) : (
        <EmptyState
          title={t`No reminders yet`}
          message={t`Get a nudge to measure ${{ name: baby.name }} every week, every month or as often as you like.`}
        >
          <Button label={t`Add a reminder`} icon="add" onPress={addReminder} />
        </EmptyState>
      )}
    </TabScrollView>
  );
}
