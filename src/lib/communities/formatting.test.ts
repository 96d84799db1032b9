import { buildMessage } from '@test/factories/communities';
import { toTimestamp } from '@test/factories/timestamps';

import { formatActivityTime, formatMessagePreview, quoteMessage } from './formatting';

it.each([
  [{ body: 'Two\n\nlines' }, 'Dana: Two lines'],
  [{ body: 'Hi', is_own: true }, 'You: Hi'],
  [{ body: 'Hi', author: null }, 'Deleted user: Hi'],
])('previews %j as %j', (fields, expected) => {
  expect(formatMessagePreview(buildMessage(fields))).toBe(expected);
});

it('shortens a quote without splitting a surrogate pair', () => {
  expect(quoteMessage(buildMessage({ body: `a${'🚑'.repeat(90)}` }))).toBe(`“a${'🚑'.repeat(79)}…”`);
});

it.each([
  ['2027-01-10T00:05', '00:05'],
  ['2027-01-09T23:55', 'Yesterday'],
  ['2027-01-08T12:00', '1/8'],
])('formats activity at %s as %s on January 10', (localTime, expected) => {
  expect(formatActivityTime(toTimestamp(localTime), '2027-01-10', true)).toBe(expected);
});
