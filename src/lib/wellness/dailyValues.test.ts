import { buildCheckIn } from '@test/factories/records';
import { buildPastCheckIn, TODAY } from '@test/factories/wellness';

import { listDailyValues } from './dailyValues';
import { createSample } from './statistics';

describe('sleep of 8 followed by blanks, a day without a check-in, and sleep of 0', () => {
  const checkIns = [
    buildPastCheckIn(0, { sleep_hours: 0 }),
    ...['21:00', '15:00', '12:00'].map((time) => buildPastCheckIn(2, { mood: 3 }, time)),
    buildPastCheckIn(2, { sleep_hours: 8 }),
  ];

  it('has the values 8, missing and 0', () => {
    const days = listDailyValues(checkIns, TODAY, 3);

    expect(days.map(({ sleep }) => sleep)).toEqual([8, null, 0]);
  });

  it('has a mean of 4 hours over 2 days', () => {
    const days = listDailyValues(checkIns, TODAY, 3);

    expect(createSample(days, 'sleep')).toMatchObject({ mean: 4, dayCount: 2 });
  });
});

it("uses a day's last reported sleep", () => {
  const checkIns = [
    buildPastCheckIn(0, { sleep_hours: 6 }, '18:00'),
    buildPastCheckIn(0, { sleep_hours: 2 }),
  ];

  expect(listDailyValues(checkIns, TODAY, 1)).toMatchObject([{ sleep: 6 }]);
});

it("averages a day's ratings without the unset ones", () => {
  const checkIns = [2, null, 5].map((stress) => buildPastCheckIn(0, { stress }));

  expect(listDailyValues(checkIns, TODAY, 1)).toMatchObject([{ stress: 3.5, mood: null }]);
});

it.each([
  ['21:30, which is the next day in UTC', '2027-01-11T02:30:00.000Z', '2027-01-10'],
  ['23:30 on the 25-hour day', '2026-11-02T04:30:00.000Z', '2026-11-01'],
  ['midnight', '2027-01-11T05:00:00.000Z', '2027-01-11'],
])('assigns a check-in at %s to its local day', (_, createdAt, expectedDay) => {
  const days = listDailyValues([buildCheckIn({ created_at: createdAt })], TODAY, 90);

  expect(days.filter(({ mood }) => mood !== null)).toMatchObject([{ day: expectedDay }]);
});
