import * as Notifications from 'expo-notifications';

import {
  type LocalNotification,
  NOTIFICATION_TEXT,
  type NotificationTarget,
  notificationTargetSchema,
} from '@/lib/notifications/localNotifications';

/** Notifications that the device schedules for itself. No server takes part. */
export type NotificationService = {
  hasPermission: () => Promise<boolean>;
  /** Shows the system prompt, unless the user has already granted or permanently denied permission. */
  requestPermission: () => Promise<void>;
  /** Replaces the whole scheduled set. Calls must not overlap. */
  replaceScheduled: (notifications: readonly LocalNotification[]) => Promise<void>;
  /** Removes scheduled and delivered notifications, and a tap that has not been reported. */
  clearAll: () => Promise<void>;
  /** Also reports a tap that preceded the subscription, such as one that launched the app. */
  subscribeToTaps: (onTap: (target: NotificationTarget) => void) => () => void;
};

const ANDROID_CHANNEL_ID = 'reminders';

/** Android 13 shows the permission prompt only after a channel exists. The call does nothing on iOS. */
async function createAndroidChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
    sound: null,
    enableVibrate: false,
  });
}

/** Reminders are silent, because a shift worker can be asleep at any hour. */
async function scheduleNotification({ triggerAt, target }: LocalNotification): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    content: { ...NOTIFICATION_TEXT, data: target, sound: false },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: new Date(triggerAt),
      channelId: ANDROID_CHANNEL_ID,
    },
  });
}

export function createNotificationService(): NotificationService {
  // Without a handler, a notification that triggers while the app is in the foreground is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async hasPermission() {
      // On Android, `granted` covers only the runtime permission; `status` also covers the app's system switch.
      const { status } = await Notifications.getPermissionsAsync();
      return status === Notifications.PermissionStatus.GRANTED;
    },

    async requestPermission() {
      await createAndroidChannel();
      await Notifications.requestPermissionsAsync();
    },

    async replaceScheduled(notifications) {
      await createAndroidChannel();
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Promise.all(notifications.map(scheduleNotification));
    },

    async clearAll() {
      Notifications.clearLastNotificationResponse();
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    subscribeToTaps(onTap) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const target = notificationTargetSchema.safeParse(response?.notification.request.content.data);
        if (target.success) {
          // The native module keeps the last response, which the next subscription would report again.
          Notifications.clearLastNotificationResponse();
          onTap(target.data);
        }
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
