import type { Entitlement } from '@/api/generated';
import { FREE_ENTITLEMENT } from '@/lib/billing/entitlement';
import type { BillingService } from '@/services/billing';

export function buildProEntitlement(overrides: Partial<Entitlement> = {}): Entitlement {
  return {
    tier: 'pro',
    plan: 'annual',
    trial_ends: null,
    expires_at: '2199-01-01T12:00:00.000Z',
    is_trial_available: false,
    ...overrides,
  };
}

/** By default, the user is free and a purchase succeeds. It sends no request. */
export function createFakeBilling() {
  let entitlement = FREE_ENTITLEMENT;

  const service: jest.MockedObject<BillingService> = {
    getPlans: jest.fn(async () => [
      { id: 'annual', price: '$39.99', trialDayCount: 7 },
      { id: 'monthly', price: '$4.99', trialDayCount: 0 },
    ]),
    purchase: jest.fn(async (plan) => {
      entitlement = buildProEntitlement({ plan });
      return entitlement;
    }),
    restore: jest.fn(async () => entitlement),
    getEntitlement: jest.fn(async () => entitlement),
  };

  return {
    ...service,
    setEntitlement(value: Entitlement) {
      entitlement = value;
    },
  };
}
