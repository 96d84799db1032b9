import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Entitlement } from '@/api/generated';
import { FREE_ENTITLEMENT } from '@/lib/billing/entitlement';

import type { RootState } from '../types';

/** The last entitlement that the server reported. It is persisted, so that paid features work offline. */
export const billingSlice = createSlice({
  name: 'billing',
  initialState: { entitlement: FREE_ENTITLEMENT },
  reducers: {
    entitlementReceived(state, action: PayloadAction<Entitlement>) {
      state.entitlement = action.payload;
    },
  },
});

export const { entitlementReceived } = billingSlice.actions;

export function selectEntitlement(state: RootState): Entitlement {
  return state.billing.entitlement;
}
