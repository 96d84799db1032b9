import type { NotificationService } from '@/services/notifications';

/** A browser cannot schedule a notification, so this stand-in logs the schedule. */
export function createBrowserNotifications(): NotificationService {
  return {
    hasPermission: async () => true,
    requestPermission: async () => {},
    replaceScheduled: async (notifications) => console.debug('Scheduled notifications:', notifications),
    clearAll: async () => {},
    subscribeToTaps: () => () => {},
  };
}
