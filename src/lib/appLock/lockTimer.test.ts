import { hasTimerExpired } from './lockTimer';

const STARTED_AT = { wallClockMs: Date.UTC(2027, 0, 10), monotonicMs: 500 };
const TIMER = { startedAt: STARTED_AT, timeoutMs: 60_000 };

function buildReading(wallClockElapsedMs: number, monotonicElapsedMs = wallClockElapsedMs) {
  return {
    wallClockMs: STARTED_AT.wallClockMs + wallClockElapsedMs,
    monotonicMs: STARTED_AT.monotonicMs + monotonicElapsedMs,
  };
}

it.each([
  ['just before the timeout', buildReading(59_999)],
  ['after a network time correction of one second', buildReading(29_000, 30_000)],
])('has not expired %s', (_title, now) => {
  expect(hasTimerExpired(TIMER, now)).toBe(false);
});

it.each([
  ['at the timeout', buildReading(60_000)],
  ['when the wall clock was set back into the timeout', buildReading(10_000, 3_600_000)],
  ['when the wall clock was set before the start', buildReading(-3_600_000, 10_000)],
  ['when the wall clock was set back after sleep stopped the monotonic clock', buildReading(45_000, 20_000)],
])('has expired %s', (_title, now) => {
  expect(hasTimerExpired(TIMER, now)).toBe(true);
});

it('has always expired when timeoutMs is 0', () => {
  expect(hasTimerExpired({ ...TIMER, timeoutMs: 0 }, STARTED_AT)).toBe(true);
});
