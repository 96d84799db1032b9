import type { Call, Shift } from '@/api/generated';
import { groupCalls, isGroupHeader } from '@/lib/calls/groupCalls';
import type { DayKey } from '@/lib/dates/dayKeys';
import { getDayWindow, sliceByWindow } from '@/lib/dates/timeWindows';
import { formatCount } from '@/lib/text/formatCount';

import { findOverlappingShifts } from './shiftLookup';

/** A shift and its calls, or the calls outside any shift when shift is null. */
type DayGroup = { shift: Shift | null; calls: Call[] };

/** A shift of at most 48 hours touches at most this many calendar days. */
const MAX_SHIFT_DAY_COUNT = 3;

/**
 * Returns the shifts that overlap day and their calls, both in ascending order. A shift that starts on day
 * includes its calls after midnight. calls and shifts are newest first.
 */
export function getDayDetail(calls: readonly Call[], shifts: readonly Shift[], day: DayKey): DayGroup[] {
  const dayWindow = getDayWindow(day);
  const callWindow = getDayWindow(day, MAX_SHIFT_DAY_COUNT);
  const dayShifts = findOverlappingShifts(shifts, dayWindow).reverse();
  const groups = [...dayShifts, null].map((shift): DayGroup => ({ shift, calls: [] }));
  const items = groupCalls(
    sliceByWindow(calls, 'occurred_at', callWindow),
    findOverlappingShifts(shifts, callWindow),
  );

  let currentGroup: DayGroup | undefined;
  for (const item of items) {
    if (isGroupHeader(item)) {
      currentGroup = groups.find(({ shift }) => shift === item.shift && item.startsAt < dayWindow.end);
    } else {
      currentGroup?.calls.unshift(item);
    }
  }
  return groups.filter((group) => group.shift !== null || group.calls.length > 0);
}

/** `1 shift · 6 calls` or `No shift` */
export function summarizeDay(groups: readonly DayGroup[]): string {
  const shiftCount = groups.filter((group) => group.shift !== null).length;
  const callCount = groups.flatMap((group) => group.calls).length;
  const shiftText = shiftCount > 0 ? formatCount(shiftCount, 'shift') : 'No shift';
  return callCount > 0 ? `${shiftText} · ${formatCount(callCount, 'call')}` : shiftText;
}
