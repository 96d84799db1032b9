import type { Entitlement } from '@/api/generated';
import { toDayKey } from '@/lib/dates/dayKeys';
import { formatDayWithYear } from '@/lib/dates/formatting';

import { PLAN_LABELS } from './plans';

export const FREE_ENTITLEMENT: Entitlement = {
  tier: 'free',
  plan: null,
  trial_ends: null,
  expires_at: null,
  is_trial_available: true,
};

/** `isPro` is separate from `tier`, because a cached entitlement keeps its tier after it expires. */
export function describeEntitlement({ plan, trial_ends, expires_at }: Entitlement, isPro: boolean): string {
  if (expires_at === null) {
    return "You're on the free plan";
  }
  const expiryDay = formatDayWithYear(toDayKey(expires_at));
  if (!isPro) {
    return `Your plan ended ${expiryDay}`;
  }
  if (trial_ends !== null && trial_ends >= expires_at) {
    return `Free trial until ${expiryDay}`;
  }
  return plan === null ? `Active until ${expiryDay}` : `${PLAN_LABELS[plan]} plan, paid until ${expiryDay}`;
}
