import { getMinutesUntil, inferShiftType } from './shiftSchedule';

describe('inferShiftType', () => {
  it.each([
    [7, 24, '24h'],
    [7, 12, 'day'],
    [11, 12, 'day'],
    [19, 12, 'night'],
    [0, 8, 'night'],
  ])('classifies a shift from %i:00 for %i hours as %s', (startHour, shiftHours, expectedType) => {
    expect(inferShiftType({ startMinute: startHour * 60, durationMinutes: shiftHours * 60 })).toBe(
      expectedType,
    );
  });
});

describe('getMinutesUntil', () => {
  it.each([
    [7, 19, 12],
    [19, 6, 11],
    [7, 7, 24],
  ])('measures %i:00 to %i:00 as %i hours', (startHour, endHour, expectedHours) => {
    expect(getMinutesUntil(startHour * 60, endHour * 60)).toBe(expectedHours * 60);
  });
});
