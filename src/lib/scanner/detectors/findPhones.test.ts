import { scanMarkedText } from '@test/evaluation/scanMarkedText';

import { scanText } from '../scanText';

describe('findPhones', () => {
  it.each([
    'call {555-201-3344}',
    '{(555) 201-3344}',
    '{+1 555.201.3344 x12}',
    '{555 201 3344}',
    '{5552013344}',
    '{555–201–3344}',
    '{５５５-２０１-３３４４}',
    'try {201-3344}',
    'cell {201 3344}',
    'callback is {555, 201, 3344}',
    '{+44 20 7946 0958}',
    '{020 7946 0958}',
    '{five five five, two oh one, three three four four}',
    '{two oh one thirty-three forty-four}',
  ])('flags the text in braces: %s', (markedText) => {
    expect(scanMarkedText(markedText, 'phone')).toBe(markedText);
  });

  it.each([
    'called 911, gave them 988',
    'bolus of 500-1000 mL',
    'BP 180/110 98 18',
    'times 0712 0719 0740',
    'worked 0700-1900',
    'one two three four five and lift',
    'amio 300 0342',
  ])('flags nothing in: %s', (text) => {
    expect(scanText(text)).toEqual([]);
  });
});
