import type { Entitlement, PlanId } from '@/api/generated';
import type { Plan } from '@/lib/billing/plans';

/** The signed-in account's billing endpoints. Only the server can grant an entitlement. */
export interface EntitlementClient {
  fetchEntitlement: () => Promise<Entitlement>;
  redeemReceipt: (receipt: string) => Promise<Entitlement>;
}

/** Each method rejects when the store or the server fails. */
export interface BillingService {
  /** Resolves with an empty list when purchases are unavailable. */
  getPlans: () => Promise<Plan[]>;
  /** Resolves with null when the user cancels. */
  purchase: (planId: PlanId) => Promise<Entitlement | null>;
  restore: () => Promise<Entitlement>;
  getEntitlement: () => Promise<Entitlement>;
}

export type BillingServiceFactory = (client: EntitlementClient) => BillingService;

/** Used while no store is connected. An entitlement that the operator granted still applies. */
export function createUnavailableBilling({ fetchEntitlement }: EntitlementClient): BillingService {
  return {
    getPlans: () => Promise.resolve([]),
    purchase: (planId) => Promise.reject(new Error(`No store is connected to sell planId=${planId}`)),
    restore: fetchEntitlement,
    getEntitlement: fetchEntitlement,
  };
}
