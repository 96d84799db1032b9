import { scanMarkedText } from '@test/evaluation/scanMarkedText';

import { scanSharedText } from '../scanText';

describe('findTimes', () => {
  it.each([
    'toned out at {03:15}',
    '{3am} lift assist',
    'about {3:15 p.m.} we cleared',
    '{three thirty pm}',
    '{4 o’clock}',
    '{three} in the morning',
    '{half past two}',
    'the {0315} call',
    '{1430 hours}',
    'worked {0700-1900}',
    'LKW {2130}',
    'at {midnight}',
    'around {two thirty}.',
    '{oh three hundred}',
  ])('flags the text in braces: %s', (markedText) => {
    expect(scanMarkedText(markedText, 'time', scanSharedText)).toBe(markedText);
  });

  it.each([
    'CPR at 30:2',
    'epi 1:10,000',
    'about 1000 mL',
    'PEEP at 5.',
    'paced at 70',
    '20 minutes on scene',
  ])('flags nothing in: %s', (text) => {
    expect(scanSharedText(text)).toEqual([]);
  });
});
