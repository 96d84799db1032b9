import type { LocalNotification, NotificationTarget } from '@/lib/notifications/localNotifications';
import type { NotificationService } from '@/services/notifications';

type FakeNotifications = NotificationService & {
  getScheduled: () => readonly LocalNotification[];
  setPermission: (isGranted: boolean) => void;
  emitTap: (target: NotificationTarget) => void;
};

export function createFakeNotifications(): FakeNotifications {
  const tapListeners = new Set<(target: NotificationTarget) => void>();
  let scheduledNotifications: readonly LocalNotification[] = [];
  let isPermissionGranted = true;

  return {
    hasPermission: async () => isPermissionGranted,
    requestPermission: async () => {},
    async replaceScheduled(notifications) {
      scheduledNotifications = notifications;
    },
    async clearAll() {
      scheduledNotifications = [];
    },
    subscribeToTaps(onTap) {
      tapListeners.add(onTap);
      return () => tapListeners.delete(onTap);
    },
    getScheduled: () => scheduledNotifications,
    setPermission(isGranted) {
      isPermissionGranted = isGranted;
    },
    emitTap: (target) => tapListeners.forEach((onTap) => onTap(target)),
  };
}
