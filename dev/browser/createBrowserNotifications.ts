import type { NotificationTarget } from '@/lib/notifications/localNotifications';
import type { NotificationService } from '@/services/notifications';

const TAP_EVENT = 'notificationtap';

/**
 * A browser cannot schedule a notification, so this stand-in logs the schedule. To simulate a tap, dispatch a
 * TAP_EVENT on window with a logged target as its detail. To deny permission, set `notificationPermission` to
 * `denied` in localStorage.
 */
export function createBrowserNotifications(): NotificationService {
  return {
    hasPermission: async () => localStorage.getItem('notificationPermission') !== 'denied',
    requestPermission: async () => {},
    replaceScheduled: async (notifications) => console.debug('Scheduled notifications:', notifications),
    clearAll: async () => {},
    subscribeToTaps: (onTap) => {
      const handleTap = (event: Event): void => onTap((event as CustomEvent<NotificationTarget>).detail);
      window.addEventListener(TAP_EVENT, handleTap);
      return () => window.removeEventListener(TAP_EVENT, handleTap);
    },
  };
}
