import { Mutex } from 'async-mutex';

const SYNC_INTERVAL_MS = 120_000;
const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface SyncScheduler {
  /** Calls during a running attempt share one further attempt, and resolve when that one ends. */
  syncNow: () => Promise<void>;
  /** Moves the next attempt to INITIAL_RETRY_DELAY_MS from now. */
  resetBackoff: () => void;
  /** Cancels the timer and aborts the signal of a running attempt. */
  stop: () => void;
}

/** Doubles after each failure. The jitter spreads the devices' retries after a server outage. */
function calculateRetryDelay(failureCount: number): number {
  const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (1 - Math.random() / 4);
}

/** Runs one attempt at a time. `runAttempt` resolves with whether it succeeded, and never rejects. */
export function createSyncScheduler(runAttempt: (signal: AbortSignal) => Promise<boolean>): SyncScheduler {
  const mutex = new Mutex();
  const abortController = new AbortController();
  const { signal } = abortController;
  let queuedAttempt: Promise<void> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function scheduleAttempt(delayMs: number): void {
    clearTimeout(timer);
    if (!signal.aborted) {
      timer = setTimeout(syncNow, delayMs);
    }
  }

  function syncNow(): Promise<void> {
    queuedAttempt ??= mutex.runExclusive(async () => {
      queuedAttempt = null;
      clearTimeout(timer);
      if (signal.aborted) {
        return;
      }
      const hasSucceeded = await runAttempt(signal);
      failureCount = hasSucceeded ? 0 : failureCount + 1;
      scheduleAttempt(hasSucceeded ? SYNC_INTERVAL_MS : calculateRetryDelay(failureCount));
    });
    return queuedAttempt;
  }

  return {
    syncNow,
    resetBackoff() {
      failureCount = 0;
      scheduleAttempt(INITIAL_RETRY_DELAY_MS);
    },
    stop() {
      abortController.abort();
      clearTimeout(timer);
    },
  };
}
