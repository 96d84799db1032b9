import { calculateNextVersion } from './rows';
import type { RecordRow } from './types';

const SYNCED_AT = '2027-01-10T15:00:00.000Z';
const ONE_MINUTE_LATER = new Date('2027-01-10T15:01:00.000Z');

const confirmedRow: RecordRow = {
  recordType: 'journal_entries',
  id: 'entry',
  record: null,
  updatedAt: SYNCED_AT,
  syncedUpdatedAt: SYNCED_AT,
  baseUpdatedAt: SYNCED_AT,
};

describe('calculateNextVersion', () => {
  it('gives a new record the current time and no base', () => {
    const version = calculateNextVersion(undefined, ONE_MINUTE_LATER);

    expect(version).toMatchObject({ updatedAt: '2027-01-10T15:01:00.000Z', baseUpdatedAt: null });
  });

  it('advances past the previous version when the clock is an hour slow', () => {
    const version = calculateNextVersion(confirmedRow, new Date('2027-01-10T14:01:00.000Z'));

    expect(version).toMatchObject({ updatedAt: '2027-01-10T15:00:00.001Z', baseUpdatedAt: SYNCED_AT });
  });
});
