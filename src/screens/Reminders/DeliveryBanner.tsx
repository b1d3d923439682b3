import { t } from '@lingui/core/macro';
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
        title={t`Reminders couldn’t be scheduled`}
        message={t`They are saved, but may not arrive.`}
        action={{ label: t`Retry`, onPress: () => reminderSync.syncNotifications() }}
      />
    );
  }
  if (status !== 'denied' && !(status === 'undetermined' && hasEnabledReminder)) return null;

  const action =
    status === 'denied'
      ? {
          label: t`Settings`,
          accessibleName: t`Open system settings`,
          onPress: () => reminderScheduler.openSystemSettings(),
        }
      : {
          label: t`Allow`,
          onPress: () => reminderSync.syncNotifications({ shouldRequestPermission: true }),
        };
  return (
    <Banner
      tone="notice"
      icon="notifications-off-outline"
      title={t`Notifications are off`}
      message={t`Reminders can’t reach you.`}
      action={action}
    />
  );
}
