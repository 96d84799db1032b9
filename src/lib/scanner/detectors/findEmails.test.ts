import { scanMarkedText } from '@test/evaluation/scanMarkedText';

import { scanText } from '../scanText';

describe('findEmails', () => {
  it.each([
    'sent it to {j.smith+ems@example.org}.',
    '{JSMITH42@EXAMPLE.COM}',
    '{josé@example.co.uk}',
    'email is {john dot smith at example dot com}',
    '{jsmith [at] example [dot] com}',
    '{jsmith @ gmail}',
    '{jsmith 42 at yahoo.com}',
    'her insta is {@jsmith}',
    '{facebook.com/j.smith.42}',
    '{j r smith at example dot com}',
    'email is {big al 54 at example dot com}',
  ])('flags the text in braces: %s', (markedText) => {
    expect(scanMarkedText(markedText, 'email')).toBe(markedText);
  });

  it.each(['NS @ 125 mL/hr', 'pt@home alone', 'arrived at scene. Co detector alarming', 'paced @70'])(
    'flags nothing in: %s',
    (text) => {
      expect(scanText(text)).toEqual([]);
    },
  );
});
