import { formatCount } from './formatCount';

describe('formatCount', () => {
  it.each([
    [0, '0 hours'],
    [1, '1 hour'],
    [1.02, '1 hour'],
    [6.54, '6.5 hours'],
    [1204, '1,204 hours'],
  ])('formats %s as %s', (count, expectedText) => {
    expect(formatCount(count, 'hour')).toBe(expectedText);
  });

  it('uses an irregular plural', () => {
    expect(formatCount(2, 'entry', 'entries')).toBe('2 entries');
  });
});
