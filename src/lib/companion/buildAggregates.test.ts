import { listDays } from '@/lib/dates/dayKeys';
import { buildCall, buildCheckIn, buildShift } from '@test/factories/records';
import { buildShiftTimes, toTimestamp } from '@test/factories/timestamps';

import { buildAggregates } from './buildAggregates';

const TODAY = '2027-01-22';

describe('buildAggregates', () => {
  it('holds only undated figures from the last 90 days', () => {
    const timestamp = toTimestamp('2027-01-20T09:00');
    const checkIn = buildCheckIn({
      created_at: timestamp,
      mood: 4,
      stress: null,
      energy: null,
      sleep_hours: null,
      note: 'Private',
    });
    const calls = [timestamp, toTimestamp('2026-06-01T09:00')].map((occurred_at) =>
      buildCall({ occurred_at }),
    );
    const shift = buildShift(buildShiftTimes('2027-01-20T07:00', '2027-01-20T19:00'));

    const aggregates = buildAggregates([checkIn], calls, [shift], TODAY);

    expect(aggregates).toEqual({
      day_count: 90,
      call_count: 1,
      shift_hours: 12,
      means: [{ measure: 'mood', mean: 4, day_count: 1 }],
      patterns: [],
    });
  });

  it('gives both means and both sample sizes of a pattern', () => {
    const checkIns = listDays('2026-12-01', 40).map((day, index) =>
      buildCheckIn({
        created_at: toTimestamp(`${day}T09:00`),
        sleep_hours: index % 4 < 2 ? 4 : 8,
        stress: [5, 4, 2, 1][index % 4],
      }),
    );

    const { patterns } = buildAggregates(checkIns.reverse(), [], [], TODAY);

    expect(patterns).toEqual([
      {
        condition: 'short_sleep',
        measure: 'stress',
        mean: 4.5,
        day_count: 20,
        other_mean: 1.5,
        other_day_count: 20,
      },
    ]);
  });
});
