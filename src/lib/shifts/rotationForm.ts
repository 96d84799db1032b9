import { minutesInHour } from 'date-fns/constants';
import { z } from 'zod';

import type { Shift } from '@/api/generated';
import { ROTATION_CODES, ROTATION_PRESETS } from '@/constants/rotations';
import type { DayKey } from '@/lib/dates/dayKeys';

import { agencyLabelSchema } from './agencyLabels';
import { findLastSavedShift, suggestSchedule } from './suggestions';

const DEFAULT_ROTATION_CODE = '24_48';
const DEFAULT_MONTH_COUNT = 12;

export const rotationFormSchema = z.object({
  rotationCode: z.enum(ROTATION_CODES),
  dayPattern: z
    .array(z.boolean())
    .refine((dayPattern) => dayPattern.includes(true), 'Tap at least one day that you work.'),
  firstDay: z.string(),
  schedule: z.object({ startMinute: z.number(), durationMinutes: z.number() }),
  monthCount: z.number(),
  agencyLabel: agencyLabelSchema,
});

export type RotationFormValues = z.infer<typeof rotationFormSchema>;

/** Follows the rotation that ends last, or else the shifts that were saved singly. `shifts` is newest first. */
export function suggestRotationFormValues(shifts: readonly Shift[], firstDay: DayKey): RotationFormValues {
  const { dayPattern, shiftHours } = ROTATION_PRESETS[DEFAULT_ROTATION_CODE];
  const lastRotationShift = shifts.find((shift) => shift.series_id !== null);
  const sourceShifts = lastRotationShift ? [lastRotationShift] : shifts;
  return {
    rotationCode: DEFAULT_ROTATION_CODE,
    dayPattern,
    firstDay,
    schedule: { ...suggestSchedule(sourceShifts, '24h'), durationMinutes: shiftHours * minutesInHour },
    monthCount: DEFAULT_MONTH_COUNT,
    agencyLabel: findLastSavedShift(sourceShifts)?.agency_label ?? '',
  };
}
