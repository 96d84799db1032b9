import { createSelector } from '@reduxjs/toolkit';

import { api } from '@/api/generated';
import { buildAggregates } from '@/lib/companion/buildAggregates';
import type { DayKey } from '@/lib/dates/dayKeys';

import type { OutgoingMessage } from './slice';
import { selectCalls, selectCheckIns, selectShifts } from '../records/selectors';
import type { RootState } from '../types';

export function selectHasCompanionConsent(state: RootState): boolean {
  return state.companion.hasConsent;
}

export function selectCompanionOutboxCount(state: RootState): number {
  return state.companion.outbox.length;
}

export const selectOutgoingMessages = createSelector(
  [(state: RootState) => state.companion.outbox, (_state: RootState, callId: string | null) => callId],
  (outbox, callId): OutgoingMessage[] => outbox.filter((message) => message.call_id === callId),
);

export function selectIsAwaitingReply(state: RootState, messageId: string): boolean {
  // A request succeeds shortly before its message leaves the outbox.
  const { isLoading, isSuccess } = api.endpoints.sendAiMessage.select(messageId)(state);
  return isLoading || isSuccess;
}

export function selectHasPendingReply(state: RootState, callId: string | null): boolean {
  return selectOutgoingMessages(state, callId).some((message) => selectIsAwaitingReply(state, message.id));
}

/** Undefined for a message that was queued before the app restarted. */
export function selectSendError(state: RootState, messageId: string): unknown {
  return api.endpoints.sendAiMessage.select(messageId)(state).error;
}

export const selectAggregates = createSelector(
  [selectCheckIns, selectCalls, selectShifts, (_state: RootState, today: DayKey) => today],
  buildAggregates,
);
