import * as Notifications from 'expo-notifications';

import { NOTIFICATION_TEXT } from '@/lib/notifications/localNotifications';

import { createNotificationService } from './notifications';

// Automocking loads the package, which warns about push when it detects Expo Go.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications');

const target = { kind: 'endOfShift' };
const triggerAt = '2027-01-23T12:00:00.000Z';

function buildResponse(data) {
  return { notification: { request: { content: { data } } } };
}

beforeEach(() => {
  jest.resetAllMocks();
});

describe('notification service', () => {
  it('schedules generic, silent content at triggerAt', async () => {
    await createNotificationService().replaceScheduled([{ triggerAt, target }]);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      content: { ...NOTIFICATION_TEXT, data: target, sound: false },
      trigger: { type: 'date', date: new Date(triggerAt), channelId: 'reminders' },
    });
  });

  it('cancels the previous set before it schedules the next one', async () => {
    await createNotificationService().replaceScheduled([{ triggerAt, target }]);

    const [cancelOrder] = Notifications.cancelAllScheduledNotificationsAsync.mock.invocationCallOrder;
    const [scheduleOrder] = Notifications.scheduleNotificationAsync.mock.invocationCallOrder;
    expect(cancelOrder).toBeLessThan(scheduleOrder);
  });

  it('has no permission when Android reports granted=true with status=denied', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: true, status: 'denied' });

    expect(await createNotificationService().hasPermission()).toBe(false);
  });

  it('reports and consumes the tap that launched the app', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(buildResponse(target));
    const onTap = jest.fn();

    createNotificationService().subscribeToTaps(onTap);

    expect(onTap).toHaveBeenCalledWith(target);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('ignores a tap with an unknown payload', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(buildResponse({ kind: 'unknown' }));
    const onTap = jest.fn();

    createNotificationService().subscribeToTaps(onTap);

    expect(onTap).not.toHaveBeenCalled();
  });
});
