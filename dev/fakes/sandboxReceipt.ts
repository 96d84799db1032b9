import { addDays, addMinutes, addMonths } from 'date-fns';

import type { PlanId } from '@/api/generated';

export const TRIAL_DAY_COUNT = 7;

const MONTH_COUNTS: Record<PlanId, number> = { annual: 12, monthly: 1 };

type SandboxPurchase = {
  subscriptionId: string;
  planId: PlanId;
  hasTrial?: boolean;
  /** Ends the subscription after one minute. */
  isShortLived?: boolean;
};

/** Returns a receipt that only the dev server's verifier accepts. */
export function issueSandboxReceipt(
  { subscriptionId, planId, hasTrial, isShortLived }: SandboxPurchase,
  now: Date,
): string {
  const periodEnd = hasTrial ? addDays(now, TRIAL_DAY_COUNT) : addMonths(now, MONTH_COUNTS[planId]);
  const expiresAt = isShortLived ? addMinutes(now, 1) : periodEnd;
  return JSON.stringify({
    subscription_id: subscriptionId,
    plan: planId,
    trial_ends: hasTrial ? expiresAt : null,
    expires_at: expiresAt,
  });
}
