export type ClockReading = { wallClockMs: number; monotonicMs: number };

export type LockTimer = { startedAt: ClockReading; timeoutMs: number };

const MAX_CLOCK_DRIFT_MS = 2000;

/**
 * Anyone holding the phone can set the wall clock, and the monotonic clock stops while the phone sleeps.
 * When the two disagree, the elapsed time is unknown and the timer counts as expired.
 */
export function hasTimerExpired({ startedAt, timeoutMs }: LockTimer, now: ClockReading): boolean {
  const monotonicElapsedMs = now.monotonicMs - startedAt.monotonicMs;
  const wallClockElapsedMs = now.wallClockMs - startedAt.wallClockMs;
  return (
    monotonicElapsedMs >= timeoutMs || Math.abs(wallClockElapsedMs - monotonicElapsedMs) > MAX_CLOCK_DRIFT_MS
  );
}
