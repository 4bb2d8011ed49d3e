import { Notice } from '@/components/ui';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { openDeviceSettings } from '@/services/deviceSettings';

/** Asks an earner to allow notifications, or says what denying them costs. */
export function NotificationsBanner() {
  const { status, ask } = useNotificationPermission();
  if (status === 'undetermined') {
    return (
      <Notice
        icon="notifications"
        message="Allow notifications, so that calls ring while you are looking elsewhere."
        action={{ title: 'Allow', onPress: ask }}
      />
    );
  }
  if (status !== 'denied') return null;
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      message="Notifications are off, so missed calls will not ring."
      action={{ title: 'Open settings', onPress: openDeviceSettings }}
    />
  );
}
