import { formatTimeZone, isSameTimeZone, searchTimeZones } from './timeZones';

describe('searchTimeZones', () => {
  it.each([
    [' new york ', 'America/New_York'],
    ['Detroit', 'America/New_York'],
    ['sao paulo', 'America/Sao_Paulo'],
    ['PDT', 'America/Los_Angeles'],
    ['Europe/London', 'Europe/London'],
  ])('finds the zone for "%s"', (query, expectedId) => {
    expect(searchTimeZones(query, 'America/Chicago')[0].id).toBe(expectedId);
  });

  it('lists the country of the nearby zone first', () => {
    expect(searchTimeZones('', 'Australia/Sydney')[0].subtitle).toContain('Australia');
  });
});

describe('formatTimeZone', () => {
  it('keeps the city of an alias', () => {
    expect(formatTimeZone('America/Detroit')).toBe('Eastern Time (Detroit)');
  });

  it('returns an unlisted name unchanged', () => {
    expect(formatTimeZone('Etc/GMT+5')).toBe('Etc/GMT+5');
  });
});

describe('isSameTimeZone', () => {
  it('equates the two names of UTC', () => {
    expect(isSameTimeZone('UTC', 'Etc/UTC')).toBe(true);
  });
});
