import { millisecondsInHour } from 'date-fns/constants';

/** Whether timestamp lies 0 to maxHours elapsed hours after any of eventTimestamps. */
export function followsEvent(
  timestamp: string,
  eventTimestamps: readonly string[],
  maxHours: number,
): boolean {
  const earliestTimestamp = new Date(Date.parse(timestamp) - maxHours * millisecondsInHour).toISOString();
  return eventTimestamps.some(
    (eventTimestamp) => eventTimestamp >= earliestTimestamp && eventTimestamp <= timestamp,
  );
}
