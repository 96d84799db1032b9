import { isFuture, startOfMinute } from 'date-fns';
import { millisecondsInMinute } from 'date-fns/constants';
import { useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { type DayKey, toDayKey } from '@/lib/dates/dayKeys';

/** Notifies at each minute boundary, and on foreground because timers are suspended in the background. */
function subscribeToClock(onTick: () => void): () => void {
  let timeoutId: ReturnType<typeof setTimeout>;

  function scheduleTick(): void {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(handleTick, millisecondsInMinute - (Date.now() % millisecondsInMinute));
  }

  function handleTick(): void {
    scheduleTick();
    onTick();
  }

  scheduleTick();
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      handleTick();
    }
  });
  return () => {
    clearTimeout(timeoutId);
    subscription.remove();
  };
}

/** Returns the start of the current minute, for display. Use `new Date()` for a record's timestamp. */
export function useNow(): Date {
  const epochMs = useSyncExternalStore(subscribeToClock, () => startOfMinute(Date.now()).getTime());
  return useMemo(() => new Date(epochMs), [epochMs]);
}

/** Returns the current local day, and re-renders only when it changes. */
export function useToday(): DayKey {
  return useSyncExternalStore(subscribeToClock, () => toDayKey(new Date()));
}

/** Re-renders only when the result changes, within a minute of `timestamp`. Null gives false. */
export function useIsFuture(timestamp: string | null): boolean {
  return useSyncExternalStore(subscribeToClock, () => timestamp !== null && isFuture(timestamp));
}
