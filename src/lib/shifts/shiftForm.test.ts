import { formatTime } from '@/lib/dates/formatting';
import { buildShift } from '@test/factories/records';
import { buildShiftTimes } from '@test/factories/timestamps';

import { moveShiftStart, shiftFormSchema, suggestShiftFormValues } from './shiftForm';
import { sumShiftHours } from './shiftHours';
import { getShiftWindow } from './shiftLookup';

const dayTimes = buildShiftTimes('2027-01-05T07:00', '2027-01-05T19:00');

function listErrorMessages(overrides) {
  const result = shiftFormSchema.safeParse({ type: 'day', times: dayTimes, agencyLabel: '', ...overrides });
  return result.error?.issues.map((issue) => issue.message) ?? [];
}

describe('shiftFormSchema', () => {
  it.each([
    ['2026-10-31T07:00', '2026-11-01T07:00', 25],
    ['2027-03-13T07:00', '2027-03-14T07:00', 23],
    ['2026-10-31T07:00', '2026-11-02T07:00', 49],
  ])('accepts %s to %s, which lasts %i hours and ends at 07:00', (start, end, expectedHours) => {
    const times = buildShiftTimes(start, end);

    expect(listErrorMessages({ times })).toEqual([]);
    expect(sumShiftHours([times], getShiftWindow(times))).toBe(expectedHours);
    expect(formatTime(times.ends_at, true)).toBe('07:00');
  });

  it.each([
    ['2027-01-05T07:00', '2027-01-05T06:00', 'must end after it starts'],
    ['2027-01-05T07:00', '2027-01-05T07:00', 'must end after it starts'],
    ['2027-01-05T07:00', '2027-01-07T07:01', 'at most 48 hours'],
    ['2027-03-13T07:00', '2027-03-15T07:30', 'at most 48 hours'],
  ])('rejects %s to %s with "%s"', (start, end, expectedMessage) => {
    const messages = listErrorMessages({ times: buildShiftTimes(start, end) });

    expect(messages).toEqual([expect.stringContaining(expectedMessage)]);
  });

  it('rejects an agency label above 80 characters', () => {
    expect(listErrorMessages({ agencyLabel: 'a'.repeat(81) })).toEqual([
      expect.stringContaining('80 characters'),
    ]);
  });
});

describe('suggestShiftFormValues', () => {
  it('suggests a day shift without a history', () => {
    expect(suggestShiftFormValues([], '2027-01-05')).toEqual({
      type: 'day',
      times: dayTimes,
      agencyLabel: '',
    });
  });

  it('copies the last saved shift to the requested day', () => {
    const lastShift = buildShift({
      ...buildShiftTimes('2027-01-02T18:30', '2027-01-03T06:30'),
      type: 'night',
      agency_label: 'Metro',
    });

    expect(suggestShiftFormValues([lastShift], '2027-01-05')).toEqual({
      type: 'night',
      times: buildShiftTimes('2027-01-05T18:30', '2027-01-06T06:30'),
      agencyLabel: 'Metro',
    });
  });
});

describe('moveShiftStart', () => {
  it('keeps the wall-clock duration when the shift moves onto a clock change', () => {
    const times = buildShiftTimes('2026-10-28T07:00', '2026-10-29T07:00');

    const movedTimes = moveShiftStart(times, new Date('2026-10-31T07:00'));

    expect(movedTimes).toEqual(buildShiftTimes('2026-10-31T07:00', '2026-11-01T07:00'));
  });

  it('keeps ends_at when the new start corrects invalid times', () => {
    const times = buildShiftTimes('2027-01-05T19:00', '2027-01-05T07:00');

    const movedTimes = moveShiftStart(times, new Date('2027-01-04T19:00'));

    expect(movedTimes).toEqual(buildShiftTimes('2027-01-04T19:00', '2027-01-05T07:00'));
  });
});
