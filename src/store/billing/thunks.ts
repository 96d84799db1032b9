import { api, type Entitlement, type PlanId } from '@/api/generated';
import type { Plan } from '@/lib/billing/plans';
import type { BillingService } from '@/services/billing';

import { entitlementReceived, selectEntitlement } from './slice';
import type { AppThunk } from '../types';

function getBillingService(): AppThunk<BillingService> {
  const { getEntitlement, redeemReceipt } = api.endpoints;
  return (dispatch, _getState, { services }) =>
    services.createBilling({
      async fetchEntitlement() {
        // The subscription keeps a concurrent purchase from evicting the result before it is read.
        const request = dispatch(getEntitlement.initiate(undefined, { forceRefetch: true }));
        return request.unwrap().finally(request.unsubscribe);
      },
      redeemReceipt: (receipt) =>
        dispatch(redeemReceipt.initiate({ receiptInput: { receipt } }, { track: false })).unwrap(),
    });
}

function runTransaction<Result extends Entitlement | null>(
  operation: (billing: BillingService) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (dispatch, _getState, context) => {
    const accountAtRequest = context.account;
    const entitlement = await operation(dispatch(getBillingService()));
    if (entitlement !== null && context.account === accountAtRequest) {
      dispatch(entitlementReceived(entitlement));
    }
    return entitlement;
  };
}

export function loadPlans(): AppThunk<Promise<Plan[]>> {
  return (dispatch) => dispatch(getBillingService()).getPlans();
}

/** Resolves with null when the user cancels. */
export function purchasePlan(planId: PlanId): AppThunk<Promise<Entitlement | null>> {
  return runTransaction((billing) => billing.purchase(planId));
}

export function restorePurchase(): AppThunk<Promise<Entitlement>> {
  return runTransaction((billing) => billing.restore());
}

/** Never rejects: after a failure, the cached entitlement applies until it expires. */
export function refreshEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, getState, context) => {
    const accountAtRequest = context.account;
    if (accountAtRequest === null) {
      return;
    }
    const entitlementAtRequest = selectEntitlement(getState());
    const billing = dispatch(getBillingService());
    const entitlement = await billing.getEntitlement().catch(() => null);

    // A sign-out or a purchase during the request makes the response stale.
    const isCurrent =
      context.account === accountAtRequest && selectEntitlement(getState()) === entitlementAtRequest;
    if (entitlement !== null && isCurrent) {
      dispatch(entitlementReceived(entitlement));
    }
  };
}
