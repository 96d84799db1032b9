import type { PlanId } from '@/api/generated';

export interface Plan {
  id: PlanId;
  /** Formatted by the store in the user's currency. */
  price: string;
  /** 0 for a plan without a free trial. */
  trialDayCount: number;
}

export const PLAN_LABELS: Record<PlanId, string> = { annual: 'Annual', monthly: 'Monthly' };

const PERIOD_LABELS: Record<PlanId, string> = { annual: 'a year', monthly: 'a month' };

export function formatPlanPrice(plan: Plan): string {
  return `${plan.price} ${PERIOD_LABELS[plan.id]}`;
}

export function formatRenewalTerms(plan: Plan): string {
  return plan.trialDayCount > 0
    ? `Free for ${plan.trialDayCount} days, then ${formatPlanPrice(plan)} until you cancel.`
    : `Renews at ${formatPlanPrice(plan)} until you cancel.`;
}

export function removeTrial(plan: Plan): Plan {
  return { ...plan, trialDayCount: 0 };
}
