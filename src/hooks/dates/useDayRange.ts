import { useMemo, useState } from 'react';

import { type DayRange, findPresetLabel, formatDayRange, listDayRangePresets } from '@/lib/calls/dayRanges';

import { useToday } from './useNow';

type DayRangeState = {
  /** Null for all time. */
  range: DayRange | null;
  rangeLabel: string;
  setRange: (range: DayRange | null) => void;
};

/** Holds a chosen period. A preset is stored by its label, so that it still ends today after midnight. */
export function useDayRange(initialPreset: 'Last 90 days' | 'Last 12 months'): DayRangeState {
  const today = useToday();
  const [selection, setSelection] = useState<DayRange | string | null>(initialPreset);
  const range = useMemo(
    () =>
      typeof selection === 'string'
        ? (listDayRangePresets(today).find(({ label }) => label === selection)?.range ?? null)
        : selection,
    [selection, today],
  );

  function setRange(nextRange: DayRange | null): void {
    setSelection(nextRange && (findPresetLabel(nextRange, today) ?? nextRange));
  }

  return { range, rangeLabel: formatDayRange(range, today), setRange };
}
