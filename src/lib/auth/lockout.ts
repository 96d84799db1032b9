import { addMinutes, min } from 'date-fns';
import { secondsInMinute } from 'date-fns/constants';

export const LOCKOUT_MINUTES = 15;

/**
 * Converts the server's retryAt to the device's clock. A lockout that was just reported ends within
 * LOCKOUT_MINUTES from now, so any other retryAt means that the device's clock is wrong.
 */
export function getLockoutEnd(retryAt: string, now: Date): Date {
  const latestEnd = addMinutes(now, LOCKOUT_MINUTES);
  return new Date(retryAt) > now ? min([retryAt, latestEnd]) : latestEnd;
}

/** `14:05` */
export function formatCountdown(totalSeconds: number): string {
  const seconds = String(totalSeconds % secondsInMinute).padStart(2, '0');
  return `${Math.floor(totalSeconds / secondsInMinute)}:${seconds}`;
}
