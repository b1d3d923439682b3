import { t } from '@lingui/core/macro';
import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import type { NotificationTrigger, ReminderScheduler } from '../reminderScheduler';

/** Expo Go rejects the creation of a channel, and uses a default one for a trigger without an id. */
const getChannelId = () => (isRunningInExpoGo() ? undefined : 'reminders');

/** Android needs a channel before it prompts for permission. On iOS this does nothing. */
async function createChannel(): Promise<void> {
  const channelId = getChannelId();
  if (channelId === undefined) return;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: t`Measurement reminders`,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function convertTrigger(
  trigger: NotificationTrigger,
): Notifications.SchedulableNotificationTriggerInput {
  const { DATE, DAILY, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  switch (trigger.type) {
    case 'date':
      return { type: DATE, date: trigger.date };
    case 'daily':
      return { type: DAILY, hour: trigger.hour, minute: trigger.minute };
    case 'weekly':
      return {
        type: WEEKLY,
        weekday: trigger.dayOfWeek + 1,
        hour: trigger.hour,
        minute: trigger.minute,
      };
  }
}

export function createDeviceReminderScheduler(): ReminderScheduler {
  // Without a handler nothing shows while the app is open. Android's banner needs the sound.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async schedule({ id, babyId, title, body, trigger }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { babyId } },
        trigger: { ...convertTrigger(trigger), channelId: getChannelId() },
      });
    },

    cancel: (notificationId) => Notifications.cancelScheduledNotificationAsync(notificationId),

    async listScheduledIds() {
      return (await Notifications.getAllScheduledNotificationsAsync()).map(
        ({ identifier }) => identifier,
      );
    },

    async permissionStatus() {
      await createChannel();
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },

    async requestPermission() {
      await createChannel();
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },

    openSystemSettings: () => Linking.openSettings(),

    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null) {
        const babyId = response?.notification.request.content.data?.babyId;
        if (typeof babyId !== 'string') return;
        Notifications.clearLastNotificationResponse();
        listener(babyId);
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
