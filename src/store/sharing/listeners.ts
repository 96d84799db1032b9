import { api } from '@/api/generated';

import { withdrawPosts } from './thunks';
import { selectQueuedWithdrawals } from './withdrawalQueueSlice';
import type { AppStartListening } from '../types';

export function addSharingListeners(startListening: AppStartListening): void {
  // Sync already retries at start-up, in the foreground and with backoff, and its success proves a connection.
  startListening({
    matcher: api.endpoints.syncRecords.matchFulfilled,
    effect: async (_action, { dispatch, getState }) => {
      await Promise.all(selectQueuedWithdrawals(getState()).map((callId) => dispatch(withdrawPosts(callId))));
    },
  });
}
