import { formatCountdown, getLockoutEnd } from './lockout';

const RETRY_AT = '2027-01-10T03:15:00.000Z';

it.each([
  ['correct', '2027-01-10T03:05:00Z', RETRY_AT],
  ['an hour slow', '2027-01-10T02:00:00Z', '2027-01-10T02:15:00.000Z'],
  ['an hour fast', '2027-01-10T04:00:00Z', '2027-01-10T04:15:00.000Z'],
])('getLockoutEnd is at most 15 minutes away when the device clock is %s', (_title, now, expectedEnd) => {
  expect(getLockoutEnd(RETRY_AT, new Date(now)).toISOString()).toBe(expectedEnd);
});

it('formatCountdown pads the seconds', () => {
  expect(formatCountdown(845)).toBe('14:05');
});
