import { addDays } from 'date-fns/addDays';
import { View } from 'react-native';
import { IconButton } from '../../src/components/IconButton';
import { ListRow } from '../../src/components/ListRow';
import { createThemedStyles } from '../../src/contexts/ThemeContext';
import { ObservableValue } from '../../src/controllers/observableValue';
import { useObservable } from '../../src/hooks/useObservable';
import type {
  NotificationTrigger,
  PlannedNotification,
  ReminderScheduler,
} from '../../src/services/reminderScheduler';
import { RADII, RAISED_SHADOW, SPACING } from '../../src/styles/tokens';
import { conditions, updateConditions } from '../conditions';

const POLL_INTERVAL_MS = 1000;

const shownNotification = new ObservableValue<PlannedNotification | undefined>(undefined);
const tapListeners = new Set<(babyId: string) => void>();

function getDueTime(trigger: NotificationTrigger): Date {
  if (trigger.type === 'date') return trigger.date;
  const now = new Date();
  let time = new Date(new Date(now).setHours(trigger.hour, trigger.minute, 0, 0));
  while (time <= now || (trigger.type === 'weekly' && time.getDay() !== trigger.dayOfWeek))
    time = addDays(time, 1);
  return time;
}

/** Holds notifications in memory, and shows each through `NotificationBanner` when it is due. */
export function createStandInReminderScheduler(): ReminderScheduler {
  const pending = new Map<string, { notification: PlannedNotification; dueTime: Date }>();
  const addPending = (notification: PlannedNotification) =>
    pending.set(notification.id, { notification, dueTime: getDueTime(notification.trigger) });
  const isAllowed = () => conditions.getValue().notifications !== 'denied';

  setInterval(() => {
    for (const { notification, dueTime } of [...pending.values()]) {
      if (dueTime > new Date()) continue;
      if (isAllowed()) shownNotification.setValue(notification);
      if (notification.trigger.type === 'date') pending.delete(notification.id);
      else addPending(notification);
    }
  }, POLL_INTERVAL_MS);

  return {
    async schedule(notification) {
      if (conditions.getValue().notifications === 'failing')
        throw new Error('Simulated scheduling failure');
      addPending(notification);
    },
    cancel: async (notificationId) => void pending.delete(notificationId),
    listScheduledIds: async () => [...pending.keys()],
    permissionStatus: async () => (isAllowed() ? 'granted' : 'denied'),
    requestPermission: async () => undefined,
    openSystemSettings: async () => updateConditions({ notifications: 'allowed' }),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}

function openNotification({ babyId }: PlannedNotification) {
  shownNotification.setValue(undefined);
  tapListeners.forEach((listener) => listener(babyId));
}

export function NotificationBanner() {
  const styles = useStyles();
  const notification = useObservable(shownNotification);
  if (!notification) return null;
  return (
    <View role="alert" style={styles.banner}>
      <ListRow
        icon="notifications"
        title={notification.title}
        subtitle={notification.body}
        trailing={
          <IconButton
            icon="close"
            label="Dismiss notification"
            variant="plain"
            onPress={() => shownNotification.setValue(undefined)}
          />
        }
        onPress={() => openNotification(notification)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  banner: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    right: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: theme.card,
    boxShadow: RAISED_SHADOW,
  },
}));
