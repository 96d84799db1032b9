import { addDaysToKey, getWeekStart, listDays, listRecentWeekStarts, parseDayKey, toDayKey } from './dayKeys';

describe('day keys', () => {
  it('uses the local day for an evening instant that is on the next UTC day', () => {
    expect(toDayKey('2027-01-11T02:30:00.000Z')).toBe('2027-01-10');
  });

  it('parses a day key as local midnight', () => {
    expect(parseDayKey('2027-01-10').toISOString()).toBe('2027-01-10T05:00:00.000Z');
  });

  it('adds a calendar day across a 25-hour day', () => {
    expect(addDaysToKey('2026-11-01', 1)).toBe('2026-11-02');
  });

  it('lists each day once across a 23-hour day', () => {
    expect(listDays('2027-03-13', 3)).toEqual(['2027-03-13', '2027-03-14', '2027-03-15']);
  });

  it.each([
    ['2027-01-04', '2027-01-04'],
    ['2027-01-10', '2027-01-04'],
    ['2027-01-03', '2026-12-28'],
  ])('starts the week of %s on Monday %s', (day, expectedWeekStart) => {
    expect(getWeekStart(day)).toBe(expectedWeekStart);
  });

  it('lists recent week starts in ascending order', () => {
    expect(listRecentWeekStarts('2027-01-08', 3)).toEqual(['2026-12-21', '2026-12-28', '2027-01-04']);
  });
});
