import { z } from 'zod';

/** The payload that the operating system stores with a notification and returns when the user taps it. */
export const notificationTargetSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('endOfShift') }),
  z.object({ kind: z.literal('followUp'), callId: z.string() }),
]);

export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

export type LocalNotification = { triggerAt: string; target: NotificationTarget };

/** Every notification has this text, because a lock screen shows it to anyone nearby. */
export const NOTIFICATION_TEXT = { title: 'Tailboard', body: 'A check-in is here when you have a minute.' };

/** iOS keeps at most 64 scheduled notifications per app and discards the rest. */
const MAX_SCHEDULED_COUNT = 64;

/** Returns the earliest future notifications that the operating system can hold, in ascending order. */
export function limitToSchedulable(
  notifications: readonly LocalNotification[],
  now: Date,
): LocalNotification[] {
  const timestamp = now.toISOString();
  return notifications
    .filter((notification) => notification.triggerAt > timestamp)
    .sort((first, second) => Date.parse(first.triggerAt) - Date.parse(second.triggerAt))
    .slice(0, MAX_SCHEDULED_COUNT);
}
