import { isAnyOf, isRejectedWithValue } from '@reduxjs/toolkit';

import { baseApi } from '@/api/baseApi';
import { toRequestError } from '@/api/errors';
import { api } from '@/api/generated';

import { entitlementReceived, selectEntitlement } from './slice';
import { refreshEntitlement } from './thunks';
import { appActivated } from '../lifecycle/actions';
import { accountOpened } from '../session/actions';
import type { AppStartListening } from '../types';

export function addBillingListeners(startListening: AppStartListening): void {
  startListening({
    matcher: isAnyOf(accountOpened, appActivated, baseApi.internalActions.onOnline),
    effect: (_action, { dispatch }) => dispatch(refreshEntitlement()),
  });

  startListening({
    predicate: (action) =>
      isRejectedWithValue(action) && toRequestError(action.payload).code === 'pro_required',
    effect: (_action, { dispatch }) => dispatch(refreshEntitlement()),
  });

  // The server sends recap teasers or full previews, depending on the tier.
  startListening({
    predicate: (action, state, previousState) =>
      entitlementReceived.match(action) &&
      selectEntitlement(state).tier !== selectEntitlement(previousState).tier,
    effect: (_action, { dispatch }) => {
      dispatch(api.util.invalidateTags(['recaps']));
    },
  });
}
