import type { ClockReading } from '@/lib/appLock/lockTimer';

export function readClocks(): ClockReading {
  return { wallClockMs: Date.now(), monotonicMs: performance.now() };
}
