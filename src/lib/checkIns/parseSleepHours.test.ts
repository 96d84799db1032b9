import { parseSleepHours } from './parseSleepHours';

it.each([
  ['1,5', 1.5],
  ['1.5', 1.5],
  [',5', 0.5],
  ['7.', 7],
  [' 07,50 ', 7.5],
  ['0', 0],
  ['24', 24],
  ['', null],
])('parses %j as %p', (text, expectedHours) => {
  expect(parseSleepHours(text)).toEqual({ hours: expectedHours });
});

it.each(['24,5', '75', '-1'])('names the range for %j', (text) => {
  expect(parseSleepHours(text)).toEqual({ hours: null, error: 'Sleep must be between 0 and 24 hours.' });
});

it.each(['6.25', '7:30', '1,5,0', '1e1', '0x8', '.', 'six'])('names the format for %j', (text) => {
  expect(parseSleepHours(text)).toEqual({ hours: null, error: 'Use whole or half hours, like 6 or 6.5.' });
});
