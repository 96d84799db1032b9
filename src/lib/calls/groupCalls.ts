import { startOfDay } from 'date-fns';

import type { Call, Shift } from '@/api/generated';
import { createShiftFinder } from '@/lib/shifts/createShiftFinder';

/** Precedes the consecutive calls of one shift, or of one local day when shift is null. */
export type CallGroupHeader = { id: string; shift: Shift | null; startsAt: string; callCount: number };

export type CallListItem = CallGroupHeader | Call;

export function isGroupHeader(item: CallListItem): item is CallGroupHeader {
  return 'callCount' in item;
}

/**
 * Inserts a header before each group. calls and shifts must be sorted newest first. A call whose shift_id
 * is null or names a deleted shift belongs to the shift that covers its time, and otherwise to its day.
 */
export function groupCalls(calls: readonly Call[], shifts: readonly Shift[]): CallListItem[] {
  const findShift = createShiftFinder(shifts);
  const items: CallListItem[] = [];
  let header: CallGroupHeader | undefined;
  for (const call of calls) {
    const shift = findShift(call.occurred_at, call.shift_id);
    if (header?.shift !== shift || (shift === null && call.occurred_at < header.startsAt)) {
      const startsAt = shift?.starts_at ?? startOfDay(call.occurred_at).toISOString();
      header = { id: `group-${call.id}`, shift, startsAt, callCount: 0 };
      items.push(header);
    }
    header.callCount += 1;
    items.push(call);
  }
  return items;
}
