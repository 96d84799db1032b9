import { buildCallAt } from '@test/factories/records';

import { createFollowUpNotification, findNextFollowUp, listFollowUps } from './followUps';

it.each([
  ['2027-01-10T23:30', ['2027-01-13', '2027-01-31', '2027-04-10']],
  ['2026-11-30T03:00', ['2026-12-03', '2026-12-21', '2027-02-28']],
])('derives the local follow-up days of a call at %s', (time, expectedDays) => {
  expect(listFollowUps(buildCallAt(time)).map(({ day }) => day)).toEqual(expectedDays);
});

it('has no next follow-up after the last day', () => {
  expect(findNextFollowUp(buildCallAt('2027-01-10T03:00'), '2027-04-11')).toBeUndefined();
});

it('notifies at 17:00 local time on both sides of a clock change', () => {
  const notifications = listFollowUps(buildCallAt('2027-03-01T03:00')).map(createFollowUpNotification);

  expect(notifications.map(({ triggerAt }) => triggerAt)).toEqual([
    '2027-03-04T22:00:00.000Z',
    '2027-03-22T21:00:00.000Z',
    '2027-06-01T21:00:00.000Z',
  ]);
});
