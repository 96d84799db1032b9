import { formatDuration, formatRelativeDay, formatTime, formatWeekRange } from './formatting';

describe('formatTime', () => {
  it.each([
    ['2027-01-23T00:58:00.000Z', true, '19:58'],
    ['2027-01-23T00:58:00.000Z', false, '7:58 PM'],
    ['2027-01-23T05:05:00.000Z', true, '00:05'],
    ['2027-01-23T05:05:00.000Z', false, '12:05 AM'],
  ])('formats %s with is24Hour=%s as %s', (timestamp, is24Hour, expectedText) => {
    expect(formatTime(timestamp, is24Hour)).toBe(expectedText);
  });
});

describe('formatRelativeDay', () => {
  it.each([
    ['2027-01-22', 'Today'],
    ['2027-01-21', 'Yesterday'],
    ['2027-01-23', 'Tomorrow'],
    ['2027-01-25', 'Mon, Jan 25'],
    ['2026-12-31', 'Thu, Dec 31, 2026'],
  ])('formats %s as %s on 2027-01-22', (day, expectedText) => {
    expect(formatRelativeDay(day, '2027-01-22')).toBe(expectedText);
  });
});

describe('formatWeekRange', () => {
  it.each([
    ['2027-01-11', 'Jan 11–17'],
    ['2026-12-28', 'Dec 28–Jan 3'],
  ])('formats the week of %s as %s', (weekStart, expectedText) => {
    expect(formatWeekRange(weekStart)).toBe(expectedText);
  });
});

describe('formatDuration', () => {
  it.each([
    [0, '0 min'],
    [45, '45 min'],
    [59.6, '1 h'],
    [560, '9 h 20 min'],
    [1440, '24 h'],
  ])('formats %s minutes as %s', (minutes, expectedText) => {
    expect(formatDuration(minutes)).toBe(expectedText);
  });
});
