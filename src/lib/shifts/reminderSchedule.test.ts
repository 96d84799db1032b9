import { buildShiftTimes } from '@test/factories/timestamps';

import { listEndOfShiftReminders } from './reminderSchedule';

const firstShift = buildShiftTimes('2027-01-05T07:00', '2027-01-06T07:00');

describe('listEndOfShiftReminders', () => {
  it('triggers at the end of each shift', () => {
    const laterShift = buildShiftTimes('2027-01-08T11:00', '2027-01-08T23:00');

    const reminders = listEndOfShiftReminders([laterShift, firstShift]);

    expect(reminders).toMatchObject([{ triggerAt: firstShift.ends_at }, { triggerAt: laterShift.ends_at }]);
  });

  it('triggers once for adjacent shifts', () => {
    const adjacentShift = buildShiftTimes('2027-01-06T07:00', '2027-01-07T07:00');

    const reminders = listEndOfShiftReminders([adjacentShift, firstShift]);

    expect(reminders).toMatchObject([{ triggerAt: adjacentShift.ends_at }]);
  });
});
