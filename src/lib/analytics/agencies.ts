import type { Shift } from '@/api/generated';
import { normalizeAgencyLabel } from '@/lib/shifts/agencyLabels';
import { createShiftFinder } from '@/lib/shifts/createShiftFinder';

type AgencyPredicate = (timestamp: string, shiftId: string | null) => boolean;

/** Returns each agency once, in alphabetical order, spelled as on its latest shift. */
export function listAgencyLabels(shifts: readonly Shift[]): string[] {
  const oldestFirstLabels = [...new Set(shifts.map((shift) => shift.agency_label))].reverse();
  const labelsByKey = new Map(oldestFirstLabels.map((label) => [normalizeAgencyLabel(label), label]));
  labelsByKey.delete('');
  return [...labelsByKey.values()].sort((first, second) => first.localeCompare(second));
}

/**
 * Returns a function that tests whether a record belongs to a shift at agencyLabel. It takes timestamps in
 * descending order, so it serves one pass over one list. A null agencyLabel matches every record.
 */
export function createAgencyPredicate(shifts: readonly Shift[], agencyLabel: string | null): AgencyPredicate {
  if (agencyLabel === null) {
    return () => true;
  }
  const agencyKey = normalizeAgencyLabel(agencyLabel);
  const agencyShifts = new Set<Shift | null>(
    shifts.filter((shift) => normalizeAgencyLabel(shift.agency_label) === agencyKey),
  );
  const findShift = createShiftFinder(shifts);
  return (timestamp, shiftId) => agencyShifts.has(findShift(timestamp, shiftId));
}
