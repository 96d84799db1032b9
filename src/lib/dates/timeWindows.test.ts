import fc from 'fast-check';

import { getDayWindow, getWeekWindow, sliceByWindow } from './timeWindows';

describe('time windows', () => {
  it('spans 25 hours on the day of the autumn clock change', () => {
    expect(getDayWindow('2026-11-01')).toEqual({
      start: '2026-11-01T04:00:00.000Z',
      end: '2026-11-02T05:00:00.000Z',
    });
  });

  it('spans Monday midnight to Monday midnight for a week', () => {
    expect(getWeekWindow('2027-01-10')).toEqual({
      start: '2027-01-04T05:00:00.000Z',
      end: '2027-01-11T05:00:00.000Z',
    });
  });
});

describe('sliceByWindow', () => {
  it('equals a linear filter, including duplicate and boundary timestamps', () => {
    const timestamp = fc.nat(20).map((epochMs) => new Date(epochMs).toISOString());

    const property = fc.property(fc.array(timestamp), timestamp, timestamp, (timestamps, start, end) => {
      const records = timestamps
        .sort()
        .reverse()
        .map((created_at) => ({ created_at }));
      const expectedRecords = records.filter(({ created_at }) => created_at >= start && created_at < end);

      expect(sliceByWindow(records, 'created_at', { start, end })).toEqual(expectedRecords);
    });

    fc.assert(property, { seed: 1 });
  });
});
