import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectHasNotificationPermission } from '@/store/notifications/slice';

/** Renders nothing while the app has notification permission. */
export function NotificationsOffBanner(): ReactElement | null {
  const hasPermission = useAppSelector(selectHasNotificationPermission);
  if (hasPermission) {
    return null;
  }
  return (
    <Banner
      icon="notifications-off-outline"
      color="warning"
      title="Notifications are off"
      message="Allow them for Tailboard in your phone's settings to get reminders."
      action={{ label: 'Open settings', onPress: () => Linking.openSettings() }}
    />
  );
}
