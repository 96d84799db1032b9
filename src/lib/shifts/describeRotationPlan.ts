import { joinDetails } from '@/lib/calls/formatting';
import { toDayKey } from '@/lib/dates/dayKeys';
import { formatDayWithYear, formatTime } from '@/lib/dates/formatting';
import { formatCount } from '@/lib/text/formatCount';

import type { RotationPlan } from './rotations';

/** Includes the times and the agency, because their fields can be off screen when the user saves. */
export function describeRotationPlan(
  { newShifts, duplicateCount, deletedCount }: RotationPlan,
  is24Hour: boolean,
): string {
  const firstShift = newShifts.at(-1);
  const lastShift = newShifts.at(0);
  if (!firstShift || !lastShift) {
    if (deletedCount > 0) {
      return 'Only the shifts you deleted are missing.';
    }
    return duplicateCount > 0
      ? 'These shifts are already on your calendar.'
      : 'No work days in the cycle yet.';
  }
  return joinDetails([
    firstShift.agency_label,
    `${formatTime(firstShift.starts_at, is24Hour)} to ${formatTime(firstShift.ends_at, is24Hour)}`,
    `Through ${formatDayWithYear(toDayKey(lastShift.starts_at))}`,
    duplicateCount > 0 && `Skips ${formatCount(duplicateCount, 'shift')} you already have`,
  ]);
}
