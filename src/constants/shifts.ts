import type { ShiftType } from '@/api/generated';

import type { ColorName } from './colors';
import type { IconName } from './icons';

export const SHIFT_TYPES = ['day', 'night', '24h', 'other'] as const satisfies ShiftType[];

export const SHIFT_TYPE_APPEARANCE: Record<ShiftType, { label: string; icon: IconName; color: ColorName }> = {
  day: { label: 'Day', icon: 'sunny-outline', color: 'home' },
  night: { label: 'Night', icon: 'moon-outline', color: 'crew' },
  '24h': { label: '24 h', icon: 'time-outline', color: 'shifts' },
  other: { label: 'Other', icon: 'briefcase-outline', color: 'calls' },
};

/** The times that a new shift of each type gets until the user has saved one of that type. */
export const DEFAULT_SHIFT_SCHEDULES: Record<ShiftType, { startHour: number; shiftHours: number }> = {
  day: { startHour: 7, shiftHours: 12 },
  night: { startHour: 19, shiftHours: 12 },
  '24h': { startHour: 7, shiftHours: 24 },
  other: { startHour: 9, shiftHours: 8 },
};
