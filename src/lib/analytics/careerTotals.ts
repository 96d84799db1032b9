import { sum } from 'd3-array';

import type { Call, Shift, SkillEntry } from '@/api/generated';
import { sliceByWindow } from '@/lib/dates/timeWindows';
import { sumShiftHours } from '@/lib/shifts/shiftHours';

type CareerTotals = {
  callCount: number;
  transportCount: number;
  patientSkillCount: number;
  labSkillCount: number;
  shiftCount: number;
  shiftHours: number;
};

/** Shifts count only up to now, because a rotation schedules them months ahead. */
export function calculateCareerTotals(
  calls: readonly Call[],
  shifts: readonly Shift[],
  skillEntries: readonly SkillEntry[],
  now: Date,
): CareerTotals {
  const elapsedWindow = { start: new Date(0).toISOString(), end: now.toISOString() };
  const labSkillCount = skillEntries.filter((entry) => entry.is_simulated).length;
  return {
    callCount: calls.length,
    transportCount: calls.filter((call) => call.disposition === 'transported').length,
    patientSkillCount: sum(calls, (call) => call.skill_entries.length) + skillEntries.length - labSkillCount,
    labSkillCount,
    shiftCount: sliceByWindow(shifts, 'starts_at', elapsedWindow).length,
    shiftHours: Math.round(sumShiftHours(shifts, elapsedWindow)),
  };
}
