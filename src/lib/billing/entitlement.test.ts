import type { Entitlement } from '@/api/generated';

import { describeEntitlement, FREE_ENTITLEMENT } from './entitlement';

const EXPIRY = '2027-01-16T03:00:00.000Z';

describe('describeEntitlement', () => {
  it.each<[Partial<Entitlement>, boolean, string]>([
    [{ expires_at: null }, false, "You're on the free plan"],
    [{ plan: 'annual', trial_ends: EXPIRY }, true, 'Free trial until Jan 15, 2027'],
    [
      { plan: 'annual', trial_ends: '2026-01-16T03:00:00.000Z' },
      true,
      'Annual plan, paid until Jan 15, 2027',
    ],
    [{ plan: null }, true, 'Active until Jan 15, 2027'],
    [{ plan: 'monthly' }, false, 'Your plan ended Jan 15, 2027'],
  ])('describes %j with isPro=%s as "%s"', (fields, isPro, expected) => {
    expect(describeEntitlement({ ...FREE_ENTITLEMENT, expires_at: EXPIRY, ...fields }, isPro)).toBe(expected);
  });
});
