import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { SPACING } from '@/constants/spacing';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectHasNotificationPermission } from '@/store/notifications/slice';

/** Renders nothing while the app has notification permission. */
export function NotificationsOffBanner(): ReactElement | null {
  const hasPermission = useAppSelector(selectHasNotificationPermission);
  if (hasPermission) {
    return null;
  }
  return (
    <View style={styles.banner}>
      <Banner
        icon="notifications-off-outline"
        color="warning"
        title="Notifications are off"
        message="Allow them for Tailboard in your phone's settings to get reminders."
        action={{ label: 'Open settings', onPress: () => Linking.openSettings() }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingBottom: SPACING.sm },
});
