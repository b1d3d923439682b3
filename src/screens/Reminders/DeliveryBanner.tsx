import { Banner } from '../../components/Banner';
import { useControllers } from '../../contexts/ControllersContext';
import { useServices } from '../../contexts/ServicesContext';
import { useObservable } from '../../hooks/useObservable';

/** Says why reminders cannot arrive, and offers the remedy. */
export function DeliveryBanner({ hasEnabledReminder }: { hasEnabledReminder: boolean }) {
  const { reminderScheduler } = useServices();
  const { reminderSync } = useControllers();
  const status = useObservable(reminderSync.status);

  if (status === 'failed') {
    return (
      <Banner
        tone="error"
        title="Reminders couldn’t be scheduled"
        message="They are saved, but may not arrive."
        action={{ label: 'Retry', onPress: () => reminderSync.syncNotifications() }}
      />
    );
  }
  if (status !== 'denied' && !(status === 'undetermined' && hasEnabledReminder)) return null;

  const action =
    status === 'denied'
      ? {
          label: 'Settings',
          accessibleName: 'Open system settings',
          onPress: () => reminderScheduler.openSystemSettings(),
        }
      : {
          label: 'Allow',
          onPress: () => reminderSync.syncNotifications({ shouldRequestPermission: true }),
        };
  return (
    <Banner
      tone="notice"
      icon="notifications-off-outline"
      title="Notifications are off"
      message="Reminders can’t reach you."
      action={action}
    />
  );
}
