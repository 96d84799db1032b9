import { addMonthsToKey, listMonthWeeks } from './months';

describe('listMonthWeeks', () => {
  it('pads the first row up to the weekday of the first day', () => {
    const [firstWeek] = listMonthWeeks('2027-01-01');

    expect(firstWeek).toEqual([null, null, null, null, '2027-01-01', '2027-01-02', '2027-01-03']);
  });

  it.each([
    ['2027-02-01', 4],
    ['2027-01-01', 5],
    ['2026-11-01', 6],
  ])('gives the month of %s %i rows', (monthStart, expectedRowCount) => {
    expect(listMonthWeeks(monthStart)).toHaveLength(expectedRowCount);
  });
});

describe('addMonthsToKey', () => {
  it('clamps to the last day of a shorter month', () => {
    expect(addMonthsToKey('2027-01-31', 1)).toBe('2027-02-28');
  });
});
