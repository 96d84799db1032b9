import { buildShiftTimes, toTimestamp } from '@test/factories/timestamps';
import weeklyTotals from '@test/fixtures/weeklyTotals.json';

import { calculateWeeklyLoads } from './weeklyLoad';

describe('calculateWeeklyLoads', () => {
  it.each(weeklyTotals.cases)('$title', ({ call_times, shifts, expected_weeks }) => {
    const storedCalls = call_times.map((time) => ({ occurred_at: toTimestamp(time) })).reverse();
    const storedShifts = shifts.map((shift) => buildShiftTimes(shift.starts_at, shift.ends_at)).reverse();
    const today = expected_weeks.at(-1).week_start;

    const loads = calculateWeeklyLoads(storedCalls, storedShifts, today, expected_weeks.length);

    expect(loads).toEqual(
      expected_weeks.map((week) => ({
        weekStart: week.week_start,
        callCount: week.call_count,
        shiftHours: week.shift_hours,
      })),
    );
  });
});
