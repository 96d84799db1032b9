import { createSelector } from '@reduxjs/toolkit';

import type { User } from '@/api/generated';

import type { ExpiredAccount } from './expiredAccounts';
import type { SessionStatus } from './slice';
import { selectCallDraftCount } from '../callDrafts/slice';
import { selectOutgoingMessageCount } from '../chat/outboxSlice';
import { selectCompanionOutboxCount } from '../companion/selectors';
import { selectQueueEntries } from '../sync/selectors';
import { selectTextDraftCount } from '../textDrafts/slice';
import type { RootState } from '../types';

export const selectSessionStatus = (state: RootState): SessionStatus => state.session.status;
export const selectUser = (state: RootState): User | null => state.session.user;
export const selectToken = (state: RootState): string | null => state.session.token;
export const selectExpiredAccount = (state: RootState): ExpiredAccount | null => state.session.expiredAccount;

/** Only the owner of the lost account's address may reopen its data. */
export function selectRecoveryToken(state: RootState, email: string): string | undefined {
  const account = selectExpiredAccount(state);
  return account?.email === email ? account.recoveryToken : undefined;
}

/** One selector for each slice that holds drafts. */
const DRAFT_COUNT_SELECTORS: ((state: RootState) => number)[] = [
  selectCallDraftCount,
  selectCompanionOutboxCount,
  selectOutgoingMessageCount,
  selectTextDraftCount,
];

function selectDraftCount(state: RootState): number {
  return DRAFT_COUNT_SELECTORS.reduce((total, selectCount) => total + selectCount(state), 0);
}

/** Counts what exists only on this device, and therefore what signing out would erase. */
export const selectUnsyncedCounts = createSelector(
  [selectQueueEntries, selectDraftCount],
  (queueEntries, draftCount) => ({ recordCount: queueEntries.length, draftCount }),
);
