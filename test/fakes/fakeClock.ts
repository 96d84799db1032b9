import { setImmediate } from 'node:timers/promises';

/** Fakes Date and the timers in each test of the enclosing block. Node's Response needs real microtasks. */
export function installFakeClock(startTime?: Date) {
  beforeEach(() => {
    jest.useFakeTimers({
      now: startTime,
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'performance'],
    });
  });

  afterEach(() => {
    jest.useRealTimers();
  });
}

/** Waits for the work that the fakes complete in microtasks: storage access and stubbed requests. */
export async function flushPromises() {
  await setImmediate();
}

export async function advanceClock(durationMs: number) {
  await flushPromises();
  await jest.advanceTimersByTimeAsync(durationMs);
  await flushPromises();
}
