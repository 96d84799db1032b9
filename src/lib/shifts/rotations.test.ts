import { ROTATION_PRESETS } from '@/constants/rotations';
import { addDaysToKey } from '@/lib/dates/dayKeys';
import { formatTime } from '@/lib/dates/formatting';
import { buildShift } from '@test/factories/records';
import { buildShiftTimes } from '@test/factories/timestamps';

import { expandRotation, listRestOfSeries, planRotation } from './rotations';
import { calculateWeeklyLoads } from './weeklyLoad';

const SERIES_ID = 'series-1';

function buildRotation({ rotationCode = '24_48', ...overrides } = {}) {
  const { dayPattern, shiftHours } = ROTATION_PRESETS[rotationCode];
  return {
    dayPattern,
    firstDay: '2027-04-05',
    schedule: { startMinute: 7 * 60, durationMinutes: shiftHours * 60 },
    monthCount: 12,
    agencyLabel: 'County EMS',
    ...overrides,
  };
}

function buildSeries(overrides) {
  return expandRotation(buildRotation(overrides)).map((shift) =>
    buildShift({ ...shift, series_id: SERIES_ID }),
  );
}

describe('expandRotation', () => {
  it.each([
    ['24_48', [65, 55, 48]],
    ['24_72', [48, 48, 41, 31]],
    ['48_96', [65, 72, 55, 48, 48, 48]],
    ['kelly_9_day', [72, 65, 48, 48, 55, 72, 48, 48, 48]],
    ['pitman_2_2_3', [60, 24]],
    ['4_on_4_off', [48, 48, 48, 48, 36, 36, 36, 36]],
  ])('repeats the weekly hours of %s from a Monday at 07:00', (rotationCode, expectedHours) => {
    const rotation = buildRotation({ rotationCode });
    const weekCount = expectedHours.length * 2;
    const lastDay = addDaysToKey(rotation.firstDay, weekCount * 7 - 1);

    const loads = calculateWeeklyLoads([], expandRotation(rotation), lastDay, weekCount);

    expect(loads.map((load) => load.shiftHours)).toEqual([...expectedHours, ...expectedHours]);
  });

  it('starts the third 24/48 shift at 07:00 local after daylight saving ends', () => {
    const shifts = expandRotation(buildRotation({ firstDay: '2026-10-28' }));

    expect(shifts.at(-3).starts_at).toBe('2026-11-03T12:00:00.000Z');
  });

  it('keeps every start and end at 07:00 for a year', () => {
    const shifts = expandRotation(buildRotation({ dayPattern: [true] }));

    const times = shifts.flatMap((shift) => [
      formatTime(shift.starts_at, true),
      formatTime(shift.ends_at, true),
    ]);

    expect(new Set(times)).toEqual(new Set(['07:00']));
  });

  it('fills 12 months of 24/48 with 122 shifts', () => {
    expect(expandRotation(buildRotation())).toHaveLength(122);
  });

  it('omits a shift inside the hour that the spring clock change skips', () => {
    const schedule = { startMinute: 2 * 60, durationMinutes: 60 };

    const shifts = expandRotation(
      buildRotation({ dayPattern: [true], firstDay: '2027-03-01', monthCount: 1, schedule }),
    );

    expect(shifts).toHaveLength(30);
  });
});

describe('planRotation', () => {
  const rotationShifts = expandRotation(buildRotation());

  it('adds nothing when the rotation is applied twice', () => {
    expect(planRotation(buildSeries(), rotationShifts)).toMatchObject({ newShifts: [], duplicateCount: 122 });
  });

  it('adds nothing when only the agency label differs', () => {
    expect(planRotation(buildSeries({ agencyLabel: '' }), rotationShifts).newShifts).toEqual([]);
  });

  it('plans identical records on two devices that have not synced', () => {
    const otherDeviceShifts = expandRotation(buildRotation());

    expect(planRotation([], otherDeviceShifts)).toEqual(planRotation([], rotationShifts));
  });

  it('does not refill the day of a shift that was moved for a trade', () => {
    const [lastShift, ...earlierShifts] = buildSeries();
    const tradedShift = { ...lastShift, ...buildShiftTimes('2028-04-20T07:00', '2028-04-21T07:00') };

    expect(planRotation([tradedShift, ...earlierShifts], rotationShifts).newShifts).toEqual([]);
  });

  it('extends an existing series with the missing shifts', () => {
    const plan = planRotation(buildSeries({ monthCount: 1 }), rotationShifts);

    expect(plan.newShifts).toHaveLength(112);
    expect(plan.seriesId).toBe(SERIES_ID);
  });

  it.each([
    ['county ems', 1],
    ['Second job', 0],
  ])('counts an overlapping shift at "%s" as %i duplicates', (agency_label, expectedCount) => {
    const shift = buildShift({ ...buildShiftTimes('2027-04-05T19:00', '2027-04-06T09:00'), agency_label });

    expect(planRotation([shift], rotationShifts).duplicateCount).toBe(expectedCount);
  });
});

describe('listRestOfSeries', () => {
  it('returns the shift and the later shifts of its series only', () => {
    const series = buildSeries({ monthCount: 1 });
    const otherShift = buildShift({ ...series[0], id: 'other', series_id: 'series-2' });

    expect(listRestOfSeries([otherShift, ...series], series[2])).toEqual(series.slice(0, 3));
  });

  it('does not group shifts that have no series', () => {
    const shifts = [buildShift({ series_id: null }), buildShift({ series_id: null })];

    expect(listRestOfSeries(shifts, shifts[1])).toEqual([shifts[1]]);
  });
});
