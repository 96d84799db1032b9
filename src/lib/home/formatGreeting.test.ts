import { formatGreeting } from './formatGreeting';

it.each([
  ['Sam', '03:00', 'Hello, Sam'],
  ['Sam', '05:00', 'Morning, Sam'],
  [' Sam  Rivera', '12:00', 'Afternoon, Sam'],
  ['Christopher', '12:00', 'Hi, Christopher'],
  ['Maximiliana-Alexandrina', '12:00', 'Afternoon'],
  [null, '21:40', 'Evening'],
])('greets displayName=%j at %s with "%s"', (displayName, time, expectedGreeting) => {
  expect(formatGreeting(displayName, new Date(`2027-01-22T${time}`), 16)).toBe(expectedGreeting);
});
