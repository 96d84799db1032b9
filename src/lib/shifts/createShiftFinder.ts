import type { Shift } from '@/api/generated';

type ShiftFinder = (timestamp: string, shiftId: string | null) => Shift | null;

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
 * passes over shifts once, without parsing a date. An existing shift with shiftId takes precedence.
 */
export function createShiftFinder(shifts: readonly Shift[]): ShiftFinder {
  const shiftsById = new Map<string | null, Shift>(shifts.map((shift) => [shift.id, shift]));
  const latestEnds = listLatestEnds(shifts);
  let startIndex = 0;

  function findByTimestamp(timestamp: string): Shift | null {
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
  }

  return (timestamp, shiftId) => shiftsById.get(shiftId) ?? findByTimestamp(timestamp);
}
