import { useCalendars } from 'expo-localization';
import { useMemo } from 'react';

import type { Instant } from '@/lib/dates/dayKeys';
import { formatTime } from '@/lib/dates/formatting';

type TimeFormat = { is24Hour: boolean; formatTime: (instant: Instant) => string };

/** Follows the device's 12- or 24-hour setting. */
export function useTimeFormat(): TimeFormat {
  const [calendar] = useCalendars();
  const is24Hour = calendar.uses24hourClock ?? false;
  return useMemo(() => ({ is24Hour, formatTime: (instant) => formatTime(instant, is24Hour) }), [is24Hour]);
}
