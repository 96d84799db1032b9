import { startOfDay } from 'date-fns';

import type { Call, Shift } from '@/api/generated';

/** Precedes the consecutive calls of one shift, or of one local day when shift is null. */
export type CallGroupHeader = { id: string; shift: Shift | null; startsAt: string; callCount: number };

export type CallListItem = CallGroupHeader | Call;

export function isGroupHeader(item: CallListItem): item is CallGroupHeader {
  return 'callCount' in item;
}

/** Returns, for each index, the latest ends_at in shifts.slice(index). */
function listLatestEnds(shifts: readonly Shift[]): string[] {
  const latestEnds: string[] = [];
  let latestEnd = '';
  for (const shift of [...shifts].reverse()) {
    latestEnd = shift.ends_at > latestEnd ? shift.ends_at : latestEnd;
    latestEnds.push(latestEnd);
  }
  return latestEnds.reverse();
}

/**
 * The batch form of findCoveringShift: the returned function takes timestamps in descending order and
 * passes over shifts once, without parsing a date.
 */
function createShiftFinder(shifts: readonly Shift[]): (timestamp: string) => Shift | null {
  const latestEnds = listLatestEnds(shifts);
  let startIndex = 0;
  return (timestamp) => {
    while ((shifts[startIndex]?.starts_at ?? '') > timestamp) {
      startIndex += 1;
    }
    for (let index = startIndex; (latestEnds[index] ?? '') > timestamp; index += 1) {
      const shift = shifts[index];
      if (shift && shift.ends_at > timestamp) {
        return shift;
      }
    }
    return null;
  };
}

/**
 * Inserts a header before each group. calls and shifts must be sorted newest first. A call whose shift_id
 * is null or names a deleted shift belongs to the shift that covers its time, and otherwise to its day.
 */
export function groupCalls(calls: readonly Call[], shifts: readonly Shift[]): CallListItem[] {
  const shiftsById = new Map<string | null, Shift>(shifts.map((shift) => [shift.id, shift]));
  const findShift = createShiftFinder(shifts);
  const items: CallListItem[] = [];
  let header: CallGroupHeader | undefined;
  for (const call of calls) {
    const shift = shiftsById.get(call.shift_id) ?? findShift(call.occurred_at);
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
